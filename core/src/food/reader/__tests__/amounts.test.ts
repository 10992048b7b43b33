import { expect, it } from 'vitest';
import { cola, cookies, dish, egg, oats, sampleFood, spread } from '../../__tests__/sampleFoods';
import { amountOf, readOffline, saved } from './support';

const milk = sampleFood('Milk', 60, { '1 cup': 240 }, { servingUnit: 'ml', gramsPerMl: 1.04 });
const almonds = sampleFood('Almonds', 579, { '1 oz': 28, '1 cup': 140, '1 almond': 1.2 });
const bread = sampleFood('Bread', 260, { '1 slice': 30 });
const rice = sampleFood('Rice, cooked', 130, { '1 cup': 160 });
const latte = sampleFood('Latte', 44, { '1 small': 355, '1 large': 590 });
const FOODS = [egg, cola, oats, cookies, spread, dish, milk, almonds, bread, rice, latte];
const best = (line, options = {}) =>
  readOffline(line, FOODS, options).parts.map(({ proposals }) => proposals[0]!);

it.each([
  ['2 eggs', 100],
  ['two large eggs', 112],
  ['eggs x2', 100],
  ['2x egg', 100],
  ['2 × egg', 100],
  ['2-3 eggs', 125],
  ['a dozen eggs', 600],
  ['half a dozen eggs', 300],
  ['a couple of eggs', 100],
  ['half an egg', 25],
  ['150g egg', 150],
  ['egg 200 g', 200],
  ['egg, 200g', 200],
  ['200g/7oz egg', 200],
  ['2 x 100g egg', 200],
  ['two hundred and fifty grams of egg', 250],
  ['2 eggs (120 g)', 120],
  ['2 eggs (60 g each)', 120],
  ['1/2 cup oats', 40],
  ['quarter cup oats', 20],
  ['2 tbsp oats', 10],
  ['2 to 3 tbsp oats', 12.5],
  ['2 heaped spoonfuls of oats', 10],
  ['1-1/2 cups rice', 240],
  ['rice 150g cooked', 150],
  ['1 cup rice (150g)', 150],
  ['1½ Cups of Milk', 360],
  ['one and a half cups milk', 360],
  ['a cup and a half of milk', 360],
  ['1 c milk', 240],
  ['260g milk', 250],
  ['1,500 ml milk', 1500],
  ['0,5 l cola', 500],
  ['12fl oz cola', 354.9],
  ['1 12 oz can cola', 354.9],
  ['2 12-oz cans of cola', 709.8],
  ['half a can of cola', 177.5],
  ['pint of milk', 473],
  ['bread 2 slices', 60],
  ['2 slices of bread', 60],
  ['10 almonds', 12],
  ['60 almonds', 72],
  ['a few almonds', 3.6],
  ['2 oreo cookies', 22.7],
  ['2 servings oreo cookies', 68],
  ['large latte', 590],
])('reads %j as %d g or ml', (line, amount) => {
  expect(best(line).map((proposal) => [amountOf(proposal), proposal.question])).toEqual([
    [amount, null],
  ]);
});

it('pours a British pint', () => {
  expect(best('pint of milk', { british: true }).map(amountOf)).toEqual([568]);
});

it('counts a serving of unknown weight', () => {
  expect(saved(best('half pad thai')[0]!)).toMatchObject({ servings: 0.5, kcal: 800 });
});

it.each([
  '1 cup oreo cookies',
  '200g cola',
  '200g pad thai',
  '2 slices hazelnut spread',
  'hazelnut spread',
  '9 kg egg',
  '20 milk',
  'bread 40',
])('asks about %j', (line) => {
  expect(best(line).map(({ question }) => question)).toEqual([expect.stringMatching(/^How/)]);
});

it.each([
  ['2 eggs, 1 slice bread and a large latte', [100, 30, 590]],
  ['two eggs two slices of bread', [100, 60]],
  ['egg 200g rice 150g', [200, 150]],
  ['bread 2 slices and a half egg', [60, 25]],
  ['200g egg 150g rice', [200, 150]],
  ['egg + 2 cups milk & 10 almonds', [50, 480, 12]],
  ['- 2 eggs\n• 100 g oats\n3. 1 cup milk', [100, 100, 240]],
])('gives each food of %j its own amount', (line, amounts) => {
  expect(best(line).map(amountOf)).toEqual(amounts);
});

it.each([
  ['2 eggs for breakfast', { meal: 'breakfast' }],
  ['Lunch: 2 eggs', { meal: 'lunch' }],
  ['yesterday I had 2 eggs for a quick lunch', { meal: 'lunch', daysAgo: 1 }],
  ['2 eggs last night', { meal: 'dinner', daysAgo: 1 }],
  ['2 eggs as a snack last night', { meal: 'snack', daysAgo: 1 }],
])('reads the occasion of %j', (line, occasion) => {
  expect(readOffline(line, FOODS).occasion).toEqual(occasion);
  expect(best(line).map(amountOf)).toEqual([100]);
});

it('takes no occasion from a name', () => {
  expect(readOffline('2 dinner rolls and a breakfast burrito', []).occasion).toEqual({});
});

it.each([
  ['500 kcal', [['Quick calories', 500]]],
  ['1,200 calories', [['Quick calories', 1200]]],
  ['pad thai 650 cal', [['Pad thai', 650]]],
  ['300 kcal of cake', [['Cake', 300]]],
  ['mac and cheese, 480 kcal', [['Mac and cheese', 480]]],
  [
    '2 eggs and office cake 300cal',
    [
      ['Egg', 143],
      ['Office cake', 300],
    ],
  ],
])('logs just the calories of %j', (line, expected) => {
  const items = best(line).map(saved);
  expect(items.map(({ name, kcal, servings }) => [name, kcal * servings])).toEqual(expected);
  expect(items.at(-1)).toMatchObject({ source: 'quick', protein: null, sodium: null });
});

it('refuses a line past its limits', () => {
  expect(readOffline('egg, '.repeat(30), FOODS).parts).toHaveLength(30);
  expect(readOffline('egg, '.repeat(31), FOODS).refusal).toMatch(/30 foods/);
  expect(readOffline('a'.repeat(1001), FOODS).refusal).toMatch(/1,000 characters/);
});
