import { expect, it } from 'vitest';
import { put, remove } from '../mobile/src/lib/sync/edits';
import { withTestServer } from '../server/src/__tests__/support/testServer';
import { foodEntry } from '../server/src/__tests__/support/writes';
import { connectedPhone } from './support/connected';

const server = withTestServer();
const [MONDAY, TUESDAY] = ['2027-01-04', '2027-01-05'];

it("keeps a day's records in order through an edit, a move and a delete", async () => {
  const phone = await connectedPhone(server, await server.newPlayer());
  const namesOn = (date) =>
    phone
      .state()
      .records.foodEntry.on(date)
      .map(({ name }) => name);
  const meal = ['Soup', 'Bread', 'Pear', 'Tea'].map((name) => foodEntry({ name, date: MONDAY }));
  const [soup, bread, pear] = meal;
  await phone.device.save(meal.map((food) => put('foodEntry', food)));
  expect(namesOn(MONDAY)).toEqual(['Soup', 'Bread', 'Pear', 'Tea']);

  await phone.device.save([
    put('foodEntry', { ...soup, name: 'Stew' }),
    put('foodEntry', { ...bread, date: TUESDAY }),
    remove('foodEntry', { id: pear.id }),
  ]);
  await phone.device.syncNow();
  expect([namesOn(MONDAY), namesOn(TUESDAY)]).toEqual([['Stew', 'Tea'], ['Bread']]);
});
