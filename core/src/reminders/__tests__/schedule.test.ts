import { expect, test } from 'vitest';
import { isPaused } from '../message';
import type { Reminder } from '../reminders';
import { describeWeekdays, planAlarms } from '../schedule';

const MONDAY = '2027-03-01';
const reminder = (fields: Partial<Reminder>): Reminder => ({
  id: 'r',
  type: 'water',
  time: '08:00',
  weekdays: [],
  enabled: true,
  ...fields,
});
const plan = (fields: Partial<Reminder>, now: string) =>
  planAlarms([reminder(fields)], now).map(({ repeats, next }) => `${repeats} ${next}`);

test('each weekday is one alarm, soonest first, and the minute it fires moves it a week on', () => {
  expect(plan({ weekdays: [3, 1, 1] }, `${MONDAY}T07:59`)).toEqual([
    'weekly 2027-03-01T08:00',
    'weekly 2027-03-03T08:00',
  ]);
  expect(plan({ weekdays: [1, 0] }, `${MONDAY}T08:00`)).toEqual([
    'weekly 2027-03-07T08:00',
    'weekly 2027-03-08T08:00',
  ]);
});

test('all seven days are one daily alarm', () => {
  const weekdays = [0, 1, 2, 3, 4, 5, 6];
  expect(plan({ weekdays }, '2027-12-31T09:00')).toEqual(['daily 2028-01-01T08:00']);
  expect(describeWeekdays(weekdays)).toBe('Every day');
  expect(describeWeekdays([0, 3, 1])).toBe('Mon, Wed, Sun');
});

test('a one-time reminder has an alarm until its minute, and a disabled one has none', () => {
  expect(plan({ onceDate: MONDAY }, `${MONDAY}T07:59`)).toEqual(['never 2027-03-01T08:00']);
  expect(plan({ onceDate: MONDAY }, `${MONDAY}T08:00`)).toEqual([]);
  expect(plan({ weekdays: [1], enabled: false }, `${MONDAY}T07:00`)).toEqual([]);
});

test('a reminder is paused only by an archived or missing habit', () => {
  const habit = (id: string, archived: boolean) =>
    [id, { id, name: id, icon: '', archived }] as const;
  const habits = new Map([habit('kept', false), habit('archived', true)]);
  const paused = [null, 'kept', 'archived', 'gone'].map((habitId) =>
    isPaused(reminder({ type: 'habit', habitId }), habits),
  );
  expect(paused).toEqual([false, false, true, true]);
});
