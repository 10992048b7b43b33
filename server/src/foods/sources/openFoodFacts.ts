import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { KJ_PER_KCAL } from '@tracker/core/food/nutrients';
import split from 'split2';
import { z } from 'zod';
import { codeField, optionalNumber, optionalText } from './fields';
import type { Figures, ProductRow, TakeRow } from './sourceRow';

const SALT_PER_SODIUM = 2.5;
const LONGEST_LINE = 20_000_000;

const anyObject = z.custom<Record<string, unknown>>((value) => Object(value) === value);
const aggregatedValue = z.object({ value: optionalNumber }).optional().catch(undefined);

const productSchema = z.object({
  code: codeField,
  product_name: optionalText,
  product_name_en: optionalText,
  brands: optionalText,
  lang: optionalText,
  serving_size: optionalText,
  serving_quantity: optionalNumber,
  serving_quantity_unit: optionalText,
  product_quantity_unit: optionalText,
  unique_scans_n: optionalNumber,
  last_modified_t: optionalNumber,
  nutriments: anyObject.catch({}),
  nutrition: z
    .object({ aggregated_set: z.object({ per: optionalText, nutrients: anyObject }) })
    .optional()
    .catch(undefined),
});
type Product = z.infer<typeof productSchema>;

const times = (value: number | null, factor: number) => (value === null ? null : value * factor);

/** Looks a nutrient up per 100, wherever this record's version of the export keeps it. */
function nutrientReader({ nutrition, nutriments, serving_quantity: serving }: Product) {
  const fromServing = (value: number | null) => (serving ? times(value, 100 / serving) : null);
  const listed = (field: string) => {
    const value = nutriments[field] ?? null;
    return value === null || typeof value === 'number' ? value : optionalNumber.parse(value);
  };
  const aggregated = nutrition?.aggregated_set;

  return (name: string): number | null => {
    if (!aggregated) return listed(`${name}_100g`) ?? fromServing(listed(`${name}_serving`));
    const amount = aggregatedValue.parse(aggregated.nutrients[name])?.value ?? null;
    return aggregated.per === 'serving' ? fromServing(amount) : amount;
  };
}

function rowOf(product: Product): ProductRow {
  const per100 = nutrientReader(product);
  const figures: Figures = {
    kcal: per100('energy-kcal') ?? times(per100('energy-kj') ?? per100('energy'), 1 / KJ_PER_KCAL),
    protein: per100('proteins'),
    carbs: per100('carbohydrates'),
    fat: per100('fat'),
    fiber: per100('fiber'),
    sugar: per100('sugars'),
    sodium: times(per100('sodium') ?? times(per100('salt'), 1 / SALT_PER_SODIUM), 1000),
  };
  const unit = product.serving_quantity_unit || product.product_quantity_unit;
  return {
    source: 'openfoodfacts',
    code: product.code,
    name: product.product_name || product.product_name_en,
    brand: product.brands.split(',')[0] ?? '',
    owner: '',
    figures,
    alcohol: per100('alcohol') ?? 0,
    unit: unit === 'ml' || product.nutrition?.aggregated_set.per === '100ml' ? 'ml' : 'g',
    servingAmount: product.serving_quantity,
    servingText: product.serving_size,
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
