import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Whether VoiceOver or TalkBack is on. */
export const useScreenReader = create<boolean>((set) => {
  void AccessibilityInfo.isScreenReaderEnabled().then((on) => set(on));
  AccessibilityInfo.addEventListener('screenReaderChanged', (on) => set(on));
  return false;
});
