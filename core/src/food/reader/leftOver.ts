import { isInAKnownName, isKnownName } from './knownNames';
import type { Option } from './option';
import { wordsOfOwn } from './portionFacts';
import { isDetail } from './reading';
import { saysHowCooked, type Line } from './senses';
import { isArticle, isBoundary, type Token } from './tokens';

/** Whether leaving this token out could change what was eaten. */
function matters({ tokens, kinds, isProse }: Line, at: number): boolean {
  const token = tokens[at]!;
  if (token.role === 'number' || token.role === 'unit') return !isArticle(token);
  if (!kinds[at] || kinds[at] === 'filler' || token.word === 'raw' || token.word.length < 2)
    return false;
  return kinds[at] === 'food' || kinds[at] === 'rare' || !isProse;
}

/** The phrase around an option, as far as `from` and `to` allow. */
export function phraseAround(
  line: Line,
  { asked, match }: Pick<Option, 'asked' | 'match'>,
  from: number,
  to: number,
) {
  const { tokens, isProse } = line;
  // In a sentence, what lies beyond the amount, or a word such as "at", is about something else.
  const ends = (token?: Token) =>
    isBoundary(token) ||
    (isProse && token!.role === 'grammar' && !/^(?:of|percent)$/.test(token!.word));
  let [first, last] = [asked.from, asked.to];
  const startsWithAmount = isProse && first < match.first;
  while (first > from && !startsWithAmount && !ends(tokens[first - 1])) first--;
  while (last < to && !ends(tokens[last + 1])) last++;
  return { first, last };
}

/** The tokens from `first` to `last` that matter, and that an option does not account for. */
export function unmatchedBy(line: Line, option: Option, first: number, last: number) {
  const { match, asked, helping } = option;
  const ofPortion = wordsOfOwn(helping.measure);
  const { state = 'ready', counterpartId } = match.food;
  const isInState = asked.state === 'cooked' ? state === 'ready' : !counterpartId;
  const unmatched: number[] = [];
  for (let at = first; at <= last; at++) {
    const token = line.tokens[at]!;
    const isAccountedFor =
      token.role === 'name'
        ? match.explained.has(at) ||
          match.roles.has(token.word) ||
          ofPortion.includes(token.word) ||
          (isInState && saysHowCooked(token) && token.word.endsWith('cooked'))
        : at >= asked.from && at <= asked.to;
    if (!isAccountedFor && matters(line, at)) unmatched.push(at);
  }
  return unmatched;
}

function followsAMeasure(tokens: Token[], at: number) {
  const { role } = tokens[at - (tokens[at - 1]?.word === 'of' ? 2 : 1)] ?? {};
  return role === 'unit' || role === 'holder';
}

function looksLikeAFood(line: Line, at: number) {
  const { text, tokens, kinds, isProse } = line;
  const [token, kind, before] = [tokens[at]!, kinds[at], tokens[at - 1]?.word ?? ''];
  // In a sentence, an unknown word with a capital after "at" or "on" is a day, a place or a person.
  const isProperName =
    isProse &&
    kind === 'rare' &&
    /\p{Lu}/u.test(text[token.start]!) &&
    /^(?:at|on|in|from|to|for|after|before)$/.test(before);
  if (!kind || token.isIngredient || isProperName) return false;
  if (!isDetail(kind) || followsAMeasure(tokens, at)) return true;
  if (kind === 'filler' || saysHowCooked(token)) return false;
  return (
    isInAKnownName(line, kinds, at) || (!isProse && (before === 'and' || isKnownName(line, at, at)))
  );
}

/** The phrases from `from` to `to` that look like a food, as their first and last tokens. */
export function foodlikePhrases(line: Line, from: number, to: number) {
  const phrases: { first: number; last: number }[] = [];
  let first = from;
  let isFoodlike = false;
  for (let at = from; at <= to + 1; at++) {
    if (at > to || isBoundary(line.tokens[at])) {
      if (isFoodlike) phrases.push({ first, last: at - 1 });
      [first, isFoodlike] = [at + 1, false];
    } else isFoodlike ||= looksLikeAFood(line, at);
  }
  return phrases;
}
