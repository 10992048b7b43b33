import { byName } from '@tracker/core/text';
import { BUILT_IN_EXERCISES } from '@tracker/core/workouts/builtInExercises';
import {
  nameOf,
  type Exercise,
  type Workout,
  type WorkoutSet,
} from '@tracker/core/workouts/workouts';
import { useLatestNaming, useRecentFrom } from './history';
import { derivedFrom, useInMemory, useRecords, useRecordsOn } from './records';

/** `isKnown` is false while it may still be on disk. */
export function useWorkout(id: string) {
  const workout = useInMemory('workout').get(id);
  return { workout, isKnown: useLatestNaming('workout', id, !workout) };
}

/** The first set of the last workout with this exercise. `isKnown` says that the disk was read. */
export function useSetFromLastTime(exerciseId = '') {
  const isWanted = (set: WorkoutSet) => set.exerciseId === exerciseId;
  const [last] = [...useInMemory('workout').values()]
    .filter(({ sets }) => sets.some(isWanted))
    .sort((a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt));
  const isRecent = (last?.startedAt ?? '') >= useRecentFrom();
  const isKnown = useLatestNaming('workout', exerciseId, !!exerciseId && !isRecent);
  return { set: last?.sets.find(isWanted), isKnown };
}

export const useWorkoutName = (workout: Workout) =>
  nameOf(workout, useRecords('routine').get(workout.routineId ?? ''));

export const useRecordsSetIn = ({ id, endedAt }: Workout) =>
  useRecordsOn('personalRecord', endedAt.slice(0, 10), ({ workoutId }) => workoutId === id);

export const useRoutines = derivedFrom('routine', (routines) =>
  [...routines.values()].sort(byName),
);

export const useOwnExercises = derivedFrom('exercise', (own) => [...own.values()].sort(byName));

/** Finds an exercise by id. Another phone may have deleted one that a workout still names. */
export function useExerciseFinder() {
  const own = useRecords('exercise');
  return (id: string): Exercise =>
    BUILT_IN_EXERCISES.get(id) ?? own.get(id) ?? { id, name: 'Deleted exercise', kind: 'strength' };
}
