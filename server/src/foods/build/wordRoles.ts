import { foldedWords, singular } from '@tracker/core/food/words';
import type { CatalogueFood } from '../catalogueFood';
import { ROLE, type Role } from '../search/weights';
import { DENYING_WORDS, KIND_WORDS, PLAIN_WORDS, SMALL_WORDS } from '../search/wordLists';

/** Where the food itself ends and what comes with it begins. */
const AFTER_THE_HEAD = /,|\(| (?:with|in|on|from) /;
const MOST_WORDS = 40;

function genericRole(word: string, inLead: boolean, isLast: boolean): Role {
  if (!inLead || KIND_WORDS.has(word)) return ROLE.detail;
  return isLast ? ROLE.head : ROLE.modifier;
}

/**
 * Each distinct word of a food with its role, in the order of its name. `spelt` is told of every
 * plural, and `isEveryday` keeps "Chocolate" in a name although the maker's has it too.
 */
export function wordRoles(
  food: CatalogueFood,
  isEveryday: (word: string) => boolean,
  spelt: (plural: string) => void,
): Map<string, Role> {
  const wordsOf = (text: string) =>
    foldedWords(text)
      .map((spelling) => {
        const word = singular(spelling);
        if (word !== spelling) spelt(spelling);
        return word;
      })
      .filter((word) => !SMALL_WORDS.has(word));

  const roles = new Map<string, Role>();
  const give = (word: string, role: Role) => {
    if (!roles.has(word) && roles.size < MOST_WORDS) roles.set(word, role);
  };
  const brandWords = food.brand ? wordsOf(food.brand) : [];
  const parts = food.generic ? food.name.split(AFTER_THE_HEAD) : [food.name];

  parts.forEach((part, partNumber) => {
    const words = wordsOf(part);
    let denying = false;
    words.forEach((word, at) => {
      const isLast = at === words.length - 1;
      if (food.generic && DENYING_WORDS.has(word)) {
        denying = true;
        give(word, ROLE.plain);
      } else if (PLAIN_WORDS.has(word)) give(word, ROLE.plain);
      else if (denying) give(word, ROLE.denied);
      else if (food.generic) give(word, genericRole(word, partNumber === 0, isLast));
      else give(word, brandWords.includes(word) && !isEveryday(word) ? ROLE.brand : ROLE.detail);
    });
  });
  for (const word of brandWords) give(word, ROLE.brand);
  for (const word of food.otherNames.flatMap(wordsOf)) give(word, ROLE.otherName);
  return roles;
}
