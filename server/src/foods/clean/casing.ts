import { remembered } from './remembered';
import { wordSet } from './text';

const SMALL_WORDS = wordSet('a and at by de for from in n of on or the to with');
const INITIALS = wordSet(
  'abv bbq blt bj cvs dha heb iga ipa iqf kfc mct msg pb pbj tgi uht uk usa usda xl',
);

const capitalised = (word: string) => word.charAt(0).toUpperCase() + word.slice(1);

export const isShouted = (text: string) => text === text.toUpperCase() && /\p{Lu}/u.test(text);

const calmWord = remembered((shouted) => {
  const word = shouted.toLowerCase();
  const [stem = '', ...endings] = word.split("'");
  if (INITIALS.has(stem) || /^(?:\p{L}{1,2}&\p{L}|(?:\p{L}\.){2,})$/u.test(stem)) {
    return [stem.toUpperCase(), ...endings].join("'");
  }
  if (SMALL_WORDS.has(word)) return word;
  return word.replace(/^(mc(?=\p{L}{3})|[odl]'(?=\p{L}{3}))?(.*)/u, (_, start = '', rest) =>
    [start, rest].map(capitalised).join(''),
  );
});

const WORD = /(?<![\p{L}\d])(?:(?:\p{L}\.){2,}|\p{L}+(?:['&]\p{L}+)*)/gu;

/** Rewrites words in capitals as a title would have them, and leaves the others as they are. */
export function withoutShouting(text: string): string {
  if (!/\p{Lu}{2}/u.test(text)) return capitalised(text);
  const allShouted = isShouted(text);
  const calm = text.replace(WORD, (word) => {
    const shouted = allShouted || (word.length > 2 && isShouted(word.replace(/^Mc|'s$/, '')));
    return shouted ? calmWord(word) : word;
  });
  return capitalised(calm);
}
