import { z } from 'zod';
import { localDateSchema } from '../dates';
import { idSchema } from '../ids';
import { textLine } from '../text';

const MOST_ACTIVE_HABITS = 30;
export const TOO_MANY_HABITS = `You can have up to ${MOST_ACTIVE_HABITS} active habits. Archive one first.`;

export const habitSchema = z.object({
  id: idSchema,
  name: textLine('Name', 40),
  icon: textLine('Icon', 40),
  archived: z.boolean().default(false),
});
export type Habit = z.infer<typeof habitSchema>;

/** Whether saving `habit` among the player's `habits` keeps within the limit. */
export const hasRoomFor = (habit: Habit, habits: readonly Habit[]) =>
  habit.archived ||
  habits.filter(({ id, archived }) => !archived && id !== habit.id).length < MOST_ACTIVE_HABITS;

export const habitCheckSchema = z.object({ habitId: idSchema, date: localDateSchema });
export type HabitCheck = z.infer<typeof habitCheckSchema>;
