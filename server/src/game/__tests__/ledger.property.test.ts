import fc from 'fast-check';
import { expect, it } from 'vitest';
import { START, withTestServer } from '../../__tests__/support/testServer';
import { foodEntry, put, remove } from '../../__tests__/support/writes';

const server = withTestServer();
const DAILY_CAPS = { food: 40, workout: 60, habit: 300, water: 20, weight: 5 };
const IDS = fc.sample(fc.uuid(), { seed: 1, numRuns: 40, unbiased: true });
const HABITS = IDS.slice(0, 3);

// A slot names a record, so a second put to it is an edit.
const RECORDS = {
  foodEntry: ({ slot, size, date }) => foodEntry({ id: IDS[slot], date, servings: size }),
  waterEntry: ({ slot, size, date }) => ({ id: IDS[slot % 8], date, amountMl: size * 300 }),
  weightEntry: ({ slot, size }) => ({ date: `2027-01-0${1 + (slot % 9)}`, weightKg: 60 + size }),
  habitCheck: ({ slot, date }) => ({ habitId: HABITS[slot % 3], date }),
  workout: ({ slot, size, at }) => ({
    id: IDS[slot % 8],
    startedAt: at,
    endedAt: at,
    sets: size === 1 ? [] : [{ exerciseId: 'squat', weightKg: size * 10, reps: 5 }],
  }),
};

const action = fc.record({
  op: fc.constantFrom('put', 'put', 'put', 'put', 'delete', 'replay'),
  kind: fc.constantFrom('foodEntry', ...Object.keys(RECORDS)),
  slot: fc.nat(IDS.length - 1),
  size: fc.integer({ min: 1, max: 10 }),
  daysLate: fc.constantFrom(0, 0, 0, 0, 0, 1, 15),
});
const round = fc.record({
  actions: fc.array(action, { minLength: 1, maxLength: 25, size: 'max' }),
  hoursBefore: fc.constantFrom(0, 0, 1, 13),
  waterGoalMl: fc.constantFrom(2000, 2000, 1000, 4000),
});

function writeFor({ op, kind, slot, size, daysLate }, sent) {
  if (op === 'replay' && sent.length > 0) return sent[(slot * size) % sent.length];
  const at = new Date(server.now - daysLate * 86_400_000).toISOString();
  const record = RECORDS[kind]({ slot, size, at, date: at.slice(0, 10) });
  return (op === 'delete' ? remove : put)(kind, record, { at });
}

function netBy(events, keyOf) {
  const net = new Map();
  for (const event of events) net.set(keyOf(event), (net.get(keyOf(event)) ?? 0) + event.amount);
  return [...net];
}

it('keeps total XP equal to the ledger, within every cap and never below 0', async () => {
  const capsReached = new Set();
  const property = fc.asyncProperty(
    fc.array(round, { minLength: 4, maxLength: 8 }),
    async (rounds) => {
      server.setClock(START);
      const player = await server.newPlayer();
      await player.sync(...HABITS.map((id) => put('habit', { id, name: 'Walk', icon: 'walk' })));
      const sent = [];
      const events = [];
      async function syncAndCheck(writes) {
        const { changes, me } = await player.sync(...writes);
        events.push(
          ...changes.filter(({ kind }) => kind === 'xpEvent').map(({ record }) => record),
        );
        expect(me.totalXp).toBe(events.reduce((sum, { amount }) => sum + amount, 0));
        for (const [key, net] of netBy(events, ({ source, date }) => `${source} ${date}`)) {
          const [source] = key.split(' ');
          expect(net, key).toBeGreaterThanOrEqual(0);
          expect(net, key).toBeLessThanOrEqual(DAILY_CAPS[source] ?? Infinity);
          if (net === DAILY_CAPS[source]) capsReached.add(source);
        }
        return changes;
      }

      for (const { actions, hoursBefore, waterGoalMl } of rounds) {
        server.pass({ hours: hoursBefore });
        await player.call('PATCH', '/me', { waterGoalMl });
        const writes = actions.map((each) => writeFor(each, sent));
        sent.push(...writes);
        await syncAndCheck(writes);
      }
      const recordEvents = events.filter(({ source }) => source === 'personalRecord');
      for (const [, net] of netBy(recordEvents, ({ refId }) => refId))
        expect([0, 25]).toContain(net);
      expect(await syncAndCheck(sent)).toEqual([]);

      await syncAndCheck(sent.map(({ kind, record }) => remove(kind, record)));
      const left = netBy(events, ({ source }) => source).filter(
        ([source, net]) => source !== 'badge' && net !== 0,
      );
      expect(left).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 27, numRuns: 30 });
  expect([...capsReached].sort()).toEqual(['food', 'water', 'weight', 'workout']);
}, 120_000);
