import { isPlainlyRecipe, looksLikeRecipe } from '@tracker/core/food/recipe';
import { formatCount } from '@tracker/core/format';
import { MealCard } from '@/components/meal/MealCard';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { FoodSearchState } from '@/hooks/useFoodSearch';
import type { useLogFlow } from '@/hooks/useLogFlow';
import type { MealRows } from '@/hooks/useMealRows';
import { useToday } from '@/hooks/useToday';
import { itemNames, itemsKcalText } from '@/lib/itemText';
import { keptMealName } from '@/lib/offerText';
import { dishDrafts } from '@/store/dishDraft';
import { SearchStatus } from './SearchStatus';

interface FoundMealProps {
  search: FoodSearchState;
  logging: ReturnType<typeof useLogFlow>;
  card: MealRows;
}

/** The search's answer to a line of several foods, or a template or past meal that was opened. */
export function FoundMeal({ search, logging, card }: FoundMealProps) {
  const { flow, diaryMeal, list, destinationLabel } = logging;
  const { opened, call, known, meals } = search;
  const today = useToday();
  const isRecipe = !opened && looksLikeRecipe(search.answered);

  function keepAsDish() {
    const source = opened ? { text: '', rows: search.rows } : { text: search.query, rows: [] };
    dishDrafts.set(flow, { ...source, changes: card.changes });
    flow.open('/food/dish');
  }
  const keep = { label: 'Keep as a dish', onPress: keepAsDish };

  return (
    <Column gap="md">
      <SearchStatus call={call} />
      {isRecipe && (
        <Notice
          message="A recipe? Add all logs the whole pot. A dish is logged by the serving."
          action={keep}
        />
      )}
      <MealCard
        title={opened ? keptMealName(opened, today) : formatCount(card.items.length, 'food')}
        destination={list ? undefined : destinationLabel}
        card={card}
        call={call}
        context={{ known, meal: diaryMeal.meal, recipe: isPlainlyRecipe(search.answered) }}
        screen={flow.href('/food/search')}
      />
      <Row gap="none" spread wrap>
        {!isRecipe && <Button icon="bookmark-outline" look="text" compact {...keep} />}
        {opened ? (
          <Button label="Back to results" look="text" compact onPress={search.backToReading} />
        ) : (
          search.canSearchByName && (
            <Button
              label="Search as one food"
              icon="search"
              look="text"
              compact
              onPress={search.searchByName}
            />
          )
        )}
      </Row>
      {!opened && meals.length > 0 && (
        <>
          <Text variant="overline" tone="muted">
            Your meals
          </Text>
          <CardList>
            {meals.map(({ meal }) => (
              <ListRow
                key={meal.id}
                title={keptMealName(meal, today)}
                detail={itemNames(meal.items)}
                value={itemsKcalText(meal.items)}
                onPress={() => search.open(meal)}
              />
            ))}
          </CardList>
        </>
      )}
    </Column>
  );
}
