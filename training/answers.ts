import type { Option } from '@tracker/core/food/reader/options';
import type { Line } from '@tracker/core/food/reader/senses';
import { isArticle } from '@tracker/core/food/reader/tokens';
import type { Answer } from './fit';
import { verdictOn } from './judge';
import type { LabelledFood } from './labels';

const BEST_SEQUENCES = 40;
const BEST_RIGHT_OPTIONS = 25;
const HARM = { right: 0, wrong: 0, far: 1 };

export const asLogged = ({ match: { food }, kcal }: Option) => ({
  name: food.name,
  brand: food.brand,
  kcal,
});

/** The best ways to cut a line, where the reader itself wants only the very best. */
function bestSequences(line: Line, options: Option[], bonus: number): Option[][] {
  const upTo = [[{ sum: 0, options: [] as Option[] }]];
  line.tokens.forEach((_, at) => {
    const longer = options
      .filter(({ asked }) => asked.to === at)
      .slice(0, 2 * BEST_SEQUENCES)
      .flatMap((last, rank) =>
        upTo[last.asked.from]!.slice(0, rank < 10 ? undefined : 4).map((before) => ({
          sum: before.sum + last.score + bonus,
          before,
          last,
        })),
      )
      .sort((a, b) => b.sum - a.sum)
      .slice(0, BEST_SEQUENCES)
      .map(({ sum, before, last }) => ({ sum, options: [...before.options, last] }));
    upTo.push([...upTo[at]!, ...longer].sort((a, b) => b.sum - a.sum).slice(0, BEST_SEQUENCES));
  });
  return upTo.at(-1)!.map((sequence) => sequence.options);
}

/** The readings that a line could be given, each marked right or wrong. */
export function answersTo(line: Line, stretches: Option[][], foods: LabelledFood[]): Answer[] {
  const { tokens } = line;
  const options = stretches.flat().sort((a, b) => b.score - a.score);
  const foodsOf = ({ match }: Option) =>
    foods.filter(
      ({ start, end }) => tokens[match.first]!.start < end && tokens[match.last]!.end > start,
    );
  const fitting = new Set(
    options.filter((option) => {
      const covered = foodsOf(option);
      return covered.length > 0 && verdictOn(covered, [asLogged(option)]) === 'right';
    }),
  );

  const alone = [...options.slice(0, BEST_SEQUENCES), ...[...fitting].slice(0, BEST_RIGHT_OPTIONS)];
  const numbers = new Map(options.map((option, at) => [option, at]));
  const sequences = [
    ...bestSequences(line, options, 0),
    ...(foods.length > 1 ? bestSequences(line, [...fitting], 5) : alone.map((one) => [one])),
    [],
  ];
  const distinct = new Map(
    sequences.map((all) => [all.map((one) => numbers.get(one)).join(), all]),
  );

  const usesEveryAmount = (sequence: Option[]) =>
    sequence.every(({ fit }) => fit !== 'unknown') &&
    tokens.every(
      (token, at) =>
        token.role !== 'number' ||
        isArticle(token) ||
        !foods.some(({ start, end }) => token.start >= start && token.end <= end) ||
        sequence.some(({ asked }) => asked.from <= at && at <= asked.to),
    );
  const judged = [...distinct.values()].map((sequence) => {
    const covered = sequence.flatMap(foodsOf);
    const verdict = verdictOn(foods, sequence.map(asLogged));
    const isRight = verdict === 'right' && usesEveryAmount(sequence);
    const isCutRight =
      covered.length === foods.length &&
      new Set(covered).size === foods.length &&
      sequence.every((option) => fitting.has(option));
    const evidence = sequence.flatMap((option) => option.evidence);
    return { evidence, isRight, isCutRight, harm: HARM[verdict] };
  });
  // A total that is right by luck counts only where no reading has each food right.
  const canBeCutRight = judged.some(({ isRight, isCutRight }) => isRight && isCutRight);
  return judged.map(({ isCutRight, isRight, ...answer }) => ({
    ...answer,
    isRight: isRight && (isCutRight || (!canBeCutRight && foods.length === 1)),
  }));
}
