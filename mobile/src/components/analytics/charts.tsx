import { completionByDate, sumByDate } from '@tracker/core/analytics/daily';
import { pastGoalOn } from '@tracker/core/analytics/pastGoals';
import { whole } from '@tracker/core/analytics/summaries';
import { kcalOf } from '@tracker/core/food/nutrients';
import { ChartCard } from '@/components/charts/ChartCard';
import { WeightChart } from '@/components/weight/WeightChart';
import { historiesOf, useHabits } from '@/store/habits';
import { useRecordList } from '@/store/records';
import { useMe } from '@/store/session';
import { useWaterGoals, waterByDate } from '@/store/water';
import { opening, usePeriod, type Period } from '@/components/charts/period';
import { WorkoutCharts } from './WorkoutCharts';

function Calories({ dates }: Period) {
  const { records, ...period } = usePeriod('foodEntry', dates);
  const { calorieGoal } = useMe();
  const past = useRecordList('pastCalorieGoal');
  return (
    <ChartCard
      {...period}
      title="Calories"
      unit={whole('kcal')}
      icon="restaurant"
      hue="good"
      look="bars"
      values={sumByDate(records, ({ date }) => date, kcalOf)}
      goalOn={(date) => pastGoalOn(date, past)?.kcal ?? calorieGoal}
      add={opening('Log food', '/food/search')}
    />
  );
}

function Water({ dates }: Period) {
  const { records, ...period } = usePeriod('waterEntry', dates);
  return (
    <ChartCard
      {...period}
      title="Water"
      unit={whole('ml')}
      icon="water"
      hue="accent"
      look="bars"
      values={waterByDate(records)}
      goalOn={useWaterGoals()}
      add={opening('Log water', '/water')}
    />
  );
}

const Weight = ({ dates }: Period) => (
  <WeightChart title="Weight" dates={dates} add={opening('Log weight', '/weight')} />
);

function HabitCompletion({ dates }: Period) {
  const { records, ...period } = usePeriod('habitCheck', dates);
  return (
    <ChartCard
      {...period}
      title="Habit completion"
      unit={whole('%')}
      counted="day"
      icon="checkmark-done"
      hue="second"
      look="bars"
      values={completionByDate(historiesOf(useHabits(), records), dates)}
      add={opening('Add a habit', '/habits')}
    />
  );
}

function Xp({ dates }: Period) {
  const { records, ...period } = usePeriod('xpEvent', dates);
  const net = sumByDate(
    records,
    ({ date }) => date,
    ({ amount }) => amount,
  );
  return (
    <ChartCard
      {...period}
      title="XP"
      unit={whole('XP')}
      icon="flash"
      hue="warn"
      look="bars"
      values={new Map([...net].filter(([, xp]) => xp > 0))}
      add={opening('Log something', '/')}
    />
  );
}

export const CHARTS = [Calories, Water, Weight, WorkoutCharts, HabitCompletion, Xp];
