import { searchWords } from '@tracker/core/food/words';
import type { ProductRow } from '../sources/sourceRow';

const MAKERS_OF_AN_ORDINARY_WORD = 40;
const FEWEST_USES = 3;

/**
 * Tells names on packs ("Oreo", "Progresso") from ordinary words ("cookie"), by how few makers
 * use them. A word that hardly anyone uses is more likely a typo.
 */
export class PackWords {
  private readonly uses = new Map<string, { rows: number; makers: Set<string> }>();
  private readonly foodWords = new Set<string>();

  addFoodName(name: string): void {
    for (const word of searchWords(name)) this.foodWords.add(word);
  }

  addProduct({ name, owner, source }: ProductRow): void {
    if (source !== 'usda-branded') return;
    for (const word of searchWords(`${name} ${owner}`)) {
      const use = this.uses.get(word);
      if (!use) this.uses.set(word, { rows: 1, makers: new Set([owner]) });
      else if (use.makers.size < MAKERS_OF_AN_ORDINARY_WORD) {
        use.rows++;
        use.makers.add(owner);
      }
    }
  }

  has(word: string): boolean {
    const use = this.uses.get(word);
    if (!use || word.length < 3 || this.foodWords.has(word) || /^\d/.test(word)) return false;
    return use.rows >= FEWEST_USES && use.makers.size < MAKERS_OF_AN_ORDINARY_WORD;
  }
}
