import type { LocalDate } from '@tracker/core/dates';
import { headOf, rowOf, toColumns } from '@tracker/core/sync/columns';
import type { Change, SyncRequest } from '@tracker/core/sync/protocol';
import type { Database, RecordRow, UserRow } from '../db/tables';
import {
  ROWS_A_READ,
  selectChanges,
  selectEarned,
  selectHabits,
  selectLogged,
} from './pullQueries';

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

/** Makes a function that gives no less than the bytes that each further change adds to columns. */
function columnSizer() {
  const heads = new Set<string>();
  return (change: Change) => {
    const [head, row] = [headOf(change), rowOf(change)];
    const tablesBefore = heads.size;
    heads.add(JSON.stringify(head));
    const table = heads.size > tablesBefore ? [{ ...head, columns: row.map(() => []) }] : [];
    return jsonBytesOf([...table, ...row, heads.size]);
  };
}

/** Reads rows until `room` bytes are used up, though never fewer than one. */
async function fill(
  room: number,
  readAfter: (last?: RecordRow) => Promise<RecordRow[]>,
  sizeOf: (change: Change) => number = (change) => jsonBytesOf(change) + 1,
) {
  const changes: Change[] = [];
  let last: RecordRow | undefined;
  for (;;) {
    const rows = await readAfter(last);
    for (const row of rows) {
      const change = describeChange(row);
      room -= sizeOf(change);
      if (room < 0 && last) return { changes, last, more: true };
      changes.push(change);
      last = row;
    }
    if (rows.length < ROWS_A_READ) return { changes, last, more: false };
  }
}

/** One page of what changed after `cursor`. */
export async function pullChanges(db: Database, user: UserRow, call: SyncRequest, bytes: number) {
  const { cursor, inColumns } = call;
  if (cursor === user.cursor) return { changes: [], cursor, more: false };
  const { changes, last, more } = await fill(
    bytes,
    (after) => selectChanges(db, { user_id: user.id, seq: after?.seq ?? cursor }),
    inColumns ? columnSizer() : undefined,
  );
  const page = inColumns ? { changes: [], columns: toColumns(changes) } : { changes };
  return { ...page, cursor: last?.seq ?? cursor, more };
}

/** What Home and the diary show of one day. */
export async function previewDay(db: Database, user_id: string, date: LocalDate, bytes: number) {
  const habits = await fill(bytes / 4, (after) =>
    selectHabits(db, { user_id, key: after?.key ?? '' }),
  );
  const logged = await fill(bytes / 2, (after) =>
    selectLogged(db, { user_id, date, seq: after?.seq ?? 0 }),
  );
  const earned = await fill(bytes / 4, (after) =>
    selectEarned(db, { user_id, date, seq: after?.first_seq ?? 0 }),
  );
  return [habits, logged, earned].flatMap(({ changes }) => changes);
}
