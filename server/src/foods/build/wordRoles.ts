import { giveRole, nameRoles, ROLE, type Roles } from '@tracker/core/food/reader/nameRoles';
import { SMALL_WORDS } from '@tracker/core/food/reader/wordLists';
import { foldedWords, singular } from '@tracker/core/food/words';
import type { CatalogueFood } from '../catalogueFood';
import { remembered } from '../clean/remembered';
import type { Vocabulary } from './vocabulary';

/** Gives the words that a food is indexed under: those of its name, and then of its other names. */
export function wordRolesIn(vocabulary: Vocabulary) {
  function wordsOf(text: string): string[] {
    const words: string[] = [];
    for (const spelling of foldedWords(text)) {
      const word = singular(spelling);
      // Plurals are terms too, so that "berri" can be completed and "berreis" corrected.
      if (word !== spelling) vocabulary.use(spelling, 0);
      if (!SMALL_WORDS.has(word)) words.push(word);
    }
    return words;
  }

  const wordsOfBrand = remembered(wordsOf);
  const isEveryday = (word: string) => vocabulary.isEveryday(word);

  return (food: CatalogueFood): Roles => {
    const wordsIn = (text: string) => (text === food.brand ? wordsOfBrand : wordsOf)(text);
    const roles = nameRoles(food, wordsIn, isEveryday);
    for (const name of food.otherNames) giveRole(roles, wordsOf(name), ROLE.otherName);
    for (const name of food.relatedNames ?? []) giveRole(roles, wordsOf(name), ROLE.related);
    return roles;
  };
}
