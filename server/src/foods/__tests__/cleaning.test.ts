import { describe, expect, it } from 'vitest';
import { genericName } from '../clean/genericNames';
import { genericPortions } from '../clean/genericPortions';
import { labelPortions } from '../clean/portions';
import { brandName, productName } from '../clean/productNames';

it.each([
  ['SWEET RELISH, SWEET', 'Sweet Relish'],
  ['BAKED CHIPS, MESQUITE BBQ', 'Baked Chips, Mesquite BBQ'],
  ['SANDWICH COOKIES 1X14.3 OZ', 'Sandwich Cookies'],
  ['Chicken Stock, 32 oz Carton', 'Chicken Stock'],
  ['Golden Hominy 12-30 oz', 'Golden Hominy'],
  ['Fruit Strip Grape .5oz', 'Fruit Strip Grape'],
  ['20 G PROTEIN BAR', '20 G Protein Bar'],
  ['1/4 LB BEEF PATTIES', '1/4 Lb Beef Patties'],
  ["MCCANN'S OATS WITH M&M'S", "McCann's Oats with M&M's"],
  ['CHEF MARIO Pizza Sauce', 'Chef Mario Pizza Sauce'],
  ['Mac &amp; Cheese®\n', 'Mac & Cheese'],
  ['crème fraîche 3,5%', 'Crème fraîche 3,5%'],
  ['70513 TURKEY WRAP', 'Turkey Wrap'],
  ['???', ''],
])('writes the product %j as %j', (published, name) => {
  expect(productName(published)).toBe(name);
});

it.each([
  ['The Kroger Co.', 'Kroger'],
  ['GENERAL MILLS SALES INC.', 'General Mills'],
  ['[[Conagra Brands, Inc]]', 'Conagra'],
  ['Tyson Foods Inc.', 'Tyson'],
  ['Best Foods', 'Best Foods'],
  ['Coca-Cola USA Operations', 'Coca-Cola'],
  ['N/A', ''],
  ['ENRICHED MACARONI PRODUCT', ''],
])('writes the maker %j as %j', (published, brand) => {
  expect(brandName(published)).toBe(brand);
});

it.each([
  ['Pecans, NFS', 'Pecans', null],
  ['Collards, NS as to form, cooked', 'Collards, cooked', null],
  ['Soup, egg drop', 'Egg drop soup', null],
  ['Soup, canned', 'Soup, canned', null],
  ['Fish, cusk, cooked, dry heat', 'Cusk, cooked', null],
  ['Beans, navy, mature seeds, cooked, boiled', 'Navy beans, boiled', null],
  ["WENDY'S, CLASSIC DOUBLE, with cheese", 'Classic Double, with cheese', "Wendy's"],
  ['Whopper (Burger King)', 'Whopper', 'Burger King'],
  ['Frybread (Navajo)', 'Frybread (Navajo)', null],
])('writes the generic food %j as %j', (description, name, brand) => {
  expect(genericName(description)).toEqual({ name, brand });
});

it.each([
  ['1 ONZ', 28.35, 'g', '1 oz (28 g)'],
  ['8 OZA', 240, 'ml', '8 fl oz (240 ml)'],
  ['0.33 cup', 30, 'g', '1/3 cup (30 g)'],
  ['1.5 Cup (85g) Per Serving', 85, 'g', '1 1/2 cup (85 g)'],
  ['1/4 tsp', 0.699999988, 'g', '1/4 tsp (0.7 g)'],
  ['15 CHIPS | ABOUT', 28, 'g', '15 chips (28 g)'],
  ['38 g (5 HEARTS)', 38, 'g', '5 hearts (38 g)'],
  ['30 GRM', 30, 'g', '30 g'],
  ['Amount per serving', 69, 'g', '69 g'],
  ['1 bar', 0, 'g', undefined],
])('writes the serving %j', (text, amount, unit, label) => {
  expect(labelPortions(text, amount, unit)[0]?.label).toBe(label);
});

describe("a generic food's default portion", () => {
  const first = (portions, usualAmount, kcal = 100) => {
    const listed = Object.entries(portions).map(([label, amount]) => ({ label, amount }));
    return genericPortions({ portions: listed, usualAmount }, kcal, null)[0].label;
  };

  it('is the one that people usually eat', () => {
    expect(first({ '1 small': 70, '1 medium': 130, '1 large': 180 }, 130)).toBe('1 medium (130 g)');
    expect(first({ '1 cup': 180 }, 90)).toBe('1/2 cup (90 g)');
    expect(first({ '1 nut': 1.5, '1 cubic inch': 28 }, 28)).toBe('1 serving (28 g)');
  });

  it('is never a whole roast or a pound, but may be a large order', () => {
    expect(first({ '1 roast': 640, '3 oz': 85 }, null, 200)).toBe('3 oz (85 g)');
    expect(first({ '1 lb': 454, '1 oz': 28.35 }, null, 150)).toBe('100 g');
    expect(first({ '1 serving': 350 }, null, 350)).toBe('1 serving (350 g)');
  });
});
