import type { RecordRow } from '../db/tables';
import { Refusal } from '../http/refusal';

/** Over ten times twenty years of twenty foods a day, with everything else. */
export const QUOTA_BYTES = 3_000_000_000;
/** So that any record fits in an answer. */
const LARGEST_RECORD_BYTES = 500_000;

/** About what a row and its index entries take besides the record's JSON. */
const ROW_BYTES = 200;
/** What it takes to remember that a write was answered. */
export const WRITE_BYTES = 100;

export const storedBytesOf = (row?: Pick<RecordRow, 'data'>) =>
  row ? Buffer.byteLength(row.data) + ROW_BYTES : 0;

/**
 * A full account still grows, by the ids of its writes and by deletes of records that it never had.
 * A twentieth further on, only a write that frees space is stored or remembered.
 */
export const isOverflowing = (storedBytes: number) => storedBytes > QUOTA_BYTES * 1.05;

/** An edit that grows neither its record nor what is derived from it passes even when full. */
export function checkRoom(
  storedBytes: number,
  record: object,
  before: RecordRow | undefined,
  derivedGrowth: number,
) {
  const bytes = storedBytesOf({ data: JSON.stringify(record) });
  const growth =
    bytes - storedBytesOf(before) + derivedGrowth + (isOverflowing(storedBytes) ? WRITE_BYTES : 0);
  if (growth <= 0) return;
  if (bytes > LARGEST_RECORD_BYTES) {
    throw new Refusal(413, 'too_large', `A record can be up to ${LARGEST_RECORD_BYTES / 1000} KB`);
  }
  if (storedBytes + growth > QUOTA_BYTES) {
    throw new Refusal(
      413,
      'account_full',
      `An account can hold up to ${QUOTA_BYTES / 1e9} GB. Delete something, then try again.`,
    );
  }
}
