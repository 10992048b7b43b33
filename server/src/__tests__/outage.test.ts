import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { expect, it, onTestFinished } from 'vitest';
import { emptyDatabase } from './support/database';
import { startForTest } from './support/testServer';

/** A way to PostgreSQL that starts out cut. */
async function lineTo(address) {
  const url = new URL(address);
  const [port, host] = [Number(url.port || 5432), url.hostname];
  const sockets = [];
  let isUp = false;
  const relay = createServer((socket) => {
    if (!isUp) return void socket.resetAndDestroy();
    sockets.push(socket);
    pipeline(socket, connect(port, host), socket, () => {});
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  onTestFinished(() => void relay.close());
  url.host = `127.0.0.1:${relay.address().port}`;
  return {
    url: url.href,
    mend: () => (isUp = true),
    cut() {
      isUp = false;
      for (const socket of sockets) socket.destroy();
    },
  };
}

async function expectOnlyFoods(server) {
  const down = { status: 503, body: { error: { code: 'accounts_down' } } };
  const health = await server.call('GET', '/health');
  expect(health).toMatchObject(down);
  expect(health.body.foods).toBeGreaterThan(0);
  expect(await server.call('GET', '/me', { token: 'any' })).toMatchObject(down);
  const body = { email: 'ann@example.com' };
  expect(await server.call('POST', '/auth/email/request', { body })).toMatchObject(down);
  expect((await server.call('GET', '/foods/search?q=banana')).body.results).not.toEqual([]);
}

it('starts and searches foods while the accounts database is down', async () => {
  const line = await lineTo('postgres://127.0.0.1/tracker');
  const server = await startForTest({ DATABASE_URL: line.url });
  expect(server.logged.join()).toContain('Waiting for the accounts database');
  await expectOnlyFoods(server);
});

it.runIf(process.env.TEST_DATABASE_URL)('follows PostgreSQL as it comes and goes', async () => {
  const { url, drop } = await emptyDatabase();
  onTestFinished(drop);
  await expect(startForTest({ DATABASE_URL: `${url}_misspelt` })).rejects.toThrow('does not exist');
  const line = await lineTo(url);
  const server = await startForTest({ DATABASE_URL: line.url });
  const health = async () => (await server.call('GET', '/health')).status;

  line.mend();
  await expect.poll(health).toBe(200);
  const { token } = await server.newPlayer();
  line.cut();
  await expectOnlyFoods(server);
  line.mend();
  expect([await health(), await server.tryToken(token)]).toEqual([200, 200]);
});
