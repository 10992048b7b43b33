import { sql, type InferResult } from 'kysely';
import { levelFor } from '@tracker/core/game/levels';
import type { Profile, PublicPlayer, Relation } from '@tracker/core/social/players';
import { currentStreakOf } from '../account/users';
import type { Context } from '../context';
import type { Database } from '../db/tables';
import { Refusal } from '../http/refusal';
import { tiesOf } from './pairs';

const MOST_SEARCH_RESULTS = 20;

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

function relationOf({ id, status, requester_id }: SeenRow, viewerId: string): Relation {
  if (id === viewerId) return 'self';
  if (status === null) return 'none';
  if (status === 'accepted') return 'friends';
  return requester_id === viewerId ? 'outgoing' : 'incoming';
}

const describePlayer = (row: SeenRow, viewerId: string, now: number): PublicPlayer => ({
  id: row.id,
  username: row.username,
  level: levelFor(row.total_xp),
  totalXp: row.total_xp,
  currentStreak: currentStreakOf(row, now),
  relation: relationOf(row, viewerId),
});

export async function searchPlayers({ db, now }: Context, viewerId: string, start: string) {
  const rows = await seenBy(db, viewerId)
    .where(sql<boolean>`username like ${`${start.replaceAll('_', '!_')}%`} escape '!'`)
    .where('id', '!=', viewerId)
    .orderBy(sql`length(username)`)
    .orderBy('username')
    .limit(MOST_SEARCH_RESULTS)
    .execute();
  return rows.map((row) => describePlayer(row, viewerId, now()));
}

/** Friends, and players with an open request either way. */
export async function listFriends({ db, now }: Context, viewerId: string) {
  const rows = await seenBy(db, viewerId)
    .where('id', 'in', db.selectFrom(tiesOf(db, viewerId)).select('other_id'))
    .orderBy('username')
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
