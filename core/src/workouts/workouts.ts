import { z } from 'zod';
import { instantSchema } from '../dates';
import { idSchema } from '../ids';
import { numberBetween, wholeNumberBetween } from '../range';
import { textLine } from '../text';

/** A UUID for the player's own exercise, or a readable id such as `bench-press`. */
const exerciseIdSchema = textLine('Exercise', 60);

export const exerciseSchema = z.object({
  id: idSchema,
  name: textLine('Name', 60),
  kind: z.enum(['strength', 'cardio'], 'An exercise is strength or cardio'),
});
export type Exercise = z.infer<typeof exerciseSchema>;

export const MOST_TARGET_SETS = 20;

export const routineSchema = z.object({
  id: idSchema,
  name: textLine('Name', 60),
  /** Its name before it was first renamed: what workouts saved with no name go by. */
  firstName: textLine('Name', 60).optional(),
  items: z
    .array(
      z.object({
        exerciseId: exerciseIdSchema,
        targetSets: wholeNumberBetween('Target sets', 1, MOST_TARGET_SETS),
      }),
    )
    .min(1, 'A routine needs at least one exercise')
    .max(50, 'A routine can hold up to 50 exercises'),
});
export type Routine = z.infer<typeof routineSchema>;

export const renamed = (routine: Routine, name: string): Routine =>
  name === routine.name
    ? routine
    : { ...routine, name, firstName: routine.firstName ?? routine.name };

export const SET_LIMITS = {
  weightKg: numberBetween('Weight', 0, 1000, 'kg (2,204.6 lb)'),
  reps: wholeNumberBetween('Reps', 1, 100),
  durationSec: wholeNumberBetween('Duration', 1, 172_800, 'seconds (48 hours)'),
  distanceM: wholeNumberBetween('Distance', 1, 1_000_000, 'm (1,000 km or 621 mi)'),
};

const workoutSetSchema = z.object({
  exerciseId: exerciseIdSchema,
  weightKg: SET_LIMITS.weightKg.nullish(),
  reps: SET_LIMITS.reps.nullish(),
  durationSec: SET_LIMITS.durationSec.nullish(),
  distanceM: SET_LIMITS.distanceM.nullish(),
});
export type WorkoutSet = z.infer<typeof workoutSetSchema>;

/** Why a set does not fit its exercise, or null if it does. */
export function problemWithSet(set: WorkoutSet, { name, kind }: Exercise) {
  const isTimed = set.durationSec != null || set.distanceM != null;
  if (kind === 'strength') {
    return set.reps && !isTimed ? null : `${name} needs reps, and takes no duration or distance`;
  }
  const isLifted = set.reps != null || set.weightKg != null;
  return isTimed && !isLifted
    ? null
    : `${name} needs a duration or a distance, and takes no weight or reps`;
}

export function totalsOf(sets: readonly WorkoutSet[]) {
  const sumOf = (valueOf: (set: WorkoutSet) => number | null | undefined) =>
    sets.reduce((sum, set) => sum + (valueOf(set) ?? 0), 0);
  return {
    kg: sumOf(({ weightKg, reps }) => weightKg && reps && weightKg * reps),
    bodyWeightReps: sumOf(({ weightKg, reps }) => (weightKg ? 0 : reps)),
    seconds: sumOf(({ durationSec }) => durationSec),
    metres: sumOf(({ distanceM }) => distanceM),
  };
}

export const workoutSetsSchema = z
  .array(workoutSetSchema)
  .max(300, 'A workout can hold up to 300 sets');

export const workoutSchema = z
  .object({
    id: idSchema,
    startedAt: instantSchema,
    endedAt: instantSchema,
    routineId: idSchema.nullish(),
    /** What the routine was called at the time. */
    routineName: textLine('Name', 60).nullish(),
    sets: workoutSetsSchema,
  })
  .refine(
    ({ startedAt, endedAt }) => Date.parse(startedAt) <= Date.parse(endedAt),
    'A workout cannot end before it starts',
  );
export type Workout = z.infer<typeof workoutSchema>;

export const nameOf = ({ routineName }: Pick<Workout, 'routineName'>, routine?: Routine) =>
  routineName ?? routine?.firstName ?? routine?.name;

export interface PersonalRecord {
  id: string;
  exerciseId: string;
  type: 'maxWeight' | 'est1RM' | 'longestDistance';
  /** Kilograms, or metres for a distance. */
  value: number;
  workoutId: string;
  achievedAt: string;
}
