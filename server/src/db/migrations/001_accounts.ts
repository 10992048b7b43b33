import type { Kysely } from 'kysely';
import { player, primaryKey, required } from './columns';

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('email', 'text', (column) => column.unique())
    .addColumn('username', 'text', (column) => column.unique())
    .addColumn('created_at', 'bigint', required)
    .addColumn('calorie_goal', 'integer', required)
    .addColumn('protein_goal', 'integer')
    .addColumn('carb_goal', 'integer')
    .addColumn('fat_goal', 'integer')
    .addColumn('water_goal_ml', 'integer', required)
    .addColumn('weight_unit', 'text', required)
    .addColumn('goal_weight_kg', 'double precision')
    .addColumn('timezone', 'text', required)
    .addColumn('push_token', 'text')
    .addColumn('last_reward_date', 'text')
    .addColumn('total_xp', 'integer', required)
    .addColumn('total_reached_at', 'bigint', required)
    .addColumn('week_start', 'text')
    .addColumn('week_xp', 'integer', required)
    .addColumn('week_reached_at', 'bigint', required)
    .addColumn('last_active_date', 'text')
    .addColumn('streak_length', 'integer', required)
    .addColumn('best_streak', 'integer', required)
    .addColumn('record_counts', 'text', required)
    .addColumn('cursor', 'bigint', required)
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('token_hash', 'text', primaryKey)
    .addColumn('user_id', 'text', player)
    .addColumn('created_at', 'bigint', required)
    .execute();
  await schema.createIndex('sessions_by_user').on('sessions').column('user_id').execute();

  await schema
    .createTable('sign_in_codes')
    .addColumn('email', 'text', primaryKey)
    .addColumn('salt', 'text', required)
    .addColumn('code_hash', 'text', required)
    .addColumn('expires_at', 'bigint', required)
    .addColumn('tries', 'integer', required)
    .execute();
  await schema.createIndex('codes_by_expiry').on('sign_in_codes').column('expires_at').execute();

  await schema
    .createTable('send_counts')
    .addColumn('key_hash', 'text', primaryKey)
    .addColumn('count', 'integer', required)
    .addColumn('resets_at', 'bigint', required)
    .execute();
  await schema.createIndex('sends_by_reset').on('send_counts').column('resets_at').execute();
}
