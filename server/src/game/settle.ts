import type { Player } from '../sync/player';
import { AWARDS } from './awards';
import { settleDay } from './ledger';

/** Brings the game in line with whatever has changed in this transaction. */
export async function settleGame(player: Player) {
  for (const [kind, days] of player.changedDays) {
    const award = AWARDS[kind];
    if (!award) continue;
    for (const day of [...days].sort()) await settleDay(player, award, day);
  }
}
