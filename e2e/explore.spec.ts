import { press, tap } from './support/controls';
import { expect, test } from './support/test';

// Bryant Park is built in. A thousandth of a degree of latitude is 111 m.
const northOfPark = (degrees: number) => ({ latitude: 40.7536 + degrees, longitude: -73.9832 });

test('Acceptance check 8: Check-in range', async ({ player }) => {
  const { page } = player;
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(northOfPark(0.0045));
  await press(page, 'Explore');
  await tap(page.getByRole('button', { name: /Bryant Park.*500 m/ }));
  const sheet = page.getByRole('dialog');
  const checkIn = sheet.getByRole('button', { name: 'Check in' });
  await expect(sheet.getByText('500 m away')).toBeVisible();
  await expect(checkIn).toBeDisabled();

  await page.context().setGeolocation(northOfPark(0.00091));
  await expect(sheet.getByText('101 m away')).toBeVisible();
  await expect(checkIn).toBeDisabled();

  await page.context().setGeolocation(northOfPark(0.0009));
  await expect(sheet.getByText('100 m away')).toBeVisible();
  await tap(checkIn);
  await tap(sheet.getByRole('button', { name: 'Done' }));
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
    await tap(page.getByRole('button', { name: 'Explore' }));
    await expect(page.getByText('Explore needs your location')).toBeVisible();

    await page.context().grantPermissions(['geolocation']);
    await page.context().setGeolocation(northOfPark(0));
    await tap(page.getByRole('button', { name: 'Try again' }));
    await tap(page.getByRole('button', { name: /Bryant Park/ }));

    await page.context().setOffline(true);
    const sheet = page.getByRole('dialog');
    await tap(sheet.getByRole('button', { name: 'Check in' }));
    await expect(sheet.getByText('Needs connection')).toBeVisible();
    await tap(sheet.getByRole('button', { name: 'Close' }));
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
      await tap(page.getByRole('radio', { name: filter }));
      await expect(rows).toHaveText([name]);
    }
    await expect(page.getByText('© OpenStreetMap contributors')).toBeVisible();

    await page.context().setGeolocation(northOfPark(0.1));
    await expect(page.getByText('No wellness spots within 2 km')).toBeVisible();
    await page.context().setGeolocation(northOfPark(5));
    await expect(page.getByText('No place data for this area')).toBeVisible();
  });
});
