import { formatNumber, formatQuantity } from '../../format';
import type { LabelStyle } from '../entries';
import type { Nutrients, ServingUnit } from '../food';
import { kcalOfMacros, KJ_PER_KCAL, NUTRIENT_KEYS } from '../nutrients';
import { printedUnitOf, SODIUM_MG_PER_SALT_G, type FigureKey } from './fields';

/** Pure fat. */
const MOST_KCAL_PER_GRAM = 9.02;
/** Honey and syrup. */
const MOST_GRAMS_PER_ML = 1.45;
const MOST_SALT_GRAMS = 100;
const MUCH_SALT_GRAMS = 25;
const MACROS = ['protein', 'carbs', 'fat'] as const;

/** Labels round their figures, and their serving's weight. */
const passes = (figure: number, limit: number, step = 1) => figure > limit * 1.1 + step;

/** Why no food can have these nutrients in `size` g or ml, by the figure at fault. */
export function impossibleFigures(
  nutrients: Nutrients,
  size: number | null,
  style: LabelStyle & { servingUnit: ServingUnit },
) {
  const problems: Partial<Record<FigureKey, string>> = {};
  const within = size ? formatQuantity(size, style.servingUnit) : 'a serving';
  const grams = (size ?? Infinity) * (style.servingUnit === 'ml' ? MOST_GRAMS_PER_ML : 1);
  const noFoodHas = (key: FigureKey, unit: string) =>
    `No food has ${formatQuantity((nutrients[key] ?? 0) / printedUnitOf(key, style), unit)} in ${within}`;

  if (size && passes(nutrients.kcal, size * MOST_KCAL_PER_GRAM, 5)) {
    const unit = style.energyUnit;
    const question = unit === 'kJ' ? 'for a larger amount' : 'in kJ, or for a larger amount';
    problems.kcal = `${noFoodHas('kcal', unit)}. Is that figure ${question}?`;
  }
  const salt = (nutrients.sodium ?? 0) / SODIUM_MG_PER_SALT_G;
  if (salt > MOST_SALT_GRAMS || passes(salt, grams)) {
    problems.sodium =
      style.saltUnit === 'salt'
        ? `${noFoodHas('sodium', 'g of salt')}. Is that sodium, in mg?`
        : noFoodHas('sodium', 'mg of sodium');
  }
  for (const key of NUTRIENT_KEYS) {
    const isTooMuch = key !== 'sodium' && (nutrients[key] ?? 0) > grams + 1;
    if (isTooMuch) problems[key] = noFoodHas(key, `g of ${key}`);
  }
  const macros = MACROS.reduce((sum, key) => sum + (nutrients[key] ?? 0), 0);
  if (passes(macros, grams) && !MACROS.some((key) => problems[key])) {
    problems.carbs = `Protein, carbs and fat make ${formatQuantity(macros, 'g')} in ${within}`;
  }
  return problems;
}

/** A question about a serving's figures that do not fit each other, or null. They can be saved. */
export function doubtAbout(food: Nutrients) {
  const { kcal, carbs, fiber, sugar, sodium } = food;
  const fromMacros = kcalOfMacros(food);
  const leeway = Math.max(20, fromMacros / 4);
  // Some labels count fibre among the carbs and some beside them, at about 2 kcal a gram.
  const isLow = kcal < fromMacros - leeway - 4 * (fiber ?? 0);
  const hasMacros = MACROS.every((key) => food[key] !== null);
  const isHigh = hasMacros && kcal > fromMacros + leeway + 2 * (fiber ?? 0);

  if (isLow || isHigh) {
    const looksLikeKj = Math.abs(kcal / KJ_PER_KCAL - fromMacros) < leeway && isHigh;
    const question = looksLikeKj ? 'Is that figure in kJ?' : 'Is one of them mistyped?';
    const sum = formatNumber(fromMacros, 0);
    const stated = formatQuantity(kcal, 'kcal', 0);
    return `The protein, carbs and fat make about ${sum} kcal a serving, not ${stated}. ${question}`;
  }
  if (carbs !== null && (sugar ?? 0) > carbs + 1) {
    return 'Sugar is part of the carbs, so it cannot be more than them. Are the two swapped?';
  }
  const salt = (sodium ?? 0) / SODIUM_MG_PER_SALT_G;
  if (salt > MUCH_SALT_GRAMS) {
    return `That is ${formatQuantity(salt, 'g')} of salt a serving. Are salt and sodium mixed up?`;
  }
  return null;
}
