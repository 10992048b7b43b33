// An edit distance that charges less for the slips that people really make.

const EDIT = { other: 1, swap: 0.7, alike: 0.7, vowel: 0.8, doubled: 0.4, firstLetter: 0.4 };
const SOUND_ALIKE = ['aeiouy', 'ckq', 'csz', 'gj', 'mn', 'fv', 'bp', 'dt'];

/** Longer words are not corrected. */
export const LONGEST_WORD = 24;

const ALPHABET = 128;
const replacing = new Float32Array(ALPHABET * ALPHABET).fill(EDIT.other);
for (const group of SOUND_ALIKE) {
  for (const one of group) {
    for (const other of group) {
      replacing[one.charCodeAt(0) * ALPHABET + other.charCodeAt(0)] = EDIT.alike;
    }
  }
}
const skipping = new Float32Array(ALPHABET).fill(EDIT.other);
for (const letter of 'aeiouyh') skipping[letter.charCodeAt(0)] = EDIT.vowel;

const costOfSkipping = (word: string, at: number) =>
  word.charCodeAt(at) === word.charCodeAt(at - 1) ? EDIT.doubled : skipping[word.charCodeAt(at)]!;

/** How far a word of this length may be from the one that was meant. */
export const mostEdits = (length: number) =>
  length < 3 ? 0 : length === 3 ? 0.85 : length <= 5 ? 1.25 : length <= 7 ? 1.85 : 2.25;

/** One bit for each letter of a word in a to z. */
export function lettersOf(word: string): number {
  let letters = 0;
  for (let at = 0; at < word.length; at++) letters |= 1 << (word.charCodeAt(at) - 97);
  return letters;
}

const WIDTH = LONGEST_WORD + 1;
const table = new Float32Array(WIDTH * WIDTH);
const UNFINISHED = 0.5;

/**
 * The edits from `typed` to `word`, both in a to z, or Infinity if they are more than `most`.
 * An `unfinished` text may stop short of the word's end, for a little more.
 */
export function editsBetween(typed: string, word: string, most: number, unfinished: boolean) {
  const end = typed.length;
  table[0] = 0;
  for (let column = 1; column <= end; column++) {
    table[column] = table[column - 1]! + costOfSkipping(typed, column - 1);
  }
  let best = Infinity;
  for (let row = 1; row <= word.length; row++) {
    const here = row * WIDTH;
    const above = here - WIDTH;
    const letter = word.charCodeAt(row - 1);
    const leaveOut = costOfSkipping(word, row - 1);
    let least = (table[here] = table[above]! + leaveOut);
    for (let column = 1; column <= end; column++) {
      const key = typed.charCodeAt(column - 1);
      let edits = Math.min(
        table[above + column - 1]! + (key === letter ? 0 : replacing[key * ALPHABET + letter]!),
        table[above + column]! + leaveOut,
        table[here + column - 1]! + costOfSkipping(typed, column - 1),
      );
      if (key === word.charCodeAt(row - 2) && letter === typed.charCodeAt(column - 2)) {
        edits = Math.min(edits, table[above - WIDTH + column - 2]! + EDIT.swap);
      }
      table[here + column] = edits;
      least = Math.min(least, edits);
    }
    if (row === word.length) best = Math.min(best, table[here + end]!);
    else if (unfinished) best = Math.min(best, table[here + end]! + UNFINISHED);
    if (least > most) break;
  }
  if (best > most) return Infinity;
  return typed[0] === word[0] ? best : best + EDIT.firstLetter;
}
