import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Locator, Page } from '@playwright/test';
import config from '../../playwright.config';
import { button, field } from './controls';
import { fakeCameraArgs, showBarcode, showNothing } from './fakeCamera';
import { test as base, expect } from './test';

export { expect };

/** Made-up products: code, name, serving, its size and unit, and per 100 kcal, protein, carbs, fat. */
const PRODUCTS = [
  ['0049000006346', 'Classic cola', '1 can', 355, 'ml', 39, 0, 10.6, 0],
  ['0036000291452', 'Maple crunch bar', '1 bar', 40, 'g', 375, 10, 61, 10],
  ['5901234123457', 'Vanilla skyr yogurt', '1 pot', 125, 'g', 80, 10, 9, 0.2],
  ['96385074', 'Mint pastilles', '2 mints', 5, 'g', 400, 0, 98, 0],
  ['3017620422003', 'Hazelnut spread', '', 0, 'g', null, 6.3, 57.5, 30.9],
  // 01234565 is valid both as a UPC-E and as an EAN-8.
  ['0012345000065', 'Ginger chews', '1 chew', 6, 'g', 350, 0, 87, 0],
  ['0000001234565', 'Rye crispbread', '1 slice', 10, 'g', 340, 9, 68, 2],
] as const;

const folder = mkdtempSync(join(tmpdir(), 'health-tracker-food-'));
process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
const source = join(folder, 'products.jsonl');
const film = join(folder, 'camera.y4m');

const lines = PRODUCTS.map(([code, name, serving, size, unit, kcal, protein, carbs, fat]) =>
  JSON.stringify({
    code,
    product_name: name,
    brands: 'Larkfield',
    serving_size: serving,
    serving_quantity: size || undefined,
    serving_quantity_unit: unit,
    nutriments: {
      'energy-kcal_100g': kcal ?? undefined,
      proteins_100g: protein,
      carbohydrates_100g: carbs,
      fat_100g: fat,
    },
  }),
);
writeFileSync(source, lines.join('\n'));
showNothing(film);

type Shown = Parameters<typeof showBarcode> extends [string, ...infer Rest] ? Rest : never;

/** A server with the products above, and a browser whose camera shows what `holdUp` is given. */
export const test = base.extend<{ holdUp: (...code: Shown) => void }, { stocked: void }>({
  serverEnv: [{ FOOD_SOURCES: source }, { scope: 'worker' }],
  launchOptions: [
    {
      ...config.use?.launchOptions,
      args: [...(config.use?.launchOptions?.args ?? []), ...fakeCameraArgs(film)],
    },
    { scope: 'worker' },
  ],
  permissions: ['camera'],
  stocked: [
    async ({ server }, use) => {
      const health = () => server.call('GET', '/health');
      await expect.poll(health, { timeout: 90_000 }).toMatchObject({ catalogue: 'ready' });
      await server.printed('The food catalogue has');
      await use();
    },
    { scope: 'worker', auto: true, timeout: 120_000 },
  ],
  async holdUp({}, use) {
    await use((format, code) => showBarcode(film, format, code));
    showNothing(film);
  },
});

/** A search result, a diary entry or a template. */
export const row = (within: Page | Locator, name: string) =>
  within.getByRole('group', { name, exact: true });
export const openRow = (within: Page | Locator, name: string) =>
  row(within, name).getByText(name, { exact: true }).click();

export const openDiary = (page: Page) => page.getByRole('tab', { name: 'Diary' }).click();

export async function searchFor(page: Page, query: string) {
  await button(page, 'Search food').click();
  await field(page, 'Search foods').fill(query);
}

export async function typeCode(page: Page, code: string) {
  await field(page, 'Barcode digits').fill(code);
  await button(page, 'Look up').click();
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
