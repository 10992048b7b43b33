import { NO_MORE, PostingCursor } from './postingCursor';
import type { Reading, QueryWord } from './readings';
import type { Scorer } from './scorer';
import { firstProductIn, type SearchIndex } from './searchIndex';

/** Bounds the work of one query, whatever it asks and however large the catalogue. */
const STEPS_PER_QUERY = 24_000;
const STEPS_PER_WALK = 10_000;
const STEPS_PER_SCORE = 5;
/** With no more foods than this to look at, an unfinished word may have any ending. */
const FEW_FOODS = 300;
/** The most words that a `Scorer` can tell apart. */
const MOST_QUERY_WORDS = 16;

/** Finds the foods for one query, keeping each food's best score over its readings. */
export class Matcher {
  readonly scores = new Map<number, number>();
  /** The terms that the query was taken to ask for. */
  readonly asked = new Set<number>();
  bestScore = -Infinity;
  private steps = STEPS_PER_QUERY;

  /** Foods come best first, so a reading stops at `depth` generic foods and as many products. */
  constructor(
    private readonly index: SearchIndex,
    private readonly scorer: Scorer,
    private readonly depth: number,
  ) {}

  match(readings: Reading[], { productsOnly = false } = {}): void {
    for (const reading of readings) {
      const { queryWords } = reading;
      if (queryWords.length === 0 || queryWords.length > MOST_QUERY_WORDS) continue;
      if (queryWords.some(({ meanings }) => meanings.length === 0)) continue;
      const cursors = this.cursorsFor(queryWords);
      const firstProduct = firstProductIn(this.index);
      for (const { meanings } of queryWords) for (const { term } of meanings) this.asked.add(term);
      this.scorer.read(reading);
      if (!productsOnly) this.walk(cursors, 0, firstProduct);
      this.walk(cursors, firstProduct, NO_MORE);
    }
  }

  /** Scores the foods that every cursor has, each cursor leaping to where the last one landed. */
  private walk(cursors: PostingCursor[], from: number, to: number): void {
    const stopAt = Math.max(0, this.steps - STEPS_PER_WALK);
    let matches = 0;
    let food = from;
    let at = 0;
    while (matches < this.depth && this.steps > stopAt) {
      const cursor = cursors[at]!;
      const next = cursor.seek(food);
      if (next >= to) return;
      this.steps -= cursor.lists;
      at = next === food || at === 0 ? at + 1 : 0;
      food = next;
      if (at < cursors.length) continue;

      this.steps -= STEPS_PER_SCORE;
      const score = this.scorer.score(food);
      if (score > -Infinity) {
        matches++;
        this.bestScore = Math.max(this.bestScore, score);
        if (score > (this.scores.get(food) ?? -Infinity)) this.scores.set(food, score);
      }
      food++;
      at = 0;
    }
  }

  /** Rarest first. An unfinished word gets none where scoring alone can check it quickly. */
  private cursorsFor(queryWords: QueryWord[]): PostingCursor[] {
    const cursors = queryWords.map(({ meanings }) => new PostingCursor(this.index, meanings));
    const endings = queryWords.at(-1)?.endings;
    const finished = cursors.slice(0, -1);
    const skipLast = endings && finished.some(({ size }) => endings.areMany || size <= FEW_FOODS);
    return (skipLast ? finished : cursors).sort((a, b) => a.size - b.size);
  }
}
