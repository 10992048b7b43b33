import { readFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { datesUpTo } from '@tracker/core/dates';
import { startForTest, withTestServer } from '../../__tests__/support/testServer';
import { foodEntry, put } from '../../__tests__/support/writes';
import { accountsFile } from '../../db/open';
import { closeAccount } from '../deletion';

const server = withTestServer();

async function tablesThatMention({ id, email, username }) {
  const { db } = server.context;
  const found = [];
  for (const { name } of await db.introspection.getTables()) {
    const text = JSON.stringify((await sql`select * from ${sql.table(name)}`.execute(db)).rows);
    if ([id, email, username].some((trace) => text.includes(trace))) found.push(name);
  }
  return found;
}

it('leaves nothing of a deleted player in any table', async () => {
  const [player, friend] = [await server.newPlayer(), await server.newPlayer()];
  await player.befriend(friend);
  const { db } = server.context;
  for (const date of datesUpTo('2027-01-06', 3)) {
    await player.sync(put('foodEntry', foodEntry(), { at: `${date}T09:00:00Z` }));
  }
  const at = '2027-01-06T10:00:00Z';
  const sets = [{ exerciseId: 'bench-press', weightKg: 60, reps: 5 }];
  await player.sync(put('workout', { id: foodEntry().id, startedAt: at, endedAt: at, sets }));
  await player.call('POST', '/nudges', { toId: friend.id });
  await server.call('POST', '/auth/email/request', { body: { email: player.email } });
  const user_id = player.id;
  await db.insertInto('identities').values({ provider: 'apple', subject: 'a', user_id }).execute();
  const grant = { key_hash: 'a', client_id: 'app', refresh_token: 'token', user_id };
  await db.insertInto('apple_grants').values(grant).execute();

  // A table added later fails here until this test fills it, or lists it as holding no player.
  const impersonal = ['lineage', 'place_imports', 'places', 'send_counts', 'used_id_tokens'];
  const filledByDeleting = ['deleted_accounts', 'erasures'];
  const tables = (await db.introspection.getTables()).map(({ name }) => name);
  expect([...(await tablesThatMention(player)), ...impersonal, ...filledByDeleting].sort()).toEqual(
    tables.sort(),
  );

  expect((await player.call('DELETE', '/me')).status).toBe(204);
  expect(await tablesThatMention(player)).toEqual([]);
  expect(await server.tryToken(player.token)).toBe('account_deleted');
  expect((await friend.call('GET', '/friends')).body.players).toEqual([]);
});

it('hides an account at once, and ends an erasure that was cut short', async () => {
  const [player, friend] = [await server.newPlayer(), await server.newPlayer()];
  await player.befriend(friend);
  await player.sync(...Array.from({ length: 250 }, () => put('foodEntry', foodEntry())));
  await player.call('POST', '/nudges', { toId: friend.id });
  await closeAccount(server.context, player.id);

  expect(await server.tryToken(player.token)).toBe('account_deleted');
  const views = [
    '/friends',
    '/feed',
    '/inbox',
    `/players/${player.id}`,
    '/leaderboard?period=all&scope=global',
  ];
  for (const path of views) {
    expect(JSON.stringify((await friend.call('GET', path)).body)).not.toContain(player.id);
  }
  const { email, username } = player;
  const successor = await server.newPlayer({ email, username });
  expect(await successor.me()).toMatchObject({ username, totalXp: 0 });
  await successor.call('DELETE', '/me');

  await server.upkeep.round();
  expect(await tablesThatMention(player)).toEqual([]);
});

it('answers while a backup reads SQLite, and clears the files when that ends', async () => {
  const onDisk = await startForTest({ DATABASE_URL: '' });
  const path = accountsFile(onDisk.context.settings);
  const player = await onDisk.newPlayer();
  await player.sync(put('foodEntry', foodEntry({ name: 'Secret supper' })));
  const traces = () => {
    const bytes = Buffer.concat([path, `${path}-wal`].map((file) => readFileSync(file)));
    return ['Secret supper', player.email].filter((trace) => bytes.includes(trace));
  };
  const backup = new Sqlite(path, { readonly: true });
  onTestFinished(() => void backup.close());
  backup.exec('BEGIN; SELECT 1 FROM users');

  expect((await player.call('DELETE', '/me')).status).toBe(204);
  expect(traces()).toHaveLength(2);
  backup.exec('COMMIT');
  await expect.poll(traces).toEqual([]);
});
