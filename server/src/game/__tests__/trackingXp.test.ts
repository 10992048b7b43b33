import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { withTestServer } from '../../__tests__/support/testServer';
import { put, remove } from '../../__tests__/support/writes';

const server = withTestServer();
const [YESTERDAY, TODAY, TOMORROW] = ['2027-01-05', '2027-01-06', '2027-01-07'];
const yesterday = { at: `${YESTERDAY}T20:00:00Z` };
const ledger = async (player) =>
  (await player.records('xpEvent')).map(({ date, amount }) => [date, amount]);
const xpAfter = async (player, ...writes) => (await player.sync(...writes)).me.totalXp;
const refusalOf = async (player, write) => (await player.sync(write)).results[0].error;

describe('water', () => {
  const drink = (amountMl, date = TODAY, rest = {}) =>
    put('waterEntry', { id: randomUUID(), date, amountMl }, rest);
  const drinker = () => server.newPlayer({ waterGoalMl: 2000 });
  const setGoal = async (player, waterGoalMl) =>
    (await player.call('PATCH', '/me', { waterGoalMl })).body.totalXp;

  it('pays once on reaching the goal, and makes the day active only then', async () => {
    const player = await drinker();
    expect((await player.sync(drink(1999))).me).toMatchObject({ totalXp: 0, currentStreak: 0 });
    expect((await player.sync(drink(1))).me).toMatchObject({ totalXp: 20, currentStreak: 1 });
    expect(await xpAfter(player, drink(3000))).toBe(20);
  });

  it('counts every sip of a day with hundreds', async () => {
    const player = await drinker();
    const sips = Array.from({ length: 199 }, () => drink(10));
    expect((await player.sync(...sips)).me.totalXp).toBe(0);
    expect(await xpAfter(player, drink(10))).toBe(20);
  });

  it('takes the XP back on an undo under the goal, and restores it', async () => {
    const player = await drinker();
    const [second, third] = [drink(250), drink(250)];
    await player.sync(drink(1800), second, third);
    expect(await xpAfter(player, remove('waterEntry', second.record))).toBe(20);
    expect(await xpAfter(player, remove('waterEntry', third.record))).toBe(0);
    await player.sync(drink(200));
    expect((await ledger(player)).map(([, amount]) => amount)).toEqual([20, -20, 20]);
  });

  it('applies a new goal to today and to no earlier day', async () => {
    const player = await drinker();
    await player.sync(drink(2000, YESTERDAY, yesterday), drink(1500));
    expect(await setGoal(player, 1500)).toBe(40);
    expect(await player.records('pastWaterGoal')).toEqual([{ date: TODAY, goalMl: 2000 }]);
    await setGoal(player, 3000);
    expect(await xpAfter(player, drink(1, YESTERDAY, yesterday))).toBe(40);
  });

  it('starts a goal tomorrow if it is raised after today reached it', async () => {
    const player = await drinker();
    await player.sync(drink(2000));
    for (const goal of [3000, 2500]) await setGoal(player, goal);
    expect(await player.me()).toMatchObject({ totalXp: 20, currentStreak: 1, waterGoalMl: 2500 });
    expect(await player.records('pastWaterGoal')).toEqual([{ date: TOMORROW, goalMl: 2000 }]);
    server.pass({ days: 1 });
    expect(await xpAfter(player, drink(2499, TOMORROW))).toBe(20);
    expect(await xpAfter(player, drink(1, TOMORROW))).toBe(40);
  });

  it('starts a goal today if it is lowered, or raised before it is reached', async () => {
    const player = await drinker();
    await setGoal(player, 2500);
    expect(await xpAfter(player, drink(2000))).toBe(0);
    await player.sync(drink(500));
    for (const goal of [3000, 1000]) expect(await setGoal(player, goal)).toBe(20);
    expect(await player.records('pastWaterGoal')).toEqual([{ date: TODAY, goalMl: 2000 }]);
  });

  it('judges a late log by the goal that its day had', async () => {
    const player = await drinker();
    await setGoal(player, 1000);
    expect(await xpAfter(player, drink(1500, YESTERDAY, yesterday))).toBe(0);
    await player.sync(drink(500, YESTERDAY, yesterday));
    expect(await ledger(player)).toEqual([[YESTERDAY, 20]]);
  });

  it('pays once, today, for filling in several days', async () => {
    const player = await drinker();
    await player.sync(drink(2000, '2027-01-04'), drink(2000, YESTERDAY), drink(2000));
    expect(await ledger(player)).toEqual([[TODAY, 20]]);
  });

  it('judges a day by its first 300 entries, and saves the rest', async () => {
    const player = await drinker();
    const sips = Array.from({ length: 300 }, () => drink(1));
    expect(await xpAfter(player, ...sips, drink(2000))).toBe(0);
    expect(await xpAfter(player, remove('waterEntry', sips[0].record))).toBe(20);
  });

  it.each([0, 3001, 2.5])('refuses %s ml', async (amountMl) => {
    const player = await drinker();
    expect((await refusalOf(player, drink(amountMl))).message).toMatch(/^Water must be/);
    expect(await player.records('waterEntry')).toEqual([]);
  });
});

