import { button, field, heading, press, radio, region, shown, tap } from './support/controls';
import { entry, openRow, row, searchFor } from './support/food';
import { followLink } from './support/links';
import { expect, test } from './support/test';

test('a search can be left, or left open', async ({ setClock, newAccount, signIn }) => {
  await setClock('2027-03-10T08:00:00Z');
  const account = await newAccount();
  const page = await signIn(account);

  await test.step('Back from the picker leads through search to Home, with nothing logged', async () => {
    await searchFor(page, 'banana');
    await openRow(page, 'Banana');
    await expect(heading(page, 'Diary')).toHaveCount(0);

    await press(page, 'Back');
    await expect(page).toHaveURL(/search/);
    await page.goBack();
    await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
    await expect(region(page, "Today's calories")).toContainText('0 / 2,000 kcal');
  });

  await test.step('a search left open follows the clock, until a meal is chosen', async () => {
    const saved = async () =>
      (await account.records('foodEntry')).map(({ date, meal }) => `${date} ${meal}`);
    async function addAt(now: string, meal: string, expected: string) {
      await setClock(now);
      await expect(button(page, `Meal: ${meal}`)).toBeVisible();
      await tap(button(page, 'Add Maple crunch bar').first());
      await expect(shown(page, /added to .* · 1 bar \(40 g\) · 150 kcal$/)).toBeVisible();
      await expect.poll(saved).toContain(expected);
    }

    await searchFor(page, 'maple crunch bar');
    await addAt('2027-03-10T12:30:00Z', 'Lunch', '2027-03-10 lunch');
    await addAt('2027-03-11T00:30:00Z', 'Snack', '2027-03-11 snack');
    await press(page, 'Meal: Snack');
    await tap(radio(page, 'Dinner'));
    await addAt('2027-03-12T08:00:00Z', 'Dinner', '2027-03-11 dinner');
  });
});

test('a row saved at the foot of a long day is in view, and the diary can be used at once', async ({
  setClock,
  newAccount,
  signIn,
}) => {
  await setClock('2027-03-10T12:30:00Z');
  const account = await newAccount();
  for (let serial = 0; serial < 12; serial++) {
    await account.seed('foodEntry', entry(`Toast ${serial}`, '2027-03-10', 'breakfast'));
  }
  const page = await signIn(account);
  await searchFor(page, 'banana');
  await openRow(page, 'Banana');
  await tap(radio(page, 'Snack'));
  await press(page, 'Save');

  await expect(button(page, 'Undo')).toBeVisible();
  await expect(row(region(page, 'Snack'), 'Banana')).toBeInViewport({ ratio: 1 });
  await expect(page).toHaveURL(/\/diary/);
  await openRow(page, 'Banana');
  await expect(heading(page, 'Edit entry')).toBeVisible();
});

test('a half-filled form beneath the picker can still be kept', async ({
  setClock,
  newAccount,
  signIn,
}) => {
  await setClock('2027-03-10T11:00:00Z');
  const account = await newAccount();
  await account.seed('reminder', { type: 'food', time: '12:00', weekdays: [3], enabled: true });
  const page = await signIn(account);
  await followLink(page, '/habits/edit');
  await field(page, 'Name').fill('Stretch');

  await setClock('2027-03-10T12:00:00Z');
  await tap(page.getByRole('alert').getByRole('button').first());
  await field(page, 'Search foods').fill('banana');
  await openRow(page, 'Banana');
  await tap(button(page, 'Save'), { delay: 300 });
  await press(page, 'Keep editing');

  await press(page, 'Back');
  await press(page, 'Back');
  await expect(field(page, 'Name')).toHaveValue('Stretch');
  await expect.poll(() => account.records('foodEntry')).toHaveLength(1);
});
