import { optionalTypedAmount, typedAmount } from '@tracker/core/amounts';
import { editableNumber } from '@tracker/core/format';
import { numberBetween, wholeNumberBetween } from '@tracker/core/range';
import { fromKg, toKg, type WeightUnit } from '@tracker/core/weight/weight';
import { DISTANCE_UNITS, fromMetres, toMetres } from '@tracker/core/workouts/distanceUnits';
import { SET_LIMITS, type WorkoutSet } from '@tracker/core/workouts/workouts';
import { z } from 'zod';

type Measures = Omit<WorkoutSet, 'exerciseId'>;

interface SetFormShape {
  fields: { name: string; label: string; suffix?: string; whole?: boolean; text: string }[];
  schema: z.ZodType<Measures, Record<string, string>>;
}

const converted = (convert: (typed: number) => number, limits: z.ZodNumber) =>
  z.number().transform(convert).pipe(limits);

export const strengthForm = (
  unit: WeightUnit,
  { weightKg, reps }: Measures = {},
): SetFormShape => ({
  fields: [
    {
      name: 'weightKg',
      label: 'Weight',
      suffix: unit,
      text: editableNumber(weightKg && fromKg(weightKg, unit)),
    },
    { name: 'reps', label: 'Reps', whole: true, text: editableNumber(reps) },
  ],
  schema: z.object({
    weightKg: optionalTypedAmount(
      // An unchanged weight keeps its kilograms, which rounding to pounds would alter.
      converted(
        (typed) => (weightKg && typed === fromKg(weightKg, unit) ? weightKg : toKg(typed, unit)),
        SET_LIMITS.weightKg,
      ),
    ),
    reps: typedAmount(SET_LIMITS.reps, { whole: true }),
  }),
});

const cardioSchema = (unit: WeightUnit, metresBefore?: number | null) =>
  z
    .object({
      minutes: optionalTypedAmount(numberBetween('Minutes', 0, 2880)),
      seconds: optionalTypedAmount(wholeNumberBetween('Seconds', 0, 3600), { whole: true }),
      distanceM: optionalTypedAmount(
        converted(
          (typed) =>
            metresBefore && typed === fromMetres(metresBefore, unit)
              ? metresBefore
              : toMetres(typed, unit),
          SET_LIMITS.distanceM,
        ),
      ),
    })
    .transform(({ minutes, seconds, distanceM }) => ({
      durationSec: Math.round((minutes ?? 0) * 60 + (seconds ?? 0)) || null,
      distanceM,
    }))
    .refine(({ durationSec, distanceM }) => durationSec ?? distanceM, {
      path: ['minutes'],
      message: 'Enter a time or a distance',
    });

export const cardioForm = (
  unit: WeightUnit,
  { durationSec, distanceM }: Measures = {},
): SetFormShape => ({
  fields: [
    {
      name: 'minutes',
      label: 'Minutes',
      text: editableNumber(Math.floor((durationSec ?? 0) / 60) || null),
    },
    {
      name: 'seconds',
      label: 'Seconds',
      whole: true,
      text: editableNumber((durationSec ?? 0) % 60 || null),
    },
    {
      name: 'distanceM',
      label: 'Distance',
      suffix: DISTANCE_UNITS[unit].name,
      text: editableNumber(distanceM && fromMetres(distanceM, unit), 3),
    },
  ],
  schema: cardioSchema(unit, distanceM),
});
