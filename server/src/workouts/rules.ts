import { BUILT_IN_EXERCISES } from '@tracker/core/workouts/builtInExercises';
import {
  problemWithSet,
  type Exercise,
  type Routine,
  type Workout,
} from '@tracker/core/workouts/workouts';
import { Refusal } from '../http/refusal';
import type { LockedPlayer } from '../sync/lockedPlayer';
import type { Rule } from '../sync/rule';
import { scoreBytesOf, scoreWorkout } from './personalRecords';

/**
 * The exercises that `uses` name. One of the player's own that was deleted is allowed and left
 * out, since another phone may have logged it before hearing of that.
 */
async function requireExercises(player: LockedPlayer, uses: readonly { exerciseId: string }[]) {
  const found = new Map<string, Exercise>();
  for (const id of new Set(uses.map(({ exerciseId }) => exerciseId))) {
    const exercise = BUILT_IN_EXERCISES.get(id) ?? (await player.get('exercise', id))?.record;
    if (exercise) found.set(id, exercise);
    else if (!(await player.row('exercise', id))) {
      throw new Refusal(404, 'unknown_exercise', 'That exercise does not exist');
    }
  }
  return found;
}

export const exerciseRule: Rule<Exercise> = {
  async check(_player, { kind }, { previous }) {
    if (!previous || previous.kind === kind) return;
    throw new Refusal(
      409,
      'kind_is_fixed',
      'An exercise stays strength or cardio. Make a new one.',
    );
  },
};

export const routineRule: Rule<Routine> = {
  async check(player, { items }) {
    await requireExercises(player, items);
  },
};

export const workoutRule: Rule<Workout> = {
  async check(player, { sets }) {
    const exercises = await requireExercises(player, sets);
    for (const set of sets) {
      const exercise = exercises.get(set.exerciseId);
      const problem = exercise && problemWithSet(set, exercise);
      if (problem) throw new Refusal(422, 'set_does_not_fit', problem);
    }
  },
  derivedBytes: scoreBytesOf,
  afterChange: scoreWorkout,
};
