import { foldedWords } from '@tracker/core/food/words';
import { Lexicon } from './lexicon';
import { Matcher } from './matcher';
import { median } from './median';
import { Readings, type Reading } from './readings';
import { GENERIC, type SearchIndex } from './searchIndex';
import { costOfOddCalories } from './weights';

const MOST_WORDS = 12;
const MOST_RESULTS = 200;
/** With fewer results than this, a word that looks right may still be a slip. */
const FEW_RESULTS = 5;
/** How many of the best products say what calories are typical. */
const WITNESSES = 25;

interface Hit {
  food: number;
  score: number;
}

const bestFirst = (a: Hit, b: Hit) => b.score - a.score || a.food - b.food;

export class FoodSearch {
  private readonly lexicon: Lexicon;

  constructor(private readonly index: SearchIndex) {
    this.lexicon = new Lexicon(index);
  }

  /** The catalogue rows that answer `query`, best first. */
  find(query: string): number[] {
    const words = [...new Set(foldedWords(query))].slice(0, MOST_WORDS);
    if (words.length === 0) return [];
    const readings = new Readings(this.lexicon, words);
    const matcher = new Matcher(this.index);
    const matchAll = (some: Reading[]) => some.forEach((reading) => matcher.match(reading));

    matchAll(readings.likely());
    if (matcher.scores.size < FEW_RESULTS) matchAll(readings.loose());
    if (matcher.scores.size === 0) {
      for (const some of readings.partial()) {
        matchAll(some);
        if (matcher.scores.size > 0) break;
      }
    }

    const hits: Hit[] = [];
    matcher.scores.forEach((score, food) => hits.push({ food, score }));
    const best = hits.sort(bestFirst).slice(0, MOST_RESULTS);
    return this.typicalFirst(best).map(({ food }) => this.index.rows[food]!);
  }

  /** Whoever asks for a product by name most likely means the usual one, not its powder or a slip. */
  private typicalFirst(hits: Hit[]): Hit[] {
    const kcalOf = ({ food }: Hit) => this.index.productKcals[food]!;
    const products = hits.filter((hit) => kcalOf(hit) !== GENERIC);
    const typical = median(products.slice(0, WITNESSES).map(kcalOf));
    for (const hit of products) hit.score -= costOfOddCalories(kcalOf(hit), typical);
    return hits.sort(bestFirst);
  }
}
