import type { SyncAnswer, SyncRequest, WriteResult } from '@tracker/core/sync/protocol';
import { notSignedIn } from '../auth/sessions';
import type { Context } from '../context';
import type { Database } from '../db/tables';
import { transactInTurn } from '../db/transact';
import { isJudgingBehind } from '../workouts/personalRecords';
import { answerSync } from './answer';
import { applyWrites } from './applyWrites';
import { changePlayerIn } from './changePlayer';
import { checkCursor } from './cursors';
import type { LockedPlayer } from './lockedPlayer';
import { selectUser } from './queries';

/** How long one transaction goes on applying writes. Other players' calls run between two. */
const SLICE_MS = 30;
/** The XP of each day that a slice has changed is settled after that time. */
const MOST_DAYS_A_SLICE = 4;

const daysChangedBy = ({ changedDays }: LockedPlayer) =>
  new Set([...changedDays.values()].flatMap((days) => [...days])).size;

/** Answers a call that has nothing to store, without a transaction or a lock. */
async function onlyRead({ db, now }: Context, userId: string, call: SyncRequest) {
  if (call.writes.length > 0) return undefined;
  const [user] = await selectUser(db, { id: userId });
  if (!user) throw notSignedIn();
  if (user.timezone !== call.timezone || user.stale_measures !== null) return undefined;
  await checkCursor(db, user, call.cursor);
  return answerSync(db, user, call, [], now());
}

/** If a later slice fails, the earlier ones stand, and sending the call again finishes it. */
async function storeInSlices({ db, now }: Context, userId: string, call: SyncRequest) {
  const results: WriteResult[] = [];
  async function slice(tx: Database) {
    const user = await changePlayerIn(tx, now, userId, async (player) => {
      await checkCursor(tx, player.user, call.cursor);
      player.user.timezone = call.timezone;
      if (isJudgingBehind(player.user)) return player.user;
      const until = performance.now() + SLICE_MS;
      const isEnough = () =>
        performance.now() > until || daysChangedBy(player) >= MOST_DAYS_A_SLICE;
      results.push(...(await applyWrites(player, call, { from: results.length, isEnough })));
      return player.user;
    });
    const isDone = results.length === call.writes.length && user.stale_measures === null;
    // Before the commit: after it, every sync that shared it would queue for the connection.
    return isDone ? answerSync(tx, user, call, results, now()) : undefined;
  }
  for (;;) {
    const answer = await transactInTurn(db, userId, slice);
    if (answer) return answer;
  }
}

export const sync = async (
  context: Context,
  userId: string,
  call: SyncRequest,
): Promise<SyncAnswer> =>
  (await onlyRead(context, userId, call)) ?? storeInSlices(context, userId, call);
