import { sql } from 'kysely';
import { hasRowLocks } from './open';
import type { Database, Tables } from './tables';

/** The PostgreSQL schema that holds the tables. */
export async function schemaOf(db: Database) {
  const query = db.selectNoFrom(sql<string>`current_schema()`.as('name'));
  return (await query.executeTakeFirstOrThrow()).name;
}

/** The tables whose every row belongs to a player. */
export async function playerTables(db: Database) {
  const ours = hasRowLocks(db) ? await schemaOf(db) : undefined;
  return (await db.introspection.getTables())
    .filter(({ schema }) => schema === ours)
    .filter(({ columns }) => columns.some((each) => each.name === 'user_id' && !each.isNullable))
    .map(({ name }) => name as keyof Tables);
}
