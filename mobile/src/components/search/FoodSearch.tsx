import { shiftDate } from '@tracker/core/dates';
import type { MealItem } from '@tracker/core/food/entries';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { MealChooser } from '@/components/food/MealChooser';
import { Inert } from '@/components/meal/Inert';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { useFoodSearch } from '@/hooks/useFoodSearch';
import { useLogFlow } from '@/hooks/useLogFlow';
import { useMealRows } from '@/hooks/useMealRows';
import { useToday } from '@/hooks/useToday';
import { dayLabel } from '@/lib/dayLabel';
import { itemsKcalText } from '@/lib/itemText';
import type { Listing } from '@/lib/searchSections';
import { selectAllText } from '@/lib/selectAllText';
import { showFailure } from '@/store/toast';
import { FoundMeal } from './FoundMeal';
import { MealSoFar } from './MealSoFar';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';

const ALTERNATIVES_IN_PICKER = 3;

export function FoodSearch() {
  const { q } = useLocalSearchParams<{ q?: string }>();
  const logging = useLogFlow();
  const { flow, diaryMeal, list, justSaved } = logging;
  const search = useFoodSearch(diaryMeal.meal, q);
  const { query, isStale } = search;
  const card = useMealRows(search.rows, query);
  const isMeal = card.rows.length > 0;
  const toCheck = card.unsettled.length;
  const today = useToday();
  const isInFront = useIsFocused();
  const field = useRef<TextInput>(null);
  const [isAddingAll, setAddingAll] = useState(false);
  useLeaveGuard(isMeal && card.changes.size > 0 && isInFront && !isAddingAll);

  const { meal, daysAgo } = search.occasion;
  useEffect(() => {
    const date = daysAgo === undefined ? undefined : shiftDate(today, -daysAgo);
    flow.setTypedMeal({ meal, date });
  }, [flow, meal, daysAgo, today]);

  // "Save and add more" comes back with the item that it saved.
  const readyForNext = useEffectEvent(() => field.current && selectAllText(field.current, query));
  useEffect(() => {
    if (justSaved && isInFront) readyForNext();
  }, [justSaved, isInFront]);

  function open(result: Listing['result']) {
    Keyboard.dismiss();
    if ('items' in result) return search.open(result);
    const { food, helping, question } = result;
    const others = search.offers.filter((other) => other !== result);
    const asking = question && { question, alternatives: others.slice(0, ALTERNATIVES_IN_PICKER) };
    flow.openPicker({ food, helping, from: 'search', ...asking });
  }

  async function add(items: readonly MealItem[]) {
    if (query && field.current) selectAllText(field.current, query);
    await flow.log(items);
    if (list) flow.finish();
  }

  async function addAll() {
    Keyboard.dismiss();
    setAddingAll(true);
    const items = await card.settle();
    const isSaved = items?.length && (await flow.log(items).then(() => true, showFailure));
    if (isSaved) flow.finish();
    else setAddingAll(false);
  }

  return (
    <Screen
      title={list?.title ?? 'Add food'}
      subtitle={list || diaryMeal.date === today ? undefined : dayLabel(diaryMeal.date, today)}
      action={!list && <MealChooser value={diaryMeal} onChange={flow.chooseMeal} />}
      scroll={isMeal}
      pinned={
        <Column gap="sm">
          <Row gap="sm" align="flex-start">
            <SearchField
              ref={field}
              query={query}
              onChange={search.changeQuery}
              onClear={() => field.current?.focus()}
            />
            <IconButton
              icon="barcode-outline"
              look="card"
              label="Scan barcode"
              onPress={() => {
                Keyboard.dismiss();
                flow.open('/food/scan');
              }}
            />
          </Row>
          {!list && <MealSoFar {...diaryMeal} />}
        </Column>
      }
      footer={
        isMeal && (
          <Inert when={isStale}>
            <Button
              label={`Add all · ${toCheck > 0 ? `${toCheck} to check first` : itemsKcalText(card.items)}`}
              aria-label="Add all"
              disabled={card.items.length === 0}
              onPress={addAll}
            />
          </Inert>
        )
      }
    >
      <Inert when={isStale} grow={!isMeal}>
        {isMeal ? (
          <FoundMeal search={search} logging={logging} card={card} />
        ) : (
          <SearchResults search={search} logging={logging} onOpen={open} onAdd={add} />
        )}
      </Inert>
    </Screen>
  );
}
