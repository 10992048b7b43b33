import { join } from 'node:path';
import { setImmediate as handlePendingEvents } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { LabelledProducts } from '../borrow/labelledProducts';
import { CatalogueWriter } from '../file/catalogueWriter';
import { mergedInThread } from '../mergeThread';
import { readSource } from '../sources/readSource';
import { isProductRow, type MenuRow, type ProductRow, type GenericRow } from '../sources/sourceRow';
import { finishProduct } from './finishProduct';
import { GenericFoods } from './genericFoods';
import { menuFoods } from './menuFoods';
import { BATCH, mergedBatches } from './mergedBatches';
import { PackWords } from './packWords';
import { productKeys } from './productKeys';
import { Staging } from './staging';
import { counted, Tally } from './tally';

const ROWS_PER_REPORT = 200_000;
/** Fewer rows are merged sooner than a thread starts. */
const ROWS_WORTH_A_THREAD = 20_000;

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
    const products: ProductRow[] = [];
    let rows = 0;
    await this.staging.allOrNone(async () => {
      await readSource(name, path, (row) => {
        if (!row) tally.add('notAFood');
        else if (isProductRow(row)) products.push(row);
        else otherRows.push(row);
        if (products.length === BATCH) this.takeProducts(products.splice(0), tally);
        if (++rows % ROWS_PER_REPORT === 0) this.report(`  ${counted(rows)} rows so far`);
      });
      this.takeProducts(products, tally);
    });
    this.tally.addAll(tally);
    for (const row of otherRows) this.take(row);
    this.report(`  ${counted(rows)} rows in all`);
  }

  private takeProducts(rows: ProductRow[], tally: Tally): void {
    for (const row of rows) this.packWords.addProduct(row);
    const filed = rows.flatMap((row) => productKeys(row, tally).map((key) => ({ key, row })));
    for (const { key, row } of filed) this.staging.add(key, row);
    for (const { key, row } of filed) this.labelled.add(key, row);
  }

  private take(row: GenericRow | MenuRow): void {
    if (row.source === 'menustat') return void this.menuRows.push(row);
    const food = this.generics.add(row);
    if (food?.generic) this.packWords.addFoodName(food.name.replace(/\(.*/, ''));
  }

  async write(): Promise<{ path: string; foods: number }> {
    const { tally } = this;
    const writer = new CatalogueWriter(this.db);
    const labelled = this.labelled.finish();
    for (const food of this.generics.finish(labelled)) writer.add(food);
    for (const food of menuFoods(this.menuRows.splice(0), tally)) writer.add(food);

    this.report('Merging products');
    const { path: stagingPath, rows } = this.staging.finish();
    const merge = rows < ROWS_WORTH_A_THREAD ? mergedBatches : mergedInThread;
    let merged = 0;
    for await (const batch of merge({ stagingPath, packWords: this.packWords })) {
      const foods = batch.products.map(
        (product) => product && finishProduct(product, labelled, this.generics, tally),
      );
      writer.add(...foods.filter((food) => food !== undefined));
      tally.addAll(batch.tally);
      merged += foods.length;
      if (merged % ROWS_PER_REPORT === 0) this.report(`  ${counted(merged)} so far`);
      // Lets a builder notice that its server has gone.
      await handlePendingEvents();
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
