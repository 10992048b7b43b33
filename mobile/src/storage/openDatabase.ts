import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { Sql } from './database';

/** Keeps each writing statement prepared, so that a write is one call to SQLite's thread. */
async function connect(): Promise<Sql> {
  const database = await openDatabaseAsync('health-tracker.db');
  const prepared = new Map<string, SQLiteStatement>();
  return {
    execAsync: (source) => database.execAsync(source),
    getAllAsync: (source, parameters) => database.getAllAsync(source, parameters),
    async runAsync(source, parameters) {
      const statement = prepared.get(source) ?? (await database.prepareAsync(source));
      prepared.set(source, statement);
      try {
        return await statement.executeAsync(parameters);
      } catch (error) {
        // A failed statement would report this failure again at its next use.
        prepared.delete(source);
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    },
  };
}

let connection: Promise<Sql> | undefined;

/**
 * Opens once a process, though the root can mount again. On Android a second opening shares the
 * first one's handle, and closes it when either is collected (expo/expo#48999).
 */
export const openDatabase = () =>
  (connection ??= connect().catch((error: unknown) => {
    connection = undefined;
    throw error;
  }));
