import { useWindowDimensions } from 'react-native';

/** Whether text is so large for the screen that things side by side must go one below another. */
export function useIsCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 280;
}
