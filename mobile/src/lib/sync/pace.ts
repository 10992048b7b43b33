import { LARGEST_ANSWER_BYTES, LARGEST_BODY_BYTES } from '@tracker/core/sync/protocol';
import { isTimeout, isUnreachable } from '../failures';
import { TIMEOUT_MS } from '../httpClient';

/** How long a full call should take: long beside a round trip, and short beside the timeout. */
const AIM_MS = 5000;
const FASTEST_GROWTH = 8;
const SHRINKING = 4;
const SMALLEST = 2000;
// A character takes up to three bytes, and the rest of the request needs room too.
const LONGEST_BATCH_TEXT = LARGEST_BODY_BYTES / 4;
const LONGEST_TIMEOUT_MS = 60_000;

const scaled = (size: number, factor: number, largest: number) =>
  Math.round(Math.max(SMALLEST, Math.min(size * factor, largest)));

/** Fits the size of calls to the link. Both start small enough for 50 kbit/s. */
export class Pace {
  /** Before compression, which makes a page about a sixth of this. */
  pageBytes = 128_000;
  batchLength = 32_000;
  timeoutMs = TIMEOUT_MS;

  /** Only a page or batch that was about full says how much more the link can carry. */
  answered(milliseconds: number, wasFull: { page: boolean; batch: boolean }) {
    const factor = Math.min(AIM_MS / Math.max(milliseconds, 1), FASTEST_GROWTH);
    this.scale(wasFull.page ? factor : 1, wasFull.batch ? factor : 1);
    this.timeoutMs = TIMEOUT_MS;
  }

  failed(error: unknown) {
    if (isUnreachable(error)) this.scale(1 / SHRINKING, 1 / SHRINKING);
    // One large record cannot be split, so it needs more time.
    if (isTimeout(error))
      this.timeoutMs = Math.min(this.timeoutMs + TIMEOUT_MS, LONGEST_TIMEOUT_MS);
  }

  private scale(page: number, batch: number) {
    this.pageBytes = scaled(this.pageBytes, page, LARGEST_ANSWER_BYTES);
    this.batchLength = scaled(this.batchLength, batch, LONGEST_BATCH_TEXT);
  }
}
