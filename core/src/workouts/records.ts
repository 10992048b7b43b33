import type { PersonalRecord, WorkoutSet } from './workouts';

export const RECORD_TYPES = ['maxWeight', 'est1RM', 'longestDistance'] as const;
type RecordType = PersonalRecord['type'];

/**
 * Whole numbers, so that 50 × 14 only equals 55 × 10: grams, grams × (30 + reps) and metres.
 * Null is a measure that has not been taken.
 */
export type Scores = Record<RecordType, number | null>;

export const NO_SCORES: Scores = { maxWeight: null, est1RM: null, longestDistance: null };

const SCORE_PER_UNIT = { maxWeight: 1000, est1RM: 30_000, longestDistance: 1 };

function scoresOf({ weightKg, reps, distanceM }: WorkoutSet): Scores {
  if (!reps) return { ...NO_SCORES, longestDistance: distanceM ?? null };
  const grams = Math.round((weightKg ?? 0) * 1000);
  return { ...NO_SCORES, maxWeight: grams, est1RM: grams * (30 + reps) };
}

/** The bests after one exercise's `sets`, and the value of each record that they set. */
export function judgeSets(sets: readonly WorkoutSet[], bestsBefore: Scores) {
  const bests = { ...bestsBefore };
  const beaten = new Map<RecordType, number>();
  for (const scores of sets.map(scoresOf)) {
    for (const type of RECORD_TYPES) {
      const [score, best] = [scores[type], bests[type]];
      if (score === null || (best !== null && score <= best)) continue;
      if (best !== null) beaten.set(type, score / SCORE_PER_UNIT[type]);
      bests[type] = score;
    }
  }
  return { bests, beaten };
}

/** Records of several types for one exercise in one workout share this key, and pay once. */
export const recordAwardKey = (record: Pick<PersonalRecord, 'workoutId' | 'exerciseId'>) =>
  `${record.workoutId}:${record.exerciseId}`;
