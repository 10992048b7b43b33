import { exec } from 'node:child_process';
import { promisify } from 'node:util';
import { EXPO_QUIET } from './run';

interface Step {
  name: string;
  command: string;
  env?: Record<string, string | undefined>;
}

const BY_CONTENT = '--cache --cache-strategy content --cache-location';
// With Node's small default, the tools spend a tenth of their time collecting garbage.
const NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;
const KNIP = 'npx knip --cache --cache-location .cache/knip';

/** The checks that only read the source. Each remembers the files that it has passed. */
export const TYPES_AND_STYLE: Step[] = [
  {
    name: "The app's types",
    // Expo writes the types of the routes, and leaves the file that it is given as it is.
    command: 'cd mobile && npx expo customize tsconfig.json && npx tsc --build',
  },
  { name: 'All other types', command: 'npx tsc --build core server .' },
  { name: 'Formatting', command: `npx prettier --check ${BY_CONTENT} .cache/prettier .` },
  { name: 'Lint', command: `npx eslint --max-warnings 0 ${BY_CONTENT} .cache/eslint .` },
  { name: 'Unused code and import circles', command: `${KNIP} && ${KNIP} --cycles` },
];

/** Prints a step's output in one piece when it ends, since others run beside it. */
async function runStep({ name, command, env }: Step) {
  console.log(`== ${name}: started`);
  const start = Date.now();
  const options = {
    env: { ...process.env, ...EXPO_QUIET, NODE_OPTIONS, ...env },
    maxBuffer: Infinity,
  };
  const result = await promisify(exec)(`(${command}) 2>&1`, options).catch(
    (failure: Error & { stdout: string }) => failure,
  );
  const passed = !(result instanceof Error);
  const seconds = Math.round((Date.now() - start) / 1000);
  console.log(`${result.stdout}== ${name}: ${passed ? 'passed' : 'FAILED'} in ${seconds} s`);
  return passed;
}

/** Runs the steps in order, two at a time, and then ends this process if any has failed. */
export async function runSteps(steps: Step[]) {
  const failed: string[] = [];
  const waiting = steps.values();
  async function takeTurns() {
    for (const step of waiting) if (!(await runStep(step))) failed.push(step.name);
  }
  // No step keeps two cores busy by itself.
  await Promise.all([takeTurns(), takeTurns()]);
  if (failed.length === 0) return;
  console.error(`\nFailed: ${failed.join('; ')}`);
  process.exit(1);
}
