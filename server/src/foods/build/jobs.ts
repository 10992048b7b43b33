import { readSource } from '../sources/readSource';
import { isProductRow, type GenericRow, type MenuRow, type SourceRow } from '../sources/sourceRow';
import { mergeProduct } from './mergeProduct';
import { packProduct, packRow, type PackedProduct } from './packing';
import { PackWords } from './packWords';
import { stagedByKey } from './staging';
import { Tally } from './tally';

/** Each step takes a whole batch in turn, so that its code and tables stay in the CPU's cache. */
export const BATCH = 500;

/** A part of the build that another thread can do, since its order and batches are plain data. */
export type Job<Order, Batch> = (order: Order, send: (batch: Batch) => void) => Promise<void>;

interface ReadBatch {
  /** How many were read, whether they are foods or not. */
  rows: number;
  /** Each is the JSON of a packed row. */
  products: string[];
  otherRows: (GenericRow | MenuRow)[];
}

function sorted(rows: (SourceRow | null)[]): ReadBatch {
  const batch: ReadBatch = { rows: rows.length, products: [], otherRows: [] };
  for (const row of rows) {
    if (row && isProductRow(row)) batch.products.push(JSON.stringify(packRow(row)));
    else if (row) batch.otherRows.push(row);
  }
  return batch;
}

export const readRows: Job<{ name: string; path: string }, ReadBatch> = async (file, send) => {
  const rows: (SourceRow | null)[] = [];
  await readSource(file.name, file.path, (row) => {
    if (rows.push(row) === BATCH) send(sorted(rows.splice(0)));
  });
  if (rows.length > 0) send(sorted(rows));
};

interface MergeOrder {
  stagingPath: string;
  packWords: PackWords;
}

interface MergedBatch {
  /** One for each key, or nothing where its rows make no food. */
  products: (PackedProduct | void)[];
  tally: Tally;
}

export const mergeProducts: Job<MergeOrder, MergedBatch> = async (order, send) => {
  // An object reaches another thread without its methods.
  const packWords = Object.assign(new PackWords(), order.packWords);
  for (const groups of stagedByKey(order.stagingPath, BATCH)) {
    const tally = new Tally();
    const products = groups.map(([key, rows]) => mergeProduct(key, rows, packWords, tally));
    send({ products: products.map((product) => product && packProduct(product)), tally });
  }
};
