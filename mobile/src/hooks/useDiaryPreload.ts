import { useNavigation } from 'expo-router';
import type { BottomTabNavigationProp } from 'expo-router/js-tabs';
import { useEffect } from 'react';
import { usePickedFood } from '@/store/pickedFood';

/** Long enough for the picker to have slid in. */
const PICKER_OPEN_MS = 400;

/** For a tab: builds the diary while the first serving is being chosen, so Save need not. */
export function useDiaryPreload() {
  const tabs = useNavigation<BottomTabNavigationProp<{ diary: undefined }>>();
  const hasPicked = usePickedFood(({ turn }) => turn > 0);
  useEffect(() => {
    if (!hasPicked) return;
    const timer = setTimeout(() => tabs.preload('diary'), PICKER_OPEN_MS);
    return () => clearTimeout(timer);
  }, [hasPicked, tabs]);
}
