import type { MealItem } from '@tracker/core/food/entries';
import {
  changesWithin,
  isUnsettled,
  itemsOfRows,
  withChanges,
  type MealRow,
  type RowChange,
  type RowChanges,
} from '@tracker/core/food/mealRows';
import { HOW_MUCH, type Offer } from '@tracker/core/food/offers';
import { useEffect, useState } from 'react';

const NO_CHANGES: RowChanges = new Map();

/** The rows that `text` was read as, with what the player swaps, re-measures and removes. */
export function useMealRows(read: readonly MealRow[], text: string, initial = NO_CHANGES) {
  const [everyChange, setChanges] = useState(initial);
  const changes = changesWithin(text, everyChange);
  if (changes !== everyChange) setChanges(changes);
  const rows = withChanges(read, changes);
  const unsettled = rows.filter(isUnsettled);

  const [openKey, setOpenKey] = useState<string>();
  const [asking, setAsking] = useState<{ answer: (items: MealItem[] | null) => void }>();

  // A late answer from the catalogue can end the questions with rows that nobody has seen.
  if (asking && unsettled.length === 0) setAsking(undefined);
  useEffect(() => () => asking?.answer(null), [asking]);

  function change({ key, words }: MealRow, made: RowChange) {
    const after = (before: RowChanges) =>
      new Map(before).set(key, { ...before.get(key), ...made, words });
    setChanges(after);
    const next = withChanges(read, after(changes));
    if (!next.some(isUnsettled)) asking?.answer(itemsOfRows(next));
  }

  /** Takes an offer as it is shown, which settles its row unless it came with no amount. */
  function choose(row: MealRow, offer: Offer) {
    const { isPlaceholder } = offer.helping;
    change(row, { offer: { ...offer, question: isPlaceholder ? HOW_MUCH : null } });
    setOpenKey(isPlaceholder ? row.key : undefined);
    if (isPlaceholder) setAsking(undefined);
  }

  return {
    rows,
    changes,
    unsettled,
    items: itemsOfRows(rows),
    change,
    choose,
    /** The row whose amount and alternatives are unfolded. */
    openKey,
    setOpenKey,
    /** The items to save, once every open question is answered. Null if the player backs out. */
    settle: () =>
      new Promise<MealItem[] | null>((answer) =>
        unsettled.length > 0 ? setAsking({ answer }) : answer(itemsOfRows(rows)),
      ),
    asked: asking && unsettled[0],
    stopAsking: () => setAsking(undefined),
  };
}

export type MealRows = ReturnType<typeof useMealRows>;
