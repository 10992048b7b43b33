import { newUserRow, userIdForEmail } from '../account/users';
import type { Context } from '../context';
import type { Identity } from './idTokens';

async function newAccountWithoutEmail({ db, now }: Context) {
  const user = newUserRow(null, now());
  await db.insertInto('users').values(user).execute();
  return user.id;
}

/** The first sign-in joins the account of a verified address, or else makes an account. */
export async function userIdForIdentity(context: Context, { provider, subject, email }: Identity) {
  const known = await context.db
    .selectFrom('identities')
    .select('user_id')
    .where((row) => row.and({ provider, subject }))
    .executeTakeFirst();
  if (known) return known.user_id;

  return context.db.transaction().execute(async (db) => {
    const within = { ...context, db };
    const id = await (email ? userIdForEmail(within, email) : newAccountWithoutEmail(within));
    const { user_id } = await db
      .insertInto('identities')
      .values({ provider, subject, user_id: id })
      .onConflict((conflict) => conflict.columns(['provider', 'subject']).doUpdateSet({ subject }))
      .returning('user_id')
      .executeTakeFirstOrThrow();
    // A simultaneous first sign-in won, so the account just made is spare.
    if (user_id !== id && !email) await db.deleteFrom('users').where('id', '=', id).execute();
    return user_id;
  });
}
