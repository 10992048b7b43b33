import { LONGEST_BRAND, LONGEST_FOOD_NAME, type ServingUnit } from '@tracker/core/food/food';
import { UNIT_SIZES } from '@tracker/core/food/helpings';
import type { CatalogueFood } from '../catalogueFood';
import { contradictsItself, isPossible, scaled } from '../clean/figures';
import { nameParts } from '../clean/nameParts';
import { plainText, shortened, tidied } from '../clean/text';
import { liquidDensity, measuredDensity } from '../measures/density';
import { thingIn, withKinds } from '../measures/kinds';
import { canBeServed, withPortions, wordingText, type Wording } from '../measures/measure';
import { readWordings } from '../measures/wording';
import type { Figures, MenuRow } from '../sources/sourceRow';
import { DOUBTFUL_STANDING } from './finishProduct';
import type { Tally } from './tally';

const STANDINGS = { item: -1.2, topping: -2.4 };
const ONE_ITEM: Wording = { count: 1, noun: 'item' };
/** What an item's name may leave unsaid: "Cream of Broccoli" is a soup. */
const KIND_OF_CATEGORY: Record<string, string> = {
  Burgers: 'burger',
  Pizza: 'pizza',
  Salads: 'salad',
  Sandwiches: 'sandwich sub',
  Soup: 'soup',
};
/** A party tray, in hundreds of grams. */
const HEAVIEST_ITEM = 25;

const SAID_PIECES = /\b(\d+) ?(?:pcs?|pieces?|count|ct)\b\.?/i;
const LEADING_COUNT = /^(\d+) (?!(?:oz|in|inch|lb|for|cheese|meat|topping)\b)(?=([a-z][^,&\d]*))/i;

/** Moves the count to the end: "10 Chicken Nuggets" is "Chicken Nuggets, 10 pieces". */
function nameAndPieces(published: string): { name: string; pieces?: number } {
  const name = plainText(published)
    .replace(/\bw\/o(?:ut)?\b/gi, 'without')
    .replace(/\bw\/ ?/gi, 'with ')
    .replace(/(?<=\d) in\b/, ' inch');
  // "2 Eggs & 4 Pancakes" is one meal.
  if (/(?:&|,|with) \d+ (?!oz|fl)\w/.test(name.replace(SAID_PIECES, ''))) return { name };
  const leading = LEADING_COUNT.exec(name);
  const [said, count] =
    SAID_PIECES.exec(name) ?? (leading && nameParts(leading[2] ?? '').counted ? leading : []);
  const pieces = Number(count);
  if (!said || !pieces) return { name };
  const rest = tidied(name.replace(said, ''));
  return { name: `${rest}, ${wordingText({ count: pieces, noun: 'piece' })}`, pieces };
}

/** What the figures are for, in each way that the menu says it: 1 slice, and 1/8 pizza. */
function wordingsOf({ servingText }: MenuRow, name: string, pieces?: number): Wording[] {
  if (pieces) return [{ count: pieces, noun: 'piece' }];
  const said = servingText
    .split(';')
    .flatMap((text) => readWordings(text))
    .filter(({ noun }) => !/^(?:|plating|serving|order|l|in|oz|fl oz)$/.test(thingIn(noun)));
  if (said.length > 0) return said;
  return [/, (?:1 )?slice$/i.test(name) ? { count: 1, noun: 'slice' } : ONE_ITEM];
}

/** The item's weight or volume, unless that is missing or too small to hold its figures. */
function sizeOf({ servingAmount, servingUnit, category }: MenuRow, figures: Figures) {
  const isDrink = category === 'Beverages';
  const unitName = isDrink && servingUnit === 'oz' ? 'fl oz' : servingUnit;
  const [, size = 0] = Object.entries(UNIT_SIZES).find(([name]) => name === unitName) ?? [];
  const amount = (servingAmount ?? 0) * size;
  if (!canBeServed({ amount }) || !isPossible(scaled(figures, 100 / amount))) return;
  if (unitName !== 'g' && unitName !== 'oz') return { amount, unit: 'ml' as ServingUnit };
  if (!isDrink) return { amount, unit: 'g' as ServingUnit };
  return { amount: amount / liquidDensity('', scaled(figures, 100 / amount)), unit: 'ml' as const };
}

/** Without sugar or fiber that is more than the carbs, or sodium that is more than a cup of salt. */
function believable({ sugar, fiber, sodium, ...figures }: Figures): Figures {
  const upTo = (most: number, value: number | null) =>
    value !== null && value > most ? null : value;
  const mostCarbs = (figures.carbs ?? Infinity) + 1;
  return {
    ...figures,
    sugar: upTo(mostCarbs, sugar),
    fiber: upTo(mostCarbs, fiber),
    sodium: upTo(100_000, sodium),
  };
}

function menuFood(row: MenuRow, tally: Tally): CatalogueFood | void {
  const { name, pieces } = nameAndPieces(row.name);
  const figures = believable(row.figures);
  const { kcal } = figures;
  if (!name) return tally.add('noName');
  if (kcal === null) return tally.add('noCalories');
  if (!isPossible(scaled(figures, 1 / HEAVIEST_ITEM))) return tally.add('impossible');
  const doubtful = contradictsItself(figures);
  if (doubtful) tally.add('doubtful');

  const isTopping = row.category.startsWith('Toppings');
  const food: CatalogueFood = {
    key: `${row.source}-${row.code}`,
    name: shortened(name, LONGEST_FOOD_NAME),
    brand: shortened(plainText(row.chain), LONGEST_BRAND) || null,
    source: row.source,
    unit: row.category === 'Beverages' ? 'ml' : 'g',
    per100: { ...figures, kcal },
    kcalEstimated: false,
    portions: [],
    state: 'ready',
    doubtful,
    menuYear: row.year,
    otherNames: [KIND_OF_CATEGORY[row.category] ?? ''],
    generic: false,
    english: true,
    standing: doubtful ? DOUBTFUL_STANDING : isTopping ? STANDINGS.topping : STANDINGS.item,
  };
  const wordings = wordingsOf(row, name, pieces);
  const size = sizeOf(row, figures);
  if (!size) return { ...food, itemLabel: wordingText(wordings[0] ?? ONE_ITEM) };

  const { unit } = size;
  // A whole number, so that the item's figures come back exactly as published.
  const amount = Math.max(1, Math.round(size.amount));
  const per100 = { ...scaled(figures, 100 / amount), kcal: (kcal * 100) / amount };
  const parts = nameParts(name);
  const measures = withKinds(
    wordings.map((wording) => ({ ...wording, amount })),
    { parts, unit, isPacket: true },
  );
  const gramsPerMl = unit === 'ml' ? liquidDensity(name, per100) : measuredDensity(measures);
  return withPortions({ ...food, unit, per100, gramsPerMl, parts, usual: measures[0], measures });
}

/** The items on each chain's latest menu. */
export function menuFoods(rows: MenuRow[], tally: Tally): CatalogueFood[] {
  const latest = new Map<string, number>();
  for (const { chain, year } of rows) latest.set(chain, Math.max(year, latest.get(chain) ?? 0));
  const current = rows.filter(({ chain, year }) => year === latest.get(chain));
  tally.add('olderMenu', rows.length - current.length);
  const byCode = new Map(current.map((row) => [row.code, row]));
  return [...byCode.values()].flatMap((row) => menuFood(row, tally) ?? []);
}
