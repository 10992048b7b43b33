import { formatCount } from '@tracker/core/format';
import { dotted } from '@tracker/core/text';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Spinner } from '@/components/ui/Spinner';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { dayLabel } from '@/lib/dayLabel';
import { localDateOf } from '@/lib/localDate';
import { EXERCISE_KINDS, exerciseIdsOf, lengthText } from '@/lib/workoutWords';
import { useNewestFirst } from '@/store/history';
import type { Saved } from '@/store/records';
import { useExerciseFinder, useRecordsSetIn, useWorkoutName } from '@/store/workouts';
import { Refusable } from './Refusable';
import { StartWorkout, useStartWorkout } from './StartWorkout';

export function WorkoutsScreen() {
  const history = useNewestFirst('workout', ({ startedAt }) => startedAt);
  const today = useToday();
  const start = useStartWorkout();
  return (
    <Screen
      tab
      title="Workouts"
      scroll={false}
      action={
        <Button
          look="text"
          compact
          label="My exercises"
          onPress={() => router.push('/workout/exercises')}
        />
      }
    >
      <ScreenList
        data={history.rows}
        onEndReached={history.loadMore}
        keyExtractor={({ id }) => id}
        initialNumToRender={5}
        windowSize={5}
        ListHeaderComponent={
          <Column gap="xl">
            <StartWorkout />
            <SectionHeading title="History" />
          </Column>
        }
        ListEmptyComponent={
          !history.isComplete ? (
            <Spinner />
          ) : (
            <EmptyState
              icon="barbell"
              title="No workouts yet"
              help="Finished workouts show here, with the records they set."
              action={{ label: 'Log a workout', onPress: () => start() }}
            />
          )
        }
        renderItem={({ item: workout, index }) => {
          const date = localDateOf(workout.startedAt);
          const above = history.rows[index - 1];
          return (
            <Column gap="sm">
              {(!above || localDateOf(above.startedAt) !== date) && (
                <Text variant="field" tone="muted">
                  {dayLabel(date, today)}
                </Text>
              )}
              <HistoryRow workout={workout} />
            </Column>
          );
        }}
      />
    </Screen>
  );
}

function HistoryRow({ workout }: { workout: Saved<'workout'> }) {
  const { id, sets } = workout;
  const findExercise = useExerciseFinder();
  const name = useWorkoutName(workout);
  const records = exerciseIdsOf(useRecordsSetIn(workout)).length;
  const [first, ...others] = exerciseIdsOf(sets).map(findExercise);
  const { icon, hue } =
    records > 0
      ? ({ icon: 'trophy', hue: 'warn' } as const)
      : EXERCISE_KINDS[first?.kind ?? 'strength'];
  const contents =
    first && others.length > 0 ? `${first.name} and ${others.length} more` : first?.name;
  return (
    <Card flush>
      <Refusable refusal={workout.refusal}>
        <ListRow
          icon={icon}
          hue={hue}
          title={name ?? contents ?? 'Workout'}
          detail={dotted(
            formatCount(sets.length, 'set'),
            lengthText(workout),
            records > 0 && formatCount(records, 'record'),
          )}
          onPress={() => router.push({ pathname: '/workout/[id]', params: { id } })}
        />
      </Refusable>
    </Card>
  );
}
