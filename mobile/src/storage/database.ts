import { MIGRATIONS } from './migrations';

type Parameter = string | number | null;

/** The part of expo-sqlite that works alike on phones and on the web. */
export interface Sql {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: Parameter[]): Promise<unknown>;
  getAllAsync<Row>(source: string, parameters: Parameter[]): Promise<Row[]>;
}

export async function inTransaction<Result>(sql: Sql, work: () => Promise<Result>) {
  await sql.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and saying so would hide the cause.
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Rows travel in and out as one JSON text: a call per row is slow across the native bridge. */
export async function readJson<Value>(sql: Sql, query: string, ...parameters: Parameter[]) {
  const [row] = await sql.getAllAsync<{ json: string }>(query, parameters);
  return JSON.parse(row?.json ?? 'null') as Value;
}

export class NewerDatabaseError extends Error {
  constructor() {
    super('Your data was saved by a newer version of the app. Update the app to open it.');
  }
}

export async function migrate(sql: Sql) {
  const [row] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError();
  // With SQLite's defaults, a power cut can undo the last commit, and deleted rows stay readable.
  await sql.execAsync(
    'PRAGMA synchronous = EXTRA; PRAGMA fullfsync = ON; PRAGMA secure_delete = ON',
  );
  if (version === MIGRATIONS.length) return;
  await inTransaction(sql, async () => {
    for (const step of MIGRATIONS.slice(version)) await sql.execAsync(step);
    await sql.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
