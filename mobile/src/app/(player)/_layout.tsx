import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { GameNews } from '@/components/game/GameNews';
import { NoticeBanner } from '@/components/notifications/NoticeBanner';
import { NotificationHost } from '@/components/notifications/NotificationHost';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { useFirstPull } from '@/components/sync/useFirstPull';
import { ScreenStatus } from '@/components/ui/Screen';
import { noteMoved } from '@/lib/navigation';

// A link straight to an inner screen still has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

const banners = (
  <>
    <SyncBanner />
    <NoticeBanner />
  </>
);

export default function PlayerLayout() {
  const busy = useFirstPull();
  useEffect(() => noteMoved(false), []);
  return (
    <ScreenStatus value={{ banners, news: <GameNews />, busy }}>
      <Stack
        screenListeners={{ blur: () => noteMoved(true) }}
        screenOptions={({ route }) => ({
          headerShown: false,
          animation: route.name === 'food/scan' ? 'slide_from_bottom' : 'default',
        })}
      />
      <NotificationHost />
    </ScreenStatus>
  );
}
