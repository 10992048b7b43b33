import { LONGEST_FOOD_NAME } from '../food';
import type { Cut } from './cutLine';
import { unmatchedBy } from './leftOver';
import type { Model } from './model';
import { shownName } from './shownName';
import { bestOfEachFood, headOf, type Option } from './option';
import { likeness } from './agreement';
import { textOf } from './parseLine';
import { questionOn } from './questions';
import type { Proposal } from './reading';
import { chancesOf } from './risk';
import type { Line } from './senses';

const DISTINCT_ANSWERS = 3;
const MOST_PROPOSALS = 20;
/** Rivals past these are too unlikely to lead. */
const CONTENDERS = 40;

/** How far one answer makes another needless: the same words, the same food, the same calories. */
function overlap(one: Option, other: Option) {
  const [head, otherHead] = [headOf(one), headOf(other)];
  const isOtherFood =
    one.match.explained.size !== other.match.explained.size ||
    (head && otherHead && head !== otherHead);
  const isTwin = one.match.food.name === other.match.food.name;
  return likeness(one.kcal, other.kcal) * (isOtherFood && !isTwin ? 0.7 : 1);
}

/** The chosen option, then those that best cover what it leaves, then each other food once. */
export function inShownOrder(rivals: Option[]): Option[] {
  // A food may come again in another amount, but not for fewer of the words.
  const best = new Map(bestOfEachFood(rivals).map((option) => [option.match.food, option]));
  const contenders = rivals
    .filter(({ match, asked }) => asked === best.get(match.food)!.asked)
    .slice(0, CONTENDERS);
  const shown = contenders.slice(0, 1);
  let wanted = chancesOf(contenders).map((chance) => chance ** 0.4);
  while (shown.length < DISTINCT_ANSWERS) {
    wanted = wanted.map((want, at) => want * (1 - overlap(contenders[at]!, shown.at(-1)!)));
    const most = Math.max(...wanted);
    if (!(most > 1e-6)) break;
    shown.push(contenders[wanted.indexOf(most)]!);
  }
  return [...new Set([...shown, ...bestOfEachFood([...shown, ...rivals])])];
}

/** The proposals for one food of a line, whose phrase runs from `first` to `last`. */
export function proposalsFor(line: Line, cut: Cut, first: number, last: number, model: Model) {
  const shown = inShownOrder(cut.rivals).slice(0, MOST_PROPOSALS);
  return shown.map((option): Proposal => {
    const { match, helping } = option;
    const places = unmatchedBy(line, option, first, last);
    const loggedAs = wordsFor(line, option).slice(0, LONGEST_FOOD_NAME).trim() || undefined;
    return {
      food: { ...match.food, name: shownName(match), loggedAs },
      helping,
      question: questionOn(line, option, { cut, unmatched: places, runnerUp: shown[1], model }),
      unmatched: places.map((at) => textOf(line, at, at)),
      respelt: [...match.explained]
        .filter(([, { sense }]) => sense.how === 'respelt')
        .map(([at, { sense }]) => ({ typed: textOf(line, at, at), meant: sense.meant.join(' ') })),
      isMine: match.nominee.mine !== undefined,
    };
  });
}

/** The words that named an option's food, finished and spelt right. */
export const wordsFor = ({ tokens }: Line, { match }: Option) =>
  [...match.explained]
    .sort(([a], [b]) => a - b)
    .map(([at, { sense }]) =>
      sense.how === 'completed' || sense.how === 'respelt'
        ? sense.meant.join(' ')
        : tokens[at]!.word,
    )
    .join(' ');
