import type { MealItem } from './entries';
import { helpingOf, itemFor, usualHelping, type Helping } from './helpings';
import type { KnownFoods } from './knownFoods';
import { readPortionLabel } from './portionLabels';

const portionOf = ({ measure }: Helping) => readPortionLabel(measure.label).text;

/** A kept item in the same amount, with the figures that the player has given its food since. */
export function correctedItem(item: MealItem, known: KnownFoods): MealItem {
  const food = known.find(item)?.food;
  if (food?.source !== 'own') return item;
  const [kept, usual] = [helpingOf(item), usualHelping(food, item)];
  // The correction may have dropped the portion, whose weight still holds.
  const isWeighable = food.servingAmount && food.servingUnit === item.servingUnit;
  return itemFor(food, isWeighable && portionOf(usual) !== portionOf(kept) ? kept : usual);
}

export const correctedItems = (items: readonly MealItem[], known: KnownFoods) =>
  items.map((item) => correctedItem(item, known));
