import { SEARCH_PAGE_SIZE } from '@tracker/core/food/food';
import { foldedWords } from '@tracker/core/food/words';
import { BestFew } from '../bestFew';
import { Lexicon } from './lexicon';
import { Matcher } from './matcher';
import { Readings, type Reading } from './readings';
import { Scorer } from './scorer';
import type { SearchIndex } from './searchIndex';
import { typicalFirst, type Hit } from './typicalFirst';

const MOST_WORDS = 12;
const MOST_RESULTS = 200;
/** Every keystroke asks for the first page, so that looks no deeper than it needs to. */
const FIRST_PAGE_DEPTH = 36;
/** With fewer results than this, a word that looks right may still be a slip. */
const FEW_RESULTS = 3;
const POOR_SCORE = -1;

function bestOf(scores: Map<number, number>, count: number): Hit[] {
  const best = new BestFew(count);
  scores.forEach((score, food) => best.offer(food, score));
  return best.hits;
}

export class FoodSearch {
  readonly lexicon: Lexicon;
  private readonly scorer: Scorer;

  constructor(readonly index: SearchIndex) {
    this.lexicon = new Lexicon(index);
    this.scorer = new Scorer(index);
  }

  /** One page of the catalogue rows that answer `query`, best first. */
  find(query: string, page: number): { rows: number[]; more: boolean } {
    const words = [...new Set(foldedWords(query))].slice(0, MOST_WORDS);
    if (words.length === 0) return { rows: [], more: false };

    const readings = new Readings(this.lexicon, words);
    let foods = this.ranked(readings, FIRST_PAGE_DEPTH);
    if (page > 1) {
      // The first page stays as it was shown, so that no food comes twice or is skipped.
      const firstPage = foods.slice(0, SEARCH_PAGE_SIZE);
      foods = [...new Set([...firstPage, ...this.ranked(readings, MOST_RESULTS)])];
    }
    const end = page * SEARCH_PAGE_SIZE;
    return {
      rows: foods.slice(end - SEARCH_PAGE_SIZE, end).map((food) => this.index.rows[food]!),
      more: Math.min(foods.length, MOST_RESULTS) > end,
    };
  }

  /** The products and menu items that answer any of `readings`, best first. */
  products(readings: Reading[]): Hit[] {
    const matcher = new Matcher(this.index, this.scorer, FIRST_PAGE_DEPTH);
    matcher.match(readings, { productsOnly: true });
    return typicalFirst(bestOf(matcher.scores, FIRST_PAGE_DEPTH), this.index, matcher.asked);
  }

  private ranked(readings: Readings, depth: number): number[] {
    const matcher = new Matcher(this.index, this.scorer, depth);
    const { scores } = matcher;
    matcher.match(readings.likely());
    if (scores.size < FEW_RESULTS) matcher.match(readings.loose());
    else if (matcher.bestScore < POOR_SCORE) matcher.match(readings.lastRespelt());
    for (const partial of scores.size === 0 ? readings.partial() : []) {
      matcher.match(partial);
      if (scores.size > 0) break;
    }
    return typicalFirst(bestOf(scores, depth), this.index, matcher.asked).map(({ food }) => food);
  }
}
