import type { Locator } from '@playwright/test';
import { button, field, radio, region, shown } from './support/controls';
import { openDiary, openRow, row, searchFor } from './support/food';
import { expect, test } from './support/test';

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
    if (taps > 0) await page.goto('/');
    taps = 0;
    await log();
    await expect.poll(saved).toHaveLength(entriesAfter);
    expect(taps).toBe(tapsAllowed);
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
  await expect(shown(page, /^Servings must be between 0.1 and 50/)).toBeVisible();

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
  await expect(row(page, 'Vanilla skyr yogurt')).toContainText('½ pot (63 g)');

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
  await field(page, 'Calories').fill('1760');
  await button(page, 'Save').click();
  await expect(shown(page, 'No food has 1,760 kcal in 100 ml')).toBeVisible();
  await radio(page, 'kJ').click();
  await expect(shown(page, 'No food has')).toHaveCount(0);
  await field(page, 'Energy').fill('176');
  await button(page, 'Save').click();
  await expect(region(page, 'Day total')).toContainText(/^42.1 \/.*Sodium\s400 mg/s);

  await button(page, /Your own foods/).click();
  await button(page, /Miso broth.*42.1 kcal/).click();
  await expect(field(page, 'Energy')).toHaveValue('176');
  await field(page, 'Name').fill('Miso soup');
  await button(page, 'Save').click();
  await button(page, /Miso soup.*42.1 kcal/).click();
  await field(page, 'Brand').fill('Homemade');
  await button(page, 'Delete food').click();
  await button(page, 'Keep editing').click();
  await expect(button(page, 'Undo')).toHaveCount(0);
  await expect.poll(() => player.records('ownFood')).toMatchObject([{ name: 'Miso soup' }]);
  await button(page, 'Delete food').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No foods of your own yet')).toBeVisible();
  await button(page, 'Back').click();
  await expect(row(page, 'Miso broth')).toBeVisible();
});
