import { button, field, heading, press, radio, region, shown, tap } from './support/controls';
import { openDiary, openRow, row, searchFor, typeCode } from './support/food';
import { expect, test } from './support/test';

test('codes scanned with no connection wait in their meal, and take one tap once online', async ({
  player,
  holdUp,
}) => {
  const { page } = player;
  await press(page, 'Scan barcode');
  await page.route('**/foods/barcode/*', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' }),
  );
  await typeCode(page, '4006381333931');
  await expect(shown(page, 'Needs connection')).toBeVisible();
  await expect(shown(page, '4006381333931 is kept in')).toBeVisible();
  await expect(page.locator('video')).toBeVisible();
  await press(page, 'Close');

  await page.unrouteAll();
  await page.context().setOffline(true);
  holdUp('upca', '036000291452');
  await press(page, 'Scan barcode');
  await expect(shown(page, '036000291452 is kept in')).toBeVisible();
  await press(page, 'Try again');
  await press(page, 'Close');
  await openDiary(page);
  await expect(shown(page, /^To look up/)).toHaveCount(2);

  await page.context().setOffline(false);
  await expect.poll(() => player.records('codeToLookUp')).toHaveLength(2);
  await expect(region(page, 'Day total')).toContainText(/^0 \//);
  await press(page, 'Add Maple crunch bar');
  await expect(region(page, 'Day total')).toContainText(/^150 \//);
  await expect(button(page, 'Add Maple crunch bar')).toHaveCount(0);
  await press(page, 'Undo');
  await expect(region(page, 'Day total')).toContainText(/^0 \//);
  await press(page, 'Remove Maple crunch bar');

  holdUp('ean13', '4006381333931');
  await press(page, /Not in the catalogue/);
  await field(page, 'Name').fill('Rice cakes');
  await field(page, 'Calories').fill('35');
  await field(page, 'Amount eaten').fill('2');
  await tap(
    page.getByRole('radiogroup', { name: 'Meal' }).getByRole('radio', { checked: false }).first(),
  );
  await press(page, 'Save and scan next');
  await press(page, 'Add the same again');
  await press(page, 'Save');
  await expect(region(page, 'Day total')).toContainText(/^140 \//);
  await expect.poll(() => player.records('codeToLookUp')).toEqual([]);
});

test('the picker keeps a named portion, switches to raw, and says what it does not know', async ({
  player,
  server,
}) => {
  const { page } = player;
  const preview = region(page, 'Preview');
  await searchFor(page, 'skyr');
  await openRow(page, 'Vanilla skyr yogurt');
  await press(page, 'Name a portion');
  await field(page, 'Name').fill('my bowl');
  await field(page, 'It holds').fill('320');
  await press(page, 'Keep this portion');
  await expect(radio(page, 'my bowl (320 g)')).toBeChecked();
  await tap(radio(page, '1 pot (125 g)'));
  await press(page, 'Save and add more');
  await field(page, 'Search foods').fill('my bowl of skyr');
  await expect(row(page, 'Vanilla skyr yogurt').first()).toContainText('256 kcal');

  // Kinds of food that the small catalogue lacks, as a later server might send them.
  const bar = await server.call('GET', '/foods/barcode/036000291452');
  async function scanAs(changes: object) {
    await page.route('**/foods/barcode/*', (route) =>
      route.fulfill({ json: { ...bar, ...changes } }),
    );
    await press(page, 'Scan barcode');
    await typeCode(page, '036000291452');
  }

  const cup = { label: '1 cup', amount: 90, estimated: true, kind: 'heap' };
  await scanAs({
    id: 'later:1',
    name: 'Bar dough',
    kcal: 200,
    state: 'raw',
    counterpartId: bar.id,
    doubtful: true,
    portions: [...bar.portions, cup],
    source: 'later',
    grade: 'A',
  });
  await expect(shown(page, 'check the packet')).toBeVisible();
  await tap(radio(page, '1 cup (90 g), estimated'));
  await expect(shown(page, 'weight is estimated')).toBeVisible();
  await tap(radio(page, 'g'));
  await tap(radio(page, 'Cooked'));
  await expect(heading(page, 'Maple crunch bar')).toBeVisible();
  await expect(preview).toContainText(/^337.5 kcal.*90 g/);
  await press(page, 'Back');

  await scanAs({
    id: 'later:2',
    servingLabel: '1 item',
    servingAmount: null,
    portions: [],
    source: 'menustat',
    menuYear: 2018,
  });
  await expect(shown(page, /^Larkfield, 2018 menu$/)).toBeVisible();
  await press(page, 'More');
  await expect(preview).toContainText(/^300 kcal.*2 itemsProtein/);
  await expect(radio(page, 'g')).toHaveCount(0);
});
