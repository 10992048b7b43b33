import { AppState } from 'react-native';

// Looking often, rather than waiting for the minute, follows a changed clock or zone.
const LOOK_EVERY_MS = 2000;

const watchers = new Set<() => void>();
const tellAll = () => watchers.forEach((look) => look());
let timer: ReturnType<typeof setInterval> | undefined;

AppState.addEventListener('change', tellAll);

/** Calls `look` whenever the time may have moved, on one timer for all. Returns its undoing. */
export function watchClock(look: () => void) {
  if (watchers.size === 0) timer = setInterval(tellAll, LOOK_EVERY_MS);
  watchers.add(look);
  return () => {
    watchers.delete(look);
    if (watchers.size === 0) clearInterval(timer);
  };
}
