import type { ServingUnit } from '@tracker/core/food/food';
import type { FoodDraft } from '../catalogueFood';
import type { NameParts } from '../clean/nameParts';
import type { ProductRow } from '../sources/sourceRow';
import { measuredDensity } from './density';
import { withKinds } from './kinds';
import { canBeServed, timesOne, type Measure } from './measure';
import { readWordings } from './wording';

const FOR_SMALL_CHILDREN =
  /\b(?:ages? \d ?(?:-|to) ?[34]|under (?:age )?[45]|toddlers?|infants?)\b/i;
const BABY_FOOD = /\b(?:baby|babies|toddler|infant)/i;

/** Whether a food for everyone was published with the second, smaller serving on its label. */
export const hasChildsServing = ({ servingText, name, category }: ProductRow) =>
  FOR_SMALL_CHILDREN.test(servingText) && !BABY_FOOD.test(`${name} ${category}`);

/** A label's serving, in each way that the label says it. */
function labelMeasures(row: ProductRow, parts: NameParts): Measure[] {
  const { servingAmount: amount, servingText, unit } = row;
  if (amount === null || !canBeServed({ amount })) return [];
  const wordings = readWordings(servingText).map(({ count, noun }) => ({ count, noun, amount }));
  if (wordings.length > 0) return withKinds(wordings, { parts, unit, isPacket: true });
  // A bare 100 g is what the figures are for, and no serving.
  return amount === 100 ? [] : [{ count: 1, noun: 'serving', amount, kind: 'serving' }];
}

/** The serving of the first row that gives it in household words, or else of the first with one. */
export function servingOf(
  rows: ProductRow[],
  parts: NameParts,
  unit: ServingUnit,
): Pick<FoodDraft, 'usual' | 'measures' | 'gramsPerMl'> {
  const servings = rows.map((row) => {
    const measures = labelMeasures(row, parts);
    if (!hasChildsServing(row)) return { usual: measures[0], measures };
    const household = measures.filter(({ kind }) => kind !== 'serving');
    return { usual: undefined, measures: household.map((measure) => timesOne(measure, 1)) };
  });
  const { usual, measures = [] } =
    servings.find(({ usual }) => usual && usual.noun !== 'serving') ??
    servings.find(({ usual }) => usual) ??
    servings[0] ??
    {};
  return { usual, measures, gramsPerMl: unit === 'g' ? measuredDensity(measures) : undefined };
}
