import { BARCODE_MESSAGES, readBarcode } from '@tracker/core/food/barcode';
import { LONGEST_FOOD_NAME } from '@tracker/core/food/food';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, type FlatList } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ScreenList } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { FoodSearchState } from '@/hooks/useFoodSearch';
import type { useLogFlow } from '@/hooks/useLogFlow';
import { wordsNote } from '@/lib/offerText';
import type { Listing } from '@/lib/searchSections';
import { space } from '@/theme/tokens';
import { ListingRow, type ListingActions } from './ListingRow';
import { SearchStatus, SlowSearch } from './SearchStatus';

interface SearchResultsProps extends ListingActions {
  search: FoodSearchState;
  logging: ReturnType<typeof useLogFlow>;
}

/** The list of foods and meals: suggestions while the field is empty, then what its text finds. */
export function SearchResults({ search, logging, ...actions }: SearchResultsProps) {
  const { flow, diaryMeal, list } = logging;
  const { listings, call, name, answered, isBlank } = search;
  const code = readBarcode(answered);
  const [best] = search.offers;
  const sharedNote = best && wordsNote(best);
  const isPoorlyMatched =
    listings[0]?.result === best && !!best?.question && !!best.unmatched?.length;
  const scroller = useRef<FlatList<Listing>>(null);
  const [arrivedAt] = useState(Date.now);

  useEffect(() => scroller.current?.scrollToOffset({ offset: 0, animated: false }), [answered]);

  function enterManually() {
    const typedName = /\p{L}/u.test(name) && name.length <= LONGEST_FOOD_NAME ? name : '';
    flow.open('/food/manual', 'keys' in code ? { barcode: name } : { name: typedName });
  }
  const manualEntry = { label: 'Enter it manually', onPress: enterManually };

  return (
    <ScreenList
      ref={scroller}
      testID={`results for ${call.isAnswered ? answered : ''}`}
      data={listings}
      initialNumToRender={10}
      onScrollBeginDrag={Keyboard.dismiss}
      onEndReached={search.loadMore}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <Column gap="none" style={styles.header}>
          <SearchStatus call={call} refusal={search.refusal} />
          {call.isAnswered && isPoorlyMatched && (
            <Notice message="No food matches all of that." action={manualEntry} />
          )}
          <Row gap="none" wrap>
            <Column gap="none" grow style={styles.heading}>
              {/* The spinner takes the heading's place, so that the rows below stay put. */}
              {call.isSlow ? (
                <SlowSearch call={call} />
              ) : (
                <Text variant={sharedNote ? 'field' : 'overline'} tone="muted">
                  {sharedNote || listings[0]?.heading}
                </Text>
              )}
            </Column>
            {isBlank && !list && (
              <Button
                label="Templates"
                look="text"
                compact
                onPress={() => flow.open('/templates')}
              />
            )}
            {search.isSeveralAsOne && (
              <Button label="Read as a meal" look="text" compact onPress={search.backToReading} />
            )}
            <Button label="Manual entry" look="text" compact onPress={enterManually} />
          </Row>
        </Column>
      }
      renderItem={({ item: listing, index }) => (
        <>
          {index > 0 && !!listing.heading && (
            <Text variant="overline" tone="muted" style={styles.section}>
              {listing.heading}
            </Text>
          )}
          <ListingRow {...{ listing, diaryMeal, arrivedAt, sharedNote }} {...actions} />
        </>
      )}
      ListFooterComponent={
        search.canSearchByName ? (
          <Button label="More results" look="text" compact onPress={search.searchByName} />
        ) : null
      }
      ListEmptyComponent={
        isBlank ? (
          <EmptyState
            icon="restaurant-outline"
            title="What did you eat?"
            help="Type or dictate one food or a whole meal: “150g rice”, “2 eggs, toast and a latte”. What you log will wait here for next time."
          />
        ) : search.refusal ? null : call.isAnswered ? (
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
        ) : call.failure ? (
          <EmptyState
            icon="cloud-offline-outline"
            title="Not among your foods"
            help="You can still log it by its calories: “stew 400 kcal”."
            action={manualEntry}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: 0 },
  header: { marginBottom: -space.sm },
  heading: { minWidth: '30%' },
  section: { paddingTop: space.sm, paddingBottom: space.md },
});
