import { SYNONYMS } from '@tracker/core/food/reader/synonyms';
import { SMALL_WORDS } from '@tracker/core/food/reader/wordLists';
import { singular } from '@tracker/core/food/words';
import type { Lexicon, Meaning, TermRange } from './lexicon';
import {
  respacings,
  synonymsOf,
  withoutFillers,
  withParticiples,
  type Wording,
} from './rewordings';
import { COST } from './weights';

const MOST_REWORDINGS = 4;
/** Bounds the work on a query that is nothing but odd words. */
const MOST_CORRECTED_WORDS = 4;
const COMPLETIONS_BESIDE_CORRECTIONS = 3;
const MOST_WORDS_TO_LEAVE_ANY_OUT = 5;

/** One word of a query. A food must have one of its meanings. */
export interface QueryWord {
  meanings: Meaning[];
  /** For an unfinished word: all the terms that start with it, where `meanings` has the best. */
  endings?: { range: TermRange; cost: number; areMany: boolean };
}

/** One way to understand a query. */
export interface Reading {
  queryWords: QueryWord[];
  cost: number;
}

const isSmall = (word: string) => SMALL_WORDS.has(word);

/** The ways to understand one query, from what was typed to ever looser guesses. */
export class Readings {
  private readonly corrected = new Map<string, Meaning[]>();
  private readonly completed = new Map<string, Meaning[]>();
  private readonly last: string;

  constructor(
    private readonly lexicon: Lexicon,
    private readonly words: string[],
  ) {
    this.last = words.at(-1) ?? '';
  }

  /** As typed, unfinished, by other names, spaced otherwise, and with odd words corrected. */
  likely(): Reading[] {
    const { words, last } = this;
    const rewordings = [
      ...synonymsOf(words, COST.synonym),
      ...respacings(words, this.lexicon),
      ...withParticiples(words, this.lexicon),
    ];
    const wordings = [
      { words, cost: 0 },
      ...rewordings.slice(0, MOST_REWORDINGS),
      ...withoutFillers(words),
    ];
    const readings = wordings.map((wording) => this.exact(wording));
    for (const wording of wordings) {
      const end = wording.words.at(-1) ?? '';
      if (last.endsWith(end) || end.endsWith(last)) readings.push(this.unfinished(wording));
    }
    const odd = words.filter((word) => this.isOdd(word));
    if (odd.length > 0) readings.push(this.respelling(odd));
    return [...readings, ...this.guessedSynonyms(odd[0] ?? last)];
  }

  /** With the last word misspelt, although it could also be the start of a common word. */
  lastRespelt(): Reading[] {
    const { last } = this;
    if (this.corrected.has(last) || isSmall(last) || this.lexicon.isBeyondDoubt(last)) return [];
    return [this.respelling(this.words.filter((word) => word === last || this.isOdd(word)))];
  }

  /** With any word misspelt or cut short, as in "flower tortilla". */
  loose(): Reading[] {
    return [this.respelling(this.words)];
  }

  /** With words left out: first those that no food has, then any one, then more from the end. */
  *partial(): Generator<Reading[]> {
    const asked = this.words.filter((word) => !isSmall(word));
    // Guessing at some words and leaving out the others would find something for any nonsense.
    if (asked.every((word) => this.isOdd(word) && this.lexicon.familiarityOf(word) < 1)) return;
    const all = asked.map((word) =>
      this.isOdd(word) ? this.withCorrections(word) : this.asTyped(word),
    );
    const queryWords = all.filter(({ meanings }) => meanings.length > 0);
    if (queryWords.length < all.length) yield [{ queryWords, cost: 0 }];
    if (queryWords.length <= MOST_WORDS_TO_LEAVE_ANY_OUT) {
      // Of equal matches, those that keep the end win: an English name ends in what the food is.
      yield queryWords.map((_, out) => ({
        queryWords: queryWords.toSpliced(out, 1),
        cost: out * COST.wordOrder,
      }));
    }
    for (let kept = Math.min(queryWords.length - 2, 3); kept > 0; kept--) {
      yield [{ queryWords: queryWords.slice(0, kept), cost: 0 }];
    }
  }

  private isOdd(word: string): boolean {
    const { lexicon } = this;
    if (isSmall(word) || lexicon.isBeyondDoubt(word)) return false;
    const [likeliest] = word === this.last ? this.completionsOf(word) : [];
    return !likeliest || !lexicon.isBeyondDoubt(lexicon.spellingOf(likeliest.term));
  }

  private completionsOf(word: string): Meaning[] {
    const completions = this.completed.get(word) ?? this.lexicon.completions(word);
    this.completed.set(word, completions);
    return completions;
  }

  private correctionsOf(word: string): Meaning[] {
    if (!this.corrected.has(word) && this.corrected.size < MOST_CORRECTED_WORDS) {
      this.corrected.set(word, this.lexicon.corrections(word, word === this.last));
    }
    return this.corrected.get(word) ?? [];
  }

  private asTyped(word: string): QueryWord {
    const term = this.lexicon.termFor(word);
    return { meanings: term === undefined ? [] : [{ term, cost: 0 }] };
  }

  private allAsTyped(words: string[]): QueryWord[] {
    return words.filter((word) => !isSmall(word)).map((word) => this.asTyped(word));
  }

  private exact({ words, cost }: Wording): Reading {
    const endsSmall = isSmall(words.at(-1) ?? '');
    return {
      queryWords: this.allAsTyped(words),
      cost: cost + (endsSmall ? COST.smallWordLeftOut : 0),
    };
  }

  private unfinished({ words, cost }: Wording): Reading {
    const start = words.at(-1) ?? '';
    const meanings = this.completionsOf(start);
    const endings = {
      range: this.lexicon.startingWith(start),
      cost: meanings.at(-1)?.cost ?? 0,
      areMany: start.length < 3,
    };
    return { queryWords: [...this.allAsTyped(words.slice(0, -1)), { meanings, endings }], cost };
  }

  private withCorrections(word: string, corrections = this.correctionsOf(word)): QueryWord {
    const completions = this.completionsOf(word).slice(0, COMPLETIONS_BESIDE_CORRECTIONS);
    return { meanings: [...this.asTyped(word).meanings, ...corrections, ...completions] };
  }

  private respelling(odd: string[]): Reading {
    const asked = this.words.filter((word) => !isSmall(word));
    const queryWords = asked.map((word): QueryWord => {
      // Alone, a word as typed or completed has had a reading of its own.
      if (asked.length === 1) return { meanings: this.correctionsOf(word) };
      if (odd.includes(word)) return this.withCorrections(word);
      return word === this.last ? this.withCorrections(word, []) : this.asTyped(word);
    });
    return { queryWords, cost: 0 };
  }

  /** "aubergene" and "auberg" are aubergine, and so eggplant. */
  private guessedSynonyms(word: string): Reading[] {
    const corrections = this.corrected.get(word) ?? [];
    const [completion] = word.length > 3 ? this.completionsOf(word) : [];
    return [...corrections, completion].flatMap((guess) => {
      const meant = guess ? this.lexicon.spellingOf(guess.term) : '';
      if (!guess || meant === singular(word) || !SYNONYMS.has(meant)) return [];
      const words = this.words.map((other) => (other === word ? meant : other));
      const [wording] = synonymsOf(words, guess.cost + COST.synonym);
      return wording ? this.exact(wording) : [];
    });
  }
}
