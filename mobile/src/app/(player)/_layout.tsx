import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { LevelUpHost } from '@/components/game/LevelUpHost';
import { NotificationHost } from '@/components/notifications/NotificationHost';
import { noteMoved } from '@/lib/navigation';

// A link straight to an inner screen still has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function PlayerLayout() {
  useEffect(() => noteMoved(false), []);
  return (
    <>
      <Stack
        screenListeners={{ blur: () => noteMoved(true) }}
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: route.name === 'food/scan' ? 'slide_from_bottom' : 'default',
        })}
      />
      <NotificationHost />
      <LevelUpHost />
    </>
  );
}
