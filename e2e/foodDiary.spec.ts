import { button, field, heading, press, radio, region, shown, tap } from './support/controls';
import { entry, openDiary, openRow, row, searchFor } from './support/food';
import { swipeLeft } from './support/taps';
import { expect, test } from './support/test';

test.describe('in Los Angeles', () => {
  test.use({ hasOwnWindow: true, timezoneId: 'America/Los_Angeles' });

  test('dinner at 19:00 is dated today, and each way of adding keeps a picked day', async ({
    setClock,
    newAccount,
    signIn,
    holdUp,
  }) => {
    await setClock('2027-01-07T03:00:00Z');
    const account = await newAccount();
    await account.seed('mealTemplate', { name: 'Supper', items: [entry('Toast', '', 'snack')] });
    const page = await signIn(account);
    await searchFor(page, 'half an apple');
    await openRow(page, 'Apple');
    await press(page, 'Save');
    await expect(row(region(page, 'Dinner'), 'Apple')).toContainText('½');

    await press(page, 'Previous day');
    await press(page, 'Add to snack');
    await field(page, 'Search foods').fill('banana');
    await openRow(page, 'Banana');
    await tap(radio(page, 'Lunch'));
    await press(page, 'Save and add more');
    await expect(field(page, 'Search foods')).toBeFocused();
    await press(page, 'Manual entry');
    await field(page, 'Name').fill('Flapjack');
    await field(page, 'Calories').fill('300');
    await press(page, 'Save');
    await expect(row(region(page, 'Lunch'), 'Flapjack')).toBeVisible();
    holdUp('upce', '04963406');
    await press(page, 'Scan barcode');
    await press(page, 'Save');
    await press(page, 'More for breakfast');
    await press(page, /Apply a template/);
    await press(row(page, 'Supper'), 'Add to breakfast');
    await expect(button(page, 'Date: Yesterday')).toBeVisible();

    const saved = async () =>
      (await account.records('foodEntry')).map(({ name, date, meal }) => `${date} ${meal} ${name}`);
    await expect
      .poll(saved)
      .toEqual([
        '2027-01-06 dinner Apple',
        '2027-01-05 lunch Banana',
        '2027-01-05 lunch Flapjack',
        '2027-01-05 dinner Classic cola',
        '2027-01-05 breakfast Toast',
      ]);
  });
});

test('a meal is copied, changed, deleted and kept as a template', async ({
  setClock,
  newAccount,
  signIn,
}) => {
  await setClock('2027-03-02T08:00:00Z');
  const account = await newAccount();
  await account.seed('foodEntry', [
    entry('Porridge', '2027-03-01', 'breakfast', { protein: 6 }),
    entry('Latte', '2027-03-01', 'breakfast'),
  ]);
  const page = await signIn(account);
  const breakfast = region(page, 'Breakfast');
  await openDiary(page);
  await press(breakfast, /Copy from the day before/);
  await expect(breakfast).toContainText(/^Breakfast200 kcal.*Protein\s6\+ g/s);
  await expect(shown(page, '+ means at least')).toBeVisible();

  await press(page, 'More for breakfast');
  await press(page, /Save as a template/);
  await field(page, 'Name').fill('Weekday start');
  await press(page, 'Save template');

  await openRow(page, 'Latte');
  await press(page, 'More');
  await tap(radio(page, 'Snack'));
  await press(page, 'Save');
  await expect(row(region(page, 'Snack'), 'Latte')).toContainText('2 servings200+5 XP');
  await expect(row(page, 'Latte')).toBeInViewport();
  await openRow(page, 'Latte');
  await press(page, 'Date: Today');
  await press(page, /Wednesday 3 March/);
  await press(page, 'Save');
  await expect(button(page, 'Date: Tomorrow')).toBeVisible();
  await openRow(page, 'Latte');
  await press(page, 'Delete entry');
  await expect(row(page, 'Latte')).toHaveCount(0);
  await press(page, 'Previous day');

  const porridge = row(page, 'Porridge');
  const name = porridge.getByText('Porridge');
  await swipeLeft(porridge);
  await expect(name).not.toBeInViewport({ ratio: 1 });
  await tap(porridge);
  await expect(name).toBeInViewport({ ratio: 1 });
  await button(page, 'Delete Porridge').focus();
  await expect(name).not.toBeInViewport({ ratio: 1 });
  await page.keyboard.press('Tab');
  await expect(name).toBeInViewport({ ratio: 1 });
  await swipeLeft(porridge);
  await press(page, 'Delete Porridge');
  await expect(breakfast).toContainText('Breakfast0 kcal');
  await press(page, 'Undo');
  await expect(breakfast).toContainText('Breakfast100 kcal');

  await press(page, /Meal templates/);
  await press(page, 'Edit Weekday start');
  await press(page, 'Remove Latte');
  await press(page, 'Add a food');
  await field(page, 'Search foods').fill('maple crunch');
  await openRow(page, 'Maple crunch bar');
  await field(page, 'Quantity').fill('2');
  await press(page, 'Done');
  await press(page, 'Save template');
  await press(row(page, 'Weekday start'), 'Add to breakfast');
  await expect(breakfast).toContainText('Breakfast500 kcal');
  await press(page, 'Undo');
  await expect(breakfast).toContainText('Breakfast100 kcal');

  await press(page, /Meal templates/);
  await press(page, 'Edit Weekday start');
  await press(page, 'Delete template');
  await expect(shown(page, 'No templates yet')).toBeVisible();
});

test('a refused entry stays on its row with the reason until fixed or discarded', async ({
  player,
}) => {
  const { page } = player;
  // Spoils the writes on their way, so that the real server refuses them.
  await page.route('**/sync', (route) =>
    route.continue({
      postData: route.request().postData()!.replaceAll('"servings":1', '"servings":0'),
    }),
  );
  await searchFor(page, 'banana');
  await press(page, 'Add Banana');
  await field(page, 'Search foods').fill('apple');
  await press(page, 'Add Apple');
  await expect(row(page, 'Apple').getByLabel('Added')).toBeVisible();
  await page.goto('/diary');
  await expect(row(page, 'Banana')).toContainText('Servings must be between 0.1 and 50');

  await press(row(page, 'Apple'), 'Discard');
  await expect(row(page, 'Apple')).toHaveCount(0);
  await openRow(page, 'Banana');
  await expect(heading(page, 'Edit entry')).toBeVisible();
  await press(page, 'More');
  await press(page, 'Save');
  await expect(row(page, 'Banana')).toContainText('+5 XP');
  expect(await player.records('foodEntry')).toMatchObject([{ name: 'Banana', servings: 2 }]);
});
