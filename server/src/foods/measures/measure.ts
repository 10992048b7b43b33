import {
  MOST_PORTIONS,
  type Portion,
  type PortionKind,
  type ServingUnit,
} from '@tracker/core/food/food';
import { nounFor } from '@tracker/core/food/portionLabels';
import type { CatalogueFood, FoodDraft } from '../catalogueFood';
import { remembered } from '../clean/remembered';

/** "3 cookies" is 3 and "cookie". A bare weight has no noun. */
export interface Wording {
  count: number;
  noun: string;
}

/** A portion before its label is written. */
export interface Measure extends Wording {
  kind: PortionKind;
  amount: number;
  estimated?: boolean;
}

const DENOMINATORS = [2, 3, 4, 5, 6, 8, 9, 10, 12, 16];

const bareWeight = (amount: number): Measure => ({
  count: 1,
  noun: '',
  kind: 'weight',
  amount,
});

export const canBeServed = ({ amount }: { amount: number }) => amount >= 0.1 && amount <= 5000;

const isCountable = ({ kind }: Measure) => kind !== 'volume' && kind !== 'weight';

/** How far apart two amounts are, as a ratio: 0.69 for half or double. */
export const distance = (amount: number, other: number) => Math.abs(Math.log(amount / other));

/** The same measure, `count` times: `timesOne(threeCookies, 1)` is one cookie. */
export function timesOne(measure: Measure, count: number, estimated = measure.estimated): Measure {
  const { noun, kind } = measure;
  return { count, noun, amount: (measure.amount / measure.count) * count, kind, estimated };
}

/** 0.33 is 1/3 and 1.5 is 1 1/2. */
function asFraction(count: number): string {
  const whole = Math.floor(count);
  const part = count - whole;
  const below = DENOMINATORS.find(
    (parts) =>
      Math.round(part * parts) % parts > 0 &&
      Math.abs(part - Math.round(part * parts) / parts) < 0.008,
  );
  if (!below || (whole > 0 && below > 4)) return String(Number(count.toFixed(2)));
  return `${whole || ''} ${Math.round(part * below)}/${below}`.trim();
}

const plural = remembered((noun) => nounFor(2, noun));

export function wordingText({ count, noun }: Wording): string {
  const number = Number.isInteger(count) || /^(?:fl )?oz/.test(noun) ? count : asFraction(count);
  return `${number} ${count > 1 ? plural(noun) : noun}`;
}

function portionOf(measure: Measure, unit: ServingUnit): Portion {
  const steps = measure.amount < 1 ? 100 : measure.amount < 20 ? 10 : 1;
  const amount = Math.round(measure.amount * steps) / steps;
  const weight = `${amount} ${unit}`;
  const label = measure.noun ? `${wordingText(measure)} (${weight})` : weight;
  return { label, amount, kind: measure.kind, estimated: measure.estimated };
}

/** Two measures in the same words are one, but for packs of clearly different sizes. */
const differ = (one: Measure, other: Measure) =>
  one.noun !== other.noun ||
  one.count !== other.count ||
  (one.kind === 'container' && distance(one.amount, other.amount) > 0.15);

/** Writes a food's portions: the usual one first, and one of whatever is listed as several. */
export function withPortions(food: FoodDraft): CatalogueFood {
  const { usual, measures, unit } = food;
  const listed: Measure[] = [];
  const list = (measure: Measure) => {
    const isNew = listed.every((other) => differ(measure, other));
    if (isNew && canBeServed(measure) && listed.length < MOST_PORTIONS) listed.push(measure);
  };
  // The app asks for the amount where the default is a bare 100 g.
  for (const measure of [usual ?? bareWeight(100), ...measures]) {
    list(measure);
    if (measure.count !== 1 && isCountable(measure)) list(timesOne(measure, 1));
  }
  // In place, since copying a million foods takes seconds.
  return Object.assign(food, { portions: listed.map((measure) => portionOf(measure, unit)) });
}
