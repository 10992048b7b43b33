import { join } from 'node:path';
import { setImmediate as handlePendingEvents } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { LabelledProducts } from '../borrow/labelledProducts';
import { CatalogueWriter } from '../file/catalogueWriter';
import { readSource } from '../sources/readSource';
import { isProductRow, type MenuRow, type ProductRow, type GenericRow } from '../sources/sourceRow';
import { finishProduct } from './finishProduct';
import { GenericFoods } from './genericFoods';
import { menuFoods } from './menuFoods';
import { mergeProduct } from './mergeProduct';
import { PackWords } from './packWords';
import { productKeys } from './productKeys';
import { Staging } from './staging';
import { counted, Tally } from './tally';

const ROWS_PER_REPORT = 200_000;
const PRODUCTS_BETWEEN_EVENTS = 2000;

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
    let rows = 0;
    await this.staging.allOrNone(() =>
      readSource(name, path, (row) => {
        if (!row) tally.add('notAFood');
        else if (isProductRow(row)) this.takeProduct(row, tally);
        else otherRows.push(row);
        if (++rows % ROWS_PER_REPORT === 0) this.report(`  ${counted(rows)} rows so far`);
      }),
    );
    this.tally.addAll(tally);
    for (const row of otherRows) this.take(row);
    this.report(`  ${counted(rows)} rows in all`);
  }

  private takeProduct(row: ProductRow, tally: Tally): void {
    this.packWords.addProduct(row);
    for (const key of productKeys(row, tally)) {
      this.staging.add(key, row);
      this.labelled.add(key, row);
    }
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
    let products = 0;
    for (const [key, rows] of this.staging.byKey()) {
      const product = mergeProduct(key, rows, this.packWords, tally);
      const food = product && finishProduct(product, labelled, this.generics, tally);
      if (food) writer.add(food);
      if (++products % ROWS_PER_REPORT === 0) this.report(`  ${counted(products)} so far`);
      // Lets a builder notice that its server has gone.
      if (products % PRODUCTS_BETWEEN_EVENTS === 0) await handlePendingEvents();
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
