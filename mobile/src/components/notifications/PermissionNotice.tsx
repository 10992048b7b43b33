import { Linking } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { askForNotifications, useNotificationPermission } from '@/lib/notifications/permission';

/** Says why notifications would not arrive. */
export function PermissionNotice() {
  const permission = useNotificationPermission();
  if (permission === 'denied') {
    return (
      <Notice
        kind="warning"
        title="Notifications are off"
        message="Reminders cannot ring until you allow notifications."
        action={{ label: 'Open settings', onPress: () => void Linking.openSettings() }}
      />
    );
  }
  if (permission === 'inApp') {
    return (
      <Notice message="In a browser, reminders and nudges show only while this page is open." />
    );
  }
  if (permission !== 'undetermined') return null;
  return (
    <Notice
      message="Reminders need your permission to ring on this phone."
      action={{ label: 'Allow', onPress: askForNotifications }}
    />
  );
}
