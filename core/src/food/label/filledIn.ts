import { parseAmount } from '../../amounts';
import { editableNumber } from '../../format';
import { itemKeysOf } from '../barcode';
import type { LabelStyle, Loggable } from '../entries';
import type { ServingUnit } from '../food';
import { defaultHelping, hasUsualAmount, itemFor, unitMeasure } from '../helpings';
import { scaleNutrients } from '../nutrients';
import { WEIGHT_NOTE } from '../portionLabels';
import { BLANK_LABEL, mapFigures, printedUnitOf, type TypedLabel } from './fields';

/** The food that a form was filled in from, and how its label was typed, if it was. */
export interface LabelOrigin {
  food: Loggable;
  style?: LabelStyle;
}

const servingOf = (food: Loggable) => itemFor(food, defaultHelping(food));

/** A catalogue's figures are by weight. Those typed for a serving stay that serving's. */
export const figuresFollowWeight = ({ food, style }: LabelOrigin) =>
  Boolean(food.servingAmount) && style?.basis !== 'serving';

function weightIn(unit: ServingUnit, food: Loggable) {
  const { servingAmount } = servingOf(food);
  return servingAmount ? servingAmount / unitMeasure(unit, food).amount : null;
}

export const filledSize = ({ food }: LabelOrigin, unit: ServingUnit) =>
  hasUsualAmount(food) ? weightIn(unit, food) : null;

/** The origin's nutrients on the label's basis, or null if that needs a serving size it lacks. */
export function filledNutrients(
  origin: LabelOrigin,
  { basis, servingUnit }: Pick<TypedLabel, 'basis' | 'servingUnit'>,
  size: number | null,
) {
  const serving = servingOf(origin.food);
  const byWeight = figuresFollowWeight(origin);
  if (basis === 'serving' && !byWeight) return scaleNutrients(serving, 1);
  const given = (!byWeight && size) || weightIn(servingUnit, origin.food);
  const wanted = basis === 'hundred' ? 100 : (size ?? filledSize(origin, servingUnit));
  return given && wanted ? scaleNutrients(serving, wanted / given) : null;
}

/** What the fields that the player has not typed in show. */
export function filledTexts(origin: LabelOrigin, label: TypedLabel) {
  const filled = filledSize(origin, label.servingUnit);
  const typed = label.servingAmount === null ? { value: filled } : parseAmount(label.servingAmount);
  const nutrients = filledNutrients(origin, label, 'value' in typed ? typed.value : null);
  const figures = mapFigures((key) => {
    const figure = nutrients?.[key];
    const isSalt = key === 'sodium' && label.saltUnit === 'salt';
    return editableNumber(figure && figure / printedUnitOf(key, label), isSalt ? 3 : 2);
  });
  return { ...figures, servingAmount: editableNumber(filled) };
}

/** The form for a food as it opens, in the style that its label was typed in. */
export function typedLabelOf({ food, style }: LabelOrigin): TypedLabel {
  const hasServing = hasUsualAmount(food);
  const servingName = hasServing ? (servingOf(food).servingLabel ?? '') : '';
  return {
    ...BLANK_LABEL,
    basis: hasServing ? 'serving' : 'hundred',
    ...style,
    ...mapFigures(() => null),
    name: food.name,
    brand: food.brand ?? '',
    barcode: (itemKeysOf(food.barcode).length > 0 && food.barcode) || '',
    servingName: servingName.replace(WEIGHT_NOTE, '').replace(/^1 serving$/, ''),
    servingAmount: null,
    servingUnit: food.servingUnit ?? 'g',
  };
}
