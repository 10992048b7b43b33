import { fromKg } from '@tracker/core/weight/weight';
import { useRecordList } from '@/store/records';
import { useMe } from '@/store/session';

/** The weight chart's data, in the player's unit. */
export function useWeightChart() {
  const { weightUnit: unit, goalWeightKg } = useMe();
  const entries = useRecordList('weightEntry');
  return {
    unit,
    icon: 'scale',
    hue: 'accent',
    look: 'trend',
    goal: goalWeightKg && fromKg(goalWeightKg, unit),
    values: new Map(entries.map(({ date, weightKg }) => [date, fromKg(weightKg, unit)])),
  } as const;
}
