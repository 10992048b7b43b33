import { datesUpTo, type LocalDate } from '../dates';
import { waterGoalOn, type PastWaterGoal } from '../water/water';

/** A day with nothing logged has no entry: it is a gap, not a zero. */
export type ByDate = ReadonlyMap<LocalDate, number>;

export function sumByDate<Item>(
  items: Iterable<Item>,
  dateOf: (item: Item) => LocalDate,
  valueOf: (item: Item) => number,
): ByDate {
  const sums = new Map<LocalDate, number>();
  for (const item of items) {
    const date = dateOf(item);
    sums.set(date, (sums.get(date) ?? 0) + valueOf(item));
  }
  return sums;
}

export const waterGoalDates = (drunk: ByDate, goalNow: number, past: readonly PastWaterGoal[]) =>
  [...drunk].filter(([date, ml]) => ml >= waterGoalOn(date, goalNow, past)).map(([date]) => date);

export interface HabitHistory {
  createdOn: LocalDate;
  archived: boolean;
  checked: ReadonlySet<LocalDate>;
}

/** Of the last 30 days, or of the days that the habit has existed if fewer. */
export function recentCompletion({ createdOn, checked }: HabitHistory, today: LocalDate) {
  const recent = datesUpTo(today, 30);
  // A move to an earlier time zone can put a check before the day it was created.
  const days = recent.slice(recent.findIndex((date) => date >= createdOn || checked.has(date)));
  return (100 * days.filter((date) => checked.has(date)).length) / days.length;
}

/** The percentage of habits checked on each date. An archived one counts only where checked. */
export function completionByDate(habits: readonly HabitHistory[], dates: LocalDate[]): ByDate {
  const shares = new Map<LocalDate, number>();
  for (const date of dates) {
    const done = habits.filter(({ checked }) => checked.has(date));
    const missed = habits.filter(
      ({ checked, archived, createdOn }) => !archived && createdOn <= date && !checked.has(date),
    );
    if (done.length > 0) shares.set(date, (100 * done.length) / (done.length + missed.length));
  }
  return shares;
}
