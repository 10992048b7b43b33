import type { MealSlot } from '@tracker/core/food/entries';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { Segmented } from '@/components/ui/Segmented';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { dayLabel } from '@/lib/dayLabel';
import { MEAL_CHOICES } from '@/lib/foodWords';

export interface SlotProps {
  slot: MealSlot;
  onChange: (change: Partial<MealSlot>) => void;
}

/** The meal and date that an entry goes to. */
export function SlotFields({ slot, onChange }: SlotProps) {
  const [isPickingDate, setPickingDate] = useState(false);
  const day = dayLabel(slot.date, useToday());
  return (
    <Column gap="none">
      <Row spread>
        <Text aria-hidden variant="field">
          Meal
        </Text>
        <Button
          label={day}
          aria-label={`Date: ${day}`}
          icon="calendar-outline"
          look="text"
          compact
          onPress={() => setPickingDate(true)}
        />
      </Row>
      <Segmented
        label="Meal"
        options={MEAL_CHOICES}
        value={slot.meal}
        onChange={(meal) => onChange({ meal })}
      />
      <DatePickerSheet
        open={isPickingDate}
        value={slot.date}
        onPick={(date) => onChange({ date })}
        onClose={() => setPickingDate(false)}
      />
    </Column>
  );
}
