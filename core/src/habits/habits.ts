import { z } from 'zod';
import { localDateSchema, shiftDate, type LocalDate } from '../dates';
import { idSchema } from '../ids';
import { textLine } from '../text';

const MOST_ACTIVE_HABITS = 30;
export const TOO_MANY_HABITS = `You can have up to ${MOST_ACTIVE_HABITS} active habits. Archive one first.`;

// Enough for every day that a chart reaches back to.
const MOST_PAUSES = 100;

/** From the day a habit was archived until the day it was restored, which is active again. */
const pauseSchema = z.object({ from: localDateSchema, until: localDateSchema.nullable() });
export type Pause = z.infer<typeof pauseSchema>;

export const habitSchema = z.object({
  id: idSchema,
  name: textLine('Name', 40),
  icon: textLine('Icon', 40),
  archived: z.boolean().default(false),
  pauses: z.array(pauseSchema).max(MOST_PAUSES).optional(),
});
export type Habit = z.infer<typeof habitSchema>;

/** The pauses of a habit that has been archived, or active, since `date` at the latest. */
export function pausesSince(
  date: LocalDate,
  { archived, pauses = [] }: Pick<Habit, 'archived' | 'pauses'>,
) {
  if (!archived) return pauses.map(({ from, until }) => ({ from, until: until ?? date }));
  if (pauses.some(({ until }) => until === null)) return pauses;
  const lasting = pauses.filter(({ from, until }) => from !== until);
  return [...lasting, { from: date, until: null }].slice(-MOST_PAUSES);
}

/** Whether saving `habit` among the player's `habits` keeps within the limit. */
export const hasRoomFor = (habit: Habit, habits: readonly Habit[]) =>
  habit.archived ||
  habits.filter(({ id, archived }) => !archived && id !== habit.id).length < MOST_ACTIVE_HABITS;

export const habitCheckSchema = z.object({ habitId: idSchema, date: localDateSchema });
export type HabitCheck = z.infer<typeof habitCheckSchema>;

/** Yesterday can still be checked, by those who pass midnight first. */
export const canCheckOn = (today: LocalDate, date: LocalDate) =>
  date === today || date === shiftDate(today, -1);
