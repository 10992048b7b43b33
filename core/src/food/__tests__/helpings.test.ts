import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { mealAt, mealItemSchema } from '../entries';
import {
  defaultHelping,
  helpingOf,
  isAllowed,
  itemFor,
  unitMeasure,
  usualHelping,
} from '../helpings';
import { withNamedPortions } from '../namedPortions';
import { kcalOf, totalNutrients } from '../nutrients';
import { describeAmount } from '../portionLabels';
import {
  cola,
  cookies,
  dish,
  egg,
  oats,
  sampleFood,
  spread,
  measuresOf,
  portions,
  weighed,
} from './sampleFoods';

const labelsOf = (food: any) => measuresOf(food).map(({ label }) => label);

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

  it('marks the 100 g of a food with no serving as a placeholder', () => {
    expect(labelsOf(spread)).toEqual(['g', 'oz']);
    expect(defaultHelping(spread)).toEqual({ ...weighed(100), isPlaceholder: true });
    expect(usualHelping(spread, itemFor(spread, weighed(100)))).toEqual(weighed(100));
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

  it('weighs a drink through its density, within what an entry can hold', () => {
    const milk = { ...cola, gramsPerMl: 1.03 };
    const saved = itemFor(milk, { quantity: 250, measure: unitMeasure('g', milk) });
    expect(describeAmount(saved)).toBe('250 g');
    expect(kcalOf(saved)).toBeCloseTo((250 / 1.03) * 0.42);
    expect(helpingOf(saved).quantity).toBe(250);

    for (const drink of [milk, { ...cola, gramsPerMl: 0.92 }]) {
      for (const quantity of [0.1, 0.2, 4500, 5000]) {
        const helping = { quantity, measure: unitMeasure('g', drink) };
        expect(isAllowed(helping)).toBe(mealItemSchema.safeParse(itemFor(drink, helping)).success);
      }
    }
  });

  it('keeps the usual amount when a serving is only renamed', () => {
    const renamed = sampleFood('Egg', 143, { '1 boiled one': 50 }, { source: 'own' });
    expect(usualHelping(renamed, itemFor(egg, portions(3, egg)))).toEqual(portions(3, renamed));
  });

  it("lists a named portion with its food and the food's correction, and saves no copy", () => {
    const named = [{ id: '', foodId: 'Oats', name: 'my bowl', amount: 320, unit: 'g' as const }];
    const mine = withNamedPortions(
      { ...oats, source: 'own', sourceId: 'x', corrects: 'Oats' },
      named,
    );
    expect(labelsOf(withNamedPortions(oats, named))).toContain('my bowl (320 g)');
    expect(labelsOf(withNamedPortions(egg, named))).toEqual(labelsOf(egg));

    const saved = itemFor(mine, portions(2, mine, 2));
    expect(kcalOf(saved)).toBeCloseTo(6.4 * 379);
    expect(usualHelping(mine, saved)).toEqual(portions(2, mine, 2));
    expect(labelsOf(saved)).toEqual(labelsOf(oats));
  });

  it('forgets a portion that an own food no longer has', () => {
    const last = itemFor(egg, portions(2, egg));
    const edited = sampleFood('Egg', 143, { '1 omelette': 120 }, { source: 'own' });
    expect(usualHelping(edited, last)).toEqual(portions(1, edited));
  });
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
