import { totalsOf, type Workout, type WorkoutSet } from './workouts';

// A workout that was left running for longer than this ended at its last set.
const LONGEST_REST_MS = 3_600_000;
// A set after a longer break than this belongs to another workout.
const LONGEST_BREAK_MS = 6 * LONGEST_REST_MS;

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
  /** When its last set was logged, or else when it started. */
  changedAt: number;
  exercises: RunningExercise[];
}

export const setsIn = (exercises: readonly RunningExercise[]) =>
  exercises.flatMap(({ sets }) => sets);

/** Never before the start, though the phone's clock may have been put back. */
const endOf = ({ startedAt, changedAt }: RunningWorkout, now: number, longestIdle: number) =>
  Math.max(startedAt, now - changedAt > longestIdle ? changedAt : now);

/** What the workout's clock shows. It stands still in one that was left lying. */
export const secondsRun = (running: RunningWorkout, now: number) =>
  Math.floor((endOf(running, now, LONGEST_BREAK_MS) - running.startedAt) / 1000);

export const finished = (running: RunningWorkout, now: number): Workout => ({
  id: running.id,
  routineId: running.routineId,
  startedAt: new Date(running.startedAt).toISOString(),
  endedAt: new Date(endOf(running, now, LONGEST_REST_MS)).toISOString(),
  sets: setsIn(running.exercises),
});

/**
 * The workout with its exercises changed. One that was left lying starts afresh with its next set,
 * and any sets from before the break are given back as a workout of their own.
 */
export function withExercises(
  before: RunningWorkout,
  exercises: RunningExercise[],
  now: number,
  spareId: string,
): { running: RunningWorkout; earlier?: Workout } {
  const earlierSets = setsIn(before.exercises);
  if (setsIn(exercises).length <= earlierSets.length) return { running: { ...before, exercises } };

  const fresh = exercises.map((exercise, index) => ({
    ...exercise,
    sets: exercise.sets.slice(before.exercises[index]?.sets.length),
  }));
  // A long run is logged once it is over, and was no break.
  const setBegan = now - totalsOf(setsIn(fresh)).seconds * 1000;
  const running = { ...before, exercises, changedAt: now };
  const longestGap = earlierSets.length > 0 ? LONGEST_BREAK_MS : LONGEST_REST_MS;
  if (setBegan - before.changedAt <= longestGap) return { running };

  return {
    running: { ...running, startedAt: setBegan, exercises: fresh },
    earlier: earlierSets.length > 0 ? { ...finished(before, now), id: spareId } : undefined,
  };
}
