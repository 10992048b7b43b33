import { foodKey } from '@tracker/core/food/eatenFoods';
import type { MealRow } from '@tracker/core/food/mealRows';
import { HOW_MUCH, offerOfItem, type Offer } from '@tracker/core/food/offers';
import type { Href } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { HelpingFields } from '@/components/food/HelpingFields';
import { SearchStatus, SlowSearch } from '@/components/search/SearchStatus';
import { Button } from '@/components/ui/Button';
import { useShownOn } from '@/components/ui/FormScroll';
import { Column } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { useHelping } from '@/hooks/useHelping';
import { useLineReading, type ReadingContext } from '@/hooks/useLineReading';
import type { MealRows } from '@/hooks/useMealRows';
import { logTo } from '@/store/logFlow';
import { Inert } from './Inert';
import { OfferChoices } from './OfferChoices';
import { space } from '@/theme/tokens';

const SWAPS_SHOWN = 3;

export interface RowSurroundings {
  card: MealRows;
  context: ReadingContext;
  /** The card's screen, which manual entry comes back to. */
  screen: Href;
}

/** Unfolds under a row: its amount, and the foods that could take its place. */
export function RowEditor({ row, card, context, screen }: RowSurroundings & { row: MealRow }) {
  const { offer } = row;
  const [words, setWords] = useState(row.words);
  const retyped = useLineReading(words === row.words ? '' : words, context);
  const swapping = useShownOn(retyped.text);
  const parts = retyped.text.trim() ? retyped.parts : [row];
  const swaps = parts.flatMap(({ proposals }) =>
    proposals
      .filter(({ food, helping }) => food !== offer?.food || helping !== offer.helping)
      .slice(0, Math.ceil(SWAPS_SHOWN / parts.length)),
  );

  const settle = (chosen: Offer) => card.choose(row, chosen);
  const enterManually = () =>
    logTo({
      list: {
        title: 'Add to the meal',
        add: ([item]) => settle(offerOfItem(item!)),
        editor: screen,
      },
    }).open('/food/manual', { name: row.name });

  return (
    <Column>
      {offer && (
        <RowAmount
          key={foodKey(offer.food)}
          offer={offer}
          onChange={(changed) => card.change(row, { offer: changed })}
          onDone={settle}
        />
      )}
      <View ref={swapping} collapsable={false} style={{ gap: space.md }}>
        <TextField
          label={offer ? 'Swap for' : 'Other words for it'}
          icon="search"
          placeholder="Another food"
          hint={swaps.length > 0 ? undefined : 'Or give its calories: “stew 400 kcal”.'}
          value={words}
          onChangeText={setWords}
          autoFocus={!offer}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
        {!!retyped.text && <SearchStatus call={retyped.call} refusal={retyped.refusal} />}
        {retyped.call.isSlow && <SlowSearch call={retyped.call} />}
        {swaps.length > 0 && (
          <Inert when={retyped.isStale}>
            <OfferChoices offers={swaps} onChoose={settle} />
          </Inert>
        )}
      </View>
      <Button label="Enter it manually" look="text" compact onPress={enterManually} />
    </Column>
  );
}

interface RowAmountProps {
  offer: Offer;
  onChange: (offer: Offer) => void;
  onDone: (offer: Offer) => void;
}

/** The row follows each change. A quantity that cannot be saved leaves it asking. */
function RowAmount({ offer, onChange, onDone }: RowAmountProps) {
  const [opening] = useState(offer.helping);
  const amount = useHelping(offer.food, opening);
  const { helping, error } = amount;
  const measured = error ? { ...offer, question: HOW_MUCH } : { ...offer, helping, question: null };

  const typed = `${amount.text} ${helping.measure.label}`;
  const reported = useRef(typed);
  useEffect(() => {
    if (reported.current !== typed) onChange(measured);
    reported.current = typed;
  });

  const done = () => !error && onDone(measured);
  return (
    <>
      <HelpingFields food={offer.food} amount={amount} onSubmit={done} />
      {!!offer.question && !error && (
        <Button label="Looks right" icon="checkmark" look="wash" compact onPress={done} />
      )}
    </>
  );
}
