import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';
import { sql, type Expression, type SqlBool } from 'kysely';
import { hasRowLocks } from './open';
import { BUSY_TIMEOUT_MS } from './sqlite';
import type { Database, Tables } from './tables';

type Checkpoint = Record<'busy' | 'log' | 'checkpointed', number>;

const ROWS_PER_STATEMENT = 100;
const STEP_MS = 10;
const REST_MS = 5;
const BACKUP_POLL_MS = 100;

/**
 * Copies SQLite's write-ahead log into the database. Resolves to false at once if a backup is in the
 * way: SQLite's own wait for it would hold the whole process.
 */
export async function copyLog(db: Database, mode: 'PASSIVE' | 'TRUNCATE') {
  if (hasRowLocks(db)) return true;
  return db.connection().execute(async (connection) => {
    const waitUpTo = (ms: number) => sql`PRAGMA busy_timeout = ${sql.lit(ms)}`.execute(connection);
    await waitUpTo(0);
    const { rows } = await sql<Checkpoint>`PRAGMA wal_checkpoint(${sql.raw(mode)})`
      .execute(connection)
      .finally(() => waitUpTo(BUSY_TIMEOUT_MS));
    return rows.every(({ busy, log, checkpointed }) => !busy && log === checkpointed);
  });
}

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
    await pause(REST_MS, undefined, { signal });
    // Left to pile up, as it must during a backup, the log would be copied in one long go.
    while (!(await copyLog(db, 'PASSIVE'))) await pause(BACKUP_POLL_MS, undefined, { signal });
  }
}

/** Deleted rows stay readable in SQLite's write-ahead log until it is emptied. */
export async function emptyLog(db: Database, signal: AbortSignal) {
  while (!(await copyLog(db, 'TRUNCATE'))) await pause(BACKUP_POLL_MS, undefined, { signal });
}
