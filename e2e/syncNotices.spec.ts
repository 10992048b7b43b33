import { enterCode, expect, test } from './support/test';

test('a refused change shows its reason, and can be tried again or discarded', async ({
  newAccount,
  signIn,
}) => {
  const player = await newAccount();
  const habits = Array.from({ length: 28 }, (_, index) => ({ name: `H${index}`, icon: 'walk' }));
  const [first] = await player.seed('habit', habits);
  const page = await signIn(player);
  await page.getByRole('button', { name: 'Habits', exact: true }).click();

  // Another device fills the last places while this one is offline.
  await page.context().setOffline(true);
  for (const name of ['Read', 'Floss']) {
    await page.getByRole('button', { name: /(Add|New) habit/ }).click();
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await page.getByRole('button', { name: /^Save/ }).click();
    await expect(page.getByRole('checkbox', { name })).toBeVisible();
  }
  await player.seed('habit', habits.slice(0, 2));
  await page.context().setOffline(false);

  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByRole('main').getByText('up to 30 active habits')).toHaveCount(2);
  await player.seed('habit', { ...first, archived: true });
  await page.getByRole('button', { name: 'Try again' }).first().click();
  await expect(page.getByText('Habit: Read')).toBeHidden();
  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('button', { name: 'Discard change' }).click();
  await expect(page.getByText('Nothing to review')).toBeVisible();

  const names = async () => (await player.records('habit')).map(({ name }) => name);
  await expect.poll(names).toContain('Read');
  expect(await names()).not.toContain('Floss');
});

test('a long history shows its progress while it arrives', async ({ newAccount, server, page }) => {
  const player = await newAccount();
  const glasses = Array(500).fill({ date: '2020-01-01', amountMl: 1 });
  for (let batch = 0; batch < 5; batch++) await player.seed('waterEntry', glasses);
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/sync', async (route) => {
    if (route.request().postDataJSON().cursor > 0) await held;
    await route.continue();
  });

  await enterCode(page, server, player.email);
  const bar = page.getByRole('progressbar', { name: 'History fetched' });
  await expect(bar).toHaveAttribute('aria-valuenow', '80');
  release();
  await expect(bar).toBeHidden();
});
