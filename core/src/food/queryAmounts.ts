import { parseAmount, plainDigits } from '../amounts';
import { UNIT_SIZES } from './helpings';
import { CONTAINER_WORDS, PORTION_SIZES } from './portionLabels';
import { searchWords, singular } from './words';

/** An amount written in a search. */
export interface AskedAmount {
  quantity: number;
  /** A key of `MEASURE_WORDS`, or a word such as "slice" or "large"; null for a plain count. */
  word: string | null;
}

/** Grams or millilitres in each, and its spellings in the singular. */
export const MEASURE_WORDS: Record<string, { g?: number; ml?: number; spelt: string[] }> = {
  g: { g: 1, spelt: ['g', 'gr', 'gm', 'gms', 'gram', 'gramme'] },
  kg: { g: 1000, spelt: ['kg', 'kilo', 'kilogram'] },
  oz: { g: UNIT_SIZES.oz, spelt: ['oz', 'ounce'] },
  lb: { g: 16 * UNIT_SIZES.oz, spelt: ['lb', 'lbs', 'pound'] },
  ml: { ml: 1, spelt: ['ml', 'mls', 'millilitre', 'milliliter'] },
  cl: { ml: 10, spelt: ['cl'] },
  dl: { ml: 100, spelt: ['dl'] },
  l: { ml: 1000, spelt: ['l', 'litre', 'liter'] },
  'fl oz': { ml: UNIT_SIZES['fl oz'], spelt: ['floz'] },
  pint: { ml: 473, spelt: ['pint'] },
  cup: { ml: 240, spelt: ['cup'] },
  tbsp: { ml: 15, spelt: ['tbsp', 'tbs', 'tablespoon'] },
  tsp: { ml: 5, spelt: ['tsp', 'teaspoon'] },
};

const joinFluidOunces = (text: string) => text.replace(/\bfl\.? ?oz\b\.?/gi, 'floz');

/** The key of `MEASURE_WORDS` that a text starts with, if any. */
export function measureWordOf(text: string) {
  const word = singular(/^[a-z]*/.exec(joinFluidOunces(text).toLowerCase())?.[0] ?? '');
  return Object.keys(MEASURE_WORDS).find((key) => MEASURE_WORDS[key]?.spelt.includes(word));
}

const NUMBER_WORDS = 'one two three four five six seven eight nine ten'.split(' ');
const NUMBER = String.raw`\d+ \d+\/\d+|\d+\/\d+|\d*[.,]?\d+`;
const LEADING = new RegExp(`^(${NUMBER})( ?[x×] | ?)(.*)$`, 'i');
const TRAILING = new RegExp(`^(.*[^\\d ,])[ ,]+(${NUMBER}) ?([a-z]+)$`, 'i');

/** After these a number always belongs to the name: "5 hour energy", "7 up". */
const NAMING = new Set(
  (
    'hour minute min day year percent calorie cal kcal inch in up eleven layer way star alarm ' +
    'count ct pack grain spice guy musketeer grand island alive oclock'
  ).split(' '),
);
/** After these it does when it counts the ingredients of one dish: "4 cheese pizza". */
const INGREDIENTS = new Set('cheese bean seed berry meat pepper nut fruit herb veggie'.split(' '));

function namesTheFood(quantity: number, words: string[]) {
  const [first = '', ...others] = words;
  const last = others.at(-1);
  if (NAMING.has(searchWords(first).join(''))) return true;
  return quantity >= 3 && INGREDIENTS.has(first) && !!last && singular(last) === last;
}

const PORTION_WORDS = [...CONTAINER_WORDS, ...PORTION_SIZES];
/** "Pint of beer" is one pint. */
const ONE_OF = new RegExp(
  `^(?=(?:${PORTION_WORDS.join('|')}|tbsp|tsp|tablespoon|teaspoon) of \\S)`,
  'i',
);

const spellInDigits = (text: string) =>
  text
    .replace(/^(?:a )?half (?:of )?(?:an? )?(?!(?:and|n|&) )(?=\S)/i, '1/2 ')
    .replace(/^(?:a )?quarter (?:of )?(?:an? )?(?!pound)(?=\S)/i, '1/4 ')
    .replace(/^an? (?=\S{3})(?!and )/i, '1 ')
    .replace(/^[a-z]+(?= \S)/i, (word) => `${NUMBER_WORDS.indexOf(word.toLowerCase()) + 1 || word}`)
    .replace(/^(\d+) and a half /i, '$1 1/2 ')
    .replace(ONE_OF, '1 ');

function readLeading(text: string) {
  const [, number = '', gap, rest = ''] = LEADING.exec(spellInDigits(text)) ?? [];
  const reading = parseAmount(number);
  // "00 flour" and "80/20 beef" are names.
  if (!('value' in reading) || reading.value === 0 || /\d\d\//.test(number)) return null;
  const quantity = reading.value;

  const words = rest.toLowerCase().split(' ');
  const first = singular(words[0] ?? '').replace(/\.$/, '');
  const afterFirst = rest.replace(/^\S+ ?(?:of(?: |$))?/i, '');
  const measure = /^[a-z]+$/.test(first) ? measureWordOf(first) : undefined;
  if (measure && !/^pound cake/i.test(rest)) {
    return { terms: afterFirst, amount: { quantity, word: measure } };
  }

  if (!gap || quantity > 50 || !/^\d*[\p{L}]/u.test(rest)) return null;
  if (namesTheFood(quantity, words)) return null;
  const isPortion =
    PORTION_WORDS.includes(first) &&
    afterFirst &&
    !/^(?:pot (?:pie|roast)|strip steak)/i.test(rest);
  return {
    terms: isPortion ? afterFirst : rest,
    amount: { quantity, word: isPortion ? first : null },
  };
}

function readTrailing(text: string) {
  const [, terms = '', number = '', unit = ''] = TRAILING.exec(text) ?? [];
  const reading = parseAmount(number);
  const word = measureWordOf(unit);
  return word && 'value' in reading ? { terms, amount: { quantity: reading.value, word } } : null;
}

/** Splits "2 eggs", "1/2 cup oats" or "rice 150g" into what to search for and how much of it. */
export function splitQuery(query: string): { terms: string; amount: AskedAmount | null } {
  const text = joinFluidOunces(plainDigits(query).replace(/(\d)(?=fl\b)/i, '$1 '));
  return readLeading(text) ?? readTrailing(text) ?? { terms: query.trim(), amount: null };
}
