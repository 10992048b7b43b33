import type { MealItem } from './entries';
import type { Nutrients } from './food';

export const KJ_PER_KCAL = 4.184;

/** The nutrients besides calories, in the order of a label. */
export const NUTRIENT_KEYS = ['protein', 'carbs', 'fat', 'fiber', 'sugar', 'sodium'] as const;
export type NutrientKey = (typeof NUTRIENT_KEYS)[number];

export function mapNutrients<T>(valueOf: (key: NutrientKey) => T) {
  const pairs = NUTRIENT_KEYS.map((key) => [key, valueOf(key)]);
  return Object.fromEntries(pairs) as Record<NutrientKey, T>;
}

export const scaleNutrients = (nutrients: Nutrients, factor: number): Nutrients => ({
  kcal: nutrients.kcal * factor,
  ...mapNutrients((key) => (nutrients[key] == null ? null : nutrients[key] * factor)),
});

export const kcalOf = (item: Pick<MealItem, 'kcal' | 'servings'>) => item.kcal * item.servings;

export const kcalOfMacros = ({ protein, carbs, fat }: Nutrients) =>
  4 * (protein ?? 0) + 4 * (carbs ?? 0) + 9 * (fat ?? 0);

export interface NutrientTotals extends Nutrients {
  /** Nutrients that only some of the foods state: their totals are at least this much. */
  partial: NutrientKey[];
}

/** A nutrient that none of the foods states stays unknown. No foods at all make zeros. */
export function totalNutrients(items: readonly MealItem[]): NutrientTotals {
  const partial: NutrientKey[] = [];
  const sums = mapNutrients((key) => {
    const stating = items.filter((item) => item[key] != null);
    if (stating.length === 0) return items.length === 0 ? 0 : null;
    if (stating.length < items.length) partial.push(key);
    return stating.reduce((sum, item) => sum + (item[key] ?? 0) * item.servings, 0);
  });
  return { kcal: items.reduce((sum, item) => sum + kcalOf(item), 0), ...sums, partial };
}
