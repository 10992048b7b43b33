import type { Change } from '@tracker/core/sync/protocol';
import { readJson, type Sql } from './database';

/** Few enough to read and index between two frames. */
const PAGE_ROWS = 250;

const readChanges = (sql: Sql, rows: string, ...parameters: string[]) =>
  readJson<Change[]>(
    sql,
    `SELECT '[' || coalesce(group_concat(change), '') || ']' AS json FROM (${rows})`,
    ...parameters,
  );

/** A record keeps its position, which orders those that were logged in the same instant. */
export const storeChanges = (sql: Sql, changes: Change[]) =>
  sql.runAsync(
    `INSERT INTO records (change) SELECT value FROM json_each(?) WHERE true
     ON CONFLICT (kind, key) DO UPDATE SET change = excluded.change`,
    [JSON.stringify(changes)],
  );

export const countRecords = (sql: Sql) =>
  readJson<number>(sql, 'SELECT count(*) AS json FROM records');

export const readAll = (sql: Sql) => readChanges(sql, 'SELECT change FROM records');

export const readByKey = (sql: Sql, wanted: [kind: string, key: string][]) =>
  readChanges(
    sql,
    `SELECT change FROM json_each(?) CROSS JOIN records
     WHERE kind = value ->> 0 AND records.key = value ->> 1`,
    JSON.stringify(wanted),
  );

/** Records with no date count as dated ''. */
export const readSince = (sql: Sql, wanted: [kind: string, from: string][]) =>
  readChanges(
    sql,
    `SELECT change FROM json_each(?) CROSS JOIN records
     WHERE kind = value ->> 0 AND date >= value ->> 1 ORDER BY position`,
    JSON.stringify(wanted),
  );

/** The last few records before a date that mention an id anywhere. */
export const readLatestNaming = (sql: Sql, kind: string, id: string, before: string) =>
  readChanges(
    sql,
    `SELECT change FROM records WHERE kind = ? AND date < ? AND instr(change, ?)
     ORDER BY date DESC LIMIT 10`,
    kind,
    before,
    JSON.stringify(id),
  );

/** How far back from a date `count` more records reach. Null if there are fewer. */
export const readDateBack = (sql: Sql, kind: string, before: string, count: number) =>
  readJson<string | null>(
    sql,
    `SELECT json_quote(date) AS json FROM records WHERE kind = ? AND date < ? AND date > ''
     ORDER BY date DESC LIMIT 1 OFFSET ?`,
    kind,
    before,
    count - 1,
  );

/** Each day's ml of `waterEntry`, or checks of the habit with that id. It reads only an index. */
export const readDayTotals = (sql: Sql, series: string, before: string) =>
  readJson<[date: string, total: number][]>(
    sql,
    `SELECT json_group_array(json_array(date, total)) AS json FROM (
       SELECT date, sum(amount) AS total FROM records WHERE series = ? AND date < ? GROUP BY date
     )`,
    series,
    before,
  );

/** Reads the next page at each call, and an empty one at the end. */
export type Pager = (sql: Sql) => Promise<Change[]>;

/** `rows` gives each change with its `place`, the JSON list of the parameters that follow it. */
function pagerOf(rows: string, start: (string | number)[], ...fixed: string[]): Pager {
  let after = start;
  return async (sql) => {
    const page = await readJson<[typeof start, Change][]>(
      sql,
      `SELECT '[' || coalesce(group_concat('[' || place || ',' || change || ']'), '') || ']' AS json
       FROM (${rows})`,
      ...after,
      ...fixed,
    );
    after = page.at(-1)?.[0] ?? after;
    return page.map(([, change]) => change);
  };
}

export const pageThroughDates = (kind: string, from: string, to: string) =>
  pagerOf(
    `SELECT json_array(date, position) AS place, change FROM records
     WHERE (date, position) > (?, ?) AND kind = ? AND date <= ?
     ORDER BY date, position LIMIT ${PAGE_ROWS}`,
    [from, 0],
    kind,
    to,
  );

/** The latest entry of each food. It hops from food to food in the index, past all other entries. */
export const pageThroughFoods = () =>
  pagerOf(
    `WITH RECURSIVE foods (name, step) AS (
       SELECT ?, 0
       UNION ALL
       SELECT (SELECT min(food) FROM records WHERE food > name), step + 1 FROM foods
       WHERE name IS NOT NULL AND step < ${PAGE_ROWS}
     )
     SELECT json_array(name) AS place,
       (SELECT change FROM records WHERE food = name ORDER BY date DESC, position DESC) AS change
     FROM foods WHERE step > 0 AND name IS NOT NULL`,
    [''],
  );
