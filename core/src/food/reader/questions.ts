import type { Cut } from './cutLine';
import type { Model } from './model';
import { headOf, isGuessed, isInWrongState, type Option } from './option';
import { textOf } from './parseLine';
import { riskOf } from './risk';
import { isDetail } from './reading';
import type { Line } from './senses';

interface Setting {
  cut: Cut;
  /** The places of the tokens that the option does not account for. */
  unmatched: number[];
  runnerUp?: Option;
  model: Model;
}

/** What the player must settle before an option is logged, or null if it is sure. */
export function questionOn(line: Line, option: Option, setting: Setting): string | null {
  const { cut, unmatched, runnerUp, model } = setting;
  const { asked, fit, isHabit } = option;
  // Whoever taps a lower row has chosen its food, so only the first is judged by its risk.
  const isJudged = option === cut.chosen && !isHabit;
  const isRisky = isJudged && riskOf(line, cut, unmatched, model.risk).score > model.askAbove;

  if (unmatched.length > 0 && (isRisky || !unmatched.every((at) => isDetail(line.kinds[at])))) {
    return `No match for ‘${unmatched.map((at) => textOf(line, at, at)).join(' ')}’`;
  }
  const hasAmount = asked.quantity !== undefined || asked.unit || asked.holder;
  if (fit === 'unknown' || asked.given > 1 || (line.recipe && !hasAmount)) return 'How much?';
  if (isInWrongState(option)) return 'Raw or cooked?';
  if (option.match.food.doubtful) return 'Check the packet';
  // A bowl or a glass is much like a usual helping, but a count or a pack is not.
  const isLikeAHelping = asked.holder?.family === 'dish' || asked.holder?.family === 'vessel';
  if (fit === 'guessed' && (!isJudged || isRisky || !isLikeAHelping)) return 'How big?';

  const isOtherSpelling = isGuessed(option, 'respelt') && !isGuessed(cut.chosen, 'respelt');
  if (!isRisky && !isOtherSpelling) return null;
  // Ask about whatever the closest rival does otherwise.
  const isSameFood = isRisky && runnerUp && !asked.unit && headOf(option) === headOf(runnerUp);
  return isSameFood ? (hasAmount ? 'How big?' : 'How much?') : 'Is this the one?';
}
