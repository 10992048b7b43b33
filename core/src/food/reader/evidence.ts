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

interface Names extends Map<unknown, Names> {
  name?: string;
}
const names: Names = new Map();

function within(names: Names, key: unknown) {
  let found = names.get(key);
  if (!found) names.set(key, (found = new Map()));
  return found;
}

/** Spells each feature's name once: making and hashing them took a third of a reading. */
export function fact(words: TemplateStringsArray, one?: string, two?: string, three?: string) {
  let found = within(within(names, words), one);
  if (words.length > 2) found = within(found, two);
  if (words.length > 3) found = within(found, three);
  return (found.name ??= String.raw({ raw: words }, one, two, three));
}
