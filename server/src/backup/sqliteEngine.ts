import { closeSync, existsSync, fdatasyncSync, openSync, renameSync, rmSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { codeOf, isOutOfSpace } from '../db/faults';
import { migrate } from '../db/migrate';
import { connectToSqlite } from '../db/open';
import type { Database } from '../db/tables';
import { notABackup, stillInUse, timestamp, type Engine } from './engine';
import { moveWhole } from './files';
import { asDamage } from './replaced';

const PAGES_PER_STEP = 1000;
const SUFFIXES = ['-wal', '-shm', ''];

function remove(path: string, suffixes = SUFFIXES) {
  for (const suffix of suffixes) rmSync(path + suffix, { force: true });
}

function using(path: string, options: Sqlite.Options, work: (sqlite: Sqlite.Database) => unknown) {
  const sqlite = new Sqlite(path, { fileMustExist: true, ...options });
  try {
    work(sqlite);
  } finally {
    sqlite.close();
  }
}

/** Copies one moment of a database that a server is writing to. */
async function copyLive(from: string, to: string) {
  const live = new Sqlite(from, { readonly: true });
  const descriptor = openSync(to, 'r+');
  // Flushed in one go at the end, the copy would keep the server's commits waiting for the disk.
  function progress() {
    fdatasyncSync(descriptor);
    return PAGES_PER_STEP;
  }
  try {
    // Outside a transaction, each of the server's commits would start the copy again.
    await live.exec('BEGIN; SELECT 1 FROM users LIMIT 1').backup(to, { progress });
  } finally {
    closeSync(descriptor);
    live.close();
  }
  using(to, {}, (copy) => {
    copy.pragma('journal_mode = DELETE');
    const verdict = copy.pragma('quick_check(1)', { simple: true });
    if (verdict !== 'ok') throw new Error(`The database is damaged, and was not saved: ${verdict}`);
  });
}

/** Reads every row, so that a damaged backup is refused. */
const load = (from: string, to: string) =>
  using(from, { readonly: true }, (sqlite) => {
    sqlite.exec('SELECT 1 FROM kysely_migration, users, records LIMIT 1');
    sqlite.prepare('VACUUM INTO ?').run(to);
  });

function requireUnused(path: string) {
  try {
    using(path, { timeout: 0 }, (sqlite) =>
      sqlite.exec('PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE; COMMIT'),
    );
  } catch (error) {
    // A file that is missing or damaged is what a restore is for.
    if (codeOf(error).startsWith('SQLITE_BUSY')) throw stillInUse();
  }
}

async function onDatabase<Result>(path: string, work: (db: Database) => Promise<Result>) {
  const db = connectToSqlite(path);
  return work(db).finally(() => db.destroy());
}

function setAside(path: string) {
  const aside = `${path}.replaced-${timestamp()}`;
  for (const suffix of SUFFIXES) {
    if (existsSync(path + suffix)) renameSync(path + suffix, aside + suffix);
  }
  return aside;
}

export const sqliteEngine = (path: string): Engine => ({
  async dump(file) {
    if (!existsSync(path)) throw new Error(`There is no database at ${path}. Is DATA_DIR right?`);
    await copyLive(path, file);
  },

  async restore(file, reconcile) {
    requireUnused(path);
    const staged = `${path}.restoring`;
    remove(staged);
    try {
      load(file, staged);
    } catch (error) {
      remove(staged);
      throw isOutOfSpace(error) ? error : notABackup(file, 'SQLite', (error as Error).message);
    }
    try {
      await onDatabase(path, migrate).catch(asDamage);
      const { keepReplaced } = await onDatabase(staged, async (db) => {
        await sql`ATTACH ${path} AS replaced`.execute(db).catch(asDamage);
        return reconcile(db);
      });
      const keptAt = keepReplaced ? setAside(path) : null;
      remove(path, ['-wal', '-shm']);
      moveWhole(staged, path);
      return keptAt;
    } finally {
      remove(staged);
    }
  },
});
