import type { MealItem } from './entries';
import { itemFor } from './helpings';
import { offerOfItem, type Offer } from './offers';
import type { LinePart } from './reader/reading';

/** One food of a meal or a dish that is being put together. */
export interface MealRow {
  key: string;
  /** As typed, and without the amount. Both are empty for a food that was saved before. */
  words: string;
  name: string;
  proposals: readonly Offer[];
  /** What would be saved. None where nothing matches the words. */
  offer?: Offer;
  isRemoved?: boolean;
}

/** What the player has done to a row. */
export type RowChange = Pick<MealRow, 'offer' | 'isRemoved'>;
export type RowChanges = ReadonlyMap<string, RowChange & Pick<MealRow, 'words'>>;

/** Keyed by their words, so that a change to a row outlasts typing elsewhere in the line. */
export function rowsOfParts(parts: readonly LinePart[]): MealRow[] {
  return parts.map((part, at) => {
    const repeats = parts.slice(0, at).filter(({ words }) => words === part.words).length;
    return { ...part, key: `typed ${repeats} ${part.words}`, offer: part.proposals[0] };
  });
}

export function rowsOfItems(id: string, items: readonly MealItem[]): MealRow[] {
  return items.map((item, at) => {
    const offer = offerOfItem(item);
    return { key: `saved ${at} ${id}`, words: '', name: '', proposals: [offer], offer };
  });
}

export const withChanges = (rows: readonly MealRow[], changes: RowChanges): MealRow[] =>
  rows.map((row) => ({ ...row, ...changes.get(row.key) }));

/** The changes whose words are still in `text`; the same map if that is all of them. */
export function changesWithin(text: string, changes: RowChanges): RowChanges {
  const kept = [...changes].filter(([, { words }]) => text.includes(words));
  return kept.length === changes.size ? changes : new Map(kept);
}

/** A guess, or words with no food: nothing is saved until the player has had their say. */
export const isUnsettled = ({ offer, isRemoved }: MealRow) =>
  !isRemoved && (!offer || Boolean(offer.question));

export const itemsOfRows = (rows: readonly MealRow[]) =>
  rows.flatMap(({ offer, isRemoved }) =>
    offer && !isRemoved ? itemFor(offer.food, offer.helping) : [],
  );
