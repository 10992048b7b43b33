import { PostgresDialect } from 'kysely';
import pg from 'pg';

export const APPLICATION_NAME = 'health-tracker';

export function postgresDialect(connectionString: string, log: (line: string) => void) {
  // Instants, cursors and counts all fit a JavaScript number.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // By the connection that stays open, a restore sees that a server is running.
    application_name: APPLICATION_NAME,
    min: 1,
  });
  // Unheard, a dropped connection would end the process. Its query, if any, fails by itself.
  pool.on('error', (error) => log(`A database connection was lost: ${error.message}`));
  pool.on('connect', (client) => client.on('error', () => undefined));
  return new PostgresDialect({ pool });
}
