import { existsSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { formatCount } from '@tracker/core/format';
import type { Context } from '../context';
import { migrate } from '../db/migrate';
import { accountsFile, connect } from '../db/open';
import type { Database } from '../db/tables';
import { carryOver } from './carryOver';
import { moveWhole } from './files';
import { postgresEngine } from './postgresEngine';
import { asDamage, withReplaced } from './replaced';
import { sqliteEngine } from './sqliteEngine';

function engineFor({ settings, log }: Pick<Context, 'settings' | 'log'>) {
  const url = settings.DATABASE_URL;
  if (url === ':memory:') throw new Error('With DATABASE_URL=:memory:, no accounts are stored.');
  return url
    ? postgresEngine(url, () => connect(settings, log))
    : sqliteEngine(accountsFile(settings));
}

export async function backUp(parts: Pick<Context, 'settings' | 'log'>, name: string) {
  const file = resolve(name);
  if (existsSync(file)) throw new Error(`${file} exists already. Name a new file.`);
  if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}.`);
  const partial = `${file}.partial`;
  try {
    writeFileSync(partial, '', { mode: 0o600 });
    await engineFor(parts).dump(partial);
    moveWhole(partial, file);
  } finally {
    rmSync(partial, { force: true });
  }
  parts.log(`Saved the accounts to ${file}`);
}

async function countAccounts(db: Database, table: 'users' | 'replaced.users') {
  const query = withReplaced(db).selectFrom(table).select(db.fn.countAll<number>().as('count'));
  return (await query.executeTakeFirstOrThrow()).count;
}

const LACKING_COUNTS_AS_DELETED =
  'This backup is from 0.1.0, so an account that the replaced database lacked counted as deleted.';

function describeRestore(accounts: number, unknown: string[]) {
  const done = `Restored. The database has ${formatCount(accounts, 'account')}.`;
  if (unknown.length === 0) {
    return [
      done,
      'Nothing deleted, removed or revoked since the backup has come back, and what was logged since is kept.',
    ];
  }
  return [
    done,
    'The database that it replaces was missing, damaged or not the one that was backed up.',
    'So every sign-in has been ended. Of the time since the backup, it could not be known:',
    ...unknown.map((line) => `- ${line}`),
  ];
}

export async function restore(parts: Omit<Context, 'db'>, name: string) {
  const { now, log } = parts;
  const file = resolve(name);
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`There is no file ${file}.`);
  }
  const report: string[] = [];
  const keptAt = await engineFor(parts).restore(file, async (db) => {
    const predatesDeletionList = (await migrate(db)).includes('008_upkeep');
    const unknown = await carryOver(db, { now, predatesDeletionList });
    report.push(...describeRestore(await countAccounts(db, 'users'), unknown));
    if (predatesDeletionList && unknown.length === 0) report.push(LACKING_COUNTS_AS_DELETED);
    const wasEmpty = (await countAccounts(db, 'replaced.users').catch(asDamage)) === 0;
    return { keepReplaced: unknown.length > 0 && !wasEmpty };
  });
  if (keptAt)
    report.push(`What was replaced is in ${keptAt}. It holds players' data: delete it soon.`);
  for (const line of report) log(line);
}
