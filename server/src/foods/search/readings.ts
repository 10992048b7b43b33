import { singular } from '@tracker/core/food/words';
import type { Lexicon, Meaning, TermRange } from './lexicon';
import { SYNONYMS } from './synonyms';
import { COST, costOfDoubting } from './weights';
import { FILLER_WORDS, SMALL_WORDS } from './wordLists';

const MOST_REWORDINGS = 4;
const SHORTEST_PART = 2;

/** One word of a query. A food must have one of its meanings. */
export interface Slot {
  meanings: Meaning[];
  /** For an unfinished word: all the terms that start with it, where `meanings` has the best. */
  completions?: { range: TermRange; cost: number; isBroad: boolean };
}

/** One way to understand a query. */
export interface Reading {
  slots: Slot[];
  cost: number;
}

interface Wording {
  words: string[];
  cost: number;
}

const isSmall = (word: string) => SMALL_WORDS.has(singular(word));

/** The ways to understand one query, from what was typed to ever looser guesses. */
export class Readings {
  private readonly corrected = new Map<string, Meaning[]>();

  constructor(
    private readonly lexicon: Lexicon,
    private readonly words: string[],
  ) {}

  /** As typed, unfinished, by other names, spaced otherwise, and with odd words corrected. */
  likely(): Reading[] {
    const { words, lexicon } = this;
    const fillerless = words.filter((word) => !FILLER_WORDS.has(singular(word)));
    const wordings: Wording[] = [
      { words, cost: 0 },
      ...[...this.synonymous(words), ...this.respaced()].slice(0, MOST_REWORDINGS),
      ...(fillerless.length < words.length
        ? [{ words: fillerless, cost: COST.fillerLeftOut }]
        : []),
    ];
    const last = words.at(-1);
    const isOdd = (word: string) => !isSmall(word) && !lexicon.isEveryday(word);
    return [
      ...wordings.map((wording) => this.exact(wording)),
      ...wordings
        .filter((wording) => wording.words.length > 0 && last?.endsWith(wording.words.at(-1)!))
        .map((wording) => this.unfinished(wording)),
      ...(words.some(isOdd) ? [this.doubting(words, isOdd), ...this.misspeltSynonyms(isOdd)] : []),
    ];
  }

  /** With any word misspelt or cut short, as in "flower tortilla". */
  loose(): Reading[] {
    return [this.doubting(this.words, () => true)];
  }

  /** With words left out: first those that no food has, then any one, then more from the end. */
  *partial(): Generator<Reading[]> {
    const all = this.doubting(this.words, (word) => !this.lexicon.isEveryday(word)).slots;
    const slots = all.filter(({ meanings }) => meanings.length > 0);
    if (slots.length < all.length) yield [{ slots, cost: 0 }];
    if (slots.length <= 5) {
      // Of equal matches, those that keep the end win: an English name ends in what the food is.
      yield slots.map((_, out) => ({ slots: slots.toSpliced(out, 1), cost: out * COST.wordOrder }));
    }
    for (let kept = Math.min(slots.length - 2, 4); kept > 0; kept--) {
      yield [{ slots: slots.slice(0, kept), cost: 0 }];
    }
  }

  private asTyped(word: string): Slot {
    const term = this.lexicon.termFor(singular(word));
    return { meanings: term === undefined ? [] : [{ term, cost: 0 }] };
  }

  private slotsFor(words: string[]): Slot[] {
    return words.filter((word) => !isSmall(word)).map((word) => this.asTyped(word));
  }

  private exact({ words, cost }: Wording): Reading {
    const endsSmall = isSmall(words.at(-1) ?? '');
    return { slots: this.slotsFor(words), cost: cost + (endsSmall ? COST.smallWordLeftOut : 0) };
  }

  private unfinished({ words, cost }: Wording): Reading {
    const start = words.at(-1) ?? '';
    // A number is whole as typed: 1 is not the start of 100.
    const meanings = /^\d/.test(start) ? [] : this.lexicon.completions(start);
    const completions = {
      range: this.lexicon.startingWith(start),
      cost: meanings.at(-1)?.cost ?? 0,
      isBroad: start.length < 3,
    };
    return { slots: [...this.slotsFor(words.slice(0, -1)), { meanings, completions }], cost };
  }

