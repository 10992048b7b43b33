import { foodSchema } from '@tracker/core/food/food';
import { expect, it } from 'vitest';
import { catalogueBuilder, portionsOf } from './support/builtFoods';

const built = catalogueBuilder();
const per100 = (food, nutrient) => (food[nutrient] / food.servingAmount) * 100;

it("reads CoFID's traces, unknowns, shared codes and drinks", async () => {
  const { foods, named, report } = await built({
    cofid: [
      ['13-669', 'Samphire, boiled in unsalted water', 'DG', '23', 1.2, 'Tr', 0.5, 'N', '(800)'],
      ['13-669', 'Medlars, flesh only, average', 'FA', 42, 0.5, 10.6, 'Tr', 10.6, 6],
      ['17-001', 'Sugar, caster', 'SC', 394, 'Tr', 105, 0, 105, 5],
      ['17-002', 'Perry', 'QC', 40, 'Tr', 3, 0, 3, 7],
      ['17-003', 'Mace', 'H', 'N', 6, 'N', 32, 'N', 80],
    ],
  });
  expect(new Set(foods.map(({ id }) => id)).size).toBe(4);
  expect(named('Samphire, boiled')).toMatchObject({ id: 'f_cofid-13-669', carbs: 0, sugar: null });
  expect(per100(named('Samphire, boiled'), 'sodium')).toBeCloseTo(800);
  expect(per100(named('Medlars'), 'sodium')).toBeCloseTo(6, 1);
  expect(per100(named('Caster sugar'), 'sugar')).toBeCloseTo(100, 0);
  expect(named('Perry').servingUnit).toBe('ml');
  expect(per100(named('Perry'), 'kcal')).toBeCloseTo(40);
  expect(report).toContain('1 dropped: no calories');
});

it("logs a chain's item by the item, with a weight only if the menu gives a possible one", async () => {
  const { foods, named, report } = await built({
    menu: [
      '1,2017,Patty Shack,Tower Burger,Burgers,,,,900,50,40,60,',
      '1,2018,Patty Shack,Tower Burger,Burgers,,,,"1,040",60,40,70,',
      '2,2018,Patty Shack,10 Turkey Dippers,Entrees,,,10 Dippers,440,24,26,27,',
      '3,2018,Patty Shack,6 Pc Wings w/ Honey,Entrees,180,g,,480,36,12,32,',
      '4,2018,Patty Shack,"Limeade, Large",Beverages,20,oz,Large,250,,62,0,<1',
      '5,2018,Patty Shack,4 Cheese Melt,Sandwiches,2,g,,600,25,45,35,',
      '6.0, 2018.0, Patty Shack, "Garden, Medium", Pizza, 1E2, g, 1 Slice; 1/8 Pizza, 220,9,28,8,\r',
      '  ',
      '7,2018,Patty Shack,Daily Special,Entrees,,,,,,,,',
    ],
  });
  expect(foods.map((food) => foodSchema.parse(food))).toHaveLength(6);
  expect(named('Tower Burger')).toMatchObject({
    id: 'f_menustat-1',
    brand: 'Patty Shack',
    menuYear: 2018,
    packaged: true,
    kcal: 1040,
    servingLabel: '1 item',
    servingAmount: null,
    portions: [],
  });
  expect(named('Turkey Dippers, 10 pieces')).toMatchObject({
    servingLabel: '10 pieces',
    kcal: 440,
  });
  expect(portionsOf(named('Wings with Honey, 6 pieces'))).toEqual([
    '6 pieces (180 g) whole',
    '1 piece (30 g) whole',
  ]);
  expect(named('Limeade, Large')).toMatchObject({
    servingLabel: '1 item (591 ml)',
    kcal: 250,
    protein: 0,
  });
  expect(named('4 Cheese Melt')).toMatchObject({ servingAmount: null, kcal: 600 });
  expect(portionsOf(named('Garden, Medium'))).toContain('1 pizza (800 g) whole');
  expect(report).toContain('1 dropped: from an older year');
});
