import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { createAccount, type Account } from './account';
import { startTestServer, type TestServer } from './server';
import { pauseBetweenClicks } from './taps';
import { watchForFaults } from './watch';

export { expect };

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
  setClock: (now: Date | string) => Promise<void>;
}

interface WorkerFixtures {
  /** Extra settings, such as FOOD_SOURCES. Each distinct value costs a server start. */
  serverEnv: Record<string, string>;
  server: TestServer;
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  serverEnv: [{}, { scope: 'worker', option: true }],
  server: [
    async ({ serverEnv }, use) => {
      const server = await startTestServer(serverEnv);
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),

  faults: [
    async ({ context, server }, use) => {
      const faults: string[] = [];
      watchForFaults(context, server.url, faults);
      await pauseBetweenClicks(context);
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
      await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
      await expect(page.getByRole('main')).toHaveAttribute('aria-busy', 'false', {
        timeout: 60_000,
      });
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
      await pauseBetweenClicks(context);
      if (server.clockShift()) await context.clock.setSystemTime(Date.now() + server.clockShift());
      const page = await context.newPage();
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },

  async setClock({ browser, server }, use) {
    await use(async (now) => {
      await server.setClock(new Date(now));
      await Promise.all(browser.contexts().map(({ clock }) => clock.setSystemTime(now)));
    });
    await server.setClock(null);
  },
});

/** Goes through Sign in as a person does. */
export async function enterCode(page: Page, server: TestServer, email: string) {
  if (!page.url().endsWith('/sign-in')) await page.goto('/');
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const field = page.getByLabel('6-digit code');
  await field.waitFor();
  await field.fill(await server.codeFor(email));
}
