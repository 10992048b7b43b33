import { parseAmount, plainDigits } from '../amounts';
import { formatNumber, formatQuantity, roundTo } from '../format';
import type { MealItem } from './entries';
import { singular } from './words';

const PORTION_SIZES = ['small', 'medium', 'large'];

/** Words that measure a food out, and so take the plural: "2 cups chopped". */
const CONTAINER_WORDS = (
  'serving portion piece slice can bottle glass mug bowl plate scoop handful pinch clove ' +
  'packet bag pot tub jar carton container square wedge shot pint cup strip rasher'
).split(' ');

const UNCOUNTED = [...PORTION_SIZES, ...'big mini jumbo regular whole each thin thick'.split(' ')];
const LEADING_SIZES = new RegExp(`^(?:(?:extra[ -])?(?:${UNCOUNTED.join('|')})(?: |$))*`, 'i');
export const WEIGHT_NOTE = / ?\([\d.,]+ ?(?:g|ml)\)$/;
const SIZE_OF_A_THING = /^(?:(?:fl )?oz|g|ml|inch|in|lb) [a-z]/i;
const COUNTED = /^(\d+ \d+\/\d+|\d+\/\d+|\d*\.?\d+) ?([a-z].*)$/i;

/** Splits "3 cookies (34 g)" into 3 and "cookies". A label with no number counts one. */
export function readPortionLabel(label: string) {
  const text = plainDigits(label).replace(WEIGHT_NOTE, '');
  const [, number = '', noun = text] = COUNTED.exec(text) ?? [];
  const reading = parseAmount(number);
  return { count: 'value' in reading && reading.value > 0 ? reading.value : 1, noun, text };
}

function pluralOf(word: string) {
  if (singular(word) !== word || /(?:shrimp|fish|[^w]i|size|each|whole)$/.test(word)) return word;
  if (/(?:s|ch|sh|x|ato|go)$/.test(word)) return `${word}es`;
  if (/(?:lea|hal|loa)f$/.test(word)) return `${word.slice(0, -1)}ves`;
  return /[^aeiou]y$/.test(word) ? `${word.slice(0, -1)}ies` : `${word}s`;
}

/** Where the thing ends and what is said of it begins: "thigh with skin", "cup chopped". */
const AFTER_THE_THING = /,| \(| (?:of|with|without|in|on|from|per|for)\b| [a-z]+[^e]ed$|$/i;

/** Changes the number of the counted word: the "cup" of "cup rice", the "white" of "egg white". */
function inflect(noun: string, change: (word: string) => string): string {
  if (/^(?:fl oz|oz|tbsp|tsp|lb|g|ml)\b/i.test(noun)) return noun;
  const sizes = LEADING_SIZES.exec(noun)?.[0] ?? '';
  const unsized = noun.slice(sizes.length);
  const end = unsized.search(AFTER_THE_THING);
  const words = unsized.slice(0, end).split(' ');
  const leads = CONTAINER_WORDS.includes(singular(words[0] ?? ''));
  const isCounted = (at: number) =>
    leads ? at === 0 || words[at - 1] === 'or' : at === words.length - 1;
  const thing = words.map((word, at) =>
    isCounted(at) && /[a-z]$/.test(word) ? change(word) : word,
  );
  return sizes + thing.join(' ') + unsized.slice(end);
}

/** `noun` as it is said after `count`: "cookies" after 3, "cookie" after 1 or a half. */
export const nounFor = (count: number, noun: string) =>
  inflect(noun, count > 1 ? pluralOf : singular);

/** "1 cookie" for "cookies". */
export const labelForOne = (noun: string) => `1 ${nounFor(1, noun)}`;

const FRACTIONS = Object.entries({
  '⅛': 1 / 8,
  '⅙': 1 / 6,
  '¼': 1 / 4,
  '⅓': 1 / 3,
  '⅜': 3 / 8,
  '½': 1 / 2,
  '⅝': 5 / 8,
  '⅔': 2 / 3,
  '¾': 3 / 4,
  '⅞': 7 / 8,
});

/** "1½" and "⅛" where a cook would say so, and otherwise a decimal. */
function spokenCount(count: number) {
  const whole = Math.floor(count);
  const [sign] = FRACTIONS.find(([, part]) => Math.abs(count - whole - part) < 0.006) ?? [];
  if (sign) return `${whole || ''}${sign}`;
  // The slices that cakes and pizzas are cut into.
  const parts = [5, 9, 12, 16].find(
    (one) => Math.abs(count * one - Math.round(count * one)) < 0.01,
  );
  return parts && count > 0.05 && count < 0.95
    ? `${Math.round(count * parts)}/${parts}`
    : formatNumber(count, 2);
}

function countPortions(label: string, servings: number) {
  const { count, noun, text } = readPortionLabel(label);
  const total = roundTo(count * servings, 3);
  const isNumbered = noun !== text;
  if (servings === 1 && (!isNumbered || spokenCount(total).includes('.'))) return text;
  // The number of "12 oz can" or "6 inch sub" is its size, and "half a tin" has no count to scale.
  if (/^(?:\d|(?:half|an?|my|our) )/i.test(noun) || (count > 1 && SIZE_OF_A_THING.test(noun))) {
    return servings === 1 ? text : `${spokenCount(servings)} × ${text}`;
  }
  if (/^(?:g|ml|oz|fl oz)$/.test(noun)) return formatQuantity(total, noun, 2);
  return `${spokenCount(total)} ${servings === 1 ? noun : nounFor(roundTo(total, 2), noun)}`;
}

export const weightText = (amount: number, unit: string) =>
  formatQuantity(amount, unit, amount < 10 ? 1 : 0);

/** What was eaten, as a person would say it: "2 large eggs (100 g)", "½ cup (122 g)", "150 g". */
export function describeAmount(item: MealItem) {
  const amount = countPortions(item.servingLabel ?? '1 serving', item.servings);
  if (item.weighedIn || !item.servingAmount || !item.servingUnit) return amount;
  const weight = weightText(item.servingAmount * item.servings, item.servingUnit);
  return amount === weight ? amount : `${amount} (${weight})`;
}
