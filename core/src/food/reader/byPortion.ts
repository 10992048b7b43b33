import type { Loggable } from '../entries';
import type { Helping } from '../helpings';
import type { AskedAmount } from './amountSaid';
import { holderFit, isCountable, type Counter, type Request } from './counter';
import { countersMeant } from './countersMeant';
import { fact } from './evidence';
import { madeUp, type HelpingOption } from './helpingOption';
import { SIZES, type Size } from './measureWords';
import { isNamedInThePlural, makerOf, wordsOf } from './nameMatch';
import { isCutInHelpings, portionFacts, type PortionFacts } from './portionFacts';
import { isPlural, type Token } from './tokens';
import { wordSet } from './wordLists';

/** What labels count where they do not say what shape it has. */
const UNNAMED = wordSet('piece item whole medium small large');
const SPOON_ML = 15;
const SHOTS = new Map([
  ['double', 2],
  ['triple', 3],
]);
const ALL_OF_IT = wordSet('whole entire single');

function wantOf({ quantity, holder, size, counted }: AskedAmount, isSeveral: boolean) {
  if (holder) return holder.family;
  if (quantity === undefined) return size ? 'sized' : isSeveral ? 'plural' : 'bare';
  // "1 large onion rings" is one order of them.
  if (quantity === 1 && size && isSeveral) return 'sized';
  if (quantity === 1) return counted !== undefined ? 'single' : isSeveral ? 'plural' : 'one';
  if (quantity < 1) return 'part';
  return quantity <= 3 ? 'few' : 'many';
}

function fits(request: Request, counter: Counter) {
  const { food, holder, want, quantity = 1 } = request;
  const { as, called } = counter;
  if (holder) {
    return (
      holderFit(request, counter) ||
      want === 'serving' ||
      (want === 'slice' && isCutInHelpings(food)) ||
      (want === 'piece' && isCountable(counter)) ||
      (want === 'shape' &&
        (as === 'item' ||
          (isCountable(counter) && UNNAMED.has(counter.portion.words.at(-1) ?? '')))) ||
      (called > 0 && as === 'container')
    );
  }
  // Half a pizza is not half a slice, and "a walnut" no helping of walnuts.
  if (isCountable(counter)) return want !== 'part' || as !== 'slice';
  const isNamed = request.typed.includes(wordsOf(food).lead.at(-1) ?? '');
  const isSeveral = (isNamed || makerOf(food) === 'generic') && isNamedInThePlural(food);
  const isNoThing = as === 'several' || (counter.portion.unit?.ml ?? Infinity) <= SPOON_ML;
  const asksForOne =
    want === 'entire' || (want === 'single' ? isSeveral || isNoThing : want === 'one' && isSeveral);
  const comesSingly =
    as === 'container' || food.servingUnit === 'ml' || (food.source === 'own' && as === 'serving');
  return called > 0 || (quantity === 1 && !asksForOne) || (comesSingly && quantity <= 6);
}

/** As a submarine is, to someone who asked for a sandwich. */
function isOtherThing({ food, typed }: Request, { portion, as }: Counter) {
  const usual = portionFacts(food)[0]!;
  const isKnown = (word: string) =>
    typed.includes(word) || wordsOf(food).roles.has(word) || usual.words.includes(word);
  const nouns = portion.words.filter((word) => !SIZES.has(word));
  return (
    as === 'whole' &&
    usual.kind === 'whole' &&
    portion.tellingWords.length > 0 &&
    !nouns.some(isKnown)
  );
}

function factsOn(request: Request, counter: Counter): string[] {
  const { food, typed, want, holder, size, quantity } = request;
  const { portion, as } = counter;
  const { words, isUsual, measure } = portion;
  const held = holderFit(request, counter);
  const isHelping = !holder && (quantity ?? 1) === 1;
  const facts = [holder ? fact`${want}.${held ?? 'other'}` : fact`${want}.${as}`];
  const note = (name: string, holds: unknown) => holds && facts.push(name);

  note(fact`${makerOf(food)}.helping.${as}`, isHelping);
  note(fact`${want}.usual`, isUsual && counter.each === 1);
  note('holder.same', held === 'same');
  if (size) facts.push(size === portion.size ? 'size.same' : 'size.scaled');
  else note('size.unasked', !portion.isOrdinary);
  const isNamed = as === portion.kind && words.some((word) => typed.includes(word));
  note(isHelping ? 'helping.named' : 'count.named', isNamed && !holder && !size);
  note('portion.called', counter.called || (want === 'entire' && as === 'whole'));
  note('portion.otherThing', isOtherThing(request, counter));
  note('portion.second', counter.isSecond);
  note('portion.particular', counter.isParticular && !isUsual);
  note(isUsual ? 'portion.estimatedUsual' : 'portion.estimated', measure.estimated);
  return facts;
}

/** A size that the food does not list is worked out from one that it does. */
function resized(food: Loggable, portion: PortionFacts, quantity: number, size?: Size): Helping {
  const { measure, words } = portion;
  if (!size || size === portion.size) return { quantity, measure };
  const factor = size.factor / (portion.size?.factor ?? 1);
  if (!measure.amount || factor === 1) return { quantity: quantity * factor, measure };
  const thing = portion.count === 1 && !portion.unit ? words : ['serving'];
  const label = ['1', size.name, ...thing.filter((word) => !SIZES.has(word)).slice(0, 1)].join(' ');
  return { quantity, measure: madeUp(food, label, measure.amount * factor, measure.kind) };
}

/** A double is two shots. */
function poured(food: Loggable, helping: Helping, typed: string[]): Helping {
  const { label, amount, kind } = helping.measure;
  const word = label.startsWith('1 shot') && typed.find((each) => SHOTS.has(each));
  if (!word) return helping;
  return { ...helping, measure: madeUp(food, `1 ${word} shot`, amount! * SHOTS.get(word)!, kind) };
}

/** The ways in which a count, a size or no amount at all can use a food's own portions. */
export function byPortion(food: Loggable, asked: AskedAmount, tokens: Token[]): HelpingOption[] {
  // A word just before may say which portion: "whole avocado", "silver dollar pancakes".
  const from = asked.from - +(tokens[asked.from - 1]?.role === 'name');
  const said = tokens.slice(from, asked.to + 1);
  const noun = said.filter(({ role }) => role === 'name').at(-1);
  const typed = said.flatMap(({ word, asides = [] }) => [word, ...asides]);
  const { quantity, holder, size } = asked;
  const isEntire =
    !holder &&
    (quantity ?? 1) === 1 &&
    typed.some((word) => ALL_OF_IT.has(word) && !wordsOf(food).roles.has(word));
  const want = isEntire ? 'entire' : wantOf(asked, isPlural(noun));
  const request = { quantity, holder, size, food, typed, want };
  return countersMeant(request).map((counter) => {
    const sized = resized(food, counter.portion, (quantity ?? 1) * counter.each, size);
    const helping = poured(food, sized, typed);
    const facts = factsOn(request, counter);
    if (helping !== sized) facts.push('portion.called');
    if (fits(request, counter)) return { helping, facts, fit: 'measured' };
    return { helping, facts: [...facts, fact`${want}.guessed`], fit: 'guessed' };
  });
}
