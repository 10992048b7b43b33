import { useHabits } from '@/store/habits';
import { HabitList } from './HabitList';

export function TodayHabits() {
  return <HabitList habits={useHabits().filter(({ archived }) => !archived)} />;
}
