/** Keeps the few best, in order. Inserting is quicker than sorting all, since most fall short. */
export class BestFew<Food = number> {
  readonly hits: { food: Food; score: number }[] = [];

  constructor(private readonly count: number) {}

  offer(food: Food, score: number): void {
    const { hits } = this;
    let place = hits.length;
    if (place === this.count && hits[--place]!.score >= score) return;
    for (; place > 0 && hits[place - 1]!.score < score; place--) hits[place] = hits[place - 1]!;
    hits[place] = { food, score };
  }
}
