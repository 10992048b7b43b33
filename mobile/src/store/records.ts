import type { LocalDate } from '@tracker/core/dates';
import type { Kind } from '@tracker/core/sync/kinds';
import { useShallow } from 'zustand/react/shallow';
import type { RecordsByKind, Saved } from '@/lib/sync/overlay';
import { Shelf, type Records } from '@/lib/sync/shelf';
import { device, useDevice } from './device';

export { draft, put, remove } from '@/lib/sync/edits';
export type { Saved };

/** Saves all of the edits or none. It rejects if nothing was saved: show `describeFailure`. */
export const saveRecords = device.save;

const NONE = new Shelf<never>().view();

const ofKind = <K extends Kind>(records: RecordsByKind, kind: K) =>
  (records[kind] ?? NONE) as Records<Saved<K>>;

/** The player's records of one kind, by key. For event handlers; screens use the hooks. */
export const recordsOf = <K extends Kind>(kind: K) => ofKind(device.store.getState().records, kind);

export const useRecords = <K extends Kind>(kind: K) =>
  useDevice((state) => ofKind(state.records, kind));

/**
 * Makes a hook that derives a value from all records of one kind, once per change, however many
 * components use it.
 */
export function derivedFrom<K extends Kind, Value>(
  kind: K,
  derive: (records: Records<Saved<K>>) => Value,
) {
  const derived = new WeakMap<object, Value>();
  return function useDerived() {
    return useDevice((state) => {
      const records = ofKind(state.records, kind);
      if (!derived.has(records)) derived.set(records, derive(records));
      return derived.get(records) as Value;
    });
  };
}

const lists = new WeakMap<object, unknown>();

/** The player's records of one kind, in no set order. */
export const useRecordList = <K extends Kind>(kind: K) =>
  useDevice((state) => {
    const records = ofKind(state.records, kind);
    if (!lists.has(records)) lists.set(records, [...records.values()]);
    return lists.get(records) as readonly Saved<K>[];
  });

/** A day's records of one kind, or those of them that are `wanted`, in the order they were logged. */
export const useRecordsOn = <K extends Kind>(
  kind: K,
  date: LocalDate,
  wanted: (record: Saved<K>) => boolean = () => true,
) => useDevice(useShallow((state) => ofKind(state.records, kind).on(date).filter(wanted)));

/** Net XP by the `refId` that earned it, as the server has awarded it so far. */
export const useXpByRef = derivedFrom('xpEvent', (events) => {
  const earned = new Map<string, number>();
  for (const { refId, amount } of events.values()) {
    earned.set(refId, (earned.get(refId) ?? 0) + amount);
  }
  return earned;
});

export const useDraft = <Value>(name: string) =>
  useDevice((state) => (state.drafts[name] ?? null) as Value | null);
