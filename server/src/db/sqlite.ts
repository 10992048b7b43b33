import Sqlite from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect, type SqliteDatabase } from 'kysely';

const MOST_CACHED_STATEMENTS = 500;
/** How long a statement waits for a writer in another process. */
export const BUSY_TIMEOUT_MS = 5000;

/** Kysely prepares each query anew, which costs as much as running it. */
function reusingStatements(sqlite: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => sqlite.close(),
    get inTransaction() {
      return sqlite.inTransaction;
    },
    prepare(source) {
      if (statements.size > MOST_CACHED_STATEMENTS) statements.clear();
      // A transaction that reads first could not wait for an import in another process.
      const statement =
        statements.get(source) ?? sqlite.prepare(source === 'begin' ? 'begin immediate' : source);
      statements.set(source, statement);
      return statement;
    },
  };
}

/** Kysely assumes otherwise, and a crash would then leave half a migration. */
class TransactionalDdlAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

export function sqliteDialect(path: string) {
  const sqlite = new Sqlite(path, { timeout: BUSY_TIMEOUT_MS });
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  // Each sync is a savepoint, whose journal would otherwise spill to a file.
  sqlite.pragma('temp_store = MEMORY');
  // Room for the pages that thousands of players keep changing, so that each is copied less often.
  sqlite.pragma('cache_size = -64000');
  // Everyone waits while the log is copied, so it is no longer than 16 MB.
  sqlite.pragma('wal_autocheckpoint = 4000');
  const dialect = new SqliteDialect({ database: reusingStatements(sqlite) });
  dialect.createAdapter = () => new TransactionalDdlAdapter();
  return dialect;
}
