import { levelFor } from '@tracker/core/game/levels';
import { STREAK_MILESTONES } from '@tracker/core/game/rewards';
import { postToFeed, withdrawFromFeed } from '../social/feed';
import type { LockedPlayer } from '../sync/lockedPlayer';

/** Tells the player's friends what this transaction achieved. */
export async function announce(player: LockedPlayer) {
  const { user, userBefore } = player;
  for (const { source, refId, amount } of player.added('xpEvent')) {
    if (source !== 'personalRecord') continue;
    const exerciseId = refId.slice(refId.indexOf(':') + 1);
    if (amount > 0) await postToFeed(player, refId, { type: 'pr', payload: { exerciseId } });
    else await withdrawFromFeed(player, 'pr', refId);
  }
  for (const { id, placeName } of player.added('checkIn')) {
    await postToFeed(player, id, { type: 'checkIn', payload: { placeName } });
  }
  for (const { achievementId, tier } of player.added('userAchievement')) {
    await postToFeed(player, `${achievementId}:${tier}`, {
      type: 'badge',
      payload: { achievementId, tier },
    });
  }
  for (const days of STREAK_MILESTONES) {
    const isReached = userBefore.best_streak < days && days <= user.best_streak;
    if (isReached) await postToFeed(player, days, { type: 'streak', payload: { days } });
  }
  for (let level = levelFor(userBefore.total_xp) + 1; level <= levelFor(user.total_xp); level++) {
    await postToFeed(player, level, { type: 'levelUp', payload: { level } });
  }
}
