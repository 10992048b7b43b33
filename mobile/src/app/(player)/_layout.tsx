import { Stack } from 'expo-router';
import { NotificationHost } from '@/components/notifications/NotificationHost';

// A link straight to an inner screen still has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function PlayerLayout() {
  return (
    <>
      <Stack
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: route.name === 'food/scan' ? 'slide_from_bottom' : 'default',
        })}
      />
      <NotificationHost />
    </>
  );
}
