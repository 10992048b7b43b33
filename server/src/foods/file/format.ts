import { printedBarcode } from '@tracker/core/food/barcode';
import type { CatalogueSource, Food, ServingUnit } from '@tracker/core/food/food';
import type { CatalogueFood } from '../catalogueFood';

export const CATALOGUE_FILE = 'foods.sqlite';

/** Raise it when the layout, the cleaning or the index changes: servers then build afresh. */
export const FORMAT = 5;

// A food's row is its barcode as a number, or a negative number if it has none.
export const TABLES = `
  CREATE TABLE foods (row INTEGER PRIMARY KEY, food TEXT NOT NULL);
  CREATE TABLE search_index (part TEXT PRIMARY KEY, bytes BLOB NOT NULL);
  CREATE TABLE summary (foods INTEGER NOT NULL);
`;

export const isBarcodeKey = (key: string) => /^\d{14}$/.test(key);

type Amount = number | null;
type StoredPortion = [label: string, amount: number];
type StoredFood = [
  key: string,
  name: string,
  brand: string | null,
  source: CatalogueSource,
  unit: ServingUnit,
  kcalEstimated: 0 | 1,
  perServing: [kcal: number, ...grams: [Amount, Amount, Amount, Amount, Amount], sodium: Amount],
  portions: [StoredPortion, ...StoredPortion[]],
];

function served(per100: number, amount: number): number {
  // Small servings keep more decimals, since they are scaled up the most.
  const steps = amount < 10 ? 1000 : 100;
  return Math.round((per100 * amount * steps) / 100) / steps;
}

const known = (per100: Amount, amount: number) => (per100 === null ? null : served(per100, amount));

/** A food without its field names, which would otherwise be half of the file. */
export function storeFood(food: CatalogueFood): string {
  const [serving, ...others] = food.portions;
  const { amount } = serving;
  const { kcal, protein, carbs, fat, fiber, sugar, sodium } = food.per100;
  const stored: StoredFood = [
    food.key,
    food.name,
    food.brand,
    food.source,
    food.unit,
    food.kcalEstimated ? 1 : 0,
    [
      served(kcal, amount),
      known(protein, amount),
      known(carbs, amount),
      known(fat, amount),
      known(fiber, amount),
      known(sugar, amount),
      known(sodium, amount),
    ],
    [
      [serving.label, serving.amount],
      ...others.map(({ label, amount }): StoredPortion => [label, amount]),
    ],
  ];
  return JSON.stringify(stored);
}

export function loadFood(json: string): Food {
  const [key, name, brand, source, unit, estimated, figures, portions]: StoredFood =
    JSON.parse(json);
  const [kcal, protein, carbs, fat, fiber, sugar, sodium] = figures;
  const [[servingLabel, servingAmount]] = portions;
  return {
    id: `f_${key}`,
    name,
    brand,
    barcode: isBarcodeKey(key) ? printedBarcode(key) : null,
    servingLabel,
    servingAmount,
    servingUnit: unit,
    kcal,
    protein,
    carbs,
    fat,
    fiber,
    sugar,
    sodium,
    portions: portions.map(([label, amount]) => ({ label, amount })),
    source,
    kcalEstimated: estimated === 1,
  };
}
