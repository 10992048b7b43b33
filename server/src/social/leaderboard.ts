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

/** The week and its score as one number, spelled as in the index `users_by_week`. */
const WEEK_AND_XP = sql<number>`(cast(replace(week_start, '-', '') as bigint) * 100000000 + week_xp)`;
const ABOVE_ANY_SCORE = 100_000_000;

async function countOf(players: Players) {
  const query = players.select(sql<number>`count(*)`.as('count'));
  return (await query.executeTakeFirstOrThrow()).count;
}

/** Who can be on a board, and what orders it. `merit` is the score, counted from `zero`. */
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
    const rivals = named.where('id', 'in', circle);
    return { rivals, players: rivals, xp, merit: xp, zero: 0, reachedAt: since };
  }
  const merit = period === 'all' ? total : WEEK_AND_XP;
  const zero = period === 'all' ? 0 : Number(week.replaceAll('-', '')) * ABOVE_ANY_SCORE;
  // The global boards leave out players with no score.
  const players = named.where(merit, '>', zero).where(merit, '<', zero + ABOVE_ANY_SCORE);
  return { rivals: named, players, xp, merit, zero, reachedAt };
}

export async function readLeaderboard(
  { db, now }: Context,
  userId: string,
  query: LeaderboardQuery,
): Promise<Leaderboard> {
  const week = leaderboardWeekOf(now());
  const { rivals, players, xp, merit, zero, reachedAt } = boardFor(db, userId, query, week);
  const columns = ['id', 'username', 'total_xp', xp.as('xp'), reachedAt.as('reached_at')] as const;
  const skipped = (query.page - 1) * LEADERBOARD_PAGE_SIZE;
  const rows = await players
    .select(columns)
    .orderBy(merit, 'desc')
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
  // Both counts run to the end of an index, so that no row needs a check.
  const ahead =
    (await countOf(rivals.where(merit, '>', zero + me.xp))) -
    (await countOf(rivals.where(merit, '>=', zero + ABOVE_ANY_SCORE)));
  const levelButSooner = await countOf(
    players
      .where(merit, '=', zero + me.xp)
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
