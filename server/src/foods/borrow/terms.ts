import { nameParts, type NameParts } from '../clean/nameParts';
import { remembered } from '../clean/remembered';

/** How much a match in each sort of term counts. */
const SHARES = { word: 1, pair: 0.8, head: 2, laterHead: 0.8, category: 1.5, wholeName: 2.5 };
const SHORT_NAME = 3;

export interface Term {
  /** A 30-bit hash, since a build looks up ten million of them. A rare clash does no harm. */
  key: number;
  share: number;
  /** Foods that share it are the same sort of thing: both cookies, and not just both chocolate. */
  namesTheThing: boolean;
}

const mixed = (hash: number, more: number) =>
  (Math.imul(hash ^ (hash >>> 15), 0x2c1b3c6d) + more) & 0x3fffffff;

export function keyOfWord(word: string): number {
  let hash = 1;
  for (let at = 0; at < word.length; at++) hash = mixed(hash, word.charCodeAt(at));
  return mixed(hash, 0);
}

/** What two foods' names may have in common. */
export function termsOf({ words, heads, counted, category }: NameParts): Term[] {
  const terms: Term[] = [];
  const add = (key: number, share: number, namesTheThing = false) => {
    if (!terms.some((term) => term.key === key)) terms.push({ key, share, namesTheThing });
  };
  // Sums take no account of order: publishers write both "Cake, lemon" and "Lemon cake".
  let whole = 0;
  let before = 0;
  let followsHead = false;
  for (const word of words) {
    const key = keyOfWord(word);
    add(key, SHARES.word);
    // Pairs are many, so only those with a head noun in them count.
    const isHead = heads.includes(word);
    if (before && (isHead || followsHead)) add(mixed(before + key, 1), SHARES.pair);
    whole = (whole + key) & 0x3fffffff;
    before = key;
    followsHead = isHead;
  }
  heads.forEach((head, at) =>
    add(
      mixed(keyOfWord(head), 2),
      at === 0 ? SHARES.head : SHARES.laterHead,
      !counted || head === counted,
    ),
  );
  if (category) add(mixed(keyOfWord(category), 3), SHARES.category);
  // A long name has words enough to be matched by.
  if (words.length > 0 && words.length <= SHORT_NAME) add(mixed(whole, 4), SHARES.wholeName, true);
  return terms;
}

export const termsOfShortName = remembered((name) => {
  const parts = nameParts(name);
  return parts.words.length <= SHORT_NAME ? termsOf(parts) : [];
});
