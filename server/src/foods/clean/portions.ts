import {
  MOST_PORTIONS,
  servingAmountSchema,
  type Portion,
  type ServingUnit,
} from '@tracker/core/food/food';
import { singular } from '@tracker/core/food/words';
import type { CatalogueFood } from '../catalogueFood';
import type { GenericRow } from '../sources/sourceRow';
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
  [/\b(?:about|approx(?:imately)?|abt|per serving|amount|nlea|nfs|any size|ns as to.*)\b\.?/g, ''],
  [/([a-z])\/[a-z/]+/g, '$1'],
  [/ (?:of|with|per)\s*$/g, ''],
];

const METRIC = /[\d.,]+ ?(?:g|gr|grm|gm|grams?|ml|mlt|cl|mg)\b\.?/g;
const COUNT_AND_THING = /^(\d+ \d\/\d|\d+\/\d+|\d*\.?\d+) ?([a-z].*)$/;
const DENOMINATORS = [2, 3, 4, 5, 6, 8, 10, 12, 16];

const roundedAmount = (amount: number) => Number(amount.toFixed(amount < 20 ? 1 : 0));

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

/** A published measure such as "0.5 CUP (120g) | ABOUT" as "1/2 cup"; null if it is none. */
const householdMeasure = remembered((published): string | null => {
  const bare = plainText(published)
    .toLowerCase()
    .replace(/^[\d.,]+ ?(?:g|ml) \((.*)\)$/, '$1')
    .replace(/\([^)]*\)?|[|;].*/g, '')
    .replace(METRIC, '')
    .replace(/(\d)(?=[a-z]{2})/g, '$1 ');
  const spelt = SPELLINGS.reduce((text, [from, to]) => text.replace(from, to), bare);
  const [, count, thing] =
    COUNT_AND_THING.exec(tidied(spelt).replace(/^1 serving,? (?=\d)/, '')) ?? [];
  if (!count || !thing || Number(count) === 0 || thing.length < 2 || thing === 'of') return null;

  const counted =
    count.includes('/') || /^(?:fl )?oz/.test(thing) ? count : asFraction(Number(count));
  const measure = `${counted.replace(/^\./, '0.')} ${thing}`;
  if (measure.length <= LONGEST_MEASURE) return measure;
  const [first = ''] = measure.split(',');
  return first.length <= LONGEST_MEASURE ? first : null;
});

/** "1 cup (240 g)", or just "240 g" without a measure. */
export function portionOf(measure: string | null, exactAmount: number, unit: ServingUnit): Portion {
  const amount = roundedAmount(exactAmount);
  return { label: measure ? `${measure} (${amount} ${unit})` : `${amount} ${unit}`, amount };
}

const canBeServed = ({ amount }: { amount: number }) =>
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

/** Measures for recipes and surveys, which nobody eats by. */
const NOT_A_PORTION =
  /guideline|surface inch|cubic inch|linear inch|yield(?! from)|^1 unit \(yield/i;
const SMALL_MEASURE = /^1 (?:fl )?oz$/;
const TYPICAL_MEAL = { kcal: 220, grams: 240 };

const distance = (amount: number, wanted: number) => Math.abs(Math.log(amount / wanted));

/** A generic food's portions, the one nearest to what people eat first. */
export function genericPortions({ portions, usualAmount }: GenericRow, kcal: number): Portion[] {
  const measures = portions
    .filter((portion) => canBeServed(portion) && !NOT_A_PORTION.test(portion.label))
    .flatMap(({ label, amount }) => {
      const measure = householdMeasure(label);
      return measure ? [{ measure, amount, onLabels: /NLEA|medium/.test(label) }] : [];
    })
    .filter(({ measure }, at, all) => all.findIndex((other) => other.measure === measure) === at);

  const cup = measures.find(({ measure }) => /^1 cup\b/.test(measure));
  if (cup && usualAmount && distance(cup.amount / 2, usualAmount) < 0.1) {
    measures.push({ ...cup, measure: cup.measure.replace('1', '1/2'), amount: cup.amount / 2 });
  }
  const wanted = usualAmount ?? Math.min(TYPICAL_MEAL.grams, (TYPICAL_MEAL.kcal / kcal) * 100);
  const misfit = ({ measure, amount, onLabels }: (typeof measures)[number]) =>
    distance(amount, wanted) +
    (SMALL_MEASURE.test(measure) ? 0.05 : 0) -
    (onLabels && !usualAmount ? 0.7 : 0);
  const [usual] = measures.toSorted((a, b) => misfit(a) - misfit(b));

  const listed = measures
    .toSorted((a, b) => Number(b === usual) - Number(a === usual))
    .map(({ measure, amount }) => portionOf(measure, amount, 'g'));
  // A whole roast or a single berry is no default.
  const fits = usual && (usualAmount ? misfit(usual) < 0.7 : usual.amount < wanted * 3);
  const byWeight = portionOf(usualAmount ? '1 serving' : null, usualAmount ?? 100, 'g');
  return fits || !canBeServed(byWeight) ? listed : [byWeight, ...listed];
}
