import { shiftDate, type LocalDate } from '@tracker/core/dates';
import { PILES_UP, type Kind, type SmallKind } from '@tracker/core/sync/kinds';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { RecordsByKind, Saved } from '@/lib/sync/overlay';
import { RecordIndex, type Fold, type Records } from '@/lib/sync/recordIndex';
import { covers, LAST_DATE } from '@/lib/sync/spans';
import { device, useDevice } from './device';
import { showFailure } from './toast';

export { draft, put, remove } from '@/lib/sync/edits';
export type { Fold, Saved };

/** Saves all of the edits or none. It rejects if nothing was saved: show `describeFailure`. */
export const saveRecords = device.save;

/** Brings in the food entries of the last months, and the latest of each food ever logged. */
export const recallLoggedFoods = async () => device.history()?.recallLoggedFoods();

const NONE = new RecordIndex<never>().view();

const ofKind = <K extends Kind>(records: RecordsByKind, kind: K) =>
  (records[kind] ?? NONE) as Records<Saved<K>>;

/** The records of one kind that are in memory, by key. For event handlers; screens use the hooks. */
export const recordsOf = <K extends Kind>(kind: K) => ofKind(device.store.getState().records, kind);

/** Of a kind that piles up, the recent records and whichever older ones have been read. */
export const useInMemory = <K extends Kind>(kind: K) =>
  useDevice((state) => ofKind(state.records, kind));

/** Whether the phone's records of these dates are in memory. If not, it has them read. */
function useRecall(kind: Kind, from: LocalDate, to = LAST_DATE) {
  const isInMemory = useDevice(
    ({ recentFrom, recalled }) =>
      !PILES_UP[kind] ||
      from >= recentFrom ||
      recalled.some((span) => covers(span, { kind, from, to })),
  );
  useEffect(() => {
    if (!isInMemory) device.history()?.recall({ kind, from, to }).catch(showFailure);
  }, [isInMemory, kind, from, to]);
  return isInMemory;
}

// The neighbours come too, so that the next day turned to is there already.
const useRecallAround = (kind: Kind, date: LocalDate) =>
  useRecall(kind, shiftDate(date, -2), shiftDate(date, 2));

/** Whether all records of a kind since a date are here. Until then a total would be wrong. */
export function useHasRecords(kind: Kind, from: LocalDate) {
  const hasPulled = useDevice((state) => state.hasPulled);
  return useRecall(kind, from) && hasPulled;
}

/** All records of one kind, by key. */
export const useRecords = <K extends SmallKind>(kind: K) => useInMemory(kind);

type Derive<K extends Kind, Value> = (records: Records<Saved<K>>) => Value;

/** A selector that derives its value once per change, however many components use it. */
function oncePerChange<K extends Kind, Value>(kind: K, derive: Derive<K, Value>) {
  const derived = new WeakMap<object, Value>();
  return (state: { records: RecordsByKind }) => {
    const records = ofKind(state.records, kind);
    if (!derived.has(records)) derived.set(records, derive(records));
    return derived.get(records) as Value;
  };
}

/** Makes a hook that derives a value from all records of one kind. */
export function derivedFrom<K extends SmallKind, Value>(kind: K, derive: Derive<K, Value>) {
  const select = oncePerChange(kind, derive);
  return function useDerived() {
    return useDevice(select);
  };
}

/** The records of one kind from a date on, in no set order. */
export function useRecordsSince<K extends Kind>(kind: K, from: LocalDate) {
  useRecall(kind, from);
  return useInMemory(kind).since(from);
}

/** All records of one kind, in no set order. */
export const useRecordList = <K extends SmallKind>(kind: K) => useRecords(kind).since('');

/** A day's records of one kind, or those of them that are `wanted`, in the order they were logged. */
export function useRecordsOn<K extends Kind>(
  kind: K,
  date: LocalDate,
  wanted: (record: Saved<K>) => boolean = () => true,
) {
  useRecallAround(kind, date);
  return useDevice(useShallow((state) => ofKind(state.records, kind).on(date).filter(wanted)));
}

const XP_BY_REF: Fold<Saved<'xpEvent'>, Map<string, number>> = {
  start: () => new Map(),
  add: (earned, { refId, amount }) => earned.set(refId, (earned.get(refId) ?? 0) + amount),
  remove: (earned, { refId, amount }) => earned.set(refId, (earned.get(refId) ?? 0) - amount),
};

const selectXpByRef = oncePerChange('xpEvent', (events) => ({
  get: (refId: string) => events.folded(XP_BY_REF).get(refId),
}));

/** Net XP by the `refId` that earned it, for the records that were made around `createdAt`. */
export function useXpByRef(createdAt: string) {
  useRecallAround('xpEvent', createdAt.slice(0, 10));
  return useDevice(selectXpByRef);
}

export const useDraft = <Value>(name: string) =>
  useDevice((state) => (state.drafts[name] ?? null) as Value | null);
