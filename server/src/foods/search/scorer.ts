import type { Reading } from './readings';
import { roleOf, termOf, type SearchIndex } from './searchIndex';
import { COST, COST_ASKED, COST_UNASKED, ROLE } from './weights';

/** Scores foods against one reading at a time, by how little of a name is left unasked for. */
export class Scorer {
  /** By term: a bit for each slot that it can fill, and what that costs. */
  private readonly slotsOf: Uint16Array;
  private readonly costOf: Float32Array;
  private marked: number[] = [];
  private everySlot = 0;
  private lastSlot = 0;
  private readingCost = 0;
  private endingsFrom = 0;
  private endingsTo = 0;
  private endingCost = 0;

  constructor(private readonly index: SearchIndex) {
    this.slotsOf = new Uint16Array(index.singulars.length);
    this.costOf = new Float32Array(index.singulars.length);
  }

  read({ slots, cost }: Reading): void {
    const { slotsOf, costOf } = this;
    for (const term of this.marked) slotsOf[term] = 0;
    this.marked = [];
    slots.forEach(({ meanings }, slot) => {
      for (const { term, cost } of meanings) {
        costOf[term] = slotsOf[term] === 0 ? cost : Math.min(cost, costOf[term]!);
        slotsOf[term]! |= 1 << slot;
        this.marked.push(term);
      }
    });
    const endings = slots.at(-1)?.endings;
    this.endingsFrom = endings?.range[0] ?? 0;
    this.endingsTo = endings?.range[1] ?? 0;
    this.endingCost = endings?.cost ?? 0;
    this.lastSlot = 1 << (slots.length - 1);
    this.everySlot = this.lastSlot * 2 - 1;
    this.readingCost = cost;
  }

  /** -Infinity if the food lacks a word. */
  score(food: number): number {
    const { words, wordStarts, standings, everyday } = this.index;
    let score = standings[food]! - this.readingCost;
    let open = this.everySlot;
    let latest = 0;
    let inName = false;
    for (let at = wordStarts[food]!, end = wordStarts[food + 1]!; at < end; at++) {
      const term = termOf(words[at]!);
      const role = roleOf(words[at]!);
      const meant = this.slotsOf[term]!;
      const isEnding = meant === 0 && term >= this.endingsFrom && term < this.endingsTo;
      const fits = (isEnding ? this.lastSlot : meant) & open;
      if (fits === 0) {
        score -= COST_UNASKED[role]!;
        continue;
      }
      const slot = fits & -fits;
      open ^= slot;
      score -= (isEnding ? this.endingCost : this.costOf[term]!) + COST_ASKED[role]!;
      if (role === ROLE.maker && everyday[term] === 1) score -= COST.foodWordInBrand;
      if (slot < latest && role < ROLE.brand) score -= COST.wordOrder;
      latest = slot;
      inName ||= role < ROLE.maker;
    }
    if (open !== 0) return -Infinity;
    return inName ? score : score - COST.nothingInName;
  }
}
