import { join } from 'node:path';
import { setImmediate as handlePendingEvents } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { Lenders } from '../borrow/lenders';
import { CatalogueWriter } from '../file/catalogueWriter';
import type { SourceFile } from '../sources/locate';
import { readSource } from '../sources/readSource';
import { isProductRow, type MenuRow, type ProductRow, type SourceRow } from '../sources/sourceRow';
import { finishProduct, lendServing } from './finishProduct';
import { GenericFoods } from './genericFoods';
import { menuFoods } from './menuFoods';
import { mergeProduct } from './mergeProduct';
import { PackWords } from './packWords';
import { productKeys } from './productKeys';
import { Staging } from './staging';
import { counted, Tally } from './tally';

const ROWS_PER_REPORT = 200_000;
const PRODUCTS_BETWEEN_EVENTS = 2000;
const PRODUCTS_READ_PER_TERM = 32;

export type Report = (line: string) => void;

class Build {
  readonly tally = new Tally();
  private readonly packWords = new PackWords();
  private readonly generics = new GenericFoods(this.tally);
  private readonly menuRows: MenuRow[] = [];

  constructor(
    private readonly staging: Staging,
    private readonly report: Report,
  ) {}

  async read(file: SourceFile, scratch: string): Promise<void> {
    this.report(`${typeof file.location === 'string' ? 'Reading' : 'Downloading'} ${file.name}`);
    let rows = 0;
    await readSource(file, scratch, (row) => {
      this.take(row);
      if (++rows % ROWS_PER_REPORT === 0) this.report(`  ${counted(rows)} rows so far`);
    });
    this.report(`  ${counted(rows)} rows in all`);
  }

  private take(row: SourceRow | null): void {
    if (!row) return this.tally.add('notAFood');
    if (isProductRow(row)) {
      this.packWords.addProduct(row);
      for (const key of productKeys(row, this.tally)) this.staging.add(key, row);
      return;
    }
    if (row.source === 'menustat') return void this.menuRows.push(row);
    const food = this.generics.add(row);
    if (food?.generic) this.packWords.addFoodName(food.name.replace(/\(.*/, ''));
  }

  private async eachProduct(
    which: 'all' | 'served',
    use: (key: string, rows: ProductRow[]) => void,
  ) {
    let products = 0;
    for (const [key, rows] of this.staging.byKey(which)) {
      use(key, rows);
      if (++products % ROWS_PER_REPORT === 0) this.report(`  ${counted(products)} so far`);
      // Lets a builder notice that its server has gone.
      if (products % PRODUCTS_BETWEEN_EVENTS === 0) await handlePendingEvents();
    }
  }

  async write(writer: CatalogueWriter): Promise<void> {
    const { tally } = this;
    this.report('Learning servings from labels');
    const labelled = new Lenders(PRODUCTS_READ_PER_TERM);
    await this.eachProduct('served', (_key, rows) => lendServing(rows, labelled));

    for (const food of this.generics.finish(labelled)) writer.add(food);
    for (const food of menuFoods(this.menuRows, tally)) writer.add(food);

    this.report('Merging products');
    const lenders = { labelled, generic: this.generics.lenders };
    await this.eachProduct('all', (key, rows) => {
      const product = mergeProduct(key, rows, this.packWords, tally);
      const food = product && finishProduct(product, lenders, tally);
      if (food) writer.add(food);
    });
  }
}

/** Builds a catalogue file from `files` inside the empty folder `scratch`, and gives its path. */
export async function buildCatalogue(
  files: SourceFile[],
  scratch: string,
  report: Report,
): Promise<string> {
  const path = join(scratch, 'catalogue.sqlite');
  const staging = new Staging(join(scratch, 'staging.sqlite'));
  const db = new Database(path);
  try {
    const build = new Build(staging, report);
    for (const file of files) await build.read(file, scratch);
    const writer = new CatalogueWriter(db);
    await build.write(writer);
    report('Indexing');
    const { foods, listed } = writer.finish();
    report(`Kept ${counted(foods)} foods; search shows ${counted(listed)} and hides look-alikes.`);
    build.tally.lines().forEach((line) => report(line));
    return path;
  } finally {
    staging.close();
    db.close();
  }
}
