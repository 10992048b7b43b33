import type { Loggable } from '@tracker/core/food/entries';
import { portionsOf, unitsOf, type Measure } from '@tracker/core/food/helpings';
import { useState } from 'react';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import type { HelpingState } from '@/hooks/useHelping';
import { FRACTION_KEYPAD } from '@/lib/fractionKeypad';

/** The rest wait behind "More", so that the quantity stays in view. */
const PORTIONS_AT_FIRST = 3;

interface HelpingFieldsProps {
  food: Loggable;
  amount: HelpingState;
  onSubmit: () => void;
}

/** The measure chips, and the quantity with its stepper. */
export function HelpingFields({ food, amount, onSubmit }: HelpingFieldsProps) {
  const { measure } = amount.helping;
  const [opening] = useState(measure);
  const [showsAll, setShowsAll] = useState(false);

  const portions = portionsOf(food);
  const isShort = showsAll || portions.length <= PORTIONS_AT_FIRST + 1;
  const listed = isShort ? portions : portions.slice(0, PORTIONS_AT_FIRST);
  const isOpening = ({ label }: Measure) => label === opening.label;
  const extra = opening.unit || listed.some(isOpening) ? [] : [opening];

  return (
    <Column>
      <Row role="radiogroup" aria-label="Serving" gap="sm" wrap>
        {[...listed, ...extra, ...unitsOf(food)].map((choice) => (
          <Chip
            key={choice.label}
            role="radio"
            label={choice.label}
            selected={choice.label === measure.label}
            onPress={() => amount.measureIn(choice)}
          />
        ))}
        {!isShort && (
          <Chip
            label="More"
            aria-label="More servings"
            icon="chevron-down"
            onPress={() => setShowsAll(true)}
          />
        )}
      </Row>
      <Row gap="sm" align="flex-start">
        <IconButton icon="remove" look="card" label="Less" onPress={() => amount.step(-1)} />
        <TextField
          label="Quantity"
          hideLabel
          grow
          value={amount.text}
          onChangeText={amount.type}
          error={amount.error}
          hint={
            portions.length === 0 ? 'No serving size is known. How much did you have?' : undefined
          }
          suffix={measure.unit ?? (amount.helping.quantity > 1 ? 'servings' : 'serving')}
          keyboardType={measure.unit ? 'decimal-pad' : FRACTION_KEYPAD}
          autoComplete="off"
          autoCorrect={false}
          selectTextOnFocus
          onSubmitEditing={onSubmit}
        />
        <IconButton icon="add" look="card" label="More" onPress={() => amount.step(1)} />
      </Row>
    </Column>
  );
}
