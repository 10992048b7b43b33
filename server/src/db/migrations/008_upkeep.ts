import { sql, type Kysely } from 'kysely';
import { player, primaryKey, required } from './columns';

export async function up(db: Kysely<unknown>) {
  const { schema } = db;
  await schema
    .alterTable('users')
    .addColumn('settings_at', 'bigint', (column) => column.notNull().defaultTo(0))
    .execute();
  await schema.alterTable('users').addColumn('sign_ins_pruned_to', 'bigint').execute();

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
