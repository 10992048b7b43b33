import { sql } from 'kysely';
import { prepared } from '../db/prepared';
import type { Tables } from '../db/tables';

export type ScoreRow = Tables['workout_scores'];
type ScoreKey = Pick<ScoreRow, 'user_id' | 'workout_id' | 'measure'>;

/** A point in the history of one measure, whose workouts are ordered by start and then by id. */
type Point = ScoreKey & Pick<ScoreRow, 'started_at'>;

export const CONTENDERS_A_READ = 20;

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

/** It steps down from the all-time best, so for a new workout it reads two rows at most. */
export const selectBestUpTo = prepared((db, { user_id, measure, started_at, workout_id }: Point) =>
  db
    .selectFrom('workout_scores')
    .select('score')
    .where((row) => row.and({ user_id, measure }))
    // As an expression, or the database would read every earlier workout and then sort them.
    .where(sql<boolean>`(started_at + 0, workout_id) <= (${started_at}, ${workout_id})`)
    .orderBy('score', 'desc')
    .limit(sql.lit(1)),
);

/** The next workouts that score above `best`, or that a personal record is stored for. */
export const selectContenders = prepared((db, input: Point & { best: number }) => {
  const { user_id, measure, started_at, workout_id, best } = input;
  return db
    .selectFrom('workout_scores')
    .selectAll()
    .where((row) => row.and({ user_id, measure }))
    .where(sql<boolean>`(started_at, workout_id) > (${started_at}, ${workout_id})`)
    .where(sql<boolean>`(score > ${best} or is_record = 1)`)
    .orderBy('started_at')
    .orderBy('workout_id')
    .limit(sql.lit(CONTENDERS_A_READ));
});
