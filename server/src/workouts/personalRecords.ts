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
  CONTENDERS_A_READ,
  deleteScore,
  insertScore,
  markScore,
  selectBestUpTo,
  selectContenders,
  type ScoreRow,
} from './scores';

// One back-dated workout can overturn years of records, and other players must not wait for that.
const JUDGING_MS = 20;
// Each can move XP on a day of its own, which is settled afterwards.
const MOST_CORRECTIONS_AT_ONCE = 30;
const LONGEST_BACKLOG_TEXT = 200_000;

/** The point after which a measure must be judged again, and the best score up to it if known. */
type Judged = Pick<ScoreRow, 'started_at' | 'workout_id'> & { best?: number };

const staleMeasuresOf = (user: UserRow) =>
  new Map<Measure, Judged>(JSON.parse(user.stale_measures ?? '[]'));

/** Every transaction reads the whole backlog, so a long one is worked off before more is added. */
export const isJudgingBehind = (user: UserRow) =>
  (user.stale_measures?.length ?? 0) > LONGEST_BACKLOG_TEXT;

function setStaleMeasures(user: UserRow, stale: Map<Measure, Judged>) {
  user.stale_measures = stale.size > 0 ? JSON.stringify([...stale]) : null;
}

/** About what a row of scores and its three index entries take. */
const SCORE_BYTES = 600;

export const scoreBytesOf = (workout?: Workout) =>
  effortsIn(workout?.sets ?? []).size * SCORE_BYTES;

/** Stores the scores of a workout that was logged, edited or deleted, for `judgeRecords`. */
export async function scoreWorkout(player: LockedPlayer, before?: Workout, after?: Workout) {
  const { db, user } = player;
  const [lost, gained] = [effortsIn(before?.sets ?? []), effortsIn(after?.sets ?? [])];
  user.stored_bytes += (gained.size - lost.size) * SCORE_BYTES;
  const hasMoved = before?.startedAt !== after?.startedAt || before?.endedAt !== after?.endedAt;
  for (const [measure, effort] of lost) {
    if (hasMoved || !isDeepStrictEqual(effort, gained.get(measure))) continue;
    lost.delete(measure);
    gained.delete(measure);
  }

  const stale = staleMeasuresOf(user);
  function touch({ id, startedAt }: Workout, measure: Measure) {
    const started_at = Date.parse(startedAt);
    const isEarlier = started_at <= (stale.get(measure)?.started_at ?? Infinity);
    if (isEarlier) stale.set(measure, { started_at, workout_id: '' });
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

async function removeRecord(player: LockedPlayer, row: ScoreRow) {
  await markScore(player.db, { ...row, is_record: 0 });
  await player.remove('personalRecord', { id: recordIdOf(row.workout_id, row.measure) });
}

/** Corrects the records of a measure's next few workouts. With no `next`, they were its last. */
async function judgeSome(player: LockedPlayer, measure: Measure, judged: Judged) {
  const { db, user } = player;
  const point = { ...judged, user_id: user.id, measure };
  let best = judged.best ?? (await selectBestUpTo(db, point))[0]?.score;
  const rows = await selectContenders(db, { ...point, best: best ?? -1 });
  let corrections = 0;
  for (const row of rows) {
    const setsRecord = isRecord(measure, row, best);
    best = Math.max(best ?? 0, row.score);
    if (setsRecord === Boolean(row.is_record)) continue;
    await (setsRecord ? storeRecord : removeRecord)(player, row);
    corrections++;
  }
  const last = rows[CONTENDERS_A_READ - 1];
  const next = last && { started_at: last.started_at, workout_id: last.workout_id, best };
  return { corrections, next };
}

/**
 * Brings personal records in line with the scores, in whatever order workouts arrived. What does
 * not fit in this transaction stays in `stale_measures` for the next.
 */
export async function judgeRecords(player: LockedPlayer) {
  const stale = staleMeasuresOf(player.user);
  const until = performance.now() + JUDGING_MS;
  let corrected = 0;
  for (const [measure, judged] of stale) {
    const { corrections, next } = await judgeSome(player, measure, judged);
    // Set anew, it comes round again in this loop.
    stale.delete(measure);
    if (next) stale.set(measure, next);
    corrected += corrections;
    if (corrected >= MOST_CORRECTIONS_AT_ONCE || performance.now() > until) break;
  }
  setStaleMeasures(player.user, stale);
}
