import { sql, type SelectQueryBuilder } from 'kysely';
import { levelFor } from '@tracker/core/game/levels';
import {
  LAST_LEADERBOARD_PAGE,
  LEADERBOARD_PAGE_SIZE,
  type Leaderboard,
  type LeaderboardQuery,
} from '@tracker/core/social/leaderboard';
import { notSignedIn } from '../auth/sessions';
import type { Context } from '../context';
import type { Database, Tables } from '../db/tables';
import { leaderboardWeekOf } from '../game/ledger';
import { friendIdsOf } from './pairs';

type Players = SelectQueryBuilder<Tables, 'users', object>;

/** Who is on a board, and the score and tie-breaker that order it. */
function boardFor(db: Database, userId: string, { period, scope }: LeaderboardQuery, week: string) {
  const named: Players = db.selectFrom('users').where('username', 'is not', null);
  const total = sql.ref<number>('total_xp');
  const thisWeek = sql<number>`case when week_start = ${week} then week_xp else 0 end`;
  const xp = period === 'all' ? total : thisWeek;
  const reachedAt = sql.ref<number>(period === 'all' ? 'total_reached_at' : 'week_reached_at');
  if (scope === 'friends') {
    const circle = friendIdsOf(db, userId).unionAll(
      db.selectNoFrom(sql<string>`${userId}`.as('other_id')),
    );
    // Players have had a score of nothing since they joined, whatever they won and lost meanwhile.
    const since = sql<number>`case when ${xp} > 0 then ${reachedAt} else created_at end`;
    return { players: named.where('id', 'in', circle), xp, indexedXp: xp, reachedAt: since };
  }
  // The global boards leave out players with no score, and read a bare column to use its index.
  const indexedXp = period === 'all' ? total : sql.ref<number>('week_xp');
  const scoring = named.where(indexedXp, '>', 0);
  const players = period === 'all' ? scoring : scoring.where('week_start', '=', week);
  return { players, xp, indexedXp, reachedAt };
}

async function countOf(players: Players) {
  const query = players.select(sql<number>`count(*)`.as('count'));
  return (await query.executeTakeFirstOrThrow()).count;
}

export async function readLeaderboard(
  { db, now }: Context,
  userId: string,
  query: LeaderboardQuery,
): Promise<Leaderboard> {
  const { players, xp, indexedXp, reachedAt } = boardFor(
    db,
    userId,
    query,
    leaderboardWeekOf(now()),
  );
  const columns = ['id', 'username', 'total_xp', xp.as('xp'), reachedAt.as('reached_at')] as const;
  const skipped = (query.page - 1) * LEADERBOARD_PAGE_SIZE;
  const rows = await players
    .select(columns)
    .orderBy(indexedXp, 'desc')
    .orderBy(reachedAt)
    .orderBy('id')
    .limit(LEADERBOARD_PAGE_SIZE + 1)
    .offset(skipped)
    .execute();

  const me = await db
    .selectFrom('users')
    .select(columns)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(notSignedIn);
  const ahead = await countOf(players.where(indexedXp, '>', me.xp));
  const levelButSooner = await countOf(
    players
      .where(indexedXp, '=', me.xp)
      .where(sql<boolean>`(${reachedAt}, id) < (${me.reached_at}, ${userId})`),
  );

  const standing = ({ id, username, total_xp, xp }: typeof me, rank: number) => ({
    rank,
    id,
    username,
    level: levelFor(total_xp),
    xp,
  });
  return {
    rows: rows
      .slice(0, LEADERBOARD_PAGE_SIZE)
      .map((row, index) => standing(row, skipped + index + 1)),
    me: standing(me, ahead + levelButSooner + 1),
    more: rows.length > LEADERBOARD_PAGE_SIZE && query.page < LAST_LEADERBOARD_PAGE,
  };
}
