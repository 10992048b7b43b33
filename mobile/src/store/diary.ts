import type { LocalDate } from '@tracker/core/dates';
import type { Meal } from '@tracker/core/food/entries';
import { create } from 'zustand';
import { localDateOf } from '@/lib/localDate';
import { useRecordsOn, type Saved } from './records';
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

export const useEntries = (date: LocalDate, wanted?: (entry: SavedEntry) => boolean) =>
  useRecordsOn('foodEntry', date, wanted);

export const useMealEntries = (date: LocalDate, meal: Meal) =>
  useEntries(date, (entry) => entry.meal === meal);
