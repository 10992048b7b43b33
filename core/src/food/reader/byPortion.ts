import type { Loggable } from '../entries';
import type { Helping } from '../helpings';
import type { AskedAmount } from './askedAmounts';
import { fact } from './evidence';
import { madeUp, type HelpingOption } from './helpingOption';
import { HOLDERS, SIZES, UNITS, type Size } from './measureWords';
import { makerOf, wordsOf } from './nameMatch';
import { portionFacts, type PortionFacts } from './portionFacts';
import type { Token } from './tokens';
import { PLAIN_WORDS } from './wordLists';

interface Request extends Pick<AskedAmount, 'quantity' | 'holder' | 'size' | 'counted'> {
  food: Loggable;
  typed: string[];
  /** What kind of amount was typed, which decides what kind of portion it counts. */
  want: string;
}

/** What a count could count: `each` of a portion. `as` is the portion's kind if that is one thing. */
interface Counter {
  portion: PortionFacts;
  as: string;
  each: number;
}

/** A label's serving of a dish within these grams is often half of a plateful. */
const MODEST_SERVING = { least: 50, most: 160 };

function wantOf({ quantity, holder, size, counted }: AskedAmount, isPlural: boolean) {
  if (holder) return holder.family;
  if (quantity === undefined) return size ? 'sized' : isPlural ? 'plural' : 'bare';
  if (quantity === 1) return counted !== undefined ? 'single' : isPlural ? 'plural' : 'one';
  if (quantity < 1) return 'part';
  return quantity <= 3 ? 'few' : 'many';
}

function countersFor({ food, holder, quantity, want }: Request): Counter[] {
  const portions = portionFacts(food);
  const counters: Counter[] = [];
  const lacks = (kind: string) => counters.every(({ as }) => as !== kind);
  for (const portion of portions) {
    const { kind, count, isUsual, measure, unit } = portion;
    const add = (as: string, each: number) => counters.push({ portion, as, each });
    const isMeasuredOut = kind === 'volume' || kind === 'weight';
    const isCup = unit?.name === 'cup';
    if (isUsual && isMeasuredOut) add(kind === 'volume' ? 'spooned' : 'weighed', 1);
    else if (isUsual && count !== 1) add(count > 1 ? 'several' : 'fraction', 1);

    const isShapeless = kind === 'serving' || (isMeasuredOut && !(isCup && count >= 1));
    const isModest =
      measure.amount! > MODEST_SERVING.least && measure.amount! < MODEST_SERVING.most;
    if (isUsual && want === 'bare' && food.source !== 'starter' && isShapeless && isModest) {
      add('double', 2);
    }
    // A serving is the usual amount, whatever else is listed.
    if (holder?.word === 'serving' && (!isUsual || count !== 1)) continue;

    const isDivided = kind === 'item' ? quantity !== undefined : count < 1 && lacks(kind);
    const isHeaped = holder !== undefined || !['whole', 'slice'].includes(portions[0]!.kind);
    if (!isMeasuredOut && (count === 1 || isDivided)) add(kind, 1 / count);
    else if (isCup && isHeaped && lacks('cup') && !(isUsual && count === 1)) add('cup', 1 / count);
  }
  return counters;
}

const isCountable = ({ as }: Counter) =>
  as === 'whole' || as === 'piece' || as === 'slice' || as === 'item';

/** Whether the portion is the holder that was typed, or one of its family. */
function holderFit({ holder, want }: Request, { portion, as }: Counter) {
  if (!holder) return undefined;
  if (as === portion.kind && portion.words.includes(holder.word)) return 'same';
  const isOfFamily = portion.words.some((word) => HOLDERS.get(word)?.family === want);
  return (want === 'piece' && as === 'slice') || (want !== 'dab' && isOfFamily)
    ? 'alike'
    : undefined;
}

