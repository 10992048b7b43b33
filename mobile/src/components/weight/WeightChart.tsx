import { fromKg } from '@tracker/core/weight/weight';
import { ChartCard } from '@/components/charts/ChartCard';
import { usePeriod, type Period } from '@/components/charts/period';
import type { Action } from '@/components/ui/EmptyState';
import { useMe } from '@/store/session';

export function WeightChart({ dates, ...card }: Period & { title: string; add: Action }) {
  const { weightUnit: unit, goalWeightKg } = useMe();
  const { records, ...period } = usePeriod('weightEntry', dates);
  return (
    <ChartCard
      {...card}
      {...period}
      unit={{ name: unit, decimals: 2 }}
      icon="scale"
      hue="accent"
      look="trend"
      values={new Map(records.map(({ date, weightKg }) => [date, fromKg(weightKg, unit)]))}
      goalOn={goalWeightKg ? () => fromKg(goalWeightKg, unit) : undefined}
    />
  );
}
