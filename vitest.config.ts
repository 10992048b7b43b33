import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server}/src/**/*.test.ts', '{simulation,scripts}/**/*.test.ts'],
    maxWorkers: '100%',
    // Loading the server again for each file would take a third of the time.
    isolate: false,
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 45_000 } },
    execArgv: ['--max-semi-space-size=64'],
  },
});
