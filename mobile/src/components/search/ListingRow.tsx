import type { DiaryMeal, MealItem } from '@tracker/core/food/entries';
import { itemFor } from '@tracker/core/food/helpings';
import { foodKey } from '@tracker/core/food/eatenFoods';
import { kcalOf } from '@tracker/core/food/nutrients';
import { dotted } from '@tracker/core/text';
import { useIsFocused } from 'expo-router';
import { useToday } from '@/hooks/useToday';
import { itemNames, itemsKcalText } from '@/lib/itemText';
import { keptMealName, offerText, wordsNote } from '@/lib/offerText';
import type { Listing } from '@/lib/searchSections';
import { AddedMark } from './AddedMark';
import { ResultCard } from './ResultCard';

export interface ListingActions {
  onOpen: (result: Listing['result']) => unknown;
  onAdd: (items: readonly MealItem[]) => unknown;
}

interface ListingRowProps extends ListingActions {
  listing: Listing;
  diaryMeal: DiaryMeal;
  arrivedAt: number;
  /** What the list says once, above its rows, of the typed words. */
  sharedNote?: string;
}

export function ListingRow(props: ListingRowProps) {
  const { listing, diaryMeal, arrivedAt, sharedNote, onOpen, onAdd } = props;
  const { result, twin } = listing;
  const today = useToday();
  const isInFront = useIsFocused();

  if ('items' in result) {
    const name = keptMealName(result, today);
    return (
      <ResultCard
        name={name}
        label={name}
        kcal={itemsKcalText(result.items)}
        detail={itemNames(result.items)}
        onOpen={() => onOpen(result)}
        onAdd={() => onAdd(result.items)}
      />
    );
  }

  const item = itemFor(result.food, result.helping);
  const { kcal, detail } = offerText(result);
  const ownNote = wordsNote(result);
  return (
    <ResultCard
      name={item.name}
      label={twin ? `${item.name}, ${detail}` : item.name}
      kcal={kcal}
      detail={dotted(detail, ownNote !== sharedNote && ownNote)}
      question={result.question}
      // Behind the serving picker, a mark would only hold up the diary.
      mark={
        isInFront && (
          <AddedMark
            food={foodKey(item)}
            kcal={twin === undefined ? undefined : kcalOf(item)}
            since={arrivedAt}
            {...diaryMeal}
          />
        )
      }
      onOpen={() => onOpen(result)}
      onAdd={() => onAdd([item])}
    />
  );
}
