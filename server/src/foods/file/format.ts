import { printedBarcode } from '@tracker/core/food/barcode';
import type {
  CatalogueSource,
  Food,
  Portion,
  PortionKind,
  ServingUnit,
} from '@tracker/core/food/food';
import type { CatalogueFood } from '../catalogueFood';

export const CATALOGUE_FILE = 'foods.sqlite';

/** Raise it when the layout, the cleaning or the index changes: servers then build afresh. */
export const FORMAT = 6;

// A food's row is its barcode as a number, or else a negative number that `rows_by_key` gives.
export const TABLES = `
  CREATE TABLE foods (row INTEGER PRIMARY KEY, food TEXT NOT NULL);
  CREATE TABLE rows_by_key (key TEXT PRIMARY KEY, row INTEGER NOT NULL) WITHOUT ROWID;
  CREATE TABLE related_names (row INTEGER PRIMARY KEY, names TEXT NOT NULL);
  CREATE TABLE search_index (part TEXT PRIMARY KEY, bytes BLOB NOT NULL);
  CREATE TABLE summary (foods INTEGER NOT NULL);
`;

export const isBarcodeKey = (key: string) => /^\d{14}$/.test(key);

const ID_PREFIX = 'f_';

export const keyOfId = (id: string) => (id.startsWith(ID_PREFIX) ? id.slice(ID_PREFIX.length) : '');

type Amount = number | null;
type StoredPortion = [label: string, amount: number, kind?: PortionKind, estimated?: true];
type Extras = Pick<
  Food,
  'gramsPerMl' | 'state' | 'counterpartId' | 'doubtful' | 'menuYear' | 'family'
> & { servingLabel?: string };
type StoredFood = [
  key: string,
  name: string,
  brand: string | null,
  source: CatalogueSource,
  unit: ServingUnit,
  kcalEstimated: 0 | 1,
  packaged: 0 | 1,
  perServing: [kcal: number, ...grams: [Amount, Amount, Amount, Amount, Amount], sodium: Amount],
  portions: StoredPortion[],
  extras: Extras,
];

function served(per100: number, amount: number): number {
  // Small servings keep more decimals, since they are scaled up the most.
  const steps = amount < 10 ? 1000 : 100;
  return Math.round((per100 * amount * steps) / 100) / steps;
}

const known = (per100: Amount, amount: number) => (per100 === null ? null : served(per100, amount));

const storePortion = ({ label, amount, kind, estimated }: Portion): StoredPortion =>
  estimated ? [label, amount, kind, true] : kind ? [label, amount, kind] : [label, amount];

/** A food without its field names, which would otherwise be half of the file. */
export function storeFood(food: CatalogueFood): string {
  const amount = food.portions[0]?.amount ?? 100;
  const { kcal, protein, carbs, fat, fiber, sugar, sodium } = food.per100;
  const stored: StoredFood = [
    food.key,
    food.name,
    food.brand,
    food.source,
    food.unit,
    food.kcalEstimated ? 1 : 0,
    food.generic ? 0 : 1,
    [
      served(kcal, amount),
      known(protein, amount),
      known(carbs, amount),
      known(fat, amount),
      known(fiber, amount),
      known(sugar, amount),
      known(sodium, amount),
    ],
    food.portions.map(storePortion),
    // What is undefined is left out, here and in every answer.
    {
      servingLabel: food.itemLabel,
      gramsPerMl: food.gramsPerMl && Math.round(food.gramsPerMl * 1000) / 1000,
      state: food.state === 'ready' ? undefined : food.state,
      counterpartId: food.counterpartKey && ID_PREFIX + food.counterpartKey,
      doubtful: food.doubtful || undefined,
      menuYear: food.menuYear,
      family: food.family,
    },
  ];
  return JSON.stringify(stored);
}

export function loadFood(json: string): Food {
  const [
    key,
    name,
    brand,
    source,
    unit,
    estimated,
    packaged,
    figures,
    portions,
    extras,
  ]: StoredFood = JSON.parse(json);
  const [kcal, protein, carbs, fat, fiber, sugar, sodium] = figures;
  const food: Food = {
    id: ID_PREFIX + key,
    name,
    brand,
    barcode: isBarcodeKey(key) ? printedBarcode(key) : null,
    servingLabel: portions[0]?.[0] ?? '',
    servingAmount: portions[0]?.[1] ?? null,
    servingUnit: unit,
    kcal,
    protein,
    carbs,
    fat,
    fiber,
    sugar,
    sodium,
    portions: portions.map(([label, amount, kind, estimated]) =>
      estimated ? { label, amount, kind, estimated } : { label, amount, kind },
    ),
    source,
    kcalEstimated: estimated === 1,
  };
  if (packaged) food.packaged = true;
  return Object.assign(food, extras);
}
