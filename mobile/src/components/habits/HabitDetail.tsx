import { recentCompletion } from '@tracker/core/analytics/daily';
import { formatCount, formatNumber } from '@tracker/core/format';
import { streaksOf } from '@tracker/core/game/streaks';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Card, CardList } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { MonthCalendar } from '@/components/ui/MonthCalendar';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { StatTile } from '@/components/ui/StatTile';
import { useToday } from '@/hooks/useToday';
import { habitIcon, useHabits } from '@/store/habits';
import { showFailure } from '@/store/toast';
import { HabitToggle } from './HabitToggle';
import { saveHabit } from './saveHabit';

export function HabitDetail() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const habit = useHabits().find((each) => each.id === id);
  const today = useToday();
  if (!habit) return <Redirect href="/habits" />;

  const { current, best } = streaksOf(habit.checked, today);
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
      <Row gap="sm">
        <StatTile label="Streak" value={formatCount(current, 'day')} />
        <StatTile label="Best streak" value={formatCount(best, 'day')} />
        <StatTile
          label="Last 30 days"
          value={`${formatNumber(recentCompletion(habit, today), 0)}%`}
        />
      </Row>
      <Card>
        <MonthCalendar initialDate={today} maxDate={today} marked={habit.checked} markedAs="done" />
      </Card>
      <Button
        look="outline"
        label={habit.archived ? 'Restore habit' : 'Archive habit'}
        onPress={() => saveHabit({ ...habit, archived: !habit.archived }).catch(showFailure)}
      />
    </Screen>
  );
}
