import type { LocalDate } from '@tracker/core/dates';
import type { Meal } from '@tracker/core/food/entries';
import { create } from 'zustand';
import { localDateNow } from '@/lib/localDate';
import { useRecordsOn, type Saved } from './records';
import { onSignedOut } from './session';

export type SavedEntry = Saved<'foodEntry'>;

interface DiaryView {
  /** Null follows today, also across midnight. */
  date: LocalDate | null;
  /** A save turned the diary here, as "last night" does. The next food is still for today. */
  isPassing: boolean;
  /** The entry just saved, which the diary scrolls to. */
  arrival: string | null;
}

export const useDiaryView = create<DiaryView>(() => ({
  date: null,
  isPassing: false,
  arrival: null,
}));
onSignedOut(() => useDiaryView.setState(useDiaryView.getInitialState()));

export function turnDiaryTo(day: LocalDate, arrival: string | null = null) {
  const date = day === localDateNow() ? null : day;
  useDiaryView.setState((view) => ({
    date,
    arrival,
    isPassing: arrival !== null && (view.isPassing || view.date !== date),
  }));
}

export const useEntries = (date: LocalDate, wanted?: (entry: SavedEntry) => boolean) =>
  useRecordsOn('foodEntry', date, wanted);

export const useMealEntries = (date: LocalDate, meal: Meal) =>
  useEntries(date, (entry) => entry.meal === meal);
