import type { Figures } from '../sources/sourceRow';

// Five figures in one small integer, six bits each, so that a search reads them straight from its
// lists. They are kept as roots, since 2 g more fat matters in milk and not in butter.
const BITS = 6;
const UNKNOWN = 2 ** BITS - 1;
const STEPS = 6;

export const traitsOf = ({ protein, carbs, fat, sugar, sodium }: Figures): number =>
  [protein, carbs, fat, sugar && sugar / 2, sodium && sodium / 400].reduce<number>(
    (traits, grams) =>
      (traits << BITS) |
      (grams === null ? UNKNOWN : Math.min(UNKNOWN - 1, Math.round(Math.sqrt(grams) * STEPS))),
    0,
  );

/** The squared distance between two foods' traits: about 1 for two cookies, 16 for cola and diet cola. */
export function traitsApart(one: number, other: number): number {
  let sum = 0;
  for (; one | other; one >>= BITS, other >>= BITS) {
    const a = one & UNKNOWN;
    const b = other & UNKNOWN;
    if (a !== UNKNOWN && b !== UNKNOWN) sum += (a - b) * (a - b);
  }
  return sum / STEPS ** 2;
}

/** The same for foods whose figures are all close, and never a key of a name's term. */
export const neighbourhoodOf = (traits: number) =>
  -1 - (traits & 0b111000_111000_111000_111000_111100);
