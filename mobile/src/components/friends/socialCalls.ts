import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { api } from '@/lib/api';
import { queryClient } from '@/lib/queryClient';
import { showFailure } from '@/store/toast';

const SOCIAL = 'friends';

const read = async <Answer>(path: string, params: object, signal: AbortSignal) =>
  (await api.get<Answer>(path, { params, signal })).data;

/** Reads again whenever its screen comes back to the front. */
export const useSocialRead = <Answer>(path: string, params: object = {}) =>
  useQuery({
    queryKey: [SOCIAL, path, params],
    queryFn: ({ signal }) => read<Answer>(path, params, signal),
    subscribed: useIsFocused(),
  });

/** `nextOf` gives the parameters of the page after the last, or null at the end. */
export function useSocialPages<Page>(
  path: string,
  params: object,
  nextOf: (last: Page, count: number) => object | null,
) {
  const query = useInfiniteQuery({
    queryKey: [SOCIAL, path, params],
    queryFn: ({ pageParam, signal }) => read<Page>(path, { ...params, ...pageParam }, signal),
    initialPageParam: {} as object,
    getNextPageParam: (last, pages) => nextOf(last, pages.length),
    subscribed: useIsFocused(),
  });
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  };
  return { query, loadMore };
}

const refreshSocial = () => queryClient.invalidateQueries({ queryKey: [SOCIAL] });

/** A button's props for one call. A refusal shows its reason and is not retried. */
export function useSocialAction(call: () => Promise<unknown>) {
  const { mutate, isPending } = useMutation({
    mutationFn: call,
    onError: showFailure,
    onSettled: refreshSocial,
  });
  return { busy: isPending, onPress: () => mutate() };
}

export const openPlayer = (id: string) => router.push({ pathname: '/player/[id]', params: { id } });
