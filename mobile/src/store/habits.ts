import type { LocalDate } from '@tracker/core/dates';
import { localDateOf } from '@/lib/localDate';
import type { IconName } from '@/theme/icons';
import { derivedFrom, useRecordList } from './records';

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

const useCheckedDates = derivedFrom('habitCheck', (checks) => {
  const byHabit = new Map<string, Set<LocalDate>>();
  for (const { habitId, date } of checks.values()) {
    byHabit.set(habitId, (byHabit.get(habitId) ?? new Set<LocalDate>()).add(date));
  }
  return byHabit;
});

const NEVER_CHECKED: ReadonlySet<LocalDate> = new Set();

/** Every habit with its history, oldest first. */
export function useHabits() {
  const checkedDates = useCheckedDates();
  return useRecordList('habit')
    .map((habit) => ({
      ...habit,
      createdOn: localDateOf(habit.createdAt),
      checked: checkedDates.get(habit.id) ?? NEVER_CHECKED,
    }))
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}

export type TrackedHabit = ReturnType<typeof useHabits>[number];
