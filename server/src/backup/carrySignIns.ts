import { sql } from 'kysely';
import { copyRows, namesRestoredPlayers, type Restoring } from './replaced';

export async function carrySignIns({ db, isSuccessor }: Restoring) {
  const ofRestoredPlayer = namesRestoredPlayers('user_id');
  // What the backup knows to be revoked stays so. Of the rest, the replaced database knows better.
  await db
    .deleteFrom('sessions')
    .where('ended_by', 'is distinct from', 'player')
    .$if(!isSuccessor, (query) =>
      query.where('token_hash', 'in', db.selectFrom('replaced.sessions').select('token_hash')),
    )
    .execute();
  await copyRows(db, 'sessions', ofRestoredPlayer);
  await copyRows(db, 'identities', ofRestoredPlayer);
  await copyRows(db, 'used_id_tokens');
  if (isSuccessor) await db.deleteFrom('apple_grants').where('user_id', 'is', null).execute();
  await db
    .deleteFrom('apple_grants')
    .where('key_hash', 'in', db.selectFrom('replaced.apple_grants').select('key_hash'))
    .execute();
  await copyRows(db, 'apple_grants', sql`user_id is null or ${ofRestoredPlayer}`);
}
