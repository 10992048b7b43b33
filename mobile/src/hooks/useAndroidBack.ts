import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's back button to `onBack`, if there is one, while the screen is in front. */
export function useAndroidBack(onBack: (() => unknown) | undefined) {
  const isInFront = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== 'android' || !isInFront || !onBack) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [isInFront, onBack]);
}
