import { poursASolid } from './amountEvidence';
import type { Cut } from './cutLine';
import { ignoredDenial } from './denials';
import type { Model } from './model';
import { hasUnaskedLead, isExact, isPlain } from './nameFit';
import { isPackaged, wordsOf, type NameMatch } from './nameMatch';
import { ROLE } from './nameRoles';
import { headOf, isGuessed, isInWrongState, type Option } from './option';
import { textOf } from './parseLine';
import { riskOf } from './risk';
import { isDetail } from './reading';
import { saysHowCooked, type Line } from './senses';
import { isAmountWord } from './tokens';
import { isAsExpected, isSurprising } from './typical';
import { SLIMMING_WORDS } from './wordLists';

/** A guess that costs more doubts a word that is in use, or changes two letters. */
const LIKELY_SLIP = 2.2;
const LEEWAY_IN_A_MEAL = 0.6;

interface Setting {
  cut: Cut;
  /** The places of the tokens that the option does not account for. */
  unmatched: number[];
  runnerUp?: Option;
  model: Model;
}

/** Readings that the labelled lines show too seldom for the risk to know them. */
function isFarFetched({ kinds, tokens }: Line, { chosen, from, to }: Cut) {
  const { asked, match } = chosen;
  const { food } = match;
  const isNamedInFull = match.asked.has(wordsOf(food).lead.at(-1) ?? '');
  const isForMakingIt =
    food.state === 'ingredient' && !isNamedInFull && !asked.unit && !asked.holder;
  const isGuessedProduct =
    isPackaged(food) &&
    [...match.explained.values()].every(
      ({ sense, role }) => sense.how === 'respelt' && role < ROLE.brand,
    );
  const isRich = food.kcal > 2.8 * (food.servingAmount ?? Infinity);
  const isHalfOfAName =
    to + 1 < tokens.length &&
    from === 0 &&
    Boolean(kinds[match.last + 1]) &&
    kinds.filter(Boolean).length === 2;
  const isLastResort = chosen.score < 0 && (isPackaged(food) || !isExact(match));
  const isDoubtfulSlip = [...match.explained.values()].some(
    ({ sense }) => sense.cost > LIKELY_SLIP,
  );
  // Of all burgers, only the veggie one is listed with no bun.
  const isOnlyOneWithout = tokens[match.last]!.isDenied && hasUnaskedLead(match);
  return (
    isLastResort ||
    isOnlyOneWithout ||
    isDoubtfulSlip ||
    isForMakingIt ||
    isGuessedProduct ||
    isHalfOfAName ||
    (poursASolid(asked, food) && (isRich || food.state === 'raw' || match.roles.has('raw')))
  );
}

/** Even a describing word or plain English may be, by where it stands: "white claw", "poke bowl". */
function couldBeAFood({ tokens, kinds }: Line, { first, last }: NameMatch, at: number) {
  if (!isDetail(kinds[at]) || SLIMMING_WORDS.has(tokens[at]!.word)) return true;
  if (at > last) return kinds[at] === 'ordinary' || tokens[at + 1]?.role === 'holder';
  return !saysHowCooked(tokens[at]!) && tokens.slice(at, first).some(isAmountWord);
}

/** What the player must settle before an option is logged, or null if it is sure. */
export function questionOn(line: Line, option: Option, setting: Setting): string | null {
  const { cut, unmatched, runnerUp, model } = setting;
  const { match, asked, fit, isHabit } = option;
  // Whoever taps a lower row has chosen its food, so only the first is judged by its risk.
  const isJudged = option === cut.chosen && !isHabit;
  // The meal card shows every row before it is added, and a slip in one is a part of the whole.
  const leeway = cut.from > 0 || cut.to < line.tokens.length - 1 ? LEEWAY_IN_A_MEAL : 0;
  const isObvious =
    fit === 'measured' &&
    (asked.holder !== undefined || !option.helping.measure.estimated) &&
    unmatched.length === 0 &&
    isPlain(match);
  const isOdd =
    isSurprising(option.kcal, option.expected) && !(isObvious && match.food.source === 'starter');
  const isRisky =
    (isOdd && (isJudged || !match.nominee.mine)) ||
    (isJudged &&
      !isObvious &&
      riskOf(line, cut, unmatched, model.risk).score > model.askAbove + leeway);

  if (
    unmatched.length > 0 &&
    (isRisky || unmatched.length > 1 || unmatched.some((at) => couldBeAFood(line, match, at)))
  ) {
    return `No match for ‘${unmatched.map((at) => textOf(line, at, at)).join(' ')}’`;
  }
  const denial = ignoredDenial(line, match);
  if (denial) return `No match for ‘${textOf(line, denial.first, denial.last)}’`;
  const hasAmount = asked.quantity !== undefined || asked.unit || asked.holder;
  if (fit === 'unknown' || asked.given > 1 || (line.recipe && !hasAmount)) return 'How much?';
  if (isInWrongState(option)) return 'Raw or cooked?';
  if (match.food.doubtful) return 'Check the packet';
  if (option.isContested && isJudged) return 'Is this the one?';
  // A bowl or a glass is much like a usual helping, but a count or a pack is not.
  const isLikeAHelping =
    asked.holder?.family === 'dish' ||
    (asked.holder?.family === 'vessel' && match.food.servingUnit === 'ml');
  const isGoodGuess = isLikeAHelping || isAsExpected(option.kcal, option.expected);
  if (fit === 'guessed' && (!isJudged || isRisky || !isGoodGuess)) return 'How big?';

  const isOtherSpelling = isGuessed(option, 'respelt') && !isGuessed(cut.chosen, 'respelt');
  if (!isRisky && !isOtherSpelling && !(isJudged && isFarFetched(line, cut))) return null;
  // Ask about whatever the closest rival does otherwise.
  const isSameFood = isRisky && runnerUp && !asked.unit && headOf(option) === headOf(runnerUp);
  return isSameFood ? (hasAmount ? 'How big?' : 'How much?') : 'Is this the one?';
}
