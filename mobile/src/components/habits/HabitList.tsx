import { router } from 'expo-router';
import { inDays } from '@/components/game/StreakTiles';
import { Card, CardList } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { useToday } from '@/hooks/useToday';
import { useHabitStreak } from '@/store/habitChecks';
import { habitIcon, type TrackedHabit } from '@/store/habits';
import { HabitToggle } from './HabitToggle';

export function HabitList({ habits }: { habits: TrackedHabit[] }) {
  if (habits.length === 0) {
    return (
      <Card flush>
        <EmptyState
          icon="checkmark-done"
          hue="good"
          title="No habits yet"
          help="Pick one small thing to do each day."
          action={{ label: 'Add a habit', onPress: () => router.push('/habits/edit') }}
        />
      </Card>
    );
  }
  return (
    <CardList>
      {habits.map((habit) => (
        <HabitRow key={habit.id} habit={habit} />
      ))}
    </CardList>
  );
}

function HabitRow({ habit }: { habit: TrackedHabit }) {
  const days = useHabitStreak(habit.id, useToday());
  const streak = days === 0 ? 'No streak yet' : `Streak: ${inDays(days)}`;
  return (
    <ListRow
      icon={habitIcon(habit.icon)}
      hue="good"
      title={habit.name}
      detail={habit.refusal ?? (habit.archived ? 'Archived' : streak)}
      onPress={() => router.push({ pathname: '/habits/[id]', params: { id: habit.id } })}
      trailing={!habit.archived && <HabitToggle habit={habit} />}
    />
  );
}
