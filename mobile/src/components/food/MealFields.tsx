import { MEALS, type DiaryMeal } from '@tracker/core/food/entries';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { Segmented } from '@/components/ui/Segmented';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { dayLabel } from '@/lib/dayLabel';
import { MEAL_NAMES } from '@/lib/mealNames';

const MEAL_CHOICES = MEALS.map((meal) => ({ value: meal, label: MEAL_NAMES[meal] }));

export interface MealFieldsProps {
  value: DiaryMeal;
  onChange: (change: Partial<DiaryMeal>) => void;
}

/** The meal and date that an entry goes to. */
export function MealFields({ value, onChange }: MealFieldsProps) {
  const [isPickingDate, setPickingDate] = useState(false);
  const day = dayLabel(value.date, useToday());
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
        value={value.meal}
        onChange={(meal) => onChange({ meal })}
      />
      <DatePickerSheet
        open={isPickingDate}
        value={value.date}
        onPick={(date) => onChange({ date })}
        onClose={() => setPickingDate(false)}
      />
    </Column>
  );
}
