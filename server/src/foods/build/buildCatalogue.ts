import { statSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { LabelledProducts } from '../borrow/labelledProducts';
import { CatalogueWriter } from '../file/catalogueWriter';
import { inSecondThread, inThisThread } from '../secondThread';
import type { GenericRow, MenuRow } from '../sources/sourceRow';
import { finishProduct } from './finishProduct';
import { GenericFoods } from './genericFoods';
import { mergeProducts, readRows } from './jobs';
import { menuFoods } from './menuFoods';
import { unpackProduct, unpackRow } from './packing';
import { PackWords } from './packWords';
import { productKeys } from './productKeys';
import { Staging } from './staging';
import { counted, Tally } from './tally';

const ROWS_PER_REPORT = 200_000;
const WORTH_A_THREAD = { bytes: 1_000_000, rows: 20_000 };

export type Report = (line: string) => void;

/** Builds a catalogue file inside the empty folder `scratch`: read each source, then write. */
export class Build {
  private readonly tally = new Tally();
  private readonly packWords = new PackWords();
  private readonly labelled = new LabelledProducts();
  private readonly generics = new GenericFoods(this.tally);
  private readonly menuRows: MenuRow[] = [];
  private readonly staging: Staging;
  private readonly db: Database.Database;

  constructor(
    scratch: string,
    private readonly report: Report,
  ) {
    this.staging = new Staging(join(scratch, 'staging.sqlite'));
    this.db = new Database(join(scratch, 'catalogue.sqlite'));
  }

  /** Takes all of a file's rows, or fails and takes none. */
  async read(name: string, path: string): Promise<void> {
    this.report(`Reading ${name}`);
    const tally = new Tally();
    const otherRows: (GenericRow | MenuRow)[] = [];
    const run = statSync(path).size < WORTH_A_THREAD.bytes ? inThisThread : inSecondThread;
    let rows = 0;
    await this.staging.allOrNone(async () => {
      for await (const batch of run(readRows, { name, path })) {
        this.takeProducts(batch.products, tally);
        otherRows.push(...batch.otherRows);
        tally.add('notAFood', batch.rows - batch.products.length - batch.otherRows.length);
        rows += batch.rows;
        if (rows % ROWS_PER_REPORT === 0) this.report(`  ${counted(rows)} rows so far`);
      }
    });
    this.tally.addAll(tally);
    for (const row of otherRows) this.take(row);
    this.report(`  ${counted(rows)} rows in all`);
  }

  private takeProducts(jsons: string[], tally: Tally): void {
    const filed = jsons.map((json) => {
      const row = unpackRow(JSON.parse(json));
      return { json, row, keys: productKeys(row, tally) };
    });
    for (const { row } of filed) this.packWords.addProduct(row);
    for (const { keys, json } of filed) for (const key of keys) this.staging.add(key, json);
    for (const { keys, row } of filed) for (const key of keys) this.labelled.add(key, row);
  }

  private take(row: GenericRow | MenuRow): void {
    if (row.source === 'menustat') return void this.menuRows.push(row);
    const food = this.generics.add(row);
    if (food?.generic) this.packWords.addFoodName(food.name.replace(/\(.*/, ''));
  }

  async write(): Promise<{ path: string; foods: number }> {
    const { tally } = this;
    const { path: stagingPath, rows } = this.staging.finish();
    const run = rows < WORTH_A_THREAD.rows ? inThisThread : inSecondThread;
    const batches = run(mergeProducts, { stagingPath, packWords: this.packWords });

    const writer = new CatalogueWriter(this.db);
    const labelled = this.labelled.finish();
    for (const food of this.generics.finish(labelled)) writer.add(food);
    for (const food of menuFoods(this.menuRows.splice(0), tally)) writer.add(food);

    this.report('Merging products');
    let merged = 0;
    for await (const batch of batches) {
      const foods = batch.products.map(
        (packed) => packed && finishProduct(unpackProduct(packed), labelled, this.generics, tally),
      );
      writer.add(...foods.filter((food) => food !== undefined));
      tally.addAll(batch.tally);
      merged += foods.length;
      if (merged % ROWS_PER_REPORT === 0) this.report(`  ${counted(merged)} so far`);
    }

    this.report('Indexing');
    const { foods, listed } = writer.finish();
    this.report(
      `Kept ${counted(foods)} foods; search shows ${counted(listed)} and hides look-alikes.`,
    );
    tally.lines().forEach((line) => this.report(line));
    return { path: this.db.name, foods };
  }

  close(): void {
    this.staging.close();
    this.db.close();
  }
}
