import type { CatalogueSource, Nutrients, Portion, ServingUnit } from '@tracker/core/food/food';

/** Per 100 g or 100 ml, as published. */
export type Figures = Record<keyof Nutrients, number | null>;

/** A row of a national food table, dirt included. */
export interface GenericRow {
  source: Extract<CatalogueSource, 'usda-survey' | 'usda-sr-legacy' | 'cofid'>;
  code: string;
  name: string;
  otherNames: string[];
  category: string;
  figures: Figures;
  /** Its figures are per 100 ml, and not per 100 g. */
  per100ml?: boolean;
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
  category: string;
  figures: Figures;
  /** The publisher marks its calories or macros as approximate. */
  estimated: boolean;
  alcohol: number;
  unit: ServingUnit;
  servingAmount: number | null;
  servingText: string;
  /** The size of the pack, such as "330 ml". */
  packText: string;
  english: boolean;
  /** Milliseconds since 1970, or 0. */
  published: number;
  scans: number;
}

/** An item on a restaurant chain's menu, dirt included. */
export interface MenuRow {
  source: 'menustat';
  code: string;
  name: string;
  chain: string;
  year: number;
  category: string;
  /** For one item. */
  figures: Figures;
  servingAmount: number | null;
  servingUnit: string;
  servingText: string;
}

export type SourceRow = GenericRow | ProductRow | MenuRow;

export const isProductRow = (row: SourceRow): row is ProductRow => 'owner' in row;

/** Gets each record of a source: a row, or null for a record that is not laid out as a food. */
export type TakeRow = (row: SourceRow | null) => void;
