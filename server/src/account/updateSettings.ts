import { defaultMacroGoals, type UserPatch } from '@tracker/core/account/user';
import { shiftDate } from '@tracker/core/dates';
import type { UserRow } from '../db/tables';
import { waterGoalsOf } from '../game/awards';
import { checkTimezone } from '../localDay';
import type { LockedPlayer } from '../sync/lockedPlayer';

async function hasDrunkToday(player: LockedPlayer, goalMl: number) {
  const { today } = player;
  // An entry is at least 1 ml, so no more than this many are needed.
  const entries = await player.on('waterEntry', today, goalMl);
  const todays = entries.filter(({ record }) => record.date === today);
  return todays.reduce((sum, { record }) => sum + record.amountMl, 0) >= goalMl;
}

/** A new goal starts today, unless it would raise one that today has reached. */
async function keepPastWaterGoal(player: LockedPlayer, goalMl: number) {
  const { user, today } = player;
  if (goalMl === user.water_goal_ml) return;
  const { past, goalOn } = await waterGoalsOf(player);
  const keepsToday = goalMl > goalOn(today) && (await hasDrunkToday(player, goalOn(today)));
  const start = keepsToday ? shiftDate(today, 1) : today;
  await player.put('pastWaterGoal', { date: start, goalMl: goalOn(shiftDate(start, -1)) });
  for (const { date } of past) if (date > start) await player.remove('pastWaterGoal', { date });
  player.markChanged('waterEntry', today);
}

async function keepPastCalorieGoal(player: LockedPlayer, kcal: number) {
  const { user, today } = player;
  if (kcal === user.calorie_goal || (await player.get('pastCalorieGoal', today))) return;
  await player.put('pastCalorieGoal', { id: today, date: today, kcal: user.calorie_goal });
}

export async function updateSettings(player: LockedPlayer, patch: UserPatch) {
  const { user } = player;
  if (patch.timezone !== undefined) {
    checkTimezone(patch.timezone, player.now);
    user.timezone = patch.timezone;
  }
  const hasPast = user.username !== null;
  if (hasPast && patch.waterGoalMl) await keepPastWaterGoal(player, patch.waterGoalMl);
  if (hasPast && patch.calorieGoal) await keepPastCalorieGoal(player, patch.calorieGoal);

  // A macro goal set to its default goes back to following the calorie goal.
  const defaults = defaultMacroGoals(patch.calorieGoal ?? user.calorie_goal);
  const macro = (goal: keyof typeof defaults) =>
    patch[goal] === defaults[goal] ? null : patch[goal];
  const columns: Partial<UserRow> = {
    username: patch.username,
    calorie_goal: patch.calorieGoal,
    protein_goal: macro('proteinGoal'),
    carb_goal: macro('carbGoal'),
    fat_goal: macro('fatGoal'),
    water_goal_ml: patch.waterGoalMl,
    weight_unit: patch.weightUnit,
    goal_weight_kg: patch.goalWeightKg,
    push_token: patch.pushToken,
  };
  const given = Object.entries(columns).filter(([, value]) => value !== undefined);
  Object.assign(user, Object.fromEntries(given));
}
