import { weekdayOf } from '@tracker/core/dates';
import type { Message } from '@tracker/core/reminders/message';
import { MOST_ALARMS } from '@tracker/core/reminders/schedule';
import * as Notifications from 'expo-notifications';
import { instantOf, systemZone } from '@/lib/localDate';
import { newId } from '@/lib/newId';
import { takeTurns } from '@/lib/turns';
import { addNotice, clearNotices } from './notices';
import type { Permission, PlannedAlarm, PushGateway } from './PushGateway';

const { DATE, DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
const channelId = 'reminders';

// Without a handler, nothing shows while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android needs a channel before it will ask or show. On iOS this does nothing. */
const openChannel = () =>
  Notifications.setNotificationChannelAsync(channelId, {
    name: 'Reminders and friends',
    importance: Notifications.AndroidImportance.HIGH,
  });

function permissionOf(answer: Notifications.NotificationPermissionsStatus): Permission {
  if (answer.status === 'granted') return 'granted';
  // Android says "denied" before it has asked, and `granted` with notifications switched off.
  return answer.canAskAgain && !answer.granted ? 'undetermined' : 'denied';
}

const contentOf = ({ title, body, payload }: Message, extra?: { due: number }) => ({
  title,
  body,
  sound: true,
  data: { ...payload, ...extra },
});

function requestOf({ reminder, message, repeats, next }: PlannedAlarm) {
  if (repeats === 'never') {
    const due = instantOf(next);
    return {
      identifier: `${reminder.id}-never`,
      content: contentOf(message, { due }),
      trigger: { type: DATE, channelId, date: due } as const,
    };
  }
  const [hour = 0, minute = 0] = reminder.time.split(':').map(Number);
  const weekday = weekdayOf(next.slice(0, 10));
  const triggers = {
    daily: { type: DAILY, channelId, hour, minute },
    // The system numbers weekdays from 1, and the app from 0.
    weekly: { type: WEEKLY, channelId, hour, minute, weekday: weekday + 1 },
  } as const;
  return {
    identifier: `${reminder.id}-${repeats === 'weekly' ? weekday : repeats}`,
    content: contentOf(message),
    trigger: triggers[repeats],
  };
}

// A force-stop on Android drops the alarms but not their list, so only this process's are trusted.
const versionsSet = new Map<string, string>();

async function schedule(alarms: PlannedAlarm[]) {
  // Past the limit the soonest are kept, and the rest follow as the app is opened.
  const requests = alarms.slice(0, MOST_ALARMS).map(requestOf);
  const missing = new Map(requests.map((request) => [request.identifier, request]));
  // Android fixes an alarm's instant when it is set, so a new zone has to set it again.
  const zone = systemZone();
  const versionOf = (request: object) => JSON.stringify([request, zone]);
  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    const wanted = missing.get(identifier);
    // Android may deliver late, so an alarm that is unchanged or overdue is left alone.
    const isOverdue = !wanted && Number(content.data?.due) <= Date.now();
    if (wanted && versionOf(wanted) === versionsSet.get(identifier)) missing.delete(identifier);
    else if (!isOverdue) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (missing.size > 0) await openChannel();
  for (const request of missing.values()) {
    // iOS throws on a time that has passed, as one can in the hour that clocks repeat.
    if (request.trigger.type === DATE && request.trigger.date <= Date.now()) continue;
    await Notifications.scheduleNotificationAsync(request);
    versionsSet.set(request.identifier, versionOf(request));
  }
}

async function clear() {
  clearNotices();
  Notifications.clearLastNotificationResponse();
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

// Changes take turns, so that a plan under way cannot outlive a sign-out.
const inTurn = takeTurns();

export const pushGateway: PushGateway = {
  register: async () => `local:${newId()}`,
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  async askPermission() {
    await openChannel();
    const { status } = await Notifications.requestPermissionsAsync();
    return status === 'granted' ? 'granted' : 'denied';
  },
  present: (identifier, message) =>
    inTurn(async () => {
      if ((await pushGateway.permission()) !== 'granted') return addNotice(identifier, message);
      await openChannel();
      const content = contentOf(message);
      await Notifications.scheduleNotificationAsync({
        identifier,
        content,
        trigger: { channelId },
      });
    }),
  schedule: (alarms) => inTurn(() => schedule(alarms)),
  clear: () => inTurn(clear),
  onTap(listener) {
    function report({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data);
    }
    const opening = Notifications.getLastNotificationResponse();
    if (opening) report(opening);
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
