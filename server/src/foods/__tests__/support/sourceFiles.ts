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

export const legacyFood = (ndbNumber, description, figures, portions = {}) => ({
  ndbNumber,
  description,
  foodNutrients: foodNutrients(figures),
  foodPortions: Object.entries(portions).map(([label, gramWeight]) => {
    const [, amount, modifier] = /^(\S+) (.*)/.exec(label);
    return { amount, modifier, gramWeight };
  }),
});

/** The least that makes an .xlsx file of `sheets`, each a list of rows. */
export function workbook(sheets) {
  const names = Object.keys(sheets);
  const each = (items, write) => items.map(write).join('');
  const cell = (row) => (value, at) => {
    const place = `${String.fromCharCode(65 + at)}${row + 1}`;
    return typeof value === 'number'
      ? `<c r="${place}"><v>${value}</v></c>`
      : `<c r="${place}" t="inlineStr"><is><t>${value}</t></is></c>`;
  };
  const relations = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const files = {
    'xl/workbook.xml': `<workbook xmlns:r="${relations}"><sheets>${each(names, (name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="r${at}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each(names, (_, at) => `<Relationship Id="r${at}" Type="${relations}/worksheet" Target="worksheets/sheet${at + 1}.xml"/>`)}</Relationships>`,
  };
  names.forEach((name, at) => {
    const rows = each(
      sheets[name],
      (cells, row) => `<row r="${row + 1}">${each(cells, cell(row))}</row>`,
    );
    files[`xl/worksheets/sheet${at + 1}.xml`] =
      `<worksheet><sheetData>${rows}</sheetData></worksheet>`;
  });
  const entries = Object.entries(files).map(([path, xml]) => [path, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(entries)));
}

/** A food is its code, name and group, then kcal, protein, carbs, fat, sugar and sodium. */
export const cofidWorkbook = (foods) => {
  const sheet = (tags, cellsOf) => [
    ['Food Code', 'Food Name', 'Description', 'Group'],
    ['', '', '', '', ...tags],
    ['', '', '', '', ...tags.map((tag) => tag.toLowerCase())],
    ...foods.map(([code, name, group, ...figures]) => [code, name, '', group, ...cellsOf(figures)]),
  ];
  return workbook({
    '1.3 Proximates': sheet(['KCALS', 'PROT', 'CHO', 'FAT', 'TOTSUG'], (all) => all.slice(0, 5)),
    '1.4 Inorganics': sheet(['NA'], (all) => all.slice(5)),
  });
};

export const menuCsv = (lines) =>
  [
    'Menu_Item_ID,Year,restaurant,Item_Name,Food_Category,Serving_Size,Serving_Size_Unit,Serving_Size_household,Calories,Protein,Carbohydrates,Total_Fat,Protein_text',
    ...lines,
  ].join('\n');
