import { join } from 'node:path';
import { foodSchema } from '@tracker/core/food/food';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { replaceCatalogue } from '../catalogue';
import { startFoodServer } from './support/foodServer';
import { writeSmallSources } from './support/smallCatalogue';
import { temporaryFolders } from './support/sourceFiles';

const newFolder = temporaryFolders();
let server;

beforeAll(async () => {
  const DATA_DIR = newFolder();
  const sources = [writeSmallSources(newFolder())];
  await replaceCatalogue({ folder: join(DATA_DIR, 'catalogue'), sources, report: () => {} });
  server = await startFoodServer(DATA_DIR);
});
afterAll(() => server.close());

const lookUp = (code, query = '') =>
  server.get(`/foods/barcode/${encodeURIComponent(code)}${query}`);
const ask = (text, page = 1) =>
  server.get(`/foods/search?q=${encodeURIComponent(text)}&page=${page}`);
const search = async (text) => (await ask(text)).body.results;
const names = async (text) => (await search(text)).map(({ name }) => name);

describe('barcodes', () => {
  it.each([
    ['049000006346'],
    ['0049000006346'],
    ['00049000006346'],
    ['04963406'],
    ['0 49000 00634 6'],
    ['049000006346', '?type=ean13'],
  ])('finds one can of cola for %s %s', async (code, query) => {
    const { body, headers } = await lookUp(code, query);
    expect(body).toMatchObject({
      id: 'f_00049000006346',
      name: 'Coca-Cola',
      barcode: '049000006346',
      servingLabel: '1 can (355 ml)',
      servingUnit: 'ml',
      kcal: 138.45,
      fiber: null,
      source: 'usda-branded',
    });
    expect(headers['cache-control']).toContain('public');
  });

  it('lets the scanner decide between UPC-E and EAN-8, and lists both when typed', async () => {
    expect((await lookUp('01234565', '?type=upc_e')).body.name).toBe('Mint Gum');
    expect((await lookUp('01234565', '?type=ean8')).body.name).toBe('Ginger Biscuits');
    expect(await names('01234565')).toEqual(['Mint Gum', 'Ginger Biscuits']);
  });

  it('looks up digits in the search box', async () => {
    expect(await names('041196133066')).toEqual(['Lentil Soup']);
  });

  it('marks calories that come from the macros as estimated', async () => {
    const { body } = await lookUp('3017620422003');
    expect(body).toMatchObject({ name: 'Nutella', servingLabel: '100 g', kcalEstimated: true });
    expect(body.kcal).toBeCloseTo(539, 0);
  });

  it('prefers a right row to a newer one that holds one serving as if per 100 g', async () => {
    const { body } = await lookUp('034500151290');
    expect(body.servingLabel).toBe('1 tbsp (14 g)');
    expect(body.kcal).toBeCloseTo(100, 0);
  });

  it('knows a merged product by the name of each of its rows', async () => {
    const { body } = await lookUp('044000032029');
    expect(await search('oreo')).toEqual([body]);
    expect(await search('chocolate sandwich cookies')).toContainEqual(body);
  });

  it.each([
    ['4006381333931', 404, 'unknown_barcode'],
    ['2406024003177', 404, 'shop_label'],
    ['4311501062448', 400, 'wrong_check_digit'],
    ['oreo', 400, 'invalid_barcode'],
  ])('refuses %s with an uncached %i %s', async (code, status, reason) => {
    expect(await lookUp(code)).toMatchObject({
      status,
      body: { error: { code: reason } },
      headers: { 'cache-control': 'no-store' },
    });
  });

  it('finds an EAN-8 that starts with 2', async () => {
    expect((await lookUp('20123451')).body.name).toBe('Rye Crispbread');
  });
});

