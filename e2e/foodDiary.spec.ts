import { button, field, heading, radio, region, shown } from './support/controls';
import { entry, openDiary, openRow, row, searchFor } from './support/food';
import { swipeLeft } from './support/taps';
import { expect, test } from './support/test';

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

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
    await button(page, 'Save').click();
    await expect(row(region(page, 'Dinner'), 'Apple')).toContainText('½');

    await button(page, 'Previous day').click();
    await button(page, 'Add to snack').click();
    await field(page, 'Search foods').fill('banana');
    await openRow(page, 'Banana');
    await radio(page, 'Lunch').click();
    await button(page, 'Save and add more').click();
    await expect(field(page, 'Search foods')).toBeFocused();
    await button(page, 'Manual entry').click();
    await field(page, 'Name').fill('Flapjack');
    await field(page, 'Calories').fill('300');
    await button(page, 'Save').click();
    await expect(row(region(page, 'Lunch'), 'Flapjack')).toBeVisible();
    holdUp('upce', '04963406');
    await button(page, 'Scan barcode').click();
    await button(page, 'Save').click();
    await button(page, 'More for breakfast').click();
    await button(page, /Apply a template/).click();
    await button(row(page, 'Supper'), 'Add to breakfast').click();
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
  await button(breakfast, /Copy from the day before/).click();
  await expect(breakfast).toContainText(/^Breakfast200 kcal.*Protein\s6\+ g/s);
  await expect(shown(page, '+ means at least')).toBeVisible();

  await button(page, 'More for breakfast').click();
  await button(page, /Save as a template/).click();
  await field(page, 'Name').fill('Weekday start');
  await button(page, 'Save template').click();

  await openRow(page, 'Latte');
  await button(page, 'More').click();
  await radio(page, 'Snack').click();
  await button(page, 'Save').click();
  await expect(row(region(page, 'Snack'), 'Latte')).toContainText('2 servings200+5 XP');
  await expect(row(page, 'Latte')).toBeInViewport();
  await openRow(page, 'Latte');
  await button(page, 'Date: Today').click();
  await button(page, /Wednesday 3 March/).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Date: Tomorrow')).toBeVisible();
  await openRow(page, 'Latte');
  await button(page, 'Delete entry').click();
  await expect(row(page, 'Latte')).toHaveCount(0);
  await button(page, 'Previous day').click();

  const porridge = row(page, 'Porridge');
  const name = porridge.getByText('Porridge');
  await swipeLeft(porridge);
  await expect(name).not.toBeInViewport({ ratio: 1 });
  await porridge.click();
  await expect(name).toBeInViewport({ ratio: 1 });
  await button(page, 'Delete Porridge').focus();
  await expect(name).not.toBeInViewport({ ratio: 1 });
  await page.keyboard.press('Tab');
  await expect(name).toBeInViewport({ ratio: 1 });
  await swipeLeft(porridge);
  await button(page, 'Delete Porridge').click();
  await expect(breakfast).toContainText('Breakfast0 kcal');
  await button(page, 'Undo').click();
  await expect(breakfast).toContainText('Breakfast100 kcal');

  await button(page, /Meal templates/).click();
  await button(page, 'Edit Weekday start').click();
  await button(page, 'Remove Latte').click();
  await button(page, 'Add a food').click();
  await field(page, 'Search foods').fill('maple crunch');
  await openRow(page, 'Maple crunch bar');
  await field(page, 'Quantity').fill('2');
  await button(page, 'Done').click();
  await button(page, 'Save template').click();
  await button(row(page, 'Weekday start'), 'Add to breakfast').click();
  await expect(breakfast).toContainText('Breakfast500 kcal');
  await button(page, 'Undo').click();
  await expect(breakfast).toContainText('Breakfast100 kcal');

  await button(page, /Meal templates/).click();
  await button(page, 'Edit Weekday start').click();
  await button(page, 'Delete template').click();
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
  await button(page, 'Add Banana').click();
  await field(page, 'Search foods').fill('apple');
  await button(page, 'Add Apple').click();
  await expect(row(page, 'Apple').getByLabel('Added')).toBeVisible();
  await page.goto('/diary');
  await expect(row(page, 'Banana')).toContainText('Servings must be between 0.1 and 50');

  await button(row(page, 'Apple'), 'Discard').click();
  await expect(row(page, 'Apple')).toHaveCount(0);
  await openRow(page, 'Banana');
  await expect(heading(page, 'Edit entry')).toBeVisible();
  await button(page, 'More').click();
  await button(page, 'Save').click();
  await expect(row(page, 'Banana')).toContainText('+5 XP');
  expect(await player.records('foodEntry')).toMatchObject([{ name: 'Banana', servings: 2 }]);
});
