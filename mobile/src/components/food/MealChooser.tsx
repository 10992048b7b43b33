import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { MEAL_NAMES } from '@/lib/mealNames';
import { MealFields, type MealFieldsProps } from './MealFields';

/** In a header: says which meal one-tap logging goes to, and changes it. */
export function MealChooser({ value, onChange }: MealFieldsProps) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        label={MEAL_NAMES[value.meal]}
        aria-label={`Meal: ${MEAL_NAMES[value.meal]}`}
        icon="chevron-down"
        look="text"
        compact
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      <Sheet open={isOpen} title="Add to" icon="restaurant-outline" onClose={() => setOpen(false)}>
        <MealFields
          value={value}
          onChange={(change) => {
            onChange(change);
            if (change.meal) setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
