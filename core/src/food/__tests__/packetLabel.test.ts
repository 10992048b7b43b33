import { expect, it } from 'vitest';
import { BLANK_LABEL, doubtAbout, packetLabelSchema, typedLabelOf } from '../packetLabel';
import { cookies, spread } from './sampleFoods';

const typed = (fields: object) => ({ ...BLANK_LABEL, name: 'Granola', kcal: '100', ...fields });
const read = (fields: object) => packetLabelSchema.parse(typed(fields));
const problems = (fields: object) =>
  packetLabelSchema.safeParse(typed(fields)).error?.issues.map((i) => `${i.path}: ${i.message}`);

it('needs only a name and calories, and leaves the rest unknown', () => {
  expect(read({})).toMatchObject({ kcal: 100, protein: null, servingLabel: '1 serving' });
  expect(problems({ name: ' ', kcal: '' })).toEqual([
    'name: Name is needed',
    'kcal: Calories are needed',
  ]);
});

it('gives 120 kcal for a 30 g serving at 400 kcal per 100 g', () => {
  const food = read({ basis: 'hundred', kcal: '400', servingAmount: '30', servingName: 'bowl' });
  expect(food).toMatchObject({ kcal: 120, servingAmount: 30, servingLabel: '1 bowl' });
});

it('turns 176 kJ and 1 g of salt into 42.1 kcal and 400 mg of sodium', () => {
  const food = read({ kcal: '176', energyUnit: 'kJ', sodium: '1', saltUnit: 'salt' });
  expect(food.kcal).toBeCloseTo(42.1, 1);
  expect(food.sodium).toBe(400);
});

it('puts each problem at its field', () => {
  expect(problems({ barcode: '4311501062448' })?.[0]).toMatch(/^barcode: .*check the digits/);
  expect(problems({ protein: '9000' })).toEqual(['protein: Protein must be between 0 and 5,000 g']);
  expect(problems({ basis: 'hundred', servingName: 'bowl' })?.[0]).toMatch(/^servingAmount/);
});

it('reopens a label as it was typed', () => {
  const label = typed({
    basis: 'hundred',
    energyUnit: 'kJ',
    saltUnit: 'salt',
    kcal: '1674',
    fat: '12.5',
    sodium: '0.013',
    servingName: '2 scoops',
    servingAmount: '45',
    barcode: '4006381333931',
  });
  const food = packetLabelSchema.parse(label);
  expect(typedLabelOf(food, food.labelStyle)).toEqual(label);
});

it('fills the form from a catalogue food', () => {
  expect(typedLabelOf(cookies)).toMatchObject({ servingName: '3 cookies', kcal: '159.8' });
  expect(typedLabelOf(spread)).toMatchObject({ basis: 'hundred', servingAmount: '', kcal: '539' });
});

it.each([
  [{ kcal: '170', protein: '10', carbs: '10', fat: '10' }, null],
  [{ kcal: '600', protein: '30' }, null],
  [{ kcal: '70', protein: '5', carbs: '20', fat: '3', fiber: '15' }, null],
  [{ kcal: '711', protein: '10', carbs: '10', fat: '10' }, /about 170 kcal.*in kJ/],
  [{ kcal: '17', fat: '10' }, /mistyped/],
  [{ kcal: '1674', basis: 'hundred' }, /No food has 1,674 kcal in 100 g/],
  [{ carbs: '5', sugar: '20' }, /swapped/],
])('questions %j only when its figures do not fit', (fields, doubt) => {
  expect(doubtAbout(read(fields))).toEqual(doubt && expect.stringMatching(doubt));
});
