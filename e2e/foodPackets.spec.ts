import { button, field, heading, radio, region, shown } from './support/controls';
import { openDiary, openRow, row, searchFor, typeCode } from './support/food';
import { expect, test } from './support/test';

test('codes scanned with no connection wait in their meal, and take one tap once online', async ({
  player,
  holdUp,
}) => {
  const { page } = player;
  await button(page, 'Scan barcode').click();
  await page.route('**/foods/barcode/*', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' }),
  );
  await typeCode(page, '4006381333931');
  await expect(shown(page, 'Needs connection')).toBeVisible();
  await expect(shown(page, '4006381333931 is kept in')).toBeVisible();
  await expect(page.locator('video')).toBeVisible();
  await button(page, 'Close').click();

  await page.unrouteAll();
  await page.context().setOffline(true);
  holdUp('upca', '036000291452');
  await button(page, 'Scan barcode').click();
  await expect(shown(page, '036000291452 is kept in')).toBeVisible();
  await button(page, 'Try again').click();
  await button(page, 'Close').click();
  await openDiary(page);
  await expect(shown(page, /^To look up/)).toHaveCount(2);

  await page.context().setOffline(false);
  await expect.poll(() => player.records('codeToLookUp')).toHaveLength(2);
  await expect(region(page, 'Day total')).toContainText(/^0 \//);
  await button(page, 'Add Maple crunch bar').click();
  await expect(region(page, 'Day total')).toContainText(/^150 \//);
  await expect(button(page, 'Add Maple crunch bar')).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(region(page, 'Day total')).toContainText(/^0 \//);
  await button(page, 'Remove Maple crunch bar').click();

  holdUp('ean13', '4006381333931');
  await button(page, /Not in the catalogue/).click();
  await field(page, 'Name').fill('Rice cakes');
  await field(page, 'Calories').fill('35');
  await field(page, 'Amount eaten').fill('2');
  await page
    .getByRole('radiogroup', { name: 'Meal' })
    .getByRole('radio', { checked: false })
    .first()
    .click();
  await button(page, 'Save and scan next').click();
  await button(page, 'Add the same again').click();
  await button(page, 'Save').click();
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
  await button(page, 'Name a portion').click();
  await field(page, 'Name').fill('my bowl');
  await field(page, 'It holds').fill('320');
  await button(page, 'Keep this portion').click();
  await expect(radio(page, 'my bowl (320 g)')).toBeChecked();
  await radio(page, '1 pot (125 g)').click();
  await button(page, 'Save and add more').click();
  await field(page, 'Search foods').fill('my bowl of skyr');
  await expect(row(page, 'Vanilla skyr yogurt').first()).toContainText('256 kcal');

  // Kinds of food that the small catalogue lacks, as a later server might send them.
  const bar = await server.call('GET', '/foods/barcode/036000291452');
  async function scanAs(changes: object) {
    await page.route('**/foods/barcode/*', (route) =>
      route.fulfill({ json: { ...bar, ...changes } }),
    );
    await button(page, 'Scan barcode').click();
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
  await radio(page, '1 cup (90 g), estimated').click();
  await expect(shown(page, 'weight is estimated')).toBeVisible();
  await radio(page, 'g').click();
  await radio(page, 'Cooked').click();
  await expect(heading(page, 'Maple crunch bar')).toBeVisible();
  await expect(preview).toContainText(/^337.5 kcal.*90 g/);
  await button(page, 'Back').click();

  await scanAs({
    id: 'later:2',
    servingLabel: '1 item',
    servingAmount: null,
    portions: [],
    source: 'menustat',
    menuYear: 2018,
  });
  await expect(shown(page, /^Larkfield, 2018 menu$/)).toBeVisible();
  await button(page, 'More').click();
  await expect(preview).toContainText(/^300 kcal.*2 itemsProtein/);
  await expect(radio(page, 'g')).toHaveCount(0);
});
