import { HOLDERS, SIZES, UNITS, type Holder, type Size, type Unit } from './measureWords';
import type { NameMatch } from './nameMatch';
import { isDetail } from './reading';
import { saysHowCooked, type Line } from './senses';
import { isAmountWord, isArticle, isBoundary, type Token } from './tokens';
import { HOT_DRINKS, UNCOOKED_WORDS, wordSet } from './wordLists';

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

const MOST_WORDS_BETWEEN = 6;
const MOST_WORDS_IN_AN_AMOUNT = 10;
const LINKS = wordSet('of x my the');
const isLink = (token?: Token) => LINKS.has(token?.word ?? '');
const isWordy = (token?: Token) => token?.role === 'name' || token?.role === 'grammar';

/** Whether `token` and the one after it can belong to one amount, as in "half of a 12 oz can". */
function goTogether(tokens: Token[], at: number) {
  const [token, next] = [tokens[at], tokens[at + 1]];
  if (token?.word === 'or') return tokens[at - 1]?.role === 'unit' && next?.role === 'number';
  if (!isAmountWord(token)) return isLink(token) && (isAmountWord(next) || isLink(next));
  if (next?.word === 'or') return goTogether(tokens, at + 1);
  if (isLink(next)) return true;
  // A weight may follow, as in "2 slices (60 g)", but a count starts the next food's amount.
  if (next?.role !== 'number' || token?.role === 'number') return isAmountWord(next);
  return token?.role !== 'unit' && tokens[at + 2]?.role === 'unit';
}

/** Where the amount before a name may start: at the name itself only if another food could use it. */
function startsBefore(line: Line, first: number): number[] {
  const { tokens, text, kinds } = line;
  let at = first - 1;
  while (isWordy(tokens[at]) && first - at <= MOST_WORDS_BETWEEN) at--;
  if (!isAmountWord(tokens[at])) return [first];

  const starts = [first];
  const isApart = kinds.slice(at + 1, first).some((kind) => kind && kind !== 'describing');
  for (const limit = at - MOST_WORDS_IN_AN_AMOUNT; at > limit; at--) {
    const isBracketed = text[tokens[at]!.start - 1] === '(' && isAmountWord(tokens[at - 1]);
    if (isBracketed || goTogether(tokens, at - 1)) {
      if (tokens[at - 1]!.role !== 'number' && isAmountWord(tokens[at])) starts.push(at);
      continue;
    }
    const between = wordsWithinAmount(line, at);
    if (between === 0) break;
    at -= between;
  }
  while (!isAmountWord(tokens[at])) at++;
  if (kinds[at - 1] && !line.isProse) return [...new Set([...starts.slice(0, 2), at])];
  return isApart ? [first, at] : [at];
}

/** How many words before a measure only describe it: one in "two heaped spoons". */
function wordsWithinAmount({ tokens, kinds }: Line, measure: number) {
  let at = measure - 1;
  while (isDetail(kinds[at])) at--;
  const isCounted = tokens[at]?.role === 'number' || tokens[at]?.role === 'size';
  return isCounted && tokens[measure]!.role !== 'number' ? measure - 1 - at : 0;
}

/** Where the amount after a name may end, as in "rice 150 g", "eggs x2" or "salmon, 150 g". */
function endsAfter({ tokens, isProse }: Line, last: number): number[] {
  let at = last + 1;
  while (isWordy(tokens[at]) && at - last <= MOST_WORDS_BETWEEN) at++;
  const hasComma = tokens[at]?.role === 'comma' || (isProse && tokens[at]?.role === 'joiner');
  if (hasComma) at++;
  // A sentence may describe the food at length before it says how much there was.
  const isDescribing = (token?: Token) => token && !isAmountWord(token) && token.role !== 'break';
  while (isProse && isDescribing(tokens[at]) && at - last <= 2 * MOST_WORDS_BETWEEN) at++;
  if (!isAmountWord(tokens[at]) || isArticle(tokens[at]) || tokens[at + 1]?.role === 'energy') {
    return [last];
  }

  const isApart = hasComma || tokens.slice(last + 1, at).some(({ role }) => role === 'name');
  const ends = [last];
  for (const limit = at + MOST_WORDS_IN_AN_AMOUNT; at < limit && goTogether(tokens, at); at++) {
    if (tokens[at]!.role === 'unit' || tokens[at]!.role === 'holder') ends.push(at);
  }
  if (tokens[at]!.word === 'of' && tokens[at + 1]?.word !== 'it')
    return ends.filter((end) => end < at - 1 || end === last);
  const next = tokens[at + 1];
  if (next?.role === 'name' && !saysHowCooked(next))
    return hasComma ? [last] : [...ends.slice(0, 2), at];
  return isApart ? [last, at] : [at];
}

