import { HOLDERS, SIZES, UNITS, type Holder, type Size, type Unit } from './measureWords';
import type { NameMatch } from './nameMatch';
import { isAmountWord, isArticle, isPlural, type Token } from './tokens';
import { wordSet } from './wordLists';

/** How much of a food the tokens from `from` to `to` ask for. */
export interface AskedAmount {
  from: number;
  to: number;
  /** Of the unit if there is one, else of the holder or the food. */
  quantity?: number;
  unit?: Unit;
  holder?: Holder & { word: string };
  size?: Size;
  /** The word after a count, as in "3 egg omelette". */
  counted?: string;
  state?: 'uncooked' | 'cooked';
  /** How many separate amounts were given. More than one are likely two foods'. */
  given: number;
}

const LINKS = wordSet('of x my the');
const isLink = (token?: Token) => LINKS.has(token?.word ?? '');

/** Whether `token` and the one after it can belong to one amount, as in "half of a 12 oz can". */
export function goTogether(tokens: Token[], at: number) {
  const [token, next] = [tokens[at], tokens[at + 1]];
  if (token?.word === 'or') return tokens[at - 1]?.role === 'unit' && next?.role === 'number';
  if (!isAmountWord(token)) return isLink(token) && (isAmountWord(next) || isLink(next));
  if (next?.word === 'or') return goTogether(tokens, at + 1);
  if (isLink(next)) return true;
  // A weight may follow, as in "2 slices (60 g)", but a count starts the next food's amount.
  if (next?.role !== 'number' || token?.role === 'number') return isAmountWord(next);
  return token?.role !== 'unit' && tokens[at + 2]?.role === 'unit';
}

/** What the amount's words say, leaving out any that `match` takes for its name. */
export function amountSaid(tokens: Token[], from: number, to: number, match?: NameMatch) {
  // With every field from the start, all have one shape, which the engine reads far quicker.
  const asked: AskedAmount = {
    from,
    to,
    given: 0,
    quantity: undefined,
    unit: undefined,
    holder: undefined,
    size: undefined,
    counted: undefined,
    state: undefined,
  };
  let count: number | undefined;
  let isPluralHolder = false;
  let isEach = tokens[to + 1]?.word === 'each';
  for (let at = from; at <= to; at++) {
    const { role, word, value = 1 } = tokens[at]!;
    const next = tokens[at + 1];
    // A "single serving bag" is a bag.
    const isInName =
      match?.explained.has(at) && at < match.last && match.food.source !== 'menustat';
    if (role === 'holder' && !isInName && (asked.holder?.family ?? 'serving') === 'serving')
      asked.holder = { ...HOLDERS.get(word)!, word };
    if (word === asked.holder?.word) isPluralHolder = isPlural(tokens[at]);
    if (match?.explained.has(at)) continue;
    if (role === 'size') asked.size ??= SIZES.get(word);
    if (role === 'unit' && !asked.unit) asked.unit = UNITS.get(word);
    // Nor is the "a" of "chicken a la king" a count.
    const isWithinName = match && at > match.first && at < match.last;
    if (role !== 'number' || (isArticle(tokens[at]) && isWithinName)) continue;

    const follows = isAmountWord(tokens[at - 1]) || goTogether(tokens, at - 1);
    const isWeight = next?.role === 'unit' && !UNITS.get(next.word)?.isHousehold;
    const isRestated = isWeight && (!asked.unit || asked.unit.isHousehold);
    if (asked.given === 0 || !(follows || isRestated || isArticle(tokens[at]))) asked.given++;
    if (isRestated && tokens[at - 1]?.word !== 'or') {
      // "2 x 100 g" and "2 12 oz cans" multiply, where "2 slices (60 g)" gives the sum.
      isEach ||= at > from && (tokens[at - 1]!.role === 'number' || tokens[at - 1]!.word === 'x');
      Object.assign(asked, { quantity: value, unit: UNITS.get(next.word) });
    } else if (!asked.unit || tokens[at - 1]?.word === 'x') {
      if (count === undefined || follows) count = (count ?? 1) * value;
      isEach ||= asked.unit !== undefined;
      if (!isArticle(tokens[at])) asked.counted ??= next?.word ?? '';
    }
  }
  asked.quantity =
    asked.quantity === undefined ? count : asked.quantity * (isEach ? (count ?? 1) : 1);
  // "Apple slices" says how it was cut, and not how many.
  if (asked.quantity === undefined && isPluralHolder) asked.holder = undefined;
  return asked;
}

export const isCanned = ({ holder }: AskedAmount) =>
  holder?.word === 'can' || holder?.word === 'tin';

export const saysNoAmount = ({ quantity, unit, holder, size }: AskedAmount) =>
  quantity === undefined && !unit && !holder && !size;
