import type { Measure } from '../measures/measure';

const OUTCOMES = {
  merged: 'merged into another row for the same barcode',
  perServing: "held one serving's figures as if per 100, and were corrected",
  perPack: "held a whole bottle's figures as if per 100 ml, and were corrected",
  saltUnit: 'gave milligrams of salt as grams, and were corrected',
  childsServing: "gave a small child's serving, and took a like food's",
  asDrink: 'were drinks given in grams, and are now in ml',
  wrongBrand: 'had a number, or a firm that makes no food, for a brand, and lost it',
  doubtful: 'kept, but ranked last: figures that do not fit each other or their kind',
  borrowedServing: "had no serving, and took a like food's as an estimate",
  noServing: 'have no serving, so the app asks for the amount',
  repairedCode: 'had a barcode that lacked its check digit or was a padded UPC-E',
  searchOnly: 'kept for search only: the barcode is wrong or a shop label',
  notAFood: 'dropped: not laid out as a food',
  noName: 'dropped: no name',
  noCalories: 'dropped: no calories, and too few macros to estimate them',
  impossible: 'dropped: impossible figures',
  overfull: 'dropped: over 115 g of macros and salt in 100 g',
  olderMenu: "dropped: from an older year than its chain's latest menu",
  badCode: 'dropped: not a valid barcode',
  shopLabel: "dropped: a shop's own label",
} as const;

type Outcome = keyof typeof OUTCOMES;

export const counted = (count: number) => count.toLocaleString('en-US');

/** What became of the rows that a build read. */
export class Tally {
  private readonly counts = new Map<string, number>();

  add(outcome: Outcome, rows = 1): void {
    this.counts.set(outcome, (this.counts.get(outcome) ?? 0) + rows);
  }

  addAll({ counts }: Tally): void {
    counts.forEach((rows, outcome) => this.add(outcome as Outcome, rows));
  }

  addServing(usual: Measure | undefined): void {
    if (!usual) this.add('noServing');
    else if (usual.estimated) this.add('borrowedServing');
  }

  lines(): string[] {
    return Object.entries(OUTCOMES).flatMap(([outcome, words]) => {
      const count = this.counts.get(outcome);
      return count ? [`${counted(count).padStart(11)} ${words}`] : [];
    });
  }
}
