import { button, field, heading, press, radio, region, shown, tap } from './support/controls';
import { entry, openRow, row, searchFor } from './support/food';
import { expect, test } from './support/test';

const NOON = '2027-03-02T12:00:00Z';
const [YESTERDAY, TODAY] = ['2027-03-01', '2027-03-02'];

test('a line of foods becomes one card, changed in place, saved and undone as one', async ({
  setClock,
  newAccount,
  signIn,
}) => {
  await setClock(NOON);
  const account = await newAccount();
  const page = await signIn(account);
  const card = region(page, 'Meal card');
  const search = field(page, 'Search foods');
  const entries = () => account.records('foodEntry');

  await test.step('five foods take two taps and one call, and go where the line says', async () => {
    const calls: string[] = [];
    page.on('request', (sent) => sent.url().includes('/foods') && calls.push(sent.url()));
    await searchFor(page, '2 eggs, a banana, 150g rice, an apple and 10 almonds last night');
    await expect(card.getByRole('group')).toHaveCount(5);
    await expect(row(card, '2 eggs')).toContainText(/Egg143 kcal.*2 .*eggs/);
    await expect(card).toContainText('to Dinner · Yesterday');
    await press(page, 'Add all');
    await expect(region(page, 'Dinner').getByRole('group')).toHaveCount(5);
    expect(calls).toHaveLength(1);
    await expect.poll(entries).toMatchObject(Array(5).fill({ date: YESTERDAY, meal: 'dinner' }));
    await press(page, 'Undo');
    await expect.poll(entries).toEqual([]);
  });

  await test.step("the next food is today's again, and Return ends it", async () => {
    await searchFor(page, '150g chicken');
    await expect(page.getByRole('main').getByText('Yesterday', { exact: true })).toHaveCount(0);
    await search.press('Enter');
    await expect(search).not.toBeFocused();
    await expect(search).toHaveValue('150g chicken');
  });

  await test.step('a line past the limits is refused, and stays', async () => {
    const tooLong = 'an apple and '.repeat(80);
    await search.fill(tooLong);
    await expect(shown(page, 'up to 1,000 characters')).toBeVisible();
    await expect(search).toHaveValue(tooLong);
    await search.fill('1 apple, '.repeat(31));
    await expect(shown(page, 'up to 30 foods')).toBeVisible();
  });

  await test.step('changes to rows outlast more typing', async () => {
    await search.fill('2 eggs\na banana\nan apple');
    await expect(card).toContainText('to Lunch · Today');
    await tap(row(card, '2 eggs').getByText('Egg', { exact: true }));
    await field(page, 'Quantity').fill('3');
    await tap(row(card, 'a banana').getByText('Banana', { exact: true }));
    await field(page, 'Swap for').fill('a pear');
    await tap(button(page, /^Choose Pear,/).first());
    await press(page, 'Remove an apple');
    await search.fill('2 eggs\na banana\nan apple\nzzqxv\nstew 400 kcal');
    await expect(row(card, 'zzqxv')).toContainText('No match');
    await expect(row(card, '2 eggs')).toContainText(/3 .*eggs/);
    await expect(button(page, 'Put back an apple')).toBeVisible();
    await press(page, 'Back');
    await press(page, 'Keep editing');
  });

  await test.step('words with no food are never dropped unasked', async () => {
    await expect(button(page, 'Add all')).toContainText('1 to check first');
    await press(page, 'Add all');
    await press(page, 'Find it');
    await press(page, 'Enter it manually');
    await expect(field(page, 'Name')).toHaveValue('Zzqxv');
    await field(page, 'Calories').fill('50');
    await press(page, /^Save/);
    await expect(row(card, 'zzqxv')).toContainText('50 kcal');
    expect(await entries()).toEqual([]);

    await search.fill(`${await search.inputValue()}\nqqzzv`);
    await expect(row(card, 'qqzzv')).toContainText('No match');
    await press(page, 'Add all');
    await press(page, 'Leave it out');
    await expect
      .poll(entries)
      .toMatchObject([
        { name: 'Egg', servings: 3, date: TODAY, meal: 'lunch' },
        { name: 'Pear' },
        { name: 'Zzqxv', kcal: 50 },
        { name: 'Stew', kcal: 400, protein: null },
      ]);
    expect(await account.records('ownFood')).toMatchObject([{ name: 'Zzqxv' }]);
  });

  await test.step("offline, the line is read against the player's foods", async () => {
    await page.context().setOffline(true);
    await searchFor(page, '2 figs');
    await expect(shown(page, 'Not among your foods')).toBeVisible();
    await search.fill('a pear and 1 egg');
    await expect(row(card, '1 egg')).toContainText('71.5 kcal');
    await press(page, 'Add all');
    await expect(region(page, 'Lunch').getByRole('group')).toHaveCount(6);
  });
});

