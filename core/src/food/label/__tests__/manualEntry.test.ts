import { expect, it } from 'vitest';
import { itemFor } from '../../helpings';
import { BLANK_LABEL } from '../fields';
import { doubtAboutAmount } from '../../remeasure';
import { manualEntrySchema, NOTHING_TYPED } from '../manualEntry';

const GRANOLA = {
  ...BLANK_LABEL,
  name: 'Granola',
  basis: 'hundred',
  kcal: '1580',
  energyUnit: 'kJ',
  sodium: '1,1',
  saltUnit: 'salt',
};
const enter = (eaten: object, fields = {}) =>
  manualEntrySchema().safeParse({ label: { ...GRANOLA, ...fields }, eaten });

it.each(['', '30'])('logs 45 g as 45 g with a serving size of %j', (servingAmount) => {
  const { food, helping } = enter({ text: '45', counts: 'weight' }, { servingAmount }).data!;
  expect(itemFor(food, helping)).toMatchObject({
    servings: 1,
    servingLabel: '45 g',
    kcal: expect.closeTo(169.9, 1),
    sodium: expect.closeTo(198),
  });
});

it('logs one serving when no amount is typed', () => {
  expect(enter(NOTHING_TYPED, { servingAmount: '30' }).data?.helping).toMatchObject({
    quantity: 1,
    measure: { amount: 30 },
  });
});

it('asks for the serving size where the amount needs one', () => {
  for (const { error } of [
    enter({ text: '2', counts: 'servings' }),
    enter({ text: '45', counts: 'weight' }, { basis: 'serving' }),
  ]) {
    expect(error?.issues).toMatchObject([
      { path: ['eaten', 'text'], message: expect.stringMatching(/serving size/) },
    ]);
  }
});

it('asks about a number of servings that is more like a weight', () => {
  const doubt = (text: string) =>
    doubtAboutAmount(enter({ text, counts: 'servings' }, { servingAmount: '30' }).data!);
  expect(doubt('45')).toBe('45 servings come to 5,098 kcal. Did you mean 45 g?');
  expect(doubt('3')).toBeNull();
});
