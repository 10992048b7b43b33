import { randomUUID } from 'node:crypto';
import { MOST_INBOX_ITEMS, type InboxItem } from '@tracker/core/social/inbox';
import type { Database } from '../db/tables';

type Push = Pick<InboxItem, 'title' | 'body' | 'payload'> & { fromId: string };

export interface PushGateway {
  send(toUserId: string, push: Push): Promise<void>;
}

/** Delivers to the receiver's inbox, which the app reads. A sender's newest replaces their last. */
export const inboxGateway = (db: Database, now: number): PushGateway => ({
  async send(toUserId, { fromId, ...message }) {
    const item = { id: randomUUID(), at: now, message: JSON.stringify(message) };
    await db
      .insertInto('inbox_items')
      .values({ user_id: toUserId, from_id: fromId, ...item })
      .onConflict((conflict) => conflict.columns(['user_id', 'from_id']).doUpdateSet(item))
      .execute();
  },
});

/** Takes back what two players have sent each other and not yet seen. */
export const withdrawNotices = (db: Database, ...pair: [string, string]) =>
  db.deleteFrom('inbox_items').where('user_id', 'in', pair).where('from_id', 'in', pair).execute();

export async function readInbox(db: Database, userId: string): Promise<InboxItem[]> {
  const rows = await db
    .selectFrom('inbox_items')
    .select(['id', 'at', 'message'])
    .where('user_id', '=', userId)
    .orderBy('at')
    .limit(MOST_INBOX_ITEMS)
    .execute();
  return rows.map(({ id, at, message }) => ({
    id,
    at: new Date(at).toISOString(),
    ...JSON.parse(message),
  }));
}

export const markSeen = (db: Database, userId: string, ids: string[]) =>
  db.deleteFrom('inbox_items').where('user_id', '=', userId).where('id', 'in', ids).execute();
