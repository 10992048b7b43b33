import { searchWords } from '../words';

export const wordSet = (words: string) => new Set(searchWords(words));

/** Neither indexed nor required. */
export const SMALL_WORDS = wordSet(`
  a an and for from in n of on or the to with
  al au aux con d de des di du en et l la le mit und y`);

/** Words that leave a food as people mean it when they name it and say no more. */
export const PLAIN_WORDS = wordSet(`
  raw fresh plain regular cooked original classic natural whole ripe prepared unflavored
  made eaten includes`);

/** Two names that differ only in these look like the same food. */
export const SILENT_WORDS = wordSet('raw fresh plain regular cooked');

/** Nouns that people leave off: gouda is gouda cheese. */
export const KIND_WORDS = wordSet(`
  cheese fish nut bean squash melon pepper mushroom lettuce candy bulb root beef pork breast`);

/** Words that mark a product as a special version, which people name when they mean it. */
export const VARIANT_WORDS = wordSet(`
  diet zero light lite free reduced less low mini minis thin bites powder mix kids variety
  treats marinade seasoning`);

export const UNCOOKED_WORDS = wordSet('raw dry uncooked');

export const COOKING_WORDS = wordSet(`
  cooked boiled baked broiled roasted grilled fried steamed stewed braised poached sauteed`);

export const DENYING_WORDS = wordSet('no not without excluding');

/** Words of a query that the right food's name may well lack. */
export const FILLER_WORDS = wordSet(`
  fresh raw plain regular ripe organic homemade home made
  large medium small some my
  slice sliced chopped diced piece cup glass bowl plate bottle can serving handful scoop
  boneless skinless`);