function fits(request: Request, counter: Counter) {
  const { food, holder, want, quantity = 1 } = request;
  const { as } = counter;
  if (holder) {
    return (
      holderFit(request, counter) ||
      want === 'serving' ||
      (want === 'piece' && isCountable(counter))
    );
  }
  // Half a pizza is not half a slice, and "a walnut" no helping of walnuts.
  if (isCountable(counter)) return want !== 'part' || as !== 'slice';
  const isPlural = makerOf(food) === 'generic' && /^[^,(]*[^su]s(?:$|,)/.test(food.name);
  const asksForOne = want === 'single' ? isPlural || as === 'several' : want === 'one' && isPlural;
  const comesSingly =
    as === 'container' || food.servingUnit === 'ml' || (food.source === 'own' && as === 'serving');
  return (quantity === 1 && !asksForOne) || (comesSingly && quantity <= 6);
}

function factsOn(request: Request, counter: Counter, counters: Counter[]): string[] {
  const { food, typed, want, holder, size, quantity, counted = '' } = request;
  const { portion, as } = counter;
  const { words, isUsual, measure } = portion;
  const usual = portionFacts(food)[0]!;
  const isCount = holder !== undefined || (quantity ?? 1) !== 1;
  const facts = [
    fact`${want}.${as}`,
    fact`${makerOf(food)}.${isCount ? 'typed' : 'untyped'}.${as}`,
  ];
  const note = (name: string, holds: unknown) => holds && facts.push(name);

  const ownSize = portion.size?.name ?? 'none';
  if (!size) note(fact`unasked.${ownSize}`, !isUsual || food.source === 'menustat');
  else facts.push(size === portion.size ? 'same.size' : fact`scaled.${ownSize}`);

  // The catalogue lists the likeliest of each kind first.
  const held = holderFit(request, counter);
  const isLikelier = (other: Counter) =>
    other.as === as &&
    (other.portion.isUsual || (other.portion.size?.factor ?? 1) === 1) &&
    holderFit(request, other) === held;
  const isSecond = !size && counters.slice(0, counters.indexOf(counter)).some(isLikelier);
  note(
    'everyday.unusual',
    !isUsual && food.source === 'starter' && (want === 'bare' || want === 'plural'),
  );
  if (isUsual) {
    facts.push(fact`${want}.${isCountable(counter) ? 'usualOne' : 'usual'}`, fact`usual.${as}`);
  } else if (isSecond) facts.push('portion.secondOfItsKind');
  else {
    const ofUsual = (measure.amount ?? 0) / (usual.measure.amount ?? NaN);
    if (words.at(-1) === usual.words.at(-1)) facts.push(fact`${want}.likeUsual`);
    if (!size && ofUsual > 0.7 && ofUsual < 1.4) facts.push(fact`${want}.nearUsual`);
  }

  const isOne = as === portion.kind;
  const isNamed = isOne && words.some((word) => typed.includes(word));
  if (held) facts.push(fact`${want}.${held}`);
  if (held === 'same') facts.push('holder.same');
  else {
    if (holder && isUsual) facts.push(fact`${holder.word}.asUsual`);
    if (isNamed || as === 'whole') facts.push(fact`${want}.named`);
    const isScrap = as === 'piece' && !isNamed && !holder && !isUsual;
    note('piece.besideWhole', isScrap && counters.some((other) => other.as === 'whole'));
    note(
      'portion.isTheThing',
      isNamed && words.length === (portion.size ? 2 : 1) && quantity && !holder && !size,
    );
    note('portion.counted', isOne && words.includes(counted));
  }

  const { roles } = wordsOf(food);
  const isKnown = (word: string) =>
    [roles, PLAIN_WORDS, HOLDERS, SIZES, UNITS].some((all) => all.has(word));
  note('portion.particular', words.length > 1 && !words.every(isKnown));
  note(isUsual ? 'portion.estimatedUsual' : 'portion.estimated', measure.estimated);
  return facts;
}

/** A size that the food does not list is worked out from one that it does. */
function resized(food: Loggable, portion: PortionFacts, quantity: number, size?: Size): Helping {
  const { measure, words } = portion;
  if (!size || size === portion.size) return { quantity, measure };
  const factor = size.factor / (portion.size?.factor ?? 1);
  if (!measure.amount) return { quantity: quantity * factor, measure };
  const thing = portion.count === 1 && !portion.unit ? words : ['serving'];
  const label = ['1', size.name, ...thing.filter((word) => !SIZES.has(word)).slice(0, 1)].join(' ');
  return { quantity, measure: madeUp(food, label, measure.amount * factor, measure.kind) };
}

/** The ways in which a count, a size or no amount at all can use a food's own portions. */
export function byPortion(food: Loggable, asked: AskedAmount, tokens: Token[]): HelpingOption[] {
  const named = tokens.slice(asked.from, asked.to + 1).filter(({ role }) => role === 'name');
  const isPlural = named.at(-1)?.word !== named.at(-1)?.spelling;
  const typed = named.map(({ word }) => word);
  const { quantity, holder, size, counted } = asked;
  const request = { quantity, holder, size, counted, food, typed, want: wantOf(asked, isPlural) };
  return countersFor(request).map((counter, _, counters) => {
    const helping = resized(food, counter.portion, (quantity ?? 1) * counter.each, size);
    const facts = factsOn(request, counter, counters);
    if (fits(request, counter)) return { helping, facts, fit: 'measured' };
    return { helping, facts: [...facts, fact`${request.want}.guessed`], fit: 'guessed' };
  });
}
