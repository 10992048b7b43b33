import { millisecondsInDay } from 'date-fns/constants';
import type { UserPatch } from '@tracker/core/account/user';
import type { UserRow } from '../db/tables';
import type { LockedPlayer } from '../sync/lockedPlayer';
import { updateSettings } from './updateSettings';

/** What the player chooses, unlike the zone and the push token, which their phone reports. */
export const CHOSEN_COLUMNS = [
  'username',
  'calorie_goal',
  'protein_goal',
  'carb_goal',
  'fat_goal',
  'water_goal_ml',
  'weight_unit',
  'goal_weight_kg',
] as const satisfies (keyof UserRow)[];

/** Of the settings that phones give back after a restore, the newest win. */
async function takeBack(player: LockedPlayer, patch: UserPatch, settingsAt: number) {
  const { db, user, now } = player;
  if (settingsAt <= user.settings_at) return;
  const namesake = await db
    .selectFrom('users')
    .select('id')
    .where('username', '=', patch.username ?? null)
    .executeTakeFirst();
  await updateSettings(player, namesake ? { ...patch, username: undefined } : patch);
  user.settings_at = Math.min(settingsAt, now + millisecondsInDay);
}

/** Applies a patch, and keeps the date of the settings. */
export async function patchSettings(player: LockedPlayer, { settingsAt, ...patch }: UserPatch) {
  if (settingsAt !== undefined) return takeBack(player, patch, settingsAt);
  const { user, userBefore, now } = player;
  await updateSettings(player, patch);
  if (CHOSEN_COLUMNS.some((column) => user[column] !== userBefore[column])) {
    user.settings_at = Math.max(now, user.settings_at + 1);
  }
}
