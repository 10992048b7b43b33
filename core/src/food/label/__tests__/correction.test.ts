import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  cola,
  cookies,
  dish,
  egg,
  portions,
  sampleFood,
  spread,
} from '../../__tests__/sampleFoods';
import { portionsOf, unitsOf } from '../../helpings';
import { carryHelping } from '../../remeasure';
import { filledTexts, typedLabelOf } from '../filledIn';
import { packetLabelSchema } from '../packetLabel';

const bar = sampleFood('Energy bar', 25_000 / 68, { '1 bar (68 g)': 68 }, { sodium: 140, fat: 5 });

function fix(food: any, changes: object = {}) {
  const origin = { food, style: food.labelStyle };
  const label = { ...typedLabelOf(origin), ...changes };
  const { data, error } = packetLabelSchema(origin).safeParse(label);
  return { shown: { ...label, ...filledTexts(origin, label) }, fixed: data!, error };
}
const labelsOf = (food: any) => portionsOf(food).map(({ label }) => label);

it('fills the form from a catalogue food', () => {
  expect(fix(cookies).shown).toMatchObject({ servingName: '3 cookies', kcal: '159.8' });
  expect(fix(spread).shown).toMatchObject({ basis: 'hundred', servingAmount: '', kcal: '539' });
});

it('converts the figures that it filled in, and re-reads only those that were typed', () => {
  const { shown, fixed } = fix(bar, { basis: 'hundred', saltUnit: 'salt', fat: '10' });
  expect(shown).toMatchObject({ kcal: '367.65', sodium: '0.515' });
  expect(fixed).toMatchObject({
    kcal: expect.closeTo(250),
    sodium: expect.closeTo(140),
    fat: expect.closeTo(6.8),
  });
});

it('leaves a food as it was, whichever way its units are switched, time after time', () => {
  const style = fc.record({
    basis: fc.constantFrom('serving', 'hundred'),
    energyUnit: fc.constantFrom('kcal', 'kJ'),
    saltUnit: fc.constantFrom('sodium', 'salt'),
    servingUnit: fc.constantFrom('g', 'ml'),
  });
  const foods = fc.constantFrom(bar, { ...cola, gramsPerMl: 1.04, sodium: 45 });
  fc.assert(
    fc.property(foods, fc.array(style, { maxLength: 3 }), (food, styles) => {
      const after = styles.reduce((before, changes) => fix(before, changes).fixed, food);
      expect(fix(after, { servingUnit: food.servingUnit }).fixed).toMatchObject({
        kcal: expect.closeTo(food.kcal),
        sodium: expect.closeTo(food.sodium!),
        servingAmount: expect.closeTo(food.servingAmount!),
        protein: null,
      });
    }),
    { seed: 16, numRuns: 60 },
  );
});

it('asks for a serving size when figures cannot be converted without one', () => {
  for (const { error } of [fix(dish, { basis: 'hundred' }), fix(spread, { basis: 'serving' })]) {
    expect(error?.issues).toMatchObject([{ path: ['servingAmount'] }]);
  }
  expect(fix(spread, { basis: 'serving', servingAmount: '15' }).fixed.kcal).toBeCloseTo(80.85);
});

it("scales a catalogue's figures with the serving's weight, but not those typed for a serving", () => {
  expect(fix(bar, { servingAmount: '34' }).shown.kcal).toBe('125');
  const own = fix(bar, { kcal: '260' }).fixed;
  expect(fix(own, { servingAmount: '70' }).fixed.kcal).toBe(260);
});

it("lets the other portions follow the serving's weight, except those of a set weight", () => {
  const bread = {
    ...sampleFood('Bread', 250, {
      '1 slice (30 g)': 30,
      '1 thick slice (45 g)': 45,
      '1 oz (28 g)': 28,
    }),
  };
  bread.portions!.push({ label: '1 pack (800 g)', amount: 800, kind: 'container' });
  const others = (changes: object) => labelsOf(fix(bread, changes).fixed).slice(-3);
  expect(others({ servingAmount: '40' })).toEqual([
    '1 thick slice (60 g)',
    '1 oz (28 g)',
    '1 pack (800 g)',
  ]);
  expect(others({ servingName: '2 slices', servingAmount: '60' })).toEqual(
    labelsOf(bread).slice(1),
  );
  expect(others({ servingName: '1 roll', servingAmount: '70' })).toEqual(labelsOf(bread).slice(1));
});

it('keeps 3 servings when the serving is renamed or reweighed', () => {
  for (const changes of [
    { servingName: 'boiled one' },
    { servingName: 'big one', servingAmount: '56' },
  ]) {
    const { fixed } = fix(egg, changes);
    expect(carryHelping(portions(3, egg), egg, fixed)).toEqual(portions(3, fixed));
  }
  const { fixed } = fix(dish, { servingName: 'box' });
  expect(carryHelping(portions(3, dish), dish, fixed)).toEqual(portions(3, fixed));
});

it('keeps a drink weighable, and an estimate marked until calories are typed', () => {
  const drink = { ...cola, gramsPerMl: 1.04, kcalEstimated: true, doubtful: true };
  expect(unitsOf(fix(drink).fixed)).toEqual(unitsOf(drink));
  expect(fix(drink).fixed.kcalEstimated).toBe(true);
  expect(fix(drink).fixed.doubtful).toBeUndefined();
  expect(fix(drink, { kcal: '140' }).fixed.kcalEstimated).toBe(false);
});
