import type { LocalMinute } from '@tracker/core/reminders/schedule';
import { format } from 'date-fns/format';
import { useSyncExternalStore } from 'react';

export const localMinuteNow = (): LocalMinute => format(Date.now(), "yyyy-MM-dd'T'HH:mm");

// Looking often, rather than waiting for the minute, follows a changed clock or zone and a wake-up.
function watchClock(onChange: () => void) {
  const timer = setInterval(onChange, 2000);
  return () => clearInterval(timer);
}

export const useLocalMinute = () => useSyncExternalStore(watchClock, localMinuteNow);
