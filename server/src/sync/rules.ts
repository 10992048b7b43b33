import type { Kind, RecordOf } from '@tracker/core/sync/kinds';
import { habitCheckRule, habitRule, reminderRule } from '../habits/rules';
import { exerciseRule, routineRule, workoutRule } from '../workouts/rules';
import type { Rule } from './rule';

const RULES: { [K in Kind]?: Rule<RecordOf<K>> } = {
  habit: habitRule,
  habitCheck: habitCheckRule,
  exercise: exerciseRule,
  routine: routineRule,
  workout: workoutRule,
  reminder: reminderRule,
};

export const ruleFor = (kind: Kind): Rule<object> => RULES[kind] ?? {};
