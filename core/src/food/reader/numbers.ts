import { isAmountWord, isArticle, type Token } from './tokens';

const valueOf = (token?: Token) => (token?.role === 'number' ? (token.value ?? NaN) : NaN);
const isSpelt = (token?: Token) => /^[a-z]/.test(token?.word ?? '') && !isArticle(token);

/** What `number` comes to with the tokens after it, and how many of them that takes. */
function continued(number: Token, [first, second, third]: Token[]): [number, number] | undefined {
  const value = valueOf(number);
  const isRound = (by: Token | undefined) => {
    const rest = valueOf(by);
    return isSpelt(number) && isSpelt(by) && rest >= 1 && value % (rest < 10 ? 10 : 100) === 0;
  };
  if (first?.word === 'hundred') return [value * 100, 1];
  if (isRound(first) && value >= 20) return [value + valueOf(first), 1];
  if (first?.word === 'and') {
    if (isRound(second) && value >= 100) return [value + valueOf(second), 2];
    if (value >= 1 && valueOf(second) < 1) return [value + valueOf(second), 2];
    if (value >= 1 && isArticle(second) && valueOf(third) < 1) return [value + valueOf(third), 3];
  }
  const isRange = first?.word === '-' || first?.word === 'to' || first?.word === 'or';
  return isRange && valueOf(second) > value ? [(value + valueOf(second)) / 2, 2] : undefined;
}

/** The end of "a cup and a half of rice", but not of "2 slices and a half banana". */
const isHalfMore = (before: Token[], after: Token[]) =>
  valueOf(before.at(-2)) >= 1 &&
  valueOf(before.at(-2)) < 10 &&
  isAmountWord(before.at(-1)) &&
  /^and a half(?: of(?! an?$)|$| [,.])/.test(after.map(({ word }) => word).join(' '));

/** Makes one token of "two hundred and fifty" or "one and a half", and the middle of "2-3". */
export function withWholeNumbers(tokens: Token[]): Token[] {
  const merged: Token[] = [];
  for (let at = 0; at < tokens.length; at++) {
    const number = merged.at(-1);
    const found = number?.role === 'number' && continued(number, tokens.slice(at, at + 3));
    if (found) {
      at += found[1] - 1;
      const { end, word } = tokens[at]!;
      // A word that no name has, and that still says whether it was spelt out.
      Object.assign(number, { value: found[0], end, word: `${word}…` });
    } else if (isHalfMore(merged, tokens.slice(at, at + 5))) {
      const count = merged.at(-2)!;
      Object.assign(count, { value: count.value! + 0.5, word: `${count.word}…` });
      number!.end = tokens[(at += 2)]!.end;
    } else merged.push(tokens[at]!);
  }
  return merged;
}
