import { randomUUID } from 'node:crypto';
import { setImmediate as settle } from 'node:timers/promises';
import { AxiosError } from 'axios';
import { describe, expect, it } from 'vitest';
import { describeFailure } from '../mobile/src/lib/failures';
import { put } from '../mobile/src/lib/sync/edits';
import { POLL_MS } from '../mobile/src/lib/sync/syncer';
import { withTestServer } from '../server/src/__tests__/support/testServer';
import { foodEntry } from '../server/src/__tests__/support/writes';
import { connectedPhone, manyNames, namesOf } from './support/connected';
import { serve, withPagesOf } from './support/network';

const server = withTestServer();

async function setUp(options = {}) {
  const player = await server.newPlayer();
  return { player, phone: await connectedPhone(server, player, options) };
}

describe('a slow link', () => {
  const carrying = (bytesPerSecond) => async (request, forward) => {
    const room = (bytesPerSecond * request.timeout) / 1000 - (request.data?.length ?? 0);
    const answer = room > 0 && (await forward());
    if (answer && answer.data.length <= room) return answer;
    throw new AxiosError('Timed out', AxiosError.ECONNABORTED, request);
  };
  async function triesToSync({ device }) {
    for (let tries = 1; tries <= 10; tries++) if (await device.syncNow()) return tries;
    return Infinity;
  }

  it('carries a queue up and a history down, in smaller calls after each timeout', async () => {
    const { player, phone } = await setUp();
    // The phone's clock shows each call to have taken a while.
    phone.link.answer = (...call) => (server.pass({ minutes: 0.1 }), carrying(1000)(...call));
    const items = Array(50).fill(foodEntry({ name: 'x'.repeat(200) }));
    await phone.device.save([put('mealTemplate', { id: randomUUID(), name: 'Feast', items })]);
    await phone.log(...manyNames(200));
    expect(await triesToSync(phone)).toBeLessThan(10);
    await phone.device.signInWith(player.token);
    expect(await triesToSync(phone)).toBeLessThan(10);
    expect([phone.foods().length, phone.state().records.mealTemplate.size]).toEqual([200, 1]);
  });

  it('shows today first, sends what is logged, and resumes a first pull after a restart', async () => {
    const { player, phone } = await setUp();
    const old = manyNames(30).map((name) => foodEntry({ name, date: '2027-01-01' }));
    await phone.device.save(old.map((entry) => put('foodEntry', entry)));
    await phone.device.save([put('habit', { id: randomUUID(), name: 'Walk', icon: 'walk' })]);
    await phone.log('Breakfast');
    await phone.device.syncNow();
    let callsLeft = 2;
    phone.link.answer = (request) =>
      callsLeft-- > 0 && serve(server.app, withPagesOf(1000, request));

    await phone.device.signInWith(player.token);
    await phone.device.syncNow();
    const { records } = phone.state();
    expect(namesOf([...records.foodEntry.on('2027-01-06'), ...records.habit.values()])).toEqual([
      'Breakfast',
      'Walk',
    ]);
    callsLeft = 1;
    await phone.log('Lunch');
    await phone.device.syncNow();
    expect(namesOf(await player.records('foodEntry'))).toContain('Lunch');

    await phone.restart();
    await phone.device.syncNow();
    expect(phone.state()).toMatchObject({ hasPulled: false, unsentCount: 1 });
    callsLeft = Infinity;
    phone.link.sent.length = 0;
    await phone.device.syncNow();
    expect(JSON.parse(phone.link.sent[0].data).cursor).toBeGreaterThan(0);
    expect(phone.state()).toMatchObject({ hasPulled: true, unsentCount: 0, pullProgress: null });
    expect(phone.foods()).toHaveLength(32);
  });
});

it('an idle app makes one call a period, stores nothing, and rests in the background', async () => {
  let isInBackground = false;
  const { phone } = await setUp({ isInBackground: () => isInBackground });
  const rowsChanged = () => phone.disk.prepare('SELECT total_changes()').pluck().get();
  const before = rowsChanged();
  phone.link.sent.length = 0;
  for (let periods = 1; periods <= 3; periods++) {
    phone.fireTimers();
    await expect.poll(() => [...phone.timers.values()]).toEqual([POLL_MS]);
    expect([phone.link.sent.length, rowsChanged()]).toEqual([periods, before]);
  }
  isInBackground = true;
  phone.fireTimers();
  await settle();
  expect([phone.link.sent.length, phone.timers.size]).toEqual([3, 0]);
});

it.each([200, 302, 401, 511])(
  'a Wi-Fi login page that answers %s is no connection',
  async (status) => {
    const { player, phone } = await setUp();
    phone.link.answer = () => ({ status, data: '<h1>Welcome</h1>' });
    await phone.log('Soup');
    await phone.device.syncNow();
    expect(phone.state()).toMatchObject({ offline: true, syncFailure: null, unsentCount: 1 });
    const failure = await phone.device.updateMe({ calorieGoal: 1800 }).catch(describeFailure);
    expect(failure).toBe('Needs connection');
    await expect(phone.device.deleteAccount()).rejects.toThrow('Needs connection');
    await phone.restart();
    expect(phone.state()).toMatchObject({ status: 'signedIn', me: { id: player.id } });
  },
);

it.each([500, 502, 503])('a %s is a fault of the server, and not being offline', async (status) => {
  const { phone } = await setUp();
  phone.link.answer = () => ({ status, data: '' });
  await phone.device.syncNow();
  expect(phone.state().offline).toBe(false);
  expect(phone.state().syncFailure).toMatch(/^The server is not working/);
});

it.each([
  [72, 3],
  [-49, -2],
  [3, 0],
  [-3, 0],
])('a clock that is %s hours ahead is told as %s days', async (hours, daysAhead) => {
  const { phone } = await setUp({ now: () => new Date(server.now + hours * 3_600_000) });
  expect(phone.state().daysAhead).toBe(daysAhead);
});
