import type { FoodEntry, MealItem, MealSlot } from '@tracker/core/food/entries';
import { formatCount } from '@tracker/core/format';
import { put, remove, saveRecords } from './records';
import { dayLabel } from '@/lib/dayLabel';
import { haptics } from '@/lib/haptics';
import { localDateOf } from '@/lib/localDate';
import { newId } from '@/lib/newId';
import type { Edit } from '@/lib/sync/edits';
import { offerUndo } from './undo';

/** A toast has room for about forty characters of a name. */
const LONG_NAME = /^(.{36}).{5,}$/u;

/** Saves new entries, and `alongside` with them or not at all. One Undo removes the entries. */
export async function logEntries(entries: FoodEntry[], alongside: Edit[] = []) {
  const [first] = entries;
  if (!first) return;
  await saveRecords([...alongside, ...entries.map((entry) => put('foodEntry', entry))]);
  haptics.success();

  const today = localDateOf(Date.now());
  const what =
    entries.length === 1
      ? first.name.replace(LONG_NAME, '$1…')
      : formatCount(entries.length, 'food');
  const day = first.date === today ? '' : ` · ${dayLabel(first.date, today)}`;
  offerUndo(
    `${what} added to ${first.meal}${day}`,
    entries.map(({ id }) => remove('foodEntry', { id })),
  );
}

export async function logItems(items: readonly MealItem[], slot: MealSlot, alongside?: Edit[]) {
  const entries = items.map((item) => ({ ...item, ...slot, id: newId() }));
  await logEntries(entries, alongside);
  return entries;
}
