const [untransformed, ...neverTransformed] =
  require('jest-expo/jest-preset').transformIgnorePatterns;

const on = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/__tests__/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/jest/setup.js'],
  transformIgnorePatterns: [
    untransformed.replace('(?!(', '(?!(uuid|victory|'),
    // Compiled already, and slow to compile again.
    '/node_modules/react-native-svg/lib/commonjs/',
    ...neverTransformed,
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // React Native's networking is native code, so calls go through Node's.
    '^axios$': require.resolve('axios'),
  },
});

module.exports = {
  projects: [on('ios'), on('android')],
  globalSetup: '<rootDir>/jest/startServer.js',
  globalTeardown: '<rootDir>/jest/stopServer.js',
  // The first test of a cold run also transforms the whole app.
  testTimeout: 300_000,
};
