import { daysBetween, weekdayOf, type LocalDate } from '../dates';
import { MEALS, type DiaryMeal, type FoodEntry, type MealItem } from './entries';
import { foodKey } from './eatenFoods';
import { wordSet } from './reader/wordLists';
import { searchWords } from './words';

const MOST_BY_NAME = 5;
const MOST_BY_FOODS = 2;

const WEEKDAYS = searchWords('sunday monday tuesday wednesday thursday friday saturday');
const MONTHS = searchWords(
  'january february march april may june july august september october november december',
);
const NEAR_DAYS = ['today this', 'yesterday'];
const MEAL_WORDS = {
  breakfast: 'breakfast morning',
  lunch: 'lunch',
  dinner: 'dinner supper evening night',
  snack: 'snack',
};
const SAYS_NOTHING = wordSet('my the a same as again last from on for and with');

/** A template, or a meal of the diary. */
export type KeptMeal = { id: string; items: readonly MealItem[] } & ({ name: string } | DiaryMeal);

export interface FoundMeal {
  meal: KeptMeal;
  /** `name` is all of a template's name, or whole words for when a meal was eaten. */
  by: 'name' | 'partOfName' | 'foods';
}

const tellingWords = (text: string) => searchWords(text).filter((word) => !SAYS_NOTHING.has(word));

function wordsForWhen({ date, meal }: DiaryMeal, today: LocalDate) {
  const [, month = 1, day] = date.split('-').map(Number);
  const near = NEAR_DAYS[daysBetween(date, today)] ?? '';
  return `${MEAL_WORDS[meal]} ${near} ${WEEKDAYS[weekdayOf(date)]} ${day} ${MONTHS[month - 1]}`;
}

/** One day's entries as meals. */
export const mealsOfDay = (date: LocalDate, entries: readonly FoodEntry[]): KeptMeal[] =>
  MEALS.map((meal) => ({
    id: `${date} ${meal}`,
    date,
    meal,
    items: entries.filter((entry) => entry.meal === meal),
  })).filter(({ items }) => items.length > 0);

/** Only the last word typed may be unfinished, and a letter or two would find every meal. */
const hasAll = (words: string[], typed: string[]) =>
  typed.join('').length > 2 &&
  typed.every((start, at) =>
    words.some((word) => (at === typed.length - 1 ? word.startsWith(start) : word === start)),
  );

/** A breakfast eaten thirty times is offered once. Templates all stay. */
function withoutRepeats(found: FoundMeal[]) {
  const seen = new Set<string>();
  return found.filter(({ meal }) => {
    const foods = meal.items.map(foodKey).sort().join();
    const isNew = 'name' in meal || !seen.has(foods);
    seen.add(foods);
    return isNew;
  });
}

/** Finds templates by name, past meals by when they were eaten, and both by their foods. */
export class KeptMeals {
  private readonly meals;

  /** `meals` come in the order that they are to be offered in. */
  constructor(meals: readonly KeptMeal[], today: LocalDate) {
    this.meals = meals.map((meal) => ({
      meal,
      name: tellingWords('name' in meal ? meal.name : wordsForWhen(meal, today)),
      foods: searchWords(meal.items.map((item) => `${item.name} ${item.loggedAs ?? ''}`).join(' ')),
    }));
  }

  /** `foods` are the names that the reader found in `text`, without amounts or an occasion. */
  matching(text: string, foods: string): FoundMeal[] {
    const [typed, typedFoods] = [tellingWords(text), tellingWords(foods)];
    const found: Record<FoundMeal['by'], FoundMeal[]> = { name: [], partOfName: [], foods: [] };
    const add = (meal: KeptMeal, by: FoundMeal['by']) => found[by].push({ meal, by });
    for (const { meal, name, foods: held } of this.meals) {
      const isTemplate = 'name' in meal;
      if (hasAll(name, typed)) {
        const [whole, within] = isTemplate ? [name, typed] : [typed, name];
        add(meal, whole.every((word) => within.includes(word)) ? 'name' : 'partOfName');
      } else if (isTemplate && hasAll(name, typedFoods)) add(meal, 'partOfName');
      else if (meal.items.length > 1 && hasAll(held, typedFoods)) add(meal, 'foods');
    }
    return [
      ...withoutRepeats([...found.name, ...found.partOfName]).slice(0, MOST_BY_NAME),
      ...withoutRepeats(found.foods).slice(0, MOST_BY_FOODS),
    ];
  }
}
