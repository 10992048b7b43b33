import type { FoodState } from '../food';
import { searchWords } from '../words';
import {
  COOKING_WORDS,
  DENYING_WORDS,
  KIND_WORDS,
  PLAIN_WORDS,
  SMALL_WORDS,
  UNCOOKED_WORDS,
  VARIANT_WORDS,
} from './wordLists';

/** What a word does in a food's name. Those from `brand` on do not describe the food. */
export const ROLE = {
  /** What a generic food is: the juice of "Peach juice". */
  head: 0,
  modifier: 1,
  detail: 2,
  /** What comes with the food: the beans of "Rice with beans". */
  addition: 3,
  /** One of several that the food may be: "baked or broiled". */
  choice: 4,
  /** Any word of a product's name, since those have no set order. */
  product: 5,
  /** Leaves the food as it is: raw, plain. */
  plain: 6,
  /** What the food is without: the sugar of "no sugar added". */
  denied: 7,
  /** A word of the brand that the name repeats. */
  brand: 8,
  /** A word of the brand alone. */
  maker: 9,
  /** A word of the restaurant that serves it. */
  chain: 10,
  /** Goes without saying: boiled rice is cooked. */
  implied: 11,
  otherName: 12,
  related: 13,
} as const;
export type RoleName = keyof typeof ROLE;
export type Role = (typeof ROLE)[RoleName];
export const ROLE_NAMES = Object.keys(ROLE) as RoleName[];

/** Each distinct word of a food with its role, in the order of its name. */
export type Roles = Map<string, Role>;

interface Named {
  name: string;
  brand?: string | null;
  generic: boolean;
  source?: string;
  state?: FoodState;
}

/** Where the food itself ends and what is said about it begins. */
const AFTER_THE_HEAD = /(?=,|\(| (?:with|in|on|from) )/;
const MOST_WORDS = 64;

export const namingWords = (text: string) =>
  searchWords(text).filter((word) => !SMALL_WORDS.has(word));

export function giveRole(roles: Roles, words: Iterable<string>, role: Role): void {
  for (const word of words) if (!roles.has(word) && roles.size < MOST_WORDS) roles.set(word, role);
}

function giveGenericRoles(roles: Roles, part: string, words: string[], isLead: boolean): void {
  const isChoice = part.includes(' or ');
  const aside = isChoice ? ROLE.choice : part.startsWith(' with ') ? ROLE.addition : ROLE.detail;
  let denying = false;
  const roleAt = (word: string, at: number) => {
    denying ||= DENYING_WORDS.has(word);
    if (DENYING_WORDS.has(word) || PLAIN_WORDS.has(word)) return ROLE.plain;
    if (!isLead && /^\d/.test(word)) return ROLE.plain;
    if (denying) return ROLE.denied;
    if (!isLead) return aside;
    if (KIND_WORDS.has(word) && words.length > 1) return ROLE.detail;
    return at === words.length - 1 ? ROLE.head : isChoice ? ROLE.choice : ROLE.modifier;
  };
  words.forEach((word, at) => giveRole(roles, [word], roleAt(word, at)));
}

export function nameRoles(
  food: Named,
  wordsOf = namingWords,
  isFoodWord?: (word: string) => boolean,
): Roles {
  const roles: Roles = new Map();
  const brandWords = food.brand ? wordsOf(food.brand) : [];
  if (food.generic) {
    food.name
      .split(AFTER_THE_HEAD)
      .forEach((part, at) => giveGenericRoles(roles, part, wordsOf(part), at === 0));
  } else {
    let isLeading = food.source !== 'menustat';
    food.name.split(/ with /i).forEach((part, at) => {
      for (const word of wordsOf(part)) {
        // "Chocolate" is part of the name even if the maker's has it too.
        isLeading &&= brandWords[roles.size] === word;
        const isBrand = isFoodWord ? brandWords.includes(word) && !isFoodWord(word) : isLeading;
        if (isBrand) giveRole(roles, [word], ROLE.brand);
        // What comes with a product makes it another one: a spread "with Breadsticks".
        else if (at > 0 || VARIANT_WORDS.has(word)) giveRole(roles, [word], ROLE.modifier);
        else giveRole(roles, [word], PLAIN_WORDS.has(word) ? ROLE.plain : ROLE.product);
      }
    });
  }
  giveRole(roles, brandWords, food.source === 'menustat' ? ROLE.chain : ROLE.maker);
  if (food.state === 'raw' || food.state === 'dry') giveRole(roles, UNCOOKED_WORDS, ROLE.implied);
  else if (food.generic && [...roles.keys()].some((word) => COOKING_WORDS.has(word))) {
    giveRole(roles, ['cooked'], ROLE.implied);
  }
  return roles;
}
