import { setImmediate as settle } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { LARGEST_BODY_BYTES } from '@tracker/core/sync/protocol';
import { put } from '../mobile/src/lib/sync/edits';
import { POLL_MS } from '../mobile/src/lib/sync/syncer';
import { withTestServer } from '../server/src/__tests__/support/testServer';
import { foodEntry } from '../server/src/__tests__/support/writes';
import { connectedPhone, manyNames, namesOf } from './support/connected';

const server = withTestServer();
const batchSizes = ({ link }) => link.sent.map(({ data }) => JSON.parse(data).writes.length);

async function setUp(options = {}) {
  const player = await server.newPlayer();
  const phone = await connectedPhone(server, player, options);
  phone.link.sent.length = 0;
  return { player, phone };
}

it.each([null, 408, 429, 503])('backs off to a minute while the answer is %s', async (status) => {
  const { phone } = await setUp();
  phone.link.answer = () => status && { status, data: '' };
  await phone.log('Soup');
  for (const seconds of [1, 2, 4, 8, 16, 32, 60, 60]) {
    await settle();
    const [pause, ...others] = phone.timers.values();
    expect(others).toEqual([]);
    expect(pause).toBeGreaterThanOrEqual(seconds * 750);
    expect(pause).toBeLessThanOrEqual(seconds * 1000);
    phone.fireTimers();
  }
  await settle();
  expect(batchSizes(phone)).toEqual(Array(9).fill(1));

  phone.goOnline();
  expect(await phone.device.syncNow()).toBe(true);
  expect([...phone.timers.values()]).toEqual([POLL_MS]);
  expect([phone.state().unsentCount, phone.foods()]).toEqual([0, ['Soup']]);
});

it('keeps an edit that a slow clock dates before an older one, not yet pulled', async () => {
  const { player, phone } = await setUp();
  const weigh = ({ device }, weightKg) =>
    device.save([put('weightEntry', { date: '2027-01-06', weightKg })]);
  await weigh(phone, 60);
  await phone.device.syncNow();

  server.pass({ hours: 1 });
  const slow = await connectedPhone(server, player, {
    now: () => new Date(server.now - 2 * 3_600_000),
  });
  slow.link.answer = ({ url }, forward) => url === '/me' && forward();
  await slow.device.signInWith(player.token);
  await slow.restart();
  expect(slow.state().records.weightEntry).toBeUndefined();
  await weigh(slow, 61);
  await settle();

  slow.goOnline();
  for (const each of [slow, phone]) {
    await each.device.syncNow();
    expect(each.state().records.weightEntry.get('2027-01-06')).toMatchObject({
      weightKg: 61,
      pending: false,
    });
  }
});

describe('a long queue', () => {
  it('is split by count', async () => {
    const { player, phone } = await setUp();
    await phone.log(...manyNames(1200));
    await phone.device.syncNow();
    const [first, ...later] = batchSizes(phone).filter(Boolean);
    expect(later).toEqual([500, 500, 200 - first]);
    expect(await player.records('foodEntry')).toHaveLength(1200);
  });

  it('is split by size', async () => {
    const { player, phone } = await setUp();
    const items = Array(50).fill(foodEntry({ name: '納'.repeat(200) }));
    await phone.device.save(
      manyNames(80).map((id) => put('mealTemplate', { id, name: id, items })),
    );
    await phone.device.syncNow();
    const bytes = phone.link.sent.map(({ data }) => Buffer.byteLength(data));
    expect(bytes.reduce((sum, each) => sum + each)).toBeGreaterThan(LARGEST_BODY_BYTES);
    expect(Math.max(...bytes)).toBeLessThan(LARGEST_BODY_BYTES);
    expect(await player.records('mealTemplate')).toHaveLength(80);
  });

  it("is split further for a proxy's smaller limit", async () => {
    const { player, phone } = await setUp();
    phone.link.answer = ({ data }, forward) =>
      data.length > 10_000 ? { status: 413, data: '<h1>Too large</h1>' } : forward();
    await phone.log(...manyNames(100));
    await phone.device.syncNow();
    expect(await player.records('foodEntry')).toHaveLength(100);
  });

  it('goes on at full speed past a write that a firewall blocks', async () => {
    const { player, phone } = await setUp();
    phone.link.answer = ({ data }, forward) =>
      data.includes('DROP TABLE') ? { status: 403, data: 'Blocked' } : forward();
    await phone.log('DROP TABLE', ...manyNames(60));
    await phone.device.syncNow();
    expect(phone.state().refused).toMatchObject([{ refusal: 'The server answered 403.' }]);
    expect(await player.records('foodEntry')).toHaveLength(60);
    expect(batchSizes(phone)).toContain(60);
  });

  it('is not blamed when every call is refused', async () => {
    const { phone } = await setUp();
    phone.link.answer = () => ({ status: 404, data: 'No such site' });
    await phone.log('Soup', 'Bread');
    expect(await phone.device.syncNow()).toBe(false);
    expect(phone.state()).toMatchObject({ refused: [], unsentCount: 2 });
  });
});

it('syncs from a zone whose name the server does not know', async () => {
  const { player, phone } = await setUp({ timezone: () => 'Mars/Olympus' });
  await phone.log('Soup');
  await phone.device.syncNow();
  expect(namesOf(await player.records('foodEntry'))).toEqual(['Soup']);
});
