import { randomUUID } from 'node:crypto';
import { FEED_PAGE_SIZE, type FeedEvent, type FeedPage } from '@tracker/core/social/feed';
import { sql } from 'kysely';
import type { Database } from '../db/tables';
import type { LockedPlayer } from '../sync/lockedPlayer';
import { friendIdsOf } from './pairs';

/** An event of one type about one subject is posted once. */
export const postToFeed = (
  { db, user, now }: LockedPlayer,
  subject: string | number,
  event: FeedEvent,
  at = now,
) =>
  db
    .insertInto('feed_items')
    .values({
      user_id: user.id,
      subject: `${event.type}:${subject}`,
      id: randomUUID(),
      at,
      event: JSON.stringify(event),
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

export const withdrawFromFeed = (
  { db, user }: LockedPlayer,
  type: FeedEvent['type'],
  subject: string,
) =>
  db
    .deleteFrom('feed_items')
    .where('user_id', '=', user.id)
    .where('subject', '=', `${type}:${subject}`)
    .execute();

/** When the reader became friends with the author of a feed item. */
const friendsSince = (readerId: string) => sql<number>`(
  select changed_at from friendships
  where (low_id = ${readerId} and high_id = user_id) or (low_id = user_id and high_id = ${readerId}))`;

export async function readFeed(db: Database, userId: string, after?: string): Promise<FeedPage> {
  const [afterAt, afterId] = after?.split('_') ?? [];
  const newest = db
    .selectFrom('feed_items')
    .select(['id', 'user_id', 'at', 'event'])
    .where('user_id', 'in', friendIdsOf(db, userId))
    // Where a player has been is not for friends made since.
    .where((item) => item('subject', 'not like', 'checkIn:%').or('at', '>=', friendsSince(userId)))
    .$if(after !== undefined, (query) =>
      query.where(sql<boolean>`(at, id) < (${Number(afterAt)}, ${afterId})`),
    )
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(FEED_PAGE_SIZE + 1);
  const rows = await db
    .selectFrom(newest.as('item'))
    .innerJoin('users', 'users.id', 'item.user_id')
    .select(['item.id', 'user_id', 'at', 'event', 'username'])
    .orderBy('at', 'desc')
    .orderBy('item.id', 'desc')
    .execute();
  const last = rows.length > FEED_PAGE_SIZE ? rows[FEED_PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, FEED_PAGE_SIZE).map(({ id, user_id, username, at, event }) => ({
      id,
      userId: user_id,
      username,
      at: new Date(at).toISOString(),
      ...JSON.parse(event),
    })),
    next: last ? `${last.at}_${last.id}` : null,
  };
}
