import type { Loggable } from '../entries';
import type { AskedAmount } from './amountSaid';
import { HOLDERS, SIZES } from './measureWords';
import { wordsOf } from './nameMatch';
import { portionFacts, type PortionFacts } from './portionFacts';

export interface Request extends Pick<AskedAmount, 'quantity' | 'holder' | 'size'> {
  food: Loggable;
  /** Every word of the name and the amount. */
  typed: string[];
  /** What kind of amount was typed, which decides what kind of portion it counts. */
  want: string;
}

/** What a count could count: `each` of a portion. `as` is the portion's kind if that is one thing. */
export interface Counter {
  portion: PortionFacts;
  as: string;
  each: number;
  /** How many typed words only this portion's label accounts for: "silver dollar". */
  called: number;
  /** Its label says more than was asked for. */
  isParticular: boolean;
  /** The food lists a likelier one of its kind. */
  isSecond?: boolean;
}

export const isMeasuredOut = ({ kind }: PortionFacts) => kind === 'volume' || kind === 'weight';

export const isCountable = ({ as }: Counter) =>
  as === 'whole' || as === 'piece' || as === 'slice' || as === 'item';

export function counterOf(request: Request, portion: PortionFacts, as: string, each = 1): Counter {
  const { roles } = wordsOf(request.food);
  const own = portion.tellingWords.filter((word) => !roles.has(word));
  const called = own.filter((word) => request.typed.includes(word)).length;
  const isPlain = portion.words.length < 2 || portion.words.includes('or') || own.length === 0;
  return { portion, as, each, called, isParticular: !isPlain && called === 0 };
}

/** Whether the portion is the holder that was typed, or one of its family. */
export function holderFit({ holder, want }: Request, { portion, as }: Counter) {
  const { words, kind } = portion;
  if (!holder || as !== kind) return undefined;
  if (words.includes(holder.word) || (holder.word === 'tin' && words.includes('can')))
    return 'same';
  // A floret is no head, and a pinch no dollop.
  if (want === 'shape' || want === 'dab') return undefined;
  const isCut = (want === 'piece' && as === 'slice') || (want === 'slice' && as === 'piece');
  return isCut || words.some((word) => HOLDERS.get(word)?.family === want) ? 'alike' : undefined;
}

function sizeMisfit({ size, typed }: Request, portion: PortionFacts) {
  if (!size && portion.isOrdinary) return 0;
  const isInOtherWords = !portion.words.some((word) => SIZES.has(word) && typed.includes(word));
  const ratio = (portion.size?.factor ?? 1) / (size?.factor ?? 1);
  return 3 * Math.abs(Math.log(ratio)) + +isInOtherWords / 10;
}

/** Gives a way to pick the likeliest of a food's single things, and a close second if asked. */
export function pickerOfOnes(request: Request) {
  const portions = portionFacts(request.food);
  const isOne = ({ kind, count }: PortionFacts) =>
    count === 1 ||
    kind === 'item' ||
    (count < 1 && !portions.some((other) => other.kind === kind && other.count === 1));
  const misfit = ({ portion, called, isParticular }: Counter) =>
    sizeMisfit(request, portion) + +isParticular - 2 * called;
  const ones = portions
    .filter((portion) => !isMeasuredOut(portion) && isOne(portion))
    .map((portion) => counterOf(request, portion, portion.kind, 1 / portion.count))
    .sort((a, b) => misfit(a) - misfit(b));

  return (fits: (one: Counter) => unknown, withSecond = false): Counter[] => {
    const [first, second] = ones.filter(fits);
    if (!first || !second || !withSecond) return first ? [first] : [];
    const isAsGood = request.size
      ? second.portion.size === first.portion.size
      : (second.portion.size?.factor ?? 1) === 1 || !first.portion.isOrdinary;
    return isAsGood ? [first, { ...second, isSecond: !second.portion.isUsual }] : [first];
  };
}
