import { BestFew } from '../bestFew';
import { Column } from '../build/column';
import type { FoodDraft } from '../catalogueFood';
import type { NameParts } from '../clean/nameParts';
import type { Figures } from '../sources/sourceRow';
import { keyOfWord, termsOf, termsOfShortName } from './terms';
import { neighbourhoodOf, traitsApart, traitsOf } from './traits';

/** What a food with measures of its own can lend. */
type Lent = Pick<FoodDraft, 'usual' | 'measures' | 'unit' | 'gramsPerMl' | 'state'>;
export type Lender = Lent & { kcal: number; sodium: number | null; traits: number };

export interface LikeFood {
  lender: Lender;
  /** 1 for the same words and the same figures. */
  likeness: number;
  /** Whether it has the same head noun or make, and close figures. */
  isSameThing: boolean;
}

const MOST_LIKE_FOODS = 9;
const LEAST_LIKENESS = 0.03;
/** Two foods whose traits are further apart than this, squared, are nothing alike. */
const FARTHEST = 8;
const SHARE_OF_FIGURES = 1;
/** In full samples. */
const COMMONEST = 100;
/** As a share of all lenders. */
const RAREST = 1 / 30_000;
/** Traits this far apart halve the likeness. */
const HALF_AS_LIKE = 2;
/** Only nearer than this can one be the same thing as the other. */
const FARTHEST_SAME = 4;

/** Finds the foods that are most like another, in name and in figures. */
export class Lenders {
  private readonly lenders: Lender[] = [];
  /** By term: how many lenders have it, then the number and traits of each in an even sample. */
  private readonly samples = new Map<number, number[]>();
  /** By lender: its place among those that a look-up has found, from 1. Small, to stay in cache. */
  private readonly places = new Column(Int16Array);

  /** A look-up reads up to `sampleSize` lenders for each term. */
  constructor(private readonly sampleSize: number) {}

  /** Gives the new lender's number. */
  add(
    parts: NameParts,
    figures: Figures,
    { usual, measures, unit, gramsPerMl, state }: Lent,
  ): number {
    const { kcal, sodium } = figures;
    const traits = traitsOf(figures);
    const number = this.lenders.length;
    this.lenders.push({
      usual,
      measures,
      unit,
      gramsPerMl,
      state,
      kcal: kcal ?? 0,
      sodium,
      traits,
    });
    this.places.push(0);
    for (const { key } of termsOf(parts)) this.list(key, number, traits);
    this.list(neighbourhoodOf(traits), number, traits);
    return number;
  }

  /** Lets a lender be found by a short second name too, such as its brand. */
  addName(number: number, name: string): void {
    for (const { key } of termsOfShortName(name)) {
      const isListed = this.samples.get(key)?.some((one, at) => one === number && at % 2 === 1);
      if (!isListed) this.list(key, number, this.lenders[number]!.traits);
    }
  }

  private list(term: number, number: number, traits: number): void {
    const sample = this.samples.get(term);
    if (!sample) return void this.samples.set(term, [1, number, traits]);
    // Reservoir sampling, with a hash in place of chance so that every build is the same.
    const seen = ++sample[0]!;
    const place =
      seen > this.sampleSize ? 1 + ((Math.imul(number, 0x9e3779b1) >>> 4) % seen) : seen;
    if (place > this.sampleSize) return;
    sample[2 * place - 1] = number;
    sample[2 * place] = traits;
  }

  /** A sample of the lenders that have `word` in their name. */
  named(word: string): Lender[] {
    const numbers = this.samples.get(keyOfWord(word))?.filter((_, at) => at % 2 === 1) ?? [];
    return numbers.map((number) => this.lenders[number]!);
  }

  /** The likest first. */
  like(parts: NameParts, figures: Figures): LikeFood[] {
    const places = this.places.values();
    const wanted = traitsOf(figures);
    const found: { number: number; score: number; isSameThing: boolean }[] = [];
    let possible = 0;
    const terms = termsOf(parts);
    // A name may say nothing, while the figures are plainly a biscuit's.
    terms.push({ key: neighbourhoodOf(wanted), share: SHARE_OF_FIGURES, namesTheThing: false });
    for (const { key, share, namesTheThing } of terms) {
      const sample = this.samples.get(key) ?? [0];
      // A rare word says more than a common one.
      const weight = share * Math.log(2 + this.lenders.length / (sample[0]! + 10));
      possible += weight;
      // A word that only a few products bear is a make, and tells as much as a head noun.
      const isTelling = namesTheThing || (key >= 0 && sample[0]! < this.lenders.length * RAREST);
      // So small a sample of a word like "organic" would only add noise.
      if (share <= 1 && key >= 0 && sample[0]! > COMMONEST * this.sampleSize) continue;
      for (let at = 1; at < sample.length; at += 2) {
        const apart = traitsApart(wanted, sample[at + 1]!);
        if (apart > FARTHEST) continue;
        const number = sample[at]!;
        const score = weight / (1 + apart / HALF_AS_LIKE);
        const isSameThing = isTelling && apart < FARTHEST_SAME;
        if (places[number] === 0) places[number] = found.push({ number, score, isSameThing });
        else {
          const earlier = found[places[number]! - 1]!;
          earlier.score += score;
          earlier.isSameThing ||= isSameThing;
        }
      }
    }
    for (const { number } of found) places[number] = 0;
    const likest = highest(found, ({ score }) => score).map(({ number, score, isSameThing }) => ({
      lender: this.lenders[number]!,
      likeness: score / possible,
      isSameThing,
    }));
    return likest.filter(({ likeness }) => likeness >= LEAST_LIKENESS);
  }
}

export function highest<Item>(items: Item[], scoreOf: (item: Item) => number): Item[] {
  const best = new BestFew<Item>(MOST_LIKE_FOODS);
  for (const item of items) best.offer(item, scoreOf(item));
  return best.hits.map(({ food }) => food);
}
