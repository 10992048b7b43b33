import type { Portion, ServingUnit } from '@tracker/core/food/food';
import { UNIT_SIZES } from '@tracker/core/food/helpings';
import type { GenericRow } from '../sources/sourceRow';
import { canBeServed, householdMeasure, portionOf } from './portions';

/** Measures for recipes and surveys, which nobody eats by. */
const NOT_A_PORTION = /guideline|(?:surface|cubic|linear) inch|yield(?! from)|^1 unit \(yield/i;
const ONE_HELPING = /NLEA|medium|^1 (?:serving|item|sandwich|order)/;
const BARE_OUNCE = /^1 (?:fl )?oz$/;
/** As US labels round it. */
const ML_PER_FLUID_OUNCE = 30;
/** What to aim for where the source does not say how much people eat. */
const TYPICAL_HELPING = { kcal: 200, grams: 220 };

interface Measure {
  label: string;
  amount: number;
  isOneHelping: boolean;
}

const distance = (amount: number, wanted: number) => Math.abs(Math.log(amount / wanted));

function measuresOf(portions: Portion[]): Measure[] {
  const byLabel = new Map<string, Measure>();
  for (const { label: published, amount } of portions) {
    const label = NOT_A_PORTION.test(published) ? null : householdMeasure(published);
    if (!label || !canBeServed({ amount }) || byLabel.has(label)) continue;
    const [, ounces] = /^([\d.]+) oz$/.exec(label) ?? [];
    if (ounces && distance(amount, Number(ounces) * UNIT_SIZES.oz) > 0.1) continue;
    byLabel.set(label, { label, amount, isOneHelping: ONE_HELPING.test(published) });
  }
  return [...byLabel.values()];
}

const leastBy = (measures: Measure[], misfit: (measure: Measure) => number) =>
  measures.toSorted((a, b) => misfit(a) - misfit(b))[0];

/** The measure that matches the survey's usual amount, be that half a cup or a plain serving. */
function usualMeasure(measures: Measure[], usual: number): Measure {
  const cup = measures.find(({ label }) => /^1 cup\b/.test(label));
  const halfCup = cup
    ? [{ ...cup, label: cup.label.replace('1', '1/2'), amount: cup.amount / 2 }]
    : [];
  const nearest = leastBy(
    [...measures, ...halfCup.filter(({ amount }) => distance(amount, usual) < 0.1)],
    ({ label, amount }) => distance(amount, usual) + (BARE_OUNCE.test(label) ? 0.05 : 0),
  );
  const fits = nearest && distance(nearest.amount, usual) < 0.7;
  return fits ? nearest : { label: '1 serving', amount: usual, isOneHelping: true };
}

/** The measure most like a helping. A whole roast, a pound or a sip is none. */
function likeliestMeasure(measures: Measure[], kcal: number): Measure | undefined {
  const wanted = Math.min(TYPICAL_HELPING.grams, (TYPICAL_HELPING.kcal / kcal) * 100);
  const helpings = measures.filter(
    ({ label, amount, isOneHelping }) =>
      isOneHelping || (amount < wanted * 2.5 && !(BARE_OUNCE.test(label) && wanted > 80)),
  );
  return leastBy(
    helpings,
    ({ amount, isOneHelping }) =>
      distance(amount, wanted) * (amount > wanted ? 1.5 : 1) - (isOneHelping ? 0.8 : 0),
  );
}

/** Grams in a millilitre of a drink, known by its fluid ounce; null for other foods. */
export function densityOf({ portions }: GenericRow): number | null {
  const ounce = portions.find(({ label }) => /^1 fl oz(?: \((?:no ice|NFS)\))?$/.test(label));
  const density = (ounce?.amount ?? 0) / ML_PER_FLUID_OUNCE;
  // Ice, foam and syrups are better weighed.
  return density > 0.97 && density < 1.08 ? density : null;
}

/** A generic food's portions, the one nearest to what people eat first. A drink's are in ml. */
export function genericPortions(row: GenericRow, kcal: number, density: number | null): Portion[] {
  const { usualAmount } = row;
  const unit: ServingUnit = density ? 'ml' : 'g';
  const measures = measuresOf(row.portions);
  const first =
    usualAmount && canBeServed({ amount: usualAmount })
      ? usualMeasure(measures, usualAmount)
      : likeliestMeasure(measures, kcal);
  const toPortion = ({ label, amount }: Measure) => portionOf(label, amount / (density ?? 1), unit);
  return [
    first ? toPortion(first) : portionOf(null, 100, unit),
    ...measures.filter(({ label }) => label !== first?.label).map(toPortion),
  ].filter(canBeServed);
}
