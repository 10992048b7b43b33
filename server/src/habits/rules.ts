import {
  MOST_ACTIVE_HABITS,
  TOO_MANY_HABITS,
  type Habit,
  type HabitCheck,
} from '@tracker/core/habits/habits';
import type { Reminder } from '@tracker/core/reminders/reminders';
import { Refusal } from '../http/refusal';
import type { Player } from '../sync/player';
import type { Rule } from '../sync/rules';

async function requireHabit(player: Player, habitId: string) {
  if (await player.get('habit', habitId)) return;
  throw new Refusal(404, 'unknown_habit', 'That habit does not exist');
}

export const habitRule: Rule<Habit> = {
  async check(player, habit, { previous }) {
    const becomesActive = !habit.archived && (previous?.archived ?? true);
    if (!becomesActive) return;
    const active = (await player.all('habit')).filter(({ record }) => !record.archived);
    if (active.length >= MOST_ACTIVE_HABITS)
      throw new Refusal(409, 'too_many_habits', TOO_MANY_HABITS);
  },
};

export const habitCheckRule: Rule<HabitCheck> = {
  async check(player, { habitId, date }, { actedOn }) {
    await requireHabit(player, habitId);
    if (actedOn.includes(date)) return;
    throw new Refusal(
      422,
      'wrong_day',
      "A habit can only be checked on the day itself. Check this device's date.",
    );
  },
};

export const reminderRule: Rule<Reminder> = {
  async check(player, { habitId }) {
    if (habitId) await requireHabit(player, habitId);
  },
};
