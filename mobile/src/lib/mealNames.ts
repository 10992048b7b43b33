import type { LocalDate } from '@tracker/core/dates';
import type { DiaryMeal, Meal } from '@tracker/core/food/entries';
import { dayLabel } from './dayLabel';

export const MEAL_NAMES: Record<Meal, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snack',
};

/** "Lunch · Today". */
export const mealLabel = ({ meal, date }: DiaryMeal, today: LocalDate) =>
  `${MEAL_NAMES[meal]} · ${dayLabel(date, today)}`;
