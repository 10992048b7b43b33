import { z } from 'zod';
import { numberBetween } from '../range';
import { textLine } from '../text';

export const LONGEST_FOOD_NAME = 200;
export const LONGEST_BRAND = 100;
export const LONGEST_SERVING_LABEL = 100;
export const MOST_PORTIONS = 30;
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

/**
 * `whole` is one of the thing named: an almond, an egg, a pizza. `piece` is a part of it, such as
 * a floret or a square, and `serving` a helping with no shape of its own.
 */
const portionKindSchema = z.enum([
  'whole',
  'piece',
  'slice',
  'container',
  'volume',
  'weight',
  'serving',
]);
export type PortionKind = z.infer<typeof portionKindSchema>;

/** A household measure such as "1 cup"; `amount` is in the food's `servingUnit`. */
const portionSchema = z.object({
  label: textLine('Serving', LONGEST_SERVING_LABEL),
  amount: servingAmountSchema,
  /** Absent from portions that a player typed, and from those saved by release 0.1.0. */
  kind: portionKindSchema.optional().catch(undefined),
  /** Borrowed from a like food. */
  estimated: z.boolean().optional(),
});
export type Portion = z.infer<typeof portionSchema>;

export type CatalogueSource =
  | 'starter'
  | 'usda-survey'
  | 'usda-sr-legacy'
  | 'usda-branded'
  | 'openfoodfacts'
  | 'cofid'
  | 'menustat';

/**
 * `raw` and `dry` foods are cooked before they are eaten, so an apple is `ready`. An `ingredient`
 * is for making the thing that it is named after: a mix, a powder, a sauce or a paste.
 */
const foodStateSchema = z.enum(['ready', 'raw', 'dry', 'ingredient']);
export type FoodState = z.infer<typeof foodStateSchema>;

/** A catalogue food. Its nutrients are for the default serving, which is also `portions[0]`. */
export const foodSchema = nutrientsSchema.extend({
  id: z.string(),
  name: textLine('Name', LONGEST_FOOD_NAME),
  brand: textLine('Brand', LONGEST_BRAND).nullable(),
  barcode: z.string().nullable(),
  servingLabel: textLine('Serving', LONGEST_SERVING_LABEL),
  /** Null, with no portions, for a menu item of unknown weight. */
  servingAmount: servingAmountSchema.nullable(),
  servingUnit: servingUnitSchema,
  portions: z.array(portionSchema).max(MOST_PORTIONS),
  /** Any text, so that a later server can add sources. */
  source: textLine('The source', 40),
  kcalEstimated: z.boolean(),
  /** A maker's or a chain's product, as opposed to a generic food. */
  packaged: z.boolean().optional(),
  /** Lets a drink be weighed, and a weighed food be measured by volume. */
  gramsPerMl: numberBetween('Density', 0.01, 3, 'g per ml').optional(),
  /** Absent means `ready`. */
  state: foodStateSchema.optional().catch(undefined),
  /** The same food cooked if this one is raw or dry, and the other way round. */
  counterpartId: textLine('The id', 64).optional(),
  /** Its figures do not fit its kind, and the packet should be checked. */
  doubtful: z.boolean().optional(),
  menuYear: z.int().min(1900).max(2200).optional(),
  /** What a generic food is a variety of, where its name starts otherwise: brown rice of "Rice". */
  family: textLine('The family', LONGEST_FOOD_NAME).optional(),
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
