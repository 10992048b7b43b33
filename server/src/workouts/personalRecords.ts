import { isDeepStrictEqual } from 'node:util';
import {
  judgeSets,
  NO_SCORES,
  RECORD_TYPES,
  recordAwardKey,
  type Scores,
} from '@tracker/core/workouts/records';
import type { PersonalRecord, Workout } from '@tracker/core/workouts/workouts';
import type { LockedPlayer } from '../sync/lockedPlayer';
import { bestsTimeline, positionOf, type Position } from './bestsTimeline';

type Subject = Pick<PersonalRecord, 'workoutId' | 'exerciseId'>;

/** Stores the records that a workout sets against `bestsBefore`, and gives the bests after it. */
async function judgeWorkout(player: LockedPlayer, subject: Subject, bestsBefore: Scores) {
  const workout = await player.get('workout', subject.workoutId);
  const sets = workout?.record.sets.filter(({ exerciseId }) => exerciseId === subject.exerciseId);
  const { bests, beaten } = judgeSets(sets ?? [], bestsBefore);
  for (const type of RECORD_TYPES) {
    const id = `${recordAwardKey(subject)}:${type}`;
    const value = beaten.get(type);
    if (!workout || value === undefined) {
      await player.remove('personalRecord', { id });
      continue;
    }
    const record = { id, ...subject, type, value, achievedAt: workout.record.endedAt };
    if (isDeepStrictEqual(record, (await player.get('personalRecord', id))?.record)) continue;
    await player.put('personalRecord', record, { created_at: workout.createdAt, day: workout.day });
  }
  return bests;
}

/** Judges workouts from `start` on, until one ends on the bests it had: none after it can differ. */
async function judgeOnwards(player: LockedPlayer, exerciseId: string, start: Position) {
  const timeline = bestsTimeline(player, exerciseId);
  let bests = (await timeline.nearest('<', start))?.bests ?? NO_SCORES;
  let next = await timeline.nearest('>=', start);
  while (next) {
    const workoutId = next.position.workout_id;
    bests = await judgeWorkout(player, { workoutId, exerciseId }, bests);
    if (workoutId !== start.workout_id && isDeepStrictEqual(bests, next.bests)) return;
    await timeline.setBests(next.position, bests);
    next = await timeline.nearest('>', next.position);
  }
}

/** Keeps personal records right after a workout is logged, edited or deleted, in any order. */
export async function keepRecords(player: LockedPlayer, before?: Workout, after?: Workout) {
  const sets = [...(before?.sets ?? []), ...(after?.sets ?? [])];
  for (const exerciseId of new Set(sets.map((set) => set.exerciseId))) {
    const [left, taken] = [before, after].map((workout) =>
      workout?.sets.some((set) => set.exerciseId === exerciseId) ? positionOf(workout) : undefined,
    );
    const timeline = bestsTimeline(player, exerciseId);
    if (left) await timeline.drop(left);
    if (taken) await timeline.add(taken);
    else if (left)
      await judgeWorkout(player, { workoutId: left.workout_id, exerciseId }, NO_SCORES);

    const changed = [left, taken].filter((position) => position !== undefined);
    for (const position of changed.sort((a, b) => a.started_at - b.started_at)) {
      await judgeOnwards(player, exerciseId, position);
    }
  }
}
