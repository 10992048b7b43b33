import type { MealItem, MealSlot } from '@tracker/core/food/entries';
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

/** Logs the items, and saves `alongside` with them or not at all. One Undo removes the entries. */
export async function logItems(items: readonly MealItem[], slot: MealSlot, alongside: Edit[] = []) {
  const entries = items.map((item) => ({ ...item, ...slot, id: newId() }));
  await saveRecords([...alongside, ...entries.map((entry) => put('foodEntry', entry))]);
  haptics.success();

  const today = localDateOf(Date.now());
  const what = items.length === 1 ? items[0]?.name : formatCount(items.length, 'food');
  const day = slot.date === today ? '' : ` (${dayLabel(slot.date, today)})`;
  offerUndo(
    `${what} added to ${slot.meal}${day}`,
    entries.map(({ id }) => remove('foodEntry', { id })),
  );
  return entries;
}

export async function deleteWithUndo<K extends 'foodEntry' | 'ownFood' | 'mealTemplate'>(
  kind: K,
  record: RecordInput<K> & { id: string; name: string },
) {
  await saveRecords([remove<'foodEntry' | 'ownFood' | 'mealTemplate'>(kind, { id: record.id })]);
  offerUndo(`${record.name} deleted`, [put(kind, record)]);
}
