import {
  hasRoomFor,
  pausesSince,
  TOO_MANY_HABITS,
  type Habit,
  type HabitCheck,
} from '@tracker/core/habits/habits';
import { localDateOf } from '@/lib/localDate';
import type { IconName } from '@/theme/icons';
import { derivedFrom, put, recordsOf, saveRecords, type Saved } from './records';

export const HABIT_ICONS = {
  'checkmark-done': 'General',
  walk: 'Walk',
  barbell: 'Exercise',
  bicycle: 'Cycle',
  moon: 'Sleep',
  leaf: 'Calm',
  nutrition: 'Fruit',
  book: 'Read',
  medkit: 'Medicine',
  sunny: 'Outdoors',
} satisfies Partial<Record<IconName, string>>;

/** Another client may have saved an icon that this one lacks. */
export const habitIcon = (name: string) =>
  (Object.hasOwn(HABIT_ICONS, name) ? name : 'checkmark-done') as keyof typeof HABIT_ICONS;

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
  const pauses = pausesSince(localDateOf(Date.now()), {
    ...habit,
    pauses: before && pausesOf(before),
  });
  await saveRecords([put('habit', { ...habit, pauses })]);
}
