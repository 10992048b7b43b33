import { localDateSchema } from '@tracker/core/dates';
import { mealAt, mealSchema, type MealSlot } from '@tracker/core/food/entries';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useToday } from './useToday';

/** The meal and date that the player came from, else the meal for this time of today. */
export function useMealSlot() {
  const params = useLocalSearchParams();
  const today = useToday();
  const [chosen, setChosen] = useState(() => ({
    date: localDateSchema.safeParse(params.date).data,
    meal: mealSchema.safeParse(params.meal).data ?? mealAt(new Date()),
  }));
  const slot: MealSlot = { date: chosen.date ?? today, meal: chosen.meal };
  const changeSlot = (change: Partial<MealSlot>) => setChosen((was) => ({ ...was, ...change }));
  return [slot, changeSlot] as const;
}
