import { searchWords } from '@tracker/core/food/words';
import { brandName } from '../clean/productNames';
import type { ProductRow } from '../sources/sourceRow';

const FEWEST_USES = 3;
const LEAST_SHARE_OF_ONE_MAKER = 0.25;

/**
 * Tells names on packs ("Oreo", "Progresso") from ordinary words ("cookie"), by whether one maker
 * accounts for much of their use. A word that hardly anyone uses is more likely a typo.
 */
export class PackWords {
  private readonly uses = new Map<string, { all: number; most: number; by: Map<number, number> }>();
  private readonly makers = new Map<string, number>();
  private readonly foodNames = new Set<string>();
  private readonly foodWords = new Set<string>();
  private readonly wordsOfNonFoods = new Set<string>();
  private readonly productsByMaker: number[] = [];

  addFoodName(name: string): void {
    this.foodNames.add(name.replace(/,.*/, '').trim().toLowerCase());
    // A capital letter past the start marks a name, as in "Ice cream with Oreo pieces".
    for (const word of searchWords(name.replace(/ [A-Z]\w*/g, ''))) this.foodWords.add(word);
  }

  addProduct({ name, owner, source, figures, alcohol }: ProductRow): void {
    if (source !== 'usda-branded') {
      const isNoFood = !alcohol && (figures.kcal ?? figures.carbs ?? figures.sodium) === null;
      for (const word of isNoFood ? searchWords(name) : []) this.wordsOfNonFoods.add(word);
      return;
    }
    const brand = brandName(owner).toLowerCase();
    const maker = this.makers.get(brand) ?? this.makers.size;
    this.makers.set(brand, maker);
    this.productsByMaker[maker] = (this.productsByMaker[maker] ?? 0) + 1;
    for (const word of new Set(searchWords(name))) {
      const use = this.uses.get(word) ?? { all: 0, most: 0, by: new Map<number, number>() };
      if (use.all++ === 0) this.uses.set(word, use);
      const byMaker = (use.by.get(maker) ?? 0) + 1;
      use.by.set(maker, byMaker);
      use.most = Math.max(use.most, byMaker);
    }
  }

  isFoodName(name: string): boolean {
    return this.foodNames.has(name.toLowerCase());
  }

  /** Whether `name` is some maker's, and not also a food's. */
  isMaker(name: string): boolean {
    return (
      this.makers.has(name.toLowerCase()) &&
      searchWords(name).some((word) => !this.foodWords.has(word))
    );
  }

  /**
   * USDA takes the firm from the barcode, so a mistyped code lands on a stranger. Such a firm has
   * one food, which does not bear its name, while things that have no nutrition label do.
   */
  makesNoFood(firm: string): boolean {
    const word = firm.toLowerCase();
    return (
      this.wordsOfNonFoods.has(word) &&
      !this.uses.has(word) &&
      this.productsByMaker[this.makers.get(word) ?? -1] === 1
    );
  }

  has(word: string): boolean {
    const use = this.uses.get(word);
    if (!use || word.length < 3 || this.foodWords.has(word) || /^\d/.test(word)) return false;
    return use.all >= FEWEST_USES && use.most >= use.all * LEAST_SHARE_OF_ONE_MAKER;
  }
}
