import { expect, it } from 'vitest';
import { catalogueBuilder, portionsOf } from './support/builtFoods';
import { brandedFood, openFood, surveyFood, withCheckDigit } from './support/sourceFiles';

const built = catalogueBuilder();
const codeAt = (at) => withCheckDigit(88800000000 + at);
const per100 = (food, nutrient) => Math.round((food[nutrient] / food.servingAmount) * 100);

const volunteered = (at, name, [protein, carbs, fat, sugars_100g, salt_100g]) => {
  const row = openFood(codeAt(at), name, [protein, carbs, fat]);
  return { ...row, nutriments: { ...row.nutriments, sugars_100g, salt_100g } };
};
const SODAS = ['LIME', 'GRAPE', 'CHERRY', 'PEACH', 'PLUM'].map((flavor, at) =>
  brandedFood(
    codeAt(100 + at),
    `${flavor} FIZZO`,
    'Fizzo',
    [42, 0, 11, 0, 0, 11, 10],
    '355 ml 1 can',
  ),
);

it("repairs a soft drink that holds a bottle's figures, and ranks it last if that was a guess", async () => {
  const { named, report, open } = await built({
    branded: SODAS,
    open: [
      volunteered(1, 'Fizzo Lime 500ml', [0, 54, 0, 54, 0]),
      volunteered(2, 'Fizzo', [0, 69, 0, 69, 55]),
      volunteered(3, 'Fizzo gummies', [0, 80, 0, 60, 0]),
    ],
  });
  expect(named('Fizzo Lime')).toMatchObject({ servingLabel: '1 bottle (500 ml)', kcal: 216 });
  expect(named('Fizzo Lime')).not.toHaveProperty('doubtful');
  expect(named('Fizzo')).toMatchObject({ doubtful: true, servingUnit: 'ml' });
  expect(per100(named('Fizzo'), 'kcal')).toBe(42);
  expect(per100(named('Fizzo'), 'sodium')).toBeLessThan(20);
  expect(per100(named('Fizzo gummies'), 'kcal')).toBe(320);
  expect(open().search('fizzo', 1).results.at(-1).name).toBe('Fizzo');
  expect(report).toContain("2 held a whole bottle's figures");
});

it('repairs salt that is plainly in milligrams, drops other overfull rows, and spares seasonings', async () => {
  const { named, report } = await built({
    branded: [
      brandedFood(codeAt(9), 'RYE WAFERS', 'Maker', [400, 10, 70, 9, 5, 2, 600], '30 g 5 wafers'),
    ],
    open: [
      volunteered(1, 'Spelt wafers', [10, 70, 9, 2, 90]),
      volunteered(2, 'Zwurbel', [10, 70, 9, 2, 90]),
      volunteered(3, 'Smoked salt', [0, 0, 0, 0, 98]),
    ],
  });
  expect(per100(named('Spelt wafers'), 'sodium')).toBe(36);
  expect(named('Zwurbel')).toBeUndefined();
  expect(per100(named('Smoked salt'), 'sodium')).toBe(39_200);
  expect(report).toMatch(/1 gave milligrams of salt.*1 dropped: over 115 g/s);
});

it('doubts calories that the macros rule out', async () => {
  const { named } = await built({
    branded: [brandedFood(codeAt(1), 'PRALINES', 'Maker', [50, 5, 55, 29, 2, 50], '30 g 3 pieces')],
  });
  expect(named('Pralines').doubtful).toBe(true);
});

it("does not take a small child's serving for the main one", async () => {
  const figures = [370, 12, 74, 6];
  const { named } = await built({
    branded: [
      brandedFood(codeAt(1), 'Hoopos', 'Maker', figures, '20 g 3/4 cup (20g) (age 1-3 years)'),
      brandedFood(codeAt(2), 'Hoopos, Family Size', 'Maker', figures, '40 g 1.5 cup'),
    ],
  });
  expect(portionsOf(named('Hoopos'))[0]).toBe('1 1/2 cups (40 g) volume');
});

it('shows no number, food or firm that makes no food as a brand', async () => {
  const muffins = (at, name, owner) => brandedFood(codeAt(at), name, owner, [200, 6, 40, 1]);
  const { named } = await built({
    branded: [
      muffins(1, 'PIKELETS', 'Dermaglow Corporation'),
      muffins(2, 'FARLS', 'The Griddle Company-0049000000016'),
      muffins(5, 'CHEESECAKE, LEMON', 'The Cheesecake Works'),
      muffins(3, 'BAPS', '0021696000006'),
    ],
    survey: [surveyFood('1', 'Cheesecake, plain', [400, 5, 35, 26])],
    open: [{ code: codeAt(4), product_name: 'Dermaglow face cream', nutriments: {} }],
  });
  expect(named('Cheesecake, Lemon').brand).toBe('Cheesecake Works');
  expect(['Pikelets', 'Farls', 'Baps'].map((name) => named(name).brand)).toEqual([
    null,
    'Griddle',
    null,
  ]);
});

it('reads a powder as it is sold, and marks approximate figures', async () => {
  const set = (preparation, nutrients, more) => ({ preparation, per: '100g', nutrients, ...more });
  const kcal = (value, more) => ({ 'energy-kcal': { value, ...more } });
  const product = (at, product_name, nutrition) => ({
    code: codeAt(at),
    product_name,
    serving_quantity: 13.5,
    nutrition,
  });
  const asSold = {
    ...kcal(385),
    'carbohydrates-total': { value: 80, unit: 'g' },
    sodium: { value: 200, unit: 'mg' },
  };
  const { named } = await built({
    open: [
      product(1, 'Cocoa', {
        aggregated_set: set('prepared', kcal(67), { per: '100ml' }),
        input_sets: [set('as_sold', kcal(300), { source: 'estimate' }), set('as_sold', asSold)],
      }),
      product(2, 'Malt', { aggregated_set: set('prepared', kcal(67)) }),
      product(3, 'Carob', { aggregated_set: set('as_sold', kcal(222, { modifier: '~' })) }),
      product(4, 'Chicory', { aggregated_set: set('as_sold', kcal(300, { source: 'estimate' })) }),
    ],
  });
  expect(named('Cocoa')).toMatchObject({
    carbs: 10.8,
    sodium: 27,
    servingUnit: 'g',
    kcalEstimated: false,
  });
  expect(named('Cocoa').kcal).toBeCloseTo(52, 0);
  expect(named('Malt, prepared').servingLabel).toBe('100 g');
  expect([named('Carob').kcalEstimated, named('Chicory').kcalEstimated]).toEqual([true, true]);
});
