import type { FoodDraft } from '../catalogueFood';
import { hasSize, ML_IN, thingIn } from './kinds';
import { distance, timesOne, type Measure } from './measure';

/** Past this misfit, "1 serving" says it better than any of the food's measures. */
const WORST_FIT = 0.5;
const SMALLEST_GLASS = 170;
const CUPS = [0.25, 1 / 3, 0.5, 2 / 3, 0.75, 1, 1.5, 2, 3];

export function leastBy<Item>(items: Item[], cost: (item: Item) => number): Item | undefined {
  const costs = items.map(cost);
  return items[costs.indexOf(Math.min(...costs))];
}

/** The round number of this measure that comes nearest to `amount`. */
function nearestCount(measure: Measure, amount: number): number {
  const exact = (amount * measure.count) / measure.amount;
  const thing = thingIn(measure.noun);
  if (measure.kind === 'volume' && thing === 'cup') {
    return leastBy(CUPS, (cups) => distance(cups, exact) + (cups % 0.5 ? 0.08 : 0)) ?? 1;
  }
  if (measure.kind === 'container' || measure.kind === 'serving') return 1;
  const most = measure.kind === 'volume' ? 3 : measure.kind === 'weight' ? 4 : 30;
  return Math.min(most, Math.max(1, Math.round(exact)));
}

const isPart = ({ kind }: Measure) => kind === 'slice' || kind === 'piece';

const spoonsAndCups = (gramsPerMl: number) =>
  ['cup', 'tbsp', 'tsp'].map((noun): Measure => {
    return { count: 1, noun, kind: 'volume', amount: (ML_IN[noun] ?? 0) * gramsPerMl };
  });

/** `amount` as a person would say it of this food: "2 slices", "1/2 cup" or "1 serving". */
export function usualMeasure(
  { measures, gramsPerMl, unit, parts }: FoodDraft,
  amount: number,
  isSpooned = false,
): Measure {
  const isDrink = unit === 'ml' && amount >= SMALLEST_GLASS;
  const spoons =
    isSpooned && gramsPerMl && !isDrink ? spoonsAndCups(unit === 'ml' ? 1 : gramsPerMl) : [];
  const choices = [...measures, ...spoons].map((one) => timesOne(one, nearestCount(one, amount)));
  const misfit = (choice: Measure) =>
    distance(choice.amount, amount) +
    (choice.count === 1 ? 0 : 0.08 + 0.03 * Math.abs(Math.log(choice.count))) +
    (hasSize(choice) ? (choice.count === 1 ? 0.06 : 0.3) : 0) +
    (parts.counted && isPart(choice) ? 0.25 : 0) +
    (choice.estimated ? 0.1 : 0) +
    0.002 * choice.noun.length +
    (choice.kind === 'weight' ? 0.05 : 0) +
    (isPart(choice) && choice.count > 2 ? 0.15 : 0);
  const best = leastBy([...measures, ...choices], misfit);
  if (!best || misfit(best) > WORST_FIT) {
    return isDrink
      ? { count: 1, noun: 'glass', kind: 'container', amount }
      : { count: 1, noun: 'serving', kind: 'serving', amount };
  }
  // People eat two cookies or half a quesadilla, but someone who writes either word means one.
  if (best.noun === 'half')
    return measures.find((one) => one.kind === 'whole' && !hasSize(one)) ?? best;
  return best.kind === 'whole' && !parts.counted && best.count > 1 && best.count <= 3
    ? timesOne(best, 1)
    : best;
}
