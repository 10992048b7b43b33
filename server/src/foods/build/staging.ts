import Database from 'better-sqlite3';
import type { ProductRow } from '../sources/sourceRow';
import { unpackRow, type PackedRow } from './packing';

/** More rows than this for one barcode add nothing but time. */
const MOST_ROWS_PER_KEY = 50;
const CACHE = 'PRAGMA cache_size = -64000;';

/** Product rows waiting on disk, so that sources of any size are grouped in bounded memory. */
export class Staging {
  private readonly db: Database.Database;
  private readonly insert: Database.Statement<[string, string]>;

  constructor(path: string) {
    this.db = new Database(path);
    this.db.exec(`
      PRAGMA page_size = 16384;
      PRAGMA synchronous = OFF;
      ${CACHE}
      CREATE TABLE rows (key TEXT NOT NULL, row TEXT NOT NULL);
      BEGIN;
    `);
    this.insert = this.db.prepare('INSERT INTO rows VALUES (?, ?)');
  }

  add(key: string, packedJson: string): void {
    this.insert.run(key, packedJson);
  }

  /** Takes back the rows that `addRows` added, if it fails. */
  async allOrNone(addRows: () => Promise<void>): Promise<void> {
    const last = this.lastRow();
    await addRows().catch((error: unknown) => {
      this.db.prepare('DELETE FROM rows WHERE rowid > ?').run(last);
      throw error;
    });
  }

  /** Leaves the file for `stagedByKey` to read, in any thread. */
  finish(): { path: string; rows: number } {
    const rows = this.lastRow();
    this.db.exec('CREATE INDEX rows_by_key ON rows (key); COMMIT;').close();
    return { path: this.db.name, rows };
  }

  private lastRow(): number {
    return this.db.prepare<[], number | null>('SELECT max(rowid) FROM rows').pluck().get() ?? 0;
  }

  close(): void {
    this.db.close();
  }
}

type Group = [key: string, rows: ProductRow[]];

export function* stagedByKey(path: string, batchSize: number): Generator<Group[]> {
  const db = new Database(path, { readonly: true });
  try {
    const groups = db
      .exec(CACHE)
      .prepare<[], string>(
        `SELECT '["' || key || '",[' || group_concat(row) || ']]' FROM rows GROUP BY key ORDER BY key`,
      );
    const batch: Group[] = [];
    for (const json of groups.pluck().iterate()) {
      const [key, rows]: [string, PackedRow[]] = JSON.parse(json);
      batch.push([key, rows.slice(-MOST_ROWS_PER_KEY).map(unpackRow)]);
      if (batch.length === batchSize) yield batch.splice(0);
    }
    if (batch.length > 0) yield batch;
  } finally {
    db.close();
  }
}
