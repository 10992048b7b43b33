import { parseAmount } from '../../amounts';
import { foldedWords, singular } from '../words';
import { HOLDERS, joinedMeasure, NUMBER_WORDS, SIZES, UNITS } from './measureWords';
import { DENYING_WORDS, GRAMMAR_WORDS, JOINING_WORDS, SMALL_WORDS } from './wordLists';

/** What a token may do in a line. An amount's word can still turn out to be part of a name. */
export type TokenRole =
  | 'name'
  | 'grammar'
  | 'joiner'
  | 'comma'
  | 'break'
  | 'number'
  | 'unit'
  | 'holder'
  | 'size'
  | 'energy';

export interface Token {
  role: TokenRole;
  /** Folded, and folded to the singular. */
  spelling: string;
  word: string;
  /** Its characters in the line. */
  start: number;
  end: number;
  /** NaN for a number that cannot be read. */
  value?: number;
  /** Follows "no" or "without". */
  isDenied?: boolean;
  /** Follows "made with" or "which", and has no amount of its own. */
  isIngredient?: boolean;
  /** The words after it that were left out as chatter. A portion may still go by one. */
  asides?: string[];
}

const NUMBER = String.raw`(?:\d+[ -])?\d[/⁄]\d{1,2}(?!\d)|(?:\d+ ?)?[¼-¾⅐-⅞]|\d+(?:[.,]\d+)*|(?<![\p{L}.])\.\d+`;
const INITIALS = String.raw`\b[a-z] ?& ?[a-z](?:['’]?s)?\b`;
const WORD = String.raw`\bw/o?(?![a-z])|\bw/|[\p{L}\p{M}]+(?:['’´]\p{L}+)*`;
const TOKEN = new RegExp(`(${NUMBER})|(${INITIALS}|${WORD})|[\n;+&,.!?:%"×/–•|-]`, 'giu');

const SIGNS: Record<string, [TokenRole, string]> = {
  '&': ['joiner', 'and'],
  'w/': ['joiner', 'with'],
  w: ['joiner', 'with'],
  'w/o': ['name', 'without'],
  '/': ['joiner', 'or'],
  ',': ['comma', ','],
  '%': ['grammar', 'percent'],
  percent: ['grammar', 'percent'],
  '"': ['grammar', 'inch'],
  '×': ['grammar', 'x'],
  '-': ['grammar', '-'],
  '–': ['grammar', '-'],
  ':': ['grammar', ':'],
};

function roleOf(word: string, spelling: string): TokenRole {
  if (JOINING_WORDS.has(word)) return 'joiner';
  if (spelling === 'halves') return 'name';
  if (NUMBER_WORDS.has(word)) return 'number';
  if (UNITS.has(word)) return 'unit';
  if (HOLDERS.has(word)) return 'holder';
  if (SIZES.has(word)) return 'size';
  return GRAMMAR_WORDS.has(word) || SMALL_WORDS.has(word) ? 'grammar' : 'name';
}

function valueOf(digits: string) {
  // Nobody counts food to three decimals, so "1,500" is grouped.
  const reading = parseAmount(digits, { whole: /^[1-9]\d?,\d{3}$/.test(digits) });
  return 'value' in reading ? reading.value : NaN;
}

function tokenOf({ 0: text, 1: digits, 2: letters, index: start }: RegExpExecArray): Token {
  const token = (role: TokenRole, spelling: string, word = spelling, value?: number): Token => {
    return { role, spelling, word, start, end: start + text.length, value };
  };
  if (digits) return token('number', text, text, valueOf(text));
  const lowerCase = text.toLowerCase();
  if (!letters || Object.hasOwn(SIGNS, lowerCase)) {
    const [role, word] = SIGNS[lowerCase] ?? ['break', text];
    return token(role, word);
  }
  const spelling = foldedWords(text).join('');
  const word = singular(spelling);
  return token(roleOf(word, spelling), spelling, word, NUMBER_WORDS.get(word));
}

/** A line's words, numbers and signs, each taken alone. */
export function tokensOf(line: string): Token[] {
  const tokens: Token[] = [];
  for (const found of line.matchAll(TOKEN)) {
    const token = tokenOf(found);
    const before = tokens.at(-1);
    const endsAbbreviation = before?.role === 'unit' || /^[a-z]{1,2}$/.test(before?.word ?? '');
    if (token.word === '.' && endsAbbreviation) continue;
    // "Fun-size" is "fun size".
    if (token.word === '-' && before?.end === token.start && before.role !== 'number') continue;
    // Nothing is joined in "bone-in".
    if (line[token.start - 1] === '-' && /^[io]n$/.test(token.word)) token.role = 'grammar';
    const joined = before && joinedMeasure(before.word, token.word);
    if (!joined) tokens.push(token);
    else Object.assign(before, { word: joined, role: roleOf(joined, joined), end: token.end });
  }
  return tokens;
}

export const isAmountWord = (token?: Token) =>
  token?.role === 'number' ||
  token?.role === 'unit' ||
  token?.role === 'holder' ||
  token?.role === 'size';

/** Where a phrase ends, as the line's own ends do. */
export const isBoundary = (token?: Token) =>
  !token || token.role === 'joiner' || token.role === 'comma' || token.role === 'break';

export const isDenial = (token?: Token) =>
  Boolean(token && (token.isDenied || DENYING_WORDS.has(token.word)));

export const isPlural = (token?: Token) => token?.word !== token?.spelling;

export const isArticle = (token?: Token) => token?.word === 'a' || token?.word === 'an';
