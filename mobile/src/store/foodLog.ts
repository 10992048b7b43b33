import type { CodeToLookUp, DiaryMeal, MealItem } from '@tracker/core/food/entries';
import { describeAmount } from '@tracker/core/food/portionLabels';
import { formatCount } from '@tracker/core/format';
import { dotted } from '@tracker/core/text';
import { dayLabel } from '@/lib/dayLabel';
import { haptics } from '@/lib/haptics';
import { itemsKcalText } from '@/lib/itemText';
import { localDateNow } from '@/lib/localDate';
import { newId } from '@/lib/newId';
import type { Edit } from '@/lib/sync/edits';
import { waitingCode } from './codesToLookUp';
import { turnDiaryTo } from './diary';
import { put, remove, saveRecords } from './records';
import { offerUndo } from './undo';

/** A toast has room for about forty characters of a name. */
const LONG_NAME = /^(.{36}).{5,}$/u;

/** "Egg added to lunch · Yesterday · 2 eggs (100 g) · 143 kcal". */
function addedMessage(items: readonly MealItem[], { date, meal }: DiaryMeal) {
  const only = items.length === 1 ? items[0] : undefined;
  const what = only?.name.replace(LONG_NAME, '$1…') ?? formatCount(items.length, 'food');
  const today = localDateNow();
  const day = date !== today && dayLabel(date, today);
  const amount = only && describeAmount(only);
  return dotted(`${what} added to ${meal}`, day, amount, itemsKcalText(items));
}

export interface LogOptions {
  /** Saved with the items or not at all. Undo leaves these be. */
  alongside?: Edit[];
  /** The entries' ids, where saving again must not log again. */
  ids?: string[];
  /** The waiting code that these take the place of. One in the same meal is found unasked. */
  answers?: CodeToLookUp;
}

/** Saves new entries, all or none, and turns the diary to them. One Undo removes them. */
export async function logItems(
  items: readonly MealItem[],
  { date, meal }: DiaryMeal,
  { alongside = [], ids = [], answers }: LogOptions = {},
) {
  const entries = items.map((item, index) => ({ ...item, date, meal, id: ids[index] ?? newId() }));
  const waiting = items.flatMap(({ barcode }) => waitingCode(barcode, { date, meal }) ?? []);
  const answered = answers ? [answers] : [...new Set(waiting)];
  await saveRecords([
    ...alongside,
    ...entries.map((entry) => put('foodEntry', entry)),
    ...answered.map((code) => remove('codeToLookUp', code)),
  ]);
  turnDiaryTo(date, entries.at(-1)?.id);
  haptics.success();
  offerUndo(addedMessage(items, { date, meal }), [
    ...entries.map(({ id }) => remove('foodEntry', { id })),
    ...answered.map((code) => put('codeToLookUp', code)),
  ]);
}
