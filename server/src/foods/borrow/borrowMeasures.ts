import type { PortionKind } from '@tracker/core/food/food';
import type { FoodDraft } from '../catalogueFood';
import type { NameParts } from '../clean/nameParts';
import { hasSize, kindOf, thingIn } from '../measures/kinds';
import { timesOne, type Measure } from '../measures/measure';
import { usualMeasure } from '../measures/usualMeasure';
import type { Lender, LikeFood } from './lenders';
import { middleLender, shareOf } from './votes';

const GLASS_ML = 250;
/** A can or bottle up to this size is drunk at one go. */
const LARGEST_SINGLE_DRINK = 600;

/** One piece, slice or pack, in every size that the middle lender has. */
function lentMeasures(likes: LikeFood[], kind: PortionKind, parts: NameParts): Measure[] {
  const { counted } = parts;
  const weightOfOne = (lender: Lender) => {
    const measure = lender.measures.find((one) => one.kind === kind && !hasSize(one));
    return measure && measure.amount / measure.count;
  };
  // What is named in the plural surely comes in pieces, even if few labels count them.
  const lender = middleLender(likes, weightOfOne, kind === 'whole' && counted ? 0.1 : 0.35);
  return (lender?.measures ?? [])
    .filter((measure) => measure.kind === kind)
    .map((measure): Measure => ({ ...timesOne(measure, 1), estimated: true }))
    .flatMap((one) => {
      const fits = kind !== 'whole' || kindOf(one, { parts, unit: 'g', isPacket: false }) === kind;
      // A label's "1 cookie" is one biscuit of "Ginger biscuits", but a wing is no chicken liver.
      return fits ? one : counted && !hasSize(one) ? { ...one, noun: counted } : [];
    });
}

/** Gives `food` the `kinds` of measure and the density that it lacks, where like foods agree. */
export function borrowMeasures(food: FoodDraft, likes: LikeFood[], kinds: PortionKind[]): void {
  const leastLikeness = (likes[0]?.likeness ?? 0) / 2;
  const sameThings = likes.filter(
    (like) => like.sharesHead && like.likeness > leastLikeness && like.lender.unit === food.unit,
  );
  for (const kind of sameThings.length > 0 ? kinds : []) {
    if (food.measures.some((measure) => measure.kind === kind)) continue;
    const own = food.measures.map(({ noun }) => thingIn(noun));
    const lent = lentMeasures(sameThings, kind, food.parts);
    food.measures = [...food.measures, ...lent.filter(({ noun }) => !own.includes(thingIn(noun)))];
  }
  food.gramsPerMl ??= middleLender(likes, ({ gramsPerMl }) => gramsPerMl, 0.2)?.gramsPerMl;
}

/** The usual amount of a food that has none of its own, if like foods agree on one. */
export function borrowedUsual(food: FoodDraft, likes: LikeFood[]): Measure | undefined {
  const amount = middleLender(likes, ({ usual }) => usual?.amount, 0.05)?.usual?.amount;
  const pack = food.measures.find(({ kind, estimated }) => kind === 'container' && !estimated);
  const isDrink = food.unit === 'ml' && (amount ?? GLASS_ML) > 100;
  const largestSinglePack = isDrink ? LARGEST_SINGLE_DRINK : 1.7 * (amount ?? 0);
  if (pack && !food.generic && pack.amount <= largestSinglePack) return pack;
  if (!amount) return isDrink ? helpingOf(food, GLASS_ML) : undefined;

  const isSpooned = shareOf(likes, ({ usual }) => usual?.kind === 'volume') > 0.5;
  return helpingOf(food, amount, isSpooned);
}

/** An amount in the food's own measure weighs what it says, so only any other is an estimate. */
function helpingOf(food: FoodDraft, amount: number, isSpooned = false): Measure {
  const usual = usualMeasure(food, amount, isSpooned);
  const isOwn = food.measures.some(({ noun, estimated }) => noun === usual.noun && !estimated);
  return isOwn ? usual : { ...usual, estimated: true };
}
