import { fork } from 'node:child_process';
import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { BuildOptions } from './replaceCatalogue';

export type BuilderOrder = Omit<BuildOptions, 'report'>;
export type BuilderMessage = { line: string } | { skipped: string };

export interface Builder {
  stop: () => void;
  ended: Promise<{ hasBuilt: boolean; skipped: string[] }>;
}

export const BUILDER_ENTRY = new URL(`builderProcess${extname(import.meta.url)}`, import.meta.url);

/** Runs `replaceCatalogue` in a process of its own. */
export function forkBuilder({ report, ...order }: BuildOptions): Builder {
  // A build makes millions of short-lived objects, which a larger nursery collects more cheaply.
  const execArgv = [
    '--max-semi-space-size=48',
    ...(BUILDER_ENTRY.href.endsWith('.ts') ? ['--import', 'tsx'] : []),
  ];
  const child = fork(fileURLToPath(BUILDER_ENTRY), [JSON.stringify(order)], { execArgv });
  const skipped: string[] = [];
  child.on('message', (message: BuilderMessage) =>
    'line' in message ? report(message.line) : skipped.push(message.skipped),
  );
  child.on('error', (error) => report(error.message));
  return {
    stop: () => child.kill(),
    ended: new Promise((resolve) =>
      child.once('close', (code) => resolve({ hasBuilt: code === 0, skipped })),
    ),
  };
}
