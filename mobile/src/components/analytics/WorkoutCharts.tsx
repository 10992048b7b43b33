import { sumByDate } from '@tracker/core/analytics/daily';
import { whole, type ChartUnit } from '@tracker/core/analytics/summaries';
import { fromKg } from '@tracker/core/weight/weight';
import { DISTANCE_UNITS, fromMetres } from '@tracker/core/workouts/distanceUnits';
import { totalsOf } from '@tracker/core/workouts/workouts';
import { ChartCard } from '@/components/charts/ChartCard';
import { opening, usePeriod, type Period } from '@/components/charts/period';
import { Column } from '@/components/ui/Stack';
import { localDateOf } from '@/lib/localDate';
import { useMe } from '@/store/session';

/** A chart for each kind of work that the period holds: lifting, body weight and cardio. */
export function WorkoutCharts({ dates }: Period) {
  const { weightUnit } = useMe();
  const { records, ...period } = usePeriod('workout', dates);
  const workouts = records
    .map(({ startedAt, sets }) => ({ date: localDateOf(startedAt), ...totalsOf(sets) }))
    .filter(({ date }) => dates.includes(date));

  function chartOf(
    title: string,
    unit: ChartUnit,
    valueOf: (workout: (typeof workouts)[number]) => number,
  ) {
    const counted = workouts.filter((workout) => valueOf(workout) > 0);
    return { title, unit, values: sumByDate(counted, ({ date }) => date, valueOf) };
  }
  const volume = chartOf('Workout volume', whole(weightUnit), ({ kg }) => fromKg(kg, weightUnit));
  const distanceUnit = { name: DISTANCE_UNITS[weightUnit].name, decimals: 2 };
  const charts = [
    volume,
    chartOf('Body-weight reps', whole('reps'), ({ bodyWeightReps }) => bodyWeightReps),
    chartOf('Cardio time', { name: 'min', decimals: 1 }, ({ seconds }) => seconds / 60),
    chartOf('Cardio distance', distanceUnit, ({ metres }) => fromMetres(metres, weightUnit)),
  ].filter(({ values }) => values.size > 0);

  return (
    <Column gap="sm">
      {(charts.length > 0 ? charts : [volume]).map((chart) => (
        <ChartCard
          key={chart.title}
          {...period}
          {...chart}
          icon="barbell"
          hue="bad"
          look="bars"
          add={opening('Start a workout', '/workouts')}
        />
      ))}
    </Column>
  );
}
