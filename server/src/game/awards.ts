import type { LocalDate } from '@tracker/core/dates';
import { PAID_PER_DAY, type ActivitySource } from '@tracker/core/game/xp';
import type { Kind } from '@tracker/core/sync/kinds';
import { waterGoalOn } from '@tracker/core/water/water';
import { recordAwardKey } from '@tracker/core/workouts/records';
import type { LockedPlayer } from '../sync/lockedPlayer';

/** One award that a player is owed. */
interface Owed {
  key: string;
  createdAt: number;
}

export interface Award {
  source: ActivitySource;
  /** What the surviving records of a day have earned. */
  owed(player: LockedPlayer, day: LocalDate): Promise<Owed[]>;
}

const firstOfDay = (kind: Kind, source: keyof typeof PAID_PER_DAY): Award => ({
  source,
  owed: (player, day) => player.on(kind, day, PAID_PER_DAY[source]),
});

async function waterGoalReached(player: LockedPlayer, day: LocalDate): Promise<Owed[]> {
  const pastGoals = (await player.all('pastWaterGoal')).map(({ record }) => record);
  // The goal is reached early, however many entries a long queue brings on one day.
  for (let most = 64; ; most *= 8) {
    const entries = await player.on('waterEntry', day, most);
    const drunk = new Map<LocalDate, number>();
    for (const { record, createdAt } of entries) {
      const total = (drunk.get(record.date) ?? 0) + record.amountMl;
      drunk.set(record.date, total);
      if (total >= waterGoalOn(record.date, player.user.water_goal_ml, pastGoals)) {
        return [{ key: `water:${day}`, createdAt }];
      }
    }
    if (entries.length < most) return [];
  }
}

export const AWARDS: Partial<Record<Kind, Award>> = {
  foodEntry: firstOfDay('foodEntry', 'food'),
  habitCheck: firstOfDay('habitCheck', 'habit'),
  weightEntry: firstOfDay('weightEntry', 'weight'),
  waterEntry: { source: 'water', owed: waterGoalReached },
  checkIn: { source: 'checkIn', owed: (player, day) => player.on('checkIn', day) },
  workout: {
    source: 'workout',
    owed: async (player, day) =>
      (await player.on('workout', day))
        .filter(({ record }) => record.sets.length > 0)
        .slice(0, PAID_PER_DAY.workout),
  },
  personalRecord: {
    source: 'personalRecord',
    owed: async (player, day) =>
      (await player.on('personalRecord', day)).map(({ record, createdAt }) => ({
        key: recordAwardKey(record),
        createdAt,
      })),
  },
};
