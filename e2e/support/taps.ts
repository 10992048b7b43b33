import type { Locator, Page } from '@playwright/test';
import { untilIdle } from './controls';

const FINGER_DOWN_MS = 50;
/** Long enough for the last tap to be a thing of the past. */
const REST_MS = 650;
/** One pass tries the second tap at each of three paces. */
const TAP_TIMES_MS = [0, 100, 275, 450];
export const HURRIED_TAPS = TAP_TIMES_MS.length;

async function middleOf(control: Locator) {
  await control.click({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Touches carry their own times, as a screen's do, so a busy machine cannot draw them apart. */
async function touch(page: Page, taps: { x: number; y: number; at: number }[]) {
  await page.waitForTimeout(REST_MS);
  const screen = await page.context().newCDPSession(page);
  const start = Date.now();
  const send = (type, touchPoints, at) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: (start + at) / 1000 });
  for (const { at, ...point } of taps) {
    const lifted = at + FINGER_DOWN_MS;
    await page.waitForTimeout(Math.max(0, start + lifted - Date.now()));
    // Sent together, or a page that is slow to answer the first would make a long press of it.
    await Promise.all([send('touchStart', [point], at), send('touchEnd', [], lifted)]);
  }
  await screen.detach();
  await untilIdle(page);
}

/** Taps a control, and then the same spot again, straying a little as a hurried thumb does. */
export async function tapHurriedly(control: Locator) {
  const { x, y } = await middleOf(control);
  const taps = TAP_TIMES_MS.map((at, turn) => ({ x: x + 3 * turn, y: y - 2 * turn, at }));
  await touch(control.page(), taps);
}

/** Taps each control once, a tenth of a second apart. */
export async function tapInQuickTurn(...controls: Locator[]) {
  const taps = [];
  for (const control of controls)
    taps.push({ ...(await middleOf(control)), at: taps.length * 100 });
  await touch(controls[0].page(), taps);
}

export async function swipeLeft(row: Locator) {
  const { mouse } = row.page();
  await row.hover();
  const { y, height } = (await row.boundingBox())!;
  await mouse.down();
  await mouse.move(40, y + height / 2, { steps: 8 });
  await mouse.up();
}
