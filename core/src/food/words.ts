// Letters that Unicode does not split into a plain letter and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};

const ENDS_IN_IE = /(?:cook|brown|smooth|vegg|blond|hoag|calor|krisp|twink|pot|birch|good)ies$/;
const ENDS_IN_F = /(?:lea|loa|hal|cal)ves$/;
const DROPS_ES = /(?:[^hl]o|[^i]cho|chio|ss|sh|x|(?<!qui|brio|gana)ch)es$/;

const withoutAccents = (text: string) =>
  text
    .replace(/[™℠]/g, ' ')
    .normalize('NFKD')
    .toLowerCase()
    // Without its accent it would be an article, which searches leave out.
    .replace(/\bthe\u0301(?=s?(?![a-z]))/g, 'tea')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);

/** The words of `text` in lower case, without accents, punctuation or a possessive "'s". */
export function foldedWords(text: string): string[] {
  // Most text is plain, and a catalogue build reads millions of names.
  if (!/[^\w ,.%()-]/.test(text)) return text.toLowerCase().match(/\d+|[a-z]+/g) ?? [];
  const bare = text.replace(/['’`´](?:s\b)?/gi, '');
  const lower = /[^ -~]/.test(bare) ? withoutAccents(bare) : bare.toLowerCase();
  // Initials such as M&M's and A&W are one word.
  const folded = lower.includes('&') ? lower.replace(/\b([a-z]) ?& ?([a-z])s?\b/g, '$1$2') : lower;
  return folded.match(/\d+|[\p{L}\p{M}]+/gu) ?? [];
}

/** The singular of a folded English word. A word that is no plural stays as it is. */
export function singular(word: string): string {
  if (word.length < 4 || !word.endsWith('s') || /(?:ss|us)$/.test(word)) return word;
  if (/chill?ies$/.test(word)) return word.slice(0, -2);
  if (word.length > 4 && word.endsWith('ies') && !ENDS_IN_IE.test(word)) {
    return `${word.slice(0, -3)}y`;
  }
  if (ENDS_IN_F.test(word)) return `${word.slice(0, -3)}f`;
  return word.slice(0, word.length > 4 && DROPS_ES.test(word) ? -2 : -1);
}

/** What searches compare, on the phone and on the server: "Crème Brûlées" is creme, brulee. */
export const searchWords = (text: string): string[] => foldedWords(text).map(singular);
