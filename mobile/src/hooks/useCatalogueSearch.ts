import { useInfiniteQuery } from '@tanstack/react-query';
import { searchCatalogue } from '@/lib/foodCatalogue';
import { SEARCH_CACHING, useSearchCall } from './useSearchCall';

/** The catalogue's foods for one name or barcode, a page at a time. Empty `terms` ask nothing. */
export function useCatalogueSearch(terms: string) {
  const queryKey = ['foodSearch', terms];
  const search = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => searchCatalogue(terms, pageParam, signal),
    initialPageParam: 1,
    getNextPageParam: ({ more }, pages) => (more ? pages.length + 1 : undefined),
    enabled: terms !== '',
    ...SEARCH_CACHING,
  });
  const { data, error, isFetching, hasNextPage, isFetchNextPageError, fetchNextPage } = search;
  return {
    call: useSearchCall(queryKey, search, isFetchNextPageError ? fetchNextPage : search.refetch),
    results: data?.pages.flatMap((page) => page.results) ?? [],
    loadMore() {
      if (hasNextPage && !isFetching && !error) void fetchNextPage();
    },
  };
}
