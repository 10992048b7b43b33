import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { toKg } from '@tracker/core/weight/weight';
import { BUILT_IN_EXERCISES } from '@tracker/core/workouts/builtInExercises';
import { withTestServer } from '../../__tests__/support/testServer';
import { put, remove } from '../../__tests__/support/writes';

const server = withTestServer();
const bench = (weightKg, reps = 5) => ({ exerciseId: 'bench-press', weightKg, reps });
const run = (distanceM) => ({ exerciseId: 'running', durationSec: 1800, distanceM });

/** A workout done and logged on a day of January 2027. */
function logOn(day, sets, id = randomUUID()) {
  const at = `2027-01-0${day}T10:00:00.000Z`;
  return put('workout', { id, startedAt: at, endedAt: at, sets }, { at });
}
const deleting = (write) => remove('workout', { id: write.record.id });
const recordsOf = async (player) =>
  (await player.records('personalRecord'))
    .map(({ achievedAt, type, value }) => `${achievedAt.slice(8, 10)} ${type} ${value.toFixed(1)}`)
    .sort();
const xpFrom = async (player, source) =>
  (await player.records('xpEvent'))
    .filter((event) => event.source === source)
    .map(({ date, amount }) => [date, amount]);

describe('XP for workouts', () => {
  it('pays for two a day that have a set, and for the third once one is deleted', async () => {
    const player = await server.newPlayer();
    const writes = [logOn(6, []), ...[1, 2, 3].map(() => logOn(6, [bench(60)]))];
    expect((await player.sync(writes[0])).me.totalXp).toBe(0);
    expect((await player.sync(...writes)).me.totalXp).toBe(60);
    expect((await player.sync(deleting(writes[1]))).me.totalXp).toBe(60);
    expect((await player.sync(deleting(writes[2]))).me.totalXp).toBe(30);
  });
});

