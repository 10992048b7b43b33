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

export const routineSchema = z.object({
  id: idSchema,
  name: textLine('Name', 60),
  items: z
    .array(
      z.object({
        exerciseId: exerciseIdSchema,
        targetSets: wholeNumberBetween('Target sets', 1, 20),
      }),
    )
    .min(1, 'A routine needs at least one exercise')
    .max(50, 'A routine can hold up to 50 exercises'),
});
export type Routine = z.infer<typeof routineSchema>;

export const workoutSetSchema = z.object({
  exerciseId: exerciseIdSchema,
  weightKg: numberBetween('Weight', 0, 1000, 'kg').nullish(),
  reps: wholeNumberBetween('Reps', 1, 100).nullish(),
  durationSec: wholeNumberBetween('Duration', 1, 172_800, 'seconds').nullish(),
  distanceM: wholeNumberBetween('Distance', 1, 1_000_000, 'm').nullish(),
});
export type WorkoutSet = z.infer<typeof workoutSetSchema>;

export const workoutSchema = z.object({
  id: idSchema,
  startedAt: instantSchema,
  endedAt: instantSchema,
  routineId: idSchema.nullish(),
  sets: z.array(workoutSetSchema).max(300, 'A workout can hold up to 300 sets'),
});
export type Workout = z.infer<typeof workoutSchema>;

export interface PersonalRecord {
  id: string;
  exerciseId: string;
  type: 'maxWeight' | 'est1RM' | 'longestDistance';
  /** Kilograms, or metres for a distance. */
  value: number;
  workoutId: string;
  achievedAt: string;
}
