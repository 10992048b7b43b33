import type { Locator } from '@playwright/test';
import {
  button,
  entry,
  expect,
  field,
  heading,
  openDiary,
  openRow,
  radio,
  region,
  row,
  searchFor,
  shown,
  test,
} from './support/food';

test('Acceptance check 2: Meal entry', async ({ player }) => {
  const { page } = player;
  await searchFor(page, 'maple crunch');
  await expect(row(page, 'Maple crunch bar')).toContainText('150 kcal · 1 bar (40 g) · Larkfield');
  await openRow(page, 'Maple crunch bar');
  await field(page, 'Quantity').fill('2');
  await radio(page, 'Lunch').click();
  await expect(region(page, 'Preview')).toContainText('300 kcal1,700 kcal left today');
  await button(page, 'Save').click();

  await expect(region(page, 'Lunch')).toContainText('Lunch300 kcal');
  await expect(region(page, 'Lunch')).toContainText(/Protein\s8 g.*Fiber\s–/s);
  await expect(region(page, 'Day total')).toContainText('300 / 2,000 kcal');
  await expect(row(page, 'Maple crunch bar')).toContainText('+5 XP');
  expect((await player.me()).totalXp).toBe(5);
});

test('an entry made offline survives a reload, syncs and shows on a second browser', async ({
  player,
  signIn,
  newPage,
}) => {
  const { page } = player;
  await page.context().setOffline(true);
  await searchFor(page, 'lentil stew');
  await expect(shown(page, 'Needs connection')).toBeVisible();
  await button(page, 'Manual entry').click();
  await expect(field(page, 'Name')).toHaveValue('Lentil stew');
  await field(page, 'Calories').fill('420');
  await button(page, 'Save').click();
  await expect(row(page, 'Lentil stew')).toContainText('Not synced yet');

  // A browser needs the network to load the app itself, so only the API stays cut off.
  await page.route(/\/(sync|health|foods\/.*)$/, (route) => route.abort());
  await page.context().setOffline(false);
  await page.reload();
  await expect(row(page, 'Lentil stew')).toContainText('Not synced yet');
  await searchFor(page, 'lent');
  await expect(row(page, 'Lentil stew')).toContainText('420 kcal');
  await expect(shown(page, 'Needs connection')).toBeVisible();
  await button(page, 'Back').click();
  expect(await player.records('foodEntry')).toEqual([]);

  await page.context().setOffline(true);
  await page.unrouteAll();
  await page.context().setOffline(false);
  await expect(row(page, 'Lentil stew')).toContainText('+5 XP');
  const second = await signIn(player, await newPage());
  await openDiary(second);
  await expect(row(second, 'Lentil stew')).toHaveCount(1);
});

test('logging from Home takes two taps, and three foods take four', async ({ player, holdUp }) => {
  const { page } = player;
  const saved = async () => (await player.records('foodEntry')).map(({ name }) => name);
  let taps = 0;
  async function tap(target: Locator) {
    await expect(target).toBeInViewport({ ratio: 1 });
    await target.click();
    taps += 1;
  }
  async function fromHome(tapsAllowed: number, entriesAfter: number, log: () => Promise<void>) {
    taps = 0;
    await log();
    await expect.poll(saved).toHaveLength(entriesAfter);
    expect(taps).toBe(tapsAllowed);
    await page.goto('/');
  }

  await fromHome(2, 1, async () => {
    holdUp('upce', '04963406');
    await tap(button(page, 'Scan barcode'));
    await tap(button(page, 'Save'));
  });
  await fromHome(2, 2, async () => {
    await tap(button(page, 'Search food'));
    await expect(field(page, 'Search foods')).toBeFocused();
    await page.keyboard.type('banana');
    await tap(button(page, 'Add Banana'));
  });
  await fromHome(2, 3, async () => {
    await tap(button(page, 'Search food'));
    await page.keyboard.type('2 eggs');
    await tap(button(page, 'Add Egg'));
  });
  await page.setViewportSize({ width: 320, height: 568 });
  await fromHome(2, 4, async () => {
    await tap(button(page, 'Search food'));
    await tap(button(page, 'Add Egg'));
  });
  await fromHome(4, 7, async () => {
    await tap(button(page, 'Search food'));
    for (const name of ['Banana', 'Egg', 'Classic cola']) await tap(button(page, `Add ${name}`));
  });
  const eggs = (await player.records('foodEntry')).filter(({ name }) => name === 'Egg');
  expect(eggs.map(({ servings }) => servings)).toEqual([2, 2, 2]);
});

test('search puts a logged food first, treats any text as text, and undoes a quick add', async ({
  player,
}) => {
  const { page } = player;
  const search = field(page, 'Search foods');
  const first = page.getByRole('group').first();
  await searchFor(page, 'skyr');
  await button(page, 'Add Vanilla skyr yogurt').click();
  await expect(row(page, 'Vanilla skyr yogurt').getByLabel('Added')).toBeVisible();
  // The words are left selected, so the next food is typed straight over them.
  await page.keyboard.type('yog');
  await expect(search).toHaveValue('yog');
  await expect(row(page, 'Yogurt, plain')).toBeVisible();
  await expect(first).toContainText('Vanilla skyr yogurt');
  await expect(row(page, 'Vanilla skyr yogurt')).toHaveCount(1);
  await button(page, 'Undo').click();
  await expect(row(page, 'Vanilla skyr yogurt').getByLabel('Added')).toHaveCount(0);

  for (const text of ['"', '*', 'AND', 'NEAR(', '%', '🍑', '7up', '2% milk', '5 hour energy']) {
    const answered = page.waitForResponse((to) => new URL(to.url()).searchParams.get('q') === text);
    await search.fill(text);
    expect((await answered).status()).toBe(200);
  }
  await search.fill('   ');
  await expect(shown(page, 'What did you eat?')).toBeVisible();

  await search.fill('150g rice');
  await expect(first).toContainText('· 150 g');
  await search.fill('0 49000 00634 6');
  await expect(first).toContainText('Classic cola');
  await search.fill('zzqxv');
  await button(page, 'Enter it manually').click();
  await expect(field(page, 'Name')).toHaveValue('Zzqxv');
});

