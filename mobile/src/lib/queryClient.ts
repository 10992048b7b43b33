import { QueryClient } from '@tanstack/react-query';

// Offline, a call fails at once and the screen says so, rather than waiting behind a spinner.
const failAtOnce = { networkMode: 'always', retry: false } as const;

/** Holds what only the server has. The player's own records are in the record store. */
export const queryClient = new QueryClient({
  defaultOptions: { queries: { ...failAtOnce, refetchOnReconnect: true }, mutations: failAtOnce },
});
