import { press, shown, tab, tap } from './support/controls';
import { followLink } from './support/links';
import { expect, test, TODAY } from './support/test';

test('Acceptance check 5: Habit streak', async ({ newAccount, signIn }) => {
  const account = await newAccount();
  const yesterday = '2027-03-09T09:00:00Z';
  const [habit] = await account.seed('habit', { name: 'Stretch', icon: 'leaf' }, yesterday);
  await account.seed('habitCheck', { habitId: habit.id, date: '2027-03-09' }, yesterday);
  const page = await signIn(account);
  await followLink(page, '/habits');
  await tap(page.getByRole('button', { name: /Stretch.*Streak: 1 day/ }));

  await tap(page.getByRole('checkbox', { name: 'Stretch done today' }));
  await expect(page.getByRole('group', { name: 'Streak: 2 days', exact: true })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Last 30 days: 100%' })).toBeVisible();
  await expect(page.getByRole('button', { name: /, done$/ })).toHaveText(['9', '10']);
  await expect.poll(account.me).toMatchObject({ totalXp: 20, currentStreak: 2 });
});

test('Acceptance check 6: Water goal', async ({ newAccount, signIn }) => {
  const account = await newAccount({ waterGoalMl: 2000 });
  await account.seed('waterEntry', { date: TODAY, amountMl: 1800 });
  const page = await signIn(account);
  await followLink(page, '/water');
  const ring = page.getByRole('progressbar', { name: 'Water goal' });
  await expect(ring).toHaveAttribute('aria-valuenow', '90');

  await press(page, 'Add 250 ml');
  await expect(ring).toHaveAttribute('aria-valuenow', '100');
  await expect(shown(page, 'Goal reached · +20 XP')).toBeVisible();
  await press(page, 'Add 250 ml');
  await expect.poll(() => account.records('waterEntry')).toHaveLength(3);
  expect(await account.records('xpEvent')).toMatchObject([{ source: 'water', amount: 20 }]);

  await account.call('PATCH', '/me', { waterGoalMl: 3000 });
  await press(page, 'Undo last');
  await expect(shown(page, 'Your new goal of 3,000 ml starts tomorrow.')).toBeVisible();
  await expect(shown(page, 'Goal reached · +20 XP')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Streak: 1 day', exact: true })).toBeVisible();
  await expect(shown(page, '2,050 ml')).toBeVisible();
  await press(page, 'Undo last');
  await expect(shown(page, '200 ml to go')).toBeVisible();
  await expect.poll(account.me).toMatchObject({ totalXp: 0 });
});

test('Acceptance check 7: Weight validation', async ({ player }) => {
  const { page } = player;
  await followLink(page, '/weight');
  await page.getByRole('textbox', { name: 'Weight' }).fill('10');
  await press(page, 'Save weight');
  await expect(shown(page, 'Weight must be between 20 and 400 kg')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Entries' })).toBeHidden();
  expect(await player.records('weightEntry')).toEqual([]);
});

test('Acceptance check 11: Offline logging', async ({ player }) => {
  const { page } = player;
  await followLink(page, '/water');
  await expect(shown(page, 'No water yet today')).toBeVisible();
  await page.context().setOffline(true);
  await press(page, 'Add 500 ml');
  await expect(shown(page, '1,500 ml to go')).toBeVisible();
  await expect(shown(page, /offline/i)).toBeVisible();
  expect(await player.records('waterEntry')).toEqual([]);

  await page.context().setOffline(false);
  await expect
    .poll(() => player.records('waterEntry'))
    .toMatchObject([{ date: TODAY, amountMl: 500 }]);
  await expect(shown(page, /offline/i)).toBeHidden();
});

test('a player with many habits tracks meals and weight', async ({ newAccount, signIn }) => {
  const account = await newAccount({ weightUnit: 'lb', goalWeightKg: 75 });
  await account.seed(
    'habit',
    Array.from({ length: 30 }, (_, i) => ({ name: `Habit ${i}`, icon: 'leaf' })),
  );
  const meal = (date, kcal) => ({ date, kcal, meal: 'lunch', name: 'Stew', servings: 2 });
  await account.seed('foodEntry', [
    meal(TODAY, 500),
    meal('2027-03-08', 1000),
    meal('2027-02-20', 1500),
  ]);
  const page = await signIn(account);

  await test.step('charts average over logged days only, for the chosen period', async () => {
    await tap(tab(page, 'Progress'));
    await expect(shown(page, 'Average 1,500 kcal on 2 logged days')).toBeVisible();
    await tap(page.getByRole('radio', { name: '30 days' }));
    await expect(shown(page, 'Average 2,000 kcal on 3 logged days')).toBeVisible();
    await expect(shown(page, 'Average 15 XP on 1 logged day')).toBeVisible();
  });

  await test.step('a weight in pounds reads back as typed, and can be edited and deleted', async () => {
    await followLink(page, '/weight');
    await page.getByRole('textbox', { name: 'Weight' }).fill('181,3');
    await press(page, 'Save weight');
    await expect.poll(() => account.records('weightEntry')).toHaveLength(1);
    await expect(page.getByRole('textbox', { name: 'Weight' })).toHaveValue('');
    await page.reload();
    const chart = page.getByRole('img', { name: /Latest 181.3 lb.*goal 165.35 lb/ });
    await expect(chart).toContainText(/^185180175170165/);

    await tap(page.getByRole('button', { name: /^Today.*181.3 lb/ }));
    await page.getByRole('dialog').getByRole('textbox', { name: 'Weight' }).fill('180');
    await press(page, 'Save changes');
    await tap(page.getByRole('button', { name: /^Today.*180 lb/ }));
    await press(page, 'Delete entry');
    await expect.poll(() => account.records('weightEntry')).toEqual([]);
  });

  await test.step('a thirty-first habit is refused, and what was typed stays', async () => {
    await followLink(page, '/');
    await expect(shown(page, 'Habit 29')).toBeVisible();
    await followLink(page, '/habits/edit');
    await page.getByLabel('Name').fill('One more');
    await press(page, 'Save habit');
    await expect(shown(page, 'You can have up to 30 active habits')).toBeVisible();
    await expect(page.getByLabel('Name')).toHaveValue('One more');
    expect(await account.records('habit')).toHaveLength(30);
  });
});
