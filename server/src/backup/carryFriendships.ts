import { sql } from 'kysely';
import { copyRows, namesRestoredPlayers, type Restoring } from './replaced';

export async function carryFriendships({ db, isSuccessor }: Restoring) {
  const changedAt = sql`(
    select changed_at from replaced.friendships as theirs
    where theirs.low_id = friendships.low_id and theirs.high_id = friendships.high_id)`;
  await sql`delete from friendships where changed_at <= ${changedAt}`.execute(db);
  // An ended friendship is pruned in time. One that went with a lost account was never ended.
  if (isSuccessor) {
    await sql`
      delete from friendships where ${changedAt} is null
        and low_id in (select id from replaced.users)
        and high_id in (select id from replaced.users)`.execute(db);
  }
  await copyRows(db, 'friendships', namesRestoredPlayers('low_id', 'high_id'));
  await copyRows(db, 'inbox_items', namesRestoredPlayers('user_id', 'from_id'));
}
