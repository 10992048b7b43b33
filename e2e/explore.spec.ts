import { press } from './support/controls';
import { expect, test } from './support/test';

// Bryant Park is built in. A thousandth of a degree of latitude is 111 m.
const northOfPark = (degrees: number) => ({ latitude: 40.7536 + degrees, longitude: -73.9832 });

test('Acceptance check 8: Check-in range', async ({ player }) => {
  const { page } = player;
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(northOfPark(0.0045));
  await press(page, 'Explore');
  await page.getByRole('button', { name: /Bryant Park.*500 m/ }).click();
  const sheet = page.getByRole('dialog');
  const checkIn = sheet.getByRole('button', { name: 'Check in' });
  await expect(sheet.getByText('500 m away')).toBeVisible();
  await expect(checkIn).toBeDisabled();

  await page.context().setGeolocation(northOfPark(0.00091));
  await expect(sheet.getByText('101 m away')).toBeVisible();
  await expect(checkIn).toBeDisabled();

  await page.context().setGeolocation(northOfPark(0.0009));
  await expect(sheet.getByText('100 m away')).toBeVisible();
  await checkIn.click();
  await sheet.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: /Bryant Park.*Checked in today/ })).toBeVisible();
  expect(await player.records('xpEvent')).toContainEqual(
    expect.objectContaining({ source: 'checkIn', amount: 15 }),
  );

  await test.step('it is deleted with its XP', async () => {
    for (const name of ['Your check-ins', 'Delete the check-in at Bryant Park', 'Delete']) {
      await press(page, name);
    }
    await expect(page.getByText('No check-ins yet')).toBeVisible();
    expect(await player.me()).toMatchObject({ totalXp: 0 });
  });
});

test('Explore says what it lacks, and what is near', async ({ player }) => {
  const { page } = player;

  await test.step('explains a denied location, and needs a connection', async () => {
    await page.context().grantPermissions([]);
    await page.getByRole('button', { name: 'Explore' }).click();
    await expect(page.getByText('Explore needs your location')).toBeVisible();

    await page.context().grantPermissions(['geolocation']);
    await page.context().setGeolocation(northOfPark(0));
    await page.getByRole('button', { name: 'Try again' }).click();
    await page.getByRole('button', { name: /Bryant Park/ }).click();

    await page.context().setOffline(true);
    const sheet = page.getByRole('dialog');
    await sheet.getByRole('button', { name: 'Check in' }).click();
    await expect(sheet.getByText('Needs connection')).toBeVisible();
    await sheet.getByRole('button', { name: 'Close' }).click();
    await expect(page.getByText('Needs connection')).toHaveCount(1);
    await page.context().setOffline(false);
    await expect(page.getByRole('button', { name: /Bryant Park.*Close enough/ })).toBeVisible();
  });

  await test.step('filters the list, and tells nothing nearby from no data', async () => {
    const rows = page.getByRole('button', { name: /\d k?m/ });
    await expect(rows).toHaveText([/Bryant Park.*0 m/, /Anvil Gym.*222 m/, /Still Yoga.*1.1 km/]);
    for (const [filter, name] of [
      ['Gym', /Anvil/],
      ['Park', /Bryant/],
      ['Wellness', /Still/],
    ] as const) {
      await page.getByRole('radio', { name: filter }).click();
      await expect(rows).toHaveText([name]);
    }
    await expect(page.getByText('© OpenStreetMap contributors')).toBeVisible();

    await page.context().setGeolocation(northOfPark(0.1));
    await expect(page.getByText('No wellness spots within 2 km')).toBeVisible();
    await page.context().setGeolocation(northOfPark(5));
    await expect(page.getByText('No place data for this area')).toBeVisible();
  });
});
