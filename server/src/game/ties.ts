import type { XpEvent } from '@tracker/core/game/xp';
import { sql } from 'kysely';
import { prepared } from '../db/prepared';
import type { LockedPlayer } from '../sync/lockedPlayer';
import { leaderboardWeekOf } from './ledger';

// About a week of a keen player's events. A score lost and regained over more counts from then.
const EVENTS_LOOKED_BACK = 200;
// A history that earned nothing, having arrived late, would otherwise be searched to its start.
const RECORDS_LOOKED_BACK = 2000;

const selectLatestEvents = prepared((db, { user_id }: { user_id: string }) =>
  db
    .selectFrom('records')
    .select(['data', 'created_at'])
    .where('user_id', '=', user_id)
    // As an expression, or the database would read every event by its key and then sort them.
    .where(sql`kind || ''`, '=', 'xpEvent')
    .where(
      sql<boolean>`seq > coalesce((
        select seq from records where user_id = ${user_id}
        order by seq desc limit 1 offset ${sql.lit(RECORDS_LOOKED_BACK)}), 0)`,
    )
    .orderBy('seq', 'desc')
    .limit(sql.lit(EVENTS_LOOKED_BACK)),
);

type Booked = XpEvent & { bookedAt: number };

/** When the events, newest first, that end on `score` first brought it that high. */
function firstReached(score: number, events: Booked[]) {
  let [scoreThen, reachedAt] = [score, undefined as number | undefined];
  for (const { amount, bookedAt } of events) {
    if (scoreThen >= score) reachedAt = bookedAt;
    scoreThen -= amount;
  }
  return reachedAt;
}

/** A tie goes to whoever reached the score first, so a player who comes back to one keeps their place. */
export async function keepPlaceInTies({ db, user }: LockedPlayer) {
  if (user.total_xp > user.peak_xp) {
    user.peak_xp = user.total_xp;
    return;
  }
  const rows = await selectLatestEvents(db, { user_id: user.id });
  const events = rows.map((row): Booked => ({ ...JSON.parse(row.data), bookedAt: row.created_at }));
  const ofWeek = events.filter(({ at }) => leaderboardWeekOf(Date.parse(at)) === user.week_start);
  user.total_reached_at = firstReached(user.total_xp, events) ?? user.total_reached_at;
  user.week_reached_at = firstReached(user.week_xp, ofWeek) ?? user.week_reached_at;
}
