import { decodeHTML } from 'entities';

/** Words and single spaces, as most names are. */
const ALREADY_PLAIN = /^[\wÀ-ÿ%']+(?:(?:,? | & |-)[\wÀ-ÿ%']+)*$/;

/** Published text on one line, without markup, trademark signs or stray punctuation. */
export function plainText(published: string): string {
  // Nothing real is this long, and the patterns that follow need not meet a whole document.
  const text = published.slice(0, 500);
  if (ALREADY_PLAIN.test(text)) return text;
  return tidied(
    decodeHTML(text)
      .replace(/[®™©*[\]{}]|\p{Surrogate}/gu, '')
      .replace(/[’`´]/g, "'")
      .replace(/[^\S ]|[\p{Cc}\uFFFD]/gu, ' '),
  );
}

/** Closes the gaps that taking words out of a text leaves. */
export const tidied = (text: string): string =>
  text
    .replace(/\( *\)/g, '')
    .replace(/ *,(?:[ ,]*(?=[^\d ,])|[ ,]+)/g, ', ')
    .replace(/ {2,}/g, ' ')
    .replace(/^[ ,;:.\-–/&|]+(?!\d)|^ +|[ ,;:.\-–/&|(]+$/g, '');

/** At most `longest` characters, ending at a whole word where there is one. */
export const shortened = (text: string, longest: number): string =>
  text.length <= longest
    ? text
    : tidied(text.slice(0, longest).replace(/ \S*$|\p{Surrogate}$/u, ''));

export const wordSet = (words: string) => new Set(words.trim().split(/\s+/));
