import { LONGEST_FOOD_NAME } from '../food';
import type { Cut } from './cutLine';
import { unmatchedBy } from './leftOver';
import type { Model } from './model';
import { ROLE } from './nameRoles';
import { bestOfEachFood, likeness, type Option } from './options';
import { textOf } from './parseLine';
import type { Proposal } from './reading';
import { chancesOf, riskOf } from './risk';
import type { Line } from './senses';

const DISTINCT_ANSWERS = 3;
const MOST_PROPOSALS = 20;
/** Rivals past these are too unlikely to lead. */
const CONTENDERS = 40;

const headOf = ({ match }: Option) => [...match.roles].find(([, role]) => role === ROLE.head)?.[0];

/** How far one answer makes another needless: the same words, the same food, the same calories. */
function overlap(one: Option, other: Option) {
  const [head, otherHead] = [headOf(one), headOf(other)];
  const isOtherFood =
    one.match.explained.size !== other.match.explained.size ||
    (head && otherHead && head !== otherHead);
  return likeness(one.kcal, other.kcal) * (isOtherFood ? 0.5 : 1);
}

/** The chosen option, then those that best cover what it leaves, then each other food once. */
function inShownOrder(rivals: Option[]): Option[] {
  const contenders = rivals.slice(0, CONTENDERS);
  const shown = contenders.slice(0, 1);
  let wanted = chancesOf(contenders).map(Math.sqrt);
  while (shown.length < DISTINCT_ANSWERS) {
    wanted = wanted.map((want, at) => want * (1 - overlap(contenders[at]!, shown.at(-1)!)));
    const most = Math.max(...wanted);
    if (!(most > 0)) break;
    shown.push(contenders[wanted.indexOf(most)]!);
  }
  return [...new Set([...shown, ...bestOfEachFood([...shown, ...rivals])])];
}

function isInWrongState({ asked, match: { food } }: Option) {
  const isUncooked = food.state === 'raw' || food.state === 'dry';
  if (asked.state === 'cooked') return isUncooked;
  return asked.state === 'uncooked' && !isUncooked && food.counterpartId !== undefined;
}

/** What to ask about a risky option: whatever its closest rival does otherwise. */
function openQuestion([chosen, runnerUp]: Option[]) {
  if (!runnerUp || chosen!.asked.unit || headOf(chosen!) !== headOf(runnerUp)) {
    return 'Is this the one?';
  }
  return chosen!.asked.quantity ? 'How big?' : 'How much?';
}

/** The proposals for one food of a line, whose phrase runs from `first` to `last`. */
export function proposalsFor(line: Line, cut: Cut, first: number, last: number, model: Model) {
  const shown = inShownOrder(cut.rivals).slice(0, MOST_PROPOSALS);
  return shown.map((option): Proposal => {
    const { match, helping, fit, asked } = option;
    const places = unmatchedBy(line, option, first, last);
    const unmatched = places.map((at) => textOf(line, at, at));
    const lacksAFood = places.some((at) => !['describing', 'ordinary'].includes(line.kinds[at]!));
    // Whoever taps a lower row has chosen its food.
    const isRisky =
      option === cut.chosen &&
      !option.isHabit &&
      riskOf(line, cut, places, model.risk).score > model.askAbove;

    let question: string | null = null;
    if (unmatched.length > 0 && (isRisky || (lacksAFood && option !== cut.chosen))) {
      question = `No match for ‘${unmatched.join(' ')}’`;
    } else if (fit === 'unknown' || asked.given > 1) question = 'How much?';
    else if (isInWrongState(option)) question = 'Raw or cooked?';
    else if (isRisky) question = openQuestion(shown);
    else if (fit === 'guessed' && (option !== cut.chosen || option.isHabit)) question = 'How big?';

    const respelt = [...match.explained]
      .filter(([, { sense }]) => sense.how === 'respelt')
      .map(([at, { sense }]) => ({ typed: textOf(line, at, at), meant: sense.meant.join(' ') }));
    const loggedAs = wordsFor(line, option).slice(0, LONGEST_FOOD_NAME).trim() || undefined;
    const food = { ...match.food, loggedAs };
    return { food, helping, question, unmatched, respelt, isMine: match.mine !== undefined };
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
