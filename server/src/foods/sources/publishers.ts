const USDA_RELEASES = { survey: '2024-10-31', sr_legacy: '2018-04', branded: '2026-10-29' };

/** The downloads that a name in `FOOD_SOURCES` stands for. */
export const PUBLISHED_FILES = new Map([
  [
    'usda',
    Object.entries(USDA_RELEASES).map(
      ([data, date]) =>
        `https://fdc.nal.usda.gov/fdc-datasets/FoodData_Central_${data}_food_json_${date}.zip`,
    ),
  ],
  [
    'cofid',
    [
      // The two dots are in the published name.
      'https://assets.publishing.service.gov.uk/media/60538b91e90e07527df82ae4/McCance_Widdowsons_Composition_of_Foods_Integrated_Dataset_2021..xlsx',
    ],
  ],
  ['menustat', ['https://data.cityofnewyork.us/api/views/qgc5-ecnb/rows.csv?accessType=DOWNLOAD']],
  ['openfoodfacts', ['https://static.openfoodfacts.org/data/openfoodfacts-products.jsonl.gz']],
]);

export const SIZE_WARNINGS = new Map([
  ['openfoodfacts', "Open Food Facts' export is 13–14 GB, and stays on disk until the build ends."],
]);
