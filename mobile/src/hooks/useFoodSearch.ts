import { correctedItems } from '@tracker/core/food/corrections';
import type { Meal } from '@tracker/core/food/entries';
import { LONGEST_QUERY } from '@tracker/core/food/food';
import { inTypedAmount } from '@tracker/core/food/inTypedAmount';
import type { KeptMeal } from '@tracker/core/food/keptMeals';
import { foodKey } from '@tracker/core/food/eatenFoods';
import { rowsOfItems, rowsOfParts } from '@tracker/core/food/mealRows';
import { usualOrAsking, withHistory, type Offer } from '@tracker/core/food/offers';
import type { LinePart } from '@tracker/core/food/reader/reading';
import { isPlainlyRecipe } from '@tracker/core/food/recipe';
import { useState } from 'react';
import { listingsOf, sectionsOfLine } from '@/lib/searchSections';
import { useCatalogueSearch } from './useCatalogueSearch';
import { useKeptMeals } from './useKeptMeals';
import { useKnownFoods } from './useKnownFoods';
import { useLineReading } from './useLineReading';
import { useSuggestions } from './useSuggestions';

/** As in "ham, egg, chips and beans". */
const MOST_FOODS_IN_A_NAME = 4;

/** The line as one food's name, without the amount and the occasion around it. */
function nameIn(text: string, parts: LinePart[]) {
  const [first, last] = [parts[0]?.name, parts.at(-1)?.name];
  const name =
    first && last ? text.slice(text.indexOf(first), text.lastIndexOf(last) + last.length) : text;
  return name.replace(/\s+/g, ' ').trim();
}

interface Asked {
  query: string;
  /** For more foods than the reader proposed, or for one food where it read several. */
  byName?: boolean;
  /** A template or past meal that is being looked over. */
  opened?: KeptMeal;
}

/** A search field's text, and what it finds: a list of foods and meals, or the rows of one meal. */
export function useFoodSearch(meal: Meal, initialQuery = '') {
  const [{ query, byName, opened }, ask] = useState<Asked>({ query: initialQuery });
  const [known, refreshKnown] = useKnownFoods();
  const line = useLineReading(query, { known, meal, recipe: isPlainlyRecipe(query) });
  const { parts } = line;
  const isBlank = !line.text.trim();
  const hasFoods = parts.some(({ proposals }) => proposals.length > 0);
  const isSeveral = hasFoods && parts.length > 1;
  const name = nameIn(line.text, parts);
  const foodNames = parts.map((part) => part.name).join(' ');
  const isSearchable =
    hasFoods &&
    parts.length <= MOST_FOODS_IN_A_NAME &&
    /\p{L}/u.test(foodNames) &&
    name.length <= LONGEST_QUERY;

  const suggestions = useSuggestions(known, meal, isBlank);
  const catalogue = useCatalogueSearch(byName ? name : '');
  const meals = useKeptMeals(line.text, foodNames, known).map(({ meal: kept, by }) => ({
    meal: { ...kept, items: correctedItems(kept.items, known) },
    by,
  }));
  const namesAMeal = meals.some(({ by }) => by === 'name');

  const proposals = (!isSeveral && parts[0]?.proposals) || [];
  const proposed = new Set(proposals.map(({ food }) => foodKey(food)));
  const further = catalogue.results
    .map((result) => usualOrAsking(withHistory(result, known), known))
    .filter(({ food }) => !proposed.has(foodKey(food)));
  const isMeasured = further.length > 0 && parts.some((part) => part.words !== part.name);
  const offers: Offer[] = [
    ...proposals,
    ...(isMeasured ? inTypedAmount(further, { ...line.source, name }, known) : further),
  ];

  const typedRows = isSeveral && !byName ? rowsOfParts(parts) : [];
  return {
    query,
    known,
    name,
    isBlank,
    /** The text that the results are for. While it is not `query`, they cannot be logged. */
    answered: line.text,
    isStale: line.isStale,
    refusal: line.refusal,
    // "Yesterday's dinner" says which meal to repeat, and not where to put it.
    occasion: hasFoods && !namesAMeal ? line.occasion : {},
    call: byName ? catalogue.call : line.call,
    rows: opened ? rowsOfItems(opened.id, opened.items) : typedRows,
    opened,
    offers,
    meals,
    listings: listingsOf(
      isBlank
        ? [
            [`Usual at ${meal}`, suggestions.usual],
            ['Recent', suggestions.recent],
          ]
        : sectionsOfLine(offers, meals),
    ),
    canSearchByName: isSearchable && !byName && line.call.isAnswered,
    isSeveralAsOne: isSeveral && byName,
    changeQuery(text: string) {
      ask({ query: text });
      refreshKnown();
    },
    searchByName: () => ask({ query, byName: true }),
    open: (kept: KeptMeal) => ask({ query, opened: kept }),
    backToReading: () => ask({ query }),
    loadMore: catalogue.loadMore,
  };
}

export type FoodSearchState = ReturnType<typeof useFoodSearch>;
