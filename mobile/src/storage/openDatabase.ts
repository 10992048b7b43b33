import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { Sql } from './database';

/** Keeps each writing statement prepared, so that a write is one call to SQLite's thread. */
export async function openDatabase(): Promise<Sql> {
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
