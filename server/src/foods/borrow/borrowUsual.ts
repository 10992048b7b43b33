import type { FoodDraft } from '../catalogueFood';
import { hasSize } from '../measures/kinds';
import { distance, timesOne, type Measure } from '../measures/measure';
import { usualMeasure } from '../measures/usualMeasure';
import type { LikeFood } from './lenders';
import { middleLender, shareOf } from './votes';

const GLASS_ML = 250;
/** A bar or bag up to this weight is eaten whole, whatever its label calls a serving. */
const SNACK_PACK = 65;
/** A can or bottle up to this size is drunk at one go. */
const LARGEST_SINGLE_DRINK = 600;

/** An amount in the food's own measure weighs what it says, so only any other is an estimate. */
function helpingOf(food: FoodDraft, amount: number, isSpooned = false): Measure {
  const nearest = usualMeasure(food, amount, isSpooned);
  // One crumpet is a likelier helping than "1 serving" of half its weight.
  const one = food.measures.find(
    (measure) =>
      measure.kind === 'whole' && !hasSize(measure) && distance(measure.amount, amount) < 0.8,
  );
  const usual = nearest.noun === 'serving' && one ? one : nearest;
  const isOwn = food.measures.some(({ noun, estimated }) => noun === usual.noun && !estimated);
  return isOwn ? usual : timesOne(usual, usual.count, true);
}

/** The usual amount of a food that has none of its own, if like foods agree on one. */
export function borrowedUsual(food: FoodDraft, likes: LikeFood[]): Measure | undefined {
  const amount = middleLender(likes, ({ usual }) => usual?.amount, 0)?.usual?.amount;
  const pack = food.measures.find(({ kind, estimated }) => kind === 'container' && !estimated);
  const isDrink = food.unit === 'ml' && (amount ?? GLASS_ML) > 100 && food.state === 'ready';
  const largestSinglePack = isDrink
    ? LARGEST_SINGLE_DRINK
    : amount && Math.max(1.7 * amount, Math.min(2.5 * amount, SNACK_PACK));
  if (
    pack &&
    largestSinglePack &&
    !food.generic &&
    pack.amount <= largestSinglePack &&
    pack.amount > (amount ?? 0) / 3
  )
    return pack;
  if (!amount) return isDrink && food.per100.kcal < 75 ? helpingOf(food, GLASS_ML) : undefined;

  const isSpooned = shareOf(likes, ({ usual }) => usual?.kind === 'volume') > 0.5;
  return helpingOf(food, amount, isSpooned);
}

/** Drops borrowed measures that the usual amount belies: a piece of three helpings, a tiny pack. */
export function dropMisfits(food: FoodDraft): void {
  const helping = food.usual?.amount;
  if (!helping) return;
  const isMisfit = (one: Measure) =>
    one.estimated &&
    !hasSize(one) &&
    (one.kind === 'container'
      ? one.amount < helping / 2
      : one.kind === 'whole' && !!food.parts.counted && one.amount > 2.5 * helping);
  const kinds = food.measures.filter(isMisfit).map(({ kind }) => kind);
  if (kinds.length > 0) {
    food.measures = food.measures.filter((one) => !one.estimated || !kinds.includes(one.kind));
  }
}
