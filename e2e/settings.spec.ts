import { tab } from './support/controls';
import { enterCode, expect, test } from './support/test';

const water = () => ({ date: new Date().toISOString().slice(0, 10), amountMl: 2000 });

test('Acceptance check 12: Account deletion', async ({ newAccount, signIn, server }) => {
  const player = await newAccount();
  await player.seed('waterEntry', water());
  const page = await signIn(player);
  await expect(page.getByText('20 XP', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Cancel' }).click();
  expect((await player.me()).totalXp).toBe(20);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();

  await expect(page.getByText('Your account and its data are deleted')).toBeVisible();
  await expect(page).toHaveURL('/sign-in');
  await expect(player.me()).rejects.toThrow('401');
  await enterCode(page, server, player.email);
  await expect(page.getByRole('heading', { name: 'What are your daily goals?' })).toBeVisible();
});

test('Settings lose nothing while offline', async ({ player, signIn }) => {
  const { page } = player;

  await test.step('goals and units are saved, and a failed save keeps what was typed', async () => {
    await page.getByRole('button', { name: 'Settings' }).click();
    await page.getByRole('radio', { name: 'Pounds (lb)' }).click();
    await expect.poll(async () => (await player.me()).weightUnit).toBe('lb');
    await page.getByRole('button', { name: 'Goals' }).click();

    await page.getByLabel('Calorie goal').fill('2400');
    await expect(page.getByRole('textbox', { name: 'Protein' })).toHaveValue('120');
    await page.getByRole('textbox', { name: 'Protein' }).fill('150');
    await page.getByLabel('Calorie goal').fill('2600');
    await page.getByLabel('Goal weight (optional)').fill('165.5');
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Keep editing' }).click();

    await page.context().setOffline(true);
    await page.getByRole('button', { name: 'Save goals' }).click();
    await expect(page.getByRole('alert')).toContainText('Needs connection');
    await page.context().setOffline(false);
    await page.getByRole('button', { name: 'Save goals' }).click();
    await expect(page).toHaveURL('/settings');
    expect(await player.me()).toMatchObject({ calorieGoal: 2600, proteinGoal: 150, carbGoal: 300 });

    await page.goto('/settings/goals');
    await expect(page.getByLabel('Goal weight (optional)')).toHaveValue('165.5');
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page).toHaveURL('/settings');
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(tab(page, 'Home')).toBeVisible();
  });

  await test.step('an unsent change outlasts signing out', async () => {
    await page.getByRole('button', { name: 'Settings' }).click();
    await page.context().setOffline(true);
    await page.getByRole('button', { name: 'Reminders' }).click();
    await page.getByRole('button', { name: 'Add reminder' }).click();
    await page.getByRole('checkbox', { name: 'Friday' }).click();
    await page.getByRole('button', { name: 'Save reminder' }).click();
    await expect(page).toHaveURL('/reminders');
    await expect(page.getByText('Offline. 1 change will sync later.')).toBeVisible();

    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Sign out', exact: true }).click();
    await expect(page.getByRole('dialog')).toContainText('keeps 1 unsent change');
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await expect(page).toHaveURL('/sign-in');
    await page.context().setOffline(false);
    await signIn(player);
    await expect.poll(() => player.records('reminder')).toMatchObject([{ weekdays: [5] }]);
  });
});
