import { UNKNOWN_CURSOR, type Change } from '@tracker/core/sync/protocol';
import type { Database, RecordRow, UserRow } from '../db/tables';
import { Refusal } from '../http/refusal';
import type { LockedPlayer } from './lockedPlayer';
import { selectChanges } from './queries';

export async function checkCursor({ db, user }: LockedPlayer, cursor: number) {
  if (cursor === 0 || cursor === user.cursor) return;
  const range = await db
    .selectFrom('cursor_ranges')
    .select('first_seq')
    .where('user_id', '=', user.id)
    .where('last_seq', '>=', cursor)
    .orderBy('last_seq')
    .limit(1)
    .executeTakeFirst();
  if (range && range.first_seq <= cursor) return;
  throw new Refusal(
    409,
    UNKNOWN_CURSOR,
    'This server never gave out that cursor. Send what you hold again, from cursor 0.',
  );
}

const instant = (milliseconds: number) => new Date(milliseconds).toISOString();

const describeChange = (row: RecordRow): Change => ({
  kind: row.kind,
  op: row.deleted ? 'delete' : 'put',
  record: JSON.parse(row.data),
  createdAt: row.created_at === null ? null : instant(row.created_at),
  write:
    row.write_id && row.write_at !== null && row.write_timezone
      ? { id: row.write_id, at: instant(row.write_at), timezone: row.write_timezone }
      : null,
});

/** One page of what changed after `cursor`. */
export async function pullChanges(db: Database, user: UserRow, cursor: number) {
  const rows = cursor === user.cursor ? [] : await selectChanges(db, { user_id: user.id, cursor });
  const reached = rows.at(-1)?.seq ?? cursor;
  return { changes: rows.map(describeChange), cursor: reached, more: reached < user.cursor };
}
