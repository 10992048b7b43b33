import type { LocalDate } from '@tracker/core/dates';
import { UNKNOWN_CURSOR, type Change } from '@tracker/core/sync/protocol';
import type { Database, RecordRow, UserRow } from '../db/tables';
import { Refusal } from '../http/refusal';
import { ROWS_A_READ, selectChanges, selectDated, selectHabits } from './pullQueries';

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

const instant = (milliseconds: number) => new Date(milliseconds).toISOString();

function describeChange(row: RecordRow): Change {
  const record = JSON.parse(row.data) as Change['record'];
  return {
    kind: row.kind,
    key: row.key === record.id ? undefined : row.key,
    op: row.deleted ? 'delete' : 'put',
    record,
    createdAt: row.created_at === null ? null : instant(row.created_at),
    write:
      row.write_id && row.write_at !== null && row.write_timezone
        ? { id: row.write_id, at: instant(row.write_at), timezone: row.write_timezone }
        : null,
  };
}

export const jsonBytesOf = (value: unknown) => Buffer.byteLength(JSON.stringify(value));

/** Reads rows until `room` bytes are used up, though never fewer than one. */
async function fill(room: number, readAfter: (last?: RecordRow) => Promise<RecordRow[]>) {
  const changes: Change[] = [];
  let last: RecordRow | undefined;
  for (;;) {
    const rows = await readAfter(last);
    for (const row of rows) {
      const change = describeChange(row);
      room -= jsonBytesOf(change) + 1;
      if (room < 0 && last) return { changes, last, more: true };
      changes.push(change);
      last = row;
    }
    if (rows.length < ROWS_A_READ) return { changes, last, more: false };
  }
}

/** One page of what changed after `cursor`. */
export async function pullChanges(db: Database, user: UserRow, cursor: number, bytes: number) {
  if (cursor === user.cursor) return { changes: [], cursor, more: false };
  const { last, ...page } = await fill(bytes, (after) =>
    selectChanges(db, { user_id: user.id, seq: after?.seq ?? cursor }),
  );
  return { ...page, cursor: last?.seq ?? cursor };
}

/** What Home and the diary show of one day. */
export async function previewDay(db: Database, user_id: string, date: LocalDate, bytes: number) {
  const habits = await fill(bytes / 4, (after) =>
    selectHabits(db, { user_id, key: after?.key ?? '' }),
  );
  const dated = await fill(bytes - bytes / 4, (after) =>
    selectDated(db, { user_id, date, seq: after?.seq ?? 0 }),
  );
  return [...habits.changes, ...dated.changes];
}
