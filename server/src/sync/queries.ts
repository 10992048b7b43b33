import { sql } from 'kysely';
import { hasRowLocks } from '../db/open';
import { prepared } from '../db/prepared';
import type { Database, RecordRow, Tables, UserRow } from '../db/tables';

type OfKind = Pick<RecordRow, 'user_id' | 'kind'>;

const userWith = (db: Database, { id }: { id: string }) =>
  db.selectFrom('users').selectAll().where('id', '=', id);

export const selectUser = prepared(userWith);

export const lockUser = prepared((db, input: { id: string }) =>
  userWith(db, input)
    // Unlike a full lock, this one lets other players' rows refer to the account meanwhile.
    .$if(hasRowLocks(db), (query) => query.forNoKeyUpdate()),
);

const recordsOf = (db: Database, { user_id, kind }: OfKind) =>
  db.selectFrom('records').where('user_id', '=', user_id).where('kind', '=', kind);

// SQLite uses a partial index only for a literal.
const surviving = (db: Database, input: OfKind) =>
  recordsOf(db, input).select(['key', 'created_at']).where('deleted', '=', sql.lit(0));

type OfDay = OfKind & { day: string; most: number };

const survivingOn = (db: Database, input: OfDay) =>
  surviving(db, input)
    .where('day', '=', input.day)
    .orderBy('first_seq')
    // SQLite plans a statement anew each time if its limit is a bare parameter.
    .limit((eb) => eb.cast<number>(eb.val(input.most), 'bigint'));

export const selectRecord = prepared((db, input: OfKind & { key: string }) =>
  recordsOf(db, input).selectAll().where('key', '=', input.key),
);

export const selectSurviving = prepared((db, input: OfKind) =>
  surviving(db, input).select(['data', 'day']),
);

export const selectSurvivingOn = prepared((db, input: OfDay) =>
  survivingOn(db, input).select(['data', 'day']),
);

export const selectKeysOn = prepared(survivingOn);

/** A record that exists keeps its `first_seq`. */
export const upsertRecord = prepared((db, row: RecordRow) => {
  const { user_id, kind, key, first_seq, data, deleted, seq, created_at, day } = row;
  const { write_id, write_at, write_timezone } = row;
  const version = { data, deleted, seq, created_at, day, write_id, write_at, write_timezone };
  return db
    .insertInto('records')
    .values({ user_id, kind, key, first_seq, ...version })
    .onConflict((conflict) => conflict.columns(['user_id', 'kind', 'key']).doUpdateSet(version));
});

export const insertCursorRange = prepared(
  (db, { user_id, first_seq, last_seq }: Tables['cursor_ranges']) =>
    db.insertInto('cursor_ranges').values({ user_id, first_seq, last_seq }),
);

export const selectWrite = prepared((db, { user_id, id }: { user_id: string; id: string }) =>
  db.selectFrom('writes').select('problem').where('user_id', '=', user_id).where('id', '=', id),
);

export const insertWrite = prepared((db, { user_id, id, problem }: Tables['writes']) =>
  db.insertInto('writes').values({ user_id, id, problem }),
);

const prepareUpdate = (columns: (keyof UserRow)[]) =>
  prepared((db, user: UserRow) =>
    db
      .updateTable('users')
      .set(Object.fromEntries(columns.map((column) => [column, user[column]])))
      .where('id', '=', user.id),
  );

const updates = new Map<string, ReturnType<typeof prepareUpdate>>();

/** Sets only these columns, since SQLite rewrites the index of each one that is named. */
export function updateUser(db: Database, user: UserRow, columns: (keyof UserRow)[]) {
  const update = updates.get(columns.join()) ?? prepareUpdate(columns);
  updates.set(columns.join(), update);
  return update(db, user);
}
