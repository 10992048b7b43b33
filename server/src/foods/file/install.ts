import { existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { seal } from './checksum';
import { CATALOGUE_FILE } from './format';

const LOCK_RETRY_MS = 250;

const scratchIn = (folder: string) => join(folder, 'building');

const removeScratch = (folder: string) =>
  rmSync(scratchIn(folder), { recursive: true, force: true });

/** SQLite's file lock, which the system frees however its holder ends. Null if it is taken. */
function tryLock(folder: string): Database.Database | null {
  const lock = new Database(join(folder, 'build.lock'), { timeout: 0 });
  try {
    return lock.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
  } catch (error) {
    lock.close();
    if (error instanceof Database.SqliteError && error.code === 'SQLITE_BUSY') return null;
    throw error;
  }
}

/** Removes what a killed build left behind, unless one is under way. */
export function sweep(folder: string): void {
  const lock = existsSync(scratchIn(folder)) && tryLock(folder);
  if (!lock) return;
  removeScratch(folder);
  lock.close();
}

/**
 * Runs `build` in a scratch folder, one build at a time, and swaps the file that it makes in by
 * one rename. Until then the old catalogue is untouched.
 */
export async function install(
  folder: string,
  build: (scratch: string) => Promise<string>,
  onWait: () => void,
): Promise<void> {
  mkdirSync(folder, { recursive: true });
  let lock = tryLock(folder);
  if (!lock) onWait();
  while (!lock) {
    await sleep(LOCK_RETRY_MS);
    lock = tryLock(folder);
  }
  const tidyUp = () => removeScratch(folder);
  process.once('exit', tidyUp);
  try {
    tidyUp();
    mkdirSync(scratchIn(folder));
    const built = await build(scratchIn(folder));
    seal(built);
    renameSync(built, join(folder, CATALOGUE_FILE));
  } finally {
    process.off('exit', tidyUp);
    tidyUp();
    lock.close();
  }
}
