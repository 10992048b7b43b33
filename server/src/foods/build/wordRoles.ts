import { foldedWords, singular } from '@tracker/core/food/words';
import type { CatalogueFood } from '../catalogueFood';
import { ROLE, type Role } from '../search/weights';
import {
  DENYING_WORDS,
  KIND_WORDS,
  PLAIN_WORDS,
  SMALL_WORDS,
  VARIANT_WORDS,
} from '../search/wordLists';
import type { Vocabulary } from './vocabulary';

/** Where the food itself ends and what comes with it begins. */
const AFTER_THE_HEAD = /,|\(| (?:with|in|on|from) /;
const MOST_WORDS = 48;

type Roles = Map<string, Role>;

function give(roles: Roles, word: string, role: Role): void {
  if (!roles.has(word) && roles.size < MOST_WORDS) roles.set(word, role);
}

function wordsOf(text: string, vocabulary: Vocabulary): string[] {
  const words: string[] = [];
  for (const spelling of foldedWords(text)) {
    const word = singular(spelling);
    // Plurals are terms too, so that "berri" can be completed and "berreis" corrected.
    if (word !== spelling) vocabulary.use(spelling, 0);
    if (!SMALL_WORDS.has(word)) words.push(word);
  }
  return words;
}

function giveGenericRoles(roles: Roles, words: string[], isLead: boolean): void {
  let denying = false;
  words.forEach((word, at) => {
    denying ||= DENYING_WORDS.has(word);
    if (DENYING_WORDS.has(word) || PLAIN_WORDS.has(word)) give(roles, word, ROLE.plain);
    else if (denying) give(roles, word, ROLE.denied);
    else if (!isLead || KIND_WORDS.has(word)) give(roles, word, ROLE.detail);
    else give(roles, word, at === words.length - 1 ? ROLE.head : ROLE.modifier);
  });
}

/** Each distinct word of a food with its role, in the order of its name. */
export function wordRoles(food: CatalogueFood, vocabulary: Vocabulary): Roles {
  const roles: Roles = new Map();
  const brandWords = food.brand ? wordsOf(food.brand, vocabulary) : [];
  if (food.generic) {
    food.name
      .split(AFTER_THE_HEAD)
      .forEach((part, at) => giveGenericRoles(roles, wordsOf(part, vocabulary), at === 0));
  } else {
    const [lead = '', ...extras] = food.name.split(/ with /i);
    for (const word of wordsOf(lead, vocabulary)) {
      // "Chocolate" is part of the name even if the maker's has it too.
      if (brandWords.includes(word) && !vocabulary.isEveryday(word)) give(roles, word, ROLE.brand);
      else if (VARIANT_WORDS.has(word)) give(roles, word, ROLE.modifier);
      else give(roles, word, PLAIN_WORDS.has(word) ? ROLE.plain : ROLE.product);
    }
    // What comes with a product makes it another one: a spread "with Breadsticks".
    for (const word of extras.length > 0 ? wordsOf(extras.join(' '), vocabulary) : []) {
      give(roles, word, brandWords.includes(word) ? ROLE.brand : ROLE.modifier);
    }
  }
  for (const word of brandWords) give(roles, word, ROLE.maker);
  for (const name of food.otherNames) {
    for (const word of wordsOf(name, vocabulary)) give(roles, word, ROLE.otherName);
  }
  for (const name of food.relatedNames ?? []) {
    for (const word of wordsOf(name, vocabulary)) give(roles, word, ROLE.related);
  }
  return roles;
}
