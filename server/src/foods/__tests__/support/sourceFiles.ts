import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { checkDigit } from '@tracker/core/food/barcode';
import { strToU8, zipSync } from 'fflate';
import { afterAll } from 'vitest';

/** Makes folders that are removed when the test file ends. */
export function temporaryFolders() {
  const root = mkdtempSync(join(tmpdir(), 'foods-test-'));
  afterAll(() => rmSync(root, { recursive: true, force: true }));
  return () => mkdtempSync(join(root, 'folder-'));
}

export const withCheckDigit = (body) => `${body}${checkDigit(String(body))}`;

const NUTRIENT_IDS = [1008, 1003, 1005, 1004, 1079, 2000, 1093];

/** `figures` are kcal, protein, carbs, fat, fiber, sugar and sodium; a null is left out. */
const foodNutrients = (figures) =>
  figures.flatMap((amount, at) =>
    amount === null ? [] : { nutrient: { id: NUTRIENT_IDS[at] }, amount },
  );

export const surveyFood = (foodCode, description, figures, portions = {}, otherNames = []) => ({
  foodCode,
  description,
  foodNutrients: foodNutrients(figures),
  foodAttributes: otherNames.map((value) => ({ value, foodAttributeType: { id: 1001 } })),
  foodPortions: Object.entries(portions).map(([portionDescription, gramWeight]) => ({
    portionDescription,
    gramWeight,
  })),
});

export const brandedFood = (gtinUpc, description, brandOwner, figures, serving = '', more = {}) => {
  const [, size, servingSizeUnit, householdServingFullText] =
    /^([\d.]+) (\w+) ?(.*)/.exec(serving) ?? [];
  return {
    gtinUpc,
    description,
    brandOwner,
    foodNutrients: foodNutrients(figures),
    servingSize: size && Number(size),
    servingSizeUnit,
    householdServingFullText,
    publicationDate: '1/15/2022',
    ...more,
  };
};

export const openFood = (code, product_name, [proteins, carbohydrates, fat], more = {}) => ({
  code,
  product_name,
  nutriments: { proteins_100g: proteins, carbohydrates_100g: carbohydrates, fat_100g: fat },
  ...more,
});

export const usdaZip = (list, foods) =>
  Buffer.from(zipSync({ 'foods.json': strToU8(JSON.stringify({ [list]: foods })) }));

export const jsonLines = (records) =>
  records.map((record) => `${JSON.stringify(record)}\n`).join('');

export const gzippedLines = (records) => gzipSync(jsonLines(records));

export function written(folder, name, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}
