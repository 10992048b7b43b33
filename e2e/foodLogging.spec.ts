import type { Locator } from '@playwright/test';
import { button, field, press, radio, region, shown, tap } from './support/controls';
import { openDiary, openRow, row, searchFor } from './support/food';
import { endWaits } from './support/steadyBrowser';
import { expect, test } from './support/test';

test('Acceptance check 2: Meal entry', async ({ player }) => {
  const { page } = player;
  await searchFor(page, 'maple crunch');
  await expect(row(page, 'Maple crunch bar')).toContainText('150 kcal · 1 bar (40 g) · Larkfield');
  await openRow(page, 'Maple crunch bar');
  await field(page, 'Quantity').fill('2');
  await tap(radio(page, 'Lunch'));
  await expect(region(page, 'Preview')).toContainText('300 kcal1,700 kcal left today');
  await press(page, 'Save');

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
  await press(page, 'Manual entry');
  await expect(field(page, 'Name')).toHaveValue('Lentil stew');
  await field(page, 'Calories').fill('420');
  await press(page, 'Save');
  await expect(row(page, 'Lentil stew')).toContainText('Not synced yet');

  // A browser needs the network to load the app itself, so only the API stays cut off.
  await page.route(/\/(sync|health|foods\/.*)$/, (route) => route.abort());
  await page.context().setOffline(false);
  await page.reload();
  await expect(row(page, 'Lentil stew')).toContainText('Not synced yet');
  await searchFor(page, 'lent');
  await expect(row(page, 'Lentil stew')).toContainText('420 kcal');
  await expect(shown(page, 'Needs connection')).toBeVisible();
  await press(page, 'Back');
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
  async function tapInView(target: Locator) {
    await expect(target).toBeInViewport({ ratio: 1 });
    await tap(target);
    taps += 1;
  }
  async function fromHome(tapsAllowed: number, entriesAfter: number, log: () => Promise<void>) {
    if (taps > 0) await page.goto('/');
    taps = 0;
    await log();
    await expect.poll(saved).toHaveLength(entriesAfter);
    expect(taps).toBe(tapsAllowed);
  }

  await fromHome(2, 1, async () => {
    holdUp('upce', '04963406');
    await tapInView(button(page, 'Scan barcode'));
    await tapInView(button(page, 'Save'));
  });
  await fromHome(2, 2, async () => {
    await tapInView(button(page, 'Search food'));
    await expect(field(page, 'Search foods')).toBeFocused();
    await page.keyboard.type('banana');
    await tapInView(button(page, 'Add Banana'));
  });
  await fromHome(2, 3, async () => {
    await tapInView(button(page, 'Search food'));
    await expect(field(page, 'Search foods')).toBeFocused();
    await page.keyboard.type('2 eggs');
    await tapInView(button(page, 'Add Egg'));
  });
  await page.setViewportSize({ width: 320, height: 568 });
  await fromHome(2, 4, async () => {
    await tapInView(button(page, 'Search food'));
    await tapInView(button(page, 'Add Egg'));
  });
  await fromHome(4, 7, async () => {
    await tapInView(button(page, 'Search food'));
    for (const name of ['Banana', 'Egg', 'Classic cola'])
      await tapInView(button(page, `Add ${name}`));
  });
  const eggs = (await player.records('foodEntry')).filter(({ name }) => name === 'Egg');
  expect(eggs.map(({ servings }) => servings)).toEqual([2, 2, 2]);
});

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
  await press(page, 'Save');
  await expect(shown(page, /^Servings must be between 0.1 and 50/)).toBeVisible();

  await quantity.fill('200');
  await tap(radio(page, 'g'));
  await expect(preview).toContainText(/^160 kcal.*Protein\s20 g/s);
  await tap(radio(page, '1 pot (125 g)'));
  await expect(quantity).toHaveValue('2');
  await button(page, 'Less').dblclick();
  await expect(quantity).toHaveValue('0.5');

  await press(page, 'Fix these numbers');
  await expect(field(page, 'Calories')).toHaveValue('100');
  await field(page, 'Calories').fill('110');
  await press(page, 'Save');
  await expect(preview).toContainText(/^55 kcal/);
  await button(page, 'Save').dblclick();
  await expect(row(page, 'Vanilla skyr yogurt')).toContainText('½ pot (63 g)');

  await searchFor(page, 'vanilla skir');
  await expect(row(page, 'Vanilla skyr yogurt')).toContainText('55 kcal');
  await expect.poll(() => player.records('foodEntry')).toHaveLength(1);
});

test('manual entry takes a label as printed, and keeps an own food', async ({ player }) => {
  const { page } = player;
  await press(page, 'Search food');
  await press(page, 'Manual entry');
  await press(page, 'Save');
  await expect(shown(page, /^(Name is|Calories are) needed$/)).toHaveCount(2);

  await field(page, 'Name').fill('Miso broth');
  await tap(radio(page, 'Per 100 ml'));
  const figures = { Calories: '176', Protein: '2', Carbs: '6,5', Fat: '1' };
  for (const [name, text] of Object.entries(figures)) await field(page, name).fill(text);
  await tap(radio(page, 'salt'));
  await field(page, 'Salt').fill('1');
  await press(page, 'Save');
  await expect(shown(page, 'Is that figure in kJ?')).toBeVisible();
  await press(page, 'Check them');
  await press(page, 'Back');
  await press(page, 'Keep editing');
  await field(page, 'Calories').fill('1760');
  await press(page, 'Save');
  await expect(shown(page, 'No food has 1,760 kcal in 100 ml')).toBeVisible();
  await tap(radio(page, 'kJ'));
  await expect(shown(page, 'No food has')).toHaveCount(0);
  await field(page, 'Energy').fill('176');
  await press(page, 'Save');
  await expect(region(page, 'Day total')).toContainText(/^42.1 \/.*Sodium\s400 mg/s);
  await expect(button(page, 'Undo')).toBeVisible();
  await endWaits(page);
  await expect(button(page, 'Undo')).toBeHidden();

  await press(page, /Your own foods/);
  await press(page, /Miso broth.*42.1 kcal/);
  await expect(field(page, 'Energy')).toHaveValue('176');
  await field(page, 'Name').fill('Miso soup');
  await press(page, 'Save');
  await press(page, /Miso soup.*42.1 kcal/);
  await field(page, 'Brand').fill('Homemade');
  await press(page, 'Delete food');
  await press(page, 'Keep editing');
  await expect(button(page, 'Undo')).toHaveCount(0);
  await expect.poll(() => player.records('ownFood')).toMatchObject([{ name: 'Miso soup' }]);
  await press(page, 'Delete food');
  await press(page, 'Delete');
  await expect(shown(page, 'No foods of your own yet')).toBeVisible();
  await press(page, 'Back');
  await expect(row(page, 'Miso broth')).toBeVisible();
});
