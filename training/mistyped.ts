import { seededRandom } from '../simulation/support/random';
import type { LabelledLine } from './labels';

/** Some of the lines again with a slip of the thumb, or cut short as while typing. */
export function mistyped(lines: LabelledLine[]): LabelledLine[] {
  const random = seededRandom(2);
  return lines.flatMap((labelled) => {
    const word = /[a-z]{6,}$/.exec(labelled.line)?.[0];
    if (!word || !random.chance(0.08)) return [];
    const at = 2 + random.below(word.length - 3);
    const slips = [
      word.slice(0, Math.max(4, at)),
      word.slice(0, -2),
      word.slice(0, at) + word.slice(at + 1),
      word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2),
    ];
    return { ...labelled, line: labelled.line.slice(0, -word.length) + random.pick(slips) };
  });
}
