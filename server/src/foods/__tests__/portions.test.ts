import { describe, expect, it } from 'vitest';
import { nameParts } from '../clean/nameParts';
import { servingOf } from '../measures/labelMeasures';
import { withPortions } from '../measures/measure';
import { catalogueBuilder, portionsOf } from './support/builtFoods';
import {
  brandedFood,
  legacyFood,
  openFood,
  surveyFood,
  withCheckDigit,
} from './support/sourceFiles';

const built = catalogueBuilder();
const codeAt = (at) => withCheckDigit(88800000000 + at);
const labelled = (...products) =>
  products.map(([name, figures, serving, brandedFoodCategory], at) =>
    brandedFood(codeAt(100 + at), name, 'Maker', figures, serving, { brandedFoodCategory }),
  );

function labelPortions(name, servingText, servingAmount, unit = 'g') {
  const row = { name, servingText, servingAmount, unit, category: '' };
  return portionsOf(withPortions({ unit, ...servingOf([row], nameParts(name), unit) }));
}

it.each([
  ['1 ONZ', 28.35, 'g', '1 oz (28 g) weight'],
  ['8 OZA', 240, 'ml', '8 fl oz (240 ml) volume'],
  ['0.33 cup', 30, 'g', '1/3 cup (30 g) volume'],
  ['1.5 Cup (85g) Per Serving', 85, 'g', '1 1/2 cups (85 g) volume'],
  ['1/4 tsp', 0.699999988, 'g', '1/4 tsp (0.7 g) volume'],
  ['15 CHIPS | ABOUT', 28, 'g', '15 chips (28 g) whole'],
  ['38 g (5 HEARTS)', 38, 'g', '5 hearts (38 g) whole'],
  ['1 CAN', 355, 'ml', '1 can (355 ml) container'],
  ['2 SLICES', 56, 'g', '2 slices (56 g) slice'],
  ['30 GRM', 30, 'g', '1 serving (30 g) serving'],
  ['Amount per serving', 69, 'g', '1 serving (69 g) serving'],
  ['100 GRM', 100, 'g', '100 g weight'],
  ['1 bar', 0, 'g', '100 g weight'],
])('writes the serving %j', (text, amount, unit, portion) => {
  expect(labelPortions('Snack', text, amount, unit)[0]).toBe(portion);
});

it.each([
  ['Twisters', '3 cookies', 34, '1 cookie (11.3 g) whole'],
  ['Almond Butter Cups', '2 cups', 40, '1 cup (20 g) whole'],
  ['Turkey Nuggets', '5 pcs', 90, '1 piece (18 g) whole'],
  ['Dark Chocolate', '4 pieces', 40, '1 piece (10 g) piece'],
  ['Mushroom Pizza', '0.25 PIZZA', 130, '1 pizza (520 g) whole'],
  ['Corn Chips', '1 oz (28g/about 14 chips)', 28, '1 chip (2 g) whole'],
])('finds one of %s in %j', (name, text, amount, one) => {
  expect(labelPortions(name, text, amount).at(-1)).toBe(one);
});

