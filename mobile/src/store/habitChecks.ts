import { dayNumberOf, type LocalDate } from '@tracker/core/dates';
import { keyOf } from '@tracker/core/sync/kinds';
import { useMemo } from 'react';
import { haptics } from '@/lib/haptics';
import { useDevice } from './device';
import { useOlderDays, useRecentFrom } from './history';
import { put, recordsOf, remove, saveRecords, useInMemory, type Fold, type Saved } from './records';

/** By habit, as day numbers, which are quick to walk. */
const CHECKED_DAYS: Fold<Saved<'habitCheck'>, Map<string, Set<number>>> = {
  start: () => new Map(),
  add: (days, { habitId, date }) =>
    days.set(habitId, (days.get(habitId) ?? new Set<number>()).add(dayNumberOf(date))),
  remove: (days, { habitId, date }) => days.get(habitId)?.delete(dayNumberOf(date)),
};

type Days = ReadonlySet<number>;

const NO_DAYS: Days = new Set();

function useOlderChecks(habitId: string, isWanted?: boolean) {
  const totals = useOlderDays(habitId, isWanted);
  return useMemo(() => totals && new Set([...totals.keys()].map(dayNumberOf)), [totals]);
}

const useMeasureOf = (habitId: string, measure: (inMemory: Days) => number) =>
  useDevice(({ records }) =>
    measure(records.habitCheck?.folded(CHECKED_DAYS).get(habitId) ?? NO_DAYS),
  );

function runEndingOn(last: number, days: Days, older = NO_DAYS) {
  let length = 0;
  while (days.has(last - length) || older.has(last - length)) length++;
  return length;
}

/** Null until known. The older days are read only for a streak that reaches back to them. */
export function useHabitStreak(habitId: string, today: LocalDate) {
  const day = dayNumberOf(today);
  const streakWith = (older?: Days) => (days: Days) =>
    runEndingOn(days.has(day) ? day : day - 1, days, older);
  const isLong = useMeasureOf(habitId, streakWith()) >= day - dayNumberOf(useRecentFrom());
  const older = useOlderChecks(habitId, isLong);
  const streak = useMeasureOf(habitId, streakWith(older));
  const hasPulled = useDevice((state) => state.hasPulled);
  return hasPulled && (older || !isLong) ? streak : null;
}

/** All of one habit's checks. The best streak is null until the older days are read. */
export function useHabitChecks(habitId: string) {
  const checks = useInMemory('habitCheck');
  const older = useOlderChecks(habitId);
  const best = useMeasureOf(habitId, (days) => {
    const ends = [...days, ...(older ?? [])].filter(
      (day) => !days.has(day + 1) && !older?.has(day + 1),
    );
    return Math.max(0, ...ends.map((end) => runEndingOn(end, days, older)));
  });
  const has = (date: LocalDate) =>
    older?.has(dayNumberOf(date)) || !!checks.get(keyOf('habitCheck', { habitId, date }));
  return { checked: { has }, best: older ? best : null };
}

export function toggleCheck(habitId: string, date: LocalDate) {
  const check = { habitId, date };
  const isDone = recordsOf('habitCheck').get(keyOf('habitCheck', check));
  haptics.tick();
  return saveRecords([isDone ? remove('habitCheck', check) : put('habitCheck', check)]);
}
