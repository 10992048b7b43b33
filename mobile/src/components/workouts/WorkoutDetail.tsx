import { weightText } from '@tracker/core/weight/weight';
import { totalsOf } from '@tracker/core/workouts/workouts';
import { router, useLocalSearchParams } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { momentLabel } from '@/lib/dayLabel';
import { goBack } from '@/lib/navigation';
import { byExercise, describeSet, distanceText, lengthText } from '@/lib/workoutWords';
import type { Saved } from '@/store/records';
import { useMe } from '@/store/session';
import { deleteWithUndo } from '@/store/undo';
import { useExerciseFinder, useWorkoutName } from '@/store/workouts';
import { SavedWorkout } from './SavedWorkout';
import { WorkoutRewards } from './WorkoutRewards';

const leave = () => goBack('/workouts');

/** A saved workout, from the history or straight after Finish. */
export const WorkoutDetail = () => <SavedWorkout screen={Detail} />;

function Detail({ workout }: { workout: Saved<'workout'> }) {
  const { id, sets, startedAt } = workout;
  const { finished } = useLocalSearchParams<{ finished?: string }>();
  const name = useWorkoutName(workout) ?? 'Workout';
  const findExercise = useExerciseFinder();
  const unit = useMe().weightUnit;
  const { kg, metres } = totalsOf(sets);
  const edit = () => router.push({ pathname: '/workout/edit', params: { id } });
  return (
    <Screen
      title={finished ? 'Workout finished' : name}
      subtitle={momentLabel(startedAt, useToday())}
      backTo="/workouts"
      action={
        <IconButton icon="create-outline" tone="accent" label="Edit workout" onPress={edit} />
      }
      footer={finished && <Button label="Done" onPress={leave} />}
    >
      <WorkoutRewards workout={workout} />
      <Row gap="sm" wrap>
        <StatTile label="Time" value={lengthText(workout)} />
        {(kg === 0 || metres === 0) && <StatTile label="Sets" value={String(sets.length)} />}
        {kg > 0 && <StatTile label="Volume" value={weightText(kg, unit, 0)} />}
        {metres > 0 && <StatTile label="Distance" value={distanceText(metres, unit)} />}
      </Row>
      {byExercise(sets).map((exercise) => (
        <Card key={exercise.exerciseId}>
          <Text role="heading" variant="strong">
            {findExercise(exercise.exerciseId).name}
          </Text>
          <Column gap="sm">
            {exercise.sets.map((set, index) => (
              <Row key={index} spread wrap gap="xs">
                <Text tone="muted">{`Set ${index + 1}`}</Text>
                <Text variant="row">{describeSet(set, unit)}</Text>
              </Row>
            ))}
          </Column>
        </Card>
      ))}
      <Button
        look="outline"
        label="Delete workout"
        onPress={() => deleteWithUndo('workout', workout, 'Workout').then(leave)}
      />
    </Screen>
  );
}
