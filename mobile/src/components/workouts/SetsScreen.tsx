import type { RunningExercise } from '@tracker/core/workouts/running';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { FlatList } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { useExerciseFinder, useSetFromLastTime } from '@/store/workouts';
import { ExercisePicker } from './ExercisePicker';
import { RunningExerciseCard } from './RunningExerciseCard';
import { SetEntry } from './SetEntry';
import type { useSetLogging } from './useSetLogging';

interface SetsScreenProps {
  header: ReactNode;
  logging: ReturnType<typeof useSetLogging>;
  /** Shown under the exercises. */
  children: ReactNode;
}

/** A workout's exercises above the fields of one set, for a running workout or a saved one. */
export function SetsScreen({ header, logging, children }: SetsScreenProps) {
  const { exercises, pointer, current } = logging;
  const findExercise = useExerciseFinder();
  const lastTime = useSetFromLastTime(current?.exerciseId).set;
  const [picking, setPicking] = useState(false);
  const list = useRef<FlatList<RunningExercise>>(null);
  const shownIndex = current ? pointer.exercise : 0;
  useEffect(() => {
    if (shownIndex === 0) list.current?.scrollToOffset({ offset: 0 });
    else list.current?.scrollToIndex({ index: shownIndex, viewPosition: 0.5 });
  }, [shownIndex]);

  const openSet = pointer.set ?? current?.sets.length ?? 0;
  const target = exercises.reduce((sum, { targetSets }) => sum + targetSets, 0);
  const done = exercises.reduce(
    (sum, { sets, targetSets }) => sum + Math.min(sets.length, targetSets),
    0,
  );
  const add = { label: 'Add exercise', onPress: () => setPicking(true) };
  return (
    <Screen
      title="Workout"
      scroll={false}
      header={header}
      pinned={target > 0 && <ProgressBar label="Sets done" value={done} max={target} height={6} />}
      footer={
        current && (
          <SetEntry
            key={`${current.exerciseId}:${pointer.set}:${!!lastTime}`}
            exercise={findExercise(current.exerciseId)}
            number={openSet + 1}
            like={current.sets.at(pointer.set ?? -1) ?? lastTime}
            onType={logging.markTyped}
            onSave={logging.saveSet}
            onDelete={pointer.set === undefined ? undefined : logging.deleteSet}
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
              onRemove={() => logging.removeExercise(index, exercise.name)}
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
            {children}
          </Column>
        }
      />
      {picking && (
        <ExercisePicker
          onPick={({ id }) => logging.addExercise(id)}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}
