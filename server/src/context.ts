import type { Database } from './db/tables';
import type { Settings } from './settings';

/** What every route is given. */
export interface Context {
  db: Database;
  settings: Settings;
  /** Milliseconds since 1970. */
  now(): number;
  /** Writes a line to the server's log. Never give it a player's data. */
  log(line: string): void;
}
