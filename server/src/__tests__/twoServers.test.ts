import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { MIGRATIONS } from '../db/migrations';
import { emptyDatabase } from './support/database';
import { START, startTestServer } from './support/testServer';
import { foodEntry, put } from './support/writes';

describe.skipIf(!process.env.TEST_DATABASE_URL)('two servers on one PostgreSQL', () => {
  let database, servers;
  beforeAll(async () => {
    database = await emptyDatabase();
    const start = () => startTestServer({ DATABASE_URL: database.url, RATE_LIMITS: 'on' });
    servers = await Promise.all([start(), start()]);
  });
  afterAll(async () => {
    for (const server of servers) await server.close();
    await database.drop();
  });

  const atOnce = (length, work) =>
    Promise.all(Array.from({ length }, (_, index) => work(servers[index % 2], index)));
  const post = (server, url, body, token?) => server.call('POST', url, { body, token });
  const sync = (server, { token }, cursor, ...writes) =>
    post(server, '/sync', { cursor, timezone: 'UTC', writes }, token);
  const entry = () => put('foodEntry', foodEntry(), { at: START });
  const count = (answers, status) => answers.filter((each) => each.status === status).length;

  it('migrate it once when they start together', async () => {
    const ran = await servers[0].context.db.selectFrom('kysely_migration').select('name').execute();
    expect(ran.map(({ name }) => name).sort()).toEqual(Object.keys(MIGRATIONS).sort());
  });

  it("keep the day's cap, and apply a write that both get once", async () => {
    const player = await servers[0].newPlayer();
    const writes = Array.from({ length: 20 }, entry);
    const answers = await atOnce(40, (server, index) =>
      sync(server, player, 0, writes[index >> 1]),
    );
    expect(count(answers, 200)).toBe(40);
    expect(await player.records('foodEntry')).toHaveLength(20);
    const events = await player.records('xpEvent');
    expect(events.filter(({ source }) => source === 'food')).toHaveLength(8);
    expect((await player.me()).totalXp).toBe(events.reduce((sum, { amount }) => sum + amount, 0));
  });

  it('skip no change for a device that pulls while they write', async () => {
    const player = await servers[0].newPlayer();
    const seen = [];
    let isWriting = true;
    const writing = atOnce(6, async (server) => {
      for (let sent = 0; sent < 15; sent++) await sync(server, player, 0, entry());
    }).finally(() => (isWriting = false));
    for (let cursor = 0, turn = 0, isLast = false; !isLast; turn++) {
      isLast = !isWriting;
      const { body } = await sync(servers[turn % 2], player, cursor);
      seen.push(...body.changes.filter(({ kind }) => kind === 'foodEntry'));
      cursor = body.cursor;
    }
    await writing;
    expect([seen.length, new Set(seen.map(({ record }) => record.id)).size]).toEqual([90, 90]);
  });

  it('pay one daily reward', async () => {
    const { token } = await servers[0].newPlayer();
    const answers = await atOnce(10, (server) => post(server, '/rewards/daily/claim', {}, token));
    expect(count(answers, 409)).toBe(9);
  });

  it('share the limits on asking for codes and on guessing them', async () => {
    const email = 'shared@example.com';
    const asked = await atOnce(12, (server) => post(server, '/auth/email/request', { email }));
    expect([count(asked, 204), count(asked, 429)]).toEqual([5, 7]);

    const log = servers.flatMap(({ logged }) => logged).join();
    const code = ['000000', '111111'].find((each) => !log.includes(each));
    const guesses = await atOnce(12, (server) =>
      post(server, '/auth/email/verify', { email, code }),
    );
    expect(guesses.filter(({ body }) => body.error.code === 'wrong_code')).toHaveLength(5);
  });

  it('leave nothing of an account that is deleted while they write to it', async () => {
    const player = await servers[0].newPlayer();
    const answers = await atOnce(21, (server, index) =>
      index === 6
        ? server.call('DELETE', '/me', { token: player.token })
        : sync(server, player, 0, entry()),
    );
    expect(count(answers, 200) + count(answers, 401)).toBe(20);
    const rows = servers[0].context.db.selectFrom('records').where('user_id', '=', player.id);
    expect(await rows.select('key').execute()).toEqual([]);
  });
});
