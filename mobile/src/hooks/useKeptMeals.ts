import { datesUpTo, type LocalDate } from '@tracker/core/dates';
import type { MealTemplate } from '@tracker/core/food/entries';
import { KeptMeals, mealsOfDay } from '@tracker/core/food/keptMeals';
import type { KnownFoods } from '@tracker/core/food/knownFoods';
import { byName } from '@tracker/core/text';
import { recordsOf, useRecordList } from '@/store/records';
import { useToday } from './useToday';

/** Older meals are copied from the diary. */
const DAYS_SEARCHED = 60;

const built = new WeakMap<KnownFoods, { templates: object; meals: KeptMeals }>();

function keptMeals(known: KnownFoods, templates: readonly MealTemplate[], today: LocalDate) {
  const last = built.get(known);
  if (last?.templates === templates) return last.meals;
  const entries = recordsOf('foodEntry');
  const latestFirst = datesUpTo(today, DAYS_SEARCHED).reverse();
  const eaten = latestFirst.flatMap((date) => mealsOfDay(date, entries.on(date)));
  const meals = new KeptMeals([...[...templates].sort(byName), ...eaten], today);
  built.set(known, { templates, meals });
  return meals;
}

/** The templates and past meals that a line names. The diary is read as it was when `known` was. */
export function useKeptMeals(text: string, foods: string, known: KnownFoods) {
  const templates = useRecordList('mealTemplate');
  const today = useToday();
  if (!text.trim()) return [];
  return keptMeals(known, templates, today).matching(text, foods);
}
