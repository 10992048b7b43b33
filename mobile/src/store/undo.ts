import type { KeyOf, RecordInput, WritableKind } from '@tracker/core/sync/kinds';
import type { Edit } from '@/lib/sync/edits';
import { device } from './device';
import { put, remove, saveRecords } from './records';
import { showToast } from './toast';

/** Offers to take back what was just saved, for as long as nothing else has changed it. */
export function offerUndo(message: string, undoing: Edit[]) {
  const edits = device.asUndo(undoing);
  showToast(message, {
    action: { label: 'Undo', onPress: () => saveRecords(edits) },
  });
}

export async function deleteWithUndo<K extends WritableKind>(
  kind: K,
  record: RecordInput<K> & KeyOf<K>,
  name: string,
) {
  await saveRecords([remove(kind, record)]);
  offerUndo(`${name} deleted`, [put(kind, record)]);
}
