import { PostgresAdapter, sql, type Kysely } from 'kysely';
import { player, primaryKey, required } from './columns';

async function indexPlayers(db: Kysely<unknown>) {
  const isPostgres = db.getExecutor().adapter instanceof PostgresAdapter;
  for (const [name, columns] of Object.entries({
    // Best last: counting to the end of an index is twice as quick as counting to a point in it.
    users_by_total: sql`total_xp, total_reached_at desc`,
    users_by_week: sql`(cast(replace(week_start, '-', '') as bigint) * 100000000 + week_xp),
      week_reached_at desc`,
    users_by_name: sql`length(username), username ${sql.raw(isPostgres ? 'collate "C"' : '')}`,
  })) {
    await db.schema.dropIndex(name).ifExists().execute();
    await db.schema
      .createIndex(name)
      .on('users')
      .expression(columns)
      .where(sql.ref('username'), 'is not', null)
      .execute();
  }
}

export async function up(db: Kysely<unknown>) {
  const { schema } = db;
  await schema
    .alterTable('users')
    .addColumn('settings_at', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
  await schema.alterTable('users').addColumn('sign_ins_pruned_to', 'bigint').execute();
  await indexPlayers(db);

  await schema
    .alterTable('sessions')
    .addColumn('used_at', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
  await schema.alterTable('sessions').addColumn('ended_by', 'text').execute();
  await schema.createIndex('sessions_by_use').on('sessions').column('used_at').execute();
  // Nothing says when a token was last used, so its time starts now.
  await sql`update sessions set used_at = ${Date.now()}`.execute(db);
  await sql`
    update sessions set ended_by = 'player', token_hash = substr(token_hash, 9)
    where token_hash like 'revoked %'`.execute(db);

  await schema
    .createTable('used_id_tokens')
    .addColumn('token_hash', 'text', primaryKey)
    .addColumn('expires_at', 'bigint', required)
    .execute();

  await schema
    .createTable('apple_grants')
    .addColumn('key_hash', 'text', primaryKey)
    .addColumn('user_id', 'text', (column) => column.references('users.id').onDelete('set null'))
    .addColumn('client_id', 'text', required)
    .addColumn('refresh_token', 'text', required)
    .execute();
  await schema.createIndex('apple_grants_by_user').on('apple_grants').column('user_id').execute();

  await schema.createIndex('inbox_by_time').on('inbox_items').column('at').execute();
  await schema
    .createIndex('ended_friendships')
    .on('friendships')
    .column('changed_at')
    .where(sql.ref('status'), '=', 'declined')
    .execute();

  await schema.createTable('deleted_accounts').addColumn('id_hash', 'text', primaryKey).execute();
  await schema
    .createTable('erasures')
    .addColumn('user_id', 'text', (column) => player(column).primaryKey())
    .execute();

  // A database and the backups made of it so far share the instant of their first migration.
  await schema.createTable('lineage').addColumn('id', 'text', primaryKey).execute();
  await sql`insert into lineage select min("timestamp") from kysely_migration`.execute(db);
}
