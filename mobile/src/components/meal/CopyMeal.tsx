import { shiftDate } from '@tracker/core/dates';
import { correctedItems } from '@tracker/core/food/corrections';
import type { DiaryMeal, MealItem } from '@tracker/core/food/entries';
import { useState } from 'react';
import { MealFields } from '@/components/food/MealFields';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { readKnownFoods } from '@/hooks/useKnownFoods';
import { useToday } from '@/hooks/useToday';
import { itemNames } from '@/lib/itemText';
import { mealLabel } from '@/lib/mealNames';
import { logItems } from '@/store/foodLog';

interface CopyMealProps {
  from: DiaryMeal;
  items: readonly MealItem[];
  onDone: () => void;
}

/** Copies a meal to any meal of any day: today's, or tomorrow's if it is today's already. */
export function CopyMeal({ from, items, onDone }: CopyMealProps) {
  const today = useToday();
  const [to, setTo] = useState({ ...from, date: shiftDate(today, from.date === today ? 1 : 0) });

  function copy() {
    onDone();
    return logItems(correctedItems(items, readKnownFoods()), to);
  }

  return (
    <>
      <Text tone="muted" numberOfLines={3}>
        {itemNames(items)}
      </Text>
      <MealFields value={to} onChange={(change) => setTo({ ...to, ...change })} />
      <Button label={`Copy to ${mealLabel(to, today)}`} onPress={copy} />
    </>
  );
}
