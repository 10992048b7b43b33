import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { WAITS_MS } from '@tracker/core/waits';
import { useState } from 'react';
import { describeFailure } from '@/lib/failures';
import { useLasting } from './useLasting';

export const SEARCH_CACHING = { staleTime: 60_000, refetchOnWindowFocus: false };

interface Call {
  isEnabled: boolean;
  isFetching: boolean;
  data: unknown;
  error: Error | null;
}

/** How a call to the catalogue is going, as the player is told it. */
export function useSearchCall(queryKey: QueryKey, call: Call, retry: () => unknown) {
  const { isEnabled, isFetching, data, error } = call;
  const client = useQueryClient();

  // A failure stays on screen through the next try, so that typing offline does not blink.
  const [failure, setFailure] = useState(error);
  if (!isFetching && failure !== error) setFailure(error);

  const isSlow = useLasting(isFetching, WAITS_MS.slowSearch, JSON.stringify(queryKey));
  const isAnswered = data !== undefined;
  return {
    isAnswered,
    isAwaited: isFetching && !isAnswered && !failure,
    isSlow,
    wasCancelled: isEnabled && !isAnswered && !isFetching && !error,
    failure: failure && describeFailure(failure),
    cancel: () => void client.cancelQueries({ queryKey }),
    retry: () => void retry(),
  };
}

export type SearchCall = ReturnType<typeof useSearchCall>;
