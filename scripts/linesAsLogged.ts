import { eatenFoodsOf } from '@tracker/core/food/eatenFoods';
import { itemFor } from '@tracker/core/food/helpings';
import { KnownFoods } from '@tracker/core/food/knownFoods';
import { totalNutrients } from '@tracker/core/food/nutrients';
import { describeAmount } from '@tracker/core/food/portionLabels';
import { isPackaged } from '@tracker/core/food/reader/nameMatch';
import type { LinePart, LineReading, Proposal } from '@tracker/core/food/reader/reading';

export interface Item {
  name: string;
  brand: string | null;
  amount: string;
  kcal: number;
  carbs: number | null;
  packaged: boolean;
  asks: boolean;
  others?: Item[];
}

const TODAY = '2027-01-01';

function itemOf({ food, helping, question }: Proposal): Item {
  const item = itemFor(food, helping);
  const { kcal, carbs } = totalNutrients([item]);
  const named = { name: food.name, brand: food.brand ?? null, amount: describeAmount(item) };
  return { ...named, kcal, carbs, packaged: isPackaged(food), asks: question !== null };
}

/** The meal card shows words that match nothing as a row to settle. */
const unmatched = ({ words }: LinePart): Item => ({
  ...{ name: words, brand: null, amount: 'no match' },
  ...{ kcal: 0, carbs: null, packaged: false, asks: true },
});

/** What the search screen offers for `line`, to a player who has logged the lines of `history`. */
export async function itemsFor(
  { line, history = [] }: { line: string; history?: string[] },
  read: (line: string, known: KnownFoods) => LineReading | Promise<LineReading>,
): Promise<Item[]> {
  const logged: Proposal[] = [];
  const readAfterLogged = (text: string) => {
    const entries = logged.map(({ food, helping }, at) => ({
      ...itemFor(food, helping),
      ...{ id: String(at), date: TODAY, meal: 'lunch' as const },
      createdAt: new Date(Date.parse(TODAY) + at).toISOString(),
    }));
    return read(text, new KnownFoods(eatenFoodsOf(entries), [], TODAY));
  };
  for (const earlier of history) {
    const { parts } = await readAfterLogged(earlier);
    logged.push(...parts.flatMap(({ proposals }) => proposals.slice(0, 1)));
  }

  const { parts } = await readAfterLogged(line);
  if (parts.every(({ proposals }) => proposals.length === 0)) return [];
  return parts.map((part) => {
    const [best, ...others] = part.proposals.map(itemOf);
    return { ...(best ?? unmatched(part)), others };
  });
}
