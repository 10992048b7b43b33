import { defaultMacroGoals, type UserPatch } from '@tracker/core/account/user';
import type { UserRow } from '../db/tables';
import { checkTimezone } from '../localDay';
import type { LockedPlayer } from '../sync/lockedPlayer';

async function changeWaterGoal(player: LockedPlayer, goalMl: number) {
  const { user, today } = player;
  if (goalMl === user.water_goal_ml) return;
  const hasPast = user.username !== null;
  if (hasPast && !(await player.get('pastWaterGoal', today))) {
    await player.put('pastWaterGoal', { date: today, goalMl: user.water_goal_ml });
  }
  user.water_goal_ml = goalMl;
  player.markChanged('waterEntry', today);
}

export async function updateSettings(player: LockedPlayer, patch: UserPatch) {
  const { user } = player;
  if (patch.timezone !== undefined) {
    checkTimezone(patch.timezone, player.now);
    user.timezone = patch.timezone;
  }
  if (patch.waterGoalMl !== undefined) await changeWaterGoal(player, patch.waterGoalMl);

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
    weight_unit: patch.weightUnit,
    goal_weight_kg: patch.goalWeightKg,
    push_token: patch.pushToken,
  };
  const given = Object.entries(columns).filter(([, value]) => value !== undefined);
  Object.assign(user, Object.fromEntries(given));
}
