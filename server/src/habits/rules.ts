import { formatNumber } from '@tracker/core/format';
import {
  canCheckOn,
  hasRoomFor,
  TOO_MANY_HABITS,
  type Habit,
  type HabitCheck,
} from '@tracker/core/habits/habits';
import type { Reminder } from '@tracker/core/reminders/reminders';
import { Refusal } from '../http/refusal';
import type { LockedPlayer } from '../sync/lockedPlayer';
import type { Rule } from '../sync/rule';

// Each save of a habit reads them all.
const MOST_HABITS = 1000;

async function requireHabit(player: LockedPlayer, habitId: string) {
  if (await player.get('habit', habitId)) return;
  throw new Refusal(404, 'unknown_habit', 'That habit does not exist');
}

export const habitRule: Rule<Habit> = {
  async check(player, habit, { previous }) {
    if (!previous && (player.counts.habit ?? 0) >= MOST_HABITS) {
      const message = `You can have up to ${formatNumber(MOST_HABITS)} habits, archived ones included. Restore and rename one.`;
      throw new Refusal(409, 'too_many_habits', message);
    }
    if (habit.archived) return;
    const habits = (await player.all('habit')).map(({ record }) => record);
    if (!hasRoomFor(habit, habits)) throw new Refusal(409, 'too_many_habits', TOO_MANY_HABITS);
  },
};

export const habitCheckRule: Rule<HabitCheck> = {
  async check(player, { habitId, date }, { actedOn }) {
    await requireHabit(player, habitId);
    if (actedOn.some((day) => canCheckOn(day, date))) return;
    throw new Refusal(
      422,
      'wrong_day',
      "A habit can only be checked on the day itself or the day after. Check this device's date.",
    );
  },
};

export const reminderRule: Rule<Reminder> = {
  async check(player, { habitId }) {
    if (habitId) await requireHabit(player, habitId);
  },
};
