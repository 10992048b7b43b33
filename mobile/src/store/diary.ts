import type { LocalDate } from '@tracker/core/dates';
import type { FoodEntry, Meal } from '@tracker/core/food/entries';
import { totalNutrients } from '@tracker/core/food/nutrients';
import { useDeferredValue, useMemo } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { returnToDiary } from '@/lib/frontScreen';
import { localDateOf } from '@/lib/localDate';
import { useDevice } from './device';
import { recordsOf, type Saved } from './records';
import { onSignedOut } from './session';

export type SavedEntry = Saved<'foodEntry'>;

interface DiaryView {
  /** Null follows today, also across midnight. */
  date: LocalDate | null;
  /** The entry just saved, which the diary scrolls to. */
  arrival: string | null;
}

export const useDiaryView = create<DiaryView>(() => ({ date: null, arrival: null }));
onSignedOut(() => useDiaryView.setState(useDiaryView.getInitialState()));

export const turnDiaryTo = (date: LocalDate, arrival: string | null = null) =>
  useDiaryView.setState({ date: date === localDateOf(Date.now()) ? null : date, arrival });

/** Leaves the logging screens for the diary, open at this entry. */
export function showInDiary(entry?: FoodEntry) {
  if (entry) turnDiaryTo(entry.date, entry.id);
  returnToDiary();
}

// Only the few days on screen are picked out, which is quicker than grouping years of entries.
const picked = new WeakMap<object, Map<LocalDate, SavedEntry[]>>();

function entriesOn(date: LocalDate) {
  const all = recordsOf('foodEntry');
  const days = picked.get(all) ?? new Map<LocalDate, SavedEntry[]>();
  picked.set(all, days);
  const day = days.get(date) ?? [];
  if (!days.has(date)) {
    all.forEach((entry) => entry.date === date && day.push(entry));
    day.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
    days.set(date, day);
  }
  return day;
}

/** A day's entries, or those of them that are `wanted`, in the order they were logged. */
export const useEntries = (date: LocalDate, wanted: (entry: SavedEntry) => boolean = () => true) =>
  useDevice(useShallow(() => entriesOn(date).filter(wanted)));

export const useMealEntries = (date: LocalDate, meal: Meal) =>
  useEntries(date, (entry) => entry.meal === meal);

/** Sums follow a frame behind, so that a new row is drawn first. */
export function useTotals(entries: SavedEntry[]) {
  const settled = useDeferredValue(entries);
  return useMemo(() => totalNutrients(settled), [settled]);
}
