// Runs every check, the quickest first, and ends at the first that fails.
import { installChromiumIfMissing } from './chromium';
import { EXPO_QUIET, run } from './run';

const inApp = { cwd: 'mobile', env: EXPO_QUIET };

function check(name: string, command: string, options?: Parameters<typeof run>[1]) {
  console.log(`\n== ${name}`);
  const start = Date.now();
  run(command, options);
  console.log(`== ${name}: passed in ${Math.round((Date.now() - start) / 1000)} s`);
}

check('Formatting', 'npx prettier --check .');
check('Lint', 'npx eslint --max-warnings 0 .');
check('Unused code and dependencies', 'npx knip');
// This writes the types of the app's routes, and leaves the file that it names as it is.
check('Route types', 'npx expo customize tsconfig.json', inApp);
check('Types', 'npx tsc -p core && npx tsc -p server && npx tsc -p mobile && npx tsc -p .');
check('Build', 'npm run --silent build');
check('Core, server and simulation', 'npx vitest run', { env: { TEST_DATABASE_URL: undefined } });
if (process.env.TEST_DATABASE_URL) check('Server on PostgreSQL', 'npx vitest run server/src');
check('App under the iOS and Android presets', 'npx jest --maxWorkers 2', inApp);
check('Exports for iOS and Android', 'node --import tsx scripts/checkPhoneExports.ts');
installChromiumIfMissing();
check('Web app in Chromium', 'npx playwright test');
