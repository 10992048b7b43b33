import { parseAmount } from '@tracker/core/amounts';
import type { Loggable } from '@tracker/core/food/entries';
import {
  itemFor,
  quantityLimits,
  isAllowed,
  type Helping,
  type Measure,
} from '@tracker/core/food/helpings';
import { isLikely, quantityIn, stepQuantity } from '@tracker/core/food/remeasure';
import { editableNumber } from '@tracker/core/format';
import { useState } from 'react';

interface Shown {
  measure: Measure;
  text: string;
  /** Absent for a number just typed. A third of a cup is shown as 0.33 and stays a third. */
  settled?: number;
}

const shown = ({ quantity, measure, isPlaceholder }: Helping): Shown =>
  isPlaceholder
    ? { measure, text: '' }
    : { measure, text: editableNumber(quantity), settled: quantity };

function read({ measure, text, settled }: Shown) {
  if (!text.trim()) return { quantity: 0, error: 'Say how much you had' };
  const reading = settled ? { value: settled } : parseAmount(text, { thousands: !!measure.unit });
  if ('problem' in reading) return { quantity: 0, error: reading.problem };
  const quantity = reading.value;
  if (isAllowed({ quantity, measure })) return { quantity };
  return { quantity, error: quantityLimits(measure).safeParse(quantity).error?.issues[0]?.message };
}

/** The amount being chosen for a food. `item` is what to save, or undefined while it is wrong. */
export function useHelping(food: Loggable, initial: Helping) {
  const [state, setState] = useState(() => shown(initial));
  const { measure, text, settled } = state;
  const { quantity, error } = read(state);
  const helping = { measure, quantity };
  const settle = (chosen: Helping) => setState(shown(chosen));

  /** An amount that was settled is converted. A number just typed takes the measure chosen next. */
  function measureIn(target: Measure) {
    const isSame = target.label === measure.label;
    const asTyped = { measure: target, quantity };
    if (isSame ? !error : !settled && isLikely(asTyped)) settle(asTyped);
    else if (error && (isSame || target.unit)) setState({ measure: target, text });
    else settle({ measure: target, quantity: quantityIn(target, helping) });
  }

  return {
    text,
    helping,
    error,
    isJustTyped: !settled,
    item: error ? undefined : itemFor(food, helping),
    type: (typed: string) => setState({ measure, text: typed }),
    step(direction: 1 | -1) {
      const next = stepQuantity(helping, direction);
      if (next !== quantity) settle({ measure, quantity: next });
    },
    measureIn,
    settle,
  };
}

export type HelpingState = ReturnType<typeof useHelping>;
