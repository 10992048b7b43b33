import { UNKNOWN_CURSOR } from '@tracker/core/sync/protocol';
import type { Database, UserRow } from '../db/tables';
import { Refusal } from '../http/refusal';

async function wasGivenOut(db: Database, user: UserRow, cursor: number) {
  if (cursor === 0 || cursor === user.cursor) return true;
  const range = await db
    .selectFrom('cursor_ranges')
    .select('first_seq')
    .where('user_id', '=', user.id)
    .where('last_seq', '>=', cursor)
    .orderBy('last_seq')
    .limit(1)
    .executeTakeFirst();
  if (range && range.first_seq <= cursor) return true;
  // Old ranges are pruned, and the pages of a first pull still end within them.
  const record = db.selectFrom('records').select('seq').where('user_id', '=', user.id);
  return (await record.where('seq', '=', cursor).executeTakeFirst()) !== undefined;
}

export async function checkCursor(db: Database, user: UserRow, cursor: number) {
  if (await wasGivenOut(db, user, cursor)) return;
  throw new Refusal(
    409,
    UNKNOWN_CURSOR,
    'This server never gave out that cursor. Send what you hold again, from cursor 0.',
  );
}
