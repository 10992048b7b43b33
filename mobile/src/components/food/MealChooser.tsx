import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { MEAL_NAMES } from '@/lib/foodWords';
import { SlotFields, type SlotProps } from './SlotFields';

/** In a header: says which meal one-tap logging goes to, and changes it. */
export function MealChooser({ slot, onChange }: SlotProps) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        label={MEAL_NAMES[slot.meal]}
        aria-label={`Meal: ${MEAL_NAMES[slot.meal]}`}
        icon="chevron-down"
        look="text"
        compact
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      <Sheet open={isOpen} title="Add to" icon="restaurant-outline" onClose={() => setOpen(false)}>
        <SlotFields
          slot={slot}
          onChange={(change) => {
            onChange(change);
            if (change.meal) setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
