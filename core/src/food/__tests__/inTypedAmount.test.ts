import { expect, it } from 'vitest';
import { eatenFoodsOf } from '../eatenFoods';
import { inTypedAmount } from '../inTypedAmount';
import { KnownFoods } from '../knownFoods';
import { usualOrAsking } from '../offers';
import { amountOf, TODAY } from '../reader/__tests__/support';
import { cola, cookies, dish, oats, spread } from './sampleFoods';

const known = new KnownFoods(eatenFoodsOf([]), [], TODAY, []);
const measured = (text, name, food) =>
  inTypedAmount([usualOrAsking({ food }, known)], { text, name }, known)[0]!;

it.each([
  ['60g  oats for breakfast', 'oats', oats, 60],
  ['porridge 1 cup', 'porridge', oats, 80],
  ['2 cans of col', 'col', cola, 710],
  ['6 oreo cookies', 'oreo cookies', cookies, 68],
  ['30 g chocolate and hazelnut spread', 'chocolate and hazelnut spread', spread, 30],
])('measures a found food as "%s" says', (text, name, food, amount) => {
  const offer = measured(text, name, food);
  expect([amountOf(offer), offer.question]).toEqual([amount, null]);
});

it('asks where the food cannot be measured that way', () => {
  expect(measured('300g pad thai', 'pad thai', dish).question).toBe('How much?');
});
