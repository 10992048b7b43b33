import { Migrator } from 'kysely';
import { MIGRATIONS } from './migrations';
import type { Database } from './tables';

/** Resolves to the names of the migrations that it ran. */
export async function migrate(db: Database) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error, results = [] } = await migrator.migrateToLatest();
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new Error(
      'The database was made by a newer version of health-tracker. Upgrade to open it.',
    );
  }
  if (error) throw error;
  return results.map(({ migrationName }) => migrationName);
}
