import { PostgresAdapter, sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await db.schema
    .alterTable('users')
    .addColumn('stored_bytes', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
  await sql`
    UPDATE users SET stored_bytes =
      (SELECT coalesce(sum(octet_length(data) + 200), 0) FROM records WHERE user_id = users.id) +
      (SELECT count(*) * 100 FROM writes WHERE user_id = users.id) +
      (SELECT count(*) * 600 FROM workout_scores WHERE user_id = users.id)
  `.execute(db);

  const isPostgres = db.getExecutor().adapter instanceof PostgresAdapter;
  const date = isPostgres ? sql`(data::json ->> 'date')` : sql`(data ->> 'date')`;
  await sql`
    CREATE INDEX records_by_date ON records (user_id, ${date}, seq)
    WHERE deleted = 0 AND kind != 'xpEvent'
  `.execute(db);
}
