import { z } from 'zod';
import { localDateSchema } from '../dates';
import { idSchema } from '../ids';
import { textLine } from '../text';

export const MOST_ACTIVE_HABITS = 30;
export const TOO_MANY_HABITS = `You can have up to ${MOST_ACTIVE_HABITS} active habits. Archive one first.`;

export const habitSchema = z.object({
  id: idSchema,
  name: textLine('Name', 40),
  icon: textLine('Icon', 40),
  archived: z.boolean().default(false),
});
export type Habit = z.infer<typeof habitSchema>;

export const habitCheckSchema = z.object({ habitId: idSchema, date: localDateSchema });
export type HabitCheck = z.infer<typeof habitCheckSchema>;
