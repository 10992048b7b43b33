import { join } from 'node:path';
import { expect, test } from 'vitest';
import { BATCH, mergedBatches } from '../build/mergedBatches';
import { PackWords } from '../build/packWords';
import { Staging } from '../build/staging';
import { mergedInThread } from '../mergeThread';
import { readSource } from '../sources/readSource';
import { brandedFood, temporaryFolders, usdaZip, written } from './support/sourceFiles';

const newFolder = temporaryFolders();

async function gathered(batches) {
  const all = [];
  for await (const batch of batches) all.push(batch);
  return all;
}

test('a second thread merges the same products in the same order', async () => {
  const folder = newFolder();
  const foods = Array.from({ length: 5 * BATCH + 1 }, (_, at) =>
    brandedFood(String(at), 'ACME, SESAME CRACKERS', at ? '' : 'Acme Inc.', [at % 1000, 9, 60, 20]),
  );
  const [staging, packWords] = [new Staging(join(folder, 'staging.sqlite')), new PackWords()];
  await readSource('a.zip', written(folder, 'a.zip', usdaZip('BrandedFoods', foods)), (row) => {
    packWords.addProduct(row);
    staging.add(row.code, row);
  });
  const order = { stagingPath: staging.finish().path, packWords };

  const batches = await gathered(mergedInThread(order));
  const products = batches.flatMap((batch) => batch.products);
  expect(products).toHaveLength(foods.length);
  expect(products[1].food).toMatchObject({ name: 'Sesame Crackers', brand: 'Acme' });
  expect(batches).toEqual([...mergedBatches(order)]);
});

test('a failure in the second thread fails the merge', async () => {
  const order = { stagingPath: join(newFolder(), 'lost.sqlite'), packWords: new PackWords() };
  await expect(gathered(mergedInThread(order))).rejects.toThrow('unable to open database file');
});
