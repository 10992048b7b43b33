import { expect, it } from 'vitest';
import { itemFor } from '../helpings';
import { KnownFoods } from '../knownFoods';
import { listFoods } from '../offers';
import { describeAmount } from '../portionLabels';
import { egg, sampleFood } from './sampleFoods';

const TODAY = '2027-01-06';
const result = (food: any) => ({ ...food, id: food.sourceId });
const eaten = (food: any, servings: number) => ({ ...food, servings, date: TODAY, meal: 'lunch' });

function listed(query: string, results: any[], entries: any[] = [], ownFoods: any[] = []) {
  const known = new KnownFoods(entries, ownFoods, TODAY);
  return listFoods(query, 'lunch', known, results.map(result)).map(
    ({ food, helping, needsAmount }) =>
      `${food.name}: ${needsAmount ? 'ask' : describeAmount(itemFor(food, helping))}`,
  );
}

const noodles = sampleFood('Egg noodles', 138, { '1 cup': 160 });

it('lists a logged food first and once, in the amount last used', () => {
  expect(listed('egg', [egg, noodles], [eaten(noodles, 2)])).toEqual([
    'Egg noodles: 2 cups (320 g)',
    'Egg: 1 egg (50 g)',
  ]);
});

it('lets an amount in the query replace the remembered one, or asks', () => {
  expect(listed('6 eggs', [egg, noodles], [eaten(egg, 2)])).toEqual([
    'Egg: 6 eggs (300 g)',
    'Egg noodles: ask',
  ]);
});

it("shows the player's correction where only the catalogue understood the query", () => {
  const mine = { ...egg, id: 'own', name: 'Farm egg', corrects: egg.sourceId };
  expect(listed('egs', [egg], [], [mine])).toEqual(['Farm egg: 1 egg (50 g)']);
});

it("takes no amount from a number that is in the food's name", () => {
  const cereal = sampleFood('3 Wishes cereal', 370, { '1 cup': 35 });
  expect(listed('3 wishes', [cereal])).toEqual(['3 Wishes cereal: 1 cup (35 g)']);
});

it('picks the size that the query starts with', () => {
  const latte = sampleFood('Latte', 44, { '1 small': 355, '1 large': 590 });
  expect(listed('large latte', [latte])).toEqual(['Latte: 1 large (590 g)']);
  expect(listed('medium latte', [latte])).toEqual(['Latte: ask']);
});
