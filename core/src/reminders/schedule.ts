import { shiftDate, weekdayOf, type LocalDate } from '../dates';
import type { Reminder } from './reminders';

/** iOS keeps only this many pending notifications for an app. */
export const MOST_ALARMS = 64;

/** A wall-clock minute with no zone, as `YYYY-MM-DDTHH:mm`. Such strings sort in time order. */
export type LocalMinute = string;

type Timing = Pick<Reminder, 'time' | 'onceDate' | 'weekdays'>;

/** One trigger on the device. A weekly one repeats on the weekday of `next`. */
export interface Alarm {
  reminder: Reminder;
  repeats: 'never' | 'daily' | 'weekly';
  next: LocalMinute;
}

export const hasPassed = ({ onceDate, time }: Omit<Timing, 'weekdays'>, now: LocalMinute) =>
  Boolean(onceDate) && `${onceDate}T${time}` <= now;

function alarmsOf(reminder: Reminder, now: LocalMinute): Alarm[] {
  const { onceDate, time } = reminder;
  const on = (date: LocalDate, repeats: Alarm['repeats']) => ({
    reminder,
    repeats,
    next: `${date}T${time}`,
  });
  if (onceDate) return hasPassed(reminder, now) ? [] : [on(onceDate, 'never')];

  const today = now.slice(0, 10);
  const first = `${today}T${time}` > now ? today : shiftDate(today, 1);
  const weekdays = [...new Set(reminder.weekdays)];
  if (weekdays.length === 7) return [on(first, 'daily')];
  return weekdays.map((day) => on(shiftDate(first, (day - weekdayOf(first) + 7) % 7), 'weekly'));
}

/** Every trigger that the enabled reminders need, soonest first. */
export const planAlarms = (reminders: readonly Reminder[], now: LocalMinute) =>
  reminders
    .filter(({ enabled }) => enabled)
    .flatMap((reminder) => alarmsOf(reminder, now))
    .sort((one, other) => Number(one.next > other.next) - Number(one.next < other.next));

/** Monday first, as the app shows a week. */
export const WEEKDAYS = [
  { day: 1, name: 'Monday' },
  { day: 2, name: 'Tuesday' },
  { day: 3, name: 'Wednesday' },
  { day: 4, name: 'Thursday' },
  { day: 5, name: 'Friday' },
  { day: 6, name: 'Saturday' },
  { day: 0, name: 'Sunday' },
];

export function describeWeekdays(weekdays: number[]) {
  const names = WEEKDAYS.filter(({ day }) => weekdays.includes(day)).map(({ name }) => name);
  return names.length === 7 ? 'Every day' : names.map((name) => name.slice(0, 3)).join(', ');
}
