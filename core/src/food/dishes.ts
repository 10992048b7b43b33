import { correctedItem } from './corrections';
import type { OwnFood } from './entries';
import { servingAmountSchema, type Portion } from './food';
import type { KnownFoods } from './knownFoods';
import { mapNutrients, scaleNutrients, totalNutrients } from './nutrients';

export type Recipe = NonNullable<OwnFood['recipe']>;

function portionsOfDish({ servings, cookedGrams }: Recipe): Portion[] {
  if (!cookedGrams) return [];
  const amount = servingAmountSchema.safeParse(servings && cookedGrams / servings).data;
  return [
    amount ? { label: '1 serving', amount, kind: 'serving' } : { label: '100 g', amount: 100 },
  ];
}

/**
 * An own food's figures for one serving, or for 100 g where only the weight is known. Cooking
 * adds and removes water, so a dish that was not weighed gets no weight.
 */
export function figuresOfDish(recipe: Recipe): Omit<OwnFood, 'id' | 'name'> {
  const { partial, ...total } = totalNutrients(recipe.ingredients);
  // An entry cannot say "at least", so a nutrient that some ingredient lacks is unknown.
  const whole = { ...total, ...mapNutrients((key) => (partial.includes(key) ? null : total[key])) };
  const portions = portionsOfDish(recipe);
  const [portion] = portions;
  const helpings = portion ? recipe.cookedGrams! / portion.amount : (recipe.servings ?? 1);
  return {
    ...scaleNutrients(whole, 1 / helpings),
    servingLabel: portion?.label ?? '1 serving',
    servingAmount: portion?.amount ?? null,
    servingUnit: portion ? 'g' : null,
    portions,
    kcalEstimated: recipe.ingredients.some(({ kcalEstimated }) => kcalEstimated),
    recipe,
  };
}

/** A dish worked out again from its ingredients as they are now. Other foods stay as they are. */
export function correctedDish<Own extends OwnFood>(own: Own, known: KnownFoods): Own {
  if (!own.recipe) return own;
  // Leftovers of the dish itself keep the figures that they went in with.
  const ingredients = own.recipe.ingredients.map((item) =>
    item.sourceId === own.id ? item : correctedItem(item, known),
  );
  return { ...own, ...figuresOfDish({ ...own.recipe, ingredients }) };
}
