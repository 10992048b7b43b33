import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/__tests__/**', '**/__mocks__/**', 'mobile/jest/**', 'e2e/**', 'simulation/**'];

const mayNotImport = (files, ...patterns) => ({
  files,
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const workspace = (group) => ({ group, message: 'Imports run one way: mobile → core ← server.' });
const mobile = workspace(['@tracker/mobile', '**/mobile/**', 'react', 'react-native*', 'expo*']);
const server = workspace(['@tracker/server', '**/server/**', 'node:*', '@date-fns/tz']);

/** The app's folders, from the top down. */
const LAYERS = [['app'], ['components'], ['hooks'], ['store'], ['lib', 'storage'], ['theme']];
const layersAbove = (depth) => ({
  regex: `^(@/|(\\.\\./)+(src/)?)(${LAYERS.slice(0, depth).flat().join('|')})(/|$)`,
  message: `Imports run one way: ${LAYERS.map((folders) => folders.join(' and ')).join(' → ')}.`,
});
const features = {
  regex: '^(@/components/|(\\.\\./)+components/|\\.\\./)(?!ui/|\\.)',
  message: 'The kit knows no feature. Take what it needs as a prop or from a context.',
};
const bareControls = {
  regex: '^react-native(-gesture-handler)?$',
  importNamePattern: '^(Pressable|Switch|\\w*Button|Touchable\\w*)$',
  message: "Use the kit's controls, which count a double tap as one tap.",
};

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', '.data', 'test-results', '**/expo-env.d.ts']),
  { files: ['mobile/**/*.{js,ts,tsx}'], extends: [expo] },
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // TypeScript and the bundler check these, and far faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: [...tests, 'mobile/*.js'],
    languageOptions: { globals: { jest: 'readonly' } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['{core,mobile}/src/**'],
    ignores: tests,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['getHours', 'getMinutes', 'getDay', 'getDate', 'getTimezoneOffset'].map((property) => ({
          property,
          message: 'Hermes keeps the old zone after travel. Use lib/localDate.',
        })),
      ],
    },
  },
  {
    files: ['e2e/*.spec.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "AwaitExpression > CallExpression[callee.property.name='click']",
          message: 'Use tap or press, which wait for the work that they start.',
        },
      ],
    },
  },
  mayNotImport(['core/src/**'], mobile, server),
  mayNotImport(['server/src/**'], mobile),
  mayNotImport(['mobile/src/app/**'], server, bareControls),
  ...LAYERS.slice(1).map((folders, index) =>
    mayNotImport(
      folders.map((folder) => `mobile/src/${folder}/**`),
      server,
      bareControls,
      layersAbove(index + 1),
    ),
  ),
  mayNotImport(['mobile/src/components/ui/**'], server, layersAbove(1), features),
]);
