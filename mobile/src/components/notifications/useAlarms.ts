import { isPaused, messageOf } from '@tracker/core/reminders/message';
import { hasPassed, planAlarms } from '@tracker/core/reminders/schedule';
import { useEffect } from 'react';
import { useLocalMinute } from '@/hooks/useLocalMinute';
import { describeFailure } from '@/lib/failures';
import { localMinuteNow } from '@/lib/localDate';
import { pushGateway } from '@/lib/notifications/gateway';
import { useNotificationPermission } from '@/lib/notifications/permission';
import { put, recordsOf, saveRecords, useRecordList, useRecords } from '@/store/records';
import { syncNow } from '@/store/sync';
import { showToast } from '@/store/toast';

const firedReminders = (now: string) =>
  [...recordsOf('reminder').values()].filter((each) => each.enabled && hasPassed(each, now));

/** Syncs first, so that a reminder moved to a later day on another device is not switched off. */
async function disableFired() {
  if (firedReminders(localMinuteNow()).length === 0 || !(await syncNow())) return;
  const fired = firedReminders(localMinuteNow());
  await saveRecords(fired.map((reminder) => put('reminder', { ...reminder, enabled: false })));
}

const report = (error: unknown) =>
  showToast(`Reminders could not be set. ${describeFailure(error)}`, { kind: 'error' });

/** Keeps the device's alarms equal to the player's reminders: at launch and after any change. */
export function useAlarms() {
  const reminders = useRecordList('reminder');
  const habits = useRecords('habit');
  const permission = useNotificationPermission();
  const minute = useLocalMinute();

  useEffect(() => {
    if (!permission) return;
    // iOS refuses to schedule without permission. Granting it brings us here again.
    const allowed = permission === 'granted' || permission === 'inApp';
    const active = reminders.filter((reminder) => allowed && !isPaused(reminder, habits));
    const alarms = planAlarms(active, localMinuteNow());
    pushGateway
      .schedule(alarms.map((alarm) => ({ ...alarm, message: messageOf(alarm.reminder, habits) })))
      .catch(report);
  }, [reminders, habits, permission, minute]);

  useEffect(() => void disableFired().catch(report), [minute]);
}
