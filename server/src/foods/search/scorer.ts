import { ROLE } from '@tracker/core/food/reader/nameRoles';
import type { Reading } from './readings';
import { roleOf, termOf, type SearchIndex } from './searchIndex';
import { COST, COST_ASKED, COST_UNASKED } from './weights';

/** Scores foods against one reading at a time, by how little of a name is left unasked for. */
export class Scorer {
  /** By term: a bit for each word of the query that it can answer, and what that costs. */
  private readonly bitsOf: Uint16Array;
  private readonly costOf: Float32Array;
  private marked: number[] = [];
  private everyBit = 0;
  private lastBit = 0;
  private readingCost = 0;
  private endingsFrom = 0;
  private endingsTo = 0;
  private endingCost = 0;

  constructor(private readonly index: SearchIndex) {
    this.bitsOf = new Uint16Array(index.singulars.length);
    this.costOf = new Float32Array(index.singulars.length);
  }

  read({ queryWords, cost }: Reading): void {
    const { bitsOf, costOf } = this;
    for (const term of this.marked) bitsOf[term] = 0;
    this.marked = [];
    queryWords.forEach(({ meanings }, place) => {
      for (const { term, cost } of meanings) {
        costOf[term] = bitsOf[term] === 0 ? cost : Math.min(cost, costOf[term]!);
        bitsOf[term]! |= 1 << place;
        this.marked.push(term);
      }
    });
    const endings = queryWords.at(-1)?.endings;
    this.endingsFrom = endings?.range[0] ?? 0;
    this.endingsTo = endings?.range[1] ?? 0;
    this.endingCost = endings?.cost ?? 0;
    this.lastBit = 1 << (queryWords.length - 1);
    this.everyBit = this.lastBit * 2 - 1;
    this.readingCost = cost;
  }

  /** -Infinity if the food lacks a word. */
  score(food: number): number {
    const { words, wordStarts, standings, everyday } = this.index;
    let score = standings[food]! - this.readingCost;
    let open = this.everyBit;
    let latest = 0;
    let inName = false;
    for (let at = wordStarts[food]!, end = wordStarts[food + 1]!; at < end; at++) {
      const term = termOf(words[at]!);
      const role = roleOf(words[at]!);
      const meant = this.bitsOf[term]!;
      const isEnding = meant === 0 && term >= this.endingsFrom && term < this.endingsTo;
      const fits = (isEnding ? this.lastBit : meant) & open;
      if (fits === 0) {
        score -= COST_UNASKED[role]!;
        continue;
      }
      const bit = fits & -fits;
      open ^= bit;
      score -= (isEnding ? this.endingCost : this.costOf[term]!) + COST_ASKED[role]!;
      if (role === ROLE.maker && everyday[term] === 1) score -= COST.foodWordInBrand;
      if (bit < latest && role < ROLE.brand) score -= COST.wordOrder;
      latest = bit;
      inName ||= role < ROLE.maker;
    }
    if (open !== 0) return -Infinity;
    return inName ? score : score - COST.nothingInName;
  }
}
