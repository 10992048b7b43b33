import { describe, expect, it } from 'vitest';
import { datesUpTo } from '@tracker/core/dates';
import { challengesOn } from '@tracker/core/game/challenges';
import { withTestServer } from '../../__tests__/support/testServer';
import { foodEntry, put, remove } from '../../__tests__/support/writes';

const server = withTestServer();
const log = (at?) => put('foodEntry', foodEntry(), at && { at });
const claimReward = (player) => player.call('POST', '/rewards/daily/claim');
const twentyTimes = async (call) =>
  (await Promise.all(Array.from({ length: 20 }, call))).map(({ status }) => status).sort();
const ONCE = [200, ...Array(19).fill(409)];

describe('the daily reward', () => {
  it('pays 10 and 2 per streak day, once, and makes no day active', async () => {
    const player = await server.newPlayer();
    await player.sync(log('2027-01-04T09:00:00Z'), log('2027-01-05T09:00:00Z'));
    expect(await twentyTimes(() => claimReward(player))).toEqual(ONCE);
    expect(await player.me()).toMatchObject({ totalXp: 24, lastActiveDate: '2027-01-05' });
    server.pass({ days: 1 });
    expect((await claimReward(player)).body).toEqual({ xp: 10 });
  });

  it('gives no second one for a change of zone', async () => {
    const player = await server.newPlayer({ timezone: 'Pacific/Auckland' });
    await claimReward(player);
    await player.call('PATCH', '/me', { timezone: 'Pacific/Honolulu' });
    expect((await claimReward(player)).status).toBe(409);
  });

  it('comes once on the night that New York repeats an hour', async () => {
    const player = await server.newPlayer({ timezone: 'America/New_York' });
    server.setClock('2026-11-01T05:30:00Z');
    expect((await claimReward(player)).status).toBe(200);
    server.pass({ hours: 1 });
    expect((await claimReward(player)).status).toBe(409);
  });
});

describe('challenges', () => {
  const fortnight = datesUpTo('2027-01-17', 14);
  const idsOn = (date, period) =>
    challengesOn(date, [], [])
      .filter((each) => each.period === period)
      .map(({ id }) => id);

  it('offers three of each period, changing daily and on Mondays', () => {
    for (const date of fortnight)
      expect(
        new Set(challengesOn(date, [], []).map(({ period, metric }) => period + metric)).size,
      ).toBe(6);
    expect(idsOn('2027-01-04', 'daily')).not.toEqual(idsOn('2027-01-05', 'daily'));
    expect(idsOn('2027-01-04', 'weekly')).toEqual(idsOn('2027-01-10', 'weekly'));
    expect(idsOn('2027-01-10', 'weekly')).not.toEqual(idsOn('2027-01-11', 'weekly'));
  });

  it('follows surviving records, pays only when claimed, and keeps what it paid', async () => {
    server.setClock(
      `${fortnight.find((date) => idsOn(date, 'daily').includes('daily-3-foods'))}T12:00:00Z`,
    );
    const player = await server.newPlayer();
    const claim = () => player.call('POST', '/challenges/daily-3-foods/claim');
    const shown = async () =>
      (await player.call('GET', '/challenges')).body.challenges.find(
        ({ id }) => id === 'daily-3-foods',
      );
    const writes = [log(), log(), log()];
    await player.sync(...writes);
    await player.sync(remove('foodEntry', writes[0].record));
    expect(await shown()).toMatchObject({ progress: 2, status: 'active' });
    expect((await claim()).status).toBe(422);

    expect((await player.sync(log())).me.totalXp).toBe(15);
    expect(await twentyTimes(claim)).toEqual(ONCE);
    expect((await player.sync(remove('foodEntry', writes[1].record))).me.totalXp).toBe(20);
    expect((await shown()).status).toBe('claimed');
    server.pass({ days: 6 });
    expect(await shown()).toMatchObject({ progress: 0, status: 'active' });
    expect((await player.call('POST', '/challenges/unheard-of/claim')).status).toBe(404);
  });
});

it('pays a badge and posts each milestone once, however often it is reached', async () => {
  const [player, friend] = [await server.newPlayer(), await server.newPlayer()];
  await player.call('POST', '/friends/requests', { username: friend.username });
  await friend.call('POST', '/friends/requests', { username: player.username });
  const week = datesUpTo('2027-01-06', 7).map((date) =>
    [1, 2, 3].map(() => log(`${date}T09:00:00Z`)),
  );
  expect((await player.sync(...week.flat())).me.totalXp).toBe(105 + 25);

  const twoDays = [...week[2], ...week[5]].map(({ record }) => record);
  await player.sync(
    ...twoDays.map((record) => remove('foodEntry', record)),
    remove('foodEntry', week[0][0].record),
  );
  expect(await player.me()).toMatchObject({ level: 1, bestStreak: 2 });
  expect((await player.sync(...twoDays.map((record) => put('foodEntry', record)))).me.totalXp).toBe(
    125,
  );

  expect(await player.records('userAchievement')).toMatchObject([
    { achievementId: 'streak', tier: 1 },
  ]);
  const { items } = (await friend.call('GET', '/feed')).body;
  expect(
    items.map(({ type, payload }) => [type, ...Object.values(payload)].join(' ')).sort(),
  ).toEqual(['badge streak 1', 'levelUp 2', 'streak 3', 'streak 7']);
});
