import { formatQuantity, roundTo } from '../format';
import type { Loggable } from './entries';
import {
  defaultHelping,
  isAllowed,
  itemFor,
  likeMeasure,
  unitsOf,
  type FoodHelping,
  type Helping,
  type Measure,
} from './helpings';
import { kcalOf } from './nutrients';

/** More portions than this are rarely meant, unless they are small. */
const MANY_PORTIONS = 12;
const HEAPED_PLATE_GRAMS = 750;
const HEAPED_PLATE_KCAL = 1500;

/** The quantity to show after a change of measure: 100 g becomes 2 eggs, never 100. */
export function quantityIn(target: Measure, { quantity, measure }: Helping) {
  if (!target.amount || !measure.amount) return 1;
  const converted = (quantity * measure.amount) / target.amount;
  const orElse = (wanted: number, fallback: number) =>
    isAllowed({ quantity: wanted, measure: target }) ? wanted : fallback;

  if (target.unit) {
    const isOunces = target.unit.endsWith('oz');
    return orElse(roundTo(converted, converted < 10 || isOunces ? 1 : 0), isOunces ? 1 : 100);
  }

  // Two eggs stay two when they turn out to be large ones.
  const ratio = target.amount / measure.amount;
  if (!measure.unit && ratio > 0.5 && ratio < 2) return orElse(quantity, 1);
  const isSameAmount = measure.unit || Math.abs(converted - Math.round(converted)) < 0.01;
  return isSameAmount ? orElse(Math.round(converted), 1) : 1;
}

/** Whether a number just typed can be meant in this measure: 20 nuggets can, and 45 eggs cannot. */
export function isLikely(helping: Helping) {
  const { quantity, measure } = helping;
  const isFew = quantity <= MANY_PORTIONS || quantity * (measure.amount ?? 0) <= HEAPED_PLATE_GRAMS;
  return isAllowed(helping) && (Boolean(measure.unit) || isFew);
}

/** A question about a number of servings that is more like a weight, or null. */
export function doubtAboutAmount({ food, helping }: FoodHelping) {
  const { quantity, measure } = helping;
  if (measure.unit || quantity <= MANY_PORTIONS) return null;
  const kcal = kcalOf(itemFor(food, helping));
  const areCounted = ['whole', 'piece', 'slice'].includes(measure.kind ?? '');
  if (areCounted && kcal <= HEAPED_PLATE_KCAL) return null;
  const weight = formatQuantity(quantity, food.servingUnit ?? 'g');
  return `${formatQuantity(quantity, 'servings')} come to ${formatQuantity(kcal, 'kcal', 0)}. Did you mean ${weight}?`;
}

/** An amount that was chosen for one food, for its correction or its raw or cooked form. */
export function carryHelping(helping: Helping, from: Loggable, to: Loggable): Helping {
  const { quantity, measure } = helping;
  const serving = defaultHelping(to);
  if (helping.isPlaceholder) return serving;

  // The serving stays the serving, whatever it is now called and weighs.
  const isServing = !serving.isPlaceholder && measure.label === defaultHelping(from).measure.label;
  const like = likeMeasure(
    to,
    isServing ? { ...measure, amount: serving.measure.amount } : measure,
  );
  if (like) return { quantity, measure: like };
  const [weight] = unitsOf(to);
  return weight && measure.amount
    ? { quantity: quantityIn(weight, helping), measure: weight }
    : serving;
}

function stepSize({ unit }: Measure, near: number) {
  if (unit === 'g' || unit === 'ml') return near < 50 ? 5 : 10;
  if (near < 0.5) return 0.25;
  return near < 1 ? 0.5 : 1;
}

/** The next round quantity up or down; the same quantity at either limit. */
export function stepQuantity({ quantity, measure }: Helping, direction: 1 | -1) {
  const beside = quantity + direction * 1e-6;
  const step = stepSize(measure, beside);
  const next = (direction > 0 ? Math.ceil : Math.floor)(beside / step) * step;
  return isAllowed({ quantity: next, measure }) ? next : quantity;
}
