import { datesUpTo } from '@tracker/core/dates';
import { tap } from './support/controls';
import { returnToApp } from './support/links';
import { expect, test } from './support/test';

test.use({ hasOwnWindow: true, timezoneId: 'America/Los_Angeles' });

test('a week of evenings in an app left open: days turn, the streak grows, and a missed day ends it', async ({
  newAccount,
  signIn,
  setClock,
}) => {
  // The clocks go forward on 14 March, and each dinner falls on the next day in UTC.
  const week = datesUpTo('2027-03-17', 7);
  await setClock(`${week[0]}T19:00:00-08:00`);
  const account = await newAccount();
  const page = await signIn(account);
  const pressFirst = (name) => tap(page.getByRole('button', { name }).first());
  const streak = (days) => page.getByRole('group', { name: `Streak: ${days} day` });
  async function returnOn(date) {
    await setClock(`${date}T19:00:00-08:00`);
    await returnToApp(page);
  }

  for (const [day, date] of week.entries()) {
    await returnOn(date);
    await expect(page.getByRole('main')).toContainText('2,000 left');
    await pressFirst(/^Search/);
    if (day === 0) await page.getByRole('textbox').fill('salmon');
    await pressFirst(/^Add .*Salmon/);
    await pressFirst('Back');
    await expect(streak(day + 1)).toBeVisible();
    await pressFirst('Claim the daily reward');
    await expect(page.getByText('Claimed. Come back tomorrow.')).toBeVisible();
  }
  expect((await account.records('foodEntry')).map(({ date, meal }) => [date, meal])).toEqual(
    week.map((date) => [date, 'dinner']),
  );
  const rewards = 12 + 14 + 16 + 18 + 20 + 22 + 24;
  expect(await account.me()).toMatchObject({
    totalXp: 7 * 5 + rewards + 25,
    level: 2,
    bestStreak: 7,
  });

  await returnOn('2027-03-19');
  await expect(streak(0)).toBeVisible();
});
