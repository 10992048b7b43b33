import { sumByDate } from '@tracker/core/analytics/daily';
import type { LocalDate } from '@tracker/core/dates';
import { haptics } from '@/lib/haptics';
import { localDateOf } from '@/lib/localDate';
import { newId } from '@/lib/newId';
import { derivedFrom, put, saveRecords, useRecordsOn } from './records';

export const useWaterByDate = derivedFrom('waterEntry', (entries) =>
  sumByDate(
    entries.values(),
    ({ date }) => date,
    ({ amountMl }) => amountMl,
  ),
);

export const useWaterXp = (date: LocalDate) =>
  useRecordsOn('xpEvent', date, ({ source }) => source === 'water').reduce(
    (sum, { amount }) => sum + amount,
    0,
  );

export async function logWater(amountMl: number) {
  const entry = { id: newId(), date: localDateOf(Date.now()), amountMl };
  await saveRecords([put('waterEntry', entry)]);
  haptics.success();
  return entry;
}
