import { router } from 'expo-router';

export { useIsFocused as useIsInFront } from 'expo-router';

/** Closes every screen above the tabs, and shows the diary. */
export const returnToDiary = () => router.dismissTo('/diary');
