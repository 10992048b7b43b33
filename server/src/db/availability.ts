import { setTimeout as pause } from 'node:timers/promises';
import type { Context } from '../context';
import { codeOf, isOutage } from './faults';

const RETRY_MS = 1000;
const ANSWER_WAIT_MS = 2000;

/**
 * Runs `prepare` on the accounts database. While that cannot be reached, the server goes on without
 * it and `prepare` is tried again. Any other first fault, such as a wrong password, is thrown.
 */
export async function prepareWhenReachable({ db, log }: Context, prepare: () => Promise<void>) {
  const stopper = new AbortController();
  let isPrepared = false;
  let lastReason = '';

  const attempt = () => prepare().then(() => void (isPrepared = true));

  function report(error: Error) {
    const reason = error.message || codeOf(error);
    if (reason !== lastReason) log(`Waiting for the accounts database: ${reason}`);
    lastReason = reason;
  }

  async function keepTrying() {
    while (!isPrepared) {
      await pause(RETRY_MS, undefined, { signal: stopper.signal });
      await attempt().then(() => log('The accounts database is open'), report);
    }
  }

  await attempt().catch((error: Error) =>
    isOutage(error) ? report(error) : Promise.reject(error),
  );
  const trying = keepTrying().catch(() => undefined);

  async function answers() {
    const asking = db.selectFrom('lineage').selectAll().execute();
    const answer = asking.then(Boolean, () => false);
    return Promise.race([answer, pause(ANSWER_WAIT_MS, false, { ref: false })]);
  }

  return {
    isPrepared: () => isPrepared,
    isUp: async () => isPrepared && answers(),
    whenPrepared: (listener: () => void) =>
      void trying.then(() => stopper.signal.aborted || listener()),
    async stop() {
      stopper.abort();
      await trying;
    },
  };
}

export type Availability = Awaited<ReturnType<typeof prepareWhenReachable>>;
