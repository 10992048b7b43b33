import { servingUnitSchema, type Nutrients } from '@tracker/core/food/food';
import { foldedWords } from '@tracker/core/food/words';
import type { CatalogueFood } from '../catalogueFood';
import { portionOf, withFallbackPortion } from '../clean/portions';
import { STANDING } from '../search/weights';
import { DAIRY, FRUIT, GRAINS, PROTEIN, VEGETABLES } from './ingredients';
import { DISHES, DRINKS, SNACKS } from './prepared';

// A line of the tables has five columns:
//   name, after a * for a staple, which wins ties; then any varieties that share its figures
//   the USDA food that it is rounded from, and hides: a survey code (8 digits) or an SR number
//   g or ml
//   per 100: kcal, protein, carbs, fat, fiber, sugar and sodium in mg; ? is unknown
//   portions as label=amount, the default first
const TABLES = [FRUIT, VEGETABLES, GRAINS, PROTEIN, DAIRY, DISHES, SNACKS, DRINKS];

export interface StarterFood extends CatalogueFood {
  /** The key of the USDA food that this one stands for in search. */
  reference: string;
}

function readFigures(figures: string): Nutrients {
  const values = figures.split(' ');
  const at = (column: number) => (values[column] === '?' ? null : Number(values[column]));
  return {
    kcal: Number(values[0]),
    protein: at(1),
    carbs: at(2),
    fat: at(3),
    fiber: at(4),
    sugar: at(5),
    sodium: at(6),
  };
}

function readLine(line: string): StarterFood[] {
  const [marked = '', code = '', unitName, figures = '', portions = ''] = line.split(' | ');
  const names = marked.replace('*', '').split('; ');
  const standing = marked.startsWith('*') ? STANDING.staple : STANDING.starter;
  const unit = servingUnitSchema.parse(unitName);
  const measures = portions.split('; ').map((portion) => {
    const [label = '', amount] = portion.split('=');
    return portionOf(label, Number(amount), unit);
  });
  return names.map((name, at) => ({
    key: `starter-${foldedWords(name).join('-')}`,
    reference: `${code.length === 8 ? 'usda-survey' : 'usda-sr-legacy'}-${code}`,
    name,
    brand: null,
    source: 'starter',
    unit,
    per100: readFigures(figures),
    kcalEstimated: false,
    portions: withFallbackPortion(measures, unit),
    otherNames: [],
    generic: true,
    english: true,
    standing: at === 0 ? standing : STANDING.variety,
  }));
}

/** Everyday foods that need no download, and that lead the results in the full catalogue too. */
export const starterFoods = (): StarterFood[] =>
  TABLES.flatMap((table) => table.trim().split('\n')).flatMap(readLine);
