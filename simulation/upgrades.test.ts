import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import Sqlite from 'better-sqlite3';
import { describe, expect, it, onTestFinished } from 'vitest';
import { KINDS } from '@tracker/core/sync/kinds';
import { NewerDatabaseError } from '../mobile/src/storage/database';
import { MIGRATIONS } from '../mobile/src/storage/migrations';
import { emptyDatabase } from '../server/src/__tests__/support/database';
import { startTestServer } from '../server/src/__tests__/support/testServer';
import { openSession } from '../server/src/auth/sessions';
import { connectedPhone } from './support/connected';
import { contentsOf } from './support/contents';
import { adapterFor, serve } from './support/network';
import { createPhone } from './support/phone';

const FIXTURES = fileURLToPath(new URL('fixtures', import.meta.url));

/** The kinds of record that each version added. */
const NEW_KINDS = { '0.2.0': ['pastCalorieGoal', 'namedPortion', 'codeToLookUp'] };
/** Tables whose rows a migration moved to another. */
const SUCCESSORS = { exercise_bests: 'workout_scores' };
/** Tables that have rows only while the server is at work on them. */
const FLEETING = ['erasures'];

function copyOf(version) {
  const folder = mkdtempSync(join(tmpdir(), 'health-tracker-fixture-'));
  cpSync(join(FIXTURES, version), folder, { recursive: true });
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

function rowCounts(path) {
  const db = new Sqlite(path);
  const tables = db.prepare(`SELECT name FROM sqlite_schema WHERE type = 'table'`).pluck().all();
  const counts = tables.map((name) => [
    name,
    db.prepare(`SELECT count(*) FROM ${name}`).pluck().get(),
  ]);
  db.close();
  return counts;
}

describe.each(readdirSync(FIXTURES))('the databases of version %s', (version) => {
  const shown = JSON.parse(readFileSync(join(FIXTURES, version, 'shown.json'), 'utf8'));

  it('hold a row in every table and a record of every kind', () => {
    const folder = copyOf(version);
    const counts = ['accounts', 'phone'].flatMap((name) =>
      rowCounts(join(folder, `${name}.sqlite`)),
    );
    expect(counts.filter(([table, count]) => count === 0 && !FLEETING.includes(table))).toEqual([]);
    const laterKinds = Object.entries(NEW_KINDS)
      .filter(([since]) => since.localeCompare(version, 'en', { numeric: true }) > 0)
      .flatMap(([, kinds]) => kinds);
    expect([...Object.keys(shown.records), ...laterKinds].sort()).toEqual(KINDS.toSorted());
  });

  it('open whole, and sync on from where they were', async () => {
    const folder = copyOf(version);
    const before = rowCounts(join(folder, 'accounts.sqlite'));
    const server = await startTestServer({ DATABASE_URL: '', DATA_DIR: folder });
    onTestFinished(() => server.close());
    server.setClock(`${shown.me.lastActiveDate}T12:00:00Z`);
    const after = new Map(rowCounts(join(folder, 'accounts.sqlite')));
    const rowsNow = (table) => after.get(SUCCESSORS[table] ?? table);
    expect(before.filter(([table, count]) => !(rowsNow(table) >= count))).toEqual([]);

    const { token } = await openSession(server.context, shown.me.id);
    expect((await server.call('GET', '/me', { token })).body).toMatchObject(shown.me);
    const { players } = (await server.call('GET', '/friends', { token })).body;
    expect(players).toMatchObject([{ username: 'friend' }]);

    const statuses = [];
    let isOnline = false;
    const phone = createPhone({
      disk: new Sqlite(join(folder, 'phone.sqlite')),
      signedInAs: { token, userId: shown.me.id },
      server: adapterFor(async (request) => {
        const answer = isOnline && (await serve(server.app, request));
        if (answer) statuses.push(answer.status);
        return answer;
      }),
    });
    await phone.restart();
    await phone.device.syncNow();
    expect(await contentsOf(phone)).toMatchObject(shown);

    isOnline = true;
    await phone.device.discardRefused(shown.refused[0].write.id);
    await phone.device.syncNow();
    expect(new Set(statuses)).toEqual(new Set([200]));
    const newPhone = await connectedPhone(server, { token });
    expect(newPhone.foods()).toContain('Not sent yet');
    expect((await contentsOf(newPhone)).records).toEqual((await contentsOf(phone)).records);
  });
});

describe('a database from a newer version', () => {
  it('is refused by the server', async () => {
    const { url, drop } = await emptyDatabase();
    const DATA_DIR = mkdtempSync(join(tmpdir(), 'health-tracker-newer-'));
    onTestFinished(() => drop().then(() => rmSync(DATA_DIR, { recursive: true })));
    const environment = { DATA_DIR, DATABASE_URL: url === ':memory:' ? '' : url };
    const server = await startTestServer(environment);
    const later = { name: '999_later', timestamp: '2099-01-01T00:00:00.000Z' };
    await server.context.db.insertInto('kysely_migration').values(later).execute();
    await server.close();
    await expect(startTestServer(environment)).rejects.toThrow(/newer version.*Upgrade/);
  });

  it('is refused by the app, and left as it is', async () => {
    const disk = new Sqlite(readFileSync(join(FIXTURES, '0.1.0', 'phone.sqlite')));
    disk.pragma(`user_version = ${MIGRATIONS.length + 1}`);
    const before = disk.serialize();
    const phone = createPhone({ disk, server: adapterFor(() => null) });
    await phone.restart();
    expect(phone.state().status).toBe('failed');
    expect(phone.state().startFailure).toBeInstanceOf(NewerDatabaseError);
    expect(disk.serialize().equals(before)).toBe(true);
  });
});
