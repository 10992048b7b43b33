import { parseAmount, plainDigits } from '../amounts';
import { formatNumber, formatQuantity } from '../format';
import type { MealItem } from './entries';
import { singular } from './words';

export const PORTION_SIZES = ['small', 'medium', 'large'];

/** Words that measure a food out, and so take the plural: "2 cups chopped". */
export const CONTAINER_WORDS = (
  'serving portion piece slice can bottle glass mug bowl plate scoop handful pinch clove ' +
  'packet bag pot tub jar carton container square wedge shot pint cup strip rasher'
).split(' ');

const UNCOUNTED = [...PORTION_SIZES, ...'big mini jumbo regular whole each thin thick'.split(' ')];
const LEADING_SIZES = new RegExp(`^(?:(?:extra[ -])?(?:${UNCOUNTED.join('|')})(?: |$))*`, 'i');
export const WEIGHT_NOTE = / ?\([\d.,]+ ?(?:g|ml)\)$/;
const COUNTED = /^(\d+ \d+\/\d+|\d+\/\d+|\d*\.?\d+) ?([a-z].*)$/i;

/** Splits "3 cookies (34 g)" into 3 and "cookies". A label with no number counts one. */
export function readPortionLabel(label: string) {
  const text = plainDigits(label).replace(WEIGHT_NOTE, '');
  const [, number = '', noun = text] = COUNTED.exec(text) ?? [];
  const reading = parseAmount(number);
  return { count: 'value' in reading && reading.value > 0 ? reading.value : 1, noun, text };
}

function pluralOf(word: string) {
  if (singular(word) !== word || /(?:shrimp|fish)$/.test(word)) return word;
  if (/(?:s|ch|sh|x|[at]to|go)$/.test(word)) return `${word}es`;
  if (/(?:lea|hal|loa)f$/.test(word)) return `${word.slice(0, -1)}ves`;
  return /[^aeiou]y$/.test(word) ? `${word.slice(0, -1)}ies` : `${word}s`;
}

/** Changes the number of the counted word, or gives null when it is unclear which word that is. */
function inflect(noun: string, change: (word: string) => string) {
  if (/^(?:fl oz|oz|tbsp|tsp|lb|g|ml)\b/.test(noun)) return noun;
  if (noun.includes(' or ')) return null;
  const sizes = LEADING_SIZES.exec(noun)?.[0] ?? '';
  const [, word, rest = ''] = /^([a-z]+)(.*)$/i.exec(noun.slice(sizes.length)) ?? [];
  if (!word) return sizes ? noun : null;
  const isCounted = /^(?:$|,| \(| of )/.test(rest) || CONTAINER_WORDS.includes(singular(word));
  if (isCounted) return sizes + change(word) + rest;
  // Of two plain words, as in "egg white", the second is the one counted.
  const second = /^ ([a-z]+)$/.exec(rest)?.[1];
  return second && !second.endsWith('ed') ? `${sizes}${word} ${change(second)}` : null;
}

/** "1 cookie" for "cookies". */
export const labelForOne = (noun: string) =>
  `1 ${inflect(noun, singular) ?? noun.replace(/[a-z]+$/i, singular)}`;

function countPortions(label: string, servings: number) {
  const { count, noun, text } = readPortionLabel(label);
  if (servings === 1) return text;
  const counted = count === 1 && (servings < 1 ? noun : inflect(noun, pluralOf));
  return `${formatNumber(servings, 2)} ${counted || `× ${text}`}`;
}

export const weightText = (amount: number, unit: string) =>
  formatQuantity(amount, unit, amount < 10 ? 1 : 0);

/** What was eaten, as a person would say it: "2 large eggs (100 g)", "0.5 cup (122 g)", "150 g". */
export function describeAmount(item: MealItem) {
  const amount = countPortions(item.servingLabel ?? '1 serving', item.servings);
  if (item.weighedIn || !item.servingAmount || !item.servingUnit) return amount;
  const weight = weightText(item.servingAmount * item.servings, item.servingUnit);
  return amount === weight ? amount : `${amount} (${weight})`;
}
