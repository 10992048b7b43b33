import type { ServingUnit } from '@tracker/core/food/food';
import { UNIT_SIZES } from '@tracker/core/food/helpings';
import type { ProductRow } from '../sources/sourceRow';
import { canBeServed, distance, type Measure } from './measure';

const PACK_UNITS: [spelling: RegExp, size: number, unit: ServingUnit][] = [
  [/^(?:fl|fo)/, UNIT_SIZES['fl oz'], 'ml'],
  [/^o/, UNIT_SIZES.oz, 'g'],
  [/^(?:lb|pound)/, 16 * UNIT_SIZES.oz, 'g'],
  [/^k/, 1000, 'g'],
  [/^g/, 1, 'g'],
  [/^m/, 1, 'ml'],
  [/^c/, 10, 'ml'],
  [/^l/, 1000, 'ml'],
];
const PACK_SIZE =
  /(?<![\d/.,])(\d*[.,]?\d+) ?(fl\.? ?oz|fluid ounces?|fo|oz|ounces?|lbs?|pounds?|kg|gr?|grams?|ml|cl|l|lit(?:er|re)s?)(?![\p{L}\d'])(?! (?:of |de )?(?:prot|fib|sug|suc))/iu;
const PACK_NOUN = /\b(can|bottle|bag|box|jar|tub|pot|carton|pouch|tin)s?\b/i;
const SMALLEST_PACK = 12;

export interface Pack {
  amount: number;
  unit: ServingUnit;
  inOunces: boolean;
  noun: string | undefined;
}

/** The size that a product's rows give, as in "Cola 33cl". Of "4 x 125 g", it is that of one. */
export function packOf(rows: ProductRow[]): Pack | undefined {
  for (const { packText, name } of rows) {
    const [, number, spelling = ''] = PACK_SIZE.exec(packText) ?? PACK_SIZE.exec(name) ?? [];
    if (!number) continue;
    const [, size = 0, unit = 'g'] =
      PACK_UNITS.find(([start]) => start.test(spelling.toLowerCase())) ?? [];
    const amount = Number(number.replace(',', '.')) * size;
    if (amount < SMALLEST_PACK || !canBeServed({ amount })) continue;
    const noun = PACK_NOUN.exec(name)?.[1]?.toLowerCase();
    return { amount, unit, inOunces: size === UNIT_SIZES.oz, noun };
  }
}

function packMeasure(pack: Pack, foodUnit: ServingUnit): Measure {
  const isLiquid = foodUnit === 'ml';
  // A drink's "12 oz" are fluid ounces.
  const amount =
    pack.amount * (isLiquid && pack.inOunces ? UNIT_SIZES['fl oz'] / UNIT_SIZES.oz : 1);
  const likeliest = !isLiquid ? 'pack' : amount >= 325 && amount <= 360 ? 'can' : 'bottle';
  return { count: 1, noun: pack.noun ?? likeliest, kind: 'container', amount };
}

/** `measures` and the whole pack, unless that is among them already. */
export function withPack(
  measures: Measure[],
  pack: Pack | undefined,
  unit: ServingUnit,
): Measure[] {
  if (!pack) return measures;
  const whole = packMeasure(pack, unit);
  const isWhole = ({ kind, count, amount }: Measure) =>
    kind === 'container' && distance(amount / count, whole.amount) < 0.1;
  return measures.some(isWhole) ? measures : [...measures, whole];
}
