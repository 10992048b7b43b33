import type { Measure } from '@tracker/core/workouts/records';
import { sql } from 'kysely';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/tables';

export type ScoreRow = Tables['workout_scores'];
type ScoreKey = Pick<ScoreRow, 'user_id' | 'workout_id' | 'measure'>;

/** The workouts with a score in one measure that started at `since` or later. */
export interface Stretch {
  user_id: string;
  measure: Measure;
  since: number;
}

export const insertScore = prepared((db, row: ScoreRow) =>
  db.insertInto('workout_scores').values(row),
);

export const deleteScore = prepared((db, { user_id, workout_id, measure }: ScoreKey) =>
  db
    .deleteFrom('workout_scores')
    .where((row) => row.and({ user_id, workout_id, measure }))
    .returning('is_record'),
);

export const markScore = prepared((db, input: ScoreKey & Pick<ScoreRow, 'is_record'>) => {
  const { user_id, workout_id, measure, is_record } = input;
  return db
    .updateTable('workout_scores')
    .set({ is_record })
    .where((row) => row.and({ user_id, workout_id, measure }));
});

/** The workouts that a personal record is stored for. */
export const selectHolders = prepared((db, { user_id, measure, since }: Stretch) =>
  db
    .selectFrom('workout_scores')
    .select('workout_id')
    .where((row) => row.and({ user_id, measure }))
    // SQLite uses a partial index only for a literal.
    .where('is_record', '=', sql.lit(1))
    .where('started_at', '>=', since),
);

/**
 * The scores that were higher than all before them, oldest first, from the last one before `since`.
 * It steps down from the all-time best, each time to the highest score of an earlier workout, so
 * for a new workout it reads two rows however long the history is.
 */
export const selectBests = prepared((db, { user_id, measure, since }: Stretch) => {
  const highest = (among = sql`true`) => sql`
    step.user_id = ${user_id} and step.measure = ${measure} and step.workout_id = (
      select workout_id from workout_scores
      where user_id = ${user_id} and measure = ${measure} and ${among}
      order by score desc, started_at, workout_id limit 1)`;
  const earlier = sql`
    score < bests.score and (started_at, workout_id) < (bests.started_at, bests.workout_id)`;
  const query = sql<ScoreRow>`
    with recursive bests as (
      select step.* from workout_scores as step where ${highest()}
      union all
      select step.* from bests cross join workout_scores as step
      where bests.started_at >= ${since} and ${highest(earlier)})
    select * from bests order by score`;
  return { compile: () => query.compile(db) };
});
