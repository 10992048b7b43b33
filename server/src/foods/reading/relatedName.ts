import { namingWords } from '@tracker/core/food/reader/nameRoles';
import { KIND_WORDS, PLAIN_WORDS } from '@tracker/core/food/reader/wordLists';

/**
 * Of the names that a food's figures also serve for, the one that was typed in full and accounts
 * for all of `related`: "Havarti" for the survey's brick cheese.
 */
export function relatedNameFor(
  names: string[],
  related: string[],
  asked: Set<string>,
): string | undefined {
  return names
    .flatMap((name) => name.replace(/ \(.*\)/, '').split(/,? or |, /))
    .find((name) => {
      const words = namingWords(name);
      return (
        related.every((word) => words.includes(word)) &&
        words.every((word) => asked.has(word) || KIND_WORDS.has(word) || PLAIN_WORDS.has(word))
      );
    });
}
