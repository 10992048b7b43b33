import { useEffect } from 'react';
import { pushGateway } from '@/lib/notifications/gateway';
import { openTarget } from '@/lib/notifications/openTarget';
import { useNotificationPermission } from '@/lib/notifications/permission';
import { updateMe, useMe } from '@/store/session';
import { useAlarms } from './useAlarms';
import { useInbox } from './useInbox';

/** Runs notifications while a player is signed in. It draws nothing. */
export function NotificationHost() {
  const needsToken = useMe().pushToken === null;
  const granted = useNotificationPermission() === 'granted';
  useAlarms();
  useInbox();

  useEffect(() => pushGateway.onTap(openTarget), []);

  useEffect(() => {
    if (!granted || !needsToken) return;
    pushGateway
      .register()
      .then((pushToken) => updateMe({ pushToken }))
      // The inbox needs no token, and the next launch tries again.
      .catch(() => undefined);
  }, [granted, needsToken]);

  return null;
}