describe('habits', () => {
  const habit = (fields = {}) => ({ id: randomUUID(), name: 'Walk', icon: 'walk', ...fields });
  const checkOf = ({ id }, date = TODAY) => ({ habitId: id, date });
  async function playerWith(count) {
    const player = await server.newPlayer();
    const habits = Array.from({ length: count }, () => habit());
    await player.sync(...habits.map((each) => put('habit', each)));
    return { player, habits, first: habits[0] };
  }

  it('nets one award for checking and unchecking twenty times', async () => {
    const { player, first } = await playerWith(1);
    for (let round = 0; round < 20; round++) {
      expect(await xpAfter(player, put('habitCheck', checkOf(first)))).toBe(10);
      expect(await xpAfter(player, remove('habitCheck', checkOf(first)))).toBe(0);
    }
    expect(
      await xpAfter(player, put('habitCheck', checkOf(first)), put('habitCheck', checkOf(first))),
    ).toBe(10);
  });

  it("counts last night's offline check, and refuses any other day", async () => {
    const { player, first } = await playerWith(1);
    for (const date of ['2027-01-04', '2027-01-07']) {
      expect((await refusalOf(player, put('habitCheck', checkOf(first, date)))).code).toBe(
        'wrong_day',
      );
    }
    await player.sync(put('habitCheck', checkOf(first, YESTERDAY), yesterday));
    expect(await ledger(player)).toEqual([[YESTERDAY, 10]]);
  });

  it('saves a check for yesterday, which earns nothing and takes no paid place', async () => {
    const { player, habits } = await playerWith(30);
    const checkAll = (date) => habits.map((each) => put('habitCheck', checkOf(each, date)));
    const { me } = await player.sync(...checkAll(YESTERDAY));
    expect(me).toMatchObject({ totalXp: 0, currentStreak: 0 });
    expect(await xpAfter(player, ...checkAll(TODAY))).toBe(300);
    expect(await player.records('habitCheck')).toHaveLength(60);
  });

  it("refuses a check of another player's habit", async () => {
    const { first } = await playerWith(1);
    const check = put('habitCheck', checkOf(first));
    expect((await refusalOf(await server.newPlayer(), check)).code).toBe('unknown_habit');
  });

  it('allows 30 active habits, and pays 30 checks a day however many are swapped in', async () => {
    const { player, habits, first } = await playerWith(30);
    const extra = habit();
    expect((await refusalOf(player, put('habit', extra))).code).toBe('too_many_habits');
    expect(await refusalOf(player, put('habit', { ...first, name: 'Stroll' }))).toBeUndefined();
    await player.sync(...habits.map((each) => put('habitCheck', checkOf(each))));
    await player.sync(put('habit', { ...first, archived: true }), put('habit', extra));
    expect(await xpAfter(player, put('habitCheck', checkOf(extra)))).toBe(300);
    expect(await player.records('habitCheck')).toHaveLength(31);
    expect((await refusalOf(player, put('habit', first))).code).toBe('too_many_habits');
  });

  it('stops paying on a day whose awards were won and lost a thousand times', async () => {
    const { player, habits } = await playerWith(25);
    const all = (op) => habits.map((each) => op('habitCheck', checkOf(each)));
    // The limit falls between two syncs, since where a sync is cut into parts depends on its speed.
    for (let round = 0; round < 40; round++) {
      expect(await xpAfter(player, ...all(put))).toBe(250);
      expect(await xpAfter(player, ...all(remove))).toBe(0);
    }
    expect(await xpAfter(player, ...all(put))).toBe(0);
  });

  it('allows 1,000 habits in all', async () => {
    const player = await server.newPlayer();
    const archived = () => put('habit', habit({ archived: true }));
    for (const length of [500, 500]) await player.sync(...Array.from({ length }, archived));
    expect((await refusalOf(player, archived())).message).toMatch(/up to 1,000 habits/);
  });

  it.each([' ', 'x'.repeat(41)])('refuses the name "%s"', async (name) => {
    const refusal = await refusalOf(await server.newPlayer(), put('habit', habit({ name })));
    expect(refusal.message).toMatch(/^Name/);
  });
});

describe('weight', () => {
  const weigh = (date, weightKg = 70) => put('weightEntry', { date, weightKg });

  it('keeps one entry a date and pays once a day, whichever way the weight goes', async () => {
    const player = await server.newPlayer();
    expect(await xpAfter(player, weigh(TODAY), weigh(TODAY, 71), weigh(YESTERDAY))).toBe(5);
    expect(await player.records('weightEntry')).toMatchObject([{ weightKg: 71 }, { weightKg: 70 }]);
    server.pass({ days: 1 });
    expect(await xpAfter(player, weigh(TODAY, 72))).toBe(5);
    expect(await xpAfter(player, weigh('2027-01-07', 75))).toBe(10);
  });

  it("takes the XP back with the day's last entry", async () => {
    const player = await server.newPlayer();
    await player.sync(weigh(TODAY), weigh(YESTERDAY));
    expect(await xpAfter(player, remove('weightEntry', { date: TODAY }))).toBe(5);
    expect(await xpAfter(player, remove('weightEntry', { date: YESTERDAY }))).toBe(0);
  });

  it.each([19.9, 400.1])('refuses %s kg', async (weightKg) => {
    const player = await server.newPlayer();
    expect((await refusalOf(player, weigh(TODAY, weightKg))).message).toMatch(/between 20 and 400/);
    expect(await player.records('weightEntry')).toEqual([]);
  });
});
