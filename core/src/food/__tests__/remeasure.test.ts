import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isAllowed, portionsOf, unitMeasure } from '../helpings';
import { carryHelping, doubtAboutAmount, isLikely, quantityIn, stepQuantity } from '../remeasure';
import { cookies, egg, measuresOf, portions, sampleFood, weighed } from './sampleFoods';

const nuggets = sampleFood('Chicken nuggets', 296, { '1 nugget': 16 });

it.each([
  [20, 'whole', false],
  [45, 'whole', true],
  [12, 'volume', false],
  [15, 'volume', true],
] as const)('of %i portions of the %s kind, asks if they are grams: %s', (quantity, kind, asks) => {
  const helping = { quantity, measure: { label: '1 of them', amount: 16, kind } };
  expect(doubtAboutAmount({ food: nuggets, helping }) !== null).toBe(asks);
});

describe('changing the measure', () => {
  it.each([
    ['100 g to eggs', weighed(100), portionsOf(egg)[0], 2],
    ['2 eggs to grams', portions(2, egg), unitMeasure('g'), 100],
    ['100 g to ounces', weighed(100), unitMeasure('oz'), 3.5],
    ['2 eggs to large ones', portions(2, egg), portionsOf(egg)[1], 2],
    ['6 eggs to cups', portions(6, egg), portionsOf(egg)[2], 1],
    ['a serving of 3 to single cookies', portions(1, cookies), portionsOf(cookies)[1], 3],
    ['20 nuggets to grams', portions(20, nuggets), unitMeasure('g'), 320],
    ['320 g back to nuggets', weighed(320), portionsOf(nuggets)[0], 20],
  ])('turns %s sensibly', (_, from, target, quantity) => {
    expect(quantityIn(target!, from)).toBe(quantity);
  });

  it('never leaves the limits', () => {
    const measure = fc.constantFrom(...measuresOf(egg), ...measuresOf(cookies));
    const quantity = fc.double({ min: -5, max: 1e5, noNaN: true });
    fc.assert(
      fc.property(measure, measure, quantity, (from, to, typed) => {
        const next = quantityIn(to, { quantity: typed, measure: from });
        expect(isAllowed({ quantity: next, measure: to })).toBe(true);
      }),
      { seed: 4, numRuns: 1000 },
    );
  });
});

it.each([
  [portions(1, egg), 0.5, 2],
  [portions(0.5, egg), 0.25, 1],
  [portions(0.25, egg), 0.25, 0.5],
  [portions(1.5, egg), 1, 2],
  [portions(50, egg), 49, 50],
  [weighed(118), 110, 120],
  [weighed(30), 25, 35],
])('steps from %j down to %d and up to %d', (helping, down, up) => {
  expect([stepQuantity(helping, -1), stepQuantity(helping, 1)]).toEqual([down, up]);
});

it('lets a number just typed take any measure in which it could be meant', () => {
  const meant = [weighed(150), weighed(20, 'fl oz'), portions(20, nuggets), portions(6, egg)];
  expect(meant.filter(isLikely)).toEqual(meant);
  expect([portions(45, egg), portions(100, egg), weighed(500, 'oz')].filter(isLikely)).toEqual([]);
});

it('keeps the amount between the cooked and the raw food', () => {
  const cooked = sampleFood('Rice', 130, { '1 cup (158 g)': 158, '1 bowl': 250 });
  const raw = sampleFood('Rice, dry', 365, { '1/4 cup (46 g)': 46 });
  expect(carryHelping(weighed(100), cooked, raw)).toEqual(weighed(100));
  expect(carryHelping(portions(2, cooked), cooked, raw)).toEqual(portions(2, raw, 1));
  expect(carryHelping(portions(1, cooked, 1), cooked, raw)).toEqual(weighed(250));
});
