import { tallyAwards } from '@tracker/core/game/tally';
import type { LockedPlayer } from '../sync/lockedPlayer';
import { judgeRecords } from '../workouts/personalRecords';
import { announce } from './announce';
import { AWARDS } from './awards';
import { awardBadges } from './badges';
import { settleDay } from './ledger';
import { keepPlaceInTies } from './ties';

/** Brings the game in line with whatever has changed in this transaction. */
export async function settleGame(player: LockedPlayer) {
  await judgeRecords(player);
  for (const [kind, days] of player.changedDays) {
    const award = AWARDS[kind];
    if (!award) continue;
    for (const day of [...days].sort()) await settleDay(player, award, day);
  }
  const { user } = player;
  const events = player.added('xpEvent');
  if (events.length === 0) return;
  user.award_counts = JSON.stringify(tallyAwards(events, JSON.parse(user.award_counts)));
  await awardBadges(player);
  await keepPlaceInTies(player);
  await announce(player);
}
