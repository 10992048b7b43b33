import type { Page } from '@playwright/test';
import { field, heading, press, radio, region, shown } from './support/controls';
import { row, typeCode } from './support/food';
import { expect, test } from './support/test';

const scan = (page: Page) => press(page, 'Scan barcode');
const back = (page: Page) => press(page, 'Back');

test('Acceptance check 3: Unknown barcode', async ({ player, holdUp }) => {
  const { page } = player;
  holdUp('ean13', '4006381333931');
  await scan(page);
  await expect(heading(page, 'Manual entry')).toBeVisible();
  await expect(field(page, 'Barcode')).toHaveValue('4006381333931');
  await expect(field(page, 'Barcode')).toBeInViewport();

  await field(page, 'Name').fill('Rice cakes');
  await field(page, 'Calories').fill('35');
  await press(page, 'Save');
  await expect(row(page, 'Rice cakes')).toContainText('+5 XP');

  // From now on the phone knows it by itself.
  await page.context().setOffline(true);
  await scan(page);
  await expect(heading(page, 'Rice cakes')).toBeVisible();
});

test('a product that is scanned again is known', async ({ player, holdUp }) => {
  const { page } = player;

  await test.step('"Save and scan next" passes over the product just saved', async () => {
    holdUp('upce', '04963406');
    await scan(page);
    await press(page, 'Save and scan next');
    await expect(shown(page, 'That one is saved')).toBeVisible();
    await press(page, 'Add the same again');
    await expect(heading(page, 'Classic cola')).toBeVisible();

    holdUp('upca', '036000291452');
    await press(page, 'Save and scan next');
    await expect(heading(page, 'Maple crunch bar')).toBeVisible();
    await press(page, 'Save');
    await expect(region(page, 'Day total')).toContainText('426.9 / 2,000 kcal');
  });

  await test.step('a product whose numbers were fixed scans as the own copy', async () => {
    holdUp('upce', '04963406');
    await scan(page);
    await press(page, 'Fix these numbers');
    await field(page, 'Calories').fill('150');
    await press(page, 'Save');
    await expect(shown(page, /^Your own food$/)).toBeVisible();
    await back(page);

    holdUp('upca', '049000006346');
    await scan(page);
    await expect(region(page, 'Preview')).toContainText(/^150 kcal.*1 can/);
  });
});

test('typed codes work in every spelling, and say what is wrong', async ({ player }) => {
  const { page } = player;
  await scan(page);
  await typeCode(page, '4311501062448');
  await expect(shown(page, 'check the digits')).toBeVisible();

  for (const code of ['049000006346', '00049000006346', '04963406', '0 49000 00634 6']) {
    await typeCode(page, code);
    await expect(heading(page, 'Classic cola')).toBeVisible();
    await back(page);
    await scan(page);
  }

  await typeCode(page, '3017620422003');
  await expect(shown(page, 'Calories are estimated')).toBeVisible();
  await expect(field(page, 'Quantity')).not.toHaveValue('100');
  await back(page);
  await scan(page);
  await typeCode(page, '01234565');
  await expect(row(page, 'Ginger chews')).toBeVisible();
  await expect(row(page, 'Rye crispbread')).toBeVisible();
  await scan(page);
  await typeCode(page, '2406024003177');
  await expect(shown(page, 'A shop label')).toBeVisible();
  await expect(field(page, 'Barcode')).toHaveValue('2406024003177');
});

test('every code is read, whatever fails on the way', async ({ player, holdUp, faults }) => {
  const { page } = player;

  await test.step('a decoder that fails to load is reported, and loads on a second try', async () => {
    await page.route('**/zxing_reader*.wasm', (route) => route.abort());
    holdUp('ean8', '96385074');
    await scan(page);
    await expect(shown(page, 'The barcode reader did not load')).toBeVisible();
    faults.length = 0;
    await page.unrouteAll();
    await press(page, 'Try again');
    await expect(heading(page, 'Mint pastilles')).toBeVisible();
    await back(page);
  });

  await test.step('a failed look-up is never "not found": it offers retry and manual entry', async () => {
    await page.route('**/foods/barcode/*', (route) => route.abort());
    holdUp('ean8', '96385074');
    await scan(page);
    await expect(shown(page, 'Needs connection')).toBeVisible();
    await press(page, 'Manual entry');
    await expect(field(page, 'Barcode')).toHaveValue('96385074');
    await expect(shown(page, 'not in the catalogue')).toHaveCount(0);

    await back(page);
    await scan(page);
    await expect(shown(page, 'Needs connection')).toBeVisible();
    await page.unrouteAll();
    await press(page, 'Try again');
    await expect(heading(page, 'Mint pastilles')).toBeVisible();
    await back(page);
  });

  await test.step('the camera reads all four formats, and is off once the scanner is left', async () => {
    const products = [
      ['ean13', '5901234123457', 'Vanilla skyr yogurt'],
      ['ean8', '96385074', 'Mint pastilles'],
      ['upca', '036000291452', 'Maple crunch bar'],
      ['upce', '01234565', 'Ginger chews'],
      ['ean8', '01234565', 'Rye crispbread'],
      ['upce', '04963406', 'Classic cola'],
    ] as const;
    for (const [format, code, name] of products) {
      holdUp(format, code);
      await scan(page);
      await expect(heading(page, name)).toBeVisible();
      await expect(page.locator('video')).toHaveCount(0);
      await back(page);
    }

    await scan(page);
    await expect(region(page, 'Preview')).toContainText('138.5 kcal');
    await expect(radio(page, 'ml')).toBeVisible();
  });
});

test('with the camera denied, the code can still be typed', async ({ player }) => {
  const { page } = player;
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await scan(page);
  await expect(shown(page, 'Camera access is off')).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
  await page.route('**/foods/barcode/*', async (route) => {
    await expect(shown(page, 'Looking for this code')).toBeVisible();
    await route.continue();
  });
  await typeCode(page, '96385074');
  await expect(heading(page, 'Mint pastilles')).toBeVisible();
  await press(page, 'Save and scan next');
  await press(page, 'Add the same again');
  await press(page, 'Save');
  await expect(row(page, 'Mint pastilles')).toHaveCount(2);
});
