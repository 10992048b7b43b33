import { router, type Href } from 'expo-router';

let hasMoved = false;

/** The player's layout reports whether the screen that the app opened on has been left. */
export const noteMoved = (moved: boolean) => void (hasMoved = moved);

/** Goes back. A screen opened by a link or a reload has no past, and goes to `fallback`. */
export function goBack(fallback?: Href) {
  if (!router.canGoBack()) router.replace(fallback ?? '/');
  else if (fallback && !hasMoved) router.dismissTo(fallback);
  else router.back();
}
