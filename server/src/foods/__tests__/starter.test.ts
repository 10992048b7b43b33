import { join } from 'node:path';
import { foodSchema } from '@tracker/core/food/food';
import { expect, it } from 'vitest';
import { realData } from '../../../../bench/support/paths';
import { loadFood, storeFood } from '../file/format';
import { locateSources } from '../sources/locate';
import { readSource } from '../sources/readSource';
import { starterFoods } from '../starter/starterFoods';

it('has about 350 distinct foods, each with a household portion', () => {
  const foods = starterFoods().map((food) => foodSchema.parse(loadFood(storeFood(food))));
  expect(new Set(foods.map(({ id }) => id)).size).toBe(foods.length);
  expect(foods.length).toBeGreaterThanOrEqual(350);
  for (const { servingLabel } of foods) expect(servingLabel).toMatch(/^\d.* \([\d.]+ (g|ml)\)$/);
});

it.skipIf(!realData('food-data'))("agrees with USDA's figures", async () => {
  const usda = new Map();
  const paths = ['usda-survey-2021-2023.zip', 'usda-sr-legacy.zip'].map((name) =>
    join(realData('food-data'), name),
  );
  for (const file of locateSources(paths)) {
    await readSource(file, '', (row) => usda.set(`${row.source}-${row.code}`, row.figures));
  }

  for (const { name, reference, unit, per100 } of starterFoods()) {
    for (const [nutrient, published] of Object.entries(usda.get(reference))) {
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
