import { singular } from '../words';
import { withoutChatter } from './chatter';
import { endDenials } from './denials';
import { NUMBER_WORDS, UNITS } from './measureWords';
import type { ParsedLine } from './parseLine';
import type { Guess, Typical, WordFindings, WordKind } from './reading';
import { BRITISH_MEANINGS, SYNONYMS } from './synonyms';
import { isAmountWord, isArticle, isBoundary, isDenial, type Token } from './tokens';
import {
  COOKING_WORDS,
  FOODS_ONLY_IN_THE_PLURAL,
  MAKING_WORDS,
  UNCOOKED_WORDS,
  VAGUE_WORDS,
} from './wordLists';
import type { Wording } from './wording';

/** Words that a food must have to account for some of a line's tokens. */
export interface Sense {
  places: number[];
  meant: string[];
  how: Guess['how'] | 'typed' | 'synonym' | 'broader';
  cost: number;
  /** What was typed, where `meant` is only the kind that it belongs to. */
  narrower?: string;
}

/** A line with all that its words may mean. */
export interface Line extends ParsedLine {
  /** By the token that they start at. */
  senses: Sense[][];
  kinds: (WordKind | undefined)[];
  /** Of each token with the next, or with the one after a joiner. */
  bonds: (number | undefined)[];
  /** A sentence, where most words name no food. */
  isProse: boolean;
  isWeighed: boolean;
  nameWords: number;
  firstAmount: number;
  typicalOf(wording: Wording): Typical | undefined;
}

/** With more name words than this, less is tried for each, so that no line holds the server long. */
const LONG_LINE = 25;
const LONGEST_NAME = {
  usual: { tokens: 16, amountWords: 2 },
  inALongLine: { tokens: 5, amountWords: 0 },
};

/** The 7 of "7 up" and the pound of "pound cake" may be part of a name, but not "7 g" or "cup of". */
function mayName(tokens: Token[], at: number) {
  const token = tokens[at]!;
  const next = tokens[at + 1];
  if (!isAmountWord(token)) return token.role === 'name';
  if (isArticle(token) || (next?.word === 'of' && tokens[at - 1]?.role !== 'name')) return false;
  if (token.role === 'number') return !isBoundary(next) && next?.role !== 'unit';
  return token.role !== 'unit' || token.word.length > 2;
}

/** The places of `typed` if it is what the line says from `first` on. */
function placesOf(tokens: Token[], first: number, typed: string[]) {
  const places: number[] = [];
  for (let at = first; places.length < typed.length; at++) {
    const token = tokens[at];
    if (token?.word === singular(typed[places.length]!)) places.push(at);
    else if (token?.word !== 'and') return undefined;
  }
  return places;
}

function sensesAt({ tokens, british, unfinished }: ParsedLine, at: number, guesses: Guess[]) {
  const { word, spelling } = tokens[at]!;
  const synonyms = FOODS_ONLY_IN_THE_PLURAL.has(spelling)
    ? SYNONYMS.get(word)?.filter(({ typed }) => typed.length > 1)
    : SYNONYMS.get(word);
  const senses: Sense[] = [];
  const add = (typed: string[], meant: string[], how: Sense['how'], cost: number) => {
    const places = placesOf(tokens, at, typed);
    const narrower =
      how === 'broader' && typed[0] !== meant[0]
        ? places?.map((place) => tokens[place]!.spelling).join(' ')
        : undefined;
    if (places) senses.push({ places, meant, how, cost, narrower });
  };

  // "Tortilla chips" are the same everywhere.
  const local = british && tokens[at - 1]?.role !== 'name' && BRITISH_MEANINGS.get(word)?.[0];
  if (local) add([word], local.meant, 'typed', 0);
  add([word], [word], local ? 'broader' : 'typed', local ? 1 : 0);
  const spelt = /^\d+$/.test(word) && [...NUMBER_WORDS].find(([, value]) => value === +word)?.[0];
  if (spelt && word !== '1') add([word], [spelt], 'typed', 0);
  for (const { typed, meant, isBroader } of synonyms ?? []) {
    add(typed, meant, isBroader ? 'broader' : 'synonym', isBroader ? 1 : 0.1);
  }
  for (const { typed, meant, how, cost } of guesses) {
    if (how === 'completed' && tokens[at] !== unfinished) continue;
    add(typed, meant, how, cost);
    // "aubergene" is aubergine, and so eggplant.
    const synonym = meant.length === 1 ? SYNONYMS.get(meant[0]!)?.[0] : undefined;
    if (synonym?.typed.length === 1) add(typed, synonym.meant, how, cost + 0.3);
  }
  return senses;
}

