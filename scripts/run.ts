import { spawnSync } from 'node:child_process';

export const EXPO_QUIET = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

interface Options {
  cwd?: string;
  env?: Record<string, string | undefined>;
}

/** Runs a fixed shell command with its output shown, and says whether it succeeded. */
export const succeeds = (command: string, { cwd, env }: Options = {}) =>
  spawnSync(command, { shell: true, stdio: 'inherit', cwd, env: { ...process.env, ...env } })
    .status === 0;

/** Ends this process if the command fails; its own output has said why. */
export function run(command: string, options?: Options) {
  if (succeeds(command, options)) return;
  console.error(`Failed: ${command}`);
  process.exit(1);
}
