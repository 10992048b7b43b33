import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import config from '../../playwright.config';
import { createAccount, type Account } from './account';
import { press, tab } from './controls';
import { fakeCameraArgs, showBarcode, showNothing, type BarcodeFormat } from './fakeCamera';
import { PRODUCTS_JSONL } from './products';
import { startTestServer, type TestServer } from './server';
import { shiftClockOf, steady } from './steadyBrowser';
import { watchForFaults } from './watch';

export { expect };

/** Every test starts on this Wednesday, hours from the end of a meal or a day. */
export const TODAY = '2027-03-10';

type Settings = Record<string, unknown>;
type Player = Account & { page: Page };

interface Fixtures {
  /** What went wrong in any of the test's browsers. The test fails unless it ends empty. */
  faults: string[];
  /** A new onboarded player who is not signed in anywhere, to seed before the app opens. */
  newAccount: (settings?: Settings) => Promise<Account>;
  /** Signs in on the test's own page, or another, and ends on Home with history pulled. */
  signIn: (account: Pick<Account, 'email'>, page?: Page) => Promise<Page>;
  /** A fresh player, signed in on the test's own page. */
  player: Player;
  /** Another browser with its own storage, as a second device or a second player has. */
  newPage: (options?: BrowserContextOptions) => Promise<Page>;
  /** Sets the date on the server and in every browser of the test. Time runs on from there. */
  setClock: (now: string) => Promise<void>;
  /** Shows a barcode to the camera. */
  holdUp: (format: BarcodeFormat, code: string) => void;
}

const folder = mkdtempSync(join(tmpdir(), 'health-tracker-e2e-'));
process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
const [products, film] = [join(folder, 'products.jsonl'), join(folder, 'camera.y4m')];
writeFileSync(products, PRODUCTS_JSONL);
showNothing(film);
const { launchOptions } = config.use ?? {};

// Every test has the same kind of server and browser, since each other kind would start its own.
export const test = base.extend<Fixtures, { server: TestServer }>({
  launchOptions: [
    { ...launchOptions, args: [...(launchOptions?.args ?? []), ...fakeCameraArgs(film)] },
    { scope: 'worker' },
  ],
  permissions: ['camera'],
  server: [
    async ({}, use) => {
      const server = await startTestServer({
        FOOD_SOURCES: products,
        PLACE_SOURCES: 'e2e/fixtures/places.geojson',
      });
      const health = () => server.call('GET', '/health');
      await server.printed('The food catalogue has');
      await expect.poll(health).toMatchObject({ catalogue: 'ready' });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),

  faults: [
    async ({ context, server, setClock }, use) => {
      const faults: string[] = [];
      watchForFaults(context, server.url, faults);
      await steady(context);
      await setClock(`${TODAY}T09:00:00Z`);
      await use(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  newAccount: ({ server, timezoneId }, use) =>
    use((settings) => createAccount(server, { timezone: timezoneId, ...settings })),

  signIn: ({ page: ownPage, server }, use) =>
    use(async ({ email }, page = ownPage) => {
      await enterCode(page, server, email);
      await expect(tab(page, 'Home')).toBeVisible();
      await expect(page.getByRole('main')).toHaveAttribute('aria-busy', 'false');
      return page;
    }),

  async player({ newAccount, signIn }, use) {
    const account = await newAccount();
    await use({ ...account, page: await signIn(account) });
  },

  async newPage({ browser, server, faults }, use) {
    const pages: Page[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      watchForFaults(context, server.url, faults);
      await steady(context);
      await shiftClockOf(context, server.clockShift());
      const page = await context.newPage();
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },

  setClock: ({ browser, server }, use) =>
    use(async (now) => {
      await server.setClock(now);
      for (const context of browser.contexts()) await shiftClockOf(context, server.clockShift());
    }),

  async holdUp({}, use) {
    await use((format, code) => showBarcode(film, format, code));
    showNothing(film);
  },
});

/** Goes through Sign in as a person does. */
export async function enterCode(page: Page, server: TestServer, email: string) {
  if (!page.url().endsWith('/sign-in')) await page.goto(server.url);
  await page.getByLabel('Email').fill(email);
  await press(page, 'Send code');
  const field = page.getByLabel('6-digit code');
  await field.waitFor();
  await field.fill(await server.codeFor(email));
}
