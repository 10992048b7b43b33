import {
  MOST_WRITES_PER_SYNC,
  UNKNOWN_CURSOR,
  type SyncAnswer,
  type Write,
} from '@tracker/core/sync/protocol';
import { refusalOf } from '../failures';
import type { Pace } from './pace';
import type { Replica } from './replica';

interface Link {
  /** `isLaterPage` is true if the last answer said that there is more. */
  send(cursor: number, writes: Write[], isLaterPage: boolean): Promise<SyncAnswer>;
  store(answer: SyncAnswer): Promise<void>;
  startOver(): Promise<void>;
}

/**
 * Pushes the whole queue and pulls every change, and resolves to the last answer. Rejects if it has
 * to be tried again later.
 */
export async function exchange(replica: Replica, pace: Pace, link: Link) {
  let mostWrites = MOST_WRITES_PER_SYNC;
  const sentIds = new Set<string>();

  /** Resolves to null if the server does not know the cursor. */
  async function call(cursor: number, isLaterPage: boolean): Promise<SyncAnswer | null> {
    const oldest = replica.nextBatch(mostWrites, pace.batchLength);
    // What is logged during a long pull goes out with the next page, but not with every page.
    const batch = isLaterPage && oldest.every(({ id }) => sentIds.has(id)) ? [] : oldest;
    try {
      const answer = await link.send(cursor, batch, isLaterPage);
      for (const { id } of batch) sentIds.add(id);
      return answer;
    } catch (error) {
      const refusal = refusalOf(error);
      const [first, second] = batch;
      if (refusal?.code === UNKNOWN_CURSOR) return null;
      if (!refusal || !first) throw error;
      mostWrites = second ? Math.ceil(batch.length / 2) : MOST_WRITES_PER_SYNC;
      if (second) return call(cursor, isLaterPage);
      // If the same call passes without this write, the write is at fault and steps aside.
      const answer = await link.send(cursor, [], isLaterPage);
      return { ...answer, results: [{ id: first.id, status: 'rejected', error: refusal }] };
    }
  }

  let nextPage: Promise<SyncAnswer | null> | undefined;
  for (;;) {
    const answer: SyncAnswer | null = await (nextPage ?? call(replica.account.cursor, false));
    // The next page travels while this one is stored. It is awaited above, unless storing fails.
    nextPage = answer?.more ? call(answer.cursor, true) : undefined;
    nextPage?.catch(() => undefined);
    await (answer ? link.store(answer) : link.startOver());
    if (answer && !answer.more && replica.unsentCount === 0) return answer;
  }
}
