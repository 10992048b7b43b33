import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { mealLabel } from '@/lib/mealNames';
import { newId } from '@/lib/newId';
import { flowWithId } from '@/store/logFlow';
import { useLocalMinute } from './useLocalMinute';

/** The flow that this screen belongs to, and where it leads now. A plain link starts a new one. */
export function useLogFlow() {
  const [ownId] = useState(newId);
  const flow = flowWithId(useLocalSearchParams<{ flow?: string }>().flow ?? ownId);
  const now = useLocalMinute();
  const diaryMeal = useStore(
    flow.store,
    useShallow(() => flow.mealAt(now)),
  );
  const list = useStore(flow.store, (state) => state.destination.list);
  const justSaved = useStore(flow.store, (state) => state.justSaved);
  const destinationLabel = list?.title ?? mealLabel(diaryMeal, now.slice(0, 10));
  return { flow, diaryMeal, list, destinationLabel, justSaved };
}
