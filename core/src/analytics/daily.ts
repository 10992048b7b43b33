import { datesUpTo, type LocalDate } from '../dates';
import type { Pause } from '../habits/habits';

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

export const datesReaching = (totals: ByDate, goalOn: (date: LocalDate) => number) =>
  [...totals].filter(([date, total]) => total >= goalOn(date)).map(([date]) => date);

export interface HabitHistory {
  createdOn: LocalDate;
  pauses: readonly Pause[];
  checked: Pick<ReadonlySet<LocalDate>, 'has'>;
}

/** Of the last 30 days, or of the days that the habit has existed if fewer. */
export function recentCompletion({ createdOn, checked }: HabitHistory, today: LocalDate) {
  const recent = datesUpTo(today, 30);
  // A check can lie before the day it was created, as one for yesterday does.
  const days = recent.slice(recent.findIndex((date) => date >= createdOn || checked.has(date)));
  return (100 * days.filter((date) => checked.has(date)).length) / days.length;
}

const wasActive = ({ createdOn, pauses, checked }: HabitHistory, date: LocalDate) =>
  checked.has(date) ||
  (createdOn <= date &&
    !pauses.some(({ from, until }) => from <= date && (!until || date < until)));

/** The percentage checked of the habits that were active on each date. */
export function completionByDate(habits: readonly HabitHistory[], dates: LocalDate[]): ByDate {
  const shares = new Map<LocalDate, number>();
  for (const date of dates) {
    const active = habits.filter((habit) => wasActive(habit, date));
    const done = active.filter(({ checked }) => checked.has(date));
    if (active.length > 0) shares.set(date, (100 * done.length) / active.length);
  }
  return shares;
}
