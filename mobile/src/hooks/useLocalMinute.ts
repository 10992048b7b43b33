import { useSyncExternalStore } from 'react';
import { localMinuteOf } from '@/lib/localDate';

export const localMinuteNow = () => localMinuteOf(Date.now());

// Looking often, rather than waiting for the minute, follows a changed clock or zone and a wake-up.
function watchClock(onChange: () => void) {
  const timer = setInterval(onChange, 2000);
  return () => clearInterval(timer);
}

export const useLocalMinute = () => useSyncExternalStore(watchClock, localMinuteNow);
