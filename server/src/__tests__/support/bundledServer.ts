import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { afterAll, beforeAll } from 'vitest';
import { bundleServer } from '../../../../scripts/bundleServer';
import { BUILDER_ENTRY } from '../../foods/forkBuilder';

/**
 * Bundles the command as it ships, which starts several times sooner than its sources, and gives
 * its path. The test file's own catalogues use the bundled builder too.
 */
export function withBundledServer() {
  const folder = resolve('.cache', `server-${randomUUID()}`);
  const fromSource = BUILDER_ENTRY.href;
  beforeAll(() => {
    bundleServer(folder);
    BUILDER_ENTRY.href = pathToFileURL(resolve(folder, 'builderProcess.js')).href;
  });
  afterAll(() => {
    BUILDER_ENTRY.href = fromSource;
    rmSync(folder, { recursive: true });
  });
  return resolve(folder, 'cli.js');
}
