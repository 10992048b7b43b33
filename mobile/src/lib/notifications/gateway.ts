import type { Message } from '@tracker/core/reminders/message';
import { MOST_ALARMS } from '@tracker/core/reminders/schedule';
import { parseISO } from 'date-fns/parseISO';
import * as Notifications from 'expo-notifications';
import { newId } from '@/lib/newId';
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

const contentOf = (
  { title, body, payload }: Message,
  extra?: { version: string; due?: number },
) => ({
  title,
  body,
  sound: true,
  data: { ...payload, ...extra },
});

function requestOf({ reminder, message, repeats, next }: PlannedAlarm) {
  const date = parseISO(next);
  const [hour = 0, minute = 0] = reminder.time.split(':').map(Number);
  const time = { channelId, hour, minute };
  const triggers = {
    never: { type: DATE, channelId, date: date.getTime() },
    daily: { type: DAILY, ...time },
    // The system numbers weekdays from 1, and the app from 0.
    weekly: { type: WEEKLY, ...time, weekday: date.getDay() + 1 },
  } as const;
  const trigger = triggers[repeats];
  // Android fixes an alarm's instant when it is set, so a new offset has to set it again.
  const version = JSON.stringify([trigger, message, date.getTimezoneOffset()]);
  return {
    identifier: `${reminder.id}-${repeats === 'weekly' ? date.getDay() : repeats}`,
    content: contentOf(message, { version, ...(repeats === 'never' && { due: date.getTime() }) }),
    trigger,
  };
}

async function schedule(alarms: PlannedAlarm[]) {
  // Past the limit the soonest are kept, and the rest follow as the app is opened.
  const requests = alarms.slice(0, MOST_ALARMS).map(requestOf);
  const missing = new Map(requests.map((request) => [request.identifier, request]));
  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    const wanted = missing.get(identifier);
    // Android may deliver late, so an alarm that is unchanged or overdue is left alone.
    const isOverdue = !wanted && Number(content.data?.due) <= Date.now();
    if (wanted && wanted.content.data.version === content.data?.version) missing.delete(identifier);
    else if (!isOverdue) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (missing.size > 0) await openChannel();
  for (const request of missing.values()) await Notifications.scheduleNotificationAsync(request);
}

async function clear() {
  clearNotices();
  Notifications.clearLastNotificationResponse();
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

let lastTurn: Promise<unknown> = Promise.resolve();

/** Changes take turns, so that a plan under way cannot outlive a sign-out. */
function inTurn(work: () => Promise<void>) {
  const turn = lastTurn.then(work);
  lastTurn = turn.catch(() => undefined);
  return turn;
}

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
