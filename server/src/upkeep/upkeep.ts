import { setTimeout as pause } from 'node:timers/promises';
import { millisecondsInHour } from 'date-fns/constants';
import { eraseAccount } from '../account/deletion';
import { revokeAppleGrants } from '../auth/appleGrants';
import type { Context } from '../context';
import { emptyWriteAheadLog } from '../db/erase';
import { codeOf } from '../db/faults';
import { prune } from './prune';

const LOG_RETRY_MS = 100;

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

  async function emptyLogAfterBackup() {
    do await pause(LOG_RETRY_MS, undefined, { signal });
    while (!(await emptyWriteAheadLog(db)));
  }

  async function erase(userIds: string[]) {
    for (const userId of userIds) await eraseAccount(db, userId, signal);
    await revokeAppleGrants(context, signal);
    if (!(await emptyWriteAheadLog(db))) void run(emptyLogAfterBackup);
  }

  const round = () =>
    run(async () => {
      const closed = await db.selectFrom('erasures').selectAll().execute();
      await erase(closed.map(({ user_id }) => user_id));
      await prune(context, signal);
    });

  return {
    round,
    finishDeletion: (userId: string) => run(() => erase([userId])),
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
