import type { KeyOf, RecordInput, WritableKind } from '@tracker/core/sync/kinds';

export interface RecordEdit {
  op: 'put' | 'delete';
  kind: WritableKind;
  record: object;
  /** The write that this takes back. It is saved only while that is the record's last. */
  undoes?: { id: string | null; at: string };
}

export type Edit = RecordEdit | { op: 'draft'; name: string; value: unknown };

export const put = <K extends WritableKind>(kind: K, record: RecordInput<K>): Edit => ({
  op: 'put',
  kind,
  record,
});

export const remove = <K extends WritableKind>(kind: K, key: KeyOf<K>): Edit => ({
  op: 'delete',
  kind,
  record: key,
});

/** Unfinished work, such as a running workout, that stays on this phone. Null clears it. */
export const draft = (name: string, value: unknown): Edit => ({ op: 'draft', name, value });
