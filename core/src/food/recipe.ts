import { z } from 'zod';
import { numberBetween } from '../range';

export const servingsMadeSchema = numberBetween('Servings', 1, 200);
export const cookedGramsSchema = numberBetween('The cooked weight', 20, 50_000, 'g');

/** What went into a dish, and how much it made. The ingredient's schema comes from its user. */
export const recipeSchemaOf = <Ingredient extends z.ZodType>(ingredient: Ingredient) =>
  z
    .object({
      ingredients: z
        .array(ingredient)
        .min(1, 'A dish needs at least one ingredient')
        .max(50, 'A dish can hold up to 50 ingredients'),
      servings: servingsMadeSchema.nullable(),
      cookedGrams: cookedGramsSchema.nullable(),
    })
    .refine(saysYield, YIELD_NEEDED);

export const saysYield = (made: { servings?: unknown; cookedGrams?: unknown }) =>
  Boolean(made.servings ?? made.cookedGrams);

const SERVINGS_STATED =
  /\b(?:serves|feeds|servings:|^servings)[ :]*(\d+)(?! *(?:[-–\d]|to\b|or\b))|(?:^|makes|yields?)[ :]*(\d+) (?:servings|portions)[ .]*$/im;

/** What a pasted recipe says that it makes: "Serves 4". A range is left to the cook. */
export function servingsStatedIn(text: string) {
  const [, after, before] = SERVINGS_STATED.exec(text) ?? [];
  return servingsMadeSchema.safeParse(Number(after ?? before)).data;
}

const TITLE =
  /^[\s#]*(?!ingredients)(\p{L}[^\d\n]{0,79}?)(:?[ \r]*\n| ?[(:,–-])\s*(?:ingredients:?|(?:serves|feeds|servings|makes|yields?)[ :]*\d.*)[ \r]?\n\s*\S/iu;
const FEWEST_LINES_OF_A_RECIPE = 5;

const linesIn = (text: string) => text.trim().split(/\n\s*/).length;

/**
 * A first line with no amount, which the yield or the heading "Ingredients" follows. Above only a
 * line or two, "lasagne (serves 2)" is something that was eaten.
 */
export function titleStatedIn(text: string) {
  const [, title, between = ''] = TITLE.exec(text) ?? [];
  return between.includes('\n') || linesIn(text) >= FEWEST_LINES_OF_A_RECIPE ? title : undefined;
}

/** Then its weights mean raw or dry food. A long list alone may be what was eaten in a day. */
export const isPlainlyRecipe = (text: string) =>
  Boolean(titleStatedIn(text)) || /^\s*(?:serves|feeds|servings|makes|yields?)[ :]*\d/im.test(text);

export const looksLikeRecipe = (text: string) =>
  isPlainlyRecipe(text) ||
  Boolean(servingsStatedIn(text)) ||
  linesIn(text) >= FEWEST_LINES_OF_A_RECIPE;

export const YIELD_NEEDED = { path: ['servings'], error: 'Give the servings or the cooked weight' };
