import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, it, onTestFinished } from 'vitest';
import { draft, put, remove } from '../mobile/src/lib/sync/edits';
import { emptyDatabase } from '../server/src/__tests__/support/database';
import { startForTest } from '../server/src/__tests__/support/testServer';
import { userIdForEmail } from '../server/src/account/users';
import { openSession } from '../server/src/auth/sessions';
import { connectedPhone, manyNames, namesOf } from './support/connected';
import { serve, withPagesOf } from './support/network';

/** Each backs a running server up by hand, and starts another on the copy. */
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
  await tablet.device.updateMe({ calorieGoal: 1850 });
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
    expect(each.state()).toMatchObject({
      unsentCount: 0,
      refused: [],
      me: { totalXp: 25, calorieGoal: 1850 },
    });
  }
  expect(namesOf(await player.records('foodEntry'))).not.toContain('After the restore');
});

/** A tablet that has pulled a habit's check, and loses its signal before the page with the habit. */
async function halfPulledTablet(server, player) {
  const phone = await connectedPhone(server, player);
  const habit = { id: randomUUID(), name: 'Walk', icon: 'walk' };
  const check = { habitId: habit.id, date: new Date(server.now).toISOString().slice(0, 10) };
  const tablet = await connectedPhone(server, player);
  await phone.device.save([put('habit', habit), put('habitCheck', check)]);
  await phone.log(...manyNames(40));
  await phone.device.save([put('habit', { ...habit, name: 'Long walk' })]);
  await phone.device.syncNow();
  tablet.link.answer = (request) => {
    tablet.goOffline();
    return serve(server.app, withPagesOf(1500, request));
  };
  await tablet.device.syncNow();
  tablet.goOnline();
  return { phone, tablet };
}

it('a check given back before its habit is taken from the device that has both', async () => {
  const server = await startForTest({ DATABASE_URL: '' });
  const player = await server.newPlayer();
  const restored = await BACKUPS.SQLite(server.context.settings);
  const { phone, tablet } = await halfPulledTablet(server, player);
  phone.link.server = tablet.link.server = restored;
  for (const each of [tablet, phone, tablet]) await each.device.syncNow();
  for (const each of [phone, tablet, await connectedPhone(restored, player)]) {
    expect(each.state()).toMatchObject({ unsentCount: 0, refused: [] });
    expect([...each.state().records.habitCheck.values()]).toHaveLength(1);
  }
});

it('a phone gives back its settings although no record has changed', async () => {
  const server = await startForTest({ DATABASE_URL: '' });
  const player = await server.newPlayer();
  const phone = await connectedPhone(server, player);
  const restored = await BACKUPS.SQLite(server.context.settings);
  await phone.device.updateMe({ weightUnit: 'lb' });
  await phone.device.syncNow();
  phone.link.server = restored;
  await phone.device.syncNow();
  expect((await restored.call('GET', '/me', { token: player.token })).body.weightUnit).toBe('lb');
});

it('a phone offers the records of a lost account to the same email alone', async () => {
  const [server, emptied] = [await startForTest(), await startForTest()];
  const player = await server.newPlayer({ calorieGoal: 1850 });
  const phone = await connectedPhone(server, player);
  async function signInAs(email) {
    await phone.device.signOut();
    const id = await userIdForEmail(emptied.context, email);
    await phone.device.signInWith((await openSession(emptied.context, id)).token);
    await phone.device.syncNow();
  }
  await phone.log('Synced');
  await phone.device.save([draft('workout', 'Squats')]);
  await phone.device.syncNow();
  phone.link.server = emptied;
  await phone.log('Unsent');
  await phone.device.syncNow();
  expect(phone.state()).toMatchObject({ status: 'signedOut', records: {} });
  await phone.restart();

  await signInAs('someone.else@example.com');
  expect([phone.state().lostAccount, phone.foods()]).toEqual([null, []]);
  await signInAs(player.email);
  const { lostAccount } = phone.state();
  expect([lostAccount.records, phone.foods()]).toEqual([2, []]);

  await phone.device.settleLostAccount(lostAccount.me, 'bringIn');
  await phone.device.syncNow();
  expect(phone.state()).toMatchObject({ lostAccount: null, drafts: { workout: 'Squats' } });
  const tablet = await connectedPhone(emptied, { token: phone.token() });
  expect(tablet.foods()).toEqual(['Synced', 'Unsent']);
  expect(tablet.state().me).toMatchObject({ calorieGoal: 1850, username: player.username });
});
