import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/__tests__/**', '**/__mocks__/**', 'mobile/jest/**', 'e2e/**', 'simulation/**'];

/** Imports run one way: mobile → core ← server. */
const mayNotImport = (files, group) => ({
  files,
  ignores: tests,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ group, message: 'Imports run one way: mobile → core ← server.' }] },
    ],
  },
});
const mobile = ['@tracker/mobile', '**/mobile/**', 'react', 'react-native*', 'expo*'];
const server = ['@tracker/server', '**/server/**', 'node:*', '@date-fns/tz'];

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
  mayNotImport(['core/src/**'], [...mobile, ...server]),
  mayNotImport(['server/src/**'], mobile),
  mayNotImport(['mobile/src/**'], server),
]);
