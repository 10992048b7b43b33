import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import pRetry from 'p-retry';
import { codeOf } from '../db/faults';
import { migrate } from '../db/migrate';
import { schemaOf } from '../db/playerTables';
import { APPLICATION_NAME } from '../db/postgres';
import type { Database } from '../db/tables';
import { notABackup, stillInUse, timestamp, type Engine, type Reconcile } from './engine';
import { asDamage } from './replaced';

async function runTool(tool: 'pg_dump' | 'pg_restore', options: string[], password?: string) {
  const env = password ? { ...process.env, PGPASSWORD: password } : process.env;
  const { stdout } = await promisify(execFile)(tool, options, { env }).catch(
    (error: Error & { stderr: string }) => {
      const isMissing = codeOf(error) === 'ENOENT';
      throw new Error(isMissing ? `Install PostgreSQL's ${tool} first.` : error.stderr.trim());
    },
  );
  return stdout;
}

/** The password stays out of the arguments, which every user of the machine can list. */
function runToolOn(url: string, tool: 'pg_dump' | 'pg_restore', options: string[]) {
  const password = URL.parse(url)?.password;
  const address = password ? Object.assign(new URL(url), { password: '' }).href : url;
  const all = ['--no-password', `--dbname=${address}`, ...options];
  return runTool(tool, all, password && decodeURIComponent(password));
}

async function schemasWithAccounts(file: string) {
  const contents = await runTool('pg_restore', ['--list', file]).catch((error: Error) => {
    throw error.message.startsWith('pg_restore:')
      ? notABackup(file, 'PostgreSQL', error.message)
      : error;
  });
  return [...contents.matchAll(/ TABLE (\S+) cursor_ranges /g)].map(([, schema]) => schema);
}

async function requireUnused(db: Database) {
  const { rows } = await sql`
    select 1 from pg_stat_activity where datname = current_database()
      and application_name = ${APPLICATION_NAME} and pid != pg_backend_pid()`.execute(db);
  if (rows.length > 0) throw stillInUse();
}

async function tablesIn(db: Database, schema: string) {
  const query = sql<{
    name: string;
  }>`select tablename as name from pg_tables where schemaname = ${schema}`;
  return (await query.execute(db)).rows.map(({ name }) => name);
}

async function moveTables(db: Database, from: string, to: string) {
  for (const table of await tablesIn(db, from)) {
    await db.schema.withSchema(from).alterTable(table).setSchema(to).execute();
  }
}

const setAside = (db: Database, schema: string) =>
  db.transaction().execute(async (tx) => {
    await tx.schema.createSchema('replaced').execute();
    await moveTables(tx, schema, 'replaced');
  });

const putBack = (db: Database, schema: string) =>
  db.transaction().execute(async (tx) => {
    for (const table of await tablesIn(tx, schema)) {
      await tx.schema.withSchema(schema).dropTable(table).cascade().execute();
    }
    await moveTables(tx, 'replaced', schema);
    await tx.schema.dropSchema('replaced').execute();
  });

async function isRestoreUnfinished(db: Database) {
  const schemas = await db.introspection.getSchemas();
  return schemas.some(({ name }) => name === 'replaced');
}

/** Half restored, the database could hold accounts that were deleted. */
export async function requireNoRestore(db: Database) {
  if (!(await isRestoreUnfinished(db))) return;
  throw new Error('A restore is under way or was cut short. Let it end, or run it again.');
}

async function restoreInto(db: Database, url: string, file: string, reconcile: Reconcile) {
  // PostgreSQL goes on listing a connection for a moment after a stopped server has closed it.
  await pRetry(() => requireUnused(db), { minTimeout: 25, retries: 7 });
  const schema = await schemaOf(db);
  if (!(await schemasWithAccounts(file)).includes(schema)) {
    throw notABackup(file, 'PostgreSQL', `it has none in the schema ${schema}`);
  }
  if (await isRestoreUnfinished(db)) await putBack(db, schema);
  await migrate(db).catch(asDamage);
  await setAside(db, schema);

  const options = ['--single-transaction', '--no-owner', '--no-privileges', `--schema=${schema}`];
  const { keepReplaced } = await runToolOn(url, 'pg_restore', [...options, file])
    .then(() => reconcile(db))
    .catch((error: unknown) => putBack(db, schema).then(() => Promise.reject(error)));

  const restored = await tablesIn(db, schema);
  const hasOthers = (await tablesIn(db, 'replaced')).some((table) => !restored.includes(table));
  if (!keepReplaced && !hasOthers) {
    await db.schema.dropSchema('replaced').cascade().execute();
    return null;
  }
  const aside = `replaced_${timestamp()}`;
  await sql`alter schema replaced rename to ${sql.id(aside)}`.execute(db);
  return `the schema ${aside}`;
}

export const postgresEngine = (url: string, connect: () => Database): Engine => ({
  async dump(file) {
    const options = ['--format=custom', '--exclude-schema=replaced_*', `--file=${file}`];
    await runToolOn(url, 'pg_dump', options);
    if ((await schemasWithAccounts(file)).length > 0) return;
    throw new Error('That database holds no accounts. Is DATABASE_URL right?');
  },

  restore(file, reconcile) {
    const db = connect();
    return restoreInto(db, url, file, reconcile).finally(() => db.destroy());
  },
});
