import { router } from 'expo-router';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useHabits } from '@/store/habits';
import { HabitList } from './HabitList';
import { TodayHabits } from './TodayHabits';

export function HabitsScreen() {
  const archived = useHabits().filter((habit) => habit.archived);
  return (
    <Screen
      title="Habits"
      action={
        <IconButton
          icon="add"
          label="New habit"
          tone="accent"
          onPress={() => router.push('/habits/edit')}
        />
      }
    >
      <SectionHeading title="Today" />
      <TodayHabits />
      {archived.length > 0 && (
        <>
          <SectionHeading title="Archived" />
          <HabitList habits={archived} />
        </>
      )}
    </Screen>
  );
}
