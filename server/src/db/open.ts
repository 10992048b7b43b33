import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely, PostgresAdapter, sql } from 'kysely';
import type { Settings } from '../settings';
import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Database, Tables } from './tables';

function dialectFor({ DATABASE_URL, DATA_DIR }: Settings, log: (line: string) => void) {
  if (DATABASE_URL === ':memory:') return sqliteDialect(DATABASE_URL);
  if (DATABASE_URL) return postgresDialect(DATABASE_URL, log);
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  return sqliteDialect(join(DATA_DIR, 'accounts.sqlite'));
}

export async function openDatabase(settings: Settings, log: (line: string) => void) {
  const db = new Kysely<Tables>({ dialect: dialectFor(settings, log) });
  await migrate(db).catch(async (error: unknown) => {
    await db.destroy();
    throw error;
  });
  return db;
}

/** SQLite has one writer at a time, so it has no row locks and needs none. */
export const hasRowLocks = (db: Database) => db.getExecutor().adapter instanceof PostgresAdapter;

/** Deleted rows stay readable in SQLite's write-ahead log until it is emptied. */
export async function eraseDeletedRows(db: Database) {
  if (!hasRowLocks(db)) await sql`PRAGMA wal_checkpoint(TRUNCATE)`.execute(db);
}

export const isUniqueViolation = (error: unknown) =>
  error instanceof Error &&
  'code' in error &&
  ['23505', 'SQLITE_CONSTRAINT_UNIQUE'].includes(String(error.code));
