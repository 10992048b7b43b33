import { expect, it, onTestFinished, vi } from 'vitest';
import { LockedPlayer } from '../sync/lockedPlayer';
import { startTestServer } from './support/testServer';
import { foodEntry, put } from './support/writes';

it('logs faults without tokens, diary contents, search text or coordinates', async () => {
  const server = await startTestServer();
  const player = await server.newPlayer();
  const useTheApp = async () => {
    const syncing = player.sync(put('foodEntry', foodEntry({ name: 'Secret supper' })));
    await syncing.catch(() => {});
    await player.call('GET', '/foods/search?q=secret+craving');
    await player.call('GET', '/places?lat=51.50731&lon=-0.12764');
    await player.call('POST', '/checkins', { placeId: 'park', lat: 51.50731, lon: -0.12764 });
  };
  await useTheApp();
  expect(server.logged.filter((line) => line.includes('/'))).toEqual([]);

  // Later files share this module.
  onTestFinished(() => void vi.restoreAllMocks());
  // Database drivers quote the values that they choke on.
  vi.spyOn(LockedPlayer.prototype, 'store').mockImplementation(async (kind, op, record) => {
    throw new Error(`invalid input:\n    at ${JSON.stringify(record)}`);
  });
  await useTheApp();
  await server.context.db.schema.dropTable('sessions').execute();
  await useTheApp();
  await server.close();

  const log = server.logged.join('\n');
  expect(log).toMatch(/POST \/sync failed: Error\n +at /);
  expect(log).toContain('GET /places failed');
  expect(log).not.toMatch(/secret|50731|12764/i);
  expect(log).not.toContain(player.token.slice(-20));
  expect(log).not.toContain(player.email);
});
