import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely, PostgresAdapter } from 'kysely';
import type { Settings } from '../settings';
import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Database, Tables } from './tables';

/** Where accounts are kept without a DATABASE_URL. Makes the folder. */
export function accountsFile({ DATA_DIR }: Settings) {
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  return join(DATA_DIR, 'accounts.sqlite');
}

export const connectToSqlite = (path: string) =>
  new Kysely<Tables>({ dialect: sqliteDialect(path) });

/** The accounts database as it is, not migrated. */
export function connect(settings: Settings, log: (line: string) => void) {
  const url = settings.DATABASE_URL;
  if (!url || url === ':memory:') return connectToSqlite(url ?? accountsFile(settings));
  return new Kysely<Tables>({ dialect: postgresDialect(url, log) });
}

export async function openDatabase(settings: Settings, log: (line: string) => void) {
  const db = connect(settings, log);
  await migrate(db).catch(async (error: unknown) => {
    await db.destroy();
    throw error;
  });
  return db;
}

/** SQLite has one writer at a time, so it has no row locks and needs none. */
export const hasRowLocks = (db: Database) => db.getExecutor().adapter instanceof PostgresAdapter;
