import type { Exercise } from '@tracker/core/workouts/workouts';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { EXERCISE_KINDS } from '@/lib/workoutWords';
import { useRunningWorkout } from '@/store/runningWorkout';
import { deleteWithUndo } from '@/store/undo';
import { useOwnExercises, useRoutines, useSetFromLastTime } from '@/store/workouts';
import { ExerciseForm } from './ExerciseForm';
import { Refusable } from './Refusable';

export function OwnExercises() {
  const exercises = useOwnExercises();
  const [edited, setEdited] = useState<Exercise | 'new' | null>(null);
  const close = () => setEdited(null);
  const create = () => setEdited('new');
  return (
    <Screen
      title="My exercises"
      backTo="/workouts"
      action={<IconButton icon="add" label="New exercise" tone="accent" onPress={create} />}
    >
      {exercises.length === 0 ? (
        <EmptyState
          icon="barbell"
          title="No exercises of your own"
          help="The common ones are built in. Add any that you miss."
          action={{ label: 'Add an exercise', onPress: create }}
        />
      ) : (
        <CardList>
          {exercises.map((exercise) => {
            const { label, ...look } = EXERCISE_KINDS[exercise.kind];
            return (
              <Refusable key={exercise.id} refusal={exercise.refusal}>
                <ListRow
                  {...look}
                  title={exercise.name}
                  detail={label}
                  onPress={() => setEdited(exercise)}
                />
              </Refusable>
            );
          })}
        </CardList>
      )}
      {edited && (
        <Sheet title={edited === 'new' ? 'New exercise' : 'Edit exercise'} onClose={close}>
          <ExerciseForm exercise={edited === 'new' ? {} : edited} onSaved={close} />
          {edited !== 'new' && <DeleteExercise exercise={edited} onDone={close} />}
        </Sheet>
      )}
    </Screen>
  );
}

function DeleteExercise({ exercise, onDone }: { exercise: Exercise; onDone: () => void }) {
  const lastTime = useSetFromLastTime(exercise.id);
  const isPlanned = [
    ...useRoutines().flatMap(({ items }) => items),
    ...(useRunningWorkout()?.exercises ?? []),
  ].some(({ exerciseId }) => exerciseId === exercise.id);
  const isUsed = isPlanned || !!lastTime.set;
  if (!isUsed && !lastTime.isKnown) return null;
  return isUsed ? (
    <Text variant="note" tone="muted" center>
      It cannot be deleted while a workout or routine uses it.
    </Text>
  ) : (
    <Button
      look="outline"
      label="Delete exercise"
      onPress={() => deleteWithUndo('exercise', exercise, exercise.name).then(onDone)}
    />
  );
}
