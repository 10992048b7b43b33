import { daysBetween, type LocalDate } from '@tracker/core/dates';
import { runsOf } from '@tracker/core/game/streaks';
import type { LockedPlayer } from '../sync/lockedPlayer';

export async function setDayActive({ db, user }: LockedPlayer, day: LocalDate, isActive: boolean) {
  const row = { user_id: user.id, day };
  if (isActive) await db.insertInto('active_days').values(row).execute();
  else
    await db
      .deleteFrom('active_days')
      .where((each) => each.and(row))
      .execute();

  // Nearly always the day is the newest, and years of history need not be read.
  const gap = user.last_active_date === null ? 0 : daysBetween(user.last_active_date, day);
  if (isActive && gap > 0) {
    user.last_active_date = day;
    user.streak_length = gap === 1 ? user.streak_length + 1 : 1;
    user.best_streak = Math.max(user.best_streak, user.streak_length);
    return;
  }

  const days = await db
    .selectFrom('active_days')
    .select('day')
    .where('user_id', '=', user.id)
    .execute();
  const { lastDate, lastLength, best } = runsOf(days.map((each) => each.day));
  user.last_active_date = lastDate;
  user.streak_length = lastLength;
  user.best_streak = best;
}
