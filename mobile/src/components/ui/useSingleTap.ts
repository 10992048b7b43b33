import { useRef, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { showFailure } from '@/store/toast';
import { MIN_TARGET } from '@/theme/tokens';

/** From lift to lift: a pause of up to 450 ms, and the time that the finger is down. */
const DOUBLE_TAP_MS = 600;
/** The least time in which a player reads a control and taps it. */
const GLANCE_MS = 400;
/** A longer delay may span a sleep, through which the screen's clock stands still. */
const SLOWEST_ANSWER_MS = 5000;
/** How far a thumb strays between two taps that it did not aim apart. */
const STRAY = 24;

interface Control {
  /** The tap that made it appear, and how long that took. */
  broughtBy: Tap | undefined;
  delay: number;
}

interface Tap {
  control: Control;
  repeatable: boolean;
  x: number;
  y: number;
  /** On the screen's own clock, since a busy app hears of a touch late. */
  at: number;
  heardAt: number;
}

let lastTap: Tap | undefined;

function newControl(): Control {
  const delay = performance.now() - (lastTap?.heardAt ?? 0);
  return { broughtBy: delay < SLOWEST_ANSWER_MS ? lastTap : undefined, delay };
}

function isSecondTap({ control, ...tap }: Tap, first: Tap) {
  if (tap.repeatable && first.repeatable) return false;
  const pause = tap.at - first.at;
  const distance = Math.hypot(tap.x - first.x, tap.y - first.y);
  return control.broughtBy === first
    ? pause < Math.max(DOUBLE_TAP_MS, control.delay + GLANCE_MS) && distance < MIN_TARGET
    : pause < DOUBLE_TAP_MS && (control === first.control || distance < STRAY);
}

function countTap(control: Control, repeatable: boolean, event?: GestureResponderEvent) {
  // A keyboard or a screen reader presses from no place.
  if (!event?.nativeEvent.pageX) return true;
  const { pageX: x, pageY: y, timestamp: at = event.timeStamp } = event.nativeEvent;
  const tap = { control, repeatable, x, y, at, heardAt: performance.now() };
  if (lastTap && isSecondTap(tap, lastTap)) return false;
  lastTap = tap;
  return true;
}

/**
 * Makes a double tap one tap. The second is dropped whatever it lands on: the same control, or
 * one that the first tap put under the finger. An action that returns a promise also runs one at a
 * time, `isBusy` meanwhile, and its failure is shown.
 */
export function useSingleTap(action: () => unknown, repeatable = false) {
  const [control] = useState(newControl);
  const [isBusy, setBusy] = useState(false);
  // A second tap can come before `isBusy` has been drawn.
  const isRunning = useRef(false);

  function setRunning(running: boolean) {
    isRunning.current = running;
    setBusy(running);
  }

  function tap(event?: GestureResponderEvent) {
    if (!countTap(control, repeatable, event) || isRunning.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    setRunning(!repeatable);
    return result.catch(showFailure).finally(() => setRunning(false));
  }

  return { tap, isBusy };
}
