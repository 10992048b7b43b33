import { expect, it } from 'vitest';
import { genericName } from '../clean/genericNames';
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
  ['Lone Star Nut & Food Co.', 'Lone Star Nut'],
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
  ['Curry, lamb rogan josh, homemade', 'Lamb rogan josh, homemade', null],
  ['Curry, beef, retail, reheated', 'Beef curry', null],
  ['Milk, whole, UHT', 'Milk, whole, UHT', null],
  ['Frybread (Navajo)', 'Frybread (Navajo)', null],
])('writes the generic food %j as %j', (description, name, brand) => {
  expect(genericName(description)).toMatchObject({ name, brand });
});
