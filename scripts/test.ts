// Runs every check, the quickest first, and ends at the first that fails.
import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { installChromiumIfMissing } from './chromium';
import { EXPO_QUIET, run } from './run';

const inApp = { cwd: 'mobile', env: EXPO_QUIET };

async function check(name: string, work: () => unknown) {
  console.log(`\n== ${name}`);
  const start = Date.now();
  await work();
  console.log(`== ${name}: passed in ${Math.round((Date.now() - start) / 1000)} s`);
}

/** For tools that use one core each. Only those that fail print anything. */
async function runTogether(commands: string[]) {
  const results = await Promise.allSettled(commands.map((command) => promisify(exec)(command)));
  const failures = results.filter((result) => result.status === 'rejected');
  for (const { reason } of failures) console.error(`${reason.message}\n${reason.stdout}`);
  if (failures.length > 0) process.exit(1);
}

await check('Formatting, lint, unused code and types', () => {
  // This writes the types of the app's routes, and leaves the file that it names as it is.
  run('npx expo customize tsconfig.json', inApp);
  return runTogether([
    'npx prettier --check .',
    'npx eslint --max-warnings 0 .',
    'npx knip',
    ...['core', 'server', 'mobile', '.'].map((project) => `npx tsc -p ${project}`),
  ]);
});
await check('Build', () => run('npm run --silent build'));
await check('Core, server and simulation', () =>
  run('npx vitest run', { env: { TEST_DATABASE_URL: undefined } }),
);
if (process.env.TEST_DATABASE_URL) {
  // The food catalogue is a file of its own, whatever holds the accounts.
  const tests =
    'server/src simulation/restore simulation/storage simulation/upgrades --exclude "server/src/foods/**"';
  await check('Server on PostgreSQL', () => run(`npx vitest run ${tests}`));
}
await check('App under the iOS and Android presets', () => run('npx jest --maxWorkers 2', inApp));
await check('Exports for iOS and Android', () =>
  run('node --import tsx scripts/checkPhoneExports.ts'),
);
installChromiumIfMissing();
await check('Web app in Chromium', () => run('npx playwright test'));