describe('a generic food', () => {
  it('has for its default what people usually eat', async () => {
    const eaten = (name, portions, usual) =>
      surveyFood(String(usual), name, [100, 5, 10, 4], {
        ...portions,
        'Quantity not specified': usual,
      });
    const { named } = await built({
      survey: [
        eaten('Medlar', { '1 small': 70, '1 medium': 130, '1 large': 180 }, 130),
        eaten('Succotash', { '1 cup': 180 }, 90),
        eaten('Brittle', { '1 cubic inch': 28 }, 28),
        eaten('Mortadella', { '1 small or thin slice': 15, '1 medium or regular slice': 28 }, 56),
        eaten('Macaroon', { '1 small/regular': 30 }, 60),
      ],
    });
    expect(named('Medlar').servingLabel).toBe('1 medium (130 g)');
    expect(named('Succotash').servingLabel).toBe('1/2 cup (90 g)');
    expect(named('Brittle').servingLabel).toBe('1 serving (28 g)');
    expect(named('Mortadella').servingLabel).toBe('2 slices (56 g)');
    expect(named('Macaroon').servingLabel).toBe('1 medium (30 g)');
  });

  it('never defaults to a whole roast or a pound, but may to a large order', async () => {
    const { named } = await built({
      legacy: [
        legacyFood('1', 'Bison', [200, 28, 0, 9], { '1 roast': 640, '3 oz': 85 }),
        legacyFood('2', 'Emu', [150, 28, 0, 4], { '1 lb': 454, '1 oz': 28.35 }),
        legacyFood('3', 'Poutine', [250, 8, 25, 13], { '1 serving': 350 }),
      ],
    });
    expect(['Bison', 'Emu', 'Poutine'].map((name) => named(name).servingLabel)).toEqual([
      '3 oz (85 g)',
      '100 g',
      '1 serving (350 g)',
    ]);
  });

  it('knows one of itself from a part of it, wherever the source puts the count', async () => {
    const { named } = await built({
      legacy: [
        legacyFood('1', 'Nuts, pilinuts', [719, 11, 4, 80], { '1 oz (14 kernels)': 28 }),
        legacyFood('2', 'Huckleberries', [37, 0, 9, 0], { '50 berries': 70 }),
      ],
      survey: [
        surveyFood('3', 'Pizza, white', [270, 12, 30, 11], {
          '1 piece, large pizza': 120,
          '1 extra-large pizza (16-18" diameter)': 1280,
        }),
      ],
    });
    expect(portionsOf(named('Pilinuts'))).toContain('1 kernel (2 g) whole');
    expect(portionsOf(named('Huckleberries'))).toContain('1 berry (1.4 g) whole');
    expect(portionsOf(named('Pizza, white'))).toEqual(
      expect.arrayContaining(['1 large slice (120 g) slice', '1 extra large pizza (1280 g) whole']),
    );
  });

  it('is in ml if it is a drink, and can be weighed too', async () => {
    const { named } = await built({
      survey: [surveyFood('1', 'Kvass', [30, 0, 7, 0], { '1 fl oz': 31, '1 cup': 248 })],
    });
    expect(named('Kvass')).toMatchObject({
      servingLabel: '1 cup (240 ml)',
      gramsPerMl: 1.033,
      kcal: 74.4,
    });
    expect(named('Whole milk').gramsPerMl).toBeCloseTo(1.03, 2);
  });

  it('knows its family, whether it must be cooked, and its other form', async () => {
    const { named } = await built({
      legacy: [
        legacyFood('1', 'Rice, wild, raw', [357, 15, 75, 1, 6, 2]),
        legacyFood('2', 'Rice, wild, cooked', [101, 4, 21, 0, 2, 1]),
        legacyFood('3', 'Fish, cusk, raw', [87, 19, 0, 1]),
        legacyFood('4', 'Fish, cusk, cooked, dry heat', [112, 24, 0, 1]),
        legacyFood('5', 'Loquats, raw', [47, 0, 12, 0, 2, 9]),
        legacyFood('6', 'Flan, dry mix', [348, 0, 92, 0]),
        legacyFood('7', 'Flan, dry mix, prepared with milk', [113, 3, 19, 3]),
      ],
    });
    const id = (code) => `f_usda-sr-legacy-${code}`;
    expect(named('Wild rice, raw')).toMatchObject({
      state: 'dry',
      counterpartId: id(2),
      family: 'Rice',
    });
    expect(named('Wild rice, cooked').counterpartId).toBe(id(1));
    expect(named('Cusk, raw')).toMatchObject({ state: 'raw', counterpartId: id(4) });
    expect(named('Flan, dry mix').state).toBe('ingredient');
    for (const name of ['Cusk, cooked', 'Loquats, raw', 'Flan, dry mix, prepared with milk']) {
      expect(named(name)).not.toHaveProperty('state');
      expect(named(name)).not.toHaveProperty('family');
    }
  });

  it('under a short name, has the raw form of the cooked food most like it', async () => {
    const { named } = await built({
      legacy: [
        legacyFood('1', 'Pork, loin, chops, lean, broiled', [180, 27, 0, 7.5]),
        legacyFood('2', 'Pork, loin, chops, lean, raw', [127, 22, 0, 4]),
        legacyFood('3', 'Pork, rib, chops, broiled', [280, 22, 0, 21]),
        legacyFood('4', 'Pork, rib, chops, raw', [220, 17, 0, 17]),
        legacyFood('5', 'Beans, lima, boiled', [105, 5, 21, 0.4]),
        legacyFood('6', 'Beans, lima, raw', [338, 21, 63, 1]),
      ],
    });
    expect(named('Pork chop').counterpartId).toBe('f_usda-sr-legacy-2');
    expect(named('Baked beans')).not.toHaveProperty('counterpartId');
  });
});

describe('borrowing', () => {
  const branded = labelled(
    ['SPREADO HAZELNUT SPREAD', [540, 5, 60, 31], '37 g 2 tbsp'],
    ['HAZELNUT SPREAD', [530, 5, 58, 30], '37 g 2 tbsp'],
    ['SPREADO MILKSHAKE', [80, 3, 12, 2], '330 ml 1 bottle'],
    ['GINGER THINS', [440, 6, 75, 13], '30 g 5 cookies'],
    ['GINGER THINS, LEMON', [445, 6, 74, 14], '28 g 1 ONZ'],
    ['JALFREZI', [90, 2, 9, 5, 1, 5, 400], '125 g 0.5 cup', 'Oriental, Mexican & Ethnic Sauces'],
  );

  it('gives a product the serving, piece and density of those like it in name and figures', async () => {
    const { named, report } = await built({
      branded,
      open: [
        openFood(codeAt(1), 'Spreado', [6, 57, 32]),
        openFood(codeAt(2), 'Zwurbel', [50, 45, 0]),
        openFood(codeAt(3), 'Jus de coing 33cl', [0, 11, 0], { lang: 'fr' }),
      ],
    });
    expect(portionsOf(named('Spreado'))).toEqual(['~2 tbsp (37 g) volume']);
    expect(named('Spreado')).toMatchObject({ gramsPerMl: 1.233, packaged: true });
    expect(portionsOf(named('Zwurbel'))).toEqual(['100 g weight']);
    expect(portionsOf(named('Jus de coing'))).toEqual(['1 can (330 ml) container']);
    expect(portionsOf(named('Ginger Thins, Lemon'))).toEqual([
      '1 oz (28 g) weight',
      '~1 thin (6 g) whole',
    ]);
    expect(report).toContain('1 have no serving');
  });

  it('gives a British dish a helping, and tells it from the sauce that is sold under its name', async () => {
    const { named } = await built({
      branded,
      cofid: [['19-001', 'Curry, chicken jalfrezi, homemade', 'MR', 110, 9, 5, 6, 3, 300]],
    });
    expect(portionsOf(named('Chicken jalfrezi, homemade'))).toEqual(['~1 1/2 cups (360 g) volume']);
    expect(named('Chicken jalfrezi, homemade')).not.toHaveProperty('state');
    expect(named('Jalfrezi').state).toBe('ingredient');
  });
});
