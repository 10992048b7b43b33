// Phones keep the router's own views, which are native.
import { useEffect } from 'react';
import { usePickedFood } from '@/store/pickedFood';
import type { StackLayoutProps, TabsLayoutProps } from './layoutProps';

/** Long enough for the picker to have slid in. */
const PICKER_OPEN_MS = 400;

export const StackLayout = ({ children }: StackLayoutProps) => children;

/** Builds the diary while the first serving is being chosen, so that Save need not. */
export function TabsLayout({ navigation, children }: TabsLayoutProps) {
  const hasPicked = usePickedFood(({ turn }) => turn > 0);
  useEffect(() => {
    if (!hasPicked) return;
    const timer = setTimeout(() => navigation.preload('diary'), PICKER_OPEN_MS);
    return () => clearTimeout(timer);
  }, [hasPicked, navigation]);
  return children;
}
