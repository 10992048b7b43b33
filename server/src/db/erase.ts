import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';
import { sql, type Expression, type SqlBool } from 'kysely';
import { hasRowLocks } from './open';
import { BUSY_TIMEOUT_MS } from './sqlite';
import type { Database, Tables } from './tables';

const ROWS_PER_STATEMENT = 100;
const STEP_MS = 15;

/** Deletes any number of rows. SQLite serves nobody while it deletes, so there it takes short steps. */
export async function deleteInSteps(
  db: Database,
  table: keyof Tables,
  condition: Expression<SqlBool>,
  signal: AbortSignal,
) {
  if (hasRowLocks(db)) return void (await db.deleteFrom(table).where(condition).execute());
  const some = sql`select rowid from ${sql.table(table)} where ${condition} limit ${sql.lit(ROWS_PER_STATEMENT)}`;
  const deleteSome = sql`delete from ${sql.table(table)} where rowid in (${some})`.compile(db);
  async function step(tx: Database) {
    for (const end = performance.now() + STEP_MS; performance.now() < end;) {
      const { numAffectedRows = 0 } = await tx.executeQuery(deleteSome);
      if (numAffectedRows < ROWS_PER_STATEMENT) return 'done';
    }
    return 'more';
  }
  await nextTurn(undefined, { signal });
  while ((await db.transaction().execute(step)) === 'more') {
    // Left to pile up, the log would be copied to the database in one long go.
    await sql`PRAGMA wal_checkpoint(PASSIVE)`.execute(db);
    await pause(STEP_MS, undefined, { signal });
  }
}

/**
 * Deleted rows stay readable in SQLite's write-ahead log until it is emptied. Resolves to false at
 * once if a backup still reads them: waiting for it would hold the whole process.
 */
export async function emptyWriteAheadLog(db: Database) {
  if (hasRowLocks(db)) return true;
  return db.connection().execute(async (connection) => {
    const waitUpTo = (ms: number) => sql`PRAGMA busy_timeout = ${sql.lit(ms)}`.execute(connection);
    await waitUpTo(0);
    const { rows } = await sql<{ busy: number }>`PRAGMA wal_checkpoint(TRUNCATE)`
      .execute(connection)
      .finally(() => waitUpTo(BUSY_TIMEOUT_MS));
    return rows[0]?.busy === 0;
  });
}
