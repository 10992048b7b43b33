import { giveRole, nameRoles, ROLE, type Roles } from '@tracker/core/food/reader/nameRoles';
import { SMALL_WORDS } from '@tracker/core/food/reader/wordLists';
import { foldedWords, singular } from '@tracker/core/food/words';
import type { CatalogueFood } from '../catalogueFood';
import type { Vocabulary } from './vocabulary';

/** The words that a food is indexed under: those of its name, and then of its other names. */
export function wordRoles(food: CatalogueFood, vocabulary: Vocabulary): Roles {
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

  const roles = nameRoles(food, wordsOf, (word) => vocabulary.isEveryday(word));
  for (const name of food.otherNames) giveRole(roles, wordsOf(name), ROLE.otherName);
  for (const name of food.relatedNames ?? []) giveRole(roles, wordsOf(name), ROLE.related);
  return roles;
}
