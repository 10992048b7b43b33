import { isDeepStrictEqual } from 'node:util';
import {
  effortsIn,
  isRecord,
  recordIdOf,
  recordOf,
  type Measure,
} from '@tracker/core/workouts/records';
import type { Workout } from '@tracker/core/workouts/workouts';
import type { UserRow } from '../db/tables';
import type { LockedPlayer } from '../sync/lockedPlayer';
import {
  deleteScore,
  insertScore,
  markScore,
  selectBests,
  selectHolders,
  type Stretch,
} from './scores';

// One back-dated workout can overturn years of records, and other players must not wait for that.
// Judging a measure is one step, and so is storing or removing a record.
const MOST_STEPS_AT_ONCE = 80;
const BESTS_READ_PER_STEP = 25;

const staleMeasuresOf = (user: UserRow) =>
  new Map<Measure, number>(JSON.parse(user.stale_measures ?? '[]'));

function setStaleMeasures(user: UserRow, stale: Map<Measure, number>) {
  user.stale_measures = stale.size > 0 ? JSON.stringify([...stale]) : null;
}

/** Stores the scores of a workout that was logged, edited or deleted, for `judgeRecords`. */
export async function scoreWorkout(player: LockedPlayer, before?: Workout, after?: Workout) {
  const { db, user } = player;
  const [lost, gained] = [effortsIn(before?.sets ?? []), effortsIn(after?.sets ?? [])];
  const hasMoved = before?.startedAt !== after?.startedAt || before?.endedAt !== after?.endedAt;
  for (const [measure, effort] of lost) {
    if (hasMoved || !isDeepStrictEqual(effort, gained.get(measure))) continue;
    lost.delete(measure);
    gained.delete(measure);
  }

  const stale = staleMeasuresOf(user);
  function touch({ id, startedAt }: Workout, measure: Measure) {
    const started_at = Date.parse(startedAt);
    stale.set(measure, Math.min(started_at, stale.get(measure) ?? Infinity));
    return { user_id: user.id, workout_id: id, measure, started_at };
  }
  if (before) {
    for (const measure of lost.keys()) {
      const [row] = await deleteScore(db, touch(before, measure));
      const id = recordIdOf(before.id, measure);
      if (row?.is_record) await player.remove('personalRecord', { id });
    }
  }
  if (after) {
    for (const [measure, effort] of gained) {
      await insertScore(db, { ...touch(after, measure), ...effort });
    }
  }
  setStaleMeasures(user, stale);
}

/** A record to store, or with no score one to remove. */
interface Correction {
  workout_id: string;
  score?: number;
}

async function correctionsTo({ db }: LockedPlayer, stretch: Stretch) {
  const bests = await selectBests(db, stretch);
  const due = bests.filter(
    (best, index) =>
      best.started_at >= stretch.since && isRecord(stretch.measure, best, bests[index - 1]?.score),
  );
  const stored = await selectHolders(db, stretch);
  const lacking = (rows: Correction[], others: Correction[]) => {
    const ids = new Set(others.map(({ workout_id }) => workout_id));
    return rows.filter(({ workout_id }) => !ids.has(workout_id));
  };
  return { corrections: [...lacking(due, stored), ...lacking(stored, due)], read: bests.length };
}

async function correct(player: LockedPlayer, measure: Measure, { workout_id, score }: Correction) {
  const key = { user_id: player.user.id, workout_id, measure };
  await markScore(player.db, { ...key, is_record: score === undefined ? 0 : 1 });
  const workout = score !== undefined && (await player.get('workout', workout_id));
  if (!workout) return player.remove('personalRecord', { id: recordIdOf(workout_id, measure) });
  const origin = { created_at: workout.createdAt, day: workout.day };
  await player.put('personalRecord', recordOf(workout.record, measure, score), origin);
}

/**
 * Brings personal records in line with the scores, in whatever order workouts arrived. What does
 * not fit in this transaction stays in `stale_measures` for the next.
 */
export async function judgeRecords(player: LockedPlayer) {
  const stale = staleMeasuresOf(player.user);
  let steps = MOST_STEPS_AT_ONCE;
  for (const [measure, since] of stale) {
    if (steps <= 0) break;
    const stretch = { user_id: player.user.id, measure, since };
    const { corrections, read } = await correctionsTo(player, stretch);
    for (const correction of corrections.slice(0, steps))
      await correct(player, measure, correction);
    if (corrections.length <= steps) stale.delete(measure);
    steps -= 1 + corrections.length + read / BESTS_READ_PER_STEP;
  }
  setStaleMeasures(player.user, stale);
}
