import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { Migrator, sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { START } from '../../__tests__/support/testServer';
import { foodEntry, put, remove } from '../../__tests__/support/writes';
import { newUserRow } from '../../account/users';
import { sha256 } from '../../auth/hash';
import { openSession } from '../../auth/sessions';
import { MIGRATIONS } from '../../db/migrations';
import { BUILT_IN_PLACES } from '../../places/builtIn';
import { DATABASES, newSite } from './site';

const foodsOf = async (player) => (await player.records('foodEntry')).map(({ name }) => name);
const friendsOf = async (player) =>
  (await player.call('GET', '/friends')).body.players.map(({ username }) => username);
const log = (name) => put('foodEntry', foodEntry({ name }), { replaces: null });
const undo = ({ id, record }) => remove('foodEntry', { id: record.id }, { replaces: id });

describe.each(DATABASES)('a restore on %s', (database) => {
  async function siteWith(...usernames) {
    const site = await newSite(database);
    const server = await site.start();
    const players = await Promise.all(usernames.map((username) => server.newPlayer({ username })));
    return { site, server, players };
  }

  it('brings back what was lost, and nothing that was deleted, removed or revoked', async () => {
    const { site, server, players } = await siteWith(
      'ann',
      'friend',
      'former',
      'leaver',
      'mislaid',
    );
    const [ann, friend, former, leaver, mislaid] = players;
    for (const other of players.slice(1)) await ann.befriend(other);
    const [kept, regretted, brief] = ['Kept', 'Regretted', 'Brief'].map(log);
    await ann.sync(kept, regretted);
    const [{ providerId: placeId, lat, lon }] = BUILT_IN_PLACES;
    const checkIn = (await ann.call('POST', '/checkins', { placeId, lat, lon })).body;
    const stolen = await openSession(server.context, ann.id);
    await server.call('POST', '/auth/email/request', { body: { email: ann.email } });
    const body = { email: ann.email, code: server.logged.at(-1).slice(-6) };
    await site.backUp();

    const tablet = (await server.call('POST', '/auth/email/verify', { body })).body;
    await server.call('POST', '/auth/signout', stolen);
    await ann.sync(undo(regretted), brief, undo(brief));
    await ann.call('DELETE', `/checkins/${checkIn.id}`);
    await ann.call('DELETE', `/friends/${former.id}`);
    await ann.call('PATCH', '/me', { username: 'anna', waterGoalMl: 3000 });
    await friend.call('PATCH', '/me', { username: 'ann' });
    await leaver.call('DELETE', '/me');
    const newcomer = await server.newPlayer({ email: leaver.email, username: 'leaver' });
    await newcomer.sync(log('New here'));
    await newcomer.befriend(ann);
    const { db } = server.context;
    await db.deleteFrom('records').where('key', '=', kept.record.id).execute();
    await db.deleteFrom('users').where('id', '=', mislaid.id).execute();
    await server.close();

    expect(await site.restore()).toMatch(/5 accounts\.\nNothing deleted.*kept\.$/);
    await site.start();
    const outcomes = [ann, tablet, stolen, leaver].map(({ token }) => server.tryToken(token));
    expect(await Promise.all(outcomes)).toEqual([200, 200, 'not_signed_in', 'account_deleted']);
    expect((await server.call('POST', '/auth/email/verify', { body })).status).toBe(400);
    await expect(ann.sync()).rejects.toThrow('unknown_cursor');
    await ann.anotherDevice().sync(regretted, brief);
    expect(await foodsOf(ann)).toEqual(['Kept']);
    expect(await ann.records('checkIn')).toEqual([]);
    expect(await ann.me()).toMatchObject({ username: 'anna', waterGoalMl: 3000, totalXp: 5 });
    expect(await ann.records('pastWaterGoal')).toMatchObject([{ goalMl: 2000 }]);
    expect(await friendsOf(ann)).toEqual(['ann', 'leaver', 'mislaid']);
    expect((await former.call('POST', '/friends/requests', { username: 'anna' })).status).toBe(409);
    expect(await foodsOf(newcomer)).toEqual(['New here']);
  });

  it('keeps all that was done since, with no phone to give it back', async () => {
    const { site, server, players } = await siteWith('ann', 'friend');
    const [ann, friend] = players;
    await ann.befriend(friend);
    const lift = (weightKg, startedAt) => {
      const sets = [{ exerciseId: 'bench-press', weightKg, reps: 5 }];
      return put('workout', { id: randomUUID(), startedAt, endedAt: START, sets });
    };
    const first = log('First');
    await ann.sync(first, lift(50, '2027-01-06T09:00:00Z'));
    await site.backUp();

    const edit = put('foodEntry', { ...first.record, name: 'Edited' });
    await ann.sync(edit, log('Newer'), lift(60, '2027-01-06T10:00:00Z'));
    const [{ providerId: placeId, lat, lon }] = BUILT_IN_PLACES;
    await ann.call('POST', '/checkins', { placeId, lat, lon });
    await ann.call('POST', '/rewards/daily/claim');
    await ann.call('PATCH', '/me', { calorieGoal: 1800 });
    const kinds = ['foodEntry', 'workout', 'personalRecord', 'checkIn', 'pastCalorieGoal'];
    const seen = async () => ({
      me: await ann.me(),
      records: await Promise.all(kinds.map(ann.records)),
      feed: (await friend.call('GET', '/feed')).body,
    });
    const before = await seen();
    expect(before.records.map(({ length }) => length)).toEqual([2, 2, 2, 1, 1]);

    for (let restores = 0; restores < 2; restores++) {
      await server.close();
      expect(await site.restore()).toContain('what was logged since is kept');
      await site.start();
      expect(await seen()).toEqual(before);
    }
  });

  it('revives nothing that has been pruned since', async () => {
    const { site, server, players } = await siteWith('ann', 'former');
    const [ann, former] = players;
    await ann.befriend(former);
    await site.backUp();
    await ann.call('DELETE', `/friends/${former.id}`);
    await ann.call('POST', '/auth/signout');
    server.pass({ days: 200 });
    await server.upkeep.round();
    await server.close();

    await site.restore();
    await site.start();
    expect(await server.tryToken(ann.token)).not.toBe(200);
    expect(await friendsOf(await server.newPlayer({ email: ann.email }))).toEqual([]);
  });

  it.each(['gone', 'started afresh'])('ends every sign-in if the database is %s', async (fate) => {
    const { site, server, players } = await siteWith('ann');
    const [ann] = players;
    await ann.sync(log('Kept'));
    await site.backUp();
    const newcomer = await server.newPlayer();
    await server.close();
    if (database === 'SQLite') rmSync(site.settings.DATA_DIR, { recursive: true });
    else
      await site.change((db) => sql`drop schema public cascade; create schema public`.execute(db));
    if (fate === 'started afresh') {
      await (await site.start()).newPlayer({ email: ann.email });
      await server.newPlayer({ username: 'ann' });
      await server.close();
    }

    const report = await site.restore();
    expect(report).toMatch(/every sign-in has been ended[^]*accounts were deleted[^]*friends/);
    expect(report.includes('What was replaced is in')).toBe(fate === 'started afresh');
    await site.start();
    expect(await server.tryToken(ann.token)).toBe('session_lost');
    expect(await server.tryToken(newcomer.token)).toBe('account_lost');
    const again = await server.newPlayer({ email: ann.email, username: undefined });
    expect([again.id, again.username, await foodsOf(again)]).toEqual([ann.id, 'ann', ['Kept']]);
  });

  it('heeds what it can read of a damaged database, and names the rest', async () => {
    const { site, server, players } = await siteWith('ann', 'leaver');
    const [ann, leaver] = players;
    await site.backUp();
    await leaver.call('DELETE', '/me');
    await server.context.db.schema.dropTable('friendships').execute();
    await server.close();

    expect((await site.restore()).match(/^- \w+ \w+/gm)).toEqual(['- which friends']);
    await site.start();
    expect(await server.tryToken(ann.token)).toBe('session_lost');
    expect(await server.tryToken(leaver.token)).toBe('account_deleted');

    await site.backUp(`${site.file}2`);
    await server.close();
    expect(await site.restore(`${site.file}2`)).toContain('Nothing deleted');
  });

  it('takes a backup made by hand under 0.1.0, and heeds what was deleted under 0.1.0', async () => {
    const site = await newSite(database);
    const [ann, leaver] = ['ann@example.com', 'leaver@example.com'].map((email) =>
      newUserRow(email, 0),
    );
    const tokens = [`${ann.id}.kept`, `${ann.id}.revoked`, `${leaver.id}.deleted`];
    await site.change(async (db) => {
      await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateTo(
        '005_social',
      );
      const { columns } = (await db.introspection.getTables()).find(({ name }) => name === 'users');
      const asThen = (user) => Object.fromEntries(columns.map(({ name }) => [name, user[name]]));
      await db.insertInto('users').values([ann, leaver].map(asThen)).execute();
      const sessionOf = (token) => ({
        token_hash: sha256(token),
        user_id: token.split('.')[0],
        created_at: 0,
      });
      await db.insertInto('sessions').values(tokens.map(sessionOf)).execute();

      if (database === 'SQLite') await sql`VACUUM INTO ${site.file}`.execute(db);
      else
        execFileSync('pg_dump', [
          '--format=custom',
          `--file=${site.file}`,
          site.settings.DATABASE_URL,
        ]);
      await db.deleteFrom('users').where('id', '=', leaver.id).execute();
      await sql`update sessions set token_hash = 'revoked ' || token_hash
        where token_hash = ${sha256(tokens[1])}`.execute(db);
    });

    expect(await site.restore()).toMatch(/1 account\.\nNothing deleted.*\n.*counted as deleted/);
    const server = await site.start();
    expect(await Promise.all(tokens.map(server.tryToken))).toEqual([
      200,
      'not_signed_in',
      'account_lost',
    ]);
  });
});
