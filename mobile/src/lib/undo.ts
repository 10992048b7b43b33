import type { KeyOf, RecordInput, WritableKind } from '@tracker/core/sync/kinds';
import { showFailure, showToast } from '@/components/ui/Toast';
import { put, remove, saveRecords } from '@/store/records';
import type { Edit } from './sync/edits';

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
