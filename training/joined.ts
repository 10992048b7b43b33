import { seededRandom } from '../simulation/support/random';
import type { LabelledLine } from './labels';

/**
 * Lists made of single foods, so that a rare food is as welcome in a meal as a common one. Half
 * are dictated, with nothing between the foods.
 */
export function joined(lines: LabelledLine[], count: number): LabelledLine[] {
  const random = seededRandom(3);
  const parts = lines.flatMap(({ line, foods }) =>
    foods.map((food) => ({ food, words: line.slice(food.start, food.end) })),
  );
  const short = parts.filter(({ words }) => /^[a-z]+(?: [a-z]+)?$/.test(words));
  return Array.from({ length: count }, (_, at) => {
    const joiner = at % 2 ? ' ' : random.pick([', ', ' and ', ' + '])!;
    const picked = (at % 2 ? [short, short, short] : [parts, parts]).map((from) =>
      random.pick(from)!,
    );
    let end = -joiner.length;
    const foods = picked.map(({ food, words }) => {
      const start = end + joiner.length;
      return { ...food, start, end: (end = start + words.length) };
    });
    return { line: picked.map(({ words }) => words).join(joiner), foods, group: 'meal' };
  });
}
