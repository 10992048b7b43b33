import { basename, join } from 'node:path';
import { Readable } from 'node:stream';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { realData } from '../../../../scripts/sampleData';
import { replaceCatalogue } from '../catalogue';
import { locateSources } from '../sources/locate';
import { readSource } from '../sources/readSource';
import { readUsda } from '../sources/usda';
import {
  brandedFood,
  gzippedLines,
  jsonLines,
  menuCsv,
  openFood,
  temporaryFolders,
  usdaZip,
  workbook,
  written,
} from './support/sourceFiles';

const newFolder = temporaryFolders();
const FOODS = Array.from({ length: 300 }, (_, at) =>
  brandedFood(String(at), `Crème "${at}" }],`, 'Maker', [at, 1, 2, 3], '30 g 1 bar'),
);
const RECORDS = FOODS.map((_, at) => openFood(String(at * 7919), `Food ${at}`, [1, 2, at]));

async function rowsOf(source) {
  const rows = [];
  for (const { name, location } of locateSources([source]))
    await readSource(name, location, (row) => rows.push(row));
  return rows;
}
const rowsIn = (name, content) => rowsOf(written(newFolder(), name, content));

describe("USDA's files", () => {
  it('gives every food once, wherever the chunks end', async () => {
    const foods = FOODS.slice(0, 12);
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.integer({ min: 1, max: 900 }), { minLength: 1 }),
        fc.nat(2),
        async (sizes, indent) => {
          const bytes = Buffer.from(
            JSON.stringify({ BrandedFoods: [...foods, null] }, null, indent),
          );
          const chunks = [];
          for (let at = 0; at < bytes.length; at += chunks.at(-1).length) {
            chunks.push(bytes.subarray(at, at + sizes[chunks.length % sizes.length]));
          }
          const rows = [];
          await readUsda(Readable.from(chunks), (row) => rows.push(row));
          expect(rows.map((row) => [row.name, row.figures.fat, row.servingText])).toEqual(
            foods.map((food) => [food.description, 3, '1 bar']),
          );
        },
      ),
      { seed: 2, numRuns: 300 },
    );
  });

  it('refuses a file that is cut at any byte', async () => {
    const bytes = Buffer.from(JSON.stringify({ BrandedFoods: FOODS.slice(0, 2) }));
    for (let end = 0; end < bytes.length; end++) {
      await expect(readUsda(Readable.from([bytes.subarray(0, end)]), () => {})).rejects.toThrow(
        'cut short',
      );
    }
  });

  it('hands foods on as they arrive, holding few back', async () => {
    let taken = 0;
    async function* slowly() {
      yield Buffer.from('{"BrandedFoods":[');
      for (const [at, food] of FOODS.entries()) {
        yield Buffer.from(`${JSON.stringify(food)},`.slice(0, 100));
        yield Buffer.from(`${JSON.stringify(food)},`.slice(100));
        expect(taken).toBeGreaterThan(at - 3);
      }
      yield Buffer.from('null]}');
    }
    await readUsda(slowly(), () => taken++);
    expect(taken).toBe(FOODS.length);
  });

  it('falls back on the other ids for energy and sugar, and reads the name on the pack', async () => {
    const foodNutrients = [
      { nutrient: { id: 2047 }, amount: 90 },
      { nutrient: { id: 1063 }, amount: 4 },
      { nutrient: { id: 1003 } },
    ];
    const [row] = await rowsIn(
      'a.zip',
      usdaZip('BrandedFoods', [{ ...FOODS[0], foodNutrients, brandName: 'ZINGOS' }]),
    );
    expect(row).toMatchObject({ brand: 'ZINGOS', figures: { kcal: 90, sugar: 4, protein: null } });
  });
});

describe("Open Food Facts' export", () => {
  const rowOf = async (fields) =>
    (await rowsIn('a.jsonl', jsonLines([{ code: '1', product_name: 'Tea', ...fields }])))[0];

  it('turns kJ into kcal and salt into mg of sodium', async () => {
    const { figures } = await rowOf({ nutriments: { energy_100g: 176, salt_100g: '1' } });
    expect(figures.kcal).toBeCloseTo(42.1, 1);
    expect(figures.sodium).toBe(400);
  });

  it('scales figures that are only per serving', async () => {
    const row = await rowOf({ serving_quantity: '25', nutriments: { 'energy-kcal_serving': 100 } });
    expect(row.figures.kcal).toBe(400);
  });

  it('reads the newer layout', async () => {
    const nutrients = { 'energy-kcal': { value: 42 }, sodium: { value: 0.01 } };
    const row = await rowOf({
      brands: 'Leaf, Big Co',
      nutrition: { aggregated_set: { per: '100ml', nutrients } },
    });
    expect(row).toMatchObject({
      brand: 'Leaf',
      unit: 'ml',
      figures: { kcal: 42, sodium: 10, fat: null },
    });
  });

  it('passes over a broken line, a byte order mark and Windows line ends', async () => {
    const text = `\uFEFF${jsonLines([RECORDS[0]])}{"code": \n\n${jsonLines([RECORDS[1]])}`;
    const rows = await rowsIn('a.jsonl', text.replaceAll('\n', '\r\n'));
    expect(rows.map((row) => row?.name)).toEqual(['Food 0', undefined, 'Food 1']);
  });

  it.skipIf(!realData('food-samples'))("reads a sample of today's export", async () => {
    const rows = await rowsOf(realData('food-samples'));
    expect(rows).toHaveLength(100);
    expect(rows.filter((row) => row.name && row.figures.kcal !== null).length).toBeGreaterThan(85);
  });
});

describe('a source that cannot be read is named', () => {
  const half = (content) => content.slice(0, content.length / 2 + 3);

  async function expectSkipped(path) {
    const lines = [];
    const options = { folder: newFolder(), sources: [path], report: (line) => lines.push(line) };
    await expect(replaceCatalogue(options)).rejects.toThrow(`Could not read ${basename(path)}`);
    expect(lines.at(-1)).toMatch(new RegExp(`^Skipped ${basename(path)}: \\S`));
  }

  it.each([
    ['cut.zip', half(usdaZip('BrandedFoods', FOODS))],
    ['cut.json', half(JSON.stringify({ BrandedFoods: FOODS }))],
    ['cut.jsonl', half(jsonLines(RECORDS))],
    ['cut.jsonl.gz', half(gzippedLines(RECORDS))],
    ['plain.jsonl.gz', jsonLines(RECORDS)],
    ['empty.jsonl', ''],
    ['empty.json', ''],
    ['other.jsonl', '{"level":"info"}\n'],
    ['other.zip', usdaZip('FoundationFoods', FOODS)],
    ['none.zip', usdaZip('BrandedFoods', [])],
    ['page.json', '<html>Not found</html>'],
    ['foods.csv', 'name,kcal'],
    ['cut.csv', menuCsv(['1,2018,"Patty Shack","Tower Bu'])],
    ['other.xlsx', workbook({ Budget: [['Rent', 900]] })],
    ['page.xlsx', '<html>Not found</html>'],
    ['notes.txt', 'hello'],
  ])('%s', (name, content) => expectSkipped(written(newFolder(), name, content)));

  it('a path with nothing there, or a folder with no source in it', async () => {
    await expectSkipped(join(newFolder(), 'gone.zip'));
    await expectSkipped(newFolder());
  });
});
