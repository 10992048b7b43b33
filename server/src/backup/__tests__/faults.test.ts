import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { accountsFile } from '../../db/open';
import { DATABASES, newSite } from './site';

async function backedUp(database) {
  const site = await newSite(database);
  const server = await site.start();
  const player = await server.newPlayer();
  await site.backUp();
  return { site, server, player };
}

describe.each(DATABASES)('on %s', (database) => {
  it('a backup is private, overwrites nothing and needs accounts to save', async () => {
    await expect((await newSite(database)).backUp()).rejects.toThrow(/Is DATA\w+ right/);
    const { site } = await backedUp(database);
    expect(statSync(site.file).mode & 0o077).toBe(0);
    await expect(site.backUp()).rejects.toThrow('exists already');
    await expect(site.backUp(`${site.file}s/monday`)).rejects.toThrow('There is no folder');
  });

  it('a restore that is refused changes nothing', async () => {
    const { site, server, player } = await backedUp(database);
    await expect(site.restore()).rejects.toThrow('Stop every server');

    const { db } = server.context;
    await db
      .insertInto('kysely_migration')
      .values({ name: '999_later', timestamp: '2099' })
      .execute();
    await site.backUp(`${site.file}.newer`);
    await db.deleteFrom('kysely_migration').where('name', '=', '999_later').execute();
    await server.close();
    await expect(site.restore(`${site.file}.newer`)).rejects.toThrow('newer version');
    await expect(site.restore(`${site.file}.none`)).rejects.toThrow('There is no file');
    const whole = readFileSync(site.file);
    for (const contents of ['', 'Shopping list', whole.subarray(0, whole.length - 5000)]) {
      writeFileSync(site.file, contents);
      await expect(site.restore()).rejects.toThrow(/is not a \w+ backup|end of file/);
    }

    await site.start();
    expect(await server.tryToken(player.token)).toBe(200);
  });
});

it.each(
  Object.entries({
    overwritten: (bytes) => bytes.fill(7),
    'cut short': (bytes) => bytes.subarray(0, bytes.length / 2),
    'damaged inside': (bytes) => bytes.fill(7, 20_480, 81_920),
  }),
)('a SQLite file that is %s is replaced, and kept aside', async (_damage, spoil) => {
  const { site, server, player } = await backedUp('SQLite');
  await server.close();
  const path = accountsFile(site.settings);
  writeFileSync(path, spoil(readFileSync(path)));

  expect(await site.restore()).toMatch(/every sign-in has been ended[^]*What was replaced/);
  expect(readdirSync(site.settings.DATA_DIR)).toContainEqual(
    expect.stringMatching(/replaced-\d+$/),
  );
  await site.start();
  expect(await server.tryToken(player.token)).toBe('session_lost');
});

it.runIf(process.env.TEST_DATABASE_URL)(
  'a restore waits for a server that is stopping',
  async () => {
    const { site, server } = await backedUp('PostgreSQL');
    const [printed] = await Promise.all([site.restore(), setTimeout(200).then(server.close)]);
    expect(printed).toMatch(/1 account/);
  },
);

it.runIf(process.env.TEST_DATABASE_URL)(
  'no server runs on a restore that was cut short',
  async () => {
    const { site, server, player } = await backedUp('PostgreSQL');
    await player.call('DELETE', '/me');
    await server.close();
    await site.change((db) =>
      sql`alter schema public rename to replaced; create schema public; create table users ()`.execute(
        db,
      ),
    );

    await expect(site.start()).rejects.toThrow('cut short');
    expect(await site.restore()).toMatch(/0 accounts\.\nNothing deleted/);
  },
);