test('dishes, templates and past meals are found again, and follow a correction', async ({
  setClock,
  newAccount,
  signIn,
}) => {
  await setClock(NOON);
  const account = await newAccount({ calorieGoal: 2000 });
  const { id: sourceId, ...bar } = await account.call('GET', '/foods/barcode/0036000291452');
  await account.seed('mealTemplate', {
    name: 'Trail snack',
    items: [{ ...bar, sourceId, servings: 2 }],
  });
  await account.seed('foodEntry', [
    entry('Fish pie', YESTERDAY, 'dinner', { protein: 20 }),
    entry('Peas', YESTERDAY, 'dinner', { protein: 5 }),
  ]);
  const page = await signIn(account);
  const search = field(page, 'Search foods');
  const lunch = region(page, 'Lunch');

  await test.step('a past meal is named by when it was eaten, and goes to this meal', async () => {
    await searchFor(page, "yesterday's dinner");
    await press(page, 'Add Dinner · Yesterday');
    await expect(region(page, 'So far')).toHaveText('Lunch 200 kcal · 25 g protein1,800 kcal left');
  });

  await test.step('a pasted list is kept as a dish and logged as one entry', async () => {
    await search.fill('• 400g maple crunch bar, finely chopped\n• 500 g vanilla skyr yogurt');
    await press(page, 'Keep as a dish');
    await field(page, 'Name').fill('Trifle pots');
    await press(page, 'Save dish');
    await expect(shown(page, 'Give the servings or the cooked weight')).toBeVisible();
    const list = field(page, 'Ingredients');
    await list.fill(`${await list.inputValue()}\nServes 4`);
    await expect(field(page, 'Servings')).toHaveValue('4');
    await field(page, 'Cooked weight').fill('1,000');
    await press(page, 'Save dish');
    await press(page, 'Save');
    await expect(row(lunch, 'Trifle pots')).toContainText('(250 g)475');
  });

  await test.step('a correction reaches the dish and the template, but no entry', async () => {
    await searchFor(page, 'maple crunch bar');
    await openRow(page, 'Maple crunch bar');
    await press(page, 'Fix these numbers');
    await field(page, 'Calories').fill('160');
    await press(page, /^Save/);
    await expect(heading(page, 'Choose a serving')).toBeVisible();
    await press(page, 'Back');
    await search.fill('trail snack');
    await expect(row(page, 'Trail snack')).toContainText('320 kcal');
    await search.fill('200g trifle pots');
    await expect(row(page, 'Trifle pots')).toContainText('400 kcal');
    await press(page, 'Back');
  });

  await test.step('its ingredients are edited later', async () => {
    await press(page, /Your own foods/);
    await press(page, /^Trifle pots/);
    await press(page, 'Remove Vanilla skyr yogurt');
    await field(page, 'More ingredients').fill('custard 200 kcal');
    await expect(button(page, 'Save dish')).toContainText('450 kcal');
    await press(page, 'Save dish');
    await expect(button(page, /^Trifle pots/)).toContainText('450 kcal');
    await press(page, 'Back');
    await expect(row(lunch, 'Trifle pots')).toContainText('(250 g)475');
  });

  await test.step('a meal is copied to any other, with the dish as it is now', async () => {
    await press(page, 'More for lunch');
    await press(page, /^Copy to another meal/);
    await tap(radio(page, 'Dinner'));
    await press(page, 'Copy to Dinner · Tomorrow');
    await expect(button(page, 'Date: Tomorrow')).toBeVisible();
    await expect(region(page, 'Dinner')).toContainText('Dinner650 kcal');
  });
});
