import { BADGE_TIERS, type BadgeScores } from '@tracker/core/game/badges';
import { keyOf } from '@tracker/core/sync/kinds';
import type { UserRow } from '../db/tables';
import type { LockedPlayer } from '../sync/lockedPlayer';
import { grantXp } from './ledger';

const scoresOf = (user: UserRow): BadgeScores => ({
  ...JSON.parse(user.award_counts),
  streak: user.best_streak,
});

/** A tier stays once earned, and pays once however often its threshold is crossed. */
export async function awardBadges(player: LockedPlayer) {
  const before = scoresOf(player.userBefore);
  const after = scoresOf(player.user);
  for (const { achievementId, tier, threshold, xp } of BADGE_TIERS) {
    const isCrossed =
      (before[achievementId] ?? 0) < threshold && (after[achievementId] ?? 0) >= threshold;
    if (!isCrossed) continue;
    const badge = { achievementId, tier, earnedAt: new Date(player.now).toISOString() };
    const refId = keyOf('userAchievement', badge);
    if (await player.get('userAchievement', refId)) continue;
    await player.put('userAchievement', badge);
    await grantXp(player, { source: 'badge', refId, amount: xp });
  }
}
