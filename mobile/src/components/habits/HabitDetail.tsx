import { recentCompletion } from '@tracker/core/analytics/daily';
import { formatNumber } from '@tracker/core/format';
import { canCheckOn } from '@tracker/core/habits/habits';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { StreakTiles } from '@/components/game/StreakTiles';
import { Button } from '@/components/ui/Button';
import { Card, CardList } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { toggleCheck, useHabitChecks, useHabitStreak } from '@/store/habitChecks';
import { habitIcon, saveHabit, useHabits } from '@/store/habits';
import { HabitToggle } from './HabitToggle';

export function HabitDetail() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const habit = useHabits().find((each) => each.id === id);
  const today = useToday();
  const current = useHabitStreak(id, today);
  const { checked, best } = useHabitChecks(id);
  if (!habit) return <Redirect href="/habits" />;

  const edit = () => router.push({ pathname: '/habits/edit', params: { id } });
  return (
    <Screen
      title="Habit"
      backTo="/habits"
      action={<IconButton icon="create-outline" label="Edit habit" tone="accent" onPress={edit} />}
    >
      {habit.refusal !== null && <Notice kind="error" message={habit.refusal} />}
      <CardList>
        <ListRow
          icon={habitIcon(habit.icon)}
          hue="good"
          title={habit.name}
          detail={habit.archived ? 'Archived: its reminders are paused' : undefined}
          trailing={!habit.archived && <HabitToggle habit={habit} />}
        />
      </CardList>
      <StreakTiles current={current} best={best}>
        <StatTile
          label="Last 30 days"
          value={`${formatNumber(recentCompletion({ ...habit, checked }, today), 0)}%`}
        />
      </StreakTiles>
      <Card>
        <MonthCalendar
          initialDate={today}
          maxDate={today}
          marked={checked}
          markedAs="done"
          canPick={(date) => canCheckOn(today, date)}
          onPick={habit.archived ? undefined : (date) => toggleCheck(id, date)}
        />
        {!habit.archived && (
          <Text variant="note" tone="muted" center>
            Tap yesterday to check it late. It counts for the streak, and earns no XP.
          </Text>
        )}
      </Card>
      <Button
        look="outline"
        label={habit.archived ? 'Restore habit' : 'Archive habit'}
        onPress={() => saveHabit({ ...habit, archived: !habit.archived })}
      />
    </Screen>
  );
}
