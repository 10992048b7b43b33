import { defaultMacroGoals, type UserPatch } from '@tracker/core/account/user';
import { shiftDate } from '@tracker/core/dates';
import type { UserRow } from '../db/tables';
import { waterGoalsOf } from '../game/awards';
import { checkTimezone } from '../localDay';
import type { LockedPlayer } from '../sync/lockedPlayer';

async function drunkToday(player: LockedPlayer) {
  const { today } = player;
  return (await player.on('waterEntry', today))
    .filter(({ record }) => record.date === today)
    .reduce((sum, { record }) => sum + record.amountMl, 0);
}

/** A new goal starts today, unless it would raise one that today has reached. */
async function changeWaterGoal(player: LockedPlayer, goalMl: number) {
  const { user, today } = player;
  if (goalMl === user.water_goal_ml) return;
  const { past, goalOn } = await waterGoalsOf(player);
  user.water_goal_ml = goalMl;
  player.markChanged('waterEntry', today);
  const hasPast = user.username !== null;
  if (!hasPast) return;

  const keepsToday = goalMl > goalOn(today) && (await drunkToday(player)) >= goalOn(today);
  const start = keepsToday ? shiftDate(today, 1) : today;
  await player.put('pastWaterGoal', { date: start, goalMl: goalOn(shiftDate(start, -1)) });
  for (const { date } of past) if (date > start) await player.remove('pastWaterGoal', { date });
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
