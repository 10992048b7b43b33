import type { LocalDate } from '@tracker/core/dates';
import { PAID_PER_DAY, type ActivitySource } from '@tracker/core/game/xp';
import type { Kind, RecordOf } from '@tracker/core/sync/kinds';
import { waterGoalOn } from '@tracker/core/water/water';
import { recordAwardKey } from '@tracker/core/workouts/records';
import type { LockedPlayer } from '../sync/lockedPlayer';
import { selectKeysOn } from '../sync/queries';

export interface Award {
  source: ActivitySource;
  /** What the surviving records of a day have earned: the time of each award, by its `refId`. */
  owed(player: LockedPlayer, day: LocalDate): Promise<Map<string, number>>;
}

/** Is shown a day's records in the order they arrived, and names the award that each earns, if any. */
type Judge<K extends Kind> = (record: RecordOf<K>, key: string) => string | false;

// Sips of water and empty workouts can pile up without earning, and each change reads them again.
const MOST_JUDGED_A_DAY = 300;

/** Pays the first of a day's records, whatever they hold. */
const firstOfDay = (kind: Kind, source: ActivitySource): Award => ({
  source,
  async owed({ db, user }, day) {
    const rows = await selectKeysOn(db, {
      user_id: user.id,
      kind,
      day,
      most: PAID_PER_DAY[source],
    });
    return new Map(rows.map(({ key, created_at }) => [key, created_at!]));
  },
});

/** Pays the first of a day's records that earn, and reads few beyond them however many there are. */
const firstToEarn = <K extends Kind>(
  kind: K,
  source: ActivitySource,
  judgeFor: (day: LocalDate, player: LockedPlayer) => Judge<K> | Promise<Judge<K>>,
): Award => ({
  source,
  async owed(player, day) {
    const limit = PAID_PER_DAY[source];
    for (let most = limit + 8; ; most = Math.min(most * 3, MOST_JUDGED_A_DAY)) {
      const judge = await judgeFor(day, player);
      const records = await player.on(kind, day, most);
      const owed = new Map<string, number>();
      for (const { record, key, createdAt } of records) {
        const refId = judge(record, key);
        if (refId) owed.set(refId, createdAt);
        if (owed.size === limit) return owed;
      }
      if (records.length < most || most === MOST_JUDGED_A_DAY) return owed;
    }
  },
});

export const waterGoalsOf = async (player: LockedPlayer) => {
  const past = (await player.all('pastWaterGoal')).map(({ record }) => record);
  const goalNow = player.user.water_goal_ml;
  return { past, goalOn: (date: LocalDate) => waterGoalOn(date, goalNow, past) };
};

async function reachesWaterGoal(
  day: LocalDate,
  player: LockedPlayer,
): Promise<Judge<'waterEntry'>> {
  const { goalOn } = await waterGoalsOf(player);
  const drunk = new Map<LocalDate, number>();
  return ({ date, amountMl }) => {
    const total = (drunk.get(date) ?? 0) + amountMl;
    drunk.set(date, total);
    return total >= goalOn(date) && `water:${day}`;
  };
}

export const AWARDS: Partial<Record<Kind, Award>> = {
  foodEntry: firstOfDay('foodEntry', 'food'),
  habitCheck: firstToEarn(
    'habitCheck',
    'habit',
    (day) => (check, key) => check.date === day && key,
  ),
  weightEntry: firstOfDay('weightEntry', 'weight'),
  waterEntry: firstToEarn('waterEntry', 'water', reachesWaterGoal),
  checkIn: firstOfDay('checkIn', 'checkIn'),
  workout: firstToEarn(
    'workout',
    'workout',
    () => (workout, key) => workout.sets.length > 0 && key,
  ),
  personalRecord: firstToEarn('personalRecord', 'personalRecord', () => recordAwardKey),
};
