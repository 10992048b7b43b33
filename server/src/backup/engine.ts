import type { Database } from '../db/tables';

/** Gets the loaded backup, with the database that it replaces beside it as the schema `replaced`. */
export type Reconcile = (db: Database) => Promise<{ keepReplaced: boolean }>;

/** What differs between SQLite and PostgreSQL. */
export interface Engine {
  dump(file: string): Promise<void>;
  /** Whole or not at all. Resolves to where the replaced database is kept, if it is. */
  restore(file: string, reconcile: Reconcile): Promise<string | null>;
}

export const notABackup = (file: string, database: string, reason: string) =>
  new Error(`${file} is not a ${database} backup of accounts: ${reason}. Nothing was changed.`);

export const stillInUse = () =>
  new Error('The database is in use. Stop every server first. Nothing was changed.');

/** Tells one kept database from another. */
export const timestamp = () => new Date().toISOString().replace(/\D/g, '');
