import { LONGEST_FOOD_NAME, nutrientsSchema } from '../food';
import { defaultHelping } from '../helpings';
import { textOf, type ParsedLine } from './parseLine';
import type { LinePart } from './reading';
import type { Token } from './tokens';

/** "Mac and cheese 500 kcal" is one food, and "2 eggs and pad thai 650 kcal" two. */
function startOfName(tokens: Token[], number: number) {
  let first =
    tokens[number - 1]?.role === 'comma' && !isCounted(tokens, number - 1) ? number - 1 : number;
  for (; first > 0; first--) {
    const { role } = tokens[first - 1]!;
    if (role === 'break' || role === 'comma') break;
    if (role === 'joiner' && (first === number || isCounted(tokens, first - 1))) break;
  }
  return first;
}

/** Whether the phrase that ends before `end` has an amount of its own. */
function isCounted(tokens: Token[], end: number) {
  for (let at = end - 1; at >= 0 && !['break', 'comma'].includes(tokens[at]!.role); at--) {
    if (tokens[at]!.role === 'number') return true;
  }
  return false;
}

function endOfName(tokens: Token[], energy: number) {
  let last = energy;
  while (tokens[last + 1]?.role === 'name' || tokens[last + 1]?.role === 'grammar') last++;
  return last;
}

/** Reads "500 kcal" and "pad thai 650 cal" as just that, and turns their tokens into breaks. */
export function takeQuickCalories(line: ParsedLine): (LinePart & { first: number })[] {
  const { tokens } = line;
  return tokens.flatMap(({ role }, at) => {
    if (role !== 'energy') return [];
    const first = startOfName(tokens, at - 1);
    const isNamedFirst = tokens.slice(first, at).some((token) => token.role === 'name');
    const last = isNamedFirst ? at : endOfName(tokens, at);
    const [from, to] = isNamedFirst ? [first, at - 2] : [at + 1, last];
    const naming = tokens
      .slice(from, to + 1)
      .filter((t) => t.role !== 'grammar' && t.role !== 'comma');
    const typed = naming.length > 0 ? line.text.slice(naming[0]!.start, naming.at(-1)!.end) : '';
    const name = typed
      .slice(0, LONGEST_FOOD_NAME - 2)
      .replace(/[\s\p{C}]+/gu, ' ')
      .trim();
    const words = textOf(line, first, last);
    const nutrients = nutrientsSchema.safeParse({ kcal: tokens[at - 1]!.value }).data;
    tokens.slice(first, last + 1).forEach((token) => (token.role = 'break'));
    if (!nutrients) return { first, words, name, proposals: [] };

    const title = name.replace(/^./u, (letter) => letter.toUpperCase()) || 'Quick calories';
    const food = { ...nutrients, name: title, source: 'quick' };
    const proposal = { food, helping: defaultHelping(food), question: null, isMine: false };
    return { first, words, name, proposals: [{ ...proposal, unmatched: [], respelt: [] }] };
  });
}