/** The words of a token and the next, with any joiner between them left out, if they may be a name's. */
export function pairAt(tokens: Token[], at: number): [string, string] | undefined {
  const next = at + (tokens[at + 1]?.role === 'joiner' ? 2 : 1);
  const [one, other] = [tokens[at]!, tokens[next]];
  if (!other || !mayName(tokens, at) || !mayName(tokens, next)) return undefined;
  return one.role === 'name' || other.role === 'name' ? [one.word, other.word] : undefined;
}

export function withSenses(
  parsed: ParsedLine,
  notes: WordFindings,
  typicalOf: Line['typicalOf'] = () => undefined,
): Line {
  const guesses = new Map<string, Guess[]>();
  for (const guess of notes.guesses) {
    const first = singular(guess.typed[0] ?? '');
    guesses.set(first, [...(guesses.get(first) ?? []), guess]);
  }
  const [kinds, bonds] = [new Map(notes.words), new Map(notes.bonds)];
  endDenials(parsed.tokens, kinds, bonds);
  const line = { ...parsed, ...withoutChatter({ ...parsed, typicalOf }, kinds) };
  const { tokens } = line;
  return {
    ...line,
    typicalOf,
    bonds: tokens.map((_, at) => bonds.get(pairAt(tokens, at)?.join(' ') ?? '')),
    nameWords: line.kinds.filter(Boolean).length,
    firstAmount: [...tokens, undefined].findIndex((token) => !token || isAmountWord(token)),
    isWeighed: tokens.some(({ role, word }) => role === 'unit' && UNITS.get(word)?.name === 'g'),
    senses: tokens.map(({ word }, at) =>
      mayName(tokens, at) ? sensesAt(line, at, guesses.get(word) ?? []) : [],
    ),
  };
}

export const saysHowCooked = ({ word }: Token) =>
  UNCOOKED_WORDS.has(word) || COOKING_WORDS.has(word);

export const styleOf = ({ isProse }: Line) => (isProse ? 'prose' : 'list');

/** The tokens at which a food's name that starts at `first` may end. */
export function nameEnds({ tokens, senses, nameWords }: Line, first: number): number[] {
  const ends: number[] = [];
  if (!senses[first]?.length || tokens[first]!.isDenied) return ends;
  // "Stuffed with meat" is said of the food before it.
  if (MAKING_WORDS.has(tokens[first]!.word) && tokens[first + 1]?.word === 'with') return ends;
  let isNamed = false;
  let isMeasured = false;
  const longest = LONGEST_NAME[nameWords > LONG_LINE ? 'inALongLine' : 'usual'];
  const end = Math.min(tokens.length, first + longest.tokens);
  for (let at = first; at < end && (isNamed || at <= first + longest.amountWords); at++) {
    const token = tokens[at]!;
    const next = tokens[at + 1];
    // "and 2" starts another food, where "on a bun" need not.
    const startsAnother =
      isBoundary(token) &&
      (next?.role === 'number' || (token.role === 'comma' && next?.word === 'the')) &&
      !(isArticle(next) && /^(?:with|on|in)$/.test(token.word));
    if (token.role === 'break' || token.role === 'energy' || startsAnother) break;
    if (isBoundary(token) && (!isNamed || tokens[at - 1]!.isDenied)) break;
    if (nameWords > LONG_LINE && token.role === 'number') break;
    if (isMeasured && token.role === 'name' && !saysHowCooked(token)) break;
    isNamed ||= token.role === 'name';
    isMeasured ||= token.role === 'unit' && at > first;
    const isVague = at === first && nameWords > 1 && VAGUE_WORDS.has(token.word);
    const isOnlyDenial = isDenial(tokens[first]) && isDenial(token);
    if (isNamed && !isVague && !isOnlyDenial && senses[at]!.length > 0) ends.push(at);
  }
  return ends;
}
