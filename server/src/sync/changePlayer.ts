import { notSignedIn } from '../auth/sessions';
import type { Context } from '../context';
import type { Database } from '../db/tables';
import { transactInTurn } from '../db/transact';
import { settleGame } from '../game/settle';
import { LockedPlayer } from './lockedPlayer';
import { lockUser } from './queries';

type Work<Result> = (player: LockedPlayer) => Promise<Result>;

/** Runs `work` with the player locked, and stores the XP, streak and counts that follow from it. */
export async function changePlayerIn<Result>(
  tx: Database,
  now: Context['now'],
  userId: string,
  work: Work<Result>,
) {
  const [user] = await lockUser(tx, { id: userId });
  if (!user) throw notSignedIn();
  const player = new LockedPlayer(tx, user, now());
  const result = await work(player);
  await settleGame(player);
  await player.flush();
  return result;
}

/** `changePlayerIn` a transaction of its own. */
export const changePlayer = <Result>({ db, now }: Context, userId: string, work: Work<Result>) =>
  transactInTurn(db, userId, (tx) => changePlayerIn(tx, now, userId, work));
