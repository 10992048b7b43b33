import type { Meal } from '@tracker/core/food/entries';
import { listFoods } from '@tracker/core/food/offers';
import { splitQuery } from '@tracker/core/food/queryAmounts';
import { useState } from 'react';
import { useCatalogueSearch } from './useCatalogueSearch';
import { useKnownFoods } from './useKnownFoods';

/** A search field's text, and the player's and the catalogue's foods for it. */
export function useFoodSearch(meal: Meal, initialQuery = '') {
  const [query, setQuery] = useState(initialQuery);
  const [known, refreshKnown] = useKnownFoods();
  const { terms } = splitQuery(query);
  const catalogue = useCatalogueSearch(terms);
  const listings = listFoods(query, meal, known, catalogue.results ?? []);

  function changeQuery(text: string) {
    setQuery(text);
    refreshKnown();
  }

  return { query, changeQuery, terms, listings, catalogue };
}
