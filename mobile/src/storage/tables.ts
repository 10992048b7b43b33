import type { User } from '@tracker/core/account/user';
import { keyOf, type Kind } from '@tracker/core/sync/kinds';
import type { Change, Write } from '@tracker/core/sync/protocol';
import type { Sql } from './database';

// Rows travel in and out as one JSON text: a call per row is slow across the native bridge.

export interface Queued {
  write: Write;
  /** Why the server refused it. It is not sent again until the player acts. */
  refusal: string | null;
}

/** Rows are found by a position kept in memory: an index of random ids makes a long pull slow. */
export type StoredChange = Change & { position: number };

/** Names one record among all kinds. */
export const slotOf = ({ kind, record }: { kind: string; record: object }) =>
  `${kind}/${keyOf(kind as Kind, record)}`;

export interface StoredPlayer {
  me: User;
  cursor: number;
  changes: StoredChange[];
  queue: Queued[];
  drafts: Record<string, unknown>;
}

async function readJson<Value>(sql: Sql, query: string, ...parameters: string[]) {
  const [row] = await sql.getAllAsync<{ json: string }>(query, parameters);
  return JSON.parse(row?.json ?? 'null') as Value;
}

/** Null unless the phone's copy belongs to this player. */
export async function readPlayer(sql: Sql, userId: string): Promise<StoredPlayer | null> {
  const account = await readJson<{ me: User; cursor: number } | null>(
    sql,
    `SELECT json_object('me', json(me), 'cursor', cursor) AS json FROM account WHERE user_id = ?`,
    userId,
  );
  if (!account) return null;
  return {
    ...account,
    changes: await readJson(
      sql,
      `SELECT '[' || coalesce(group_concat(change), '') || ']' AS json FROM records`,
    ),
    queue: await readJson(
      sql,
      `SELECT json_group_array(json_object('write', json(write), 'refusal', refusal) ORDER BY position) AS json
       FROM queue WHERE user_id = ?`,
      userId,
    ),
    drafts: await readJson(
      sql,
      'SELECT json_group_object(name, json(value)) AS json FROM drafts WHERE user_id = ?',
      userId,
    ),
  };
}

export const storeAccount = (sql: Sql, me: User, cursor: number) =>
  sql.runAsync('INSERT OR REPLACE INTO account VALUES (?, ?, ?)', [
    me.id,
    JSON.stringify(me),
    cursor,
  ]);

export const storeChanges = (sql: Sql, changes: StoredChange[]) =>
  sql.runAsync(
    `INSERT OR REPLACE INTO records SELECT value ->> 'position', value FROM json_each(?)`,
    [JSON.stringify(changes)],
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

export const storeDraft = (sql: Sql, userId: string, name: string, value: unknown) =>
  sql.runAsync('INSERT OR REPLACE INTO drafts VALUES (?, ?, ?)', [
    userId,
    name,
    JSON.stringify(value),
  ]);

/** Forgets what the server holds too. Unsent work stays. */
export const clearCopy = (sql: Sql) => sql.execAsync('DELETE FROM account; DELETE FROM records');

export async function clearUnsent(sql: Sql, userId: string) {
  await sql.runAsync('DELETE FROM queue WHERE user_id = ?', [userId]);
  await sql.runAsync('DELETE FROM drafts WHERE user_id = ?', [userId]);
}
