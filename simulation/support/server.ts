import { sql } from 'kysely';
import { startTestServer } from '../../server/src/__tests__/support/testServer';

/** A food of this name makes the database throw, as a fault in the server would. */
export const POISON = 'poison';

/** One real server for many runs, on SQLite in memory. */
export async function startSimulatedServer() {
  const server = await startTestServer({ DATABASE_URL: ':memory:' });
  const { db } = server.context;
  await sql
    .raw(
      `CREATE TRIGGER poison BEFORE INSERT ON records WHEN new.data ->> 'name' = '${POISON}'
       BEGIN SELECT raise(ABORT, 'poison'); END`,
    )
    .execute(db);
  const tables = await db.introspection.getTables();
  const ofPlayers = tables.filter(({ columns }) => columns.some(({ name }) => name === 'user_id'));
  const names = ['users', ...ofPlayers.map(({ name }) => name)];

  return Object.assign(server, {
    async backUp() {
      const backup = [];
      for (const name of names)
        backup.push([name, await db.selectFrom(name).selectAll().execute()]);
      return backup;
    },
    async restore(backup) {
      await db.deleteFrom('users').execute();
      for (const [name, rows] of backup) {
        if (rows.length > 0) await db.insertInto(name).values(rows).execute();
      }
    },
  });
}
