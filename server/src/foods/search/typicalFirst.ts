import { ROLE } from '@tracker/core/food/reader/nameRoles';
import { median } from './median';
import { firstProductIn, roleOf, termOf, type SearchIndex } from './searchIndex';
import { COST, COST_UNASKED, costOfOddCalories, UNWEIGHED } from './weights';

/** How many of the best products show what is typical. */
const SAMPLE_SIZE = 30;
/** A product this far behind the best one matches too poorly to have a say. */
const SAMPLE_MARGIN = 1.6;
const SMALLEST_SAMPLE = 6;
/** A word that this share of them have goes without saying: the "chips" of Doritos. */
const IMPLIED_SHARE = 0.3;

export interface Hit {
  food: number;
  score: number;
  /** How far it is, in score, from the usual answer. */
  oddness?: number;
}

/** Whoever names a product most likely means the usual one, not its powder, a spin-off or a slip. */
export function typicalFirst(hits: Hit[], index: SearchIndex, asked: Set<number>): Hit[] {
  const { productKcals, words, wordStarts } = index;
  const firstProduct = firstProductIn(index);
  const products = hits.filter(({ food }) => food >= firstProduct);
  const weakest = (products[0]?.score ?? 0) - SAMPLE_MARGIN;
  const sample = products.slice(0, SAMPLE_SIZE).filter(({ score }) => score >= weakest);
  const kcals = sample.map(({ food }) => productKcals[food - firstProduct]!);
  const typicalKcal = median(kcals.filter((kcal) => kcal !== UNWEIGHED));

  const uses = new Map<number, number>();
  for (const { food } of sample.length < SMALLEST_SAMPLE ? [] : sample) {
    for (let at = wordStarts[food]!; at < wordStarts[food + 1]!; at++) {
      const term = termOf(words[at]!);
      uses.set(term, (uses.get(term) ?? 0) + 1);
    }
  }

  for (const hit of products) {
    const { score } = hit;
    hit.score -= costOfOddCalories(productKcals[hit.food - firstProduct]!, typicalKcal);
    for (let at = wordStarts[hit.food]!; at < wordStarts[hit.food + 1]!; at++) {
      const term = termOf(words[at]!);
      if (roleOf(words[at]!) === ROLE.plain && !asked.has(term)) hit.score -= COST.flourish;
      const share = (uses.get(term) ?? 0) / sample.length;
      if (share === 0 || asked.has(term) || roleOf(words[at]!) !== ROLE.product) continue;
      hit.score += 0.9 * Math.min(1, (share / IMPLIED_SHARE) ** 2) * COST_UNASKED[ROLE.product]!;
    }
    hit.oddness = score - hit.score;
  }
  return hits.sort((a, b) => b.score - a.score);
}
