export type Weights = ReadonlyMap<string, number>;

/** Named facts about a proposal, and their weighted sum. Training reads the facts. */
export class Evidence {
  readonly features: string[] = [];
  readonly values: number[] = [];
  score = 0;

  constructor(private readonly weights: Weights) {}

  add(feature: string, value: number | boolean | undefined): void {
    if (!value) return;
    this.features.push(feature);
    this.values.push(Number(value));
    this.score += Number(value) * (this.weights.get(feature) ?? 0);
  }
}
