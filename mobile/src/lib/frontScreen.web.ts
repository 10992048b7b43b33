import { router, useIsFocused, useRoute } from 'expo-router';
import { create } from 'zustand';

/**
 * How far the diary has come ahead of the router: drawn behind the serving picker, then shown in
 * its place. Null once the router has moved.
 */
export const useDiaryAhead = create<'drawn' | 'shown' | null>(() => null);

export function useIsInFront() {
  const isFocused = useIsFocused();
  const { name } = useRoute();
  return useDiaryAhead((ahead) => (ahead === 'shown' ? name === 'diary' : isFocused));
}

/** A diary that is drawn shows first: taking down the screens above it would hold up that frame. */
export function returnToDiary() {
  const close = () => router.dismissTo('/diary');
  if (useDiaryAhead.getState() === null) return close();
  useDiaryAhead.setState('shown');
  requestAnimationFrame(() => setTimeout(close));
}
