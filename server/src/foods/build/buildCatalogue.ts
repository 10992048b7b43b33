import { join } from 'node:path';
import { setImmediate as breathe } from 'node:timers/promises';
import Database from 'better-sqlite3';
import type { CatalogueFood } from '../catalogueFood';
import { CatalogueWriter } from '../file/catalogueWriter';
import type { SourceFile } from '../sources/locate';
import { readSource } from '../sources/readSource';
import { isProductRow, type SourceRow } from '../sources/sourceRow';
import { starterFoods } from '../starter/starterFoods';
import { genericFood } from './genericFood';
import { mergeProduct } from './mergeProduct';
import { PackWords } from './packWords';
import { productKeys } from './productKeys';
import { Staging } from './staging';
import { counted, Tally } from './tally';

const ROWS_PER_REPORT = 200_000;
const FOODS_PER_BREATH = 2000;

export type Report = (line: string) => void;

class Build {
  readonly tally = new Tally();
  private readonly packWords = new PackWords();
  private readonly generics = new Map<string, CatalogueFood>();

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
    const food = genericFood(row, this.tally);
    if (!food) return;
    this.generics.set(food.key, food);
    if (food.generic) this.packWords.addFoodName(food.name.replace(/\(.*/, ''));
  }

  async write(writer: CatalogueWriter): Promise<void> {
    const starters = starterFoods();
    for (const food of starters) {
      const twin = this.generics.get(food.reference);
      writer.add({ ...food, otherNames: twin?.otherNames ?? [], relatedNames: twin?.relatedNames });
    }
    const standIns = new Set(starters.map(({ reference }) => reference));
    for (const food of this.generics.values()) if (!standIns.has(food.key)) writer.add(food);

    this.report('Merging products');
    let products = 0;
    for (const [key, rows] of this.staging.byKey()) {
      const food = mergeProduct(key, rows, this.packWords, this.tally);
      if (food) writer.add(food);
      if (++products % ROWS_PER_REPORT === 0) this.report(`  ${counted(products)} so far`);
      // Lets a builder notice that its server has gone.
      if (products % FOODS_PER_BREATH === 0) await breathe();
    }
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
