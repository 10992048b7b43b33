import { sql, type InferResult } from 'kysely';
import { levelFor } from '@tracker/core/game/levels';
import { MOST_FRIENDS, type Profile, type PublicPlayer } from '@tracker/core/social/players';
import { currentStreakOf } from '../account/users';
import type { Context } from '../context';
import { hasRowLocks } from '../db/open';
import type { Database } from '../db/tables';
import { Refusal } from '../http/refusal';
import { relationIn, tiesOf } from './pairs';

const MOST_SEARCH_RESULTS = 20;
const NAME_LENGTHS = Array.from({ length: 18 }, (_, more) => sql.lit(3 + more));

export const noSuchPlayer = () => new Refusal(404, 'no_such_player', 'There is no such player');

const seenBy = (db: Database, viewerId: string) =>
  db
    .selectFrom('users')
    .leftJoin(tiesOf(db, viewerId), 'other_id', 'users.id')
    .select(['id', 'username', 'total_xp', 'timezone', 'last_active_date', 'streak_length'])
    .select(['status', 'requester_id'])
    .where('username', 'is not', null)
    .$narrowType<{ username: string }>();
type SeenRow = InferResult<ReturnType<typeof seenBy>>[number];

const describePlayer = (row: SeenRow, viewerId: string, now: number): PublicPlayer => ({
  id: row.id,
  username: row.username,
  level: levelFor(row.total_xp),
  totalXp: row.total_xp,
  currentStreak: currentStreakOf(row, now),
  relation: row.id === viewerId ? 'self' : relationIn(row, viewerId),
});

export async function searchPlayers({ db, now }: Context, viewerId: string, start: string) {
  // As in the index `users_by_name`, of which it reads one run for each length.
  const name = hasRowLocks(db) ? sql`username collate "C"` : sql`username`;
  const rows = await seenBy(db, viewerId)
    .where(sql<boolean>`length(username) in (${sql.join(NAME_LENGTHS)})`)
    .where(sql<boolean>`${name} between ${start} and ${`${start}~`}`)
    .where('id', '!=', viewerId)
    .orderBy(sql`length(username)`)
    .orderBy(name)
    .limit(MOST_SEARCH_RESULTS)
    .execute();
  return rows.map((row) => describePlayer(row, viewerId, now()));
}

/** Friends, and players with an open request either way. */
export async function listFriends({ db, now }: Context, viewerId: string) {
  const rows = await seenBy(db, viewerId)
    .where('id', 'in', db.selectFrom(tiesOf(db, viewerId)).select('other_id'))
    // Only requests from others have no limit, so they are the ones to be left off.
    .orderBy(sql`status = 'pending' and requester_id != ${viewerId}`)
    .orderBy('username')
    .limit(2 * MOST_FRIENDS)
    .execute();
  return rows.map((row) => describePlayer(row, viewerId, now()));
}

export async function readProfile(
  { db, now }: Context,
  viewerId: string,
  id: string,
): Promise<Profile> {
  const row = await seenBy(db, viewerId).where('id', '=', id).executeTakeFirstOrThrow(noSuchPlayer);
  const earned = await db
    .selectFrom('records')
    .select('data')
    .where('user_id', '=', id)
    .where('kind', '=', 'userAchievement')
    .execute();
  const badges = earned
    .map(({ data }) => JSON.parse(data))
    .map(({ achievementId, tier }) => ({ achievementId, tier }));
  return { ...describePlayer(row, viewerId, now()), badges };
}
