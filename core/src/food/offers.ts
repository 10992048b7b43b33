import { fromCatalogue, type MealItem } from './entries';
import type { Food } from './food';
import { helpingOf, usualHelping, type FoodHelping } from './helpings';
import type { KnownFood, KnownFoods } from './knownFoods';
import type { Proposal } from './reader/reading';

export const HOW_MUCH = 'How much?';

/** A food with the amount that one tap would log, whether or not it was read from a line. */
export type Offer = FoodHelping & Partial<Proposal>;

type Found = Pick<KnownFood, 'food' | 'last'>;

export const usualOffer = ({ food, last }: Found): FoodHelping => ({
  food,
  helping: usualHelping(food, last),
});

/** The usual amount, as a question where that is only the 100 g that the figures are for. */
export function usualOrAsking({ food, last }: Found, known: KnownFoods): Offer {
  const offer = usualOffer({ food: known.withOwnPortions(food), last });
  return { ...offer, question: offer.helping.isPlaceholder ? HOW_MUCH : null };
}

export const offerOfItem = (item: MealItem): Offer => ({ food: item, helping: helpingOf(item) });

/** The player's version of a catalogue food, if they have one. */
export function withHistory(result: Food, known: KnownFoods): Found {
  const food = fromCatalogue(result);
  const mine = known.find(food);
  return mine?.food.source === 'own' ? mine : { food, last: mine?.last };
}
