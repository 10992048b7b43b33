const { randomUUID } = require('node:crypto');
const { Platform } = require('react-native');
const { fakePermission } = require('../jest/fakePermission');

const permission = fakePermission();
const scheduled = new Map();
/** Listed requests whose alarms a force-stop has dropped. */
const dropped = new WeakSet();
const presented = [];
const tapListeners = new Set();
let lastResponse = null;

function isDue(trigger, now) {
  if (trigger.type === 'date') return new Date(trigger.date) <= now;
  const onTheDay = trigger.type === 'daily' || trigger.weekday === now.getDay() + 1;
  return onTheDay && trigger.hour === now.getHours() && trigger.minute === now.getMinutes();
}

function present(request) {
  if (permission.status === 'granted') presented.push({ date: Date.now(), request });
}

module.exports = {
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date', DAILY: 'daily', WEEKLY: 'weekly' },
  getPermissionsAsync: permission.get,
  requestPermissionsAsync: permission.request,
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => null,
  async scheduleNotificationAsync({ identifier = randomUUID(), content, trigger }) {
    if (trigger?.type === 'weekly' && !(trigger.weekday >= 1 && trigger.weekday <= 7)) {
      throw new RangeError('The weekday parameter needs to be between 1 and 7');
    }
    if (Platform.OS === 'ios' && trigger?.type === 'date' && trigger.date <= Date.now()) {
      throw new Error('time interval must be greater than 0');
    }
    if (trigger?.type) scheduled.set(identifier, { identifier, content, trigger });
    else present({ identifier, content, trigger });
    return identifier;
  },
  getAllScheduledNotificationsAsync: async () => [...scheduled.values()],
  cancelScheduledNotificationAsync: async (identifier) => void scheduled.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => scheduled.clear(),
  dismissAllNotificationsAsync: async () => void presented.splice(0),
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => void (lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
  fake: {
    permission,
    scheduled,
    presented,
    /** Presents what the system would at that minute. */
    fireDue(now) {
      for (const request of scheduled.values()) {
        if (dropped.has(request) || !isDue(request.trigger, now)) continue;
        present(request);
        if (request.trigger.type === 'date') scheduled.delete(request.identifier);
      }
    },
    forceStop() {
      if (Platform.OS === 'android') scheduled.forEach((request) => dropped.add(request));
    },
    tap(notification) {
      lastResponse = { notification };
      for (const listener of tapListeners) listener(lastResponse);
    },
    reset() {
      permission.reset();
      scheduled.clear();
      presented.splice(0);
      lastResponse = null;
    },
  },
};
