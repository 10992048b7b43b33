import { sql } from 'kysely';
import { hasRowLocks } from '../db/open';
import { prepared } from '../db/prepared';
import type { Database } from '../db/tables';

/** Few enough that a read of the largest records stays quick. */
export const ROWS_A_READ = 32;

const rowsOf = (db: Database, userId: string) =>
  db.selectFrom('records').selectAll().where('user_id', '=', userId).limit(sql.lit(ROWS_A_READ));

export const selectChanges = prepared((db, { user_id, seq }: { user_id: string; seq: number }) =>
  rowsOf(db, user_id).where('seq', '>', seq).orderBy('seq'),
);

export const selectHabits = prepared((db, { user_id, key }: { user_id: string; key: string }) =>
  rowsOf(db, user_id).where('kind', '=', 'habit').where('key', '>', key).orderBy('key'),
);

interface OfDate {
  user_id: string;
  date: string;
  seq: number;
}

export const selectLogged = prepared((db, input: OfDate) =>
  rowsOf(db, input.user_id)
    // Spelled as in the index `records_by_date`.
    .where(hasRowLocks(db) ? sql`(data::json ->> 'date')` : sql`(data ->> 'date')`, '=', input.date)
    .where('deleted', '=', sql.lit(0))
    .where('kind', '!=', sql.lit('xpEvent'))
    .where('seq', '>', input.seq)
    .orderBy('seq'),
);

export const selectEarned = prepared((db, input: OfDate) =>
  rowsOf(db, input.user_id)
    .where('kind', '=', 'xpEvent')
    .where('day', '=', input.date)
    .where('deleted', '=', sql.lit(0))
    .where('first_seq', '>', input.seq)
    .orderBy('first_seq'),
);
