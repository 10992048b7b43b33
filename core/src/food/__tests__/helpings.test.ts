import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { mealAt, mealItemSchema } from '../entries';
import {
  defaultHelping,
  helpingOf,
  isAllowed,
  itemFor,
  portionsOf,
  quantityIn,
  stepQuantity,
  unitMeasure,
  unitsOf,
  usualHelping,
} from '../helpings';
import { kcalOf, totalNutrients } from '../nutrients';
import { describeAmount } from '../portionLabels';
import { cola, cookies, dish, egg, oats, sampleFood, spread } from './sampleFoods';

const measuresOf = (food: any) => [...portionsOf(food), ...unitsOf(food)];
const labelsOf = (food: any) => measuresOf(food).map(({ label }) => label);
const weighed = (quantity: number, unit: any = 'g') => ({ quantity, measure: unitMeasure(unit) });
const portions = (quantity: number, food: any, index = 0) => ({
  quantity,
  measure: portionsOf(food)[index]!,
});

describe('amounts', () => {
  it('gives 1.6 times the nutrients for 200 g of a food whose serving is 125 g', () => {
    const yogurt = sampleFood('Yogurt', 80, { '1 pot': 125 }, { protein: 5 });
    expect(itemFor(yogurt, weighed(200))).toMatchObject({
      kcal: 160,
      protein: 8,
      fat: null,
      servings: 1,
      servingLabel: '200 g',
    });
  });

  it('gives 138.6 kcal for 330 ml at 42 per 100, and offers no grams', () => {
    expect(kcalOf(itemFor(cola, weighed(330, 'ml')))).toBeCloseTo(138.6);
    expect(labelsOf(cola)).toEqual(['1 can (355 ml)', 'ml', 'fl oz']);
  });

  it('offers one piece of a serving of several, and only servings when no weight is known', () => {
    expect(labelsOf(cookies)).toEqual(['3 cookies (34 g)', '1 cookie (11 g)', 'g', 'oz']);
    expect(labelsOf(oats)).toEqual(['1/2 cup (40 g)', '1 cup (80 g)', 'g', 'oz']);
    expect(labelsOf(dish)).toEqual(['1 serving']);
  });

  it('opens a food with no serving on 100 g', () => {
    expect(labelsOf(spread)).toEqual(['g', 'oz']);
    expect(defaultHelping(spread)).toEqual(weighed(100));
  });

  it('keeps the amount and the food through a save, so an entry can be changed', () => {
    const helping = fc.record({
      food: fc.constantFrom(egg, cola, oats, cookies, spread, dish),
      index: fc.nat(),
      hundredths: fc.integer({ min: 10, max: 5000 }),
    });
    fc.assert(
      fc.property(helping, ({ food, index, hundredths }) => {
        const measures = measuresOf(food);
        const chosen = { quantity: hundredths / 100, measure: measures[index % measures.length]! };
        const saved = mealItemSchema.parse(itemFor(food, chosen));
        expect(helpingOf(saved)).toEqual(chosen);
        expect(usualHelping(saved, saved)).toEqual(chosen);
        expect(labelsOf(saved)).toEqual(labelsOf(food));
        expect(kcalOf(itemFor(saved, defaultHelping(saved)))).toBeCloseTo(food.kcal);
      }),
      { seed: 4 },
    );
  });

  it('forgets a portion that an own food no longer has', () => {
    const last = itemFor(egg, portions(2, egg));
    const edited = sampleFood('Egg', 143, { '1 omelette': 120 }, { source: 'own' });
    expect(usualHelping(edited, last)).toEqual(portions(1, edited));
  });
});

describe('changing the measure', () => {
  it.each([
    ['100 g to eggs', weighed(100), portionsOf(egg)[0], 2],
    ['2 eggs to grams', portions(2, egg), unitMeasure('g'), 100],
    ['100 g to ounces', weighed(100), unitMeasure('oz'), 3.5],
    ['2 eggs to large ones', portions(2, egg), portionsOf(egg)[1], 2],
    ['6 eggs to cups', portions(6, egg), portionsOf(egg)[2], 1],
    ['a serving of 3 to single cookies', portions(1, cookies), portionsOf(cookies)[1], 3],
    ['150, typed before its unit, to grams', portions(150, egg), unitMeasure('g'), 150],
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

it.each([
  ['1 apple (182 g)', 182, 0.5, '0.5 apple (91 g)'],
  ['1 large egg', 50, 2, '2 large eggs (100 g)'],
  ['1 medium', 118, 2, '2 medium (236 g)'],
  ['1 cup, chopped', 90, 1.5, '1.5 cups, chopped (135 g)'],
  ['1 tbsp (14 g)', 14, 2, '2 tbsp (28 g)'],
  ['1 egg white', 33, 2, '2 egg whites (66 g)'],
  ['1 patty', 85, 2, '2 patties (170 g)'],
  ['3 cookies (34 g)', 34, 2, '2 × 3 cookies (68 g)'],
  ['30 g', 30, 1, '30 g'],
])('describes servings of %s', (label, amount, quantity, text) => {
  const food = sampleFood('Food', 100, { [label]: amount });
  expect(describeAmount(itemFor(food, portions(quantity, food)))).toBe(text);
});

it('totals what is known, and says which totals lack something', () => {
  const items = [
    { ...egg, protein: 6, fat: 5, servings: 2 },
    { ...dish, fat: 30, servings: 0.5 },
  ];
  expect(totalNutrients(items)).toMatchObject({
    kcal: 543,
    protein: 12,
    fat: 25,
    sodium: null,
    partial: ['protein'],
  });
  expect(totalNutrients([])).toMatchObject({ kcal: 0, sodium: 0, partial: [] });
});

it('picks the meal for the time of day', () => {
  const meals = ['01:00', '07:00', '12:00', '16:00', '19:00', '23:00'].map(mealAt);
  expect(meals).toEqual(['snack', 'breakfast', 'lunch', 'snack', 'dinner', 'snack']);
});
