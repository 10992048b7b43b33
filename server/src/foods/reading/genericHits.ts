import { ROLE } from '@tracker/core/food/reader/nameRoles';
import type { Line, Sense } from '@tracker/core/food/reader/senses';
import { BestFew } from '../bestFew';
import type { Lexicon } from '../search/lexicon';
import { firstProductIn, roleOf, termOf, type SearchIndex } from '../search/searchIndex';
import type { Hit } from '../search/typicalFirst';
import { COST_ASKED, COST_UNASKED } from '../search/weights';

/** The cost of a typed word that lies inside a name, and that the food lacks. */
const COST_SKIPPED = { food: 3, rare: 2.5, describing: 1.5, filler: 0.3, ordinary: 0.2 };
/** In a recipe, where the raw food is meant though its name is far longer. */
const BONUS_UNCOOKED = 1.5;
const MOST_SKIPPED = 4.6;
const MOST_HITS = 14;
/** Even a specialist's food is worth trying if its name fits closely. */
const LOWEST_STANDING = -0.7;

/** The generic foods for the tokens up to `last`, best first. */
export interface GenericHits {
  last: number;
  hits: Hit[];
  /** One of them has every word in its own name. */
  isExplained: boolean;
}

/**
 * Generic foods are few, so each one that has a name's first word is tried against every place
 * where the name may end. Unlike a product, it may lack some of the words between.
 */
export class GenericFinder {
  /** By term: its role in the food being tried, plus one. */
  private readonly roles: Uint8Array;
  /** By food: its score with none of its words asked for. */
  private readonly merits: Float32Array;
  private readonly isListed: Uint8Array;

  constructor(
    private readonly index: SearchIndex,
    private readonly lexicon: Lexicon,
  ) {
    const { words, wordStarts, standings, singulars } = index;
    this.roles = new Uint8Array(singulars.length);
    this.isListed = new Uint8Array(firstProductIn(index));
    this.merits = standings
      .slice(0, firstProductIn(index))
      .map((standing, food) =>
        words
          .subarray(wordStarts[food], wordStarts[food + 1])
          .reduce(
            (merit, word) => merit - COST_UNASKED[roleOf(word)]!,
            Math.max(standing, LOWEST_STANDING),
          ),
      );
  }

  find(line: Line, first: number, ends: number[]): GenericHits[] {
    const { roles, index } = this;
    const places = line.senses.slice(first, ends.at(-1)! + 1).map((senses, offset) => {
      const kind = line.kinds[first + offset];
      const last = first + offset;
      return {
        senses: senses.flatMap((sense) => this.inTerms(sense, first)),
        skipCost: kind ? COST_SKIPPED[kind] : 0,
        found: ends.includes(last)
          ? { last, best: new BestFew(MOST_HITS), isExplained: false }
          : undefined,
      };
    });

    const uncooked = (line.recipe && this.lexicon.termFor('uncooked')) || -1;
    for (const food of this.foodsWith(places[0]!.senses.map(({ terms }) => terms[0]!))) {
      const from = index.wordStarts[food]!;
      const to = index.wordStarts[food + 1]!;
      for (let at = from; at < to; at++)
        roles[termOf(index.words[at]!)] = roleOf(index.words[at]!) + 1;

      let score = this.merits[food]! + (uncooked >= 0 && roles[uncooked] ? BONUS_UNCOOKED : 0);
      let skipped = 0;
      let isExplained = true;
      for (let at = 0; at < places.length && skipped <= MOST_SKIPPED; at++) {
        const { senses, skipCost } = places[at]!;
        let best: (typeof senses)[number] | undefined;
        let bestGain = -Infinity;
        for (const sense of senses) {
          let gain = sense.end - at - sense.cost;
          for (const term of sense.terms) {
            const role = roles[term]! - 1;
            gain += role < 0 ? -Infinity : COST_UNASKED[role]! - COST_ASKED[role]!;
          }
          if (gain > bestGain) best = sense;
          bestGain = Math.max(gain, bestGain);
        }
        if (!best) {
          skipped += at === 0 ? Infinity : skipCost;
          continue;
        }
        score += bestGain - (best.end - at);
        for (const term of best.terms) {
          isExplained &&= best.cost < 0.5 && roles[term]! <= ROLE.otherName;
          // A list uses a word once, though a synonym may bring in the next one early.
          if (best.terms.length === 1 && !line.isProse) roles[term] = 0;
        }
        const { found } = places[(at = best.end)] ?? {};
        if (!found) continue;
        found.best.offer(food, score - skipped);
        found.isExplained ||= isExplained && skipped === 0;
      }
      for (let at = from; at < to; at++) roles[termOf(index.words[at]!)] = 0;
    }
    return places
      .flatMap((place) => place.found ?? [])
      .map(({ last, isExplained, best: { hits } }) => ({
        last,
        isExplained,
        hits: hits.map(({ food, score }) => ({ food, score, oddness: hits[0]!.score - score })),
      }));
  }

  private inTerms({ meant, places, cost }: Sense, first: number) {
    const terms = meant.map((word) => this.lexicon.termFor(word) ?? -1);
    return terms.includes(-1) ? [] : { terms, cost, end: places.at(-1)! - first };
  }

  anyHas(one: number, other: number): boolean {
    const { words, wordStarts } = this.index;
    return this.foodsWith([one]).some((food) =>
      words.subarray(wordStarts[food], wordStarts[food + 1]).some((word) => termOf(word) === other),
    );
  }

  private foodsWith(terms: number[]): number[] {
    const { postings, postingStarts } = this.index;
    const foods: number[] = [];
    for (const term of terms) {
      const end = postingStarts[term + 1]!;
      for (let at = postingStarts[term]!; at < end && postings[at]! < this.merits.length; at++) {
        if (this.isListed[postings[at]!]!++ === 0) foods.push(postings[at]!);
      }
    }
    for (const food of foods) this.isListed[food] = 0;
    return foods;
  }
}
