import { expect, it } from 'vitest';
import { foodSchema } from '../food';
import { brandLine, creditLine } from '../sources';

it("credits a menu item with its chain and year, and the player's own food with nothing", () => {
  const item = { source: 'menustat', brand: 'Patty Shack', menuYear: 2018 };
  expect(brandLine(item)).toBe('Patty Shack, 2018 menu');
  expect(creditLine(item)).toMatch(/^Patty Shack, 2018 menu\. MenuStat/);
  expect(creditLine({ source: 'cofid' })).toContain('Open Government Licence v3.0');
  expect(creditLine({ source: 'own' })).toBeNull();
});

it("takes a later server's sources, fields and kinds in its stride", () => {
  const food = foodSchema.parse({
    id: 'f_ciqual-1',
    name: 'Aligot',
    brand: null,
    barcode: null,
    kcal: 300,
    kcalEstimated: false,
    servingLabel: '1 ladle (150 g)',
    servingAmount: 150,
    servingUnit: 'g',
    portions: [{ label: '1 ladle (150 g)', amount: 150, kind: 'utensil' }],
    source: 'ciqual',
    state: 'frozen',
    iron: 1,
  });
  expect([food.state, food.portions[0].kind]).toEqual([undefined, undefined]);
  expect(creditLine(food)).toBe('Source: ciqual');
});
