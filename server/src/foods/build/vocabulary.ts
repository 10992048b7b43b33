import { singular } from '@tracker/core/food/words';

/** Numbers words as they are met, and sorts them into terms at the end. */
export class Vocabulary {
  private readonly numbers = new Map<string, number>();
  private readonly familiarity: number[] = [];
  private readonly everyday = new Set<string>();

  /** Notes a use of `word`, and gives its number. */
  use(word: string, familiarity: number): number {
    let number = this.numbers.get(word);
    if (number === undefined) {
      number = this.numbers.size;
      // A copy, since a word cut from a longer text would keep all of that text in memory.
      this.numbers.set(Buffer.from(word).toString(), number);
    }
    this.familiarity[number] = (this.familiarity[number] ?? 0) + familiarity;
    return number;
  }

  markEveryday(word: string): void {
    this.everyday.add(word);
  }

  isEveryday(word: string): boolean {
    return this.everyday.has(word);
  }

  finish() {
    const sorted = [...this.numbers.keys()].sort();
    const numberOf = (word: string) => this.numbers.get(word);
    const termOfNumber = new Uint32Array(sorted.length);
    sorted.forEach((word, term) => (termOfNumber[numberOf(word) ?? 0] = term));
    return {
      termOfNumber,
      spellings: new TextEncoder().encode(sorted.join('\n')),
      singulars: Uint32Array.from(
        sorted,
        (word, term) => termOfNumber[numberOf(singular(word)) ?? -1] ?? term,
      ),
      familiarity: Float32Array.from(sorted, (word) => this.familiarity[numberOf(word) ?? 0] ?? 0),
      everyday: Uint8Array.from(sorted, (word) => Number(this.everyday.has(word))),
    };
  }
}
