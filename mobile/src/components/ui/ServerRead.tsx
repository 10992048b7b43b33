import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { describeFailure, isUnreachable, NEEDS_CONNECTION } from '@/lib/failures';
import { syncNow, useSyncStatus } from '@/store/sync';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

interface ServerReadProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & {
    refetch: () => unknown;
  };
  children: (data: Data) => ReactNode;
}

/** Shows what only the server has, or why it cannot. Takes a plain or an infinite query. */
export function ServerRead<Data>({ query, children }: ServerReadProps<Data>) {
  const { data, error, isFetching, refetch } = query;
  const offline = useSyncStatus((status) => status.offline);
  const retry = { label: 'Try again', onPress: () => void Promise.all([refetch(), syncNow()]) };
  if (offline || (!isFetching && isUnreachable(error))) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={NEEDS_CONNECTION}
        help="This comes from the server. Connect to the internet and try again."
        action={retry}
      />
    );
  }
  if (error && !isFetching) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        hue="bad"
        title="Could not load this"
        help={describeFailure(error)}
        action={retry}
      />
    );
  }
  return data === undefined ? <Spinner /> : children(data);
}
