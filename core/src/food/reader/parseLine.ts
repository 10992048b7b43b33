import { UNITS } from './measureWords';
import { withWholeNumbers } from './numbers';
import { takeOccasion } from './occasion';
import type { LineOptions, Occasion } from './reading';
import { dropRecipeNotes } from './recipeNotes';
import {
  isAmountWord,
  isArticle,
  isBoundary,
  isDenial,
  isPlural,
  tokensOf,
  type Token,
  type TokenRole,
} from './tokens';
import { MAKING_WORDS, NAMED_AFTER_A_NUMBER, wordSet } from './wordLists';

export interface ParsedLine extends LineOptions {
  text: string;
  tokens: Token[];
  occasion: Occasion;
  /** The word that the line ends in, which may still be being typed. */
  unfinished?: Token;
}

const ENERGY_WORDS = wordSet('kcal cal calorie kilocalorie');

/** A token's role, given its neighbours. */
function roleInContext(tokens: Token[], at: number): TokenRole {
  const { role, word, value } = tokens[at]!;
  const before = tokens[at - 1];
  const next = tokens[at + 1];
  if (role === 'number') {
    const isListMark = next?.word === '.' && (!before || before.word === '\n');
    if (isListMark) return 'break';
    // "V8", "80/20 beef" and "00 flour" are names.
    const isRatio = (slash?: Token, other?: Token) => slash?.word === 'or' && other?.value;
    const isName =
      value === 0 ||
      (before?.role === 'name' &&
        before.end === tokens[at]!.start &&
        before.word.length < 3 &&
        next?.role !== 'unit') ||
      (next && /\d/.test(word) && NAMED_AFTER_A_NUMBER.has(next.word)) ||
      (next?.spelling === 'inch' && value! > 1) ||
      isRatio(next, tokens[at + 2]) ||
      isRatio(before, tokens[at - 2]);
    return isName ? 'name' : role;
  }
  if (ENERGY_WORDS.has(word) && before?.role === 'number') {
    // A "100 calorie pack" is a name too.
    const describes = tokens[at]!.spelling === 'calorie' && next?.role === 'name';
    if (!describes && next?.role !== 'holder') return 'energy';
    before.role = 'name';
  }
  // The sprinkles of "ice cream with sprinkles" are a food.
  if (role === 'holder' && isPlural(tokens[at]) && isBoundary(next) && before) {
    if (before.role === 'joiner' || before.word === 'of' || UNITS.get(before.word)?.isHousehold)
      return 'name';
  }
  if (
    role !== 'unit' ||
    before?.role === 'number' ||
    before?.role === 'size' ||
    before?.word === '-'
  )
    return role;
  // The cups of "peanut butter cups" measure nothing.
  const isCounted = before?.role === 'name' && tokens[at - 2]?.role === 'number';
  const measures = next?.word === 'of' || (!isBoundary(next) && (isBoundary(before) || isCounted));
  return measures && word.length > 2 && (next?.word === 'of' || UNITS.get(word)?.isHousehold)
    ? role
    : 'name';
}

/** "Half and half" and "peri peri" name one thing once. */
function withoutEchoes(tokens: Token[]) {
  const kept: Token[] = [];
  for (const token of tokens) {
    const gap = kept.at(-1)?.word === 'and' || kept.at(-1)?.word === 'n' ? 1 : 0;
    const echoed = kept.at(-1 - gap);
    const isEcho = token.word === 'half' ? gap === 1 : gap === 0 && token.role === 'name';
    if (isEcho && echoed?.word === token.word) {
      kept.length -= gap;
      Object.assign(echoed, { role: 'name', end: token.end });
    } else if (token.word !== '-' || kept.at(-1)?.value === undefined || /\d/.test(echoed!.word)) {
      kept.push(token);
    }
  }
  return kept;
}

/** "Can" and "on" may be the start of cantaloupe and onion, if nothing else is named. */
function startsAName(tokens: Token[], last: Token) {
  const before = tokens.at(-2);
  const isNamed = tokens.some(({ role }) => role === 'name' || role === 'energy');
  return !isNamed && last.role !== 'break' && !(last.role === 'unit' && before?.role === 'number');
}

export function parseLine(text: string, options: LineOptions = {}): ParsedLine {
  const tokens = withWholeNumbers(withoutEchoes(tokensOf(text)));
  if (options.recipe) dropRecipeNotes(text, tokens);
  const occasion = takeOccasion(tokens);
  let [isMaking, isInClause] = [false, false];
  tokens.forEach((token, at) => {
    const before = tokens[at - 1];
    token.role = roleInContext(tokens, at);
    if (token.word === 'with') isMaking = MAKING_WORDS.has(before?.word ?? '');
    isMaking &&= !isAmountWord(token) && token.role !== 'break' && token.word !== 'some';
    isInClause =
      token.word === 'which' ||
      (isInClause && (token.role === 'name' || token.role === 'grammar' || isArticle(token)));
    if ((isMaking || isInClause) && token.role === 'name') token.isIngredient = true;
    if (isDenial(before) && (token.role === 'name' || /^(?:the|any)$/.test(token.word))) {
      token.isDenied = true;
    }
  });
  // "No added sugar squash" ends in the food.
  if (isDenial(tokens[0])) {
    const end = [...tokens, undefined].findIndex((token) => !isDenial(token));
    tokens[end - 1]!.isDenied = false;
  }
  const unfinished = /\p{L}$/u.test(text) ? tokens.at(-1) : undefined;
  if (unfinished && startsAName(tokens, unfinished)) unfinished.role = 'name';
  return { ...options, text, tokens, occasion, unfinished };
}

/** The line as typed, from one token to another. */
export const textOf = ({ text, tokens }: ParsedLine, first: number, last: number) =>
  text.slice(tokens[first]?.start, tokens[last]?.end);
