import type { LocalDate } from '@tracker/core/dates';
import { runsOf } from '@tracker/core/game/streaks';
import type { Player } from '../sync/player';

export async function setDayActive({ db, user }: Player, day: LocalDate, isActive: boolean) {
  const row = { user_id: user.id, day };
  if (isActive) await db.insertInto('active_days').values(row).execute();
  else
    await db
      .deleteFrom('active_days')
      .where((each) => each.and(row))
      .execute();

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
