import { z } from 'zod';
import { pastGoalOn, type PastGoal } from '../analytics/pastGoals';
import { localDateSchema, type LocalDate } from '../dates';
import { idSchema } from '../ids';
import { wholeNumberBetween } from '../range';

export const waterEntrySchema = z.object({
  id: idSchema,
  date: localDateSchema,
  amountMl: wholeNumberBetween('Water', 1, 3000, 'ml'),
});

export interface PastWaterGoal extends PastGoal {
  goalMl: number;
}

export const waterGoalOn = (date: LocalDate, goalNow: number, past: Iterable<PastWaterGoal>) =>
  pastGoalOn(date, past)?.goalMl ?? goalNow;
