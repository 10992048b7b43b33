import { levelFor } from '@tracker/core/game/levels';
import { STREAK_MILESTONES } from '@tracker/core/game/rewards';
import type { XpEvent } from '@tracker/core/game/xp';
import { postToFeed, withdrawFromFeed } from '../social/feed';
import type { LockedPlayer } from '../sync/lockedPlayer';

/** A record or a check-in is in the feed for as long as its XP stands. */
async function followAward(player: LockedPlayer, { source, refId, amount, at }: XpEvent) {
  if (source === 'personalRecord') {
    if (amount < 0) return withdrawFromFeed(player, 'pr', refId);
    const exerciseId = refId.slice(refId.indexOf(':') + 1);
    await postToFeed(player, refId, { type: 'pr', payload: { exerciseId } });
  } else if (source === 'checkIn') {
    const placeName = (await player.get('checkIn', refId))?.record.placeName;
    if (placeName === undefined) return withdrawFromFeed(player, 'checkIn', refId);
    // It can be paid late, when another is deleted, and must not then show to a newer friend.
    await postToFeed(player, refId, { type: 'checkIn', payload: { placeName } }, Date.parse(at));
  }
}

/** Tells the player's friends what this transaction achieved. */
export async function announce(player: LockedPlayer) {
  const { user, userBefore } = player;
  for (const event of player.added('xpEvent')) await followAward(player, event);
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
