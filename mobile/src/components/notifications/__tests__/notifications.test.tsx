import * as TimePicker from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { put, saveRecords } from '@/store/records';
import { signOut } from '@/store/session';
import {
  closeApp,
  freezeClock,
  launchApp,
  newAccount,
  openApp,
  pathname,
  press,
  waitForPath,
} from '../../../../jest/app';

const phone = Notifications.fake;
const MONDAY_AT_8 = new Date(2031, 2, 3, 8, 0);
const WATER = { type: 'water', time: '08:00', weekdays: [1, 3] };

const triggers = () => [...phone.scheduled.values()].map(({ trigger }) => trigger);
const waitForAlarms = (count) => waitFor(() => expect(phone.scheduled.size).toBe(count));

async function openWith(reminders, account = undefined) {
  phone.permission.status = 'granted';
  const player = account ?? (await newAccount());
  await player.seed('reminder', reminders);
  return openApp('/reminders', player);
}

test('Acceptance check 10: Weekday reminder', async () => {
  const player = await openApp('/reminders');
  await press('Add reminder');
  await press('Water', 'radio');
  await press('Monday', 'checkbox');
  await press('Wednesday', 'checkbox');
  await press('Save reminder');
  await screen.findByText('08:00 · Mon, Wed');
  await waitForAlarms(2);
  await waitFor(async () => expect((await player.me()).pushToken).toMatch(/^local:/));

  const first = [...phone.scheduled.values()];
  closeApp();
  await launchApp('/reminders');
  await screen.findByText('08:00 · Mon, Wed');
  expect([...phone.scheduled.values()].every((request) => first.includes(request))).toBe(true);
  expect(
    triggers()
      .map(({ weekday }) => weekday)
      .sort(),
  ).toEqual([2, 4]);

  phone.fireDue(new Date(2031, 2, 4, 8, 0));
  expect(phone.presented).toEqual([]);
  phone.fireDue(MONDAY_AT_8);
  expect(phone.presented).toHaveLength(1);
  act(() => phone.tap(phone.presented[0]));
  await waitForPath('/water');
});

test('a tap with the app closed opens its target, once', async () => {
  await openWith(WATER);
  await waitForAlarms(2);
  closeApp();
  phone.fireDue(MONDAY_AT_8);
  phone.tap(phone.presented[0]);

  await launchApp();
  await waitForPath('/water');
  closeApp();
  await launchApp();
  await screen.findByText('Level 1');
  expect(pathname()).toBe('/');
});

test('Acceptance check 9: Nudge limit and deep link (the push and its tap)', async () => {
  phone.permission.status = 'granted';
  const [ann, ben] = [await newAccount(), await newAccount()];
  await ann.call('POST', '/friends/requests', { username: ben.username });
  await openApp('/settings', ben);
  await waitFor(() => expect(phone.presented).toHaveLength(1));
  act(() => phone.tap(phone.presented[0]));
  await waitForPath('/friends');
  expect(router.canDismiss()).toBe(false);

  await ben.call('POST', '/friends/requests', { username: ann.username });
  await ann.call('POST', '/nudges', { toId: ben.id });
  closeApp();
  await launchApp();
  await waitFor(() => expect(phone.presented).toHaveLength(2));
  act(() => phone.tap(phone.presented[1]));
  await waitForPath(`/player/${ann.id}`);
  await waitFor(async () => expect((await ben.call('GET', '/inbox')).items).toEqual([]));
});

test('a one-time reminder switches itself off, and a late alarm is not cancelled', async () => {
  freezeClock(new Date(2031, 2, 3, 7, 0));
  const player = await openWith({ type: 'food', time: '08:00', onceDate: '2031-03-03' });
  await waitForAlarms(1);
  expect(triggers()).toMatchObject([{ type: 'date', date: MONDAY_AT_8.getTime() }]);

  closeApp();
  freezeClock(new Date(2031, 2, 3, 8, 1));
  await launchApp('/reminders');
  await waitFor(async () =>
    expect(await player.records('reminder')).toMatchObject([{ enabled: false }]),
  );
  expect(phone.scheduled.size).toBe(1);
});

test('archiving a habit stops its reminders, and signing out stops all', async () => {
  const player = await newAccount();
  const [habit] = await player.seed('habit', { name: 'Stretch', icon: 'body' });
  await openWith([WATER, { ...WATER, type: 'habit', habitId: habit.id }], player);
  await waitForAlarms(4);

  await saveRecords([put('habit', { ...habit, archived: true })]);
  await waitForAlarms(2);
  expect(screen.getByText('Paused: its habit is archived')).toBeOnTheScreen();

  await signOut();
  await waitForAlarms(0);
  await waitForPath('/sign-in');
});

test('no more alarms are set than iOS keeps, and the list says so', async () => {
  await openWith(Array(11).fill({ ...WATER, weekdays: [1, 2, 3, 4, 5, 6] }));
  await screen.findByText(/holds the next 64 alerts/);
  await waitForAlarms(64);
});

test('with notifications denied, the editor warns and the reminder is still saved', async () => {
  phone.permission.status = 'denied';
  await openApp('/reminders/edit');
  await screen.findByText('Notifications are off');
  await press('Save reminder');
  await screen.findByText('A repeating reminder needs at least one weekday');
  await press('Friday', 'checkbox');
  if (Platform.OS === 'android') await press('Time, 08:00');
  await act(async () => TimePicker.fake.pick(new Date(2024, 0, 10, 19, 5)));
  await press('Save reminder');
  await screen.findByText('19:05 · Fri');
  expect(phone.scheduled.size).toBe(0);
});
