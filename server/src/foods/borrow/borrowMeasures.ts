import type { PortionKind } from '@tracker/core/food/food';
import type { FoodDraft } from '../catalogueFood';
import type { NameParts } from '../clean/nameParts';
import { hasSize, hasWhole, isMiniature, kindOf, sizeIn, thingIn } from '../measures/kinds';
import { timesOne, type Measure } from '../measures/measure';
import type { Lender, LikeFood } from './lenders';
import { middleLender } from './votes';

/** The share of like foods that must have a sort of measure for it to be lent. */
const LEAST_SHARE = { ofAny: 0.35, ofExpected: 0.1, ofDensity: 0.2, ofShape: 0.3 };
const SNACK_SHAPES = ['cookie', 'cracker', 'bar'];
const LEAST_SNACK_KCAL = 300;
/** A maker's bowl is no bowl at home, and a "slice with gravy" is one dish's. */
const NOT_LENT = /^(?:bowl|plate|pot pie|kit)| with |,/;
const DRINK_CONTAINERS = ['can', 'bottle'];

type Wanted = (measure: Measure) => boolean;

/** One of the wanted measure, in every size that the middle lender has. */
function lent(
  likes: LikeFood[],
  parts: NameParts,
  isWanted: Wanted,
  leastShare: number,
): Measure[] {
  const isMini = isMiniature(parts);
  const weightOfOne = ({ measures }: Lender) => {
    const plain = measures.find(
      (one) =>
        isWanted(one) && (isMini && one.kind === 'whole' ? sizeIn(one) === 'mini' : !hasSize(one)),
    );
    return plain && plain.amount / plain.count;
  };
  const measures = middleLender(likes, weightOfOne, leastShare)?.measures ?? [];
  return measures.filter(isWanted).map((measure) => timesOne(measure, 1, true));
}

/** A label's "1 cookie" is one biscuit of "Ginger biscuits", but a wing is no chicken liver. */
function renamed(whole: Measure, parts: NameParts): Measure[] {
  const fits = kindOf(whole, { parts, unit: 'g', isPacket: false }) === 'whole';
  const thing = fits ? thingIn(whole.noun) : parts.counted;
  const size = sizeIn(whole);
  if (thing === undefined || (hasSize(whole) && !size)) return fits ? [whole] : [];
  if (isMiniature(parts) && size !== 'mini') return [];
  return [{ ...whole, noun: `${size ?? ''} ${thing}`.trim() || whole.noun }];
}

/** Whatever a snack is called, it comes as the foods like it do. */
function snackShape({ parts, per100 }: FoodDraft, likes: LikeFood[]): Measure | undefined {
  if (per100.kcal <= LEAST_SNACK_KCAL) return;
  for (const noun of SNACK_SHAPES) {
    const [one] = lent(likes, parts, (measure) => measure.noun === noun, LEAST_SHARE.ofShape);
    if (one) return { ...one, kind: 'whole', noun: parts.counted ?? noun };
  }
}

/** Gives `food` the `kinds` of measure and the density that it lacks, where like foods agree. */
export function borrowMeasures(food: FoodDraft, likes: LikeFood[], kinds: PortionKind[]): void {
  const [likest] = likes;
  if (!likest) return;
  const { parts, unit } = food;
  food.gramsPerMl ??= middleLender(
    likes,
    (one) => one.gramsPerMl,
    LEAST_SHARE.ofDensity,
  )?.gramsPerMl;

  const borrow = (from: LikeFood[], isWanted: Wanted, leastShare: number) => {
    if (from.length === 0 || food.measures.some(isWanted)) return;
    const isNew = ({ noun }: Measure) =>
      food.measures.every((own) => thingIn(own.noun) !== thingIn(noun));
    const offered = lent(from, parts, isWanted, leastShare);
    if (offered.length === 0) return;
    const measures = offered
      .flatMap((one) => (one.kind === 'whole' ? renamed(one, parts) : one))
      .filter((one) => isNew(one) && !NOT_LENT.test(one.noun));
    food.measures = food.measures.concat(measures);
  };
  const sameThings = likes.filter(
    (like) => like.isSameThing && like.likeness > likest.likeness / 2 && like.lender.unit === unit,
  );
  for (const kind of kinds) {
    if (kind === 'container' && unit === 'ml' && !food.generic) {
      for (const noun of DRINK_CONTAINERS)
        borrow(likes, (one) => one.noun === noun, LEAST_SHARE.ofExpected);
    } else if (kind === 'whole' && parts.counted) {
      // What is named in the plural surely comes in pieces, even if few labels count them.
      borrow(sameThings, (one) => one.kind === kind, LEAST_SHARE.ofExpected);
    } else if (kind === 'container' || !parts.counted) {
      const isExpected = food.generic && kind === 'slice';
      borrow(
        sameThings,
        (one) => one.kind === kind,
        isExpected ? LEAST_SHARE.ofExpected : LEAST_SHARE.ofAny,
      );
    }
  }
  if (kinds.includes('whole') && !food.usual && !hasWhole(food.measures)) {
    food.measures = food.measures.concat(snackShape(food, likes) ?? []);
  }
}
