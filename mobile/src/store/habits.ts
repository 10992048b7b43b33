import {
  hasRoomFor,
  pausesSince,
  TOO_MANY_HABITS,
  type Habit,
  type HabitCheck,
} from '@tracker/core/habits/habits';
import { localDateNow, localDateOf } from '@/lib/localDate';
import type { IconName } from '@/theme/icons';
import { derivedFrom, put, recordsOf, saveRecords, type Saved } from './records';

export const HABIT_ICONS: { icon: IconName; label: string }[] = [
  { icon: 'checkmark-done', label: 'General' },
  { icon: 'walk', label: 'Walk' },
  { icon: 'barbell', label: 'Exercise' },
  { icon: 'bicycle', label: 'Cycle' },
  { icon: 'moon', label: 'Sleep' },
  { icon: 'leaf', label: 'Calm' },
  { icon: 'nutrition', label: 'Fruit' },
  { icon: 'book', label: 'Read' },
  { icon: 'medkit', label: 'Medicine' },
  { icon: 'sunny', label: 'Outdoors' },
];

/** Another client may have saved an icon that this one lacks. */
export const habitIcon = (name: string) =>
  HABIT_ICONS.find(({ icon }) => icon === name)?.icon ?? 'checkmark-done';

/** One archived with no date, as version 0.1.0 did it, was archived when it was last changed. */
const pausesOf = (habit: Saved<'habit'>) => pausesSince(localDateOf(habit.changedAt), habit);

/** Oldest first. */
export const useHabits = derivedFrom('habit', (habits) =>
  [...habits.values()]
    .map((habit) => ({
      ...habit,
      createdOn: localDateOf(habit.createdAt),
      pauses: pausesOf(habit),
    }))
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
);

export type TrackedHabit = ReturnType<typeof useHabits>[number];

export const historiesOf = (habits: TrackedHabit[], checks: readonly HabitCheck[]) =>
  habits.map((habit) => ({
    ...habit,
    checked: new Set(checks.filter(({ habitId }) => habitId === habit.id).map(({ date }) => date)),
  }));

/** Notes the day on which a habit is archived or restored, so that past days keep their figures. */
export async function saveHabit(habit: Habit) {
  const habits = recordsOf('habit');
  if (!hasRoomFor(habit, [...habits.values()])) throw new Error(TOO_MANY_HABITS);
  const before = habits.get(habit.id);
  const pauses = pausesSince(localDateNow(), {
    ...habit,
    pauses: before && pausesOf(before),
  });
  await saveRecords([put('habit', { ...habit, pauses })]);
}
