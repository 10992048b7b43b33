import type { Loggable } from './entries';
import type { CatalogueSource } from './food';

interface Publisher {
  name: string;
  /** As its licence asks. */
  credit: string;
  /** What it gives the catalogue. */
  covers: string;
  url: string;
  sources: CatalogueSource[];
}

export const FOOD_PUBLISHERS: Publisher[] = [
  {
    name: 'USDA FoodData Central',
    credit: 'U.S. Department of Agriculture, Agricultural Research Service, FoodData Central (CC0)',
    covers: 'Everyday foods and US products',
    url: 'https://fdc.nal.usda.gov',
    sources: ['starter', 'usda-survey', 'usda-sr-legacy', 'usda-branded'],
  },
  {
    name: 'Open Food Facts',
    credit:
      'Contains information from Open Food Facts, made available under the Open Database License',
    covers: 'Products worldwide',
    url: 'https://world.openfoodfacts.org',
    sources: ['openfoodfacts'],
  },
  {
    name: 'UK food tables (CoFID)',
    credit:
      'Contains public sector information licensed under the Open Government Licence v3.0. ' +
      "Source: McCance and Widdowson's The Composition of Foods Integrated Dataset 2021, " +
      'Public Health England',
    covers: 'British and South Asian dishes',
    url: 'https://www.gov.uk/government/publications/composition-of-foods-integrated-dataset-cofid',
    sources: ['cofid'],
  },
  {
    name: 'MenuStat',
    credit: 'MenuStat, New York City Department of Health and Mental Hygiene, on NYC Open Data',
    covers: 'US restaurant chains',
    url: 'https://data.cityofnewyork.us/d/qgc5-ecnb',
    sources: ['menustat'],
  },
];

const publisherOf = (source: string) =>
  FOOD_PUBLISHERS.find(({ sources }) => sources.some((known) => known === source));

type Credited = Pick<Loggable, 'source' | 'brand' | 'menuYear'>;

/** "Wendy's, 2018 menu" for a chain's item, and the brand of anything else. */
export const brandLine = ({ brand, menuYear }: Credited) =>
  brand && menuYear ? `${brand}, ${menuYear} menu` : (brand ?? null);

/** Where a food's figures come from; null for the player's own. A later server may add sources. */
export function creditLine(food: Credited): string | null {
  const { source, menuYear } = food;
  if (!source || source === 'own') return null;
  const credit = publisherOf(source)?.credit ?? `Source: ${source}`;
  return menuYear ? `${brandLine(food)}. ${credit}` : credit;
}
