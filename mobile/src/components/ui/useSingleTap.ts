import { useId, useRef, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { showFailure } from '@/store/toast';
import { MIN_TARGET } from '@/theme/tokens';

/** From lift to lift: a pause of up to 450 ms, and the time that the finger is down. */
const DOUBLE_TAP_MS = 600;
/** How far a thumb strays between two taps that it did not aim apart. */
const STRAY = 24;

interface Tap {
  control: string;
  repeatable: boolean;
  x: number;
  y: number;
  at: number;
}

let lastTap: Tap | undefined;

/** Where and when a finger lifted. A keyboard or a screen reader presses from no place. */
function touchOf(event?: GestureResponderEvent) {
  if (!event?.nativeEvent.pageX) return undefined;
  const { pageX: x, pageY: y, timestamp = event.timeStamp } = event.nativeEvent;
  // The touch's own time, since a busy app hears of it late.
  return { x, y, at: timestamp };
}

function isSecondTap(tap: Tap, first: Tap, hasJustAppeared: boolean) {
  if (tap.at - first.at > DOUBLE_TAP_MS || (tap.repeatable && first.repeatable)) return false;
  const distance = Math.hypot(tap.x - first.x, tap.y - first.y);
  return tap.control === first.control || distance < (hasJustAppeared ? MIN_TARGET : STRAY);
}

function countTap(tap: Tap, appearedAfter: Tap | undefined) {
  if (lastTap && isSecondTap(tap, lastTap, appearedAfter === lastTap)) return false;
  lastTap = tap;
  return true;
}

/**
 * Makes a double tap one tap. The second is dropped whatever it lands on: the same control, or
 * one that the first tap put under the finger. An action that returns a promise also runs one at a
 * time, and its failure is shown.
 */
export function useSingleTap(action: () => unknown, repeatable = false) {
  const control = useId();
  const [appearedAfter] = useState(() => lastTap);
  const isRunning = useRef(false);

  return (event?: GestureResponderEvent) => {
    const touch = touchOf(event);
    if (touch && !countTap({ ...touch, control, repeatable }, appearedAfter)) return;
    if (isRunning.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    isRunning.current = !repeatable;
    void result.catch(showFailure).finally(() => (isRunning.current = false));
  };
}
