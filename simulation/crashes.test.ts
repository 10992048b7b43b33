import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import { startServer } from '../bench/support/server';
import { withBundledServer } from '../server/src/__tests__/support/bundledServer';
import { foodSync, killDuringWrites } from './support/crashes';

const program = [withBundledServer()];

it('loses no acknowledged write to kill -9', async () => {
  const outcome = await killDuringWrites(3, program);
  expect(outcome).toMatchObject({ lost: 0, torn: 0, wrongTotals: 0, integrity: 'ok' });
  expect(outcome.acknowledged).toBeGreaterThan(0);
});

it('finishes the request under way on SIGTERM, then exits', async () => {
  const server = await startServer({}, { program });
  const { token } = await server.newPlayer();
  const underWay = request(`${server.url}/sync`, {
    method: 'POST',
    // Like a proxy, it would hold the connection open for as long as the server lets it.
    agent: new Agent({ keepAlive: true }),
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(underWay, 'continue');

  const stopped = server.stop('SIGTERM');
  const isServing = () => server.call('GET', '/health').then(Boolean, () => false);
  await expect.poll(isServing).toBe(false);
  const [answer] = await once(underWay.end(JSON.stringify(foodSync())), 'response');
  expect(await json(answer)).toMatchObject({ results: [{ status: 'applied' }] });
  expect(answer.headers.connection).toBe('close');
  await stopped;
  expect(server.child.exitCode).toBe(0);
});
