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
  type ScoreRow,
  type Stretch,
} from './scores';

// One back-dated workout can overturn years of records, and other players must not wait for that.
// Judging a measure is one step, and so is storing or removing a record.
const MOST_STEPS_AT_ONCE = 60;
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
  const stored = after && (await player.row('workout', after.id));
  if (after && stored) {
    const times = { ended_at: after.endedAt, created_at: stored.created_at, day: stored.day };
    for (const [measure, effort] of gained) {
      await insertScore(db, { ...touch(after, measure), ...times, ...effort, is_record: 0 });
    }
  }
  setStaleMeasures(user, stale);
}

async function storeRecord(player: LockedPlayer, best: ScoreRow) {
  const { workout_id, measure, ended_at, score, created_at, day } = best;
  await markScore(player.db, { ...best, is_record: 1 });
  const record = recordOf({ id: workout_id, endedAt: ended_at }, measure, score);
  await player.put('personalRecord', record, { created_at, day });
}

async function removeRecord(player: LockedPlayer, workout_id: string, measure: Measure) {
  await markScore(player.db, { user_id: player.user.id, workout_id, measure, is_record: 0 });
  await player.remove('personalRecord', { id: recordIdOf(workout_id, measure) });
}

/** The steps that make the stored records of a stretch right. */
async function correctionsTo(player: LockedPlayer, stretch: Stretch) {
  const { measure, since } = stretch;
  const bests = await selectBests(player.db, stretch);
  const holders = await selectHolders(player.db, stretch);
  const overturned = new Set(holders.map(({ workout_id }) => workout_id));
  const corrections = [];
  for (const [index, best] of bests.entries()) {
    if (best.started_at < since || !isRecord(measure, best, bests[index - 1]?.score)) continue;
    overturned.delete(best.workout_id);
    if (!best.is_record) corrections.push(() => storeRecord(player, best));
  }
  for (const id of overturned) corrections.push(() => removeRecord(player, id, measure));
  return { corrections, read: bests.length };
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
    for (const correct of corrections.slice(0, steps)) await correct();
    if (corrections.length <= steps) stale.delete(measure);
    steps -= 1 + corrections.length + read / BESTS_READ_PER_STEP;
  }
  setStaleMeasures(player.user, stale);
}
