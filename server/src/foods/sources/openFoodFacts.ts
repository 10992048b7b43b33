import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { KJ_PER_KCAL } from '@tracker/core/food/nutrients';
import split from 'split2';
import { z } from 'zod';
import { remembered } from '../clean/remembered';
import { codeField, optionalNumber, optionalText } from './fields';
import type { Figures, ProductRow, TakeRow } from './sourceRow';

const SALT_PER_SODIUM = 2.5;
const GRAMS_IN: Record<string, number> = { mg: 1e-3, µg: 1e-6, mcg: 1e-6 };
const ENERGY_AND_MACROS = /^(?:energy|proteins|carbohydrates|fat)/;
const LONGEST_LINE = 20_000_000;

const anyObject = z.custom<Record<string, unknown>>((value) => Object(value) === value);
const nutrientSchema = z
  .object({
    value: optionalNumber,
    unit: optionalText,
    modifier: optionalText,
    source: optionalText,
  })
  .optional()
  .catch(undefined);
const nutrientSetSchema = z.object({
  per: optionalText,
  per_quantity: optionalNumber,
  preparation: optionalText,
  source: optionalText,
  nutrients: anyObject,
});
type NutrientSet = z.infer<typeof nutrientSetSchema>;

const productSchema = z.object({
  code: codeField,
  product_name: optionalText,
  product_name_en: optionalText,
  brands: optionalText,
  lang: optionalText,
  quantity: optionalText,
  serving_size: optionalText,
  serving_quantity: optionalNumber,
  serving_quantity_unit: optionalText,
  product_quantity_unit: optionalText,
  unique_scans_n: optionalNumber,
  last_modified_t: optionalNumber,
  nutriments: anyObject.catch({}),
  nutrition: z
    .object({ aggregated_set: nutrientSetSchema, input_sets: z.array(z.unknown()).catch([]) })
    .optional()
    .catch(undefined),
});
type Product = z.infer<typeof productSchema>;

const times = (value: number | null, factor: number) => (value === null ? null : value * factor);

/** A newer record's figures. Its serving is of the product as sold, so that set is preferred. */
function nutrientSetOf({ nutrition }: Product): NutrientSet | undefined {
  if (nutrition?.aggregated_set.preparation !== 'prepared') return nutrition?.aggregated_set;
  const asSold = nutrition.input_sets
    .map((set) => nutrientSetSchema.safeParse(set).data)
    .filter((set) => set?.preparation === 'as_sold');
  return asSold.find((set) => set?.source !== 'estimate') ?? asSold[0] ?? nutrition.aggregated_set;
}

interface Reading {
  per100: number | null;
  isEstimate: boolean;
}

function readFromSet(set: NutrientSet, name: string, serving: number | null): Reading {
  const {
    value = null,
    unit = '',
    modifier,
    source,
  } = nutrientSchema.parse(set.nutrients[name]) ?? {};
  const per = set.per_quantity ?? (set.per === 'serving' ? serving : 100);
  return {
    per100: per ? times(value, ((GRAMS_IN[unit] ?? 1) * 100) / per) : null,
    isEstimate: modifier === '~' || (source || set.source) === 'estimate',
  };
}

const fieldsOf = remembered(
  (name) => [`${name}_100g`, `${name}_serving`, `${name}_modifier`] as const,
);

function readFromList({ nutriments, serving_quantity: serving }: Product, name: string): Reading {
  const listed = (field: string) => {
    const value = nutriments[field] ?? null;
    return value === null || typeof value === 'number' ? value : optionalNumber.parse(value);
  };
  const [per100, perServing, modifier] = fieldsOf(name);
  return {
    per100: listed(per100) ?? (serving ? times(listed(perServing), 100 / serving) : null),
    isEstimate: nutriments[modifier] === '~',
  };
}

function rowOf(product: Product): ProductRow {
  const set = nutrientSetOf(product);
  let estimated = false;
  const per100 = (name: string) => {
    const reading = set
      ? readFromSet(set, name, product.serving_quantity)
      : readFromList(product, name);
    estimated ||= reading.isEstimate && reading.per100 !== null && ENERGY_AND_MACROS.test(name);
    return reading.per100;
  };
  const figures: Figures = {
    kcal: per100('energy-kcal') ?? times(per100('energy-kj') ?? per100('energy'), 1 / KJ_PER_KCAL),
    protein: per100('proteins'),
    carbs: per100('carbohydrates') ?? per100('carbohydrates-total'),
    fat: per100('fat'),
    fiber: per100('fiber'),
    sugar: per100('sugars'),
    sodium: times(per100('sodium') ?? times(per100('salt'), 1 / SALT_PER_SODIUM), 1000),
  };
  const unit = product.serving_quantity_unit || product.product_quantity_unit;
  const name = product.product_name || product.product_name_en;
  const isMadeUp = set?.preparation === 'prepared';
  return {
    source: 'openfoodfacts',
    code: product.code,
    name: name && isMadeUp ? `${name}, prepared` : name,
    brand: product.brands.split(',')[0] ?? '',
    owner: '',
    category: '',
    figures,
    estimated,
    alcohol: per100('alcohol') ?? 0,
    unit: unit === 'ml' || set?.per === '100ml' ? 'ml' : 'g',
    servingAmount: isMadeUp ? null : product.serving_quantity,
    servingText: product.serving_size,
    packText: product.quantity,
    english: ['', 'en'].includes(product.lang),
    published: (product.last_modified_t ?? 0) * 1000,
    scans: product.unique_scans_n ?? 0,
  };
}

function parseLine(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return undefined;
  }
}

/** Reads Open Food Facts' export, one JSON record a line. A broken line spoils only itself. */
export async function readOpenFoodFacts(bytes: Readable, take: TakeRow): Promise<void> {
  let lastLineIsWhole = true;
  const readLine = (line: string) => {
    const text = line.trim();
    if (!text) return;
    const record = parseLine(text);
    lastLineIsWhole = record !== undefined;
    const product = productSchema.safeParse(record).data;
    take(product ? rowOf(product) : null);
  };
  await pipeline(bytes, split(readLine, { maxLength: LONGEST_LINE }).resume());
  if (!lastLineIsWhole) throw new Error('it is cut short, or is not one JSON record a line');
}
