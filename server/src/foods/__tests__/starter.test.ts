import { join } from 'node:path';
import { foodSchema } from '@tracker/core/food/food';
import { expect, it } from 'vitest';
import { realData } from '../../../../scripts/sampleData';
import { CatalogueReader } from '../file/catalogueReader';
import { locateSources } from '../sources/locate';
import { readSource } from '../sources/readSource';
import { starterFoods } from '../starter/starterFoods';
import { catalogueBuilder, portionsOf } from './support/builtFoods';
import { legacyFood, surveyFood } from './support/sourceFiles';

const built = catalogueBuilder();

it('has about 350 distinct foods, each with a household portion', () => {
  const ids = starterFoods().map(({ key }) => `f_${key}`);
  const foods = CatalogueReader.ofStarterFoods()
    .withIds(ids)
    .map((food) => foodSchema.parse(food));
  expect(new Set(foods.map(({ id }) => id)).size).toBe(foods.length);
  expect(foods.length).toBeGreaterThanOrEqual(350);
  for (const { servingLabel } of foods) expect(servingLabel).toMatch(/^\d.* \([\d.]+ (g|ml)\)$/);
});

it("lies over the publisher's row, which keeps its id, figures and portions", async () => {
  const { open } = await built({
    survey: [
      surveyFood('63101000', 'Apple, raw', [50, 0, 13, 0], { '1 medium': 200, '1 slice': 25 }),
      surveyFood('93401010', 'Wine, red', [90, 0, 3, 0], { '1 fl oz': 30 }),
    ],
    legacy: [legacyFood('14602', 'Wine, table, red, Merlot', [80, 0, 2, 0], { '1 fl oz': 30 })],
  });
  const [apple, published, merlot, malbec, ...unknown] = open().withIds([
    'f_starter-apple',
    'f_usda-survey-63101000',
    'f_starter-merlot',
    'f_starter-malbec',
    'f_starter-nothing',
    '',
  ]);
  expect(apple).toMatchObject({ name: 'Apple', servingLabel: '1 medium (182 g)', kcal: 91 });
  expect(portionsOf(apple)).toContain('1 slice (25 g) slice');
  expect(portionsOf(published)).toContain('1 medium (200 g) whole');
  expect([merlot.kcal, malbec.kcal, unknown]).toEqual([120, 135, []]);
});

it.skipIf(!realData('food-data'))("agrees with USDA's figures", async () => {
  const usda = new Map();
  const paths = ['usda-survey-2021-2023.zip', 'usda-sr-legacy.zip'].map((name) =>
    join(realData('food-data'), name),
  );
  for (const { name, location } of locateSources(paths)) {
    await readSource(name, location, (row) => usda.set(`${row.source}-${row.code}`, row.figures));
  }

  for (const { name, references, unit, per100 } of starterFoods()) {
    for (const [nutrient, published] of Object.entries(usda.get(references.at(-1)))) {
      const rounding = ['kcal', 'sodium'].includes(nutrient) ? 0.51 : 0.051;
      // USDA weighs drinks, and 100 ml of one weighs up to 6% more or less than 100 g.
      const allowed = rounding + (unit === 'ml' ? 0.06 * published : 0);
      expect(per100[nutrient] === null, `${name}: ${nutrient}`).toBe(published === null);
      expect(Math.abs(per100[nutrient] - published), `${name}: ${nutrient}`).toBeLessThanOrEqual(
        allowed,
      );
    }
  }
});
