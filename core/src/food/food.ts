import { z } from 'zod';
import { numberBetween } from '../range';
import { textLine } from '../text';

export const LONGEST_FOOD_NAME = 200;
export const LONGEST_BRAND = 100;
export const LONGEST_SERVING_LABEL = 100;
export const MOST_PORTIONS = 12;
export const LONGEST_QUERY = 200;
export const SEARCH_PAGE_SIZE = 20;

const grams = (field: string) => numberBetween(field, 0, 5000, 'g').nullable().default(null);

/** Per serving. An unknown nutrient is null, never 0. */
export const nutrientsSchema = z.object({
  kcal: numberBetween('Calories', 0, 50_000, 'kcal'),
  protein: grams('Protein'),
  carbs: grams('Carbs'),
  fat: grams('Fat'),
  fiber: grams('Fiber'),
  sugar: grams('Sugar'),
  sodium: numberBetween('Sodium', 0, 2_000_000, 'mg').nullable().default(null),
});
export type Nutrients = z.infer<typeof nutrientsSchema>;

export const servingUnitSchema = z.enum(['g', 'ml']);
export type ServingUnit = z.infer<typeof servingUnitSchema>;

export const servingAmountSchema = numberBetween('The amount', 0.1, 5000, 'g or ml');

/** A household measure such as "1 cup"; `amount` is in the food's `servingUnit`. */
const portionSchema = z.object({
  label: textLine('Serving', LONGEST_SERVING_LABEL),
  amount: servingAmountSchema,
});
export type Portion = z.infer<typeof portionSchema>;

export const catalogueSourceSchema = z.enum([
  'starter',
  'usda-survey',
  'usda-sr-legacy',
  'usda-branded',
  'openfoodfacts',
]);
export type CatalogueSource = z.infer<typeof catalogueSourceSchema>;

/** A catalogue food. Its nutrients are for the default serving, which is also `portions[0]`. */
export const foodSchema = nutrientsSchema.extend({
  id: z.string(),
  name: textLine('Name', LONGEST_FOOD_NAME),
  brand: textLine('Brand', LONGEST_BRAND).nullable(),
  barcode: z.string().nullable(),
  servingLabel: textLine('Serving', LONGEST_SERVING_LABEL),
  servingAmount: servingAmountSchema,
  servingUnit: servingUnitSchema,
  portions: z.array(portionSchema).max(MOST_PORTIONS),
  source: catalogueSourceSchema,
  kcalEstimated: z.boolean(),
});
export type Food = z.infer<typeof foodSchema>;

export const foodSearchQuerySchema = z.object({
  q: z
    .string('Say what to search for in q')
    .max(LONGEST_QUERY, 'A search can be up to 200 characters'),
  page: z.coerce.number().int().min(1).max(10).default(1),
});

export const foodSearchAnswerSchema = z.object({ results: z.array(foodSchema), more: z.boolean() });
export type FoodSearchAnswer = z.infer<typeof foodSearchAnswerSchema>;
