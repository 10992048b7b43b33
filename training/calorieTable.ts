import { stepsApart } from '@tracker/core/food/reader/agreement';
import { parseLine } from '@tracker/core/food/reader/parseLine';
import { wordingOf } from '@tracker/core/food/reader/wording';
import type { CalorieTable } from '../server/src/foods/reading/typicalCalories';
import { median } from '../server/src/foods/search/median';
import type { LabelledLine } from './labels';

/** Nobody else will put a food in as many words. */
const MOST_WORDS = 5;

export function wordingIn(text: string) {
  // With a space after it, its last word counts as finished.
  const { tokens } = parseLine(`${text} `);
  return wordingOf(tokens, { from: 0, to: tokens.length - 1 });
}

/** By ratio, but not drawn down by a range that starts near nothing. */
const middleOf = ([least, most]: [number, number]) => Math.sqrt((least + 15) * (most + 15)) - 15;

/** As "chips" does, which is two foods. */
function dividesOpinion(all: number[]) {
  const middle = median(all);
  return 3 * all.filter((each) => stepsApart(each, middle) > Math.LN2).length >= all.length;
}

/** For each wording in the lines, the calories that their labels give one of its measure. */
export function calorieTable(lines: LabelledLine[]): CalorieTable {
  const seen = new Map<string, Map<string, number[]>>();
  for (const { line, foods } of lines) {
    for (const { start, end, kcal, isNamed } of foods) {
      const { words, measure, size, times } = wordingIn(line.slice(start, end));
      if (!words || words.split(' ').length > MOST_WORDS || !(times > 0)) continue;
      // A slip of the thumb is no wording to remember.
      if (!isNamed(line.slice(start, end)) && !isNamed(words)) continue;
      const measures = seen.get(words) ?? new Map<string, number[]>();
      const sized = size ? `${measure}, ${size.name}` : measure;
      const each = Math.max(0.1, middleOf(kcal) / times);
      seen.set(words, measures.set(sized, [...(measures.get(sized) ?? []), each]));
    }
  }
  for (const [words, measures] of seen) {
    for (const [sized, all] of measures) if (dividesOpinion(all)) measures.delete(sized);
    if (measures.size === 0) seen.delete(words);
  }
  const inOrder = <From, To>(map: Map<string, From>, change: (value: From) => To) =>
    Object.fromEntries([...map.keys()].sort().map((key) => [key, change(map.get(key)!)]));
  return inOrder(seen, (measures) =>
    inOrder(measures, (all) => Number(median(all).toPrecision(2))),
  );
}
