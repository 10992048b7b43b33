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

/** By two values of one trait, side by side: the square of their gap, or 0 if either is unknown. */
const SQUARED_GAPS = new Uint16Array(2 ** (2 * BITS)).map((_, pair) => {
  const [one, other] = [pair >> BITS, pair & UNKNOWN];
  return one === UNKNOWN || other === UNKNOWN ? 0 : (one - other) ** 2;
});

/** The squared distance between two foods' traits: about 1 for two cookies, 16 for cola and diet cola. */
export function traitsApart(one: number, other: number): number {
  // Written out, since a build asks a hundred million times.
  const gaps = SQUARED_GAPS;
  const sum =
    gaps[((one & 63) << 6) | (other & 63)]! +
    gaps[(((one >> 6) & 63) << 6) | ((other >> 6) & 63)]! +
    gaps[(((one >> 12) & 63) << 6) | ((other >> 12) & 63)]! +
    gaps[(((one >> 18) & 63) << 6) | ((other >> 18) & 63)]! +
    gaps[((one >> 24) << 6) | (other >> 24)]!;
  return sum / (STEPS * STEPS);
}

/** The same for foods whose figures are all close, and never a key of a name's term. */
export const neighbourhoodOf = (traits: number) =>
  -1 - (traits & 0b111000_111000_111000_111000_111100);
