/** Step N takes the database to version N. A released step never changes: add another. */
export const MIGRATIONS = [
  `
  CREATE TABLE account (user_id TEXT PRIMARY KEY, me TEXT NOT NULL, cursor INTEGER NOT NULL);
  CREATE TABLE records (position INTEGER PRIMARY KEY, change TEXT NOT NULL);
  CREATE TABLE queue (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    user_id TEXT NOT NULL,
    write TEXT NOT NULL,
    refusal TEXT
  );
  CREATE TABLE drafts (
    user_id TEXT NOT NULL,
    name TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (user_id, name)
  );
  `,
  `
  ALTER TABLE records ADD COLUMN kind TEXT AS (change ->> 'kind');
  ALTER TABLE records ADD COLUMN key TEXT AS (coalesce(
    change ->> 'key',
    change ->> '$.record.id',
    concat_ws(':',
      change ->> '$.record.habitId', change ->> '$.record.date',
      change ->> '$.record.challengeId', change ->> '$.record.periodStart',
      change ->> '$.record.achievementId', change ->> '$.record.tier')
  ));
  ALTER TABLE records ADD COLUMN date TEXT AS (substr(coalesce(
    change ->> '$.record.date', change ->> '$.record.periodStart',
    change ->> '$.record.startedAt', change ->> '$.record.achievedAt', ''
  ), 1, 10));
  ALTER TABLE records ADD COLUMN food TEXT AS (CASE kind WHEN 'foodEntry' THEN coalesce(
    change ->> '$.record.sourceId',
    (change ->> '$.record.name') || char(10) || coalesce(change ->> '$.record.brand', '')
  ) END);

  -- Version 1 kept one record of each unknown kind that has no id, so those are pulled again.
  CREATE TABLE merged AS SELECT position FROM records
    WHERE change ->> '$.record.id' IS NULL AND kind NOT IN
      ('weightEntry', 'habitCheck', 'pastWaterGoal', 'challengeProgress', 'userAchievement');
  UPDATE account SET cursor = 0 WHERE EXISTS (SELECT 1 FROM merged);
  DELETE FROM records WHERE position IN merged;
  DROP TABLE merged;

  CREATE UNIQUE INDEX records_by_key ON records (kind, key);
  CREATE INDEX records_by_date ON records (kind, date);
  CREATE INDEX records_by_food ON records (food, date) WHERE food IS NOT NULL;

  ALTER TABLE account ADD COLUMN has_pulled INTEGER NOT NULL DEFAULT 0;
  UPDATE account SET has_pulled = cursor > 0;
  CREATE TABLE former_players (user_id TEXT PRIMARY KEY, me TEXT NOT NULL);
  `,
  `
  ALTER TABLE records ADD COLUMN series TEXT AS (CASE
    WHEN change ->> 'op' != 'put' THEN NULL
    WHEN kind = 'waterEntry' THEN kind
    WHEN kind = 'habitCheck' THEN change ->> '$.record.habitId'
  END);
  ALTER TABLE records ADD COLUMN amount INTEGER AS (coalesce(change ->> '$.record.amountMl', 1));
  CREATE INDEX records_by_series ON records (series, date, amount) WHERE series IS NOT NULL;
  `,
];
