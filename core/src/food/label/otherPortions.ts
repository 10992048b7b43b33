import type { Loggable } from '../entries';
import { MOST_PORTIONS, servingAmountSchema, type Portion, type ServingUnit } from '../food';
import { hasUsualAmount, listedPortions, unitsOf, UNIT_SIZES } from '../helpings';
import { labelForOne, readPortionLabel, weightText, WEIGHT_NOTE } from '../portionLabels';

/** "3 cookies" of 33 g is "1 cookie" of 11 g. */
function oneOf({ label, amount }: Portion) {
  const { count, noun } = readPortionLabel(label);
  return { label: labelForOne(noun), amount: amount / count };
}

const isWeight = ({ kind, label }: Portion) =>
  kind === 'weight' || readPortionLabel(label).noun in UNIT_SIZES;

/**
 * How much heavier the player found the thing that the serving counts. A serving of another
 * thing, or a helping with no shape, says nothing about the food's other portions.
 */
function reweighing(before: Portion, after: Portion) {
  const [was, is] = [oneOf(before), oneOf(after)];
  const isShapeless = before.kind === 'serving' || was.label === '1 serving' || isWeight(before);
  return was.label === is.label && !isShapeless ? is.amount / was.amount : 1;
}

/** The portions that a corrected food keeps beside its `serving`, whose weight they follow. */
export function otherPortions(original: Loggable, serving: Portion, unit: ServingUnit): Portion[] {
  const unitSize = unitsOf(original).find((measure) => measure.unit === unit)?.amount;
  if (!unitSize) return [];
  const [first, ...others] = listedPortions(original).map((portion) => ({
    ...portion,
    amount: portion.amount / unitSize,
  }));
  const factor = first && hasUsualAmount(original) ? reweighing(first, serving) : 1;

  // An ounce, a cup of a drink and a pack with its weight printed on it cannot change.
  const isFixed = (portion: Portion) =>
    isWeight(portion) ||
    (portion.kind === 'volume' && unit === 'ml') ||
    (portion.kind === 'container' && !portion.estimated && portion.amount !== first?.amount);

  return others
    .filter(({ label }) => readPortionLabel(label).text !== readPortionLabel(serving.label).text)
    .map((portion) => {
      const amount = portion.amount * (isFixed(portion) ? 1 : factor);
      const label = portion.label.replace(WEIGHT_NOTE, ` (${weightText(amount, unit)})`);
      return { ...portion, label, amount };
    })
    .filter(({ amount }) => servingAmountSchema.safeParse(amount).success)
    .slice(0, MOST_PORTIONS - 1);
}
