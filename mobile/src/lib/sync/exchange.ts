import {
  MOST_WRITES_PER_SYNC,
  UNKNOWN_CURSOR,
  type SyncAnswer,
  type Write,
} from '@tracker/core/sync/protocol';
import { refusalOf } from '../failures';
import type { Replica } from './replica';

export interface Link {
  send(cursor: number, writes: Write[]): Promise<SyncAnswer>;
  /** Runs `work` in turn with the phone's own saves. Rejects once the player has signed out. */
  update(work: () => Promise<void>): Promise<void>;
  /** The share of a long pull that has arrived; null when none is under way. */
  onProgress(share: number | null): void;
}

/** Pushes the whole queue and pulls every change. Rejects if it has to be tried again later. */
export async function exchange(replica: Replica, link: Link) {
  let batchSize = MOST_WRITES_PER_SYNC;
  let more = false;
  for (;;) {
    const batch: Write[] = more ? [] : replica.nextBatch(batchSize);
    let answer: SyncAnswer;
    try {
      answer = await link.send(replica.cursor, batch);
    } catch (error) {
      const refusal = refusalOf(error);
      const [first, second] = batch;
      if (refusal?.code === UNKNOWN_CURSOR) {
        await link.update(() => replica.startOver());
        continue;
      }
      if (!refusal || !first) throw error;
      if (second) {
        batchSize = Math.ceil(batch.length / 2);
        continue;
      }
      // If the same call passes without this write, the write is at fault and steps aside.
      answer = await link.send(replica.cursor, []);
      answer.results = [{ id: first.id, status: 'rejected', error: refusal }];
      batchSize = MOST_WRITES_PER_SYNC;
    }
    await link.update(() => replica.absorb(answer));
    more = answer.more;
    link.onProgress(more ? Math.min(replica.overlay.confirmed.size / answer.total, 1) : null);
    if (!more && replica.nextBatch(1).length === 0) return;
  }
}
