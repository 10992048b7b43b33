import { BARCODE_MESSAGES, readBarcode } from '@tracker/core/food/barcode';
import { itemFor } from '@tracker/core/food/helpings';
import { foodKey } from '@tracker/core/food/knownFoods';
import type { Listing } from '@tracker/core/food/offers';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, StyleSheet, type FlatList, type TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFoodSearch } from '@/hooks/useFoodSearch';
import { useLogFlow } from '@/hooks/useLogFlow';
import { useToday } from '@/hooks/useToday';
import { dayLabel } from '@/lib/dayLabel';
import { selectAllText } from '@/lib/selectAllText';
import { showFailure } from '@/store/toast';
import { space } from '@/theme/tokens';
import { AddedMark } from './AddedMark';
import { FoodCard } from './FoodCard';
import { MealChooser } from './MealChooser';
import { SearchField } from './SearchField';
import { SearchStatus, SlowSearch } from './SearchStatus';

const GROUP_TITLES = { recent: 'Recent', yours: 'Your foods', catalogue: 'All foods' };
const CANNOT_MEASURE = 'This food cannot be measured the way you typed. Choose its amount here.';

export function FoodSearch() {
  const { q } = useLocalSearchParams<{ q?: string }>();
  const { flow, diaryMeal, list, justSaved } = useLogFlow();
  const { query, changeQuery, terms, listings, catalogue } = useFoodSearch(diaryMeal.meal, q);
  const today = useToday();
  const isInFront = useIsFocused();
  const field = useRef<TextInput>(null);
  const results = useRef<FlatList<Listing>>(null);
  const [arrivedAt] = useState(Date.now);

  useEffect(() => results.current?.scrollToOffset({ offset: 0, animated: false }), [terms]);

  // "Save and add more" comes back with the item that it saved.
  const readyForNext = useEffectEvent(() => field.current && selectAllText(field.current, query));
  useEffect(() => {
    if (justSaved && isInFront) readyForNext();
  }, [justSaved, isInFront]);

  function open(listing: Listing) {
    Keyboard.dismiss();
    const question = listing.needsAmount ? CANNOT_MEASURE : undefined;
    flow.openPicker({ ...listing, question, from: 'search' });
  }

  function add(listing: Listing) {
    if (query && field.current) selectAllText(field.current, query);
    flow.log([itemFor(listing.food, listing.helping)]).then(list && flow.finish, showFailure);
  }

  const code = readBarcode(terms);
  function enterManually() {
    const typed: Record<string, string> =
      'keys' in code ? { barcode: terms } : { name: /\p{L}/u.test(terms) ? terms : '' };
    flow.open('/food/manual', typed);
  }

  const titleOf = ({ group }: Listing) =>
    group === 'usual' ? `Usual at ${diaryMeal.meal}` : GROUP_TITLES[group];
  const manualEntry = { label: 'Enter it manually', onPress: enterManually };

  return (
    <Screen
      title={list?.title ?? 'Add food'}
      subtitle={diaryMeal.date === today ? undefined : dayLabel(diaryMeal.date, today)}
      action={!list && <MealChooser value={diaryMeal} onChange={flow.chooseMeal} />}
      scroll={false}
      pinned={
        <Row gap="sm">
          <SearchField
            ref={field}
            grow
            query={query}
            onChange={changeQuery}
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
      }
    >
      <ScreenList
        ref={results}
        testID={`results for ${catalogue.answered}`}
        data={listings}
        keyExtractor={({ food }) => foodKey(food)}
        initialNumToRender={10}
        onScrollBeginDrag={Keyboard.dismiss}
        onEndReached={catalogue.loadMore}
        onEndReachedThreshold={0.5}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Column gap="none" style={styles.header}>
            <SearchStatus search={catalogue} />
            <Row gap="none" wrap>
              {/* The spinner takes the heading's place, so that the rows below stay put. */}
              {catalogue.isSlow ? (
                <SlowSearch search={catalogue} />
              ) : (
                <Text variant="overline" tone="muted" style={styles.grow}>
                  {listings[0] && titleOf(listings[0])}
                </Text>
              )}
              {!terms && !list && (
                <Button
                  label="Templates"
                  look="text"
                  compact
                  onPress={() => flow.open('/templates')}
                />
              )}
              <Button label="Manual entry" look="text" compact onPress={enterManually} />
            </Row>
          </Column>
        }
        renderItem={({ item: listing, index }) => (
          <>
            {index > 0 && listings[index - 1]?.group !== listing.group && (
              <Text variant="overline" tone="muted" style={styles.group}>
                {titleOf(listing)}
              </Text>
            )}
            <FoodCard
              offer={listing}
              // Behind the serving picker, a mark would only hold up the diary.
              mark={
                isInFront && (
                  <AddedMark food={foodKey(listing.food)} since={arrivedAt} {...diaryMeal} />
                )
              }
              onOpen={() => open(listing)}
              onAdd={() => add(listing)}
            />
          </>
        )}
        ListEmptyComponent={
          !terms ? (
            <EmptyState
              icon="restaurant-outline"
              title="What did you eat?"
              help="Type a food, with an amount if you like: “banana”, “2 eggs”, “150g rice”. What you log will wait here for next time."
            />
          ) : catalogue.results && !catalogue.isSlow ? (
            <EmptyState
              icon="search"
              title="No food found"
              help={
                code.kind === 'product' || code.kind === 'invalid'
                  ? 'Try other words, or type it in once and it is yours from then on.'
                  : BARCODE_MESSAGES[code.kind]
              }
              action={code.kind === 'wrongCheckDigit' ? undefined : manualEntry}
            />
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 0 },
  header: { marginBottom: -space.sm },
  grow: { flexGrow: 1 },
  group: { paddingTop: space.sm, paddingBottom: space.md },
});
