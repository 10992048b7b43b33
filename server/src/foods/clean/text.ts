import { decodeHTML } from 'entities';

/** Published text on one line, without markup, trademark signs or stray punctuation. */
export const plainText = (text: string): string =>
  tidied(
    // Nothing real is this long, and the patterns that follow need not meet a whole document.
    decodeHTML(text.slice(0, 500))
      .replace(/[®™©*[\]{}]|\p{Surrogate}/gu, '')
      .replace(/[’`´]/g, "'")
      .replace(/[^\S ]|[\p{Cc}\uFFFD]/gu, ' '),
  );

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
