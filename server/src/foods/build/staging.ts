import Database from 'better-sqlite3';
import type { ProductRow } from '../sources/sourceRow';

/** More rows than this for one barcode add nothing but time. */
const MOST_ROWS_PER_KEY = 50;

/** Product rows waiting on disk, so that sources of any size are grouped in bounded memory. */
export class Staging {
  private readonly db: Database.Database;
  private readonly insert: Database.Statement<[string, string]>;

  constructor(path: string) {
    this.db = new Database(path);
    this.db.exec(`
      PRAGMA synchronous = OFF;
      CREATE TABLE rows (key TEXT NOT NULL, row TEXT NOT NULL);
      BEGIN;
    `);
    this.insert = this.db.prepare('INSERT INTO rows VALUES (?, ?)');
  }

  add(key: string, row: ProductRow): void {
    this.insert.run(key, JSON.stringify(row));
  }

  *byKey(): Generator<[key: string, rows: ProductRow[]]> {
    this.db.exec('CREATE INDEX rows_by_key ON rows (key); COMMIT;');
    const groups = this.db.prepare<[], [string, string]>(
      `SELECT key, '[' || group_concat(row) || ']' FROM rows GROUP BY key ORDER BY key`,
    );
    for (const [key, json] of groups.raw().iterate()) {
      const rows: ProductRow[] = JSON.parse(json);
      yield [key, rows.slice(-MOST_ROWS_PER_KEY)];
    }
  }

  close(): void {
    this.db.close();
  }
}
