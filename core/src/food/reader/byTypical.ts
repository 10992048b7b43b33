import type { Loggable } from '../entries';
import type { Helping } from '../helpings';
import { stepsApart } from './agreement';
import { saysNoAmount, type AskedAmount } from './amountSaid';
import { fact } from './evidence';
import { kcalIn, madeUp, type HelpingOption } from './helpingOption';
import { savable } from './measureOut';
import { isAlias, isBrandAsked, isWhatWasAsked } from './nameFit';
import { isPackaged, wordsOf, type NameMatch } from './nameMatch';
import { ROLE } from './nameRoles';
import { portionFacts } from './portionFacts';
import type { Line } from './senses';
import type { Expected } from './typical';
import { leadingWords } from './wording';
import { KIND_WORDS } from './wordLists';

/** Below these, calories say too little about an amount. */
const LEAST = { kcal: 8, perGram: 0.15 };
const STRONG_BOND = 1;
const MOST_PIECES = 10;
const MOST_GRAMS_IN_ONE = 900;
/** As logarithms: a listed amount this near will do, and one this far off means another food. */
const STEPS = { near: 0.22, tooFar: 1.3 };

const isThing = (kind?: string) => kind === 'whole' || kind === 'piece' || kind === 'slice';

/** "Thin mints" are no thin pieces of mint. */
const losesASize = ({ tokens, bonds }: Line, { first, last }: NameMatch) =>
  (tokens[first - 1]?.role === 'size' && bonds[first - 1]! > STRONG_BOND) ||
  (tokens[last + 1]?.role === 'size' && bonds[last]! > STRONG_BOND);

/** Any food can be given the right calories, so they must not be what vouches for it. */
function isSurelyTheFood(line: Line, match: NameMatch, { holder }: AskedAmount) {
  const { food, asked, explained } = match;
  const isSolid = holder?.family === 'shape' || isThing(holder?.family);
  if (losesASize(line, match) || (food.servingUnit === 'ml' && isSolid)) return false;
  if (food.state === 'ingredient' && !holder) return false;
  if (isAlias(match)) return true;
  if (isBrandAsked(line, match)) {
    return [...explained.values()].some(({ role }) => role !== ROLE.maker && role !== ROLE.chain);
  }
  const { lead, telling } = wordsOf(food);
  const added = lead.filter(
    (word) => telling.includes(word) && !asked.has(word) && !KIND_WORDS.has(word),
  );
  return isWhatWasAsked(match) && added.length <= (isPackaged(food) ? 1 : 0);
}

/** Whether the food's own amounts leave room for an estimate. */
function isWanting(food: Loggable, asked: AskedAmount, kcal: number, listed: HelpingOption[]) {
  const measured = listed.filter(({ fit }) => fit === 'measured').map(({ helping }) => helping);
  if (measured.length === 0) return true;
  if (!saysNoAmount(asked) && measured.some(({ measure }) => !measure.estimated)) return false;
  // A glass or a slice is of some size, whatever the food.
  const { ml, g, family } = asked.holder ?? {};
  const furthest = (ml ?? g) && family !== 'piece' ? STEPS.tooFar : Infinity;
  const nearest = Math.min(...measured.map((helping) => stepsApart(kcalIn(food, helping), kcal)));
  return nearest >= STEPS.near && nearest <= furthest;
}

function estimate(
  food: Loggable,
  { holder, quantity, size }: AskedAmount,
  amount: number,
  words: string,
): Helping {
  const whole = leadingWords(words).at(-1);
  const one = food.servingUnit === 'ml' ? 'drink' : 'piece';
  const noun = holder?.word ?? (quantity === undefined ? 'helping' : quantity < 1 ? whole : one);
  const label = ['1 typical', size?.name, noun].filter(Boolean).join(' ');
  const each = Number((amount / (quantity ?? 1)).toPrecision(2));
  return { quantity: quantity ?? 1, measure: madeUp(food, label, each, 'serving') };
}

/** So many of a food that comes in pieces of a known weight: tacos, or a sushi roll. */
function inPieces(food: Loggable, amount: number, isPlural: boolean): Helping | undefined {
  const one = portionFacts(food).find(({ kind, count }) => count === 1 && isThing(kind));
  if (!one || one.measure.estimated) return;
  const quantity = Math.round(amount / one.measure.amount!);
  const isSeveral = isPlural ? quantity > 1 : quantity > 3 && food.source !== 'starter';
  return isSeveral && quantity <= MOST_PIECES ? { quantity, measure: one.measure } : undefined;
}

/** A sandwich is one sandwich, and a maker or the everyday list knows its own serving. */
function hasSetHelping(line: Line, match: NameMatch) {
  const { kind, measure, isUsual } = portionFacts(match.food)[0] ?? {};
  const isPublished = isUsual && !measure!.estimated;
  return (
    match.food.source === 'starter' || (isPublished && (isThing(kind) || isBrandAsked(line, match)))
  );
}

/**
 * The amount that has the calories which the words lead one to expect, where no publisher says
 * what a piece, a bowl or a helping of this food weighs.
 */
export function byTypical(
  line: Line,
  match: NameMatch,
  asked: AskedAmount,
  { kcal, from, wording }: Expected,
  listed: HelpingOption[],
): HelpingOption[] {
  const { food } = match;
  const perGram = food.kcal / (food.servingAmount ?? Infinity);
  if (asked.unit || from === 'longer' || from === 'sort' || food.source === 'own') return [];
  if (!(kcal >= LEAST.kcal && perGram >= LEAST.perGram)) return [];
  if (!isWanting(food, asked, kcal, listed) || !isSurelyTheFood(line, match, asked)) return [];

  const amount = kcal / perGram;
  const pieces = saysNoAmount(asked)
    ? inPieces(food, amount, wording.measure === 'plural')
    : undefined;
  if (!pieces && saysNoAmount(asked) && hasSetHelping(line, match)) return [];
  const helping = savable(food, pieces ?? estimate(food, asked, amount, wording.words));
  if (!helping || helping.measure.amount! > MOST_GRAMS_IN_ONE) return [];
  const sort = pieces ? 'several' : saysNoAmount(asked) ? 'helping' : 'count';
  return [{ helping, facts: ['portion.typical', fact`typical.${from}.${sort}`], fit: 'measured' }];
}
