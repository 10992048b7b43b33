import type { Page } from '@playwright/test';
import { field, press, shown } from './support/controls';
import { openDiary, row, searchFor } from './support/food';
import { returnToApp } from './support/links';
import { expect, test } from './support/test';

async function fillManualEntry(page: Page, name: string) {
  await searchFor(page, 'zzzz');
  await press(page, 'Manual entry');
  await field(page, 'Name').fill(name);
  await field(page, 'Calories').fill('420');
}

test("any text survives the browser's database, the server and a second device", async ({
  player,
  signIn,
  newPage,
}) => {
  const name = `Crème 🍮 <b>"50%"</b> \\n ?1 納豆`;
  const { page } = player;
  await page.route('**/sync', (route) => route.abort());
  await fillManualEntry(page, name);
  await press(page, 'Save');
  await expect(row(page, name)).toContainText('Not synced yet');
  await page.reload();
  await expect(row(page, name)).toContainText('Not synced yet');

  await page.unrouteAll();
  await returnToApp(page);
  await expect.poll(() => player.records('foodEntry')).toMatchObject([{ name }]);
  const second = await signIn(player, await newPage());
  await openDiary(second);
  await expect(row(second, name)).toHaveCount(1);
});

test.describe(() => {
  test.use({ hasOwnWindow: true });

  test('a browser that is out of space says so, and saves once there is room', async ({
    player,
    server,
  }) => {
    const { page } = player;
    const devTools = await page.context().newCDPSession(page);
    const setQuota = (quotaSize?: number) =>
      devTools.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize });
    await setQuota(1);
    // An open file keeps the room that it was granted before.
    await page.reload();
    await fillManualEntry(page, 'Lentil stew');
    await press(page, 'Save');
    await expect(shown(page, /Not saved: this device may be out of space/)).toBeVisible();
    await expect(field(page, 'Name')).toHaveValue('Lentil stew');

    await setQuota();
    await press(page, 'Save');
    await expect(row(page, 'Lentil stew')).toContainText('+5 XP');
    await page.reload();
    await expect(row(page, 'Lentil stew')).toHaveCount(1);
    expect(await player.records('foodEntry')).toHaveLength(1);
  });
});
