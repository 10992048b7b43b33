import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Meal } from '@tracker/core/food/entries';
import type { KnownFood, KnownFoods } from '@tracker/core/food/knownFoods';
import { usualOrAsking, withHistory } from '@tracker/core/food/offers';
import { foodsWithIds } from '@/lib/foodCatalogue';

const MOST_USUAL = 8;
const MOST_RECENT = 30;
const HOUR_MS = 3_600_000;

/** What to offer before anything is typed: at once, and then with the catalogue's present figures. */
export function useSuggestions(known: KnownFoods, meal: Meal, isWanted: boolean) {
  const { usual, recent } = known.suggestions(meal, MOST_USUAL, MOST_RECENT);
  const ids = [...usual, ...recent]
    .flatMap(({ food }) => (food.source !== 'own' && food.sourceId) || [])
    .sort();
  const { data: present } = useQuery({
    queryKey: ['foodsWithIds', ids],
    queryFn: () => foodsWithIds(ids),
    enabled: isWanted && ids.length > 0,
    placeholderData: keepPreviousData,
    staleTime: HOUR_MS,
  });

  function offer(mine: KnownFood) {
    const food = present?.find(({ id }) => id === mine.food.sourceId);
    return usualOrAsking(food ? withHistory(food, known) : mine, known);
  }
  return { usual: usual.map(offer), recent: recent.map(offer) };
}
