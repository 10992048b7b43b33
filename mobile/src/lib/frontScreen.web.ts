import { router, useIsFocused, useRoute } from 'expo-router';
import { create } from 'zustand';

/** The tab that is shown ahead of the router, until the router has moved too. */
export const useTabAhead = create<string | null>(() => null);

export function useIsInFront() {
  const isFocused = useIsFocused();
  const { name } = useRoute();
  return useTabAhead((ahead) => (ahead ? ahead === name : isFocused));
}

/** Draws the diary first: taking down the screens above it would hold up that frame. */
export function returnToDiary() {
  useTabAhead.setState('diary');
  requestAnimationFrame(() => setTimeout(() => router.dismissTo('/diary')));
}
