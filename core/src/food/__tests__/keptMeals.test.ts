import { expect, it } from 'vitest';
import { KeptMeals, mealsOfDay } from '../keptMeals';

const eaten = (meal: string, ...names: string[]): any[] =>
  names.map((name) => ({ name, sourceId: name, meal, kcal: 100, servings: 1 }));

// 6 January 2027 is a Wednesday.
const meals = new KeptMeals(
  [
    { id: 'gym', name: 'Gym shake', items: eaten('snack', 'Whey', 'Banana') },
    { id: 'mine', name: 'My breakfast', items: eaten('breakfast', 'Egg', 'Toast') },
    ...mealsOfDay('2027-01-05', [
      ...eaten('breakfast', 'Oats', 'Milk'),
      ...eaten('dinner', 'Chicken curry', 'Rice'),
      ...eaten('snack', 'Apple'),
    ]),
    ...mealsOfDay('2027-01-04', [
      ...eaten('breakfast', 'Milk', 'Oats'),
      ...eaten('dinner', 'Salmon', 'Rice'),
    ]),
  ],
  '2027-01-06',
);

it.each([
  ['gym shake', 'gym shake', ['gym by name']],
  ['gym sh', 'gym sh', ['gym by partOfName']],
  ['gym shake for lunch', 'gym shake', ['gym by partOfName']],
  ["yesterday's dinner", '', ['2027-01-05 dinner by name']],
  ['same as monday dinner', '', ['2027-01-04 dinner by name']],
  ['last night', '', ['2027-01-05 dinner by name', '2027-01-04 dinner by name']],
  ['dinner 4 jan', '', ['2027-01-04 dinner by partOfName']],
  ['breakfast', '', ['mine by name', '2027-01-05 breakfast by name']],
  ['200g salmon and rice', 'salmon rice', ['2027-01-04 dinner by foods']],
  ['oats', 'oats', ['2027-01-05 breakfast by foods']],
  ['apple', 'apple', []],
  ['dinner roll', 'dinner roll', []],
  ['yesterday 2 pears', 'pears', []],
  ['the', '', []],
])('finds %s', (text, foods, found) => {
  expect(meals.matching(text, foods).map(({ meal, by }) => `${meal.id} by ${by}`)).toEqual(found);
});
