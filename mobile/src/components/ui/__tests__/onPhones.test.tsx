import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, Platform, StyleSheet } from 'react-native';
import { localDateOf } from '@/lib/localDate';
import { launchApp, newAccount, openApp, pathname, press, type } from '../../../../jest/app';
import { swipe } from '../../../../jest/swipe';
import { AboveKeyboard } from '../AboveKeyboard';

function nearest(element, matches) {
  return matches(element) ? element : nearest(element.parent, matches);
}

test('a long enough swipe uncovers Delete, and does not open the entry', async () => {
  const account = await newAccount();
  const toast = {
    name: 'Toast',
    date: localDateOf(Date.now()),
    meal: 'lunch',
    servings: 1,
    kcal: 90,
  };
  await account.seed('foodEntry', toast);
  await openApp('/diary', account);
  const name = await screen.findByText('Toast');
  const row = screen.getByLabelText('Toast');
  const front = nearest(name, ({ props }) => StyleSheet.flatten(props.style)?.transform);
  const restsAt = (translateX) =>
    waitFor(() => expect(front).toHaveStyle({ transform: [{ translateX }] }));

  await swipe(row, -60);
  await restsAt(-84);
  fireEvent.press(name);
  await swipe(row, 60);
  await restsAt(0);
  await swipe(row, -30);
  await restsAt(0);
  expect(pathname()).toBe('/diary');

  await swipe(row, -300);
  await restsAt(-84);
  expect(await account.records('foodEntry')).toHaveLength(1);
  await press('Delete Toast');
  await screen.findByRole('button', { name: 'Undo' });
  expect(screen.queryByText('Toast')).toBeNull();
  await waitFor(async () => expect(await account.records('foodEntry')).toEqual([]));
});

function moveKeyboard(move, screenY) {
  const event = `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${move}`;
  act(() => DeviceEventEmitter.emit(event, { endCoordinates: { screenY } }));
}

/** How far `control` is lifted, on a phone 844 points tall with bars of 47 and 34. */
function liftOf(control) {
  const [room] = nearest(control, (element) => element.type === AboveKeyboard).children;
  fireEvent(room, 'layout', { nativeEvent: { layout: { y: 47, height: 763 } } });
  return StyleSheet.flatten(room.props.style).paddingBottom;
}

/** Android's back button, or the header's on iOS, which has none. */
const goBack = () =>
  Platform.OS === 'android'
    ? act(async () => DeviceEventEmitter.emit('hardwareBackPress'))
    : press('Back');

test('a screen clears a keyboard that was open before it, and going back steps back', async () => {
  await launchApp();
  await type('Email', 'kim@example.com');
  moveKeyboard('Show', 508);
  await press('Send code');
  const code = await screen.findByLabelText('6-digit code');
  expect(liftOf(code)).toBe(302);
  moveKeyboard('Hide', 844);
  expect(liftOf(code)).toBe(0);

  await goBack();
  expect(await screen.findByLabelText('Email')).toHaveDisplayValue('kim@example.com');
});

test('going back asks before it drops typed text, and closes a sheet first', async () => {
  await openApp('/food/manual');
  await type('Name', 'Lentil soup');
  await goBack();
  const sheet = nearest(await screen.findByText('Discard changes?'), (it) => it.type === Modal);
  // An open sheet takes Android's back button for itself.
  fireEvent(sheet, 'requestClose');
  expect(screen.queryByText('Discard changes?')).toBeNull();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lentil soup');

  await goBack();
  await press('Discard');
  await waitFor(() => expect(pathname()).not.toBe('/food/manual'));
});
