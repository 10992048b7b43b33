import { useEffect } from 'react';

const PAUSE_MS = 150;

/* eslint-disable @typescript-eslint/no-require-imports -- import() would split the web bundle, and a missing piece cannot be fetched offline. */
const SLOW_TO_LOAD = [
  () => require('@/components/ui/SwipeToDelete'),
  () => require('@/components/ui/MonthCalendar'),
  () => require('@/components/charts/Marks'),
];

/** Runs the larger libraries' start-up code once Home is drawn, rather than under a later tap. */
export function useWarmScreens() {
  useEffect(() => {
    const timers = SLOW_TO_LOAD.map((load, index) => setTimeout(load, PAUSE_MS * (index + 1)));
    return () => timers.forEach(clearTimeout);
  }, []);
}
