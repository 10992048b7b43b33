import type { Weights } from '@tracker/core/food/reader/evidence';
import { junctionOf } from '@tracker/core/food/reader/junction';
import { ROLE } from '@tracker/core/food/reader/nameRoles';
import { isAlias, isBrandAsked, isOtherFood } from '@tracker/core/food/reader/nameFit';
import { isPackaged } from '@tracker/core/food/reader/nameMatch';
import { shownName } from '@tracker/core/food/reader/shownName';
import { bestFirst, type Option } from '@tracker/core/food/reader/option';
import type { Line } from '@tracker/core/food/reader/senses';
import { isArticle } from '@tracker/core/food/reader/tokens';
import type { Answer } from './fit';
import { verdictOn, widened } from './judge';
import type { LabelledFood } from './labels';

const BEST_SEQUENCES = 30;
const LEEWAY = 1.5;
const JUST_OUTSIDE = 3.2;
/** A right answer that is far-fetched hardly needs to lose. */
const HARM = { right: -1.5, wrong: 0, far: 1 };

export const asLogged = ({ match, kcal }: Option) => ({
  name: shownName(match),
  brand: match.food.brand,
  kcal,
});

export const foodsUnder = ({ tokens }: Line, { match }: Option, foods: LabelledFood[]) =>
  foods.filter(
    ({ start, end }) => tokens[match.first]!.start < end && tokens[match.last]!.end > start,
  );

/**
 * Labels are loose about names and strict about calories, and people are the other way round. They
 * also take "toast with jam" as one food or as two.
 */
export function isRightEnough(line: Line, foods: LabelledFood[], sequence: Option[]) {
  const logged = sequence.map(asLogged);
  const joiners = line.tokens.filter(({ role }) => role === 'joiner').length;
  const name = logged.map((item) => item.name).join(' ');
  const isOneDish = foods.length === 1 && logged.length <= joiners + 1;
  const named = isOneDish ? logged.map((item) => ({ ...item, name })) : logged;
  return (
    verdictOn(foods.map(widened), named) === 'right' &&
    !sequence.some(({ match }) => isOtherFood(line, match))
  );
}

/** In words: those that the food adds, less those that it accounts for. */
function howFarFetched(line: Line, { match, fit, asked, evidence }: Option) {
  const added = [...match.roles].filter(
    ([word, role]) => role < ROLE.plain && !match.asked.has(word),
  );
  const explained = [...match.explained.keys()].filter((at) => line.kinds[at]).length;
  const isNamesake = isPackaged(match.food) && !isBrandAsked(line, match);
  return (
    2 * Math.log1p(isAlias(match) ? Math.min(2, added.length) : added.length) +
    (isAlias(match) ? 0 : (match.nominee.listed?.unaskedFoods ?? 0)) +
    (fit === 'guessed' && asked.holder?.family !== 'dish' ? 2 : 0) -
    2.6 * explained +
    (evidence[2].features.includes('portion.typical') ? 1.6 : 0) +
    (isNamesake ? 4 : 0)
  );
}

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
export function answersTo(
  line: Line,
  stretches: Option[][],
  foods: LabelledFood[],
  weights: Weights,
): Answer[] {
  const { tokens } = line;
  const options = stretches.flat().sort((a, b) => b.score - a.score);
  const foodsOf = (option: Option) => foodsUnder(line, option, foods);
  const allRight = options.filter((option) => {
    const covered = foodsOf(option);
    return covered.length > 0 && isRightEnough(line, covered, [option]);
  });
  // Labels accept many foods, of which people expect the plainest.
  const least = new Map<string, number>();
  const keyOf = (option: Option) =>
    foodsOf(option)
      .map(({ start }) => start)
      .join();
  const farFetched = new Map(
    allRight.map((option) => [
      option,
      howFarFetched(line, option) +
        (verdictOn(foodsOf(option), [asLogged(option)]) === 'right' ? 0 : JUST_OUTSIDE),
    ]),
  );
  for (const [option, by] of farFetched) {
    least.set(keyOf(option), Math.min(by, least.get(keyOf(option)) ?? Infinity));
  }
  const fitting = new Set(
    allRight.filter((one) => farFetched.get(one)! <= least.get(keyOf(one))! + LEEWAY),
  );

  // Other ways to cut the line, and other foods and amounts for each part of the right way.
  const leaders = stretches.map(([best]) => best!).sort(bestFirst);
  const [right = []] = foods.length > 1 ? bestSequences(line, [...fitting], 8) : [];
  const swaps = (right.length > 0 ? right : [undefined]).flatMap((_, at) => {
    const [before, after] = [right.slice(0, at), right.slice(at + 1)];
    const between = options.filter(
      ({ asked }) =>
        asked.from > (before.at(-1)?.asked.to ?? -1) &&
        asked.to < (after[0]?.asked.from ?? Infinity),
    );
    const likeliest = (some: Option[]) => some.slice(0, BEST_SEQUENCES / foods.length);
    const tried = [...likeliest(between), ...likeliest(between.filter((one) => fitting.has(one)))];
    return [[], ...tried.map((one) => [one])].map((swap) => [...before, ...swap, ...after]);
  });
  const sequences = [
    ...[-4, 0, 4].flatMap((bonus) => bestSequences(line, leaders, bonus)),
    ...swaps,
  ];
  const numbers = new Map(options.map((option, at) => [option, at]));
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
    const isNamed = foods.length === 1 || sequence.every((option) => farFetched.has(option));
    const isRight = isRightEnough(line, foods, sequence) && isNamed && usesEveryAmount(sequence);
    const isCutRight =
      covered.length === foods.length &&
      new Set(covered).size === foods.length &&
      sequence.every((option) => fitting.has(option));
    const evidence = sequence
      .flatMap((option, at) =>
        at === 0
          ? option.evidence
          : [...option.evidence, junctionOf(line, sequence[at - 1]!, option, weights)],
      )
      .filter(({ features }) => features.length > 0);
    return {
      evidence,
      isRight,
      isCutRight,
      harm: HARM[isRight || verdict !== 'right' ? verdict : 'wrong'],
    };
  });
  // A total that is right by luck counts only where no reading has each food right.
  const canBeCutRight = judged.some(({ isRight, isCutRight }) => isRight && isCutRight);
  return judged.map(({ isCutRight, ...answer }) => {
    const isRight = answer.isRight && (isCutRight || (!canBeCutRight && foods.length === 1));
    return { ...answer, isRight, harm: isRight ? 0 : answer.harm };
  });
}
