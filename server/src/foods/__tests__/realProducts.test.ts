import { hash } from 'node:crypto';
import { createReadStream, existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { createGunzip } from 'node:zlib';
import { readBarcode } from '@tracker/core/food/barcode';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { openPromise } from 'yauzl';
import { realData } from '../../../../scripts/sampleData';
import { inCheckout } from '../../../../bench/support/paths';
import { replaceCatalogue, openCatalogue } from '../catalogue';
import { temporaryFolders, written } from './support/sourceFiles';

const data = realData('food-data');
const newFolder = temporaryFolders();

// The whole of the data takes over a minute to build, so only some products are taken, with
// the namesakes that they are checked against.
const WANTED =
  /"0*(?:4963406|41196133066|34500151290|44000032029|5449000000996)"|coca.cola|pepsi|sprite|nutella|hazelnut spread|cheerios|neutrogena|baconator|menu_item_id/i;

async function wantedLines(input) {
  const lines = [];
  const reader = createInterface({ input }).on(
    'line',
    (line) => WANTED.test(line) && lines.push(line),
  );
  await new Promise((resolve) => reader.once('close', resolve));
  return lines;
}

/** A folder of them, kept for the next run, since finding them means reading 600 MB. */
async function wantedRows() {
  const folder = inCheckout(`.cache/real-products-${hash('sha1', `${data} ${WANTED}`)}`);
  if (existsSync(join(folder, '.whole'))) return folder;
  mkdirSync(folder, { recursive: true });
  const zip = await openPromise(join(data, 'usda-branded-2026-04.zip'));
  for await (const entry of zip.eachEntry()) {
    const lines = await wantedLines(await zip.openReadStreamPromise(entry));
    written(folder, 'branded.json', `{"BrandedFoods":[${lines.join('')}null]}`);
  }
  const open = createReadStream(join(data, 'openfoodfacts-2019-06.jsonl.gz')).pipe(createGunzip());
  written(folder, 'open.jsonl', (await wantedLines(open)).join('\n'));
  const menus = await wantedLines(createReadStream(join(data, 'menustat-2018.csv')));
  written(folder, 'menus.csv', menus.join('\n'));
  written(folder, '.whole', '');
  return folder;
}

describe.skipIf(!data)("the publishers' own rows", () => {
  let catalogue;
  const lookUp = (code) => catalogue.reader.withBarcode(readBarcode(code).keys)[0];

  beforeAll(async () => {
    const [source, folder] = [await wantedRows(), newFolder()];
    await replaceCatalogue({
      folder,
      sources: [source, join(data, 'cofid-2021.xlsx')],
      report: () => {},
    });
    catalogue = openCatalogue({ folder, sources: [], report: () => {} });
  });
  afterAll(() => catalogue.close());

  it.each([
    ['04963406', /^Coca-Cola$/, '1 can (355 ml)', 138, false],
    ['041196133066', /Lentil Soup$/, '1 cup (245 g)', 130, false],
    ['3017620422003', /^Nutella$/, '2 tbsp (37 g)', 199, true],
    ['034500151290', /Butter/, '1 tbsp (14 g)', 100, false],
  ])('make the right food of %s', (code, name, servingLabel, kcal, kcalEstimated) => {
    expect(lookUp(code)).toMatchObject({
      name: expect.stringMatching(name),
      servingLabel,
      kcalEstimated,
    });
    expect(lookUp(code).kcal).toBeCloseTo(kcal, 0);
  });

  it.each(['012000001291', '5000112558234', '049000072792', '5449000000996'])(
    'give %s the figures of a soft drink',
    (code) => {
      const { kcal, sodium, servingAmount, servingUnit } = lookUp(code);
      expect(servingUnit).toBe('ml');
      expect((100 * kcal) / servingAmount).toSatisfy((per100) => per100 > 30 && per100 < 55);
      expect((100 * sodium) / servingAmount).toBeLessThan(50);
    },
  );

  it("give a cereal its main serving, and crumpets no cosmetics firm's name", () => {
    expect(lookUp('016000275287').servingAmount).toBeGreaterThan(25);
    expect(lookUp('086800300021')).toMatchObject({ name: 'Crumpets', brand: null });
  });

  it("give a helping of a British dish, and a chain's item whole", () => {
    const [korma] = catalogue.reader.search('chicken korma', 1).results;
    expect(korma).toMatchObject({
      source: 'cofid',
      servingAmount: expect.toSatisfy((grams) => grams >= 200),
    });
    const burger = catalogue.reader
      .search('baconator', 1)
      .results.find(({ name }) => name === 'Baconator');
    expect(burger).toMatchObject({
      brand: "Wendy's",
      kcal: 940,
      servingAmount: null,
      menuYear: 2018,
    });
  });

  it('make one food of a product, which any of its names finds', () => {
    expect(catalogue.reader.search('oreo', 1).results).toEqual([lookUp('044000032029')]);
  });
});
