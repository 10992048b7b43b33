import type { Habit } from '../habits/habits';
import type { InboxItem } from '../social/inbox';
import type { Reminder } from './reminders';

/** What a notification says, and what a tap on it opens. */
export type Message = Pick<InboxItem, 'title' | 'body' | 'payload'>;

type Habits = Pick<ReadonlyMap<string, Habit>, 'get'>;

/** A reminder is silent while its habit is archived or gone. */
export const isPaused = ({ habitId }: Reminder, habits: Habits) =>
  Boolean(habitId) && habits.get(habitId ?? '')?.archived !== false;

export function messageOf({ type, label, habitId }: Reminder, habits: Habits): Message {
  const habit = habits.get(habitId ?? '');
  switch (type) {
    case 'food':
      return { title: 'Log food', body: 'Add what you ate.', payload: { screen: 'food' } };
    case 'water':
      return { title: 'Drink water', body: 'Log a glass.', payload: { screen: 'water' } };
    case 'habit':
      return {
        title: habit?.name ?? 'Keep your habits',
        body: 'Check it off for today.',
        payload: { screen: 'habit', id: habit?.id },
      };
    case 'custom':
      return { title: label ?? 'Reminder', body: 'Your reminder.', payload: { screen: 'home' } };
  }
}
