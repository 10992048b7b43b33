import type { BrowserContext } from '@playwright/test';

/**
 * A script clicks sooner than anyone could have read the screen, which the app takes for a double
 * tap. Each single click of the mouse is therefore dated a second later. Double clicks and touches
 * keep their own pace.
 */
export const pauseBetweenClicks = (context: BrowserContext) =>
  context.addInitScript(() => {
    let paused = 0;
    const redate = (click) => {
      if (click.pointerType === 'mouse' && click.detail === 1) paused += 1000;
      Object.defineProperty(click, 'timeStamp', { value: click.timeStamp + paused });
    };
    addEventListener('click', redate, { capture: true });
  });
