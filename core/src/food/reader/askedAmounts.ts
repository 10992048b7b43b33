import { amountSaid, goTogether, isCanned, type AskedAmount } from './amountSaid';
import { HOLDERS, UNITS } from './measureWords';
import type { NameMatch } from './nameMatch';
import { isDetail } from './reading';
import { saysHowCooked, type Line } from './senses';
import { isAmountWord, isArticle, isBoundary, type Token } from './tokens';
import { HOT_DRINKS, UNCOOKED_WORDS } from './wordLists';

const MOST_WORDS_BETWEEN = 6;
const MOST_WORDS_IN_AN_AMOUNT = 10;
const isWordy = (token?: Token) => token?.role === 'name' || token?.role === 'grammar';

/** Where the amount before a name may start: at the name itself only if another food could use it. */
function startsBefore(line: Line, first: number): number[] {
  const { tokens, text, kinds } = line;
  let at = first - 1;
  // "A slice of warm, crusty bread".
  const partsDetails = () =>
    line.isProse &&
    tokens[at]?.role === 'comma' &&
    isDetail(kinds[at - 1]) &&
    isDetail(kinds[at + 1]);
  while ((isWordy(tokens[at]) || partsDetails()) && first - at <= MOST_WORDS_BETWEEN) at--;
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
  const startsAnother =
    isArticle(tokens[at]) && !(tokens[at + 1]?.role === 'unit' && isBoundary(tokens[at + 2]));
  if (!isAmountWord(tokens[at]) || startsAnother || tokens[at + 1]?.role === 'energy') {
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
  const asked = amountSaid(tokens, from, to, match);
  if (!asked.unit && !asked.holder && isStirredIn(tokens, from, to)) {
    const { servingUnit, sugar, servingAmount } = match.food;
    if (servingUnit === 'ml' && from === match.first)
      asked.holder ??= { ...HOLDERS.get('splash')!, word: 'splash' };
    else if ((sugar ?? 0) > 0.7 * (servingAmount ?? Infinity)) asked.unit ??= UNITS.get('tsp');
  }
  // Dried pasta is uncooked, but dried fruit is another food.
  const isDried = tokens
    .slice(from, to + 1)
    .some(({ word }, at, said) => word === 'dried' && said[at - 1]?.word !== 'from');
  const hasDryForm = match.food.counterpartId || match.food.name.includes('from dried');
  asked.state =
    stateNear(line, from, to) ??
    ((isDried && hasDryForm) || (line.recipe && !isCanned(asked)) ? 'uncooked' : undefined);
  return asked;
}

/** The ways in which the amounts around a name may belong to it. */
export const askedAmounts = (line: Line, match: NameMatch): AskedAmount[] =>
  startsBefore(line, match.first).flatMap((from) =>
    endsAfter(line, match.last).map((to) => readAmount(line, match, from, to)),
  );
