import { randomUUID } from 'node:crypto';
import { DEFAULT_GOALS, defaultMacroGoals, type User } from '@tracker/core/account/user';
import { levelFor } from '@tracker/core/game/levels';
import { streakOn } from '@tracker/core/game/streaks';
import type { Context } from '../context';
import type { UserRow } from '../db/tables';
import { localDayOf } from '../localDay';

export const newUserRow = (email: string | null, now: number): UserRow => ({
  id: randomUUID(),
  email,
  username: null,
  created_at: now,
  calorie_goal: DEFAULT_GOALS.calorieGoal,
  protein_goal: null,
  carb_goal: null,
  fat_goal: null,
  water_goal_ml: DEFAULT_GOALS.waterGoalMl,
  weight_unit: 'kg',
  goal_weight_kg: null,
  timezone: 'UTC',
  push_token: null,
  last_reward_date: null,
  total_xp: 0,
  total_reached_at: now,
  peak_xp: 0,
  week_start: null,
  week_xp: 0,
  week_reached_at: now,
  last_active_date: null,
  streak_length: 0,
  best_streak: 0,
  record_counts: '{}',
  award_counts: '{}',
  stale_measures: null,
  cursor: 0,
  stored_bytes: 0,
  settings_at: 0,
  sign_ins_pruned_to: null,
});

/** Makes the account if the address has none. */
export async function userIdForEmail({ db, now }: Context, email: string) {
  const { id } = await db
    .insertInto('users')
    .values(newUserRow(email, now()))
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export const currentStreakOf = (
  user: Pick<UserRow, 'timezone' | 'last_active_date' | 'streak_length'>,
  now: number,
) => streakOn(localDayOf(now, user.timezone), user.last_active_date, user.streak_length);

/** The account as its own player sees it. */
export function describeUser(user: UserRow, now: number): User {
  const macros = defaultMacroGoals(user.calorie_goal);
  return {
    id: user.id,
    username: user.username,
    email: user.email,
    createdAt: new Date(user.created_at).toISOString(),
    calorieGoal: user.calorie_goal,
    proteinGoal: user.protein_goal ?? macros.proteinGoal,
    carbGoal: user.carb_goal ?? macros.carbGoal,
    fatGoal: user.fat_goal ?? macros.fatGoal,
    waterGoalMl: user.water_goal_ml,
    weightUnit: user.weight_unit,
    goalWeightKg: user.goal_weight_kg,
    timezone: user.timezone,
    totalXp: user.total_xp,
    level: levelFor(user.total_xp),
    currentStreak: currentStreakOf(user, now),
    bestStreak: user.best_streak,
    lastActiveDate: user.last_active_date,
    lastRewardDate: user.last_reward_date,
    awardCounts: JSON.parse(user.award_counts),
    pushToken: user.push_token,
    settingsAt: user.settings_at,
  };
}
