import { sumByDate } from '@tracker/core/analytics/daily';
import type { LocalDate } from '@tracker/core/dates';
import { haptics } from '@/lib/haptics';
import { localDateOf } from '@/lib/localDate';
import { newId } from '@/lib/newId';
import { derivedFrom, put, saveRecords } from './records';

export const useWaterByDate = derivedFrom('waterEntry', (entries) =>
  sumByDate(
    entries.values(),
    ({ date }) => date,
    ({ amountMl }) => amountMl,
  ),
);

const useWaterXpByDate = derivedFrom('xpEvent', (events) =>
  sumByDate(
    [...events.values()].filter(({ source }) => source === 'water'),
    ({ date }) => date,
    ({ amount }) => amount,
  ),
);

export const useWaterXp = (date: LocalDate) => useWaterXpByDate().get(date);

export async function logWater(amountMl: number) {
  const entry = { id: newId(), date: localDateOf(Date.now()), amountMl };
  await saveRecords([put('waterEntry', entry)]);
  haptics.success();
  return entry;
}
