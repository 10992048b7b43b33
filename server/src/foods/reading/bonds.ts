import { ROLE } from '@tracker/core/food/reader/nameRoles';
import { roleOf, termOf, type SearchIndex } from '../search/searchIndex';

const SAMPLE_SIZE = 150;
/** A pair in this many names, and in this share of its rarer word's, is a set phrase. */
const SET_PHRASE = { names: 8, share: 0.08 };

/** How often the catalogue's names have one term just before the other. */
export function bondOf(index: SearchIndex, one: number, other: number) {
  const { postings, postingStarts, words, wordStarts } = index;
  const usesOf = (term: number) => postingStarts[term + 1]! - postingStarts[term]!;
  const rarer = usesOf(one) < usesOf(other) ? one : other;
  const step = Math.ceil(usesOf(rarer) / SAMPLE_SIZE);
  let names = 0;
  for (let at = postingStarts[rarer]!; at < postingStarts[rarer + 1]!; at += step) {
    const food = postings[at]!;
    for (let place = wordStarts[food]! + 1; place < wordStarts[food + 1]!; place++) {
      const follows = termOf(words[place]!) === other && termOf(words[place - 1]!) === one;
      if (follows && roleOf(words[place]!) < ROLE.implied) names += step;
    }
  }
  const share = names && names / usesOf(rarer);
  return {
    strength: Math.round(25 * Math.log1p(names) + 50 * Math.sqrt(share)) / 100,
    isSetPhrase: names >= SET_PHRASE.names && share > SET_PHRASE.share,
  };
}
