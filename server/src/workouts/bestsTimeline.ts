import type { Scores } from '@tracker/core/workouts/records';
import type { Workout } from '@tracker/core/workouts/workouts';
import { sql } from 'kysely';
import type { LockedPlayer } from '../sync/lockedPlayer';

/** A workout's place in history. The id orders workouts that started together. */
export interface Position {
  started_at: number;
  workout_id: string;
}

export const positionOf = ({ id, startedAt }: Workout): Position => ({
  started_at: Date.parse(startedAt),
  workout_id: id,
});

/** One exercise's workouts in order, each with the bests so far. Every call is one index seek. */
export function bestsTimeline({ db, user }: LockedPlayer, exerciseId: string) {
  const owner = { user_id: user.id, exercise_id: exerciseId };
  const keyAt = (position: Position) => ({ ...owner, ...position });

  async function nearest(side: '<' | '>=' | '>', { started_at, workout_id }: Position) {
    const order = side === '<' ? 'desc' : 'asc';
    const row = await db
      .selectFrom('exercise_bests')
      .selectAll()
      .where((where) => where.and(owner))
      .where(sql`(started_at, workout_id)`, side, sql`(${started_at}, ${workout_id})`)
      .orderBy('started_at', order)
      .orderBy('workout_id', order)
      .limit(1)
      .executeTakeFirst();
    return (
      row && {
        position: { started_at: row.started_at, workout_id: row.workout_id },
        bests: {
          maxWeight: row.weight_grams,
          est1RM: row.strength,
          longestDistance: row.distance_m,
        },
      }
    );
  }

  return {
    nearest,
    add: (position: Position) => db.insertInto('exercise_bests').values(keyAt(position)).execute(),
    drop: (position: Position) =>
      db
        .deleteFrom('exercise_bests')
        .where((where) => where.and(keyAt(position)))
        .execute(),
    setBests: (position: Position, bests: Scores) =>
      db
        .updateTable('exercise_bests')
        .set({
          weight_grams: bests.maxWeight,
          strength: bests.est1RM,
          distance_m: bests.longestDistance,
        })
        .where((where) => where.and(keyAt(position)))
        .execute(),
  };
}
