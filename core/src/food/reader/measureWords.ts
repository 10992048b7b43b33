import { UNIT_SIZES } from '../helpings';
import { searchWords } from '../words';

function bySpelling<Value>(rows: [spellings: string, value: Value][]) {
  return new Map(
    rows.flatMap(([spellings, value]) =>
      searchWords(spellings).map((spelling) => [spelling, value] as const),
    ),
  );
}

export interface Unit {
  name: string;
  g?: number;
  ml?: number;
  britishMl?: number;
  /** A kitchen's measure, which a food may list a weight for. */
  isHousehold?: boolean;
}

export const UNITS = bySpelling<Unit>([
  ['g gr gm gms gram gramme', { name: 'g', g: 1 }],
  ['kg kgs kilo kilogram', { name: 'kg', g: 1000 }],
  ['oz ozs ounce', { name: 'oz', g: UNIT_SIZES.oz }],
  ['lb lbs pound', { name: 'lb', g: 16 * UNIT_SIZES.oz }],
  ['ml mls cc millilitre milliliter', { name: 'ml', ml: 1 }],
  ['cl', { name: 'cl', ml: 10 }],
  ['dl', { name: 'dl', ml: 100 }],
  ['l ltr litre liter', { name: 'l', ml: 1000 }],
  ['floz', { name: 'fl oz', ml: UNIT_SIZES['fl oz'] }],
  ['cubicinch', { name: 'cubic inch', ml: 16.4, isHousehold: true }],
  ['quart qt', { name: 'quart', ml: 946, isHousehold: true }],
  ['pint pt', { name: 'pint', ml: 473, britishMl: 568, isHousehold: true }],
  ['cup c cupful', { name: 'cup', ml: 240, isHousehold: true }],
  ['tbsp tbs tbl tblsp tablespoon spoon spoonful', { name: 'tbsp', ml: 15, isHousehold: true }],
  ['dessertspoon', { name: 'dessertspoon', ml: 10, isHousehold: true }],
  ['tsp teaspoon', { name: 'tsp', ml: 5, isHousehold: true }],
]);

/** A word that measures food out, with what it typically holds where a food does not say. */
export interface Holder {
  /** Holders of one family can stand in for each other. */
  family: 'slice' | 'piece' | 'shape' | 'pack' | 'vessel' | 'dish' | 'heap' | 'dab' | 'serving';
  g?: number;
  ml?: number;
  britishMl?: number;
}

export const HOLDERS = bySpelling<Holder>([
  ['slice rasher strip wedge sliver', { family: 'slice', g: 30 }],
  ['piece pc pcs', { family: 'piece' }],
  ['square cube chunk segment', { family: 'piece', g: 10 }],
  [
    'link spear stalk stem floret fillet filet ear leaf sheet clove head bunch',
    { family: 'shape' },
  ],
  ['sprig stick bar ball loaf rack slab wheel', { family: 'shape' }],
  ['pack package packet bag pouch box sachet sleeve tube', { family: 'pack' }],
  ['pot tub container', { family: 'pack', g: 150 }],
  ['block', { family: 'pack', g: 350 }],
  ['jar', { family: 'pack', g: 400 }],
  ['punnet', { family: 'pack', g: 250 }],
  ['can tin', { family: 'vessel', ml: 355, britishMl: 330, g: 400 }],
  ['bottle', { family: 'vessel', ml: 500 }],
  ['glass carton tumbler', { family: 'vessel', ml: 250 }],
  ['mug', { family: 'vessel', ml: 300 }],
  ['pitcher jug carafe', { family: 'vessel', ml: 1500 }],
  ['flute', { family: 'vessel', ml: 125 }],
  ['shot jigger', { family: 'dab', ml: 44, britishMl: 25 }],
  ['bowl bowlful', { family: 'dish', ml: 350, g: 300 }],
  ['plate plateful', { family: 'dish', ml: 450, g: 350 }],
  ['katori ramekin', { family: 'dish', ml: 150, g: 150 }],
  ['handful fistful palmful', { family: 'heap', ml: 90, g: 30 }],
  ['scoop', { family: 'heap', ml: 120, g: 30 }],
  ['ladle ladleful', { family: 'heap', ml: 120, g: 120 }],
  ['dollop schmear', { family: 'dab', ml: 30, g: 30 }],
  ['forkful mouthful', { family: 'dab', ml: 20, g: 20 }],
  ['splash', { family: 'dab', ml: 30, g: 9 }],
  ['knob drizzle squirt squeeze smear', { family: 'dab', ml: 11, g: 10 }],
  ['glug', { family: 'dab', ml: 40, g: 18 }],
  ['pat dab scrape sprinkle sprinkling pump', { family: 'dab', g: 5 }],
  ['pinch dash', { family: 'dab', ml: 15, g: 0.5 }],
  ['serving portion helping order side', { family: 'serving' }],
]);

export interface Size {
  name: string;
  /** Against a medium one. */
  factor: number;
}

export const SIZES = bySpelling<Size>([
  ['mini miniature tiny funsize bitesize snacksize', { name: 'mini', factor: 0.35 }],
  ['personal', { name: 'personal', factor: 0.5 }],
  ['small sm little tall thin', { name: 'small', factor: 0.7 }],
  ['medium med grande', { name: 'medium', factor: 1 }],
  ['large lg lrg big venti thick', { name: 'large', factor: 1.35 }],
  ['footlong', { name: 'footlong', factor: 2 }],
  ['extralarge xl jumbo huge giant kingsize trenta', { name: 'extra large', factor: 1.7 }],
]);

/** Measures that are written as two words, and the one word that the tables know them by. */
export function joinedMeasure(first: string, second: string) {
  if ((first === 'fl' || first === 'fluid') && UNITS.get(second)?.name === 'oz') return 'floz';
  if (first === 'cubic' && second === 'inch') return 'cubicinch';
  const isSize = second === 'size' || second === 'sized';
  if (isSize && SIZES.has(first)) return first;
  const joined = first + (isSize ? 'size' : second);
  return SIZES.has(joined) && first.length > 2 ? joined : undefined;
}

const counting = (words: string, from: number, step: number) =>
  words.split(' ').map((word, at): [string, number] => [word, from + at * step]);

export const NUMBER_WORDS = bySpelling([
  ...counting('one two three four five six seven eight nine ten eleven twelve', 1, 1),
  ...counting('thirteen fourteen fifteen sixteen seventeen eighteen nineteen', 13, 1),
  ...counting('twenty thirty forty fifty sixty seventy eighty ninety hundred', 20, 10),
  ['a an another', 1],
  ['couple', 2],
  ['few', 3],
  ['several', 4],
  ['dozen', 12],
  ['half', 1 / 2],
  ['third', 1 / 3],
  ['quarter', 1 / 4],
]);
