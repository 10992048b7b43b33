import { dayNumberOf, shiftDate, type LocalDate } from '@tracker/core/dates';
import { keyOf } from '@tracker/core/sync/kinds';
import { haptics } from '@/lib/haptics';
import { useDevice } from './device';
import {
  put,
  recordsOf,
  remove,
  saveRecords,
  useHasRecords,
  useRecords,
  type Fold,
  type Saved,
} from './records';

/** By habit, as day numbers, which are quick to walk. */
const CHECKED_DAYS: Fold<Saved<'habitCheck'>, Map<string, Set<number>>> = {
  start: () => new Map(),
  add: (days, { habitId, date }) =>
    days.set(habitId, (days.get(habitId) ?? new Set<number>()).add(dayNumberOf(date))),
  remove: (days, { habitId, date }) => days.get(habitId)?.delete(dayNumberOf(date)),
};

const useMeasureOf = (habitId: string, measure: (days: ReadonlySet<number>) => number) =>
  useDevice(({ records }) => {
    const days = records.habitCheck?.folded(CHECKED_DAYS).get(habitId);
    return days ? measure(days) : 0;
  });

function runEndingOn(last: number, days: ReadonlySet<number>) {
  let length = 0;
  while (days.has(last - length)) length++;
  return length;
}

const DAYS_READ = [30, 200, 1000];

/** Null until known. Older checks are read only as far back as the streak goes. */
export function useHabitStreak(habitId: string, today: LocalDate) {
  const day = dayNumberOf(today);
  const streak = useMeasureOf(habitId, (days) => runEndingOn(days.has(day) ? day : day - 1, days));
  const reach = DAYS_READ.find((days) => days > streak);
  return useHasRecords('habitCheck', reach ? shiftDate(today, -reach) : undefined) ? streak : null;
}

/** All of one habit's checks. The best streak is null until they are read. */
export function useHabitChecks(habitId: string) {
  const checks = useRecords('habitCheck');
  const best = useMeasureOf(habitId, (days) =>
    Math.max(
      0,
      ...[...days].filter((day) => !days.has(day + 1)).map((end) => runEndingOn(end, days)),
    ),
  );
  return {
    checked: { has: (date: LocalDate) => !!checks.get(keyOf('habitCheck', { habitId, date })) },
    best: useHasRecords('habitCheck') ? best : null,
  };
}

export function toggleCheck(habitId: string, date: LocalDate) {
  const check = { habitId, date };
  const isDone = recordsOf('habitCheck').get(keyOf('habitCheck', check));
  haptics.tick();
  return saveRecords([isDone ? remove('habitCheck', check) : put('habitCheck', check)]);
}
