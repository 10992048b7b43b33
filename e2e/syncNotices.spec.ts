import { field, press, shown, tap } from './support/controls';
import { searchFor } from './support/food';
import { holdBack } from './support/holdBack';
import { followLink, returnToApp } from './support/links';
import { shiftClockOf } from './support/steadyBrowser';
import { enterCode, expect, test } from './support/test';

test('a refused change shows its reason, and can be tried again or discarded', async ({
  newAccount,
  signIn,
}) => {
  const player = await newAccount();
  const habits = Array.from({ length: 28 }, (_, index) => ({ name: `H${index}`, icon: 'walk' }));
  const [first] = await player.seed('habit', habits);
  const page = await signIn(player);
  await tap(page.getByRole('button', { name: 'Habits', exact: true }));

  // Another device fills the last places while this one is offline.
  await page.context().setOffline(true);
  for (const name of ['Read', 'Floss']) {
    await tap(page.getByRole('button', { name: /(Add|New) habit/ }));
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await tap(page.getByRole('button', { name: /^Save/ }));
    await expect(page.getByRole('checkbox', { name })).toBeVisible();
  }
  await player.seed('habit', habits.slice(0, 2));
  await page.context().setOffline(false);

  await tap(page.getByRole('button', { name: 'Review' }));
  await expect(page.getByRole('main').getByText('up to 30 active habits')).toHaveCount(2);
  await player.seed('habit', { ...first, archived: true });
  await tap(page.getByRole('button', { name: 'Try again' }).first());
  await expect(page.getByText('Habit: Read')).toBeHidden();
  await tap(page.getByRole('button', { name: 'Discard' }));
  await tap(page.getByRole('button', { name: 'Discard change' }));
  await expect(page.getByText('Nothing to review')).toBeVisible();

  const names = async () => (await player.records('habit')).map(({ name }) => name);
  await expect.poll(names).toContain('Read');
  expect(await names()).not.toContain('Floss');
});

test('a long history shows its progress, and today, while it arrives', async ({
  newAccount,
  server,
  page,
}) => {
  const player = await newAccount();
  const glasses = Array(500).fill({ date: '2020-01-01', amountMl: 1 });
  for (let batch = 0; batch < 4; batch++) await player.seed('waterEntry', glasses);
  await player.seed('habit', { name: 'Floss', icon: 'walk' });
  const release = await holdBack(page, '**/sync', (call) => call.postDataJSON().cursor > 0);

  await enterCode(page, server, player.email);
  const bar = page.getByRole('progressbar', { name: 'History fetched' });
  await expect(bar).toHaveAttribute('aria-valuenow', /^[45]\d$/);
  await expect(shown(page, 'Fetching your history')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Floss' })).toBeVisible();
  release();
  await expect(bar).toBeHidden();
  await expect(shown(page, 'Fetching your history')).toBeHidden();
});

test('a server fault, a Wi-Fi login and a wrong clock are each told as what they are', async ({
  player,
  server,
  faults,
}) => {
  const { page } = player;
  await page.route('**/sync', (route) => route.fulfill({ status: 503, body: '' }));
  await returnToApp(page);
  await expect(shown(page, 'Not synced. The server is not working')).toBeVisible();
  await searchFor(page, 'banana');
  await expect(page.getByRole('group', { name: /banana/i }).first()).toBeVisible();
  await expect(shown(page, /Offline|Needs connection/)).toHaveCount(0);

  await page.route(/\/(sync|foods)/, (route) => route.fulfill({ body: '<h1>Hotel Wi-Fi</h1>' }));
  await field(page, 'Search foods').fill('rice');
  await expect(shown(page, 'Needs connection')).toBeVisible();
  await expect(shown(page, /^Offline/)).toBeVisible();

  await page.unrouteAll();
  await shiftClockOf(page, server.clockShift() + 3 * 86_400_000);
  await returnToApp(page);
  await expect(shown(page, "This device's date is 3 days ahead")).toBeVisible();

  await followLink(page, '/settings');
  await press(page, 'Sign out everywhere');
  await press(page, 'Sign out all devices');
  await expect(field(page, 'Email')).toBeVisible();
  await expect(player.records('habit')).rejects.toThrow('401');
  expect(faults.splice(0).filter((fault) => !fault.includes('status of 503'))).toEqual([]);
});
