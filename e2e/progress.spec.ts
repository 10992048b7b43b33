import { datesUpTo } from '@tracker/core/dates';
import { press, radio, shown, tab, tap } from './support/controls';
import { followLink } from './support/links';
import { expect, test } from './support/test';

const LONG_AGO = '2026-12-01T09:00:00Z';

test('past days keep their own figures, and a late check mends a long streak', async ({
  newAccount,
  signIn,
}) => {
  const account = await newAccount({ weightUnit: 'lb', waterGoalMl: 2000, calorieGoal: 1800 });
  const habits = ['Stretch', 'Read'].map((name) => ({ name, icon: 'leaf' }));
  const [stretch, read] = await account.seed('habit', habits, LONG_AGO);
  for (const date of datesUpTo('2027-03-08', 45)) {
    await account.seed('habitCheck', { habitId: stretch.id, date }, `${date}T08:00:00Z`);
  }
  // With no date of its own, as version 0.1.0 archived it.
  await account.seed('habit', { ...read, archived: true }, '2027-03-06T08:00:00Z');
  for (const date of datesUpTo('2027-03-09', 6)) {
    await account.seed('waterEntry', { date, amountMl: 2100 }, `${date}T08:00:00Z`);
  }
  await account.seed('foodEntry', {
    date: '2027-03-04',
    meal: 'lunch',
    name: 'Stew',
    servings: 1,
    kcal: 700,
  });
  const at = '2027-03-09T08:00:00Z';
  const sets = [
    { exerciseId: 'running', durationSec: 1800, distanceM: 5000 },
    { exerciseId: 'dip', reps: 12 },
  ];
  await account.seed('workout', { startedAt: at, endedAt: at, sets }, at);
  await account.call('PATCH', '/me', { waterGoalMl: 250, calorieGoal: 2400 });
  const page = await signIn(account);
  await expect(shown(page, 'New badge')).toBeHidden();
  await press(page, 'Add 250 ml of water');
  await expect(shown(page, 'New badge: Bronze Hydrated')).toBeVisible();
  await press(page, 'Challenges');
  await expect(
    page.getByRole('img', { name: 'Silver Hydrated, 7 of 30 water goals' }),
  ).toBeVisible();

  await followLink(page, `/habits/${stretch.id}`);
  const { totalXp } = await account.me();
  await tap(page.getByRole('button', { name: /\b9 March 2027/ }));
  await expect(page.getByRole('group', { name: 'Best streak: 46 days' })).toBeVisible();
  await expect.poll(() => account.records('habitCheck')).toHaveLength(46);
  expect(await account.me()).toMatchObject({ totalXp });
  await page.goto('/');
  await tap(page.getByRole('button', { name: /Stretch.*Streak: 46 days/ }));
  await press(page, 'Archive habit');
  await press(page, 'Back');

  await tap(tab(page, 'Progress'));
  const tapFirstDay = (name) =>
    tap(page.getByRole('img', { name }), { position: { x: 60, y: 80 } });
  await tapFirstDay('Calories chart');
  await expect(shown(page, 'Thu 4 Mar: 700 kcal · goal 1,800 kcal')).toBeVisible();
  await tapFirstDay('Water chart');
  await expect(shown(page, 'Thu 4 Mar: 2,100 ml · goal 2,000 ml')).toBeVisible();
  for (const average of ['12 reps', '30 min', '3.11 mi', '83% on 6 days']) {
    await expect(shown(page, `Average ${average}`)).toBeVisible();
  }
  await tap(radio(page, '90 days'));
  await expect(shown(page, 'Average 28% on 89 days')).toBeVisible();
});
