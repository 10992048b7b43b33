import { shiftDate, type LocalDate } from '@tracker/core/dates';
import type { Kind } from '@tracker/core/sync/kinds';
import { router, type Href } from 'expo-router';
import { useToday } from '@/hooks/useToday';
import { useHasRecords, useRecordsSince } from '@/store/records';

export interface Period {
  /** Consecutive, and ending today. */
  dates: LocalDate[];
}

/** A chart's records. They start a day early, which covers any time zone. */
export function usePeriod<K extends Kind>(kind: K, dates: LocalDate[]) {
  const since = shiftDate(useToday(), -dates.length);
  return { dates, records: useRecordsSince(kind, since), isLoaded: useHasRecords(kind, since) };
}

/** What an empty chart offers. */
export const opening = (label: string, href: Href) => ({
  label,
  onPress: () => router.navigate(href),
});
