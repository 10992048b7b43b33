import { keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { describeFailure } from '@/lib/failures';
import { searchCatalogue } from '@/lib/foodCatalogue';

/** A spinner sooner than this would flicker on every keystroke. */
const SLOW_MS = 400;
const FRESH_MS = 60_000;

/** The catalogue's answer to `terms`. The last answer stays up until the next one arrives. */
export function useCatalogueSearch(terms: string) {
  const client = useQueryClient();
  const queryKey = ['foodSearch', terms];
  const search = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => searchCatalogue(terms, pageParam, signal),
    initialPageParam: 1,
    getNextPageParam: ({ more }, pages) => (more ? pages.length + 1 : undefined),
    enabled: terms !== '',
    placeholderData: terms ? keepPreviousData : undefined,
    staleTime: FRESH_MS,
    refetchOnWindowFocus: false,
  });
  const { data, error, isFetching, isPending, isPlaceholderData, hasNextPage } = search;

  // A failure stays on screen through the next try, so that typing offline does not blink.
  const [failure, setFailure] = useState(error);
  if (!isFetching && failure !== error) setFailure(error);

  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    if (!isFetching) return;
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [isFetching]);

  const isUnanswered = terms !== '' && (isPending || isPlaceholderData);
  const wasCancelled = isUnanswered && !isFetching;
  const isOutdated = isPlaceholderData && (isSlow || wasCancelled || failure !== null);
  return {
    results: isOutdated ? undefined : data?.pages.flatMap((page) => page.results),
    /** The terms, once `results` are theirs and no longer the last search's. */
    answered: isUnanswered ? '' : terms,
    isSlow: isSlow && isFetching,
    wasCancelled,
    failure: failure && describeFailure(failure),
    cancel: () => void client.cancelQueries({ queryKey }),
    retry: () => void (search.isFetchNextPageError ? search.fetchNextPage() : search.refetch()),
    loadMore() {
      if (hasNextPage && !isFetching && !isUnanswered && !error) void search.fetchNextPage();
    },
  };
}

export type CatalogueSearch = ReturnType<typeof useCatalogueSearch>;
