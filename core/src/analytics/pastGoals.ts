import type { LocalDate } from '../dates';

/** A goal that was replaced: it held on every day before `date`, back to the change before. */
export interface PastGoal {
  date: LocalDate;
}

/** Each day keeps the goal it had. With none given here, that is the present one. */
export function pastGoalOn<Goal extends PastGoal>(date: LocalDate, past: Iterable<Goal>) {
  let next: Goal | undefined;
  for (const goal of past) if (goal.date > date && (!next || goal.date < next.date)) next = goal;
  return next;
}
