import type { Tally } from './tally';

const TIERS = [
  { tier: 1, name: 'Bronze', xp: 25 },
  { tier: 2, name: 'Silver', xp: 50 },
  { tier: 3, name: 'Gold', xp: 100 },
] as const;

/** Keyed by the metric: the best streak, or a count of awards. */
export const BADGES = {
  streak: { name: 'Steady', counts: 'days in a row', thresholds: [7, 30, 100] },
  food: { name: 'Diarist', counts: 'foods', thresholds: [50, 250, 1000] },
  water: { name: 'Hydrated', counts: 'water goals', thresholds: [7, 30, 100] },
  habit: { name: 'Regular', counts: 'habit checks', thresholds: [50, 250, 1000] },
  workout: { name: 'Athlete', counts: 'workouts', thresholds: [10, 50, 200] },
  personalRecord: { name: 'Stronger', counts: 'records', thresholds: [5, 25, 100] },
  checkIn: { name: 'Explorer', counts: 'check-ins', thresholds: [5, 25, 100] },
} as const;
export type BadgeId = keyof typeof BADGES;
export type BadgeScores = Tally & { streak: number };

export const BADGE_TIERS = (Object.keys(BADGES) as BadgeId[]).flatMap((achievementId) =>
  TIERS.map(({ tier, name, xp }) => ({
    achievementId,
    tier,
    xp,
    name: `${name} ${BADGES[achievementId].name}`,
    threshold: BADGES[achievementId].thresholds[tier - 1] ?? Infinity,
  })),
);

/** A newer server may award a badge that this app has no name for. */
export const badgeName = (badge: { achievementId: string; tier: number }) =>
  BADGE_TIERS.find(
    ({ achievementId, tier }) => achievementId === badge.achievementId && tier === badge.tier,
  )?.name;
