import type { MealItem } from './entries';
import { helpingOf, itemFor } from './helpings';
import type { KnownFoods } from './knownFoods';
import { carryHelping } from './remeasure';

/** A kept item in the same amount, with the figures that the player has given its food since. */
export function correctedItem(item: MealItem, known: KnownFoods): MealItem {
  const food = known.find(item)?.food;
  if (food?.source !== 'own') return item;
  return itemFor(food, carryHelping(helpingOf(item), item, known.withOwnPortions(food)));
}

export const correctedItems = (items: readonly MealItem[], known: KnownFoods) =>
  items.map((item) => correctedItem(item, known));
