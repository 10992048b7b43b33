import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';

/** Whether VoiceOver or TalkBack is on. A browser does not tell. */
export const useScreenReader = create<boolean>((set) => {
  if (Platform.OS !== 'web') {
    void AccessibilityInfo.isScreenReaderEnabled().then((on) => set(on));
    AccessibilityInfo.addEventListener('screenReaderChanged', (on) => set(on));
  }
  return false;
});
