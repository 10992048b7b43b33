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
    queryFn: async ({ pageParam, signal }) => ({
      ...(await searchCatalogue(terms, pageParam, signal)),
      terms,
    }),
    initialPageParam: 1,
    getNextPageParam: ({ more }, pages) => (more ? pages.length + 1 : undefined),
    enabled: terms !== '',
    placeholderData: terms ? keepPreviousData : undefined,
    staleTime: FRESH_MS,
    refetchOnWindowFocus: false,
  });
  const { data, error, isFetching, hasNextPage } = search;

  // A failure stays on screen through the next try, so that typing offline does not blink.
  const [failure, setFailure] = useState(error);
  if (!isFetching && failure !== error) setFailure(error);

  const [isSlow, setSlow] = useState(false);
  if (isSlow && !isFetching) setSlow(false);
  useEffect(() => {
    if (!isFetching) return;
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, [isFetching, terms]);

  const answered = data?.pages[0]?.terms ?? '';
  const isUnanswered = terms !== '' && answered !== terms;
  const wasCancelled = isUnanswered && !isFetching && !error;
  // On a slow line the answer to "chick" can stand in for "chicken", but not for "rice".
  const isUnrelated = !terms.startsWith(answered) && !answered.startsWith(terms);
  const isOutdated = isUnanswered && ((isSlow && isUnrelated) || wasCancelled || failure !== null);
  return {
    results: isOutdated ? undefined : data?.pages.flatMap((page) => page.results),
    /** The terms that `results` are for. */
    answered,
    isSlow,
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
