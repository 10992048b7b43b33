import { z } from 'zod';
import { localDateSchema } from '../dates';
import { idSchema } from '../ids';
import { numberBetween } from '../range';
import { textLine } from '../text';
import { foodSchema, nutrientsSchema, type Food, type Portion } from './food';
import { recipeSchemaOf } from './recipe';

export const MEALS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
const mealSchema = z.enum(MEALS, 'Meal must be breakfast, lunch, dinner or snack');
export type Meal = z.infer<typeof mealSchema>;

/** The meal that someone logging at this local time, as `HH:mm`, most likely means. */
export function mealAt(time: string): Meal {
  if (time >= '04:00' && time < '11:00') return 'breakfast';
  if (time >= '11:00' && time < '15:00') return 'lunch';
  return time >= '17:00' && time < '22:00' ? 'dinner' : 'snack';
}

const weighingUnitSchema = z.enum(['g', 'oz', 'ml', 'fl oz']);
export type WeighingUnit = z.infer<typeof weighingUnitSchema>;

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
  ...foodSchema.pick({
    packaged: true,
    gramsPerMl: true,
    state: true,
    counterpartId: true,
    doubtful: true,
    menuYear: true,
    family: true,
  }).shape,
});

const sourceIdSchema = textLine('The source id', 64).nullish();

export const mealItemSchema = snapshotSchema.extend({
  /** The id of the catalogue food or own food that it came from. */
  sourceId: sourceIdSchema,
  /** A catalogue's source, or `own`. */
  source: foodSchema.shape.source.optional(),
  servings: servingsSchema,
  /** Set when the serving is a weighed amount, not one of the food's portions. */
  weighedIn: weighingUnitSchema.optional(),
  /** The words that the player typed for it, so that they find it again offline. */
  loggedAs: textLine('The search', 200).optional(),
});
export type MealItem = z.infer<typeof mealItemSchema>;

/** How the packet printed its numbers, so that the form reopens as it was typed. */
export const labelStyleSchema = z.object({
  basis: z.enum(['serving', 'hundred']),
  energyUnit: z.enum(['kcal', 'kJ']),
  saltUnit: z.enum(['sodium', 'salt']),
});
export type LabelStyle = z.infer<typeof labelStyleSchema>;

export const ownFoodSchema = snapshotSchema.extend({
  id: idSchema,
  /** The catalogue food that this one corrects and stands in for. */
  corrects: sourceIdSchema,
  labelStyle: labelStyleSchema.optional(),
  recipe: recipeSchemaOf(mealItemSchema).optional(),
});
export type OwnFood = z.infer<typeof ownFoodSchema>;

/** Anything that can be logged: a catalogue food, an own food or an earlier entry. */
export interface Loggable extends Omit<MealItem, 'servings'>, Pick<OwnFood, 'corrects'> {
  /** Records of their own, and so never saved with an entry. */
  namedPortions?: Portion[];
}

export const fromCatalogue = ({ id, ...food }: Food): Loggable => ({ ...food, sourceId: id });

export const fromOwnFood = ({ id, labelStyle, recipe, ...food }: OwnFood): Loggable => ({
  ...food,
  sourceId: id,
  source: 'own',
});

export const foodEntrySchema = mealItemSchema.extend({
  id: idSchema,
  date: localDateSchema,
  meal: mealSchema,
});
export type FoodEntry = z.infer<typeof foodEntrySchema>;

/** One meal of one day. */
export type DiaryMeal = Pick<FoodEntry, 'date' | 'meal'>;

/** A barcode that could not be looked up. It waits in its meal, outside the totals. */
export const codeToLookUpSchema = foodEntrySchema
  .pick({ id: true, date: true, meal: true })
  .extend({ barcode: textLine('Barcode', 32) });
export type CodeToLookUp = z.infer<typeof codeToLookUpSchema>;

export const mealTemplateSchema = z.object({
  id: idSchema,
  name: textLine('Name', 60),
  items: z
    .array(mealItemSchema.extend({ meal: mealSchema.optional() }))
    .min(1, 'A template needs at least one food')
    .max(50, 'A template can hold up to 50 foods'),
});
export type MealTemplate = z.infer<typeof mealTemplateSchema>;
