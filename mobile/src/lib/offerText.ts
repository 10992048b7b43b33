import type { LocalDate } from '@tracker/core/dates';
import { itemFor } from '@tracker/core/food/helpings';
import type { KeptMeal } from '@tracker/core/food/keptMeals';
import { kcalOf } from '@tracker/core/food/nutrients';
import type { Offer } from '@tracker/core/food/offers';
import { describeAmount } from '@tracker/core/food/portionLabels';
import { dotted } from '@tracker/core/text';
import { brandToShow } from './itemText';
import { mealLabel } from './mealNames';
import { kcalText } from './nutrientText';

/** What a row says of an offer: its calories, and then its amount and whose food it is. */
export function offerText({ food, helping }: Offer) {
  const item = itemFor(food, helping);
  const { estimated } = helping.measure;
  const hedge = (helping.isPlaceholder && 'per ') || (estimated && 'about ') || '';
  const amount = hedge + describeAmount(item);
  return {
    kcal: `${item.kcalEstimated || estimated ? '≈ ' : ''}${kcalText(kcalOf(item))}`,
    detail: dotted(
      item.source === 'quick' && item.servings === 1 ? 'other nutrients unknown' : amount,
      brandToShow(item) ?? (item.source === 'own' && 'Your food'),
      item.menuYear !== undefined && `${item.menuYear} menu`,
    ),
  };
}

/** Typed words that were changed or left out: "‘bananna’ read as ‘banana’". */
export function wordsNote({ respelt = [], unmatched = [], question }: Offer) {
  const leftOut = `‘${unmatched.join(' ')}’`;
  return dotted(
    ...respelt.map(({ typed, meant }) => `‘${typed}’ read as ‘${meant}’`),
    unmatched.length > 0 && !question?.includes(leftOut) && `${leftOut} not matched`,
  );
}

export const keptMealName = (meal: KeptMeal, today: LocalDate) =>
  'name' in meal ? meal.name : mealLabel(meal, today);
