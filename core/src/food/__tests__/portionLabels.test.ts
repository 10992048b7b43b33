import { expect, it } from 'vitest';
import { describeAmount } from '../portionLabels';

it.each([
  ['1 apple (182 g)', 182, 0.5, '½ apple (91 g)'],
  ['1 large egg', 50, 2, '2 large eggs (100 g)'],
  ['1 medium', 118, 2, '2 medium (236 g)'],
  ['1 cup, chopped', 90, 1.5, '1½ cups, chopped (135 g)'],
  ['1 tbsp (14 g)', 14, 2, '2 tbsp (28 g)'],
  ['1 tsp (8 g)', 8, 0.13, '⅛ tsp (1 g)'],
  ['1 egg white', 33, 2, '2 egg whites (66 g)'],
  ['1 patty with gravy', 85, 2, '2 patties with gravy (170 g)'],
  ['1 can or bottle', 350, 2, '2 cans or bottles (700 g)'],
  ['1 medium or regular slice (28 g)', 28, 2, '2 medium or regular slices (56 g)'],
  ['3 cookies (34 g)', 34, 2, '6 cookies (68 g)'],
  ['3 cookies (33 g)', 33, 1 / 3, '1 cookie (11 g)'],
  ['1/2 cup (40 g)', 40, 1, '½ cup (40 g)'],
  ['1/2 cup (40 g)', 40, 4, '2 cups (160 g)'],
  ['1/12 cake (80 g)', 80, 1, '1/12 cake (80 g)'],
  ['1/5 pizza (80 g)', 80, 2, '2/5 pizza (160 g)'],
  ['12 oz can', 340, 2, '2 × 12 oz can (680 g)'],
  ['my bowl (320 g)', 320, 2, '2 × my bowl (640 g)'],
  ['30 g', 30, 1, '30 g'],
  ['30 g', 30, 1.5, '45 g'],
  ['10 pieces', null, 0.6, '6 pieces'],
])('describes servings of %s', (servingLabel, servingAmount, servings, text) => {
  expect(describeAmount({ servingLabel, servingAmount, servingUnit: 'g', servings })).toBe(text);
});
