import type { Page } from '@playwright/test';
import { WAITS_MS } from '@tracker/core/waits';
import { holdWaits } from './holdWaits';
import { shiftClock } from './shiftClock';

/**
 * A script clicks sooner than anyone could have read the screen, which the app takes for a double
 * tap. Each single click of the mouse is therefore dated a second later, and the second of a double
 * click like the first. Touches keep their own pace.
 */
function paceClicks() {
  let [paused, timeStamp] = [0, 0];
  const redate = (click) => {
    const count = click.pointerType === 'mouse' ? click.detail : 0;
    if (count === 1) paused += 1000;
    if (count < 2) timeStamp = click.timeStamp + paused;
    Object.defineProperty(click, 'timeStamp', { value: timeStamp });
  };
  addEventListener('click', redate, { capture: true });
}

/** Takes the machine's speed out of what the app does. */
export async function steady(page: Page) {
  await page.addInitScript(paceClicks);
  await page.addInitScript(holdWaits, Object.values(WAITS_MS));
}

/** Lets the app's waits run out: toasts go, and a search under way counts as slow. */
export const endWaits = (page: Page) => page.evaluate('endWaits()');

export async function shiftClockOf(page: Page, milliseconds: number) {
  await page.addInitScript(shiftClock, milliseconds);
  await page.evaluate(shiftClock, milliseconds);
}
