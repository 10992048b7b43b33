import type { Loggable } from '../entries';
import type { Helping, Measure } from '../helpings';
import { weightText } from '../portionLabels';

/** One way to measure out what was asked for, and what can be said of it. */
export interface HelpingOption {
  helping: Helping;
  facts: string[];
  /** `unknown` has only the food's default to offer, and `guessed` no portion of the kind asked. */
  fit: 'measured' | 'guessed' | 'unknown';
}

/** A portion that the food does not list. */
export const madeUp = (
  food: Loggable,
  label: string,
  amount: number,
  kind: Measure['kind'],
): Measure => ({
  label: `${label} (${weightText(amount, food.servingUnit ?? 'g')})`,
  amount,
  kind,
  estimated: kind !== 'volume' || food.servingUnit !== 'ml',
});

/** Without making the whole entry, since every option is asked. */
export const kcalIn = (food: Loggable, { quantity, measure }: Helping) =>
  food.kcal * quantity * (measure.amount ? measure.amount / (food.servingAmount ?? 1) : 1);
