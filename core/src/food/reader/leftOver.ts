import type { Option } from './option';
import { isDetail } from './reading';
import { saysHowCooked, type Line } from './senses';
import { isArticle, isBoundary } from './tokens';
import { DENYING_WORDS } from './wordLists';

/** Whether leaving this token out could change what was eaten. */
function matters({ tokens, kinds, isProse }: Line, at: number): boolean {
  const token = tokens[at]!;
  if (token.role === 'number' || token.role === 'unit') return !isArticle(token);
  if (!kinds[at] || token.isDenied || DENYING_WORDS.has(token.word)) return false;
  if (kinds[at] === 'filler' || token.word === 'raw' || token.word.length < 2) return false;
  return kinds[at] === 'food' || kinds[at] === 'rare' || !isProse;
}

/** The phrase around an option, as far as `from` and `to` allow. */
export function phraseAround({ tokens }: Line, { asked }: Option, from: number, to: number) {
  let [first, last] = [asked.from, asked.to];
  while (first > from && !isBoundary(tokens[first - 1])) first--;
  while (last < to && !isBoundary(tokens[last + 1])) last++;
  return { first, last };
}

/** The tokens from `first` to `last` that matter, and that an option does not account for. */
export function unmatchedBy(line: Line, { match, asked }: Option, first: number, last: number) {
  const { state = 'ready', counterpartId } = match.food;
  const isInState = asked.state === 'cooked' ? state === 'ready' : !counterpartId;
  const unmatched: number[] = [];
  for (let at = first; at <= last; at++) {
    const token = line.tokens[at]!;
    const isAccountedFor =
      token.role === 'name'
        ? match.explained.has(at) ||
          match.roles.has(token.word) ||
          (isInState && saysHowCooked(token) && token.word.endsWith('cooked'))
        : at >= asked.from && at <= asked.to;
    if (!isAccountedFor && matters(line, at)) unmatched.push(at);
  }
  return unmatched;
}

/** The phrases from `from` to `to` that look like a food, as their first and last tokens. */
export function foodlikePhrases({ tokens, kinds }: Line, from: number, to: number) {
  const phrases: { first: number; last: number }[] = [];
  let first = from;
  let isFoodlike = false;
  for (let at = from; at <= to + 1; at++) {
    if (at > to || isBoundary(tokens[at])) {
      if (isFoodlike) phrases.push({ first, last: at - 1 });
      [first, isFoodlike] = [at + 1, false];
    } else if (kinds[at] && (!isDetail(kinds[at]) || tokens[at - 1]?.role === 'unit')) {
      isFoodlike ||= !tokens[at]!.isDenied && !tokens[at]!.isIngredient;
    }
  }
  return phrases;
}
