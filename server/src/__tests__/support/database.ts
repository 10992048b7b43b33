import { randomUUID } from 'node:crypto';
import pg from 'pg';

async function administer(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: on PostgreSQL when TEST_DATABASE_URL is set, else SQLite in memory. */
export async function emptyDatabase(adminUrl = process.env.TEST_DATABASE_URL) {
  if (!adminUrl) return { url: ':memory:', drop: async () => {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(adminUrl, `CREATE DATABASE ${name}`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return { url: url.href, drop: () => administer(adminUrl, `DROP DATABASE ${name} WITH (FORCE)`) };
}
