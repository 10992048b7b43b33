import { byName } from '@tracker/core/text';
import { BUILT_IN_EXERCISES } from '@tracker/core/workouts/builtInExercises';
import {
  nameOf,
  type Exercise,
  type PersonalRecord,
  type Workout,
  type WorkoutSet,
} from '@tracker/core/workouts/workouts';
import { derivedFrom, useRecords } from './records';

/** Newest first. */
export const useWorkoutHistory = derivedFrom('workout', (workouts) =>
  [...workouts.values()]
    .map((workout) => ({ workout, startedAt: Date.parse(workout.startedAt) }))
    .sort((a, b) => b.startedAt - a.startedAt)
    .map(({ workout }) => workout),
);

/** The first set of the last workout with this exercise. */
export function useSetFromLastTime(exerciseId: string | undefined) {
  const isWanted = (set: WorkoutSet) => set.exerciseId === exerciseId;
  return useWorkoutHistory()
    .find(({ sets }) => sets.some(isWanted))
    ?.sets.find(isWanted);
}

export const useWorkoutName = (workout: Workout) =>
  nameOf(workout, useRecords('routine').get(workout.routineId ?? ''));

export const useRecordsByWorkout = derivedFrom('personalRecord', (records) => {
  const byWorkout = new Map<string, PersonalRecord[]>();
  for (const record of records.values()) {
    byWorkout.set(record.workoutId, [...(byWorkout.get(record.workoutId) ?? []), record]);
  }
  return byWorkout;
});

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
