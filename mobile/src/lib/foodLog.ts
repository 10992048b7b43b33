import type { FoodEntry, MealItem, MealSlot } from '@tracker/core/food/entries';
import { formatCount } from '@tracker/core/format';
import type { RecordInput } from '@tracker/core/sync/kinds';
import { showFailure, showToast } from '@/components/ui/Toast';
import { put, remove, saveRecords } from '@/store/records';
import { dayLabel } from './dayLabel';
import { haptics } from './haptics';
import { localDateOf } from './localDate';
import { newId } from './newId';
import type { Edit } from './sync/edits';

/** Says what was done, and offers the edits that take it back. */
const offerUndo = (message: string, undoing: Edit[]) =>
  showToast(message, {
    action: { label: 'Undo', onPress: () => void saveRecords(undoing).catch(showFailure) },
  });

/** Saves new entries, and `alongside` with them or not at all. One Undo removes the entries. */
export async function logEntries(entries: FoodEntry[], alongside: Edit[] = []) {
  const [first] = entries;
  if (!first) return;
  await saveRecords([...alongside, ...entries.map((entry) => put('foodEntry', entry))]);
  haptics.success();

  const today = localDateOf(Date.now());
  const what = entries.length === 1 ? first.name : formatCount(entries.length, 'food');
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

export async function deleteWithUndo<K extends 'foodEntry' | 'ownFood' | 'mealTemplate'>(
  kind: K,
  record: RecordInput<K> & { id: string; name: string },
) {
  await saveRecords([remove<'foodEntry' | 'ownFood' | 'mealTemplate'>(kind, { id: record.id })]);
  offerUndo(`${record.name} deleted`, [put(kind, record)]);
}
