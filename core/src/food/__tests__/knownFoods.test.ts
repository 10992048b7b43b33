import { expect, it } from 'vitest';
import { shiftDate } from '../../dates';
import { readBarcode } from '../barcode';
import { eatenFoodsOf } from '../eatenFoods';
import { KnownFoods } from '../knownFoods';
import { cola, sampleFood } from './sampleFoods';

const TODAY = '2027-01-06';
const food = (name: string) => sampleFood(name, 100, { '1 cup': 100 });
function eaten(what: any, meal: string, daysAgo = 0, servings = 1) {
  const date = shiftDate(TODAY, -daysAgo);
  const item = typeof what === 'string' ? food(what) : what;
  return { ...item, id: 'entry', meal, date, servings, createdAt: `${date}T12:00:00Z` };
}
const own = (name: string, more = {}) => ({ ...food(name), id: name, createdAt: '2026', ...more });
const knowing = (entries: any[], ownFoods: any[] = []) =>
  new KnownFoods(eatenFoodsOf(entries), ownFoods, TODAY);
const names = (list: any[]) => list.map((known) => known.food.name);
const keysOf = (code: string, type?: string) => (readBarcode(code, type) as any).keys;

it('suggests what is usual at this meal first, and then what is recent', () => {
  const { usual, recent } = knowing([
    eaten('Toast', 'breakfast', 1),
    ...[2, 3, 4].map((daysAgo) => eaten('Oats', 'breakfast', daysAgo)),
    ...[200, 201, 202, 203].map((daysAgo) => eaten('Bagel', 'breakfast', daysAgo)),
    eaten('Soup', 'lunch', 2),
    eaten('Curry', 'dinner', 1),
  ]).suggestions('breakfast', 5, 5);
  expect(names(usual)).toEqual(['Oats', 'Toast']);
  expect(names(recent)).toEqual(['Curry', 'Soup', 'Bagel']);
});

it('remembers the amount last used', () => {
  const known = knowing([eaten('Oats', 'lunch', 1, 3), eaten('Oats', 'lunch', 5, 2)]);
  expect(known.find(food('Oats'))?.last?.servings).toBe(3);
});

it('prefers an own food to the catalogue in every spelling of its code', () => {
  const product = { ...cola, barcode: '049000006346' };
  const known = knowing([eaten(product, 'lunch')], [own('My cola', { barcode: '04963406' })]);
  for (const code of ['049000006346', '0049000006346', '00049000006346', '0 49000 00634 6']) {
    expect(known.withBarcode(keysOf(code))?.food.name).toBe('My cola');
  }
  expect(known.find(product)?.food.name).toBe('My cola');
});

it('finds a product that was logged before by its code', () => {
  const known = knowing([eaten({ ...cola, barcode: '049000006346' }, 'lunch')]);
  expect(known.withBarcode(keysOf('04963406', 'upc_e'))?.food.name).toBe('Cola');
  expect(known.withBarcode(keysOf('4006381333931'))).toBeUndefined();
});

it('puts a corrected copy in place of its original, and drops a deleted own food', () => {
  const entries = [eaten('Oats', 'lunch'), eaten({ ...food('Stew'), source: 'own' }, 'lunch')];
  const known = knowing(entries, [own('My oats', { corrects: 'Oats' })]);
  expect(known.find(food('Oats'))?.food.name).toBe('My oats');
  expect(names(Object.values(known.suggestions('lunch', 5, 5)).flat())).toEqual(['My oats']);
});

it('gives a correction the place and the usual amount of its original', () => {
  const known = knowing([eaten('Oats', 'breakfast', 1, 3)], [own('My oats', { corrects: 'Oats' })]);
  expect(names(known.suggestions('breakfast', 5, 5).usual)).toEqual(['My oats']);
  expect(known.find(food('Oats'))?.last?.servings).toBe(3);
});

it("knows a shop's label for the same item at another price", () => {
  const known = knowing([], [own('Deli ham', { barcode: '2406024003177' })]);
  expect(known.withBarcode(keysOf('2406024004273'))?.food.name).toBe('Deli ham');
});
