import { notSignedIn } from '../auth/sessions';
import type { Context } from '../context';
import { hasRowLocks } from '../db/open';
import { settleGame } from '../game/settle';
import { Player } from './player';

/**
 * Runs `work` in one transaction with the player locked, and commits it together with the XP,
 * streak and counts that follow from it.
 */
export const changePlayer = <Result>(
  { db, now }: Context,
  userId: string,
  work: (player: Player) => Promise<Result>,
) =>
  db.transaction().execute(async (tx) => {
    const user = await tx
      .selectFrom('users')
      .selectAll()
      .where('id', '=', userId)
      // Unlike a full lock, this one lets other players' rows refer to the account meanwhile.
      .$if(hasRowLocks(db), (query) => query.forNoKeyUpdate())
      .executeTakeFirstOrThrow(notSignedIn);
    const player = new Player(tx, user, now());
    const result = await work(player);
    await settleGame(player);
    await player.flush();
    return result;
  });
