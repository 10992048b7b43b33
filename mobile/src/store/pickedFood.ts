import type { FoodEntry } from '@tracker/core/food/entries';
import { helpingOf } from '@tracker/core/food/helpings';
import type { Offer } from '@tracker/core/food/offers';
import { router } from 'expo-router';
import { create } from 'zustand';
import { onSignedOut } from './session';
import { hideToast } from './toast';

export interface PickedFood extends Offer {
  /** The diary entry that is being changed, if it is not a new one. */
  entryId?: string;
}

/** What the serving picker shows. A food is too large to travel in a route's address. */
export const usePickedFood = create<{ picked?: PickedFood; turn: number }>(() => ({ turn: 0 }));
onSignedOut(() => usePickedFood.setState({ picked: undefined }));

export function pickFood(picked: PickedFood) {
  // The last food's Undo would sit just above this one's Save.
  hideToast();
  usePickedFood.setState(({ turn }) => ({ picked, turn: turn + 1 }));
}

export function openEntry(entry: FoodEntry) {
  pickFood({ food: entry, helping: helpingOf(entry), entryId: entry.id });
  router.navigate({ pathname: '/food/serving', params: { date: entry.date, meal: entry.meal } });
}
