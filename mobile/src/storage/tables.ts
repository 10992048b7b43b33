import type { User } from '@tracker/core/account/user';
import type { Write } from '@tracker/core/sync/protocol';
import { readJson, type Sql } from './database';

export interface Queued {
  write: Write;
  /** Why the server refused it. It is not sent again until the player acts. */
  refusal: string | null;
}

export interface Account {
  me: User;
  cursor: number;
  /** Whether a pull from cursor 0 has reached its last page. */
  hasPulled: boolean;
}

/** Null unless the phone's copy belongs to this player. */
export const readAccount = (sql: Sql, userId: string) =>
  readJson<Account | null>(
    sql,
    `SELECT json_object(
       'me', json(me), 'cursor', cursor, 'hasPulled', json(iif(has_pulled, 'true', 'false'))
     ) AS json FROM account WHERE user_id = ?`,
    userId,
  );

export const storeAccount = (sql: Sql, { me, cursor, hasPulled }: Account) =>
  sql.runAsync('INSERT OR REPLACE INTO account VALUES (?, ?, ?, ?)', [
    me.id,
    JSON.stringify(me),
    cursor,
    Number(hasPulled),
  ]);

export const readQueue = (sql: Sql, userId: string) =>
  readJson<Queued[]>(
    sql,
    `SELECT json_group_array(json_object('write', json(write), 'refusal', refusal) ORDER BY position) AS json
     FROM queue WHERE user_id = ?`,
    userId,
  );

export const appendToQueue = (sql: Sql, userId: string, queued: Queued[]) =>
  sql.runAsync(
    `INSERT INTO queue (id, user_id, write, refusal)
     SELECT value ->> '$.write.id', ?, value -> 'write', value ->> 'refusal' FROM json_each(?) ORDER BY key`,
    [userId, JSON.stringify(queued)],
  );

export const removeFromQueue = (sql: Sql, writeIds: string[]) =>
  sql.runAsync('DELETE FROM queue WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(writeIds),
  ]);

export const storeRefusal = (sql: Sql, writeId: string, refusal: string) =>
  sql.runAsync('UPDATE queue SET refusal = ? WHERE id = ?', [refusal, writeId]);

export const readDrafts = (sql: Sql, userId: string) =>
  readJson<Record<string, unknown>>(
    sql,
    'SELECT json_group_object(name, json(value)) AS json FROM drafts WHERE user_id = ?',
    userId,
  );

export const storeDraft = (sql: Sql, userId: string, name: string, value: unknown) =>
  sql.runAsync('INSERT OR REPLACE INTO drafts VALUES (?, ?, ?)', [
    userId,
    name,
    JSON.stringify(value),
  ]);

/** Forgets what the server holds too. Unsent work stays. */
export const clearCopy = (sql: Sql) => sql.execAsync('DELETE FROM account; DELETE FROM records');
