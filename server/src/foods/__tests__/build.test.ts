import { foodSchema } from '@tracker/core/food/food';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { catalogueBuilder } from './support/builtFoods';
import { brandedFood, openFood, surveyFood, withCheckDigit } from './support/sourceFiles';

const built = catalogueBuilder();
const CODE = withCheckDigit(88800000001);
const OTHER_CODE = withCheckDigit(88800000002);

it('reports what it kept, merged and dropped, and why', async () => {
  const { foods, report } = await built({
    branded: [
      brandedFood(CODE, 'OAT BAR', 'Maker', [400, 8, 65, 12], '40 g 1 bar'),
      brandedFood(`00${CODE}`, 'OAT BAR', 'Maker', [400, 8, 65, 12], '40 g 1 bar'),
      ...[
        [950, 0, 0, 100],
        [500, 60, 60, 0],
        [100, -1, 20, 0],
        [100, 0, 10, 0, 0, 25],
      ].map((figures) => brandedFood(OTHER_CODE, 'IMPOSSIBLE', 'Maker', figures)),
      { description: 'no nutrients' },
    ],
    open: [
      openFood('4311501062448', 'Wrong check digit', [1, 1, 1]),
      openFood('2406024003177', 'Shop label', [1, 1, 1]),
      openFood('4006381333931', 'No fat given', [1, 1]),
      openFood('3017620422003', ' ', [1, 1, 1]),
    ],
  });
  expect(foods.map(({ name }) => name)).toEqual(['Oat Bar']);
  for (const line of [
    '1 merged',
    '4 dropped: impossible',
    '1 dropped: not laid out',
    '1 dropped: not a valid barcode',
    "1 dropped: a shop's",
    '1 dropped: no calories',
    '1 dropped: no name',
  ]) {
    expect(report).toContain(line);
  }
});

it("corrects one serving's figures given as per 100, with no other row to go by", async () => {
  const { foods, report } = await built({
    branded: [
      brandedFood(CODE, 'Cheddar', '', [110, 7, 0, 9, 0, 0, 180], '28 g'),
      brandedFood(OTHER_CODE, 'Gouda', '', [357, 25, 0, 28.6, 0, 0, 821], '28 g'),
    ],
  });
  expect(foods.map(({ kcal }) => Math.round(kcal))).toEqual([110, 100]);
  expect(report).toContain("1 held one serving's figures");
});

it('keeps the label, fills its gaps, and takes the brand that another row shows', async () => {
  const { foods } = await built({
    branded: [
      brandedFood(CODE, 'SESAME CRACKERS', 'Holding Corp', [500, 14, 64, 21], '20 g', {
        publicationDate: '5/1/2024',
      }),
      brandedFood(CODE, 'SESAME CRACKERS', 'Holding Corp', [490, 14, 62, 21, 5], '20 g 4 CRACKERS'),
    ],
    open: [openFood(`0${CODE}`, 'Brittany, Sesame Crackers', [14, 57, 21])],
  });
  expect(foods).toMatchObject([
    {
      name: 'Sesame Crackers',
      brand: 'Brittany',
      servingLabel: '4 crackers (20 g)',
      kcal: 100,
      fiber: 1,
      kcalEstimated: false,
    },
  ]);
});

it('counts fiber towards estimated calories only outside North America', async () => {
  const nutriments = { proteins_100g: 10, carbohydrates_100g: 50, fat_100g: 0, fiber_100g: 10 };
  const open = [CODE, '4006381333931'].map((code) => openFood(code, 'Bran', [], { nutriments }));
  expect((await built({ open })).foods.map(({ kcal }) => kcal)).toEqual([240, 260]);
});

it('adds a missing check digit, and keeps products that share a wrong code apart', async () => {
  const { foods } = await built({
    branded: [
      brandedFood(CODE.slice(0, -1), 'RELISH', 'Maker', [130, 0, 33, 0]),
      brandedFood('00000000000000', 'MILK', 'Maker', [60, 3, 5, 3]),
      brandedFood('00000000000000', 'JAM', 'Maker', [260, 0, 65, 0]),
    ],
  });
  expect(Object.fromEntries(foods.map(({ name, barcode }) => [name, barcode]))).toEqual({
    Relish: CODE,
    Milk: null,
    Jam: null,
  });
});

it('gives a food the same id whatever else is in the sources', async () => {
  const survey = [surveyFood('63', 'Quince', [57, 0, 15, 0])];
  const branded = [brandedFood(CODE, 'OAT BAR', 'Maker', [400, 8, 65, 12])];
  const before = await built({ survey, branded });
  const after = await built({
    survey: [surveyFood('12', 'Medlar', [45, 0, 11, 0]), ...survey],
    branded: [brandedFood('049000006346', 'COLA', 'Maker', [39, 0, 11, 0]), ...branded],
  });
  expect(after.foods).toEqual(expect.arrayContaining(before.foods));
});

it('makes only foods that the phone can save, whatever the sources hold', async () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
    fc.string(),
    fc.constantFrom(
      '1 ONZ',
      '999999 pieces',
      'Inc.',
      '12 OZ',
      '&#0;&#xD800;',
      'ß'.repeat(400),
      '\uD800',
    ),
  );
  const amount = fc.oneof(
    { weight: 8, arbitrary: fc.double({ min: 0, max: 35, noNaN: true }) },
    { weight: 1, arbitrary: fc.oneof(fc.double(), fc.jsonValue()) },
  );
  const figures = fc.array(amount, { minLength: 7, maxLength: 7 });
  const code = fc.oneof(
    fc.integer({ min: 88800000000, max: 88800000400 }).map(withCheckDigit),
    text,
  );
  const serving = fc.oneof(amount, fc.constantFrom(0.04, 0.1, 5000, 5000.4, 1e9));
  const some = (arbitrary) =>
    fc.sample(fc.oneof({ weight: 20, arbitrary }, { weight: 1, arbitrary: fc.jsonValue() }), {
      seed: 11,
      numRuns: 1500,
    });

  const { foods } = await built({
    branded: some(
      fc
        .tuple(code, text, text, figures, serving, text)
        .map(([gtin, name, owner, values, servingSize, householdServingFullText]) =>
          brandedFood(gtin, name, owner, values, '', { servingSize, householdServingFullText }),
        ),
    ),
    open: some(
      fc
        .tuple(code, text, figures, serving, text, text)
        .map(([gtin, name, values, serving_quantity, serving_size, brands]) =>
          openFood(gtin, name, values, { serving_quantity, serving_size, brands }),
        ),
    ),
    menu: fc
      .sample(
        fc.tuple(text, text, serving, fc.constantFrom('g', 'oz', 'fl oz', ''), text, figures),
        { seed: 11, numRuns: 300 },
      )
      .map(([chain, name, size, unit, household, values], at) =>
        [
          at,
          2018,
          chain,
          name,
          at % 2 ? 'Beverages' : '',
          size,
          unit,
          household,
          ...values.slice(0, 5),
        ]
          .map(
            (cell) => `"${(typeof cell === 'object' ? '' : String(cell)).replaceAll('"', '""')}"`,
          )
          .join(),
      ),
    survey: some(
      fc
        .tuple(code, text, figures, text, serving, serving)
        .map(([foodCode, name, values, label, grams, usual]) =>
          surveyFood(foodCode, name, values, {
            [`1 ${label}`]: grams,
            'Quantity not specified': usual,
          }),
        ),
    ),
  });
  expect(foods.length).toBeGreaterThan(300);
  for (const food of foods) {
    foodSchema.parse(food);
    expect(food.id.length).toBeLessThanOrEqual(64);
  }
});
