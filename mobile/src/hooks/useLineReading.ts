import { useQuery } from '@tanstack/react-query';
import type { Meal } from '@tracker/core/food/entries';
import type { KnownFoods } from '@tracker/core/food/knownFoods';
import { LONGEST_LINE, type Findings } from '@tracker/core/food/reader/reading';
import { readLine } from '@tracker/core/food/reader/readLine';
import { useLocales } from 'expo-localization';
import { useMemo, useState } from 'react';
import { api } from '@/lib/api';
import { fetchFindings } from '@/lib/lineFindings';
import { afterTypingPause } from '@/lib/typingPause';
import { useSyncStatus } from '@/store/sync';
import { SEARCH_CACHING, useSearchCall } from './useSearchCall';

const BRITISH_REGIONS = ['GB', 'IE'];

export interface ReadingContext {
  known: KnownFoods;
  meal?: Meal;
  /** Weights mean the raw or dry food. */
  recipe?: boolean;
}

/**
 * What typed text says was eaten. For a moment after each key the reading of the earlier text
 * stays, marked `isStale`. If the catalogue takes longer, the player's own foods answer alone.
 */
export function useLineReading(fieldText: string, { known, meal, recipe }: ReadingContext) {
  // A new line with nothing on it yet must not change the answer.
  const typed = fieldText.replace(/\n$/, '');
  const british = BRITISH_REGIONS.includes(useLocales()[0].regionCode ?? '');
  const offline = useSyncStatus((status) => status.offline);
  const queryKey = ['foodLine', typed, british, recipe];
  const query = useQuery({
    queryKey,
    queryFn: ({ signal }) =>
      afterTypingPause(signal, (sent) => fetchFindings(api, typed, { british, recipe }, sent)),
    enabled: typed.trim() !== '' && typed.length <= LONGEST_LINE,
    ...SEARCH_CACHING,
  });
  const call = useSearchCall(queryKey, query, query.refetch);

  const [{ text, findings }, show] = useState<{ text: string; findings?: Findings }>({ text: '' });
  const isWorthWaiting = call.isAwaited && !call.isSlow && !offline;
  if (!isWorthWaiting && (text !== typed || findings !== query.data)) {
    show({ text: typed, findings: query.data });
  }

  const reading = useMemo(
    () => readLine(text, { findings, known, meal, british, recipe }),
    [text, findings, known, meal, british, recipe],
  );
  return { ...reading, text, source: { text, findings, british }, isStale: text !== typed, call };
}
