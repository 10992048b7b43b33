import { tab, tap } from './support/controls';
import { enterCode, expect, test, TODAY } from './support/test';

test('Acceptance check 12: Account deletion', async ({ newAccount, signIn, server }) => {
  const player = await newAccount();
  await player.seed('waterEntry', { date: TODAY, amountMl: 2000 });
  const page = await signIn(player);
  await expect(page.getByText('20 XP', { exact: true })).toBeVisible();

  await tap(page.getByRole('button', { name: 'Settings' }));
  await tap(page.getByRole('button', { name: 'Delete account' }));
  await tap(page.getByRole('button', { name: 'Cancel' }));
  expect((await player.me()).totalXp).toBe(20);
  await tap(page.getByRole('button', { name: 'Delete account' }));
  await tap(page.getByRole('button', { name: 'Delete everything' }));

  await expect(page.getByText('Your account and its data are deleted')).toBeVisible();
  await expect(page).toHaveURL('/sign-in');
  await expect(player.me()).rejects.toThrow('401');
  await enterCode(page, server, player.email);
  await expect(page.getByRole('heading', { name: 'What are your daily goals?' })).toBeVisible();
});

test('Settings lose nothing while offline', async ({ player, signIn }) => {
  const { page } = player;

  await test.step('goals and units are saved, and a failed save keeps what was typed', async () => {
    await tap(page.getByRole('button', { name: 'Settings' }));
    await tap(page.getByRole('radio', { name: 'Pounds (lb)' }));
    await expect.poll(async () => (await player.me()).weightUnit).toBe('lb');
    await tap(page.getByRole('button', { name: 'Goals' }));

    await page.getByLabel('Calorie goal').fill('2400');
    await expect(page.getByRole('textbox', { name: 'Protein' })).toHaveValue('120');
    await page.getByRole('textbox', { name: 'Protein' }).fill('150');
    await page.getByLabel('Calorie goal').fill('2600');
    await page.getByLabel('Goal weight (optional)').fill('165.5');
    await tap(page.getByRole('button', { name: 'Back' }));
    await tap(page.getByRole('button', { name: 'Keep editing' }));

    await page.context().setOffline(true);
    await tap(page.getByRole('button', { name: 'Save goals' }));
    await expect(page.getByRole('alert')).toContainText('Needs connection');
    await page.context().setOffline(false);
    await tap(page.getByRole('button', { name: 'Save goals' }));
    await expect(page).toHaveURL('/settings');
    expect(await player.me()).toMatchObject({ calorieGoal: 2600, proteinGoal: 150, carbGoal: 300 });

    await page.goto('/settings/goals');
    await expect(page.getByLabel('Goal weight (optional)')).toHaveValue('165.5');
    await tap(page.getByRole('button', { name: 'Back' }));
    await expect(page).toHaveURL('/settings');
    await tap(page.getByRole('button', { name: 'Back' }));
    await expect(tab(page, 'Home')).toBeVisible();
  });

  await test.step('an unsent change outlasts signing out', async () => {
    await tap(page.getByRole('button', { name: 'Settings' }));
    await page.context().setOffline(true);
    await tap(page.getByRole('button', { name: 'Reminders' }));
    await tap(page.getByRole('button', { name: 'Add reminder' }));
    await tap(page.getByRole('checkbox', { name: 'Friday' }));
    await tap(page.getByRole('button', { name: 'Save reminder' }));
    await expect(page).toHaveURL('/reminders');
    await expect(page.getByText('Offline. 1 change will sync later.')).toBeVisible();

    await tap(page.getByRole('button', { name: 'Back' }));
    await tap(page.getByRole('button', { name: 'Sign out', exact: true }));
    await expect(page.getByRole('dialog')).toContainText('keeps 1 unsent change');
    await tap(page.getByRole('dialog').getByRole('button', { name: 'Sign out' }));
    await expect(page).toHaveURL('/sign-in');
    await page.context().setOffline(false);
    await signIn(player);
    await expect.poll(() => player.records('reminder')).toMatchObject([{ weekdays: [5] }]);
  });
});
