import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { localDateOf } from '@/lib/localDate';

// The clock or the zone can change under a long timer.
const LONGEST_WAIT_MS = 60_000;

function watchDate(onChange: () => void) {
  let timer: ReturnType<typeof setTimeout>;
  const wait = () => {
    const untilMidnight = startOfDay(addDays(Date.now(), 1)).getTime() - Date.now();
    timer = setTimeout(
      () => {
        onChange();
        wait();
      },
      Math.min(untilMidnight, LONGEST_WAIT_MS),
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
