// Backs up and restores a running server's in-memory SQLite, which has no file to swap.
import { sql } from 'kysely';
import { carryOver } from '../../backup/carryOver';

const ROWS_PER_INSERT = 500;

/** Accounts first, since other rows refer to them. */
async function accountTables(db) {
  const { rows } = await sql<any>`
    select name from sqlite_schema
    where type = 'table' and name not like 'place%' and name not like 'kysely%' and name not like 'sqlite%'
    order by name != 'users'`.execute(db);
  return rows.map(({ name }) => name);
}

export async function backUp({ context: { db } }) {
  const backup = [];
  for (const table of await accountTables(db)) {
    backup.push([table, await db.selectFrom(table).selectAll().execute()]);
  }
  return backup;
}

/** `byHand` is copying the file into place. The others are the command, by the database's state. */
export async function restore(
  { context: { db, now } },
  backup,
  how: 'readable' | 'unreadable' | 'byHand',
) {
  const tables = await accountTables(db);
  if (how === 'readable') {
    await sql`attach ':memory:' as replaced`.execute(db);
    for (const table of tables) {
      await sql.raw(`create table replaced.${table} as select * from main.${table}`).execute(db);
    }
  }
  for (const table of tables) await db.deleteFrom(table).execute();
  for (const [table, rows] of backup) {
    for (let first = 0; first < rows.length; first += ROWS_PER_INSERT) {
      await db
        .insertInto(table)
        .values(rows.slice(first, first + ROWS_PER_INSERT))
        .execute();
    }
  }
  const unknown =
    how === 'byHand' ? null : await carryOver(db, { now, predatesDeletionList: false });
  if (how === 'readable') await sql`detach replaced`.execute(db);
  return unknown;
}
