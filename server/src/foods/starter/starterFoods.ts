import { servingUnitSchema, type Nutrients } from '@tracker/core/food/food';
import { foldedWords } from '@tracker/core/food/words';
import type { FoodDraft } from '../catalogueFood';
import { nameParts } from '../clean/nameParts';
import { stateOf } from '../clean/states';
import { measuredDensity } from '../measures/density';
import { withKinds } from '../measures/kinds';
import { readWordings } from '../measures/wording';
import { STANDING } from '../search/weights';
import { DAIRY, FRUIT, GRAINS, PROTEIN, VEGETABLES } from './ingredients';
import { DISHES, DRINKS, SNACKS } from './prepared';

// A line of the tables has five columns:
//   name, after a * for a staple, which wins ties; then any varieties, each with =code if a
//     publisher has figures for it
//   the code of the published food: the survey's (8 digits), SR Legacy's or CoFID's (with a dash)
//   g or ml
//   per 100, for when that food is not at hand: kcal, protein, carbs, fat, fiber, sugar and
//     sodium in mg; ? is unknown
//   portions as label=amount, the default first
const TABLES = [FRUIT, VEGETABLES, GRAINS, PROTEIN, DAIRY, DISHES, SNACKS, DRINKS];

export interface StarterFood extends FoodDraft {
  /** Keys of the published foods that it is a plain name for: a variety's own, then its parent's. */
  references: string[];
}

function publishedKey(code: string): string {
  if (code.includes('-')) return `cofid-${code}`;
  return `${code.length === 8 ? 'usda-survey' : 'usda-sr-legacy'}-${code}`;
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
  const per100 = readFigures(figures);
  const wordings = portions.split('; ').flatMap((portion) => {
    const [label = '', amount] = portion.split('=');
    return readWordings(label).map((wording) => ({ ...wording, amount: Number(amount) }));
  });
  return names.map((variety, at) => {
    const [name = '', ...ownCode] = variety.split('=');
    const parts = nameParts(name);
    const measures = withKinds(wordings, { parts, unit, isPacket: false });
    return {
      key: `starter-${foldedWords(name).join('-')}`,
      references: [...ownCode, code].map(publishedKey),
      name,
      brand: null,
      source: 'starter',
      unit,
      per100,
      kcalEstimated: false,
      parts,
      usual: measures[0],
      measures,
      gramsPerMl: unit === 'g' ? measuredDensity(measures) : undefined,
      state: stateOf({ text: name, parts, figures: per100 }),
      otherNames: [],
      generic: true,
      english: true,
      standing: at === 0 ? standing : STANDING.variety,
    };
  });
}

/** Everyday foods that need no download, and that lead the results in the full catalogue too. */
export const starterFoods = (): StarterFood[] =>
  TABLES.flatMap((table) => table.trim().split('\n')).flatMap(readLine);
