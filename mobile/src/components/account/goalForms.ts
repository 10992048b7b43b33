import { userPatchSchema } from '@tracker/core/account/user';
import { optionalTypedAmount, typedAmount } from '@tracker/core/amounts';
import { bodyWeightKgSchema, toKg, weightUnitSchema } from '@tracker/core/weight/weight';
import { z } from 'zod';

type WholeGoal = 'calorieGoal' | 'waterGoalMl' | 'proteinGoal' | 'carbGoal' | 'fatGoal';

const typedGoal = (goal: WholeGoal) =>
  typedAmount(userPatchSchema.shape[goal].unwrap(), { whole: true });

export const dailyGoalsForm = z.object({
  calorieGoal: typedGoal('calorieGoal'),
  waterGoalMl: typedGoal('waterGoalMl'),
});

export const allDailyGoalsForm = dailyGoalsForm.extend({
  proteinGoal: typedGoal('proteinGoal'),
  carbGoal: typedGoal('carbGoal'),
  fatGoal: typedGoal('fatGoal'),
});

/** `goalWeightKg` is typed in the chosen unit. */
export const weightGoalForm = z
  .object({ weightUnit: weightUnitSchema, goalWeightKg: optionalTypedAmount(z.number()) })
  .transform(({ weightUnit, goalWeightKg: typed }) => ({
    weightUnit,
    goalWeightKg: typed === null ? null : toKg(typed, weightUnit),
  }))
  .pipe(z.object({ weightUnit: weightUnitSchema, goalWeightKg: bodyWeightKgSchema.nullable() }));

export const WEIGHT_UNITS = [
  { value: 'kg', label: 'Kilograms (kg)' },
  { value: 'lb', label: 'Pounds (lb)' },
] as const;
