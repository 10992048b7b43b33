import { singular } from '@tracker/core/food/words';
import type { SearchIndex } from './searchIndex';
import { editsBetween, lettersOf, LONGEST_WORD, mostEdits } from './spelling';
import { SYNONYMS } from './synonyms';
import { costOfCompleting, costOfDoubting, costOfEdits } from './weights';

/** The data is full of typos, so only words this familiar are offered as corrections. */
const FAMILIAR_ENOUGH = 5;
const MOST_COMPLETIONS = 12;
const MOST_CORRECTIONS = 4;
const SHORTEST_UNFINISHED_TYPO = 4;

/** A term that a typed word may stand for, and what taking it so costs. */
export interface Meaning {
  term: number;
  cost: number;
}

export type TermRange = [from: number, to: number];

function bitsIn(bits: number, most: number): number {
  let count = 0;
  for (; bits !== 0 && count <= most; bits &= bits - 1) count++;
  return count;
}

/** The first place in `sorted` whose text is not before `text`. */
function placeOf(sorted: string[], text: string): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sorted[middle]! < text) low = middle + 1;
    else high = middle;
  }
  return low;
}

const rangeIn = (sorted: string[], start: string): TermRange => [
  placeOf(sorted, start),
  placeOf(sorted, `${start}\uffff`),
];

/** The catalogue's words: finds, completes and corrects what is typed. */
export class Lexicon {
  private readonly spellings: string[];
  private readonly familiar: string[];
  private readonly familiarLetters: Int32Array;

  constructor(private readonly index: SearchIndex) {
    this.spellings = new TextDecoder().decode(index.spellings).split('\n');
    const familiar = this.spellings.filter(
      (_, term) => index.familiarity[index.singulars[term]!]! >= FAMILIAR_ENOUGH,
    );
    this.familiar = familiar.filter(
      (word) => /^[a-z]{3,}$/.test(word) && word.length <= LONGEST_WORD,
    );
    this.familiarLetters = Int32Array.from(this.familiar, lettersOf);
  }

  termFor(word: string): number | undefined {
    const term = placeOf(this.spellings, word);
    return this.spellings[term] === word ? this.index.singulars[term] : undefined;
  }

  spellingOf(term: number): string {
    return this.spellings[term]!;
  }

  familiarityOf(word: string): number {
    return this.index.familiarity[this.termFor(singular(word)) ?? -1] ?? 0;
  }

  /** Whether it is surely spelt as meant. */
  isEveryday(word: string): boolean {
    const one = singular(word);
    return this.index.everyday[this.termFor(one) ?? -1] === 1 || SYNONYMS.has(one);
  }

  startingWith(start: string): TermRange {
    return rangeIn(this.spellings, start);
  }

  /** The most familiar words that `start` could go on to be. */
  completions(start: string): Meaning[] {
    const { singulars, familiarity, everyday } = this.index;
    const [from, to] = this.startingWith(start);
    const itself = this.termFor(singular(start));
    const best: number[] = [];
    let least = 0;
    for (let spelling = from; spelling < to; spelling++) {
      const term = singulars[spelling]!;
      if (familiarity[term]! <= least || term === itself || best.includes(term)) continue;
      const place = best.findIndex((other) => familiarity[other]! < familiarity[term]!);
      best.splice(place < 0 ? best.length : place, 0, term);
      if (best.length > MOST_COMPLETIONS) least = familiarity[best.pop()!]!;
    }
    const likeliest = familiarity[best[0] ?? -1] ?? 0;
    const isAWord = start.length > 2 && everyday[itself ?? -1] === 1;
    const cost = costOfCompleting(this.familiarityOf(start), likeliest) + (isAWord ? 0.4 : 0);
    return best.map((term) => ({
      term,
      cost: cost + 0.08 * Math.log(likeliest / familiarity[term]!),
    }));
  }

  /** Familiar words that `typed` could be a slip for, the likeliest first. */
  corrections(typed: string, unfinished: boolean): Meaning[] {
    if (!/^[a-z]{3,}$/.test(typed) || typed.length > LONGEST_WORD) return [];
    const mayStopShort = unfinished && typed.length >= SHORTEST_UNFINISHED_TYPO;
    const itself = this.termFor(singular(typed));
    const familiarity = this.familiarityOf(typed);
    const costs = new Map<number, number>();
    const consider = (word: string, edits: number) => {
      const term = this.termFor(word)!;
      const meant = this.index.familiarity[term]!;
      // Between two slips alike, the commoner word is the likelier.
      const cost = costOfEdits(edits) + costOfDoubting(familiarity, meant) + 0.5 / Math.log(meant);
      if (term !== itself && meant > familiarity) {
        costs.set(term, Math.min(cost, costs.get(term) ?? Infinity));
      }
    };
    const most = mostEdits(typed.length);
    this.scan(typed, rangeIn(this.familiar, typed.charAt(0)), most, mayStopShort, consider);
    // People seldom get the first letter wrong, so the other words are searched less widely.
    if (familiarity < FAMILIAR_ENOUGH && typed.length > 3) {
      this.scan(typed, [0, this.familiar.length], 1, false, consider);
    }
    return [...costs]
      .map(([term, cost]) => ({ term, cost }))
      .sort((a, b) => a.cost - b.cost)
      .slice(0, MOST_CORRECTIONS);
  }

  private scan(
    typed: string,
    [from, to]: TermRange,
    most: number,
    mayStopShort: boolean,
    found: (word: string, edits: number) => void,
  ): void {
    const { familiar, familiarLetters } = this;
    const letters = lettersOf(typed);
    const spare = most > 1.3 ? 2 : 1;
    for (let at = from; at < to; at++) {
      // Comparing which letters they have rules out nearly every word at once.
      const lacking = bitsIn(letters & ~familiarLetters[at]!, spare);
      if (lacking > spare) continue;
      const isNear = bitsIn(familiarLetters[at]! & ~letters, spare) <= spare;
      const isStart = mayStopShort && lacking <= 1;
      if (!isNear && !isStart) continue;
      const word = familiar[at]!;
      const longer = word.length - typed.length;
      if (longer < -spare - 1 || (longer > spare + 1 && !isStart)) continue;
      const edits = editsBetween(typed, word, most, isStart);
      if (edits < Infinity) found(word, edits);
    }
  }
}
