import fc from 'fast-check';
import { expect, it } from 'vitest';
import { askedHelping } from '../askedHelping';
import { mealItemSchema } from '../entries';
import { defaultHelping, itemFor } from '../helpings';
import { describeAmount } from '../portionLabels';
import { splitQuery } from '../queryAmounts';
import { cola, cookies, dish, egg, oats, sampleFood, spread } from './sampleFoods';

it.each([
  ['2 eggs', 'eggs', 2, null],
  ['150g rice', 'rice', 150, 'g'],
  ['1/2 cup oats', 'oats', 0.5, 'cup'],
  ['1½ Cups of Milk', 'Milk', 1.5, 'cup'],
  ['1 cup 2% milk', '2% milk', 1, 'cup'],
  ['0,5 l cola', 'cola', 0.5, 'l'],
  ['12fl oz cola', 'cola', 12, 'fl oz'],
  ['2 slices of pizza', 'pizza', 2, 'slice'],
  ['2x toast', 'toast', 2, null],
  ['two large eggs', 'eggs', 2, 'large'],
  ['half an apple', 'apple', 0.5, null],
  ['a banana', 'banana', 1, null],
  ['chicken breast 200 g', 'chicken breast', 200, 'g'],
  ['3 cheese sticks', 'cheese sticks', 3, null],
  ['1 big mac', 'big mac', 1, null],
  ['2 grapes', 'grapes', 2, null],
  ['pint of beer', 'beer', 1, 'pint'],
  ['quarter cup walnuts', 'walnuts', 0.25, 'cup'],
  ['one and a half cups milk', 'milk', 1.5, 'cup'],
  ['3 strips bacon', 'bacon', 3, 'strip'],
  ['150 g', '', 150, 'g'],
])('finds the amount in %j', (query, terms, quantity, word) => {
  expect(splitQuery(query)).toEqual({ terms, amount: { quantity, word } });
});

it.each([
  '7up',
  '7 up',
  '2% milk',
  '2 % milk',
  '2 percent milk',
  '5 hour energy',
  '4 cheese pizza',
  '12 grain bread',
  '3 musketeers',
  'five guys burger',
  '1000 island',
  '100 calorie pack',
  'half and half',
  '80/20 beef',
  '00 flour',
  'v8',
  'quarter pounder',
  "8 o'clock coffee",
  '7',
  '0 49000 00634 6',
  '041196133066',
])('leaves the number in %j', (query) => {
  expect(splitQuery(query)).toEqual({ terms: query, amount: null });
});

const milk = sampleFood('Milk', 60, { '1 cup': 244, '1 carton': 250 });
const almonds = sampleFood('Almonds', 579, { '1 oz': 28, '1 cup': 140, '1 almond': 1.2 });

function amountFor(query: string, food: any) {
  const { amount, terms } = splitQuery(query);
  const helping = amount && askedHelping(food, amount, terms, defaultHelping(food));
  return helping && describeAmount(mealItemSchema.parse(itemFor(food, helping)));
}

it.each([
  ['2 eggs', egg, '2 eggs (100 g)'],
  ['2 large eggs', egg, '2 large (112 g)'],
  ['150g egg', egg, '150 g'],
  ['1/2 cup oats', oats, '0.5 cup (40 g)'],
  ['2 tbsp oats', oats, '2 tbsp (10 g)'],
  ['2 oreos', cookies, '2 cookies (23 g)'],
  ['2 servings oreos', cookies, '2 × 3 cookies (68 g)'],
  ['10 almonds', almonds, '10 almonds (12 g)'],
  ['2 milk', milk, '2 cups (488 g)'],
  ['glass of milk', milk, '1 cup (244 g)'],
  ['200ml milk', milk, '200 ml (203 g)'],
  ['12 oz cola', cola, '12 fl oz'],
  ['0.5l cola', cola, '500 ml'],
  ['1 cup cola', cola, '1 cup (240 ml)'],
  ['half pad thai', dish, '0.5 serving'],
])('carries %j into the food', (query, food, text) => expect(amountFor(query, food)).toBe(text));

it.each([
  ['1 cup oreos', cookies],
  ['200g cola', cola],
  ['200g pad thai', dish],
  ['2 slices spread', spread],
  ['9 kg egg', egg],
  ['20 milk', milk],
  ['15 chips', sampleFood('Chips', 530, { '1 small bag': 43 })],
  ['1 large latte', sampleFood('Latte', 44, { '1 small': 355 })],
])('does not guess what %j weighs', (query, food) => expect(amountFor(query, food)).toBeNull());

it('gives an amount that can be saved, or none, for any query', () => {
  const words = fc.constantFrom(
    ...'0 2 1/2 0.1 4999 1,500 g kg ml l cup tsp oz x egg of'.split(' '),
  );
  const food = fc.constantFrom(egg, cola, oats, cookies, spread, dish);
  fc.assert(
    fc.property(fc.array(words, { maxLength: 4 }), food, (query, chosen) => {
      expect(amountFor(query.join(' '), chosen) ?? '').not.toMatch(/NaN|Infinity/);
    }),
    { seed: 3, numRuns: 3000 },
  );
});
