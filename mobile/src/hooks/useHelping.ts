import { parseAmount } from '@tracker/core/amounts';
import type { Loggable } from '@tracker/core/food/entries';
import {
  itemFor,
  quantityIn,
  quantityLimits,
  stepQuantity,
  type Helping,
  type Measure,
} from '@tracker/core/food/helpings';
import { editableNumber } from '@tracker/core/format';
import { useState } from 'react';

const shown = ({ quantity, measure }: Helping) => ({ measure, text: editableNumber(quantity) });

/** The amount being chosen for a food. `item` is what to save, or undefined while it is wrong. */
export function useHelping(food: Loggable, initial: Helping) {
  const [{ measure, text }, setTyped] = useState(() => shown(initial));

  // A third of a cup is shown as 0.33 and stays a third unless it is changed.
  const isUntouched = measure === initial.measure && text === shown(initial).text;
  const reading = isUntouched ? { value: initial.quantity } : parseAmount(text);
  const helping = { measure, quantity: 'value' in reading ? reading.value : 0 };
  const error =
    'problem' in reading
      ? reading.problem
      : quantityLimits(measure).safeParse(reading.value).error?.issues[0]?.message;

  return {
    text,
    helping,
    error,
    item: error ? undefined : itemFor(food, helping),
    type: (typed: string) => setTyped({ measure, text: typed }),
    step: (direction: 1 | -1) =>
      setTyped(shown({ measure, quantity: stepQuantity(helping, direction) })),
    measureIn(target: Measure) {
      if (target.label === measure.label) return;
      setTyped(shown({ measure: target, quantity: quantityIn(target, helping) }));
    },
  };
}

export type HelpingState = ReturnType<typeof useHelping>;
