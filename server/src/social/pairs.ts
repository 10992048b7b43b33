import type { Database } from '../db/tables';

/** Two players share one row, whoever asked, so simultaneous calls meet on its key. */
export const pairOf = (a: string, b: string) =>
  a < b ? { low_id: a, high_id: b } : { low_id: b, high_id: a };

/** The player's friendships and open requests, each with the other player as `other_id`. */
export function tiesOf(db: Database, userId: string) {
  const side = (mine: 'low_id' | 'high_id', theirs: 'low_id' | 'high_id') =>
    db
      .selectFrom('friendships')
      .select((row) => [row.ref(theirs).as('other_id'), 'status', 'requester_id'])
      .where(mine, '=', userId)
      .where('status', '!=', 'declined');
  return side('low_id', 'high_id').unionAll(side('high_id', 'low_id')).as('ties');
}

export const friendIdsOf = (db: Database, userId: string) =>
  db.selectFrom(tiesOf(db, userId)).select('other_id').where('status', '=', 'accepted');

/** What a pair's row means to one of the two. */
export function relationIn(
  tie: { status: string | null; requester_id: string | null },
  userId: string,
) {
  if (tie.status === 'accepted') return 'friends';
  if (tie.status !== 'pending') return 'none';
  return tie.requester_id === userId ? 'outgoing' : 'incoming';
}
