import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as Localization from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';
import { newAccount, openApp, press, type, waitForPath } from '../../../../jest/app';

jest.mock('expo-localization', () => ({ useLocales: jest.fn(() => [{ regionCode: 'US' }]) }));

const row = async (label: string) => within(await screen.findByLabelText(label));

it('settles an unsure row with one tap, asks about the rest, and saves all or none', async () => {
  const account = await newAccount();
  // With no weight of their own, these cannot be measured in grams.
  await account.seed('ownFood', [
    { name: 'Zorba bake', kcal: 400 },
    { name: 'Quillow mash', kcal: 200 },
  ]);
  await openApp('/food/search', account);
  await type('Search foods', '300g zorba bake, 150g quillow mash, 2 eggs');
  await (await row('2 eggs')).findByText('Egg');
  const bake = await row('300g zorba bake');
  expect(bake.getByText('How much?')).toBeTruthy();
  fireEvent.press(bake.getAllByRole('button', { name: /^Choose Zorba bake, 1 serving/ })[0]!);
  expect(bake.queryByText('How much?')).toBeNull();

  const database = await openDatabaseAsync('health-tracker.db');
  await database.execAsync('PRAGMA query_only = ON');
  await press('Add all');
  await screen.findByText(/^For “150g quillow mash”/);
  await press('Leave it out');
  await screen.findByText(/^Not saved/);

  await database.execAsync('PRAGMA query_only = OFF');
  await press('Add all');
  await waitForPath('/diary');
  await waitFor(async () =>
    expect(await account.records('foodEntry')).toMatchObject([
      { name: 'Zorba bake', servings: 1 },
      { name: 'Egg', servings: 2 },
    ]),
  );
});

it("offers a logged food with the catalogue's present figures, and pours the region's pint", async () => {
  const account = await newAccount();
  const [{ id, ...banana }] = (await account.call('GET', '/foods/search?q=banana')).results;
  const date = new Date().toISOString().slice(0, 10);
  const logged = { ...banana, sourceId: id, kcal: 7, servings: 1, date, meal: 'snack' };
  await account.seed('foodEntry', logged);
  jest.mocked(Localization.useLocales).mockReturnValue([{ regionCode: 'IE' } as any]);
  await openApp('/food/search', account);
  await (await row('Banana')).findByText(new RegExp(`^${Math.floor(banana.kcal)}[.\\d]* kcal$`));
  expect(await account.records('foodEntry')).toMatchObject([{ kcal: 7 }]);

  await type('Search foods', 'pint of beer');
  await screen.findAllByText(/568 ml/);
});

it('reads a pasted recipe as one, and names its dish after it', async () => {
  await openApp('/food/search');
  await type('Search foods', '1 egg, '.repeat(31));
  await screen.findByText(/^A line can hold up to 30 foods/);
  expect(screen.queryByText('No food found')).toBeNull();

  await type('Search foods', 'Egg rice\nServes 2\n100g white rice\n2 eggs');
  await (await row('100g white rice')).findByText('White rice, dry');
  await press('Keep as a dish');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Egg rice');
  await screen.findByText('2 ingredients');
});
