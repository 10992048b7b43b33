import type { Locator, Page } from '@playwright/test';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name });
export const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
export const region = (page: Page, name: string) => page.getByRole('region', { name, exact: true });
export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

// A control that has put a question stays busy behind it.
const BUSY = ':is([role=dialog], body:not(:has([role=dialog]))) [aria-busy=true]:visible';

/** Waits for the work of the last tap, since a busy control takes no other. */
export const untilIdle = (page: Page) => page.locator(BUSY).first().waitFor({ state: 'hidden' });

export async function tap(control: Locator, options?: Parameters<Locator['click']>[0]) {
  await control.click(options);
  await untilIdle(control.page());
}

export const press = (within: Page | Locator, name: string | RegExp) => tap(button(within, name));
