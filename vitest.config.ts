import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server}/src/**/*.test.ts', '{simulation,scripts}/**/*.test.ts'],
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
