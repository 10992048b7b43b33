import { workoutSetsSchema, type Routine, type WorkoutSet } from '@tracker/core/workouts/workouts';
import { newId } from '@/lib/newId';
import { draft, put, saveRecords, useDraft } from './records';

const DRAFT = 'workout';

// A workout that was left running for longer than this ended at its last set.
const LONGEST_REST_MS = 3_600_000;

export interface RunningExercise {
  exerciseId: string;
  /** 0 for one that was added along the way. */
  targetSets: number;
  sets: WorkoutSet[];
}

export interface RunningWorkout {
  id: string;
  routineId: string | null;
  startedAt: number;
  changedAt: number;
  exercises: RunningExercise[];
}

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

export const setsIn = (exercises: RunningExercise[]) => exercises.flatMap(({ sets }) => sets);

export async function changeExercises(workout: RunningWorkout, exercises: RunningExercise[]) {
  workoutSetsSchema.parse(setsIn(exercises));
  await saveRecords([draft(DRAFT, { ...workout, exercises, changedAt: Date.now() })]);
}

export const dropWorkout = () => saveRecords([draft(DRAFT, null)]);

export function completeWorkout({
  id,
  routineId,
  startedAt,
  changedAt,
  exercises,
}: RunningWorkout) {
  const endedAt = Date.now() - changedAt > LONGEST_REST_MS ? changedAt : Date.now();
  const workout = {
    id,
    routineId,
    startedAt: new Date(startedAt).toISOString(),
    // The phone's clock may have been put back meanwhile.
    endedAt: new Date(Math.max(startedAt, endedAt)).toISOString(),
    sets: setsIn(exercises),
  };
  return saveRecords([put('workout', workout), draft(DRAFT, null)]);
}
