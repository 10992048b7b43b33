import { datesReaching, sumByDate, type ByDate } from '@tracker/core/analytics/daily';
import type { LocalDate } from '@tracker/core/dates';
import { runsOf, streakOn } from '@tracker/core/game/streaks';
import { waterGoalOn } from '@tracker/core/water/water';
import { useMemo } from 'react';
import { haptics } from '@/lib/haptics';
import { localDateNow } from '@/lib/localDate';
import { newId } from '@/lib/newId';
import { useDevice } from './device';
import { useOlderDays } from './history';
import { put, saveRecords, useRecordList, useRecordsOn, type Fold, type Saved } from './records';
import { useMe } from './session';

export const waterByDate = (entries: Iterable<Saved<'waterEntry'>>) =>
  sumByDate(
    entries,
    ({ date }) => date,
    ({ amountMl }) => amountMl,
  );

/** Gives the goal that any day had. */
export function useWaterGoals() {
  const { waterGoalMl } = useMe();
  const past = useRecordList('pastWaterGoal');
  return (date: LocalDate) => waterGoalOn(date, waterGoalMl, past);
}

export function useWaterOn(date: LocalDate) {
  const goalOn = useWaterGoals();
  return {
    drunk: waterByDate(useRecordsOn('waterEntry', date)).get(date) ?? 0,
    goal: goalOn(date),
  };
}

export const useWaterXp = (date: LocalDate) =>
  useRecordsOn('xpEvent', date, ({ source }) => source === 'water').reduce(
    (sum, { amount }) => sum + amount,
    0,
  );

const NO_DAYS: ByDate = new Map();

interface Totals {
  byDate: Map<LocalDate, number>;
  /** A copy of the days before `today`, which stays the same object until one of them changes. */
  past?: { today: LocalDate; byDate: ByDate };
}

function pour(totals: Totals, date: LocalDate, ml: number) {
  totals.byDate.set(date, (totals.byDate.get(date) ?? 0) + ml);
  if (date !== totals.past?.today) totals.past = undefined;
}

const TOTALS: Fold<Saved<'waterEntry'>, Totals> = {
  start: () => ({ byDate: new Map() }),
  add: (totals, { date, amountMl }) => pour(totals, date, amountMl),
  remove: (totals, { date, amountMl }) => pour(totals, date, -amountMl),
};

function drunkBefore(today: LocalDate, totals: Totals) {
  if (totals.past?.today !== today) {
    totals.past = { today, byDate: new Map([...totals.byDate].filter(([date]) => date < today)) };
  }
  return totals.past.byDate;
}

/** Null until the older days are read. Past days are gone through once, and not for each glass. */
export function useWaterStreaks(today: LocalDate) {
  const goalOn = useWaterGoals();
  const { drunk, goal } = useWaterOn(today);
  const onDisk = useOlderDays('waterEntry');
  const inMemory = useDevice(({ records: { waterEntry } }) =>
    waterEntry ? drunkBefore(today, waterEntry.folded(TOTALS)) : NO_DAYS,
  );
  const pastRuns = useMemo(
    () => onDisk && runsOf([onDisk, inMemory].flatMap((days) => datesReaching(days, goalOn))),
    [onDisk, inMemory, goalOn],
  );
  if (!pastRuns) return { current: null, best: null };
  const { lastDate, lastLength, best } = runsOf(drunk >= goal ? [today] : [], pastRuns);
  return { current: streakOn(today, lastDate, lastLength), best };
}

export async function logWater(amountMl: number) {
  const entry = { id: newId(), date: localDateNow(), amountMl };
  await saveRecords([put('waterEntry', entry)]);
  haptics.success();
  return entry;
}
