import {
  MOST_PORTIONS,
  servingAmountSchema,
  type Portion,
  type ServingUnit,
} from '@tracker/core/food/food';
import { singular } from '@tracker/core/food/words';
import type { CatalogueFood } from '../catalogueFood';
import { remembered } from './remembered';
import { plainText, tidied } from './text';

const LONGEST_MEASURE = 40;

const SPELLINGS: [RegExp, string][] = [
  [/\b(?:oza|fl\.? ?oz|fluid ounces?)\b\.?/g, 'fl oz'],
  [/\b(?:onz|ounces?|oz\d?)\b\.?/g, 'oz'],
  [/\b(?:tablespoons?|tbsp\d?|tbs|tbl|tbp)\b\.?/g, 'tbsp'],
  [/\b(?:teaspoons?|tsp\d?)\b\.?/g, 'tsp'],
  [/\bpcs\b\.?/g, 'pieces'],
  [/\bpc\b\.?/g, 'piece'],
  [/\bpkg\b\.?/g, 'package'],
  [
    /\b(?:about|approx(?:imately)?|abt|per serving|amount|nlea|nfs|any size|excluding refuse|ns as to.*)\b\.?/g,
    '',
  ],
  [/([a-z])\/[a-z/]+/g, '$1'],
  // A maker's name, as in "1 McDonald's Big Mac".
  [/ [a-z]+'s (?=[a-z])/g, ' '],
  [/ (?:of|with|per)\s*$/g, ''],
];

const METRIC = /[\d.,]+ ?(?:g|gr|grm|gm|grams?|ml|mlt|cl|mg)\b\.?/g;
const COUNT_AND_THING = /^(\d+ \d\/\d|\d+\/\d+|\d*\.?\d+) ?([a-z].*)$/;
const DENOMINATORS = [2, 3, 4, 5, 6, 8, 10, 12, 16];

const roundedAmount = (amount: number) =>
  amount < 20 ? Math.round(amount * 10) / 10 : Math.round(amount);

/** 0.33 is 1/3 and 1.5 is 1 1/2. */
function asFraction(count: number): string {
  const whole = Math.floor(count);
  const part = count - whole;
  const below = DENOMINATORS.find(
    (parts) =>
      Math.round(part * parts) > 0 && Math.abs(part - Math.round(part * parts) / parts) < 0.008,
  );
  if (!below || (whole > 0 && below > 4)) return String(Number(count.toFixed(2)));
  return `${whole || ''} ${Math.round(part * below)}/${below}`.trim();
}

function writtenCount(count: string, thing: string): string {
  if (count.includes('/')) return count;
  return /^(?:fl )?oz/.test(thing) ? String(Number(count)) : asFraction(Number(count));
}

/** A published measure such as "0.5 CUP (120g) | ABOUT" as "1/2 cup"; null if it is none. */
export const householdMeasure = remembered((published): string | null => {
  const bare = plainText(published)
    .toLowerCase()
    .replace(/^[\d.,]+ ?(?:g|ml) \((.*)\)$/, '$1')
    .replace(/\([^)]*\)?|[|;)].*/g, '')
    .replace(METRIC, '')
    .replace(/(\d)(?=[a-z]{2})/g, '$1 ');
  const spelt = SPELLINGS.reduce((text, [from, to]) => text.replace(from, to), bare);
  const [, count, thing] =
    COUNT_AND_THING.exec(tidied(spelt).replace(/^1 serving,? (?=\d)/, '')) ?? [];
  if (!count || !thing || Number(count) === 0 || thing.length < 2 || thing === 'of') return null;

  const measure = `${writtenCount(count, thing)} ${thing}`;
  if (measure.length <= LONGEST_MEASURE) return measure;
  const [first = ''] = measure.split(',');
  return first.length <= LONGEST_MEASURE ? first : null;
});

/** "1 cup (240 g)", or just "240 g" without a measure. */
export function portionOf(measure: string | null, exactAmount: number, unit: ServingUnit): Portion {
  const amount = roundedAmount(exactAmount);
  return { label: measure ? `${measure} (${amount} ${unit})` : `${amount} ${unit}`, amount };
}

export const canBeServed = ({ amount }: { amount: number }) =>
  servingAmountSchema.safeParse(amount).success;

export function withFallbackPortion(
  portions: Portion[],
  unit: ServingUnit,
): CatalogueFood['portions'] {
  const [first = portionOf(null, 100, unit), ...rest] = portions.slice(0, MOST_PORTIONS);
  return [first, ...rest];
}

/** The label's serving, and one piece of it where it is several: "3 cookies", "1 cookie". */
export function labelPortions(text: string, amount: number | null, unit: ServingUnit): Portion[] {
  if (amount === null || !canBeServed({ amount })) return [];
  const measure = householdMeasure(text);
  const serving = portionOf(measure, amount, unit);
  const [, count, things] = /^(\d+) ([a-z ]+s|tbsp|tsp)$/.exec(measure ?? '') ?? [];
  if (!things || Number(count) < 2) return [serving];
  const one = portionOf(`1 ${things.replace(/\w+$/, singular)}`, amount / Number(count), unit);
  return [serving, one].filter(canBeServed);
}
