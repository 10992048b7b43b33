import type { Locator, Page } from '@playwright/test';
import { field, press, tab, tap } from './controls';

/** A search result, a diary entry or a template. */
export const row = (within: Page | Locator, name: string) =>
  within.getByRole('group', { name, exact: true });
export const openRow = (within: Page | Locator, name: string) =>
  tap(row(within, name).getByText(name, { exact: true }));

export const openDiary = (page: Page) => tap(tab(page, 'Diary'));

export async function searchFor(page: Page, query: string) {
  await press(page, 'Search food');
  await field(page, 'Search foods').fill(query);
}

export async function typeCode(page: Page, code: string) {
  await field(page, 'Barcode digits').fill(code);
  await press(page, 'Look up');
}

/** An entry as another device would have saved it. */
export const entry = (name: string, date: string, meal: string, more = {}) => ({
  name,
  date,
  meal,
  servings: 1,
  kcal: 100,
  ...more,
});
