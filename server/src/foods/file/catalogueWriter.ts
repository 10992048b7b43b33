import type Database from 'better-sqlite3';
import { IndexBuilder } from '../build/indexBuilder';
import type { CatalogueFood } from '../catalogueFood';
import { FORMAT, isBarcodeKey, storeFood, TABLES } from './format';

/** Fills an empty database. Generic foods go in before products. */
export class CatalogueWriter {
  private readonly index = new IndexBuilder();
  private readonly insert: Database.Statement<[number, string]>;
  private readonly insertKey: Database.Statement<[string, number]>;
  private readonly insertRelated: Database.Statement<[number, string]>;
  private foods = 0;

  constructor(private readonly db: Database.Database) {
    db.exec(`BEGIN; ${TABLES} PRAGMA user_version = ${FORMAT};`);
    this.insert = db.prepare('INSERT INTO foods VALUES (?, ?)');
    this.insertKey = db.prepare('INSERT INTO rows_by_key VALUES (?, ?)');
    this.insertRelated = db.prepare('INSERT INTO related_names VALUES (?, ?)');
  }

  add(...foods: CatalogueFood[]): void {
    const stored = foods.map((food) => {
      this.foods++;
      const row = isBarcodeKey(food.key) ? Number(food.key) : -this.foods;
      return { food, row, json: storeFood(food) };
    });
    for (const { food, row, json } of stored) {
      this.insert.run(row, json);
      if (row < 0) this.insertKey.run(food.key, row);
      if (food.relatedNames?.length) this.insertRelated.run(row, food.relatedNames.join('\n'));
    }
    for (const { food, row } of stored) this.index.add(food, row);
  }

  finish(): { foods: number; listed: number } {
    const index = this.index.finish();
    const insertPart = this.db.prepare('INSERT INTO search_index VALUES (?, ?)');
    for (const [part, values] of Object.entries(index)) {
      insertPart.run(part, Buffer.from(values.buffer, values.byteOffset, values.byteLength));
    }
    this.db.prepare('INSERT INTO summary VALUES (?)').run(this.foods);
    this.db.exec('COMMIT');
    return { foods: this.foods, listed: index.rows.length };
  }
}
