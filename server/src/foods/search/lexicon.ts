import { SYNONYMS } from '@tracker/core/food/reader/synonyms';
import { singular } from '@tracker/core/food/words';
import type { SearchIndex } from './searchIndex';
import { isSpellable, respellings, Speller } from './spelling';
import {
  COST,
  costOfCompleting,
  costOfDoubting,
  costOfEdits,
  costOfRarity,
  costOfReshaping,
} from './weights';

/** The data is full of typos, so only words this familiar are offered as corrections. */
const FAMILIAR_ENOUGH = 5;
/** A word is surely no typo once it is this familiar, or far less if generic foods use it. */
const BEYOND_DOUBT = { everyday: 50, other: 500 };
/** A word this familiar may well be somebody's brand. */
const IN_USE = 12;
/** Keeps correcting as quick in a catalogue of any size. */
const SPELLER_WORDS = { familiar: 40_000, common: 8000 };
const MOST_COMPLETIONS = 10;
const MOST_CORRECTIONS = 3;
const RUNNER_UP = 3;

/** A term that a typed word may stand for, and what taking it so costs. */
export interface Meaning {
  term: number;
  cost: number;
}

export type TermRange = [from: number, to: number];

/** The first place in `sorted` whose text is not before `text`. */
function placeOf(sorted: string[], text: string): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sorted[middle]! < text) low = middle + 1;
    else high = middle;
  }
  return low;
}

function rangeIn(sorted: string[], start: string): TermRange {
  const next = start.slice(0, -1) + String.fromCharCode(start.charCodeAt(start.length - 1) + 1);
  return [placeOf(sorted, start), placeOf(sorted, next)];
}

/** The catalogue's words: finds, completes and corrects what is typed. */
export class Lexicon {
  private readonly spellings: string[];
  private readonly terms = new Map<string, number>();
  private readonly speller: Speller;
  private readonly commonSpeller: Speller;

  constructor(private readonly index: SearchIndex) {
    this.spellings = new TextDecoder().decode(index.spellings).split('\n');
    this.spellings.forEach((word, spelling) => this.terms.set(word, index.singulars[spelling]!));
    const familiarityOf = (spelling: number) => index.familiarity[index.singulars[spelling]!]!;
    const mostFamiliarFirst = Uint32Array.from(this.spellings.keys())
      .filter((at) => familiarityOf(at) >= FAMILIAR_ENOUGH && isSpellable(this.spellings[at]!))
      .sort((a, b) => familiarityOf(b) - familiarityOf(a));
    const spellerOf = (count: number) =>
      new Speller(
        Array.from(mostFamiliarFirst.slice(0, count).sort(), (at) => this.spellings[at]!),
      );
    this.speller = spellerOf(SPELLER_WORDS.familiar);
    this.commonSpeller = spellerOf(SPELLER_WORDS.common);
  }

  termFor(word: string): number | undefined {
    return this.terms.get(word) ?? this.terms.get(singular(word));
  }

  spellingOf(term: number): string {
    return this.spellings[term]!;
  }

  familiarityOf(word: string): number {
    const term = this.termFor(word);
    return term === undefined ? 0 : this.index.familiarity[term]!;
  }

  private isEveryday(term: number | undefined): boolean {
    return term !== undefined && this.index.everyday[term] === 1;
  }

  isBeyondDoubt(word: string): boolean {
    const needed = this.isEveryday(this.termFor(word)) ? BEYOND_DOUBT.everyday : BEYOND_DOUBT.other;
    return this.familiarityOf(word) >= needed || SYNONYMS.has(singular(word));
  }

  startingWith(start: string): TermRange {
    return rangeIn(this.spellings, start);
  }

  /** The most familiar words that `start` could go on to be. A number is whole as typed. */
  completions(start: string): Meaning[] {
    if (/^\d/.test(start)) return [];
    const { singulars, familiarity } = this.index;
    const [from, to] = this.startingWith(start);
    const itself = this.termFor(start);
    const best: number[] = [];
    let least = 0;
    for (let spelling = from; spelling < to; spelling++) {
      const term = singulars[spelling]!;
      if (familiarity[term]! <= least || term === itself || best.includes(term)) continue;
      let place = best.length;
      for (; place > 0 && familiarity[best[place - 1]!]! < familiarity[term]!; place--) {
        best[place] = best[place - 1]!;
      }
      best[place] = term;
      if (best.length > MOST_COMPLETIONS) least = familiarity[best.pop()!]!;
    }
    if (best.length === 0) return [];

    const likeliest = familiarity[best[0]!]!;
    const isAWord = start.length > 2 && this.isEveryday(itself);
    const cost =
      costOfCompleting(this.familiarityOf(start), likeliest) + (isAWord ? COST.wordExtended : 0);
    return best.map((term) => ({ term, cost: cost + costOfRarity(familiarity[term]!, likeliest) }));
  }

  /** More familiar words that `typed` could be a slip for, the likeliest first. */
  corrections(typed: string, unfinished: boolean): Meaning[] {
    if (!isSpellable(typed)) return [];
    const { speller, commonSpeller } = this;
    const [from, to] = rangeIn(speller.words, typed.charAt(0));
    const familiarity = this.familiarityOf(typed);
    const near = speller.near(typed, from, to, unfinished ? 'unfinished' : 'whole');
    near.push(
      ...respellings(typed).filter(({ word }) => this.familiarityOf(word) >= FAMILIAR_ENOUGH),
    );
    // People seldom get the first letter wrong, so other common words are a last resort.
    const isExplained = near.some(({ word, edits }) => edits <= 1 && this.isBeyondDoubt(word));
    if (!isExplained && familiarity < FAMILIAR_ENOUGH && typed.length > 3) {
      near.push(...commonSpeller.near(typed, 0, commonSpeller.words.length, 'one slip'));
    }

    const meanings = near.flatMap(({ word, edits }) => {
      const meant = this.familiarityOf(word);
      const cost =
        costOfEdits(edits, meant) +
        costOfDoubting(familiarity, meant) +
        (familiarity >= IN_USE ? costOfReshaping(edits, typed.length) : 0);
      return meant > familiarity ? { term: this.termFor(word)!, cost } : [];
    });
    const best: Meaning[] = [];
    for (const meaning of meanings.sort((a, b) => a.cost - b.cost)) {
      // A word and its plural are one term, and take one place.
      const isNew = best.every(({ term }) => term !== meaning.term);
      if (isNew && best.length < MOST_CORRECTIONS) best.push(meaning);
    }
    // The likeliest word should lead even if a less likely one has better-known foods.
    return best.map(({ term, cost }) => ({
      term,
      cost: cost + RUNNER_UP * (cost - best[0]!.cost),
    }));
  }
}
