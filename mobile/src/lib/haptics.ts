import * as Haptics from 'expo-haptics';

// A phone with no motor, or with it switched off, must not fail the action.
const feel = (effect: Promise<void>) => void effect.catch(() => {});

export const haptics = {
  tick: () => feel(Haptics.selectionAsync()),
  success: () => feel(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  error: () => feel(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
