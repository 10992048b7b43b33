import type { CatalogueSource, Nutrients, Portion, ServingUnit } from '@tracker/core/food/food';

/** A cleaned food on its way into the catalogue file. */
export interface CatalogueFood {
  /** A 14-digit barcode key, or a name that is as stable, such as `usda-survey-63107010`. */
  key: string;
  name: string;
  brand: string | null;
  source: CatalogueSource;
  unit: ServingUnit;
  per100: Nutrients;
  kcalEstimated: boolean;
  /** The default first. */
  portions: [Portion, ...Portion[]];
  /** Names that search should know it by, but that are not shown. */
  otherNames: string[];
  /** Foods and brands that its figures also serve for: a last resort in search. */
  relatedNames?: string[];
  /** A plain food such as "Banana", as opposed to somebody's product. */
  generic: boolean;
  english: boolean;
  /** How far up it starts in search, where one unasked-for word costs about 1. */
  standing: number;
}
