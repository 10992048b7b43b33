import { completionByDate, sumByDate } from '@tracker/core/analytics/daily';
import { shiftDate, type LocalDate } from '@tracker/core/dates';
import { kcalOf } from '@tracker/core/food/nutrients';
import { fromKg } from '@tracker/core/weight/weight';
import { volumeOf } from '@tracker/core/workouts/workouts';
import { router, type Href } from 'expo-router';
import { ChartCard } from '@/components/charts/ChartCard';
import { useWeightChart } from '@/components/weight/useWeightChart';
import { useToday } from '@/hooks/useToday';
import { localDateOf } from '@/lib/localDate';
import { useHabits } from '@/store/habits';
import { derivedFrom, useRecordList } from '@/store/records';
import { useMe } from '@/store/session';
import { useWaterByDate } from '@/store/water';

interface Period {
  dates: LocalDate[];
}

const opening = (label: string, href: Href) => ({ label, onPress: () => router.navigate(href) });

const useCaloriesByDate = derivedFrom('foodEntry', (entries) =>
  sumByDate(entries.values(), ({ date }) => date, kcalOf),
);

const useXpByDate = derivedFrom('xpEvent', (events) => {
  const net = sumByDate(
    events.values(),
    ({ date }) => date,
    ({ amount }) => amount,
  );
  return new Map([...net].filter(([, xp]) => xp > 0));
});

function Calories({ dates }: Period) {
  return (
    <ChartCard
      title="Calories"
      unit="kcal"
      icon="restaurant"
      hue="good"
      look="bars"
      dates={dates}
      values={useCaloriesByDate()}
      goal={useMe().calorieGoal}
      add={opening('Log food', '/food/search')}
    />
  );
}

function Water({ dates }: Period) {
  return (
    <ChartCard
      title="Water"
      unit="ml"
      icon="water"
      hue="accent"
      look="bars"
      dates={dates}
      values={useWaterByDate()}
      goal={useMe().waterGoalMl}
      add={opening('Log water', '/water')}
    />
  );
}

function Weight({ dates }: Period) {
  return (
    <ChartCard
      {...useWeightChart()}
      title="Weight"
      dates={dates}
      add={opening('Log weight', '/weight')}
    />
  );
}

function WorkoutVolume({ dates }: Period) {
  const unit = useMe().weightUnit;
  // A day's margin covers any time zone, and spares working out years of local dates.
  const since = Date.parse(shiftDate(useToday(), -dates.length));
  const lifted = useRecordList('workout')
    .filter(({ startedAt }) => Date.parse(startedAt) >= since)
    .map(({ startedAt, sets }) => ({ startedAt, kg: volumeOf(sets) }))
    .filter(({ kg }) => kg > 0);
  const values = sumByDate(
    lifted,
    ({ startedAt }) => localDateOf(startedAt),
    ({ kg }) => fromKg(kg, unit),
  );
  return (
    <ChartCard
      title="Workout volume"
      unit={unit}
      icon="barbell"
      hue="bad"
      look="bars"
      dates={dates}
      values={values}
      add={opening('Start a workout', '/workouts')}
    />
  );
}

function HabitCompletion({ dates }: Period) {
  return (
    <ChartCard
      title="Habit completion"
      unit="%"
      icon="checkmark-done"
      hue="second"
      look="bars"
      dates={dates}
      values={completionByDate(useHabits(), dates)}
      add={opening('Check a habit', '/habits')}
    />
  );
}

function Xp({ dates }: Period) {
  return (
    <ChartCard
      title="XP"
      unit="XP"
      icon="flash"
      hue="warn"
      look="bars"
      dates={dates}
      values={useXpByDate()}
      add={opening('Log something', '/')}
    />
  );
}

export const CHARTS = [Calories, Water, Weight, WorkoutVolume, HabitCompletion, Xp];
