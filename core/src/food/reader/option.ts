import { isCanned, type AskedAmount } from './amountSaid';
import type { Evidence } from './evidence';
import type { HelpingOption } from './helpingOption';
import { wordsOf, type NameMatch } from './nameMatch';
import type { Sense } from './senses';
import type { Expected } from './typical';
import { COOKING_WORDS } from './wordLists';

/** One food in one amount, for one stretch of a line. */
export interface Option extends Omit<HelpingOption, 'facts'> {
  match: NameMatch;
  asked: AskedAmount;
  kcal: number;
  expected?: Expected;
  /** Its name merely happens to hold those of two foods. */
  isChancePair: boolean;
  /** Of the name, of the amount's words, and of this helping. */
  evidence: [Evidence, Evidence, Evidence];
  score: number;
  /** What this player is known to mean by these words. */
  isHabit?: boolean;
  /** This player may mean another food by them, with very different calories. */
  isContested?: boolean;
}

export const bestFirst = (a: { score: number }, b: { score: number }) => b.score - a.score;

/** The best option of each food, given options that are best first. */
export function bestOfEachFood(options: Option[]): Option[] {
  const seen = new Set<object>();
  return options.filter(({ match }) => seen.size < seen.add(match.food).size);
}

export const headOf = ({ match }: Option) => wordsOf(match.food).head;

export const isGuessed = ({ match }: Option, how: Sense['how']) =>
  [...match.explained.values()].some(({ sense }) => sense.how === how);

/** Raw was asked for and it is cooked, or the other way round. */
export function isInWrongState({
  asked,
  match: { food, roles, asked: words },
}: Pick<Option, 'asked' | 'match'>) {
  const isUncooked = food.state === 'raw' || food.state === 'dry';
  if (asked.state !== 'uncooked')
    return asked.state === 'cooked' ? isUncooked : isCanned(asked) && food.state === 'raw';
  const isCooked =
    food.name.includes('from dried') ||
    [...roles.keys()].some((word) => COOKING_WORDS.has(word) && !words.has(word));
  return !isUncooked && !roles.has('raw') && (isCooked || food.counterpartId !== undefined);
}
