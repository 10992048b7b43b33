import type {
  CatalogueSource,
  FoodState,
  Nutrients,
  Portion,
  ServingUnit,
} from '@tracker/core/food/food';
import type { NameParts } from './clean/nameParts';
import type { Measure } from './measures/measure';

/** A cleaned food on its way into the catalogue file. */
export interface CatalogueFood {
  /** A 14-digit barcode key, or a name that is as stable, such as `usda-survey-63107010`. */
  key: string;
  name: string;
  brand: string | null;
  source: CatalogueSource;
  unit: ServingUnit;
  /** For one item instead, where a menu gives no weight. */
  per100: Nutrients;
  kcalEstimated: boolean;
  /** The default first. A menu item of unknown weight has none, and an `itemLabel`. */
  portions: Portion[];
  itemLabel?: string;
  gramsPerMl?: number;
  state: FoodState;
  counterpartKey?: string;
  doubtful?: boolean;
  menuYear?: number;
  family?: string;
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

/** A food whose measures are still being worked out. */
export interface FoodDraft extends Omit<CatalogueFood, 'portions'> {
  parts: NameParts;
  /** What someone who names it and says no more has eaten; absent while that is unknown. */
  usual?: Measure;
  measures: Measure[];
}