describe('personal records', () => {
  it('keeps a row per type beaten and pays once per exercise', async () => {
    const player = await server.newPlayer();
    expect((await player.sync(logOn(5, [bench(60), run(5000)]))).me.totalXp).toBe(30);
    expect((await player.sync(logOn(6, [bench(65), run(5001)]))).me.totalXp).toBe(110);
    expect(await recordsOf(player)).toEqual([
      '06 est1RM 75.8',
      '06 longestDistance 5001.0',
      '06 maxWeight 65.0',
    ]);
  });

  it.each([
    ['the first set ever', [bench(60)], []],
    ['a lighter second set', [bench(60), bench(50)], []],
    ['more reps in a second set', [bench(60), bench(60, 6)], ['06 est1RM 72.0']],
    ['an estimate that is only equalled', [bench(55, 10), bench(50, 14)], []],
    ['a heavier single', [bench(60, 10), bench(62, 1)], ['06 maxWeight 62.0']],
    ['60 kg typed again as the 132.28 lb shown', [bench(60), bench(toKg(132.28, 'lb'))], []],
    [
      '225 lb typed again as the 102.06 kg shown',
      [bench(toKg(225, 'lb'), 100), bench(102.06, 100)],
      [],
    ],
    [
      'an estimate equalled in pounds',
      [bench(toKg(165, 'lb'), 10), bench(toKg(150, 'lb'), 14)],
      [],
    ],
    ['the least step that the screen shows', [bench(60), bench(60.01)], ['06 maxWeight 60.0']],
    ['a first distance after a timed run', [run(null), run(3000)], []],
  ])('judges %s', async (_, sets, expected) => {
    const player = await server.newPlayer();
    await player.sync(logOn(6, sets));
    expect(await recordsOf(player)).toEqual(expected);
  });

  it('moves a record and its XP when an earlier workout arrives late or is deleted', async () => {
    const player = await server.newPlayer();
    await player.sync(logOn(1, [bench(60)]), logOn(5, [bench(65)]));
    const late = logOn(3, [bench(70)]);
    await player.sync(late);
    expect(await recordsOf(player)).toEqual(['03 est1RM 81.7', '03 maxWeight 70.0']);
    await player.sync(deleting(late));
    expect(await xpFrom(player, 'personalRecord')).toEqual([
      ['2027-01-05', 25],
      ['2027-01-03', 25],
      ['2027-01-05', -25],
      ['2027-01-03', -25],
      ['2027-01-05', 25],
    ]);
  });

  it('sends no record again for an edit that leaves it standing', async () => {
    const player = await server.newPlayer();
    const write = logOn(6, [bench(60), bench(65)]);
    await player.sync(write);
    const { changes } = await player.sync(
      logOn(6, [...write.record.sets, bench(40)], write.record.id),
    );
    expect(changes.map(({ kind }) => kind)).toEqual(['workout']);
  });

  it('moves a record and its XP when a mistyped set is edited', async () => {
    const player = await server.newPlayer();
    const mistyped = logOn(5, [bench(600)]);
    await player.sync(logOn(4, [bench(60)]), mistyped, logOn(6, [bench(65)]));
    const { me } = await player.sync(logOn(5, [bench(60)], mistyped.record.id));
    expect(await recordsOf(player)).toEqual(['06 est1RM 75.8', '06 maxWeight 65.0']);
    expect(me.totalXp).toBe(3 * 30 + 25);
  });

  it('pays and posts 20 a day, and overturns any number in one sync', async () => {
    const player = await server.newPlayer();
    const lifts = [...BUILT_IN_EXERCISES.values()].filter(({ kind }) => kind === 'strength');
    const everyLift = (weightKg) => lifts.map(({ id }) => ({ exerciseId: id, weightKg, reps: 5 }));
    const posted = () =>
      server.context.db
        .selectFrom('feed_items')
        .select('id')
        .where('user_id', '=', player.id)
        .where('subject', 'like', 'pr:%')
        .execute();
    const { me } = await player.sync(...[2, 3, 4, 5].map((day) => logOn(day, everyLift(day))));
    expect(me.awardCounts.personalRecord).toBe(3 * 20);
    expect(await recordsOf(player)).toHaveLength(3 * 2 * lifts.length);
    expect(await posted()).toHaveLength(3 * 20);

    expect((await player.sync(logOn(1, everyLift(10)))).me.awardCounts.personalRecord).toBe(0);
    expect(await recordsOf(player)).toEqual([]);
    expect(await posted()).toEqual([]);
  });

  it('judges a long history to its end, even one of workouts that start together', async () => {
    const player = await server.newPlayer();
    const ids = Array.from({ length: 70 }, () => randomUUID()).sort();
    await player.sync(...ids.map((id, index) => logOn(2, [run(1000 + index)], id)));
    expect(await recordsOf(player)).toHaveLength(69);
    const earlier = logOn(1, [run(1064)]);
    await player.sync(earlier);
    expect(await recordsOf(player)).toHaveLength(5);
    await player.sync(deleting(earlier));
    expect(await recordsOf(player)).toHaveLength(69);
  });

  it('keeps the records of a workout over 14 days old, unpaid', async () => {
    server.pass({ days: 20 });
    const player = await server.newPlayer();
    expect((await player.sync(logOn(6, [bench(60), bench(65)]))).me.totalXp).toBe(0);
    expect(await recordsOf(player)).toHaveLength(2);
  });

  it('ends on the records of the surviving workouts, whatever happened on the way', async () => {
    const ids = fc.sample(fc.uuid(), { seed: 1, numRuns: 5 });
    const amount = fc.integer({ min: 1, max: 6 });
    const set = fc.oneof(
      amount.map(run),
      amount.map((kg) => bench(kg)),
    );
    const step = fc.tuple(
      fc.constantFrom(...ids),
      amount,
      fc.option(fc.array(set, { maxLength: 3 })),
    );
    const property = fc.asyncProperty(
      fc.array(step, { minLength: 8, maxLength: 16 }),
      async (steps) => {
        const player = await server.newPlayer();
        await player.sync(
          ...steps.map(([id, day, sets]) =>
            sets ? logOn(day, sets, id) : remove('workout', { id }),
          ),
        );
        const inOrder = (await player.records('workout')).sort((a, b) =>
          a.startedAt + a.id < b.startedAt + b.id ? -1 : 1,
        );
        const best = {};
        const expected = {};
        for (const { id, sets } of inOrder) {
          for (const { exerciseId, weightKg, distanceM } of sets) {
            const value = weightKg ?? distanceM;
            if (value > best[exerciseId]) expected[id + exerciseId] = value;
            best[exerciseId] = Math.max(value, best[exerciseId] ?? 0);
          }
        }
        const found = (await player.records('personalRecord'))
          .filter(({ type }) => type !== 'est1RM')
          .map(({ workoutId, exerciseId, value }) => [workoutId + exerciseId, value]);
        expect(Object.fromEntries(found)).toEqual(expected);
        const paid = (await xpFrom(player, 'personalRecord')).reduce((sum, [, xp]) => sum + xp, 0);
        expect(paid).toBe(25 * found.length);
      },
    );
    await fc.assert(property, { seed: 5, numRuns: 40 });
  }, 60_000);
});

