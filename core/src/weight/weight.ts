import { z } from 'zod';
import { localDateSchema } from '../dates';
import { formatQuantity } from '../format';
import { idSchema } from '../ids';
import { numberBetween } from '../range';

const KG_PER_LB = 0.45359237;

export const weightUnitSchema = z.enum(['kg', 'lb'], 'The weight unit must be kg or lb');
export type WeightUnit = z.infer<typeof weightUnitSchema>;

export const toKg = (weight: number, unit: WeightUnit) =>
  unit === 'kg' ? weight : weight * KG_PER_LB;

/** Kilograms are stored unrounded, so a weight typed to two decimals reads back as typed. */
export const fromKg = (kg: number, unit: WeightUnit) =>
  Math.round((unit === 'kg' ? kg : kg / KG_PER_LB) * 100) / 100;

export const weightText = (kg: number, unit: WeightUnit, decimals = 2) =>
  formatQuantity(fromKg(kg, unit), unit, decimals);

export const bodyWeightKgSchema = numberBetween('Weight', 20, 400, 'kg (44.1 to 881.8 lb)');

export const weightEntrySchema = z.object({
  id: idSchema.optional(),
  date: localDateSchema,
  weightKg: bodyWeightKgSchema,
});
