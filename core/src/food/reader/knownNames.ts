import type { Line } from './senses';
import { isPlural } from './tokens';
import { wordingOf } from './wording';

type Words = Pick<Line, 'tokens' | 'typicalOf'>;

/** Asks only whether labelled lines have the food, however they measure it. */
export const ANY_MEASURE = 'any';
const MOST_WORDS = 4;

/** Whether labelled lines have these very words as one food. */
export const isKnownName = ({ tokens, typicalOf }: Words, from: number, to: number) =>
  typicalOf({ words: wordingOf(tokens, { from, to }).words, measure: ANY_MEASURE, times: 1 }) !==
  undefined;

/** Whether plain English is surely a food here: "hemp hearts", "quest bar", "sprinkles". */
export function isInAKnownName(line: Words, kinds: Line['kinds'], at: number) {
  const isNaming = (place: number) => kinds[place] !== undefined && kinds[place] !== 'filler';
  for (let from = at; isNaming(from) && at - from < MOST_WORDS; from--) {
    for (let to = Math.max(at, from + 1); isNaming(to - 1) && to - from < MOST_WORDS; to++) {
      const mayEndIt = isNaming(to) || line.tokens[to]?.role === 'holder';
      if (mayEndIt && isKnownName(line, from, to)) return true;
    }
  }
  return isPlural(line.tokens[at]) && isKnownName(line, at, at);
}