test('a slow search can be cancelled, a late answer is dropped, and the list pages', async ({
  player,
}) => {
  const { page } = player;
  const { promise: released, resolve: release } = held();
  await page.route(/q=chi&/, async (route) => {
    await released;
    await route.continue();
  });
  await searchFor(page, 'chi');
  await expect(page.getByRole('progressbar', { name: 'Searching' })).toBeVisible();
  await button(page, 'Cancel search').click();
  await expect(shown(page, 'Search cancelled')).toBeVisible();

  await button(page, 'Try again').click();
  await field(page, 'Search foods').fill('chicken');
  await expect(page.getByRole('group').first()).toContainText(/chicken/i);
  const forChicken = await page.getByRole('group').first().innerText();
  release();
  await page.unrouteAll({ behavior: 'wait' });
  await expect(page.getByRole('group', { name: /chips|chili/i })).toHaveCount(0);
  expect(await page.getByRole('group').first().innerText()).toBe(forChicken);

  const secondPage = page.waitForResponse(/q=c&page=2/);
  await field(page, 'Search foods').fill('c');
  const scrolling = setInterval(
    () =>
      page
        .getByRole('group')
        .last()
        .hover()
        .catch(() => {}),
    200,
  );
  await secondPage.finally(() => clearInterval(scrolling));
});

function held() {
  let resolve = () => {};
  const promise = new Promise<void>((done) => (resolve = done));
  return { promise, resolve };
}

test('the picker reads amounts as people type them, and can fix a food', async ({ player }) => {
  const { page } = player;
  const quantity = field(page, 'Quantity');
  const preview = region(page, 'Preview');
  await searchFor(page, 'skyr');
  await openRow(page, 'Vanilla skyr yogurt');
  await expect(shown(page, /Open Food Facts.*Open Database License/)).toBeVisible();
  for (const [text, kcal] of Object.entries({ '1,5': 150, '1 1/2': 150, '1½': 150, '3/4': 75 })) {
    await quantity.fill('0');
    await quantity.fill(text);
    await expect(preview).toContainText(new RegExp(`^${kcal} kcal`));
  }
  await quantity.fill('1,500');
  await expect(shown(page, '1,500 is ambiguous')).toBeVisible();
  await quantity.fill('51');
  await button(page, 'Save').click();
  await expect(shown(page, 'Servings must be between 0.1 and 50')).toBeVisible();

  await quantity.fill('200');
  await radio(page, 'g').click();
  await expect(preview).toContainText(/^160 kcal.*Protein\s20 g/s);
  await radio(page, '1 pot (125 g)').click();
  await expect(quantity).toHaveValue('2');
  await button(page, 'Less').dblclick();
  await expect(quantity).toHaveValue('0.5');

  await button(page, 'Fix these numbers').click();
  await expect(field(page, 'Calories')).toHaveValue('100');
  await field(page, 'Calories').fill('110');
  await button(page, 'Save').click();
  await expect(preview).toContainText(/^55 kcal/);
  await button(page, 'Save').dblclick();
  await expect(row(page, 'Vanilla skyr yogurt')).toContainText('0.5 pot (63 g)');

  await searchFor(page, 'vanilla skir');
  await expect(row(page, 'Vanilla skyr yogurt')).toContainText('55 kcal');
  await expect.poll(() => player.records('foodEntry')).toHaveLength(1);
});

test('manual entry takes a label as printed, and keeps an own food', async ({ player }) => {
  const { page } = player;
  await button(page, 'Search food').click();
  await button(page, 'Manual entry').click();
  await button(page, 'Save').click();
  await expect(shown(page, /^(Name is|Calories are) needed$/)).toHaveCount(2);

  await field(page, 'Name').fill('Miso broth');
  await radio(page, 'Per 100 ml').click();
  const figures = { Calories: '176', Protein: '2', Carbs: '6,5', Fat: '1' };
  for (const [name, text] of Object.entries(figures)) await field(page, name).fill(text);
  await radio(page, 'salt').click();
  await field(page, 'Salt').fill('1');
  await button(page, 'Save').click();
  await expect(shown(page, 'Is that figure in kJ?')).toBeVisible();
  await button(page, 'Check them').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await radio(page, 'kJ').click();
  await button(page, 'Save').click();
  await expect(region(page, 'Day total')).toContainText(/^42.1 \/.*Sodium\s400 mg/s);

  await button(page, /Your own foods/).click();
  await button(page, /Miso broth.*42.1 kcal/).click();
  await expect(field(page, 'Energy')).toHaveValue('176');
  await field(page, 'Name').fill('Miso soup');
  await button(page, 'Save').click();
  await button(page, /Miso soup.*42.1 kcal/).click();
  await button(page, 'Delete food').click();
  await expect(shown(page, 'No foods of your own yet')).toBeVisible();
  await button(page, 'Back').click();
  await expect(row(page, 'Miso broth')).toBeVisible();
});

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
    await expect(row(region(page, 'Dinner'), 'Apple')).toContainText('0.5');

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

  await row(page, 'Porridge').hover();
  const { y } = (await row(page, 'Porridge').boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(40, y + 30, { steps: 8 });
  await page.mouse.up();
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
