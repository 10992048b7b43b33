import type { CatalogueSource, Nutrients, Portion, ServingUnit } from '@tracker/core/food/food';

/** Per 100 g or 100 ml, as published. */
export type Figures = Record<keyof Nutrients, number | null>;

/** A row of USDA's survey or SR Legacy data, dirt included. */
export interface GenericRow {
  source: Extract<CatalogueSource, 'usda-survey' | 'usda-sr-legacy'>;
  code: string;
  name: string;
  otherNames: string[];
  figures: Figures;
  portions: Portion[];
  /** The grams that people eat when they do not say how much. */
  usualAmount: number | null;
}

/** A row for a packaged product, dirt included. */
export interface ProductRow {
  source: Extract<CatalogueSource, 'usda-branded' | 'openfoodfacts'>;
  code: string;
  name: string;
  /** The name on the pack. */
  brand: string;
  /** The company behind it. */
  owner: string;
  figures: Figures;
  alcohol: number;
  unit: ServingUnit;
  servingAmount: number | null;
  servingText: string;
  english: boolean;
  /** Milliseconds since 1970, or 0. */
  published: number;
  scans: number;
}

export type SourceRow = GenericRow | ProductRow;

export const isProductRow = (row: SourceRow): row is ProductRow => 'owner' in row;

/** Gets each record of a source: a row, or null for a record that is not laid out as a food. */
export type TakeRow = (row: SourceRow | null) => void;
