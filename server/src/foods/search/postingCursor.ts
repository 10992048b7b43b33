import type { Meaning } from './lexicon';
import type { SearchIndex } from './searchIndex';

export const NO_MORE = 2 ** 30 - 1;

/** Walks, in ascending order, the foods that have any of some terms. */
export class PostingCursor {
  readonly size: number = 0;
  private readonly postings: Uint32Array;
  private readonly places: number[] = [];
  private readonly ends: number[] = [];

  constructor({ postings, postingStarts }: SearchIndex, meanings: Meaning[]) {
    this.postings = postings;
    for (const { term } of meanings) {
      this.places.push(postingStarts[term]!);
      this.ends.push(postingStarts[term + 1]!);
      this.size += postingStarts[term + 1]! - postingStarts[term]!;
    }
  }

  /** The first food that is not before `food`. */
  seek(food: number): number {
    const { postings, places, ends } = this;
    let nearest = NO_MORE;
    for (let list = 0; list < places.length; list++) {
      const end = ends[list]!;
      let low = places[list]!;
      if (low < end && postings[low]! < food) {
        // Gallops ahead, then halves back: quick both for short hops and for long leaps.
        let stride = 1;
        while (low + stride < end && postings[low + stride]! < food) {
          low += stride;
          stride *= 2;
        }
        let high = Math.min(low + stride, end);
        for (low++; low < high;) {
          const middle = (low + high) >>> 1;
          if (postings[middle]! < food) low = middle + 1;
          else high = middle;
        }
        places[list] = low;
      }
      if (low < end && postings[low]! < nearest) nearest = postings[low]!;
    }
    return nearest;
  }

  /** The work of one `seek`. */
  get lists(): number {
    return this.places.length;
  }
}
