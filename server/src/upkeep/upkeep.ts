import { setTimeout as pause } from 'node:timers/promises';
import { millisecondsInHour } from 'date-fns/constants';
import { eraseAccount } from '../account/deletion';
import { revokeAppleGrants } from '../auth/appleGrants';
import type { Context } from '../context';
import { copyLog, emptyLog } from '../db/erase';
import { codeOf } from '../db/faults';
import { prune } from './prune';

// The app gives up on a call after 15 seconds.
const LONG_WAIT_MS = 10_000;
const SHORT_WAIT_MS = 100;

/** The work that goes on beside requests. What a fault or a stop cuts short, the next round ends. */
export function createUpkeep(context: Context) {
  const { db, log } = context;
  const stopper = new AbortController();
  const { signal } = stopper;
  const running = new Set<Promise<void>>();
  let timer: NodeJS.Timeout | undefined;

  /** Never rejects. */
  function run(work: () => Promise<void>) {
    const task = work()
      .catch((error: Error) => {
        if (!signal.aborted)
          log(`Upkeep failed, and will be retried: ${error.name} ${codeOf(error)}`);
      })
      .finally(() => running.delete(task));
    running.add(task);
    return task;
  }

  async function erase(userIds: string[]) {
    for (const userId of userIds) await eraseAccount(db, userId, signal);
    await revokeAppleGrants(context, signal);
    await emptyLog(db, signal);
  }

  /** Resolves when a closed account is erased, or sooner if that is going to take long. */
  async function finishDeletion(userId: string) {
    const isUnhindered = await copyLog(db, 'PASSIVE').catch(() => false);
    const patience = pause(isUnhindered ? LONG_WAIT_MS : SHORT_WAIT_MS, undefined, { ref: false });
    await Promise.race([run(() => erase([userId])), patience]);
  }

  const round = () =>
    run(async () => {
      const closed = await db.selectFrom('erasures').selectAll().execute();
      await erase(closed.map(({ user_id }) => user_id));
      await prune(context, signal);
    });

  return {
    round,
    finishDeletion,
    start() {
      void round();
      timer = setInterval(round, millisecondsInHour);
    },
    async stop() {
      clearInterval(timer);
      stopper.abort();
      await Promise.all(running);
    },
  };
}

export type Upkeep = ReturnType<typeof createUpkeep>;
