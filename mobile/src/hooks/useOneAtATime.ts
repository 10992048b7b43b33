import { useRef } from 'react';
import { showFailure } from '@/store/toast';

/** Runs a save unless one is under way, so a double tap logs once. A failure is shown. */
export function useOneAtATime() {
  const isRunning = useRef(false);
  return (save: () => Promise<unknown>) => {
    if (isRunning.current) return;
    isRunning.current = true;
    void save()
      .catch(showFailure)
      .finally(() => (isRunning.current = false));
  };
}
