import { sumByDate } from '@tracker/core/analytics/daily';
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

export async function logWater(amountMl: number) {
  const entry = { id: newId(), date: localDateOf(Date.now()), amountMl };
  await saveRecords([put('waterEntry', entry)]);
  haptics.success();
  return entry;
}
