import type { KeyOf, RecordInput, WritableKind } from '@tracker/core/sync/kinds';
import type { Edit } from '@/lib/sync/edits';
import { put, remove, saveRecords } from './records';
import { showFailure, showToast } from './toast';

export const offerUndo = (message: string, undoing: Edit[]) =>
  showToast(message, {
    action: { label: 'Undo', onPress: () => void saveRecords(undoing).catch(showFailure) },
  });

export async function deleteWithUndo<K extends WritableKind>(
  kind: K,
  record: RecordInput<K> & KeyOf<K>,
  name: string,
) {
  await saveRecords([remove(kind, record)]);
  offerUndo(`${name} deleted`, [put(kind, record)]);
}
