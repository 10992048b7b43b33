import { describe, expect, it } from 'vitest';
import { randomUUID } from 'node:crypto';
import { datesUpTo } from '@tracker/core/dates';
import { put, remove } from '../mobile/src/lib/sync/edits';
import { withTestServer } from '../server/src/__tests__/support/testServer';
import { foodEntry } from '../server/src/__tests__/support/writes';
import { connectedPhone, manyNames } from './support/connected';
import { recallAll } from './support/contents';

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

describe('old records', () => {
  const LONG_AGO = '2020-03-01';
  async function reopenedWith(edits) {
    const phone = await connectedPhone(server, await server.newPlayer());
    await phone.device.save(edits);
    await phone.device.syncNow();
    await phone.restart();
    return phone;
  }
  const eaten = (name, date, rest = {}) => put('foodEntry', foodEntry({ name, date, ...rest }));

  it('stay on disk until asked for, and then come whole and in order', async () => {
    const names = manyNames(300);
    const phone = await reopenedWith([
      ...names.map((name) => eaten(name, LONG_AGO)),
      eaten('Older', '2019-01-01'),
      eaten('Recent', MONDAY),
    ]);
    expect(phone.foods()).toEqual(['Recent']);
    await phone.device.history()?.recallLoggedFoods();
    await phone.device.history()?.recall({ kind: 'foodEntry', from: LONG_AGO, to: LONG_AGO });
    const day = phone.state().records.foodEntry.on(LONG_AGO);
    expect(day.map(({ name }) => name)).toEqual(names);
    expect(phone.foods()).toHaveLength(302);
  });

  it('give the latest entry of each food, and keep a fold up to date', async () => {
    const phone = await reopenedWith([
      ...datesUpTo(LONG_AGO, 3).map((date, day) => eaten(`Oats ${day}`, date, { sourceId: 'f_1' })),
      ...datesUpTo(LONG_AGO, 3).map((date) => eaten('Stew', date)),
      ...datesUpTo('2026-10-01', 2).map((date) => eaten('Pear', date)),
      eaten('Tea', MONDAY),
    ]);
    const names = {
      start: () => [],
      add: (all, { name }) => all.push(name),
      remove: (all, { name }) => all.splice(all.indexOf(name), 1),
    };
    const folded = phone.state().records.foodEntry.folded(names);
    await phone.device.history()?.recallLoggedFoods();
    expect(phone.foods()).toEqual(['Oats 2', 'Pear', 'Pear', 'Stew', 'Tea']);
    const [tea] = phone.state().records.foodEntry.on(MONDAY);
    await phone.device.save([put('foodEntry', { ...tea, name: 'Coffee' })]);
    await recallAll(phone);
    expect(folded.toSorted()).toEqual(phone.foods());
  });

  it('give day totals, page starts and the latest mentions without being read whole', async () => {
    const days = datesUpTo(LONG_AGO, 30);
    const glass = (date) => put('waterEntry', { id: randomUUID(), date, amountMl: 250 });
    const [spilt, ...glasses] = [LONG_AGO, ...days, ...days, MONDAY].map(glass);
    const phone = await reopenedWith([spilt, ...glasses, remove('waterEntry', spilt.record)]);
    const history = phone.device.history();

    expect(await history.olderDayTotals('waterEntry')).toEqual(days.map((date) => [date, 500]));
    expect(await history.dateBack('waterEntry', MONDAY, 20)).toBe(days[20]);
    expect(await history.dateBack('waterEntry', MONDAY, 61)).toBeNull();
    await history.recallLatestNaming('waterEntry', glasses[0].record.id);
    const inMemory = [...phone.state().records.waterEntry.values()];
    expect(inMemory.map(({ date }) => date)).toEqual([MONDAY, days[0]]);
  });

  it('are replaced by an edit although they were never read', async () => {
    const weigh = (weightKg) => put('weightEntry', { date: LONG_AGO, weightKg });
    const phone = await reopenedWith([weigh(60)]);
    await phone.device.save([weigh(61)]);
    await phone.device.syncNow();
    const [first, second] = phone.link.sent.flatMap(
      ({ data }) => JSON.parse(data ?? '{}').writes ?? [],
    );
    expect(second.replaces).toBe(first.id);
  });
});

describe('an undo', () => {
  const weigh = (weightKg) => put('weightEntry', { date: MONDAY, weightKg });
  const weightOn = (phone) => phone.state().records.weightEntry.get(MONDAY)?.weightKg;

  async function deleteWeight() {
    const player = await server.newPlayer();
    const phone = await connectedPhone(server, player);
    await phone.device.save([weigh(60), remove('weightEntry', { date: MONDAY })]);
    const undoing = phone.device.asUndo([weigh(60)]);
    await phone.device.syncNow();
    server.pass({ minutes: 1 });
    const tablet = await connectedPhone(server, player);
    return { phone, tablet, undo: () => phone.device.save(undoing) };
  }

  it('brings back what was deleted', async () => {
    const { phone, tablet, undo } = await deleteWeight();
    await undo();
    for (const each of [phone, tablet]) await each.device.syncNow();
    expect([phone, tablet].map(weightOn)).toEqual([60, 60]);
  });

  it('is refused after a later change', async () => {
    const { phone, undo } = await deleteWeight();
    await phone.device.save([weigh(61)]);
    await expect(undo()).rejects.toThrow('Not undone: it has been changed since.');
    expect(weightOn(phone)).toBe(61);
  });

  it.each(['before', 'after'])(
    "loses to another device's change that arrives %s it",
    async (when) => {
      const { phone, tablet, undo } = await deleteWeight();
      if (when === 'after') tablet.goOffline();
      await tablet.device.save([weigh(61)]);
      await tablet.device.syncNow();
      server.pass({ minutes: 1 });
      await undo();
      tablet.goOnline();
      for (const each of [phone, tablet, phone]) await each.device.syncNow();
      expect([phone, tablet].map(weightOn)).toEqual([61, 61]);
    },
  );
});

it('keeps every record of a kind that it does not know, and gives them back', async () => {
  const phone = await connectedPhone(server, await server.newPlayer());
  const nights = [MONDAY, TUESDAY].map((night) => ({ night, hours: 8 }));
  const changes = nights.map((record) => ({
    kind: 'sleep',
    key: record.night,
    op: 'put',
    record,
    createdAt: null,
    write: { id: record.night, at: `${record.night}T07:00:00Z`, timezone: 'UTC' },
  }));
  phone.link.answer = async (request, forward) => ({
    status: 200,
    data: { ...JSON.parse((await forward()).data), changes, cursor: 7 },
  });
  await phone.device.syncNow();
  phone.goOnline();
  await phone.restart();
  await phone.device.syncNow();
  expect(phone.state().refused.map(({ write }) => write.record)).toEqual(nights);
});
