import type { User } from '@tracker/core/account/user';
import { readJson, type Sql } from './database';

/** A player who is signed out, and left something here that the server may lack. */
export interface FormerPlayer {
  me: User;
  /** How many records wait in their queue. */
  records: number;
}

export const rememberPlayer = (sql: Sql, me: User) =>
  sql.runAsync('INSERT OR REPLACE INTO former_players VALUES (?, ?)', [me.id, JSON.stringify(me)]);

export const readFormerPlayers = (sql: Sql) =>
  readJson<FormerPlayer[]>(
    sql,
    `SELECT json_group_array(json_object('me', json(me), 'records', (
       SELECT count(*) FROM queue WHERE user_id = former_players.user_id AND write ->> 'op' = 'put'
     ))) AS json FROM former_players`,
  );

export const forgetPlayer = (sql: Sql, userId: string) =>
  sql.runAsync('DELETE FROM former_players WHERE user_id = ?', [userId]);

/** Removes the player's unsent work too. */
export async function erasePlayer(sql: Sql, userId: string) {
  await sql.runAsync('DELETE FROM queue WHERE user_id = ?', [userId]);
  await sql.runAsync('DELETE FROM drafts WHERE user_id = ?', [userId]);
  await forgetPlayer(sql, userId);
}

/** Gives one account's unsent work to another, whose own drafts stand. */
export async function handOver(sql: Sql, fromId: string, toId: string) {
  await sql.runAsync('UPDATE queue SET user_id = ? WHERE user_id = ?', [toId, fromId]);
  await sql.runAsync(`DELETE FROM drafts WHERE user_id = ? AND value = 'null'`, [toId]);
  await sql.runAsync('UPDATE OR IGNORE drafts SET user_id = ? WHERE user_id = ?', [toId, fromId]);
  await erasePlayer(sql, fromId);
}
