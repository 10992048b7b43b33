import { mergeProduct, type Product } from './mergeProduct';
import type { PackWords } from './packWords';
import { stagedByKey } from './staging';
import { Tally } from './tally';

/** Each step takes a whole batch in turn, so that its code and tables stay in the CPU's cache. */
export const BATCH = 500;

export interface MergeOrder {
  stagingPath: string;
  packWords: PackWords;
}

export interface MergedBatch {
  /** One for each key, or nothing where its rows make no food. */
  products: (Product | void)[];
  tally: Tally;
}

export function* mergedBatches({ stagingPath, packWords }: MergeOrder): Generator<MergedBatch> {
  for (const groups of stagedByKey(stagingPath, BATCH)) {
    const tally = new Tally();
    const products = groups.map(([key, rows]) => mergeProduct(key, rows, packWords, tally));
    yield { products, tally };
  }
}
