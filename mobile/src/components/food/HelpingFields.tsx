import type { Loggable } from '@tracker/core/food/entries';
import {
  hasUsualAmount,
  itemFor,
  portionsOf,
  unitsOf,
  type Measure,
} from '@tracker/core/food/helpings';
import { describeAmount } from '@tracker/core/food/portionLabels';
import { useState, type ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import type { HelpingState } from '@/hooks/useHelping';
import { useIsCramped } from '@/hooks/useIsCramped';
import { FRACTION_KEYPAD } from '@/lib/fractionKeypad';

/** The rest wait behind "More", so that the quantity stays in view. */
const PORTIONS_AT_FIRST = 3;
const UNITS_AT_FIRST = { g: 2, ml: 3 };

interface HelpingFieldsProps {
  food: Loggable;
  amount: HelpingState;
  onSubmit: () => void;
  /** A last chip, after the measures. */
  children?: ReactNode;
}

function chipLabels(food: Loggable, measure: Measure) {
  const label = measure.unit ?? describeAmount(itemFor(food, { quantity: 1, measure }));
  return measure.estimated
    ? { label: `≈ ${label}`, 'aria-label': `${label}, estimated` }
    : { label };
}

function hintFor(food: Loggable, measure: Measure | undefined) {
  if (measure?.estimated) return '≈ This weight is estimated.';
  if (hasUsualAmount(food) || !measure?.unit) return undefined;
  return 'No serving size is known.';
}

/** The measure chips, and the quantity with its stepper. */
export function HelpingFields({ food, amount, onSubmit, children }: HelpingFieldsProps) {
  const { measure, quantity } = amount.helping;
  const [opening] = useState(measure);
  const [showsAll, setShowsAll] = useState(false);
  const isCramped = useIsCramped();

  const portions = portionsOf(food);
  const units = unitsOf(food);
  const isListed = [...portions, ...units].some(({ label }) => label === opening.label);
  const all = [...portions, ...(isListed ? [] : [opening]), ...units];
  const leading = [
    ...portions.slice(0, PORTIONS_AT_FIRST),
    ...units.slice(0, UNITS_AT_FIRST[food.servingUnit ?? 'g']),
    ...(food.namedPortions ?? []),
    opening,
    measure,
  ].map(({ label }) => label);
  const few = all.filter(({ label }) => leading.includes(label));
  const choices = showsAll || all.length <= few.length + 1 ? all : few;
  const chosen = all.find(({ label }) => label === measure.label);
  const counted = quantity > 1 ? 'servings' : 'serving';

  return (
    <Column>
      <Row role="radiogroup" aria-label="Serving" gap="sm" wrap>
        {choices.map((choice) => (
          <Chip
            key={choice.label}
            role="radio"
            {...chipLabels(food, choice)}
            selected={choice === chosen}
            onPress={() => amount.measureIn(choice)}
          />
        ))}
        {choices === few && (
          <Chip
            label="More"
            aria-label="More servings"
            icon="chevron-down"
            onPress={() => setShowsAll(true)}
          />
        )}
        {children}
      </Row>
      <Row gap="sm" align="flex-start">
        <IconButton
          icon="remove"
          look="card"
          label="Less"
          repeatable
          onPress={() => amount.step(-1)}
        />
        <TextField
          label="Quantity"
          hideLabel
          grow
          value={amount.text}
          onChangeText={amount.type}
          placeholder="How much?"
          autoFocus={!amount.text}
          error={amount.text ? amount.error : undefined}
          hint={hintFor(food, chosen)}
          suffix={measure.unit ?? (isCramped ? undefined : counted)}
          keyboardType={FRACTION_KEYPAD}
          autoComplete="off"
          autoCorrect={false}
          selectTextOnFocus
          onSubmitEditing={() => onSubmit()}
        />
        <IconButton icon="add" look="card" label="More" repeatable onPress={() => amount.step(1)} />
      </Row>
    </Column>
  );
}
