import type { NutrientKey } from '@tracker/core/food/nutrients';
import { formatQuantity } from '@tracker/core/format';

export const NUTRIENT_NAMES: Record<NutrientKey, string> = {
  protein: 'Protein',
  carbs: 'Carbs',
  fat: 'Fat',
  fiber: 'Fiber',
  sugar: 'Sugar',
  sodium: 'Sodium',
};

export const unitOfNutrient = (key: NutrientKey) => (key === 'sodium' ? 'mg' : 'g');

export const kcalText = (kcal: number) => formatQuantity(kcal, 'kcal');

/** "1,238 kcal left", or "40 kcal over". */
export const kcalLeftText = (left: number) =>
  `${kcalText(Math.abs(left))} ${left < 0 ? 'over' : 'left'}`;
