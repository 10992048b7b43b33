import { readBarcode } from '@tracker/core/food/barcode';
import type { FoodHelping } from '@tracker/core/food/helpings';
import type { KnownFoods } from '@tracker/core/food/knownFoods';
import { usualOrAsking, withHistory } from '@tracker/core/food/offers';
import { productWithBarcode } from './foodCatalogue';

/** What a code turned out to be. `unchecked` is one that could not be looked up. */
export type ScanOutcome = { code: string } & (
  { kind: 'found'; offer: FoodHelping } | { kind: 'several' | 'unknown' | 'unchecked' }
);

/** The player's own foods and history first, then the catalogue. It rejects if that cannot say. */
export async function lookUpBarcode(code: string, known: KnownFoods): Promise<ScanOutcome> {
  const reading = readBarcode(code);
  const mine = 'keys' in reading && known.withBarcode(reading.keys);
  if (mine) return { kind: 'found', code, offer: usualOrAsking(mine, known) };
  if (reading.kind !== 'product') return { kind: 'unknown', code };

  const products = await Promise.all(reading.keys.map(productWithBarcode));
  const [product, other] = products.filter((found) => found !== null);
  if (other || !product) return { kind: other ? 'several' : 'unknown', code };
  return { kind: 'found', code, offer: usualOrAsking(withHistory(product, known), known) };
}
