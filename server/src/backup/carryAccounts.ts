import { sql } from 'kysely';
import { CHOSEN_COLUMNS } from '../account/patchSettings';
import { sha256 } from '../auth/hash';
import { playerTables } from '../db/playerTables';
import { copyRows, type Restoring } from './replaced';

async function readDeletionList({ db }: Restoring) {
  const rows = await db.selectFrom('deleted_accounts').selectAll().execute();
  const hashes = new Set(rows.map(({ id_hash }) => id_hash));
  return ({ id }: { id: string }) => hashes.has(sha256(id));
}

export async function carryDeletedAccounts(restoring: Restoring) {
  const { db, isSuccessor, predatesDeletionList } = restoring;
  await copyRows(db, 'deleted_accounts');
  const wasDeleted = await readDeletionList(restoring);
  const users = await db.selectFrom('users').select('id').execute();
  for (const { id } of users.filter(wasDeleted)) {
    await db.deleteFrom('users').where('id', '=', id).execute();
  }
  if (!isSuccessor || !predatesDeletionList) return;
  await sql`
    delete from users
    where not exists (select 1 from replaced.users as theirs where theirs.id = users.id)`.execute(
    db,
  );
}

export async function carrySettings({ db, isSuccessor }: Restoring) {
  const differs = CHOSEN_COLUMNS.map(
    (column) =>
      sql<boolean>`${sql.ref(`theirs.${column}`)} is distinct from ${sql.ref(`ours.${column}`)}`,
  );
  // Changes made before settings had a date leave it at 0 on both sides.
  const isUndated = sql<boolean>`${sql.lit(isSuccessor)} and ours.settings_at = 0`;
  const changed = await db
    .selectFrom('replaced.users as theirs')
    .innerJoin('users as ours', 'ours.id', 'theirs.id')
    .select(['theirs.id', 'theirs.settings_at'])
    .select(CHOSEN_COLUMNS.map((column) => `theirs.${column}` as const))
    .where((row) =>
      row('theirs.settings_at', '>', row.ref('ours.settings_at')).or(
        row.and([isUndated, row.or(differs)]),
      ),
    )
    .execute();
  for (const { id, ...settings } of changed) {
    // Whoever had the name in the backup has given it up, and gets their new one in their turn.
    await db
      .updateTable('users')
      .set({ username: null })
      .where('username', '=', settings.username)
      .execute();
    await db.updateTable('users').set(settings).where('id', '=', id).execute();
  }
}

/** The backup has nothing to say about accounts made since, so they stay as they are. */
export async function carryNewAccounts(restoring: Restoring) {
  const { db } = restoring;
  const wasDeleted = await readDeletionList(restoring);
  // Notices also name their sender, so they go with the friendships.
  const tables = (await playerTables(db)).filter((table) => table !== 'inbox_items');
  const isTaken = (column: string) =>
    sql<boolean>`exists (select 1 from users as ours where ${sql.ref(`ours.${column}`)} = ${sql.ref(`theirs.${column}`)})`;
  const newcomers = await db
    .selectFrom('replaced.users as theirs')
    .selectAll()
    .select(isTaken('username').as('nameIsTaken'))
    .where(({ not }) => not(isTaken('id')))
    .where(({ not }) => not(isTaken('email')))
    .execute();
  for (const { nameIsTaken, ...user } of newcomers.filter((each) => !wasDeleted(each))) {
    const username = nameIsTaken ? null : user.username;
    await db
      .insertInto('users')
      .values({ ...user, username })
      .execute();
    for (const table of tables) await copyRows(db, table, sql`user_id = ${user.id}`);
  }
}
