import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { REQUESTS_PER_MINUTE } from '../http/guards';
import { oneOfEveryKind } from './support/everyKind';
import { withTestServer } from './support/testServer';
import { foodEntry, put } from './support/writes';

describe('sizes', () => {
  const server = withTestServer();
  const entries = (length) => Array.from({ length }, () => put('foodEntry', foodEntry()));

  it('refuses a body over 2 MB, and saves none of it', async () => {
    const player = await server.newPlayer();
    const huge = put('foodEntry', foodEntry({ name: 'x'.repeat(2 ** 21) }));
    await expect(player.sync(...entries(1), huge)).rejects.toThrow(/413.*up to 2 MB/);
    expect(await player.records('foodEntry')).toEqual([]);
  });

  it('refuses a body over 32 KB on any other route', async () => {
    const player = await server.newPlayer();
    const { status, body } = await player.call('POST', '/inbox/seen', {
      ids: Array(20_000).fill(0),
    });
    expect([status, body.error.message]).toEqual([413, 'This request can be up to 32 KB']);
  });

  it('takes 500 writes in a sync, and refuses 501', async () => {
    const player = await server.newPlayer();
    await expect(player.sync(...entries(501))).rejects.toThrow(/400.*up to 500 writes/);
    await player.sync(...entries(500));
    expect(await player.records('foodEntry')).toHaveLength(500);
  });

  it('refuses a body of more objects than any records have', async () => {
    const player = await server.newPlayer();
    const dense = put('mealTemplate', { items: Array(100_000).fill({}) });
    await expect(player.sync(dense)).rejects.toThrow(/413.*up to 100,000 objects/);
  });

  it('rejects a write with more list items than any record has, and takes the next', async () => {
    const player = await server.newPlayer();
    const items = Array(2).fill({ portions: Array(1500).fill({}) });
    const { results } = await player.sync(put('mealTemplate', { items }), ...entries(1));
    expect(results).toMatchObject([{ error: { code: 'too_large' } }, { status: 'applied' }]);
  });

  const letters = (length) => ({ name: 'é'.repeat(length) });
  const copies = (field) => (length, record) => ({ [field]: Array(length).fill(record[field][0]) });

  it.each([
    ['foodEntry', 200, letters, 'Name can be up to 200 characters'],
    ['habit', 40, letters, 'Name can be up to 40 characters'],
    ['routine', 60, letters, 'Name can be up to 60 characters'],
    ['mealTemplate', 50, copies('items'), 'A template can hold up to 50 foods'],
    ['routine', 50, copies('items'), 'A routine can hold up to 50 exercises'],
    ['workout', 300, copies('sets'), 'A workout can hold up to 300 sets'],
  ])('takes a %s at its limit of %i, and no more', async (kind, limit, sized, message) => {
    const player = await server.newPlayer();
    const { exercise, [kind]: record } = oneOfEveryKind('Sample');
    const { results } = await player.sync(
      put('exercise', exercise),
      ...[limit, limit + 1].map((size) => put(kind, { ...record, ...sized(size, record) })),
    );
    expect(results.map(({ error }) => error?.message)).toEqual([undefined, undefined, message]);
  });
});

describe('the request rate', () => {
  const server = withTestServer({ RATE_LIMITS: 'on', TRUST_PROXY: '10.0.0.1' });
  const from = (remoteAddress, forwardedFor, url = '/health') =>
    server.call('GET', url, { remoteAddress, headers: { 'x-forwarded-for': forwardedFor } });

  it('is limited per caller, whom only a trusted proxy can name', async () => {
    // The count starts again after a minute on this clock.
    vi.useFakeTimers({ toFake: ['Date'] });
    onTestFinished(() => void vi.useRealTimers());
    for (let sent = 0; sent < REQUESTS_PER_MINUTE; sent++) {
      await from('10.0.0.1', '192.0.2.7', sent % 100 ? '/health' : '/me');
    }
    const refused = await from('10.0.0.1', '192.0.2.7', '/me');
    expect([refused.status, refused.body.error.code]).toEqual([429, 'too_many_requests']);
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
    expect((await from('192.0.2.7', '192.0.2.8')).status).toBe(429);
    expect((await from('10.0.0.1', '192.0.2.8')).status).toBe(200);
  });
});
