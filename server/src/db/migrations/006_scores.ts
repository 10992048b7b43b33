import { effortsIn } from '@tracker/core/workouts/records';
import type { Workout } from '@tracker/core/workouts/workouts';
import { sql, type ColumnDefinitionBuilder, type Kysely } from 'kysely';
import { player, required } from './columns';

const WORKOUTS_PER_READ = 500;

const zeroAtFirst = (column: ColumnDefinitionBuilder) => column.notNull().defaultTo(0);

async function createScores({ schema }: Kysely<unknown>) {
  await schema
    .createTable('workout_scores')
    .addColumn('user_id', 'text', player)
    .addColumn('workout_id', 'text', required)
    .addColumn('measure', 'text', required)
    .addColumn('started_at', 'bigint', required)
    .addColumn('ended_at', 'text', required)
    .addColumn('created_at', 'bigint')
    .addColumn('day', 'text')
    .addColumn('score', 'integer', required)
    .addColumn('opening', 'integer', required)
    .addColumn('is_record', 'integer', required)
    .addPrimaryKeyConstraint('workout_scores_key', ['user_id', 'workout_id', 'measure'])
    .execute();
  await schema
    .createIndex('workout_scores_by_score')
    .on('workout_scores')
    .expression(sql`user_id, measure, score desc, started_at, workout_id`)
    .execute();
  await schema
    .createIndex('workout_scores_by_time')
    .on('workout_scores')
    .columns(['user_id', 'measure', 'started_at', 'workout_id', 'score', 'is_record'])
    .execute();
}

/** Scores the stored workouts. Their personal records stay as they are. */
async function fillScores(db: Kysely<unknown>) {
  type Row = { user_id: string; key: string; data: string; created_at: number; day: string | null };
  let last: Pick<Row, 'user_id' | 'key'> | undefined = { user_id: '', key: '' };
  while (last) {
    const page: { rows: Row[] } = await sql<Row>`
      select user_id, key, data, created_at, day from records
      where kind = 'workout' and deleted = 0
        and (user_id, kind, key) > (${last.user_id}, 'workout', ${last.key})
      order by user_id, kind, key limit ${WORKOUTS_PER_READ}`.execute(db);
    for (const { user_id, key, data, created_at, day } of page.rows) {
      const { startedAt, endedAt, sets }: Workout = JSON.parse(data);
      const times = [Date.parse(startedAt), endedAt, created_at, day];
      const values = [...effortsIn(sets)].map(
        ([measure, { score, opening }]) =>
          sql`(${sql.join([user_id, key, measure, ...times, score, opening, 0])})`,
      );
      if (values.length === 0) continue;
      await sql`insert into workout_scores values ${sql.join(values)}`.execute(db);
    }
    last = page.rows.at(-1);
  }
  await sql`
    update workout_scores set is_record = 1 where exists (
      select 1 from records
      where records.user_id = workout_scores.user_id and kind = 'personalRecord'
        and key = workout_id || ':' || measure and deleted = 0)`.execute(db);
}

export async function up(db: Kysely<unknown>) {
  await db.schema.dropTable('exercise_bests').execute();
  await createScores(db);
  await fillScores(db);

  const users = db.schema.alterTable('users');
  await users.addColumn('stale_measures', 'text').execute();
  await users.addColumn('peak_xp', 'integer', zeroAtFirst).execute();
  await sql`update users set peak_xp = total_xp`.execute(db);

  // Friendships so far have no date, and those friends go on seeing the check-ins that they saw.
  const friendships = db.schema.alterTable('friendships');
  for (const instant of ['changed_at', 'asked_at', 'barred_until']) {
    await friendships.addColumn(instant, 'bigint', zeroAtFirst).execute();
  }
  await friendships.addColumn('barred_id', 'text').execute();
}
