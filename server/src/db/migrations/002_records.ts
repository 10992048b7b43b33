import { sql, type Kysely } from 'kysely';
import { player, required } from './columns';

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .createTable('records')
    .addColumn('user_id', 'text', player)
    .addColumn('kind', 'text', required)
    .addColumn('key', 'text', required)
    .addColumn('data', 'text', required)
    .addColumn('deleted', 'integer', required)
    .addColumn('seq', 'bigint', required)
    .addColumn('first_seq', 'bigint', required)
    .addColumn('created_at', 'bigint')
    .addColumn('day', 'text')
    .addColumn('write_id', 'text')
    .addColumn('write_at', 'bigint')
    .addColumn('write_timezone', 'text')
    .addPrimaryKeyConstraint('records_key', ['user_id', 'kind', 'key'])
    .execute();
  await schema.createIndex('records_by_seq').on('records').columns(['user_id', 'seq']).execute();
  await schema
    .createIndex('records_by_day')
    .on('records')
    .columns(['user_id', 'kind', 'day', 'first_seq'])
    .where(sql.ref('deleted'), '=', 0)
    .execute();

  await schema
    .createTable('writes')
    .addColumn('user_id', 'text', player)
    .addColumn('id', 'text', required)
    .addColumn('problem', 'text')
    .addPrimaryKeyConstraint('writes_key', ['user_id', 'id'])
    .execute();

  await schema
    .createTable('cursor_ranges')
    .addColumn('user_id', 'text', player)
    .addColumn('first_seq', 'bigint', required)
    .addColumn('last_seq', 'bigint', required)
    .addPrimaryKeyConstraint('cursor_ranges_key', ['user_id', 'last_seq'])
    .execute();

  await schema
    .createTable('active_days')
    .addColumn('user_id', 'text', player)
    .addColumn('day', 'text', required)
    .addPrimaryKeyConstraint('active_days_key', ['user_id', 'day'])
    .execute();

  await schema
    .createTable('exercise_bests')
    .addColumn('user_id', 'text', player)
    .addColumn('exercise_id', 'text', required)
    .addColumn('started_at', 'bigint', required)
    .addColumn('workout_id', 'text', required)
    .addColumn('weight_grams', 'integer')
    .addColumn('strength', 'integer')
    .addColumn('distance_m', 'integer')
    .addPrimaryKeyConstraint('exercise_bests_key', [
      'user_id',
      'exercise_id',
      'started_at',
      'workout_id',
    ])
    .execute();
}
