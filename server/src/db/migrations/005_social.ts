import { sql, type Kysely } from 'kysely';
import { player, required } from './columns';

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .alterTable('users')
    .addColumn('award_counts', 'text', (column) => column.notNull().defaultTo('{}'))
    .execute();
  for (const [name, columns] of Object.entries({
    users_by_total: sql`total_xp desc, total_reached_at, id`,
    users_by_week: sql`week_start, week_xp desc, week_reached_at, id`,
  })) {
    await schema
      .createIndex(name)
      .on('users')
      .expression(columns)
      .where(sql.ref('username'), 'is not', null)
      .execute();
  }

  await schema
    .createTable('friendships')
    .addColumn('low_id', 'text', player)
    .addColumn('high_id', 'text', player)
    .addColumn('requester_id', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('nudged_at', 'bigint', required)
    .addPrimaryKeyConstraint('friendships_key', ['low_id', 'high_id'])
    .execute();
  await schema.createIndex('friendships_by_high').on('friendships').column('high_id').execute();

  await schema
    .createTable('feed_items')
    .addColumn('user_id', 'text', player)
    .addColumn('subject', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('at', 'bigint', required)
    .addColumn('event', 'text', required)
    // With the player first, SQLite would read the feed through this key instead of by time.
    .addPrimaryKeyConstraint('feed_items_key', ['subject', 'user_id'])
    .execute();
  await schema
    .createIndex('feed_by_time')
    .on('feed_items')
    .columns(['user_id', 'at', 'id'])
    .execute();

  await schema
    .createTable('inbox_items')
    .addColumn('user_id', 'text', player)
    .addColumn('from_id', 'text', player)
    .addColumn('id', 'text', required)
    .addColumn('at', 'bigint', required)
    .addColumn('message', 'text', required)
    .addPrimaryKeyConstraint('inbox_items_key', ['user_id', 'from_id'])
    .execute();
  await schema.createIndex('inbox_by_sender').on('inbox_items').column('from_id').execute();
}
