import { eatenFoodsOf } from '../../eatenFoods';
import { mealItemSchema } from '../../entries';
import { itemFor } from '../../helpings';
import { KnownFoods } from '../../knownFoods';
import { readLine } from '../readLine';

export const TODAY = '2027-01-06';

/** Reads `line` offline, for a player whose own foods these are. */
export function readOffline(line, foods, { entries = [], portions = [], ...options }: any = {}) {
  const own = foods.map((food) => ({ ...food, id: food.name, createdAt: TODAY }));
  const known = new KnownFoods(eatenFoodsOf(entries), own, TODAY, portions);
  return readLine(line, { known, ...options });
}

export const saved = ({ food, helping }) => mealItemSchema.parse(itemFor(food, helping));

/** Grams or millilitres. */
export function amountOf(proposal) {
  const { servingAmount, servings } = saved(proposal);
  return Math.round(servingAmount! * servings * 10) / 10;
}
