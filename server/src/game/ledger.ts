import { mondayOf, type LocalDate } from '@tracker/core/dates';
import { ACTIVITY_XP, isActivity, type XpEvent } from '@tracker/core/game/xp';
import type { LockedPlayer } from '../sync/lockedPlayer';
import type { Award } from './awards';
import { setDayActive } from './streak';

// Logging and deleting without end would grow a day's events, which every later change reads.
const MOST_EVENTS_A_DAY = 2000;

/** The UTC Monday from which the weekly leaderboard counts. */
export const leaderboardWeekOf = (instant: number) =>
  mondayOf(new Date(instant).toISOString().slice(0, 10));

/** The only way XP moves, so that the total always equals the ledger's sum. */
export async function appendXp(player: LockedPlayer, entry: Omit<XpEvent, 'id'>) {
  const { user, now } = player;
  const event = { ...entry, id: player.newId() };
  await player.store('xpEvent', 'put', event, undefined, { created_at: now, day: event.date });
  user.total_xp += event.amount;
  user.total_reached_at = now;

  const week = leaderboardWeekOf(now);
  if (leaderboardWeekOf(Date.parse(event.at)) !== week) return;
  user.week_xp = (user.week_start === week ? user.week_xp : 0) + event.amount;
  user.week_start = week;
  user.week_reached_at = now;
}

/** XP that stays once paid and makes no day active: rewards, claims and badges. */
export const grantXp = (
  player: LockedPlayer,
  grant: Pick<XpEvent, 'source' | 'refId' | 'amount'>,
) => appendXp(player, { ...grant, at: new Date(player.now).toISOString(), date: player.today });

/** Appends an event for each difference between what a day's records are owed and were paid. */
export async function settleDay(player: LockedPlayer, { source, owed }: Award, date: LocalDate) {
  const paid = new Map<string, XpEvent>();
  let activityXp = 0;
  const events = await player.on('xpEvent', date);
  for (const { record: event } of events) {
    if (isActivity(event.source)) activityXp += event.amount;
    if (event.source !== source) continue;
    if (event.amount > 0) paid.set(event.refId, event);
    else paid.delete(event.refId);
  }
  const due = await owed(player, date);

  const differences = [
    ...[...paid.values()]
      .filter(({ refId }) => !due.has(refId))
      .map(({ refId, amount, at }) => ({ refId, amount: -amount, at })),
    ...[...due]
      .filter(([refId]) => !paid.has(refId) && events.length < MOST_EVENTS_A_DAY)
      .map(([refId, at]) => ({
        refId,
        amount: ACTIVITY_XP[source],
        at: new Date(at).toISOString(),
      })),
  ];
  const wasActive = activityXp > 0;
  for (const difference of differences) {
    await appendXp(player, { source, date, ...difference });
    activityXp += difference.amount;
  }
  if (activityXp > 0 !== wasActive) await setDayActive(player, date, !wasActive);
}
