import { formatCount, formatQuantity } from '@tracker/core/format';
import { weightText, type WeightUnit } from '@tracker/core/weight/weight';
import { DISTANCE_UNITS, fromMetres } from '@tracker/core/workouts/distanceUnits';
import type { PersonalRecord, Workout, WorkoutSet } from '@tracker/core/workouts/workouts';

export const EXERCISE_KINDS = {
  strength: { label: 'Strength', icon: 'barbell', hue: 'accent' },
  cardio: { label: 'Cardio', icon: 'pulse', hue: 'second' },
} as const;

/** `4:05`, or `1:04:05` from an hour on. */
export function stopwatchText(seconds: number) {
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  const parts = hours > 0 ? [hours, minutes, seconds % 60] : [minutes, seconds % 60];
  return parts.map((part, index) => String(part).padStart(index > 0 ? 2 : 1, '0')).join(':');
}

export function lengthText({ startedAt, endedAt }: Workout) {
  const minutes = Math.max(1, Math.round((Date.parse(endedAt) - Date.parse(startedAt)) / 60_000));
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

export const distanceText = (metres: number, unit: WeightUnit) =>
  unit === 'kg' && metres < 1000
    ? formatQuantity(metres, 'm')
    : formatQuantity(fromMetres(metres, unit), DISTANCE_UNITS[unit].name, 3);

/** `60 kg × 5`, `12 reps`, or `5 km in 27:30`. */
export function describeSet(
  { weightKg, reps, durationSec, distanceM }: WorkoutSet,
  unit: WeightUnit,
) {
  if (reps) return weightKg ? `${weightText(weightKg, unit)} × ${reps}` : formatCount(reps, 'rep');
  return [distanceM && distanceText(distanceM, unit), durationSec && stopwatchText(durationSec)]
    .filter(Boolean)
    .join(' in ');
}

export function describeRecord({ type, value }: PersonalRecord, unit: WeightUnit) {
  if (type === 'longestDistance') return `Longest distance: ${distanceText(value, unit)}`;
  return type === 'maxWeight'
    ? `Heaviest weight: ${weightText(value, unit)}`
    : `Estimated one-rep max: ${weightText(value, unit, 1)}`;
}

/** The exercises that `uses` name, each once, in order. */
export const exerciseIdsOf = (uses: readonly { exerciseId: string }[]) => [
  ...new Set(uses.map(({ exerciseId }) => exerciseId)),
];

export const byExercise = (sets: readonly WorkoutSet[]) =>
  exerciseIdsOf(sets).map((exerciseId) => ({
    exerciseId,
    sets: sets.filter((set) => set.exerciseId === exerciseId),
  }));
