import { parseISO } from 'date-fns/parseISO';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { localDateOf } from '@/lib/localDate';
import { mealLabel } from '@/lib/mealNames';
import { newId } from '@/lib/newId';
import { flowWithId } from '@/store/logFlow';
import { useLocalMinute } from './useLocalMinute';

/** The flow that this screen belongs to, and where it leads now. A plain link starts a new one. */
export function useLogFlow() {
  const [ownId] = useState(newId);
  const flow = flowWithId(useLocalSearchParams<{ flow?: string }>().flow ?? ownId);
  const now = parseISO(useLocalMinute());
  const diaryMeal = useStore(
    flow.store,
    useShallow(() => flow.mealAt(now)),
  );
  const list = useStore(flow.store, (state) => state.destination.list);
  const justSaved = useStore(flow.store, (state) => state.justSaved);
  const destinationLabel = list?.title ?? mealLabel(diaryMeal, localDateOf(now));
  return { flow, diaryMeal, list, destinationLabel, justSaved };
}
