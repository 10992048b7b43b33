import type { LocalDate } from '@tracker/core/dates';
import {
  MEALS,
  type Loggable,
  type Meal,
  type MealItem,
  type MealSlot,
} from '@tracker/core/food/entries';
import { kcalOf, type NutrientKey } from '@tracker/core/food/nutrients';
import { describeAmount } from '@tracker/core/food/portionLabels';
import { formatCount, formatQuantity } from '@tracker/core/format';
import { dayLabel } from './dayLabel';

export const MEAL_NAMES: Record<Meal, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snack',
};

export const MEAL_CHOICES = MEALS.map((meal) => ({ value: meal, label: MEAL_NAMES[meal] }));

export const NUTRIENT_NAMES: Record<NutrientKey, string> = {
  protein: 'Protein',
  carbs: 'Carbs',
  fat: 'Fat',
  fiber: 'Fiber',
  sugar: 'Sugar',
  sodium: 'Sodium',
};

export const unitOfNutrient = (key: NutrientKey) => (key === 'sodium' ? 'mg' : 'g');

export const SOURCE_CREDITS: Partial<Record<string, string>> = {
  own: 'Your own food',
  starter: 'Built-in everyday foods',
  'usda-survey': 'USDA FoodData Central, survey foods',
  'usda-sr-legacy': 'USDA FoodData Central, standard reference',
  'usda-branded': "USDA FoodData Central, from the maker's label",
  openfoodfacts:
    'Contains information from Open Food Facts, made available under the Open Database License',
};

export const kcalText = (kcal: number) => formatQuantity(kcal, 'kcal');

/** "42 kcal per 100 ml", for a food whose weight is known. */
export const kcalPerHundredText = ({ kcal, servingAmount, servingUnit }: Loggable) =>
  servingAmount &&
  `${formatQuantity((100 * kcal) / servingAmount, 'kcal', 0)} per 100 ${servingUnit ?? 'g'}`;

/** "1,238 kcal left", or "40 kcal over". */
export const kcalLeftText = (left: number) =>
  `${kcalText(Math.abs(left))} ${left < 0 ? 'over' : 'left'}`;

/** The brand, unless the name says it already. */
export const brandToShow = ({ name, brand }: Loggable) =>
  brand && !name.toLowerCase().includes(brand.toLowerCase()) ? brand : null;

/** "Larkfield · 1 can (355 ml)". */
export const itemDetail = (item: MealItem) =>
  [brandToShow(item), describeAmount(item)].filter(Boolean).join(' · ');

export const itemNames = (items: readonly MealItem[]) => items.map(({ name }) => name).join(' · ');

/** "3 foods · 420 kcal". */
export const itemsSummary = (items: readonly MealItem[]) =>
  `${formatCount(items.length, 'food')} · ${kcalText(items.reduce((sum, item) => sum + kcalOf(item), 0))}`;

/** "Lunch · Today". */
export const slotLabel = ({ meal, date }: MealSlot, today: LocalDate) =>
  `${MEAL_NAMES[meal]} · ${dayLabel(date, today)}`;
