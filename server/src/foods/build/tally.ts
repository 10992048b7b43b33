const OUTCOMES = {
  merged: 'merged into another row for the same barcode',
  perServing: "held one serving's figures as if per 100, and were corrected",
  repairedCode: 'had a barcode that lacked its check digit or was a padded UPC-E',
  searchOnly: 'kept for search only: the barcode is wrong or a shop label',
  notAFood: 'dropped: not laid out as a food',
  noName: 'dropped: no name',
  noCalories: 'dropped: no calories, and too few macros to estimate them',
  impossible: 'dropped: impossible figures',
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

  lines(): string[] {
    return Object.entries(OUTCOMES).flatMap(([outcome, words]) => {
      const count = this.counts.get(outcome);
      return count ? [`${counted(count).padStart(11)} ${words}`] : [];
    });
  }
}
