import { localDateSchema } from '@tracker/core/dates';
import { mealAt, mealSchema, type MealSlot } from '@tracker/core/food/entries';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useToday } from './useToday';

/** The meal and date that the player came from, else the meal for this time of today. */
export function useMealSlot() {
  const params = useLocalSearchParams();
  const today = useToday();
  const [mealNow] = useState(() => mealAt(new Date()));
  const given: MealSlot = {
    date: localDateSchema.safeParse(params.date).data ?? today,
    meal: mealSchema.safeParse(params.meal).data ?? mealNow,
  };

  // A change made here holds until another screen hands back a slot of its own.
  const handed = `${params.date} ${params.meal} ${params.after}`;
  const [changed, setChanged] = useState<{ handed: string; to: Partial<MealSlot> }>();
  const changes = changed?.handed === handed ? changed.to : {};
  const changeSlot = (change: Partial<MealSlot>) =>
    setChanged({ handed, to: { ...changes, ...change } });

  const slot: MealSlot = { ...given, ...changes };
  return [slot, changeSlot] as const;
}