  private correctionsOf(word: string): Meaning[] {
    const known = this.corrected.get(word);
    const corrections = known ?? this.lexicon.corrections(word, word === this.words.at(-1));
    this.corrected.set(word, corrections);
    return corrections;
  }

  private doubting(words: string[], doubts: (word: string) => boolean): Reading {
    const asked = words.filter((word) => !isSmall(word));
    const slots = asked.map((word, at): Slot => {
      const isLast = at === asked.length - 1;
      if (!doubts(word) && !isLast) return this.asTyped(word);
      const corrections = doubts(word) ? this.correctionsOf(word) : [];
      // Alone, a word as typed or completed has had a reading of its own.
      if (asked.length === 1) return { meanings: corrections };
      const completions = /^\d/.test(word) ? [] : this.lexicon.completions(word).slice(0, 4);
      return { meanings: [...this.asTyped(word).meanings, ...corrections, ...completions] };
    });
    return { slots, cost: 0 };
  }

  private synonymous(words: string[], cost = COST.synonym): Wording[] {
    const singulars = words.map(singular);
    return singulars.flatMap((word, at) =>
      (SYNONYMS.get(word) ?? [])
        .filter(({ typed }) => typed.every((part, offset) => singulars[at + offset] === part))
        .map(({ typed, meant }) => ({
          words: [...new Set(words.toSpliced(at, typed.length, ...meant))],
          cost,
        })),
    );
  }

  /** "aubergene" is aubergine, and so eggplant. */
  private misspeltSynonyms(isOdd: (word: string) => boolean): Reading[] {
    const at = this.words.findIndex(isOdd);
    const word = this.words[at] ?? '';
    const [completion] = at === this.words.length - 1 ? this.lexicon.completions(word) : [];
    return [this.correctionsOf(word)[0], completion].flatMap((guess) => {
      const meant = guess ? this.lexicon.spellingOf(guess.term) : '';
      if (!guess || !SYNONYMS.has(meant)) return [];
      return this.synonymous(this.words.with(at, meant), guess.cost + COST.synonym)
        .slice(0, 1)
        .map((wording) => this.exact(wording));
    });
  }

  /** "water melon" joined, and "icecream" split. */
  private respaced(): Wording[] {
    const { words, lexicon } = this;
    return words.flatMap((word, at) => {
      const wordings: Wording[] = [];
      const joined = word + (words[at + 1] ?? '');
      if (joined !== word && lexicon.familiarityOf(joined) >= 3) {
        wordings.push({ words: words.toSpliced(at, 2, joined), cost: COST.respaced });
      }
      const split = this.bestSplit(word, at === words.length - 1);
      if (split) wordings.push({ words: words.toSpliced(at, 1, ...split.words), cost: split.cost });
      return wordings;
    });
  }

  private bestSplit(word: string, mayBeUnfinished: boolean): Wording | undefined {
    const { lexicon } = this;
    const typed = lexicon.familiarityOf(word);
    let best: Wording | undefined;
    let bestFamiliarity = Math.max(typed, 20);
    for (let cut = SHORTEST_PART + 1; cut <= word.length - SHORTEST_PART; cut++) {
      const [first, second] = [word.slice(0, cut), word.slice(cut)];
      const ofFirst = lexicon.familiarityOf(first);
      if (ofFirst <= bestFamiliarity) continue;
      const isStart = mayBeUnfinished && typed === 0 && cut > 3 && lexicon.isEveryday(first);
      const ofSecond = second.length > SHORTEST_PART ? lexicon.familiarityOf(second) : 0;
      const familiarity = Math.min(ofFirst, Math.max(ofSecond, isStart ? 21 : 0));
      if (familiarity <= bestFamiliarity) continue;
      bestFamiliarity = familiarity;
      best = {
        words: [first, second],
        cost: COST.respaced + costOfDoubting(typed, familiarity) / 2,
      };
    }
    return best;
  }
}
