import { isInAKnownName } from './knownNames';
import type { ParsedLine } from './parseLine';
import { isDetail, type WordKind } from './reading';
import type { Line } from './senses';
import { isAmountWord, isDenial, type Token } from './tokens';
import { GRAMMAR_WORDS, isFiller, MAKING_WORDS, VAGUE_WORDS, wordSet } from './wordLists';

const FEWEST_SIGNS_OF_PROSE = 3;
const MOST_WORDS_IN_A_FRAME = 4;
const LEADS_TO_FOOD = wordSet('had have having ate eating drank got was some').add(':');

type Sentence = ParsedLine & Pick<Line, 'typicalOf'>;
type Kinds = (WordKind | undefined)[];

/** "I had a magnum for lunch." is a few foods in a frame, and every word within it counts. */
function isFramedList(tokens: Token[], kinds: Kinds) {
  const start = tokens.findIndex((token) => token.role === 'name' || isAmountWord(token));
  const isIntroduced = start === 0 || LEADS_TO_FOOD.has(tokens[start - 1]?.word ?? '');
  const goesOn = tokens
    .slice(start)
    .some(({ role, word }) => role === 'grammar' && GRAMMAR_WORDS.has(word) && word !== 'of');
  return isIntroduced && !goesOn && kinds.filter(Boolean).length <= MOST_WORDS_IN_A_FRAME;
}

function isSentence(tokens: Token[], kinds: Kinds) {
  if (isFramedList(tokens, kinds)) return false;
  const grammar = tokens.filter(
    ({ role, word }) =>
      (role === 'grammar' || role === 'break') && /^(?!of$|x$|perc|inch)[a-z.]/.test(word),
  );
  const ordinary = kinds.filter((kind) => kind === 'ordinary');
  return grammar.length + Math.min(ordinary.length, grammar.length + 1) >= FEWEST_SIGNS_OF_PROSE;
}

/** The run of name words around `at`, with the tokens on either side. */
function runAround(tokens: Token[], kinds: Kinds, at: number) {
  let [first, last] = [at, at];
  while (kinds[first - 1] && at - first < 4) first--;
  while (kinds[last + 1] && last - at < 4) last++;
  const before = tokens[tokens[first - 1]?.word === 'of' ? first - 2 : first - 1];
  return { run: kinds.slice(first, last + 1), before, after: tokens.slice(last + 1, last + 3) };
}

function isChatter(line: Sentence, kinds: Kinds, at: number) {
  const { text, tokens } = line;
  const { word, start } = tokens[at]!;
  const { run, before, after } = runAround(tokens, kinds, at);
  // "A juice box of" only says which box.
  const isCounted = before?.role === 'number' || before?.role === 'size';
  if (isCounted && after[0]?.role === 'holder' && after[1]?.word === 'of') return true;

  if (kinds[at] !== 'ordinary' || MAKING_WORDS.has(word)) return false;
  // The j of "pb and j".
  if (word.length === 1 || isInAKnownName(line, kinds, at)) return false;
  const isAllOrdinary = run.every((kind) => kind === 'ordinary');
  // Two vague words can name something that is measured out: a cup of snack mix.
  const isTwoWords = run.length > 1 || after[0]?.role === 'holder';
  if (VAGUE_WORDS.has(word)) return isAllOrdinary && !(before?.role === 'unit' && isTwoWords);
  const isProperName =
    /\p{Lu}/u.test(text.charAt(start)) && at > 0 && tokens[at - 1]!.role !== 'break';
  // In "a can of sprite" it is all that the amount could be of.
  const next = after[0]?.role === 'holder' ? after[1] : after[0];
  const isMeasured =
    isAmountWord(before) && !isAmountWord(next) && next?.word !== 'of' && next?.role !== 'name';
  return !isProperName && !(isMeasured && run.every(isDetail));
}

/** Leaves out of a sentence the plain English that packets use too: "refreshing", "hearty". */
export function withoutChatter(line: Sentence, kindOf: Map<string, WordKind>) {
  const { tokens } = line;
  // What a food is without, or that it was whole, does not make it another.
  const isSlight = (token: Token) =>
    isFiller(token.spelling) || isDenial(token) || token.word === 'whole';
  const kinds: Kinds = tokens.map((token) => {
    if (token.role === 'name')
      return isSlight(token) ? 'filler' : (kindOf.get(token.spelling) ?? 'rare');
  });
  const isProse = !line.recipe && isSentence(tokens, kinds);
  // A hyphen has done its work once numbers are read.
  const kept = tokens.map(
    ({ word }, at) => word !== '-' && !(isProse && kinds[at] && isChatter(line, kinds, at)),
  );
  let before: Token | undefined;
  tokens.forEach((token, at) => {
    if (kept[at]) before = token;
    else if (before) (before.asides ??= []).push(token.word);
  });
  const isKept = (_: unknown, at: number) => kept[at];
  return { tokens: tokens.filter(isKept), kinds: kinds.filter(isKept), isProse };
}
