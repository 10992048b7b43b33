import {
  finished,
  setsIn,
  withExercises,
  type RunningExercise,
  type RunningWorkout,
} from '@tracker/core/workouts/running';
import { workoutSetsSchema, type Routine, type Workout } from '@tracker/core/workouts/workouts';
import { newId } from '@/lib/newId';
import { draft, put, recordsOf, saveRecords, useDraft } from './records';
import { showToast } from './toast';

const DRAFT = 'workout';

/** It is stored on the phone at every change, so it outlasts the app being closed. */
export const useRunningWorkout = () => useDraft<RunningWorkout>(DRAFT);

export function beginWorkout(routine?: Routine) {
  const now = Date.now();
  const workout: RunningWorkout = {
    id: newId(),
    routineId: routine?.id ?? null,
    startedAt: now,
    changedAt: now,
    exercises: routine?.items.map((item) => ({ ...item, sets: [] })) ?? [],
  };
  return saveRecords([draft(DRAFT, workout)]);
}

function putNamed(workout: Workout) {
  const routine = recordsOf('routine').get(workout.routineId ?? '');
  return put('workout', { ...workout, routineName: routine?.name });
}

export async function changeExercises(workout: RunningWorkout, exercises: RunningExercise[]) {
  const { running, earlier } = withExercises(workout, exercises, Date.now(), newId());
  workoutSetsSchema.parse(setsIn(running.exercises));
  await saveRecords([...(earlier ? [putNamed(earlier)] : []), draft(DRAFT, running)]);
  if (earlier) showToast('Your earlier sets were saved as a workout of their own');
}

export const dropWorkout = () => saveRecords([draft(DRAFT, null)]);

export const completeWorkout = (workout: RunningWorkout) =>
  saveRecords([putNamed(finished(workout, Date.now())), draft(DRAFT, null)]);
