import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { describeFailure } from '../mobile/src/lib/failures';
import { draft } from '../mobile/src/lib/sync/edits';
import { withTestServer } from '../server/src/__tests__/support/testServer';
import { connectedPhone, manyNames, namesOf } from './support/connected';

// On a file, whatever TEST_DATABASE_URL says.
const server = withTestServer({ DATABASE_URL: '' });

describe('a full disk', () => {
  it('on the phone refuses the save whole, and takes it once there is room', async () => {
    const player = await server.newPlayer();
    const phone = await connectedPhone(server, player);
    phone.setDiskFull(true);
    const failure = await phone.log(...manyNames(200)).catch(describeFailure);
    expect(failure).toMatch(/^Not saved: this device may be out of space/);
    await phone.restart();
    expect([phone.foods(), phone.state().unsentCount]).toEqual([[], 0]);

    phone.setDiskFull(false);
    await phone.log('Soup');
    await phone.device.syncNow();
    expect(namesOf(await player.records('foodEntry'))).toEqual(['Soup']);
  });

  it('on the phone skips nothing of a pull', async () => {
    const player = await server.newPlayer();
    const [phone, tablet] = [
      await connectedPhone(server, player),
      await connectedPhone(server, player),
    ];
    await tablet.log(...manyNames(200));
    await tablet.device.syncNow();
    phone.setDiskFull(true);
    expect(await phone.device.syncNow()).toBe(false);
    expect(phone.state().syncFailure).toMatch(/out of space/);
    phone.setDiskFull(false);
    await phone.device.syncNow();
    expect(phone.foods()).toEqual(tablet.foods());
  });

  it('on the server answers 507, and the phone keeps the writes', async () => {
    const limitPages = (most) =>
      sql.raw(`PRAGMA max_page_count = ${most}`).execute(server.context.db);
    const player = await server.newPlayer();
    const phone = await connectedPhone(server, player);
    await limitPages(1);
    await phone.log(...manyNames(200));
    expect(await phone.device.syncNow()).toBe(false);
    expect(phone.state()).toMatchObject({ offline: false, unsentCount: 200, refused: [] });
    expect(phone.state().syncFailure).toMatch(/^The server is out of space/);
    const answer = await player.call('POST', '/sync', JSON.parse(phone.link.sent.at(-1).data));
    expect([answer.status, answer.body.error.code]).toEqual([507, 'server_full']);
    expect(await player.records('foodEntry')).toEqual([]);

    await limitPages(2 ** 30);
    expect(await phone.device.syncNow()).toBe(true);
    expect(await player.records('foodEntry')).toHaveLength(200);
  });
});

it("leaves no trace of a deleted account in the phone's or the server's files", async () => {
  const player = await server.newPlayer();
  const phone = await connectedPhone(server, player);
  await phone.log('Secret supper');
  await phone.device.save([draft('workout', 'Secret squats')]);
  await phone.device.syncNow();
  const folder = server.context.settings.DATA_DIR;
  const holdsTrace = () =>
    readdirSync(folder)
      .filter((name) => name.startsWith('accounts.sqlite'))
      .map((name) => readFileSync(join(folder, name)))
      .concat(phone.disk.serialize())
      .filter((bytes) => bytes.includes('Secret s') || bytes.includes(player.email));
  expect(holdsTrace().length).toBeGreaterThanOrEqual(2);
  await phone.device.deleteAccount();
  expect(holdsTrace().length).toBe(0);
});
