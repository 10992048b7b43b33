import { z } from 'zod';
import { localDateSchema } from '../dates';
import { idSchema } from '../ids';
import { numberBetween } from '../range';
import { textLine } from '../text';
import { catalogueSourceSchema, foodSchema, nutrientsSchema } from './food';

export const MEALS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export const mealSchema = z.enum(MEALS, 'Meal must be breakfast, lunch, dinner or snack');
export type Meal = z.infer<typeof mealSchema>;

export const servingsSchema = numberBetween('Servings', 0.1, 50);

/** A food as it was when saved, with nutrients per serving. The catalogue never alters it. */
const snapshotSchema = nutrientsSchema.extend({
  name: foodSchema.shape.name,
  brand: foodSchema.shape.brand.nullish(),
  barcode: textLine('Barcode', 32).nullish(),
  servingLabel: foodSchema.shape.servingLabel.nullish(),
  servingAmount: foodSchema.shape.servingAmount.nullish(),
  servingUnit: foodSchema.shape.servingUnit.nullish(),
  portions: foodSchema.shape.portions.optional(),
  kcalEstimated: z.boolean().optional(),
});

export const ownFoodSchema = snapshotSchema.extend({ id: idSchema });
export type OwnFood = z.infer<typeof ownFoodSchema>;

export const mealItemSchema = snapshotSchema.extend({
  /** The id of the catalogue food or own food that it came from. */
  sourceId: textLine('The source id', 64).nullish(),
  source: z.enum([...catalogueSourceSchema.options, 'own']).optional(),
  servings: servingsSchema,
});
export type MealItem = z.infer<typeof mealItemSchema>;

export const foodEntrySchema = mealItemSchema.extend({
  id: idSchema,
  date: localDateSchema,
  meal: mealSchema,
});
export type FoodEntry = z.infer<typeof foodEntrySchema>;

export const mealTemplateSchema = z.object({
  id: idSchema,
  name: textLine('Name', 60),
  items: z
    .array(mealItemSchema.extend({ meal: mealSchema.optional() }))
    .min(1, 'A template needs at least one food')
    .max(50, 'A template can hold up to 50 foods'),
});
export type MealTemplate = z.infer<typeof mealTemplateSchema>;
