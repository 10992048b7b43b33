import type { Meal, MealItem } from '@tracker/core/food/entries';
import { itemFor } from '@tracker/core/food/helpings';
import { foodKey } from '@tracker/core/food/knownFoods';
import type { Offer } from '@tracker/core/food/offers';
import { FoodCard } from '@/components/food/FoodCard';
import { SearchField } from '@/components/food/SearchField';
import { SearchStatus, SlowSearch } from '@/components/food/SearchStatus';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFoodSearch } from '@/hooks/useFoodSearch';

interface TemplateFoodSearchProps {
  meal: Meal;
  onAdd: (item: MealItem) => void;
  onOpen: (offer: Offer) => void;
  onBack: () => void;
}

/** Finds one more food for a template. */
export function TemplateFoodSearch({ meal, onAdd, onOpen, onBack }: TemplateFoodSearchProps) {
  const { query, changeQuery, listings, catalogue } = useFoodSearch(meal);
  return (
    <Screen
      title="Add to the template"
      onBack={onBack}
      pinned={<SearchField query={query} onChange={changeQuery} />}
      scroll={false}
    >
      <ScreenList
        data={listings}
        keyExtractor={({ food }) => foodKey(food)}
        onEndReached={catalogue.loadMore}
        ListHeaderComponent={
          catalogue.isSlow ? <SlowSearch search={catalogue} /> : <SearchStatus search={catalogue} />
        }
        renderItem={({ item: offer }) => (
          <FoodCard
            offer={offer}
            onOpen={() => onOpen(offer)}
            onAdd={() => onAdd(itemFor(offer.food, offer.helping))}
          />
        )}
        ListEmptyComponent={
          <Text tone="muted" center>
            {catalogue.results ? 'No food found. Try other words.' : 'Type a food to add.'}
          </Text>
        }
      />
    </Screen>
  );
}
