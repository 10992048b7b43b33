// Field names would double the time that a row or a product takes to pass to a file or a thread.
import type { Figures, ProductRow } from '../sources/sourceRow';
import type { Product } from './mergeProduct';

const packFigures = ({ kcal, protein, carbs, fat, fiber, sugar, sodium }: Figures) =>
  [kcal, protein, carbs, fat, fiber, sugar, sodium] as const;

function unpackFigures(packed: ReturnType<typeof packFigures>): Figures {
  const [kcal, protein, carbs, fat, fiber, sugar, sodium] = packed;
  return { kcal, protein, carbs, fat, fiber, sugar, sodium };
}

export const packRow = (row: ProductRow) =>
  [
    [row.source, row.code, row.name, row.brand, row.owner, row.category, row.english],
    [row.unit, row.servingAmount, row.servingText, row.packText, row.published, row.scans],
    packFigures(row.figures),
    row.estimated,
    row.alcohol,
  ] as const;
export type PackedRow = ReturnType<typeof packRow>;

export function unpackRow([naming, label, figures, estimated, alcohol]: PackedRow): ProductRow {
  const [source, code, name, brand, owner, category, english] = naming;
  const [unit, servingAmount, servingText, packText, published, scans] = label;
  return {
    source,
    code,
    name,
    brand,
    owner,
    category,
    figures: unpackFigures(figures),
    estimated,
    alcohol,
    unit,
    servingAmount,
    servingText,
    packText,
    english,
    published,
    scans,
  };
}

export function packProduct({ food, pack }: Product) {
  const { parts, usual, measures } = food;
  return [
    [food.key, food.name, food.brand, food.otherNames, food.source, food.english, food.standing],
    [food.unit, food.kcalEstimated, food.gramsPerMl, food.state, usual !== undefined],
    [parts.words, parts.heads, parts.counted, parts.category],
    packFigures(food.per100),
    measures.map(({ count, noun, amount, kind }) => [count, noun, amount, kind] as const),
    pack,
  ] as const;
}
export type PackedProduct = ReturnType<typeof packProduct>;

export function unpackProduct([
  naming,
  label,
  parts,
  figures,
  served,
  pack,
]: PackedProduct): Product {
  const [key, name, brand, otherNames, source, english, standing] = naming;
  const [unit, kcalEstimated, gramsPerMl, state, hasUsual] = label;
  const [words, heads, counted, category] = parts;
  const measures = served.map(([count, noun, amount, kind]) => ({ count, noun, amount, kind }));
  const food = {
    key,
    name,
    brand,
    otherNames,
    source,
    unit,
    per100: unpackFigures(figures) as Product['food']['per100'],
    kcalEstimated,
    parts: { words, heads, counted, category },
    usual: hasUsual ? measures[0] : undefined,
    measures,
    gramsPerMl,
    state,
    doubtful: false,
    generic: false,
    english,
    standing,
  };
  return { food, pack };
}
