import { notSignedIn } from '../auth/sessions';
import type { Context } from '../context';
import { transact } from '../db/transact';
import { settleGame } from '../game/settle';
import { Player } from './player';
import { lockUser } from './queries';

/**
 * Runs `work` in one transaction with the player locked, and commits it together with the XP,
 * streak and counts that follow from it.
 */
export const changePlayer = <Result>(
  { db, now }: Context,
  userId: string,
  work: (player: Player) => Promise<Result>,
) =>
  transact(db, async (tx) => {
    const [user] = await lockUser(tx, { id: userId });
    if (!user) throw notSignedIn();
    const player = new Player(tx, user, now());
    const result = await work(player);
    await settleGame(player);
    await player.flush();
    return result;
  });
