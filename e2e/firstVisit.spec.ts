import { tab, tap } from './support/controls';
import { holdBack } from './support/holdBack';
import { expect, test } from './support/test';

test.use({ hasOwnWindow: true });

test('a first visit shows a splash, and signing in waits for neither fonts nor SQLite', async ({
  page,
  context,
  server,
  newAccount,
}) => {
  const sendApp = await holdBack(context, /entry-.+\.js$/);
  const sendTheRest = await holdBack(context, /(worker-\w+\.js|\.woff2|\.ttf)$/);
  await page.goto('/', { waitUntil: 'commit' });
  await expect(page.getByRole('status')).toHaveText('Loading Health Tracker…');

  const app = page.waitForResponse(/entry-/);
  sendApp();
  expect(await (await app).allHeaders()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
  const { email } = await newAccount();
  await page.getByLabel('Email').fill(email);
  await tap(page.getByRole('button', { name: 'Send code' }));
  await page.getByLabel('6-digit code').fill(await server.codeFor(email));

  sendTheRest();
  await expect(tab(page, 'Home')).toBeVisible();
});
