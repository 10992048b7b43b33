import {
  brandedFood,
  gzippedLines,
  openFood,
  surveyFood,
  usdaZip,
  withCheckDigit,
  written,
} from './sourceFiles';

const SURVEY = [
  surveyFood('1', 'Persimmon, raw', [70, 0.6, 19, 0.2], {
    '1 cup': 170,
    '1 fruit': 168,
    'Quantity not specified': 168,
  }),
  surveyFood('2', 'Persimmons, NFS', [71, 0.6, 19, 0.2], { '1 fruit': 168 }),
  surveyFood('3', 'Pie, persimmon', [250, 2, 40, 9], { '1 slice': 150 }),
  surveyFood('4', 'Pie, peach', [260, 2, 38, 11], { '1 slice': 150 }),
  surveyFood('5', 'Crème brûlée', [290, 4, 20, 22], { '1 cup': 200 }),
  surveyFood('6', 'Kefir, NS as to fat content', [50, 3.6, 5, 1], {
    '1 fl oz': 31,
    '1 cup': 248,
    'Quantity not specified': 248,
  }),
  surveyFood('7', 'Cheese spread', [290, 16, 9, 21], {}, ['Hillcrest']),
];

const chips = (at, flavor, kcal = 500) =>
  brandedFood(
    withCheckDigit(88800000100 + at),
    `ZINGOS ${flavor}`,
    'Crunch Co.',
    [kcal, 7, 60, 26],
    '28 g 12 CHIPS',
  );

const BRANDED = [
  brandedFood(
    '04963406',
    'COCA-COLA, COLA',
    'Coca-Cola USA Operations',
    [39, 0, 11, 0],
    '355 MLT 1 CAN',
  ),
  brandedFood(
    '00049000006346',
    'Coca-Cola Can, 12 fl oz',
    'Coca-Cola',
    [39, 0, 11, 0],
    '355 ml 1 Can',
  ),
  brandedFood(
    '041196133066',
    'LENTIL SOUP, LENTIL',
    'Soupworks, Inc.',
    [70, 4, 10, 1],
    '245 GRM 1 cup',
  ),
  brandedFood(
    '034500151290',
    'BUTTER WITH CANOLA OIL',
    'Dairy Co.',
    [714, 0, 0, 79],
    '14 g 1 Tbsp',
  ),
  brandedFood('00034500151290', 'Spreadable Butter', '', [100, 0, 0, 11], '15 g', {
    publicationDate: '6/1/2030',
  }),
  brandedFood(
    '044000032029',
    'CHOCOLATE SANDWICH COOKIES, CHOCOLATE',
    'Biscuit Company',
    [470, 3, 74, 20],
    '34 g 3 cookies',
  ),
  brandedFood('012345000065', 'MINT GUM', 'Gum Ltd', [250, 0, 65, 0], '2 g 1 PIECE'),
  brandedFood(withCheckDigit(88800000001), 'PEACH', 'Iced Tea Co.', [35, 0, 9, 0], '240 ml 8 OZA'),
  brandedFood(
    withCheckDigit(88800000002),
    'WHITE BREAD',
    'Bakers LLC',
    [260, 8, 50, 3],
    '26 g 1 SLICE',
  ),
  brandedFood(
    withCheckDigit(88800000003),
    'CHICKEN BREAST',
    'Deli Corp',
    [90, 18, 2, 1],
    '56 g 2 ONZ',
  ),
  brandedFood(withCheckDigit(88800000004), '7UP', 'Seven Up, Inc.', [40, 0, 10, 0], '355 ml 1 can'),
  brandedFood(
    withCheckDigit(88800000005),
    '5-HOUR ENERGY',
    'Shots LLC',
    [7, 0, 0, 0],
    '57 ml 1 bottle',
  ),
  brandedFood(
    withCheckDigit(88800000006),
    'AGED CHEESE SPREAD',
    'Hillcrest Inc.',
    [300, 16, 9, 22],
    '30 g 2 Tbsp',
  ),
  brandedFood(withCheckDigit(88800000007), 'BANANNA', 'Typo Foods', [520, 2, 58, 33], '30 g'),
  ...['RANCH', 'NACHO', 'LIME', 'SALSA', 'PAPRIKA', 'ONION'].map((flavor, at) =>
    chips(at, `${flavor} CORN CHIPS`),
  ),
  chips(9, 'DIP', 120),
  ...Array.from({ length: 70 }, (_, at) =>
    brandedFood(
      withCheckDigit(88800001000 + at),
      'PRALINES',
      `Maker ${at}`,
      [500, 5, 55, 29],
      '30 g',
    ),
  ),
];

const OPEN = [
  openFood('3017620422003', 'Nutella', [6, 57.6, 31.6], { lang: 'fr' }),
  openFood('0044000032029', 'Oreo', [3, 74, 20]),
  openFood('0000001234565', 'Ginger Biscuits', [6, 75, 15]),
  openFood('20123451', 'Rye Crispbread', [9, 65, 2]),
  openFood('2406024003177', 'Counter Ham', [20, 1, 4]),
  openFood(withCheckDigit(400000000001), 'Zingos', [7, 60, 26]),
  openFood(withCheckDigit(400000000002), 'Pralines', [5, 55, 29]),
];

/** Writes three small source files with the faults of the real ones. */
export function writeSmallSources(folder) {
  written(folder, 'survey.zip', usdaZip('SurveyFoods', SURVEY));
  written(folder, 'branded.zip', usdaZip('BrandedFoods', BRANDED));
  written(folder, 'products.jsonl.gz', gzippedLines(OPEN));
  return folder;
}
