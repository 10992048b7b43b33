import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function that never changes and always calls the latest `handler`. For events only. */
export function useSteadyCallback<Args extends unknown[]>(handler: (...args: Args) => void) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
