import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { localDateOf } from '@/lib/localDate';

const MINUTE_MS = 60_000;

// The clock or the zone can change under a long timer, and every midnight starts a minute.
function watchDate(onChange: () => void) {
  let timer: ReturnType<typeof setTimeout>;
  const wait = () => {
    timer = setTimeout(
      () => {
        onChange();
        wait();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  };
  wait();
  const returning = AppState.addEventListener('change', onChange);
  return () => {
    clearTimeout(timer);
    returning.remove();
  };
}

const readDate = () => localDateOf(Date.now());

/** The phone's local date. It moves at midnight with the app open. */
export const useToday = () => useSyncExternalStore(watchDate, readDate);
