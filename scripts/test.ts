// Runs every check: first those that read the source, and then the tests, the longest first.
import { installChromiumIfMissing } from './chromium';
import { runSteps, TYPES_AND_STYLE } from './steps';

// The food catalogue is a file of its own, whatever holds the accounts.
const onPostgres = {
  name: 'Server on PostgreSQL',
  command:
    'npx vitest run server/src simulation/restore simulation/storage simulation/upgrades --exclude "server/src/foods/**"',
};

installChromiumIfMissing();
await runSteps([...TYPES_AND_STYLE, { name: 'Build', command: 'npm run --silent build' }]);
await runSteps([
  { name: 'Web app in Chromium', command: 'npx playwright test' },
  {
    name: 'Exports for iOS and Android',
    command: 'node --import tsx scripts/checkPhoneExports.ts',
  },
  {
    name: 'Core, server and simulation',
    command: 'npx vitest run',
    env: { TEST_DATABASE_URL: undefined },
  },
  ...(process.env.TEST_DATABASE_URL ? [onPostgres] : []),
  {
    name: 'App under the iOS and Android presets',
    command: 'cd mobile && npx jest --maxWorkers 2',
  },
]);
