import { z } from 'zod';
import { daysBetween, mondayOf, type LocalDate } from '../dates';
import { tallyAwards } from './tally';
import type { ActivitySource, XpEvent } from './xp';

type Period = 'daily' | 'weekly';
type Entry = [id: string, title: string, metric: ActivitySource, target: number, xp: number];

// No metric comes twice among three neighbours, which are offered together. None needs a place
// nearby, since most of the world has no place data.
const POOLS: Record<Period, Entry[]> = {
  daily: [
    ['daily-3-foods', 'Log 3 foods', 'food', 3, 10],
    ['daily-water', 'Reach your water goal', 'water', 1, 10],
    ['daily-2-habits', 'Check off 2 habits', 'habit', 2, 15],
    ['daily-6-foods', 'Log 6 foods', 'food', 6, 15],
    ['daily-workout', 'Finish a workout', 'workout', 1, 20],
    ['daily-1-habit', 'Check off a habit', 'habit', 1, 10],
  ],
  weekly: [
    ['weekly-20-foods', 'Log 20 foods', 'food', 20, 40],
    ['weekly-3-workouts', 'Finish 3 workouts', 'workout', 3, 60],
    ['weekly-4-waters', 'Reach your water goal on 4 days', 'water', 4, 50],
    ['weekly-10-habits', 'Check off 10 habits', 'habit', 10, 50],
    ['weekly-2-weights', 'Log your weight on 2 days', 'weight', 2, 30],
  ],
};
const OFFERED = 3;
const A_MONDAY = '1900-01-01';

export const challengeSchema = z.object({
  id: z.string(),
  title: z.string(),
  period: z.enum(['daily', 'weekly']),
  periodStart: z.string(),
  metric: z.string(),
  target: z.int(),
  xp: z.int(),
  progress: z.int(),
  status: z.enum(['active', 'completed', 'claimed']),
});
export type Challenge = z.infer<typeof challengeSchema>;

/** Today's three daily and three weekly challenges. Progress is the awards that still stand. */
export function challengesOn(
  today: LocalDate,
  events: readonly XpEvent[],
  claims: readonly { challengeId: string; periodStart: LocalDate }[],
): Challenge[] {
  return (['daily', 'weekly'] as const).flatMap((period) => {
    const periodStart = period === 'daily' ? today : mondayOf(today);
    const pool = POOLS[period];
    const turn = (daysBetween(A_MONDAY, periodStart) / (period === 'daily' ? 1 : 7)) % pool.length;
    const tally = tallyAwards(events.filter(({ date }) => date >= periodStart && date <= today));
    return [...pool, ...pool].slice(turn, turn + OFFERED).map(([id, title, metric, target, xp]) => {
      const isClaimed = claims.some(
        (claim) => claim.challengeId === id && claim.periodStart === periodStart,
      );
      const progress = isClaimed ? target : Math.min(tally[metric] ?? 0, target);
      const status = isClaimed ? 'claimed' : progress === target ? 'completed' : 'active';
      return { id, title, period, periodStart, metric, target, xp, progress, status };
    });
  });
}
