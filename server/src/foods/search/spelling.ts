// An edit distance that charges less for the slips that people really make.

const EDIT = { other: 1, swap: 0.7, alike: 0.7, vowel: 0.8, doubled: 0.4 };
const WRONG_FIRST_LETTER = 0.4;
const UNFINISHED = 0.5;
const SOUND_ALIKE = ['aeiouy', 'ckq', 'csz', 'gj', 'mn', 'fv', 'bp', 'dt'];

const LONGEST_WORD = 24;
const SHORTEST_UNFINISHED = 5;

/** Only words like these are corrected, or offered as corrections. */
export const isSpellable = (word: string) =>
  word.length <= LONGEST_WORD && /^[a-z]{3,}$/.test(word);

/** How far a word of this length may be from the one that was meant. */
const mostEdits = (length: number) =>
  length === 3 ? 0.85 : length <= 5 ? 1.25 : length <= 7 ? 1.85 : 2.25;

const ALPHABET = 128;
const replacing = new Float64Array(ALPHABET * ALPHABET).fill(EDIT.other);
for (const group of SOUND_ALIKE) {
  for (const one of group) {
    for (const other of group) {
      replacing[one.charCodeAt(0) * ALPHABET + other.charCodeAt(0)] = EDIT.alike;
    }
  }
}
const skipping = new Float64Array(ALPHABET).fill(EDIT.other);
for (const letter of 'aeiouyh') skipping[letter.charCodeAt(0)] = EDIT.vowel;

function costOfSkipping(word: string, at: number): number {
  const letter = word.charCodeAt(at);
  return at > 0 && letter === word.charCodeAt(at - 1) ? EDIT.doubled : skipping[letter]!;
}

/** One bit for each letter that a word has. */
function lettersOf(word: string): number {
  let letters = 0;
  for (let at = 0; at < word.length; at++) letters |= 1 << (word.charCodeAt(at) - 97);
  return letters;
}

function hasAtMost(count: 1 | 2, bits: number): boolean {
  const lessOne = bits & (bits - 1);
  return (count === 1 ? lessOne : lessOne & (lessOne - 1)) === 0;
}

const WIDTH = LONGEST_WORD + 1;

interface NearWord {
  word: string;
  edits: number;
}

/** Ways to write one sound that are too many letters apart to pass for a slip. */
const SAME_SOUND: [RegExp, string][] = [
  [/e?y$/, 'ie'],
  [/(?:ie|ee|i)$/, 'y'],
  [/ph/, 'f'],
  [/f/, 'ph'],
  [/a[iy](.)$/, 'a$1e'],
  [/a(.)e$/, 'ai$1'],
  [/ee(.)$/, 'e$1e'],
  [/kw/, 'qu'],
  [/ks/, 'x'],
];

/** Other spellings of how `typed` sounds, be they words or not. */
export const respellings = (typed: string): NearWord[] =>
  SAME_SOUND.filter(([sound]) => sound.test(typed)).map(([sound, spelling]) => ({
    word: typed.replace(sound, spelling),
    edits: EDIT.doubled,
  }));

/** Finds the words of a sorted list that are a slip or two away from what was typed. */
export class Speller {
  private readonly letters: Int32Array;
  /** A row for each letter of a listed word, and a column for each that was typed. */
  private readonly table = new Float64Array(WIDTH * WIDTH);
  private readonly keys = new Uint8Array(WIDTH);
  private readonly extraKey = new Float64Array(WIDTH);
  private readonly leastInRow = new Float64Array(WIDTH);

  constructor(readonly words: string[]) {
    this.letters = Int32Array.from(words, lettersOf);
  }

  /** Among the words `from` up to `to`. What is `unfinished` may stop short of a word's end. */
  near(typed: string, from: number, to: number, reach: 'unfinished' | 'whole' | 'one slip') {
    const { words, letters, table, leastInRow } = this;
    const end = typed.length;
    const most = Math.min(mostEdits(end), reach === 'one slip' ? 1 : Infinity);
    const spare = most > 1.3 ? 2 : 1;
    const mayStopShort = reach === 'unfinished' && end >= SHORTEST_UNFINISHED;
    const typedLetters = lettersOf(typed);
    this.startTable(typed);

    const found: NearWord[] = [];
    let previous = '';
    let rows = 0;
    for (let at = from; at < to; at++) {
      // Comparing which letters they have rules out nearly every word at once.
      const lacking = typedLetters & ~letters[at]!;
      if (!hasAtMost(spare, lacking)) continue;
      const mayStart = mayStopShort && hasAtMost(1, lacking);
      if (!mayStart && !hasAtMost(spare, letters[at]! & ~typedLetters)) continue;
      const word = words[at]!;
      if (!mayStart && Math.abs(word.length - end) > spare + 1) continue;

      // Neighbours in the list start alike, and share those rows of the table.
      let row = 0;
      while (row < rows && row < word.length && word.charCodeAt(row) === previous.charCodeAt(row)) {
        row++;
      }
      while (row < word.length && leastInRow[row]! <= most) this.fillRow(word, ++row, end);
      previous = word;
      rows = row;

      let edits = row === word.length ? table[row * WIDTH + end]! : Infinity;
      for (; mayStart && row >= end - 1; row--) {
        edits = Math.min(edits, table[row * WIDTH + end]! + UNFINISHED);
      }
      if (edits > most) continue;
      found.push({ word, edits: word[0] === typed[0] ? edits : edits + WRONG_FIRST_LETTER });
    }
    return found;
  }

  private startTable(typed: string): void {
    for (let column = 1; column <= typed.length; column++) {
      this.keys[column] = typed.charCodeAt(column - 1);
      this.extraKey[column] = costOfSkipping(typed, column - 1);
      this.table[column] = this.table[column - 1]! + this.extraKey[column]!;
    }
  }

  private fillRow(word: string, row: number, end: number): void {
    const { table, keys, extraKey } = this;
    const here = row * WIDTH;
    const above = here - WIDTH;
    const letter = word.charCodeAt(row - 1);
    const letterBefore = row > 1 ? word.charCodeAt(row - 2) : 0;
    const missedKey = costOfSkipping(word, row - 1);
    let edits = (table[here] = table[above]! + missedKey);
    let least = edits;
    for (let column = 1; column <= end; column++) {
      const key = keys[column]!;
      const missed = table[above + column]! + missedKey;
      const replaced =
        table[above + column - 1]! + (key === letter ? 0 : replacing[key * ALPHABET + letter]!);
      edits += extraKey[column]!;
      if (missed < edits) edits = missed;
      if (replaced < edits) edits = replaced;
      if (key === letterBefore && letter === keys[column - 1]) {
        edits = Math.min(edits, table[above - WIDTH + column - 2]! + EDIT.swap);
      }
      table[here + column] = edits;
      if (edits < least) least = edits;
    }
    this.leastInRow[row] = least;
  }
}
