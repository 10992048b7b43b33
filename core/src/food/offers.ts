import { askedHelping, sizedHelping } from './askedHelping';
import { fromCatalogue, type Loggable, type Meal } from './entries';
import type { Food } from './food';
import { usualHelping, type Helping } from './helpings';
import { foodKey, type KnownFood, type KnownFoods } from './knownFoods';
import { splitQuery } from './queryAmounts';
import { searchWords } from './words';

const MOST_USUAL = 8;
const MOST_RECENT = 30;
/** More of the player's own matches than this would push the catalogue off the screen. */
const MOST_MATCHES_ON_TOP = 5;

/** A food with the amount that one tap would log. */
export interface Offer {
  food: Loggable;
  helping: Helping;
  /** The search gave an amount that this food cannot be measured in, so the player must choose. */
  needsAmount?: boolean;
}

export interface Listing extends Offer {
  group: 'usual' | 'recent' | 'yours' | 'catalogue';
}

type Found = Pick<KnownFood, 'food' | 'last'>;

export const usualOffer = ({ food, last }: Found): Offer => ({
  food,
  helping: usualHelping(food, last),
});

/** The player's version of a catalogue food, if they have one. */
export function withHistory(result: Food, known: KnownFoods): Found {
  const food = fromCatalogue(result);
  const mine = known.find(food);
  return mine?.food.source === 'own' ? mine : { food, last: mine?.last };
}

function offersFor(query: string) {
  const { terms, amount } = splitQuery(query);
  const opening = ` ${searchWords(query).slice(0, 2).join(' ')} `;
  return (found: Found): Offer => {
    const offer = usualOffer(found);
    const asking = (helping: Helping | null) =>
      helping ? { ...offer, helping } : { ...offer, needsAmount: true };
    if (!amount) return asking(sizedHelping(found.food, terms, offer.helping));
    // In "3 wishes cereal" the number turns out to be part of this food's name.
    const { name, brand } = found.food;
    const named = ` ${searchWords(`${brand ?? ''} ${name}`).join(' ')} `;
    if (!amount.word && named.includes(opening)) return offer;
    return asking(askedHelping(found.food, amount, terms, offer.helping));
  };
}

/** What a search shows: the player's foods first, then the catalogue's, and no food twice. */
export function listFoods(query: string, meal: Meal, known: KnownFoods, results: Food[]) {
  const { terms } = splitQuery(query);
  const offerOf = offersFor(query);
  const listings = new Map<string, Listing>();
  const add = (group: Listing['group'], foods: Found[]) => {
    for (const found of foods) {
      const key = foodKey(found.food);
      if (!listings.has(key)) listings.set(key, { ...offerOf(found), group });
    }
  };

  if (terms) {
    const mine = known.matching(terms, meal);
    add('yours', mine.slice(0, MOST_MATCHES_ON_TOP));
    add(
      'catalogue',
      results.map((result) => withHistory(result, known)),
    );
    add('yours', mine.slice(MOST_MATCHES_ON_TOP, MOST_RECENT));
  } else {
    const { usual, recent } = known.suggestions(meal, MOST_USUAL, MOST_RECENT);
    add('usual', usual);
    add('recent', recent);
  }
  return [...listings.values()];
}
