import { join } from 'node:path';
import { expect, test } from 'vitest';
import { BATCH, mergeProducts, readRows } from '../build/jobs';
import { mergeProduct } from '../build/mergeProduct';
import { packProduct, packRow, unpackProduct, unpackRow } from '../build/packing';
import { PackWords } from '../build/packWords';
import { Staging } from '../build/staging';
import { Tally } from '../build/tally';
import { inSecondThread, inThisThread } from '../secondThread';
import { readSource } from '../sources/readSource';
import { brandedFood, temporaryFolders, usdaZip, written } from './support/sourceFiles';

const newFolder = temporaryFolders();

async function gathered(batches) {
  const all = [];
  for await (const batch of batches) all.push(batch);
  return all;
}

test('a second thread reads and merges the same products in the same order', async () => {
  const folder = newFolder();
  const foods = Array.from({ length: 5 * BATCH + 1 }, (_, at) =>
    brandedFood(String(at), 'ACME, SESAME CRACKERS', at ? '' : 'Acme Inc.', [at % 1000, 9, 60, 20]),
  );
  const [staging, packWords] = [new Staging(join(folder, 'staging.sqlite')), new PackWords()];
  const file = { name: 'a.zip', path: written(folder, 'a.zip', usdaZip('BrandedFoods', foods)) };
  const read = await gathered(inSecondThread(readRows, file));
  expect(read).toEqual(await gathered(inThisThread(readRows, file)));
  for (const json of read.flatMap((batch) => batch.products)) {
    const row = unpackRow(JSON.parse(json));
    packWords.addProduct(row);
    staging.add(row.code, json);
  }
  const order = { stagingPath: staging.finish().path, packWords };

  const batches = await gathered(inSecondThread(mergeProducts, order));
  const products = batches.flatMap((batch) => batch.products);
  expect(products).toHaveLength(foods.length);
  expect(unpackProduct(products[1]).food).toMatchObject({
    name: 'Sesame Crackers',
    brand: 'Acme',
  });
  expect(batches).toEqual(await gathered(inThisThread(mergeProducts, order)));
});

test('packing loses nothing of a row or a product', async () => {
  const food = brandedFood('044000032029', 'COOKIES, 10 OZ BAG', 'Acme', [480, 5, 70, 20]);
  const label = { servingSize: 34, householdServingFullText: '3 cookies' };
  const path = written(newFolder(), 'a.zip', usdaZip('BrandedFoods', [{ ...food, ...label }]));
  const rows = [];
  await readSource('a.zip', path, (row) => rows.push(row));
  expect(unpackRow(packRow(rows[0]))).toEqual(rows[0]);

  const product = mergeProduct('00044000032029', rows, new PackWords(), new Tally());
  expect(product).toMatchObject({ food: { usual: { noun: 'cookie' } }, pack: { noun: 'bag' } });
  expect(unpackProduct(packProduct(product))).toEqual(product);
});

test('a failure in the second thread fails its job', async () => {
  const order = { stagingPath: join(newFolder(), 'lost.sqlite'), packWords: new PackWords() };
  await expect(gathered(inSecondThread(mergeProducts, order))).rejects.toThrow(
    'unable to open database file',
  );
  const file = { name: 'a.jsonl', path: written(newFolder(), 'a.jsonl', '{"code": ') };
  await expect(gathered(inSecondThread(readRows, file))).rejects.toThrow('it is cut short');
});
