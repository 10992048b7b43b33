import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import config from '../../playwright.config';
import { createAccount, type Account } from './account';
import { press, tab } from './controls';
import { fakeCameraArgs, showBarcode, showNothing, type BarcodeFormat } from './fakeCamera';
import { PRODUCTS_JSONL } from './products';
import { startTestServer, type TestServer } from './server';
import { shareWindow } from './sharedWindow';
import { shiftClockOf, steady } from './steadyBrowser';
import { watchForFaults } from './watch';

export { expect };

/** Every test starts on this Wednesday, hours from the end of a meal or a day. */
export const TODAY = '2027-03-10';

type Settings = Record<string, unknown>;
type Player = Account & { page: Page };

interface WorkerFixtures {
  server: TestServer;
  sharedWindow: { context: BrowserContext; empty: () => Promise<void> };
}

interface Fixtures {
  /** For a test that needs an empty cache, or sets an option of the window such as its zone. */
  hasOwnWindow: boolean;
  /** What went wrong in any of the test's browsers. The test fails unless it ends empty. */
  faults: string[];
  /** A new onboarded player who is not signed in anywhere, to seed before the app opens. */
  newAccount: (settings?: Settings) => Promise<Account>;
  /** Signs in on the test's own page, or another, and ends on Home with history pulled. */
  signIn: (account: Pick<Account, 'email'>, page?: Page) => Promise<Page>;
  /** A fresh player, signed in on the test's own page. */
  player: Player;
  /** A tab in this window, or in a new one with its own storage, as a second device has. */
  newPage: (window?: BrowserContext) => Promise<Page>;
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
const { launchOptions, viewport, locale, timezoneId } = config.use ?? {};

// Every test has the same kind of server and browser, since each other kind would start its own.
export const test = base.extend<Fixtures, WorkerFixtures>({
  hasOwnWindow: [false, { option: true }],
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

  sharedWindow: [
    async ({ playwright, server }, use) => {
      const context = await playwright.chromium.launchPersistentContext(join(folder, 'profile'), {
        ...{ ...launchOptions, viewport, locale, timezoneId, baseURL: server.url },
        args: [...(launchOptions?.args ?? []), ...fakeCameraArgs(film)],
      });
      await use({ context, empty: await shareWindow(context, server.url) });
      await context.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  browser: [({ sharedWindow }, use) => use(sharedWindow.context.browser()!), { scope: 'worker' }],

  async context({ browser, sharedWindow, hasOwnWindow }, use) {
    const context = hasOwnWindow ? await browser.newContext() : sharedWindow.context;
    await context.grantPermissions(['camera']);
    await use(context);
    await (hasOwnWindow ? context.close() : sharedWindow.empty());
  },
  page: async ({ context, newPage }, use) => use(await newPage(context)),

  faults: [
    async ({ context, server }, use) => {
      const faults: string[] = [];
      const stopWatching = watchForFaults(context, server.url, faults);
      await server.setClock(`${TODAY}T09:00:00Z`);
      await use(faults);
      stopWatching();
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
    const opened: BrowserContext[] = [];
    async function newWindow() {
      const context = await browser.newContext();
      watchForFaults(context, server.url, faults);
      opened.push(context);
      return context;
    }
    await use(async (window) => {
      const page = await (window ?? (await newWindow())).newPage();
      await steady(page);
      await shiftClockOf(page, server.clockShift());
      return page;
    });
    await Promise.all(opened.map((context) => context.close()));
  },

  setClock: ({ browser, server }, use) =>
    use(async (now) => {
      await server.setClock(now);
      const pages = browser.contexts().flatMap((context) => context.pages());
      await Promise.all(pages.map((page) => shiftClockOf(page, server.clockShift())));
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
