import { z } from 'zod';
import { localDateSchema, type LocalDate } from '../dates';
import { idSchema } from '../ids';
import { wholeNumberBetween } from '../range';

export const waterEntrySchema = z.object({
  id: idSchema,
  date: localDateSchema,
  amountMl: wholeNumberBetween('Water', 1, 3000, 'ml'),
});

/** A goal that was replaced: it held on every day before `date`, back to the change before. */
export interface PastWaterGoal {
  date: LocalDate;
  goalMl: number;
}

/** Each day keeps the goal it had. */
export function waterGoalOn(date: LocalDate, goalNow: number, past: Iterable<PastWaterGoal>) {
  let next: PastWaterGoal | undefined;
  for (const goal of past) if (goal.date > date && (!next || goal.date < next.date)) next = goal;
  return next?.goalMl ?? goalNow;
}
