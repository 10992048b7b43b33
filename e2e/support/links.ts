import type { Page } from '@playwright/test';

/** Goes to a screen as the browser's Forward button does, without the cost of a new launch. */
export async function followLink(page: Page, path: string) {
  if (new URL(page.url()).pathname === path) return;
  const leftScreen = await page.getByRole('main').elementHandle();
  await page.evaluate((address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await leftScreen!.waitForElementState('hidden');
}

export const returnToApp = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
