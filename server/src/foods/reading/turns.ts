import { setImmediate as nextTurn } from 'node:timers/promises';

const LONGEST_TURN_MS = 25;

/** Gives a function to await between steps of work. After a long run it lets other calls in. */
export function turnTaker() {
  let since = performance.now();
  return async () => {
    if (performance.now() - since < LONGEST_TURN_MS) return;
    // The first comes before Node next reads its sockets.
    await nextTurn();
    await nextTurn();
    since = performance.now();
  };
}
