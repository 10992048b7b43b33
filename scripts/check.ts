// Checks the work since a commit (HEAD, unless one is given): style and types throughout, and the
// tests that lie nearest to each changed file. It opens no browser.
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { dirname } from 'node:path';
import { runSteps, TYPES_AND_STYLE } from './steps';

const git = (...args: string[]) => execFileSync('git', args, { encoding: 'utf8' }).split('\n');

/** The test itself, or the closest folder of tests above the file. */
function testsNear(path: string): string[] {
  if (path === '.' || path === '') return [];
  const tests = /\.test\.tsx?$/.test(path) ? path : `${path}/__tests__/`;
  return existsSync(tests) ? [tests] : testsNear(dirname(path));
}

const changed = [
  ...git('diff', '--name-only', process.argv[2] ?? 'HEAD', '--'),
  ...git('ls-files', '--others', '--exclude-standard'),
];
const tests = [...new Set(changed.flatMap(testsNear))];
const inApp = tests.filter((path) => path.startsWith('mobile/'));
const elsewhere = tests.filter((path) => !inApp.includes(path));

const stepFor = (name: string, runner: string, paths: string[]) =>
  paths.length > 0 ? [{ name, command: `${runner} ${paths.join(' ')}` }] : [];

await runSteps([
  ...stepFor('App tests', 'cd mobile && npx jest --selectProjects ios --runInBand', inApp),
  ...stepFor('Core and server tests', 'npx vitest run', elsewhere),
  ...TYPES_AND_STYLE,
]);