describe('search', () => {
  it.each([
    ['peach', 'Peach'],
    ['chicken breast', 'Chicken breast, cooked'],
    ['white bread', 'White bread'],
    ['persimmons', 'Persimmons'],
    ['breast chicken', 'Chicken breast, cooked'],
    ['bananna', 'Banana'],
    ['vhicken brest', 'Chicken breast, cooked'],
    ['flower tortilla', 'Flour tortilla'],
    ['strawberri', 'Strawberries'],
    ['brocol', 'Broccoli'],
    ['kail', 'Kale'],
    ['choc chip cook', 'Chocolate chip cookie'],
    ['water melon', 'Watermelon'],
    ['peanutbutter', 'Peanut butter'],
    ['aubergine', 'Eggplant'],
    ['prawns', 'Shrimp, cooked'],
    ['large ripe banana', 'Banana'],
    ['peach pie qqq', 'Peach pie'],
    ['chocolate milk', 'Chocolate milk'],
    ['milk chocolate', 'Milk chocolate'],
    ['2% milk', '2% milk'],
    ['penne', 'Penne, cooked'],
    ['basmati rice', 'Basmati rice, cooked'],
    ['rice', 'White rice, cooked'],
    ['merlot', 'Merlot'],
    ['flat white', 'Flat white'],
  ])('puts the plain food first for %j', async (text, name) => {
    expect((await search(text))[0]).toMatchObject({ name, brand: null });
  });

  it.each([
    ['bakers white bread', 'White Bread', 'Bakers'],
    ['hillcrest cheese spread', 'Aged Cheese Spread', 'Hillcrest'],
    ['7up', '7UP', 'Seven Up'],
    ['7 up', '7UP', 'Seven Up'],
    ['5 hour energy', '5-Hour Energy', 'Shots'],
  ])('puts the product first for %j', async (text, name, brand) => {
    expect((await search(text))[0]).toMatchObject({ name, brand });
  });

  it("gives a bare brand's usual product, with its label's serving", async () => {
    const [first] = await search('zingos');
    expect(first.name).toMatch(/Corn Chips$/);
    expect(first.portions).toEqual([
      { label: '12 chips (28 g)', amount: 28, kind: 'whole' },
      { label: '1 chip (2.3 g)', amount: 2.3, kind: 'whole' },
    ]);
  });

  it('ignores accents and case', async () => {
    const results = await search('creme');
    expect(results[0].name).toBe('Crème brûlée');
    expect(await search('crème')).toEqual(results);
    expect(await search('CRÈME')).toEqual(results);
  });

  it('shows a food once, however many rows name it', async () => {
    expect(await names('persimmon')).toEqual(['Persimmons', 'Persimmon pie']);
  });

  it('measures a drink in ml', async () => {
    expect((await search('kefir'))[0]).toMatchObject({ servingLabel: '1 cup (240 ml)', kcal: 124 });
  });

  it('pages without skipping or repeating', async () => {
    const pages = await Promise.all(
      [1, 2, 3, 4, 5].map(async (page) => (await ask('pralines', page)).body),
    );
    expect(pages.map(({ results }) => results.length)).toEqual([20, 20, 20, 10, 0]);
    expect(pages.map(({ more }) => more)).toEqual([true, true, true, false, false]);
    expect(new Set(pages.flatMap(({ results }) => results.map(({ brand }) => brand))).size).toBe(
      70,
    );
  });

  it.each(['"', '*', '%', '🍕', '   ', '', 'qwxzk'])('finds nothing for %j', async (text) => {
    expect(await ask(text)).toMatchObject({ status: 200, body: { results: [], more: false } });
  });

  it('treats operators and names of built-ins as text', async () => {
    expect(await names('mac AND cheese')).toContain('Mac and cheese');
    for (const text of ['AND', 'NEAR(', 'constructor', '__proto__', "'; DROP TABLE foods"]) {
      expect((await ask(text)).status).toBe(200);
    }
  });

  it('refuses a query over 200 characters, or none', async () => {
    expect((await ask('a'.repeat(200))).status).toBe(200);
    expect((await ask('a'.repeat(201))).body.error.message).toContain('200 characters');
    expect((await server.get('/foods/search')).status).toBe(400);
  });

  it('answers any text with distinct foods that the phone can save', async () => {
    const word = fc.oneof(
      fc.constantFrom('milk', 'pb', 'and', 'large', 'percent', '2', 'chiken', 'icecream', 'ch'),
      fc.stringMatching(/^[a-z]{1,30}$/),
      fc.string({ unit: 'grapheme', maxLength: 4 }),
    );
    const texts = fc.array(word, { maxLength: 20 }).map((words) => words.join(' '));
    await fc.assert(
      fc.asyncProperty(
        texts.filter(({ length }) => length <= 200),
        async (text) => {
          const results = await search(text);
          results.forEach((food) => foodSchema.parse(food));
          expect(new Set(results.map(({ id }) => id)).size).toBe(results.length);
        },
      ),
      { seed: 7, numRuns: 600 },
    );
  });
});
