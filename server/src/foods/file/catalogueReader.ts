import { readBarcode } from '@tracker/core/food/barcode';
import type { Food, FoodSearchAnswer } from '@tracker/core/food/food';
import Database from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import { GenericFoods } from '../build/genericFoods';
import { Tally } from '../build/tally';
import { FoodSearch } from '../search/foodSearch';
import { loadIndex } from '../search/searchIndex';
import { CatalogueWriter } from './catalogueWriter';
import { isIntact } from './checksum';
import { FORMAT, isBarcodeKey, keyOfId, loadFood } from './format';

const RECENT_FOODS = 6000;

export class OtherFormat extends Error {
  constructor(readonly newer: boolean) {
    super(`it was made by ${newer ? 'a newer' : 'an older'} version of this server`);
  }
}

/** Answers searches and look-ups from one catalogue file. */
export class CatalogueReader {
  readonly foods: number;
  readonly foodSearch: FoodSearch;
  /** A row could not be read, so the file may have been damaged since it was opened. */
  hasFailed = false;
  private readonly select: Database.Statement<[number], string>;
  private readonly selectRow: Database.Statement<[string], number>;
  private readonly selectRelated: Database.Statement<[number], string>;

  /** One keystroke's foods are mostly the next one's, and the reader remembers them by identity. */
  private readonly recent = new LRUCache<number, Food[]>({
    max: RECENT_FOODS,
    memoMethod: (row) => this.select.all(row).map(loadFood),
  });

  private constructor(private readonly db: Database.Database) {
    const format = Number(db.pragma('user_version', { simple: true }));
    if (format !== FORMAT) throw new OtherFormat(format > FORMAT);
    if (!db.memory && !isIntact(db)) throw new Error('it is damaged');
    const part = db
      .prepare<[string], Buffer>('SELECT bytes FROM search_index WHERE part = ?')
      .pluck();
    this.foodSearch = new FoodSearch(loadIndex((name) => part.get(name)));
    this.foods = Number(db.prepare('SELECT foods FROM summary').pluck().get());
    this.select = db.prepare<[number], string>('SELECT food FROM foods WHERE row = ?').pluck();
    this.selectRow = db
      .prepare<[string], number>('SELECT row FROM rows_by_key WHERE key = ?')
      .pluck();
    this.selectRelated = db
      .prepare<[number], string>('SELECT names FROM related_names WHERE row = ?')
      .pluck();
  }

  static open(path: string): CatalogueReader {
    const db = new Database(path, { readonly: true });
    try {
      // The file never changes, so keep its read lock instead of taking one for every row.
      db.pragma('locking_mode = EXCLUSIVE');
      // The index is read once, and rows come from the mapped file.
      db.pragma('cache_size = 100');
      const reader = new CatalogueReader(db);
      db.pragma('mmap_size = 2000000000');
      return reader;
    } catch (error) {
      db.close();
      throw error;
    }
  }

  static ofStarterFoods(): CatalogueReader {
    const db = new Database(':memory:');
    const writer = new CatalogueWriter(db);
    for (const food of new GenericFoods(new Tally()).finish()) writer.add(food);
    writer.finish();
    return new CatalogueReader(db);
  }

  foodsAt(rows: number[]): Food[] {
    try {
      return rows.flatMap((row) => this.recent.memo(row));
    } catch (error) {
      this.hasFailed = true;
      throw error;
    }
  }

  /** The other foods and brands that the publisher says this row's figures serve for. */
  relatedNamesAt(row: number): string[] {
    return this.selectRelated.get(row)?.split('\n') ?? [];
  }

  /** The foods with these ids, in their order. An unknown id is left out. */
  withIds(ids: string[]): Food[] {
    const rowOf = (key: string) => (isBarcodeKey(key) ? Number(key) : this.selectRow.get(key));
    return this.foodsAt(ids.flatMap((id) => rowOf(keyOfId(id)) ?? []));
  }

  /** The foods for a barcode's keys, in their order. */
  withBarcode(keys: string[]): Food[] {
    const [food, other] = this.foodsAt(keys.map(Number));
    // A product whose eight digits can be read both ways is filed under both.
    return food ? (other && other.name !== food.name ? [food, other] : [food]) : [];
  }

  search(query: string, page: number): FoodSearchAnswer {
    const barcode = readBarcode(query);
    if (barcode.kind === 'product') {
      return { results: page === 1 ? this.withBarcode(barcode.keys) : [], more: false };
    }
    const { rows, more } = this.foodSearch.find(query, page);
    return { results: this.foodsAt(rows), more };
  }

  close(): void {
    this.db.close();
  }
}
