import { volumeOf } from '@tracker/core/workouts/workouts';
import { format } from 'date-fns/format';
import { useLocalSearchParams } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { useOneAtATime } from '@/hooks/useOneAtATime';
import { useToday } from '@/hooks/useToday';
import { dayLabel } from '@/lib/dayLabel';
import { localDateOf } from '@/lib/localDate';
import { goBack } from '@/lib/navigation';
import {
  describeSet,
  distanceText,
  exerciseIdsOf,
  lengthText,
  weightText,
} from '@/lib/workoutWords';
import { useRecords } from '@/store/records';
import { useMe } from '@/store/session';
import { deleteWithUndo } from '@/store/undo';
import { useExerciseFinder } from '@/store/workouts';
import { WorkoutRewards } from './WorkoutRewards';

const leave = () => goBack('/workouts');

/** A saved workout, from the history or straight after Finish. */
export function WorkoutDetail() {
  const { id, finished } = useLocalSearchParams<{ id: string; finished?: string }>();
  const workout = useRecords('workout').get(id);
  const routine = useRecords('routine').get(workout?.routineId ?? '');
  const findExercise = useExerciseFinder();
  const unit = useMe().weightUnit;
  const today = useToday();
  const once = useOneAtATime();
  if (!workout) {
    return (
      <Screen title="Workout" backTo="/workouts">
        <EmptyState
          icon="barbell"
          title="This workout is no longer here"
          action={{ label: 'Back to workouts', onPress: leave }}
        />
      </Screen>
    );
  }

  const { sets, startedAt } = workout;
  const volume = volumeOf(sets);
  const distance = sets.reduce((sum, { distanceM }) => sum + (distanceM ?? 0), 0);
  return (
    <Screen
      title={finished ? 'Workout finished' : (routine?.name ?? 'Workout')}
      subtitle={`${dayLabel(localDateOf(startedAt), today)}, ${format(new Date(startedAt), 'HH:mm')}`}
      backTo="/workouts"
      action={
        <IconButton
          icon="trash-outline"
          tone="bad"
          label="Delete workout"
          onPress={() => once(() => deleteWithUndo('workout', workout, 'Workout').then(leave))}
        />
      }
      footer={finished && <Button label="Done" onPress={leave} />}
    >
      <WorkoutRewards workout={workout} />
      <Row gap="sm">
        <StatTile label="Time" value={lengthText(workout)} />
        {(volume === 0 || distance === 0) && <StatTile label="Sets" value={String(sets.length)} />}
        {volume > 0 && <StatTile label="Volume" value={weightText(volume, unit, 0)} />}
        {distance > 0 && <StatTile label="Distance" value={distanceText(distance)} />}
      </Row>
      {exerciseIdsOf(sets).map((exerciseId) => (
        <Card key={exerciseId}>
          <Text role="heading" variant="strong">
            {findExercise(exerciseId).name}
          </Text>
          <Column gap="sm">
            {sets
              .filter((set) => set.exerciseId === exerciseId)
              .map((set, index) => (
                <Row key={index} spread>
                  <Text tone="muted">{`Set ${index + 1}`}</Text>
                  <Text variant="row">{describeSet(set, unit)}</Text>
                </Row>
              ))}
          </Column>
        </Card>
      ))}
    </Screen>
  );
}