describe('what a workout may hold', () => {
  const refusalOf = async (player, write) => (await player.sync(write)).results[0].error?.message;
  const sled = () => ({ id: randomUUID(), name: 'Sled push', kind: 'strength' });

  it.each([
    [bench(60, 0), /Reps must be between 1 and 100/],
    [bench(60, 101), /Reps must be between 1 and 100/],
    [bench(-1), /Weight must be between/],
    [bench(60, null), /Bench press needs reps/],
    [{ ...bench(60), distanceM: 10 }, /takes no duration or distance/],
    [{ exerciseId: 'running' }, /Running needs a duration or a distance/],
    [{ ...run(10), reps: 5 }, /takes no weight or reps/],
    [{ exerciseId: 'constructor', reps: 5 }, /does not exist/],
  ])('refuses the set %j', async (set, message) => {
    const player = await server.newPlayer();
    expect(await refusalOf(player, logOn(6, [bench(60), set]))).toMatch(message);
    expect(await player.records('workout')).toEqual([]);
  });

  it('refuses an end before the start', async () => {
    const workout = { ...logOn(6, []).record, endedAt: '2027-01-06T11:00:00+02:00' };
    expect(await refusalOf(await server.newPlayer(), put('workout', workout))).toMatch(
      /cannot end/,
    );
  });

  it("takes the player's own exercise, even once deleted, and nobody else's", async () => {
    const [owner, other] = [await server.newPlayer(), await server.newPlayer()];
    const exercise = sled();
    const uses = [
      logOn(6, [{ exerciseId: exercise.id, reps: 5 }]),
      put('routine', {
        id: randomUUID(),
        name: 'Legs',
        items: [{ exerciseId: exercise.id, targetSets: 3 }],
      }),
    ];
    await owner.sync(put('exercise', exercise));
    for (const write of uses) expect(await refusalOf(other, write)).toMatch(/does not exist/);
    expect(await refusalOf(owner, uses[1])).toBeUndefined();
    await owner.sync(remove('exercise', { id: exercise.id }));
    expect(await refusalOf(owner, uses[0])).toBeUndefined();
  });

  it('lets an exercise change its name but not its kind', async () => {
    const player = await server.newPlayer();
    const exercise = sled();
    await player.sync(put('exercise', exercise));
    expect(await refusalOf(player, put('exercise', { ...exercise, name: 'Sled' }))).toBeUndefined();
    expect(await refusalOf(player, put('exercise', { ...exercise, kind: 'cardio' }))).toMatch(
      /stays/,
    );
  });
});