export const isCanned = ({ holder }: AskedAmount) =>
  holder?.word === 'can' || holder?.word === 'tin';

function stateNear({ tokens }: Line, from: number, to: number): AskedAmount['state'] {
  while (tokens[from - 1]?.role === 'name' && saysHowCooked(tokens[from - 1]!)) from--;
  const hasComma = tokens[to + 1]?.role === 'comma';
  const after = tokens[to + (hasComma ? 2 : 1)];
  const said = tokens.slice(from, to + 1);
  if (after && isBoundary(tokens[to + (hasComma ? 3 : 2)])) said.push(after);
  const words = said.filter(saysHowCooked);
  if (words.length === 0) return undefined;
  // "Dry roasted" is cooked.
  return words.every(({ word }) => UNCOOKED_WORDS.has(word)) ? 'uncooked' : 'cooked';
}

/** "Tea with milk and sugar", "milk in my coffee". */
function isStirredIn(tokens: Token[], from: number, to: number) {
  const words = tokens.slice(Math.max(0, from - 5), from).map(({ word }) => word);
  const drink = words[words.lastIndexOf('with') - 1];
  const after = tokens[to + 1]?.word === 'in' ? tokens.slice(to + 2, to + 4) : [];
  return HOT_DRINKS.has(drink ?? '') || after.some(({ word }) => HOT_DRINKS.has(word));
}

function readAmount(line: Line, match: NameMatch, from: number, to: number): AskedAmount {
  const { tokens } = line;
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
    const isInName = match.explained.has(at) && at < match.last && match.food.source !== 'menustat';
    if (role === 'holder' && !isInName && (asked.holder?.family ?? 'serving') === 'serving')
      asked.holder = { ...HOLDERS.get(word)!, word };
    if (word === asked.holder?.word) isPluralHolder = tokens[at]!.spelling !== word;
    if (match.explained.has(at)) continue;
    if (role === 'size') asked.size ??= SIZES.get(word);
    if (role === 'unit' && !asked.unit) asked.unit = UNITS.get(word);
    // Nor is the "a" of "chicken a la king" a count.
    if (role !== 'number' || (isArticle(tokens[at]) && at > match.first && at < match.last))
      continue;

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
  if (!asked.unit && !asked.holder && isStirredIn(tokens, from, to)) {
    const { servingUnit, sugar, servingAmount } = match.food;
    if (servingUnit === 'ml' && from === match.first)
      asked.holder ??= { ...HOLDERS.get('splash')!, word: 'splash' };
    else if ((sugar ?? 0) > 0.7 * (servingAmount ?? Infinity)) asked.unit ??= UNITS.get('tsp');
  }
  // Dried pasta is uncooked, but dried fruit is another food.
  const isDried = tokens.slice(from, to + 1).some(({ word }) => word === 'dried');
  asked.state =
    stateNear(line, from, to) ??
    ((isDried && match.food.counterpartId) || (line.recipe && !isCanned(asked))
      ? 'uncooked'
      : undefined);
  return asked;
}

/** The ways in which the amounts around a name may belong to it. */
export const askedAmounts = (line: Line, match: NameMatch): AskedAmount[] =>
  startsBefore(line, match.first).flatMap((from) =>
    endsAfter(line, match.last).map((to) => readAmount(line, match, from, to)),
  );
