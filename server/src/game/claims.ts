import { datesUpTo } from '@tracker/core/dates';
import { challengesOn } from '@tracker/core/game/challenges';
import { canClaimReward, dailyRewardXp } from '@tracker/core/game/rewards';
import { keyOf } from '@tracker/core/sync/kinds';
import { currentStreakOf } from '../account/users';
import { Refusal } from '../http/refusal';
import type { LockedPlayer } from '../sync/lockedPlayer';
import { grantXp } from './ledger';

export async function claimDailyReward(player: LockedPlayer) {
  const { user, today, now } = player;
  if (!canClaimReward(today, user.last_reward_date)) {
    throw new Refusal(409, 'already_claimed', "You have already claimed today's reward");
  }
  user.last_reward_date = today;
  const xp = dailyRewardXp(currentStreakOf(user, now));
  await grantXp(player, { source: 'dailyReward', refId: `reward:${today}`, amount: xp });
  return { xp };
}

export async function currentChallenges(player: LockedPlayer) {
  const events = [];
  for (const day of datesUpTo(player.today, 7)) events.push(...(await player.on('xpEvent', day)));
  const awards = events.map(({ record }) => record);
  const claims = [];
  for (const { id, periodStart } of challengesOn(player.today, awards, [])) {
    const key = keyOf('challengeProgress', { challengeId: id, periodStart });
    const claim = await player.get('challengeProgress', key);
    if (claim) claims.push(claim.record);
  }
  return challengesOn(player.today, awards, claims);
}

export async function claimChallenge(player: LockedPlayer, challengeId: string) {
  const challenge = (await currentChallenges(player)).find(({ id }) => id === challengeId);
  if (!challenge) throw new Refusal(404, 'no_such_challenge', 'That challenge is not running');
  const { status, periodStart, progress, xp } = challenge;
  if (status === 'claimed')
    throw new Refusal(409, 'already_claimed', 'You have already claimed that');
  if (status === 'active')
    throw new Refusal(422, 'not_complete', 'That challenge is not complete yet');

  const claim = { challengeId, periodStart, progress, status: 'claimed' as const };
  await player.put('challengeProgress', claim);
  await grantXp(player, {
    source: 'challenge',
    refId: keyOf('challengeProgress', claim),
    amount: xp,
  });
  return { xp };
}
