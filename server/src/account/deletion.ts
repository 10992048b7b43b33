import { sql } from 'kysely';
import { sha256 } from '../auth/hash';
import { notSignedIn } from '../auth/sessions';
import type { Context } from '../context';
import { deleteInSteps } from '../db/erase';
import { hasRowLocks } from '../db/open';
import { playerTables } from '../db/playerTables';
import type { Database } from '../db/tables';

/**
 * Ends an account in one short transaction: nobody can reach or see it, and its address and name
 * are free. Its history, which can be long, is left to `eraseAccount`.
 */
export const closeAccount = ({ db }: Context, user_id: string) =>
  db.transaction().execute(async (tx) => {
    const account = tx.updateTable('users').where('id', '=', user_id);
    const { email } = await account
      .set({ username: null })
      .returning('email')
      .executeTakeFirstOrThrow(notSignedIn);
    await account.set({ email: null }).execute();
    await tx
      .insertInto('deleted_accounts')
      .values({ id_hash: sha256(user_id) })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(notSignedIn);
    await tx.insertInto('erasures').values({ user_id }).execute();

    await tx.deleteFrom('sign_in_codes').where('email', '=', email).execute();
    await tx.deleteFrom('sessions').where('user_id', '=', user_id).execute();
    await tx.deleteFrom('identities').where('user_id', '=', user_id).execute();
    await tx.deleteFrom('friendships').where('low_id', '=', user_id).execute();
    await tx.deleteFrom('friendships').where('high_id', '=', user_id).execute();
    await tx.deleteFrom('inbox_items').where('from_id', '=', user_id).execute();
  });

export async function eraseAccount(db: Database, userId: string, signal: AbortSignal) {
  // On PostgreSQL the last statement alone holds up nobody.
  for (const table of hasRowLocks(db) ? [] : await playerTables(db)) {
    if (table !== 'erasures') await deleteInSteps(db, table, sql`user_id = ${userId}`, signal);
  }
  await db.deleteFrom('users').where('id', '=', userId).execute();
}
