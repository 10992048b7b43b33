import type { FoodDraft } from '../catalogueFood';
import {
  agreeOnKcal,
  estimatedKcal,
  holdsOneServing,
  isOverfull,
  isPossible,
  scaled,
} from '../clean/figures';
import { nameParts } from '../clean/nameParts';
import { brandName, FIRM_NUMBER, productName } from '../clean/productNames';
import { stateOf } from '../clean/states';
import { hasChildsServing, servingOf } from '../measures/labelMeasures';
import { packOf, type Pack } from '../measures/packs';
import { productStanding } from '../search/weights';
import type { Figures, ProductRow } from '../sources/sourceRow';
import { chooseName } from './chooseName';
import type { PackWords } from './packWords';
import type { Tally } from './tally';

interface Candidate {
  row: ProductRow;
  figures: Figures;
  kcal: number;
  trust: number;
}

const kcalOf = (row: ProductRow, key: string) => row.figures.kcal ?? estimatedKcal(row, key);

function trustIn(row: ProductRow, key: string): number {
  const { kcal } = row.figures;
  const estimate = estimatedKcal(row, key);
  const addsUp = kcal !== null && estimate !== null && agreeOnKcal(kcal, estimate);
  const contradictsItself = kcal !== null && estimate !== null && !addsUp;
  return (
    (estimate === null ? 0 : 4) +
    (addsUp ? 3 : 0) +
    (contradictsItself ? -1 : 0) +
    (isOverfull(row.figures) ? -6 : 0) +
    (row.source === 'usda-branded' ? 2 : 0) +
    (row.owner || row.servingText ? 1 : 0)
  );
}

function candidate(
  row: ProductRow,
  rows: ProductRow[],
  key: string,
  tally: Tally,
): Candidate | undefined {
  const otherKcals = rows
    .filter((other) => other !== row)
    .map((other) => kcalOf(other, key))
    .filter((kcal) => kcal !== null);
  const perServing = holdsOneServing(row, otherKcals);
  const figures = perServing ? scaled(row.figures, 100 / (row.servingAmount ?? 100)) : row.figures;
  const kcal = kcalOf(perServing ? { ...row, figures } : row, key);
  if (kcal === null) return void tally.add('noCalories');
  if (!isPossible(figures)) return void tally.add('impossible');
  if (perServing) tally.add('perServing');
  return { row, figures, kcal, trust: perServing ? 0 : trustIn(row, key) };
}

/** Fills what the best row lacks from rows of the same publisher that agree with it. */
function completed(best: Candidate, agreeing: Candidate[]): Figures {
  if (agreeing.length === 1) return best.figures;
  const known = (nutrient: keyof Figures) =>
    agreeing.find(({ figures }) => figures[nutrient] !== null)?.figures[nutrient] ?? null;
  const figures = {
    ...best.figures,
    fiber: known('fiber'),
    sugar: known('sugar'),
    sodium: known('sodium'),
  };
  return isPossible(figures) ? figures : best.figures;
}

export interface Product {
  food: FoodDraft;
  pack: Pack | undefined;
}

/** Makes one food of all the rows for one barcode. */
export function mergeProduct(
  key: string,
  rows: ProductRow[],
  packWords: PackWords,
  tally: Tally,
): Product | void {
  const candidates = rows
    .map((row) => candidate(row, rows, key, tally))
    .filter((kept) => kept !== undefined)
    .sort((a, b) => b.trust - a.trust || b.row.published - a.row.published);
  const [best] = candidates;
  if (!best) return;

  // A row with other calories may be another product on a reused code, so it does not name this one.
  const others = candidates
    .filter(({ kcal }) => !agreeOnKcal(kcal, best.kcal))
    .map(({ row }) => row);
  const trustedFirst = [...new Set([...candidates.map(({ row }) => row), ...rows])];
  const sameProduct = trustedFirst.filter((row) => !others.includes(row));
  const naming = chooseName(sameProduct, packWords) ?? chooseName(others, packWords);
  if (!naming) return tally.add('noName', candidates.length);
  tally.add('merged', candidates.length - 1);

  const agreeing = candidates.filter(
    ({ row, kcal }) => row.source === best.row.source && agreeOnKcal(kcal, best.kcal),
  );
  const { unit, source } = best.row;
  const parts = nameParts(naming.name, sameProduct.find((row) => row.category)?.category);
  const labels = agreeing.map(({ row }) => row).filter((row) => row.unit === unit);
  const serving = servingOf(labels, parts, unit);
  if (!serving.usual && labels.some(hasChildsServing)) tally.add('childsServing');
  const isWrongFirm = ({ owner }: ProductRow) =>
    owner && (FIRM_NUMBER.test(owner) || packWords.makesNoFood(brandName(owner)));
  for (const row of rows) if (isWrongFirm(row)) tally.add('wrongBrand');
  const kcalEstimated = best.figures.kcal === null || best.row.estimated;
  const per100 = { ...completed(best, agreeing), kcal: best.kcal };
  const text = `${naming.name}, ${best.row.servingText}`;
  const english = rows.some((row) => row.english);

  const food: FoodDraft = {
    key,
    name: naming.name,
    brand: naming.brand,
    otherNames: [...naming.otherNames, ...others.map(({ name }) => productName(name))],
    source,
    unit,
    per100,
    kcalEstimated,
    parts,
    usual: serving.usual,
    measures: serving.measures,
    gramsPerMl: serving.gramsPerMl,
    state: stateOf({ text, parts, figures: per100 }),
    doubtful: false,
    generic: false,
    english,
    standing: productStanding({
      labelCalories: !kcalEstimated,
      labelServing: serving.measures.length > 0,
      complete: best.trust >= 4,
      english,
      rows: rows.length,
      scans: Math.max(...rows.map((row) => row.scans)),
    }),
  };
  return { food, pack: packOf(sameProduct) };
}
