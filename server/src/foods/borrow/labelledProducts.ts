import { isPossible } from '../clean/figures';
import { nameParts } from '../clean/nameParts';
import { brandName } from '../clean/productNames';
import { stateOf } from '../clean/states';
import { servingOf } from '../measures/labelMeasures';
import { packOf, withPack } from '../measures/packs';
import type { ProductRow } from '../sources/sourceRow';
import { Lenders } from './lenders';
import { keyOfWord } from './terms';

/** More would only take memory: by then every common word has its full sample. */
const MOST_LENDERS = 600_000;
const MOST_OF_A_RANGE = 3;
const READ_PER_TERM = 24;

/** Gathers, as the sources are read, the products whose labels give a serving to lend. */
export class LabelledProducts {
  private readonly lenders = new Lenders(READ_PER_TERM);
  private readonly ranges = new Map<number, number>();
  private readonly lenderOfKey = new Map<string, number>();
  /** Open Food Facts' copy of a US product starts with the name on the pack, which USDA's lacks. */
  private readonly packNames: [key: string, name: string][] = [];

  add(key: string, row: ProductRow): void {
    const { name, brand, servingAmount, servingText, category, figures, unit } = row;
    if (!servingAmount || !servingText || this.lenderOfKey.has(key)) {
      const isCopy = row.source === 'openfoodfacts' && key.startsWith('00');
      if (isCopy) this.packNames.push([key, brand || name.replace(/,.*/, '')]);
      return;
    }
    if (this.lenderOfKey.size >= MOST_LENDERS || figures.carbs === null || !isPossible(figures))
      return;
    // A maker's range of flavours would outvote everyone else, and says nothing new.
    const range = keyOfWord(
      `${row.owner || brand} ${category} ${servingAmount} ${Math.round((figures.kcal ?? 0) / 100)}`,
    );
    const inRange = this.ranges.get(range) ?? 0;
    if (inRange >= MOST_OF_A_RANGE && (row.owner || brand)) return;
    this.ranges.set(range, inRange + 1);

    const parts = nameParts(name, category);
    const { usual, measures: served, gramsPerMl } = servingOf([row], parts, unit);
    if (!usual) return;
    const measures = withPack(served, packOf([row]), unit);
    const state = stateOf({ text: `${name}, ${servingText}`, parts, figures });
    this.lenderOfKey.set(
      key,
      this.lenders.add(parts, figures, { usual, measures, gramsPerMl, unit, state }),
    );
    // Some makers are named after their one product.
    const make = brand || (inRange === 0 && brandName(row.owner));
    if (make) this.packNames.push([key, make]);
  }

  finish(): Lenders {
    for (const [key, name] of this.packNames.splice(0)) {
      const lender = this.lenderOfKey.get(key);
      if (lender !== undefined) this.lenders.addName(lender, name);
    }
    this.lenderOfKey.clear();
    return this.lenders;
  }
}
