import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, it, onTestFinished } from 'vitest';
import { put, remove } from '../mobile/src/lib/sync/edits';
import { emptyDatabase } from '../server/src/__tests__/support/database';
import { startTestServer } from '../server/src/__tests__/support/testServer';
import { openSession } from '../server/src/auth/sessions';
import { connectedPhone, namesOf } from './support/connected';

async function startForTest(environment) {
  const server = await startTestServer(environment);
  onTestFinished(() => server.close());
  return server;
}

/** Each backs a running server up as docs/operations.md says, and starts another on the copy. */
const BACKUPS = {
  async SQLite({ DATA_DIR }) {
    const folder = mkdtempSync(join(tmpdir(), 'health-tracker-backup-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const live = new Sqlite(join(DATA_DIR, 'accounts.sqlite'));
    live.prepare('VACUUM INTO ?').run(join(folder, 'accounts.sqlite'));
    live.close();
    return startForTest({ DATABASE_URL: '', DATA_DIR: folder });
  },
  async PostgreSQL({ DATABASE_URL }) {
    const { url, drop } = await emptyDatabase();
    onTestFinished(drop);
    const input = execFileSync('pg_dump', ['--format=custom', DATABASE_URL]);
    execFileSync('pg_restore', ['--no-owner', '--dbname', url], { input });
    return startForTest({ DATABASE_URL: url });
  },
};

const databases = process.env.TEST_DATABASE_URL ? Object.keys(BACKUPS) : ['SQLite'];

it.each(databases)('phones give back what a restored %s lacks', async (database) => {
  const server = await startForTest(database === 'SQLite' ? { DATABASE_URL: '' } : {});
  const player = await server.newPlayer();
  const phone = await connectedPhone(server, player);
  await phone.log('Kept', 'To edit', 'To delete');
  await phone.device.syncNow();
  const restored = await BACKUPS[database](server.context.settings);

  const [, toEdit, toDelete] = phone.state().records.foodEntry.values();
  await phone.device.save([
    put('foodEntry', { ...toEdit, name: 'Edited' }),
    remove('foodEntry', toDelete),
  ]);
  await phone.log('After the backup');
  await phone.device.syncNow();
  const tablet = await connectedPhone(server, await openSession(server.context, player.id));
  await tablet.log('From a newer sign-in');
  await tablet.device.syncNow();

  phone.link.server = tablet.link.server = restored;
  await phone.log('After the restore');
  await phone.device.syncNow();
  await tablet.device.syncNow();
  expect(tablet.state()).toMatchObject({ status: 'signedOut', records: {} });
  await tablet.device.signInWith((await openSession(restored.context, player.id)).token);
  await tablet.device.syncNow();
  await phone.device.syncNow();

  const all = ['After the backup', 'After the restore', 'Edited', 'From a newer sign-in', 'Kept'];
  const newPhone = await connectedPhone(restored, player);
  for (const each of [phone, tablet, newPhone]) {
    expect(each.foods()).toEqual(all);
    expect(each.state()).toMatchObject({ unsentCount: 0, refused: [], me: { totalXp: 25 } });
  }
  expect(namesOf(await player.records('foodEntry'))).not.toContain('After the restore');
});
