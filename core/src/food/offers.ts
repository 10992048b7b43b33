import { fromCatalogue, type MealItem } from './entries';
import type { Food } from './food';
import { helpingOf, usualHelping, type FoodHelping } from './helpings';
import type { KnownFood, KnownFoods } from './knownFoods';
import type { Proposal } from './reader/reading';

export const HOW_MUCH = 'How much?';

/** A food with the amount that one tap would log, whether or not it was read from a line. */
export type Offer = FoodHelping & Partial<Proposal>;

type Found = Pick<KnownFood, 'food' | 'last'>;

/** The usual amount, as a question where that is only the 100 g that the figures are for. */
export function usualOrAsking(found: Found, known: KnownFoods): Offer {
  const food = known.withOwnPortions(found.food);
  const helping = usualHelping(food, found.last);
  return { food, helping, question: helping.isPlaceholder ? HOW_MUCH : null };
}

export const offerOfItem = (item: MealItem): Offer => ({ food: item, helping: helpingOf(item) });

/** The player's version of a catalogue food, if they have one. */
export function withHistory(result: Food, known: KnownFoods): Found {
  const food = fromCatalogue(result);
  const mine = known.find(food);
  return mine?.food.source === 'own' ? mine : { food, last: mine?.last };
}
