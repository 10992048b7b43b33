import { sql } from 'kysely';
import { backUp, restore } from '../../server/src/__tests__/support/restoreInPlace';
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
  const empty = await backUp(server);
  return Object.assign(server, { reset: () => restore(server, empty, 'byHand') });
}
