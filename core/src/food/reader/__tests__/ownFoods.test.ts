import { expect, it } from 'vitest';
import { cola, sampleFood } from '../../__tests__/sampleFoods';
import { amountOf, readOffline, TODAY } from './support';

const food = (name) => sampleFood(name, 100, { '1 cup': 100 });
const eaten = (what, more = {}) => ({
  ...(typeof what === 'string' ? food(what) : what),
  ...{ id: 'entry', servings: 1, meal: 'lunch', date: TODAY, createdAt: TODAY, ...more },
});
const proposed = (line, foods, options) =>
  readOffline(line, foods, options).parts.flatMap(({ proposals }) => proposals);
const names = (proposals) => [...new Set(proposals.map(({ food }) => food.name))];

it.each([
  ['yog', ['Greek yogurt']],
  ['CRÈME', ['Creme fraiche']],
  ['yogurt greek', ['Greek yogurt']],
  ['eggs', ['Egg', 'Egg noodles']],
  ['cherri', ['Cherries']],
  ['"*', []],
])('matches %j in the history', (line, expected) => {
  const logged = ['Greek yogurt', 'Creme fraiche', 'Egg noodles', 'Egg noodles', 'Egg', 'Cherries'];
  const entries = logged.map((name) => eaten(name));
  expect(names(proposed(line, [], { entries }))).toEqual(expected);
});

it('finds a food offline by the words that logged it, in the amount last used', () => {
  const entries = [eaten(cola, { loggedAs: 'fizz', servings: 2 }), eaten('Omelet')];
  const [best] = proposed('fizz', [], { entries });
  expect([best!.food.name, amountOf(best), best!.question]).toEqual(['Cola', 710, null]);
  expect(names(proposed('omelette', [], { entries }))).toEqual(['Omelet']);
});

it.each([
  ['1 grape', 'Grapefruit'],
  ['butter', 'Peanut butter'],
  ['3 olives', 'Olive oil'],
])('offline, is not sure that %j means %s', (line, name) => {
  const [best] = proposed(line, [], { entries: [eaten(name)] });
  expect(best).toMatchObject({ food: { name }, question: expect.any(String) });
});

it('keeps an own dish whole, though its parts are foods too', () => {
  const foods = ['Chicken', 'Rice', 'Chicken and rice'].map(food);
  const { parts } = readOffline('chicken and rice', foods);
  expect(parts.map(({ proposals }) => proposals[0]!.food.name)).toEqual(['Chicken and rice']);
});

it('shows the words that match nothing', () => {
  const { parts } = readOffline('rice and 2 zorbs', [food('Rice')]);
  expect(parts.at(-1)).toEqual({ words: '2 zorbs', name: 'zorbs', proposals: [] });
});

it.each([
  ['my bowl of rice', 320],
  ['2 bowls rice', 640],
  ['rice lunchbox', 210],
])('reads %j as a portion that the player has named', (line, grams) => {
  const portions = [
    { foodId: 'Rice', name: 'my bowl', amount: 320, unit: 'g' },
    { foodId: 'Rice', name: 'lunchbox', amount: 210, unit: 'g' },
  ];
  const [best] = proposed(line, [], { entries: [eaten('Rice')], portions });
  expect([amountOf(best), best!.question]).toEqual([grams, null]);
});

it('finds an own food by every spelling of its barcode', () => {
  const mine = { ...food('My cola'), barcode: '04963406' };
  const entries = [eaten({ ...cola, barcode: '049000006346' })];
  for (const line of [
    '049000006346',
    '0049000006346',
    '00049000006346',
    '0 49000 00634 6',
    'cola',
  ]) {
    expect(names(proposed(line, [mine], { entries }))).toEqual(['My cola']);
  }
});
