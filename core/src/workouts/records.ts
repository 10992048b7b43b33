import type { PersonalRecord, WorkoutSet } from './workouts';

type RecordType = PersonalRecord['type'];

/**
 * Scores are whole numbers, so that 50 × 14 only equals 55 × 10: grams, grams × (30 + reps) and
 * metres. A weight typed as the screen shows it, in either unit, can be 5 g over the weight that
 * was lifted; `blur` is the most that this adds to a score.
 */
const SCALES: Record<RecordType, { perUnit: number; blur: number }> = {
  maxWeight: { perUnit: 1000, blur: 5 },
  est1RM: { perUnit: 30_000, blur: 5 * (30 + 100) },
  longestDistance: { perUnit: 1, blur: 0 },
};

/** What a record can be set in, such as `bench-press:maxWeight`. */
export type Measure = `${string}:${RecordType}`;

/** A workout's best score in one measure, and the score of its first set. */
export interface Effort {
  score: number;
  opening: number;
}

function scoresOf({ exerciseId, weightKg, reps, distanceM }: WorkoutSet): [Measure, number][] {
  if (!reps) return distanceM ? [[`${exerciseId}:longestDistance`, distanceM]] : [];
  const grams = Math.round((weightKg ?? 0) * 1000);
  return [
    [`${exerciseId}:maxWeight`, grams],
    [`${exerciseId}:est1RM`, grams * (30 + reps)],
  ];
}

export function effortsIn(sets: readonly WorkoutSet[]) {
  const efforts = new Map<Measure, Effort>();
  for (const [measure, score] of sets.flatMap(scoresOf)) {
    const effort = efforts.get(measure) ?? { score, opening: score };
    efforts.set(measure, { ...effort, score: Math.max(effort.score, score) });
  }
  return efforts;
}

function partsOf(measure: Measure) {
  const split = measure.lastIndexOf(':');
  return { exerciseId: measure.slice(0, split), type: measure.slice(split + 1) as RecordType };
}

/** With no earlier workout, it is the workout's own first set that has to be beaten. */
export const isRecord = (measure: Measure, effort: Effort, bestBefore = effort.opening) =>
  effort.score - bestBefore > SCALES[partsOf(measure).type].blur;

export const recordIdOf = (workoutId: string, measure: Measure) => `${workoutId}:${measure}`;

export function recordOf(
  workout: { id: string; endedAt: string },
  measure: Measure,
  score: number,
): PersonalRecord {
  const { exerciseId, type } = partsOf(measure);
  return {
    id: recordIdOf(workout.id, measure),
    workoutId: workout.id,
    exerciseId,
    type,
    value: score / SCALES[type].perUnit,
    achievedAt: workout.endedAt,
  };
}

/** Records of several types for one exercise in one workout share this key, and pay once. */
export const recordAwardKey = (record: Pick<PersonalRecord, 'workoutId' | 'exerciseId'>) =>
  `${record.workoutId}:${record.exerciseId}`;
