import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import type { FlatList } from 'react-native';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Confirm';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { useOneAtATime } from '@/hooks/useOneAtATime';
import { haptics } from '@/lib/haptics';
import { goBack } from '@/lib/navigation';
import { useRecords } from '@/store/records';
import {
  beginWorkout,
  completeWorkout,
  dropWorkout,
  setsIn,
  useRunningWorkout,
  type RunningExercise,
  type RunningWorkout,
} from '@/store/runningWorkout';
import { showFailure } from '@/store/toast';
import { useExerciseFinder, useWorkoutHistory } from '@/store/workouts';
import { ExercisePicker } from './ExercisePicker';
import { RunningExerciseCard } from './RunningExerciseCard';
import { RunningHeader } from './RunningHeader';
import { SetEntry } from './SetEntry';
import { useSetLogging } from './useSetLogging';

async function discard(message: string) {
  const question = {
    title: 'Discard this workout?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep going',
  };
  if (!(await confirm({ ...question, message, destructive: true }))) return;
  await dropWorkout();
  goBack('/workouts');
}

async function finish(workout: RunningWorkout, hasTyped: boolean) {
  if (setsIn(workout.exercises).length === 0) {
    return discard('No set is logged yet, so there is nothing to save.');
  }
  const question = {
    title: 'Finish without this set?',
    message: 'The numbers you typed last have not been logged.',
    confirmLabel: 'Finish anyway',
    cancelLabel: 'Keep going',
  };
  if (hasTyped && !(await confirm(question))) return;
  await completeWorkout(workout);
  haptics.success();
  router.replace({ pathname: '/workout/[id]', params: { id: workout.id, finished: 'yes' } });
}

export function ActiveWorkout() {
  const workout = useRunningWorkout();
  if (workout) return <Running key={workout.id} workout={workout} />;
  return (
    <Screen title="Workout" backTo="/workouts">
      <EmptyState
        icon="barbell"
        title="No workout is running"
        action={{ label: 'Start workout', onPress: () => beginWorkout().catch(showFailure) }}
      />
    </Screen>
  );
}

function Running({ workout }: { workout: RunningWorkout }) {
  const { exercises } = workout;
  const findExercise = useExerciseFinder();
  const history = useWorkoutHistory();
  const title = useRecords('routine').get(workout.routineId ?? '')?.name ?? 'Workout';
  const { pointer, current, ...logging } = useSetLogging(workout);
  const [picking, setPicking] = useState(false);
  const once = useOneAtATime();
  const list = useRef<FlatList<RunningExercise>>(null);
  const shownIndex = current ? pointer.exercise : 0;
  useEffect(() => {
    if (shownIndex === 0) list.current?.scrollToOffset({ offset: 0 });
    else list.current?.scrollToIndex({ index: shownIndex, viewPosition: 0.5 });
  }, [shownIndex]);

  const openSet = pointer.set ?? current?.sets.length ?? 0;
  const isCurrent = ({ exerciseId }: { exerciseId: string }) => exerciseId === current?.exerciseId;
  const lastTime = history.find(({ sets }) => sets.some(isCurrent))?.sets.find(isCurrent);
  const target = exercises.reduce((sum, { targetSets }) => sum + targetSets, 0);
  const done = exercises.reduce(
    (sum, { sets, targetSets }) => sum + Math.min(sets.length, targetSets),
    0,
  );
  const add = { label: 'Add exercise', onPress: () => setPicking(true) };
  return (
    <Screen
      title={title}
      scroll={false}
      header={
        <RunningHeader
          title={title}
          startedAt={workout.startedAt}
          onFinish={() => once(() => finish(workout, logging.hasTyped))}
        />
      }
      pinned={target > 0 && <ProgressBar label="Sets done" value={done} max={target} height={6} />}
      footer={
        current && (
          <SetEntry
            key={`${current.exerciseId}:${pointer.set}`}
            exercise={findExercise(current.exerciseId)}
            number={openSet + 1}
            like={current.sets.at(pointer.set ?? -1) ?? lastTime}
            onType={logging.markTyped}
            onSave={logging.saveSet}
            onDelete={pointer.set === undefined ? undefined : () => once(logging.deleteSet)}
          />
        )
      }
    >
      <ScreenList
        ref={list}
        data={exercises}
        keyExtractor={({ exerciseId }, index) => `${exerciseId}:${index}`}
        initialNumToRender={exercises.length}
        // Cards that are not laid out yet have no place; a newly added one is the last.
        onScrollToIndexFailed={() => list.current?.scrollToEnd()}
        renderItem={({ item, index }) => {
          const exercise = findExercise(item.exerciseId);
          return (
            <RunningExerciseCard
              {...item}
              exercise={exercise}
              openSet={item === current ? openSet : null}
              onOpen={(set) => logging.open({ exercise: index, set })}
              onRemove={() => once(() => logging.removeExercise(index, exercise.name))}
            />
          );
        }}
        ListEmptyComponent={
          <EmptyState
            icon="barbell"
            title="What comes first?"
            help="Add an exercise, then log each set as you do it."
            action={add}
          />
        }
        ListFooterComponent={
          <Column>
            {exercises.length > 0 && <Button look="wash" icon="add" {...add} />}
            <Button
              look="text"
              compact
              label="Discard workout"
              onPress={() => once(() => discard('Nothing of it will be saved.'))}
            />
          </Column>
        }
      />
      {picking && (
        <ExercisePicker
          onPick={({ id }) => once(() => logging.addExercise(id))}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}
