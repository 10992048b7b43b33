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
];
