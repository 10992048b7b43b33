import {
  LARGEST_ANSWER_BYTES,
  type SyncAnswer,
  type SyncRequest,
  type WriteResult,
} from '@tracker/core/sync/protocol';
import { describeUser } from '../account/users';
import type { Database, UserRow } from '../db/tables';
import { readInbox } from '../social/push';
import { jsonBytesOf, previewDay, pullChanges } from './pull';

const LARGEST_PREVIEW_BYTES = 100_000;
/** The cursor, `more`, and the names of the fields that a page adds. */
const FRAME_BYTES = 200;

/** The results, and as many of the changes as there is room for. It only reads. */
export async function answerSync(
  db: Database,
  user: UserRow,
  call: SyncRequest,
  results: WriteResult[],
  now: number,
): Promise<SyncAnswer> {
  const { pageBytes = Infinity, previewOf } = call;
  const counts = Object.values<number>(JSON.parse(user.record_counts));
  const answer = {
    results,
    total: counts.reduce((sum, count) => sum + count, 0),
    me: describeUser(user, now),
    inbox: results.length === 0 ? await readInbox(db, user.id) : undefined,
    serverTime: new Date(now).toISOString(),
  };
  const previewBytes = previewOf ? Math.min(pageBytes, LARGEST_PREVIEW_BYTES) : 0;
  const taken = jsonBytesOf(answer) + FRAME_BYTES + previewBytes;
  const bytes = Math.min(pageBytes, LARGEST_ANSWER_BYTES - taken);
  const page = await pullChanges(db, user, call, bytes);
  const preview =
    page.more && previewOf ? await previewDay(db, user.id, previewOf, previewBytes) : undefined;
  return { ...answer, ...page, preview };
}
