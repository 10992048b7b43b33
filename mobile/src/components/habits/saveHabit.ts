import { TOO_MANY_HABITS, hasRoomFor, type Habit } from '@tracker/core/habits/habits';
import { put, recordsOf, saveRecords } from '@/store/records';

export async function saveHabit(habit: Habit) {
  if (!hasRoomFor(habit, [...recordsOf('habit').values()])) throw new Error(TOO_MANY_HABITS);
  await saveRecords([put('habit', habit)]);
}
