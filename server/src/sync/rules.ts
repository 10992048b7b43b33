import type { LocalDate } from '@tracker/core/dates';
import type { RecordOf, WritableKind } from '@tracker/core/sync/kinds';
import { habitCheckRule, habitRule, reminderRule } from '../habits/rules';
import { exerciseRule, routineRule, workoutRule } from '../workouts/rules';
import type { Player } from './player';

/** What a kind of record needs beyond its schema and its award. Most need nothing. */
export interface Rule<Value> {
  /** Throws a refusal for a put that must not be stored. It changes nothing. */
  check?(
    player: Player,
    record: Value,
    write: { previous: Value | undefined; actedOn: LocalDate[] },
  ): Promise<void>;
  /** Keeps derived records in step. It never refuses. */
  afterChange?(player: Player, before: Value | undefined, after: Value | undefined): Promise<void>;
}

const RULES: { [K in WritableKind]?: Rule<RecordOf<K>> } = {
  habit: habitRule,
  habitCheck: habitCheckRule,
  exercise: exerciseRule,
  routine: routineRule,
  workout: workoutRule,
  reminder: reminderRule,
};

export const ruleFor = (kind: WritableKind): Rule<object> => RULES[kind] ?? {};
