import { expect, it } from 'vitest';
import { doubtAbout } from '../checks';
import { BLANK_LABEL } from '../fields';
import { filledTexts, typedLabelOf } from '../filledIn';
import { packetLabelSchema } from '../packetLabel';

const typed = (fields: object) => ({ ...BLANK_LABEL, name: 'Granola', kcal: '100', ...fields });
const read = (fields: object) => packetLabelSchema().parse(typed(fields));
const problems = (fields: object) =>
  packetLabelSchema()
    .safeParse(typed(fields))
    .error?.issues.map((i) => `${i.path}: ${i.message}`);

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
  const food = packetLabelSchema().parse(label);
  const origin = { food, style: food.labelStyle };
  const reopened = typedLabelOf(origin);
  expect({ ...reopened, ...filledTexts(origin, reopened) }).toEqual(label);
});

it('reads figures as labels print them and as cooks divide', () => {
  const food = read({
    fat: '<0,5',
    sugar: '< 0.5 g',
    fiber: 'Trace',
    protein: '3g',
    servingAmount: '453.6/4',
  });
  expect(food).toMatchObject({
    fat: 0.25,
    sugar: 0.25,
    fiber: 0,
    protein: 3,
    servingAmount: 113.4,
  });
  expect(read({ saltUnit: 'salt', sodium: '1.250' }).sodium).toBe(500);
});

it.each([
  [{ saltUnit: 'salt', sodium: '440' }, /^sodium: No food has 440 g of salt in a serving.*sodium/],
  [{ saltUnit: 'salt', sodium: '440', basis: 'hundred' }, /440 g of salt in 100 g/],
  [{ saltUnit: 'salt', sodium: '44', servingAmount: '30' }, /44 g of salt in 30 g/],
  [{ kcal: '1674', basis: 'hundred' }, /^kcal: No food has 1,674 kcal in 100 g.*kJ/],
  [{ protein: '45', servingAmount: '30' }, /^protein: No food has 45 g of protein in 30 g/],
  [{ protein: '50', carbs: '50', fat: '50', basis: 'hundred' }, /make 150 g in 100 g/],
  [{ kcal: '1.580', energyUnit: 'kJ' }, /^kcal: 1.580 is ambiguous/],
  [{ sodium: '1.250' }, /^sodium: 1.250 is ambiguous/],
])('refuses %j by name', (fields, problem) => {
  expect(problems(fields)).toEqual([expect.stringMatching(problem)]);
});

it.each([
  ['oil', { kcal: '120', fat: '14', servingAmount: '13.5' }],
  ['honey', { kcal: '430', carbs: '116', basis: 'hundred', servingUnit: 'ml' }],
  ['salt', { kcal: '0', sodium: '99.9', saltUnit: 'salt', basis: 'hundred' }],
])('takes the label of %s', (_, fields) => expect(problems(fields)).toBeUndefined());

it.each([
  [{ kcal: '170', protein: '10', carbs: '10', fat: '10' }, null],
  [{ kcal: '600', protein: '30' }, null],
  [{ kcal: '70', protein: '5', carbs: '20', fat: '3', fiber: '15' }, null],
  [{ kcal: '711', protein: '10', carbs: '10', fat: '10' }, /about 170 kcal.*in kJ/],
  [{ kcal: '17', fat: '10' }, /mistyped/],
  [{ saltUnit: 'salt', sodium: '40' }, /mixed up/],
  [{ carbs: '5', sugar: '20' }, /swapped/],
])('questions %j only when its figures do not fit', (fields, doubt) => {
  expect(doubtAbout(read(fields))).toEqual(doubt && expect.stringMatching(doubt));
});
