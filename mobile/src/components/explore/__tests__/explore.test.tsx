import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Location from 'expo-location';
import { AppState, Linking, Platform } from 'react-native';
import { openApp, press, setOffline } from '../../../../jest/app';

const PARK = { latitude: 40.7536, longitude: -73.9832 };
const standNorthOfPark = (degrees) => Location.fake.moveTo(PARK.latitude + degrees, PARK.longitude);
const checkInButton = () => screen.getByRole('button', { name: 'Check in' });
const setAndroidMapKey = (hasAndroidMapKey) =>
  Object.assign(Constants.expoConfig, { extra: { hasAndroidMapKey } });

function returnToApp() {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, listen]) => listen);
  return act(async () => listeners.at(-1)('active'));
}

test('Acceptance check 8: Check-in range', async () => {
  setAndroidMapKey(true);
  standNorthOfPark(0.0045);
  const player = await openApp('/explore');
  const marker = await screen.findByTestId('marker');
  expect(marker.props).toMatchObject({ title: 'Bryant Park', coordinate: PARK });
  fireEvent.press(marker);
  await screen.findByText('500 m away');
  expect(checkInButton()).toBeDisabled();

  await act(async () => standNorthOfPark(0.0005));
  await screen.findByText('56 m away');
  await press('Check in');
  await press('Done');
  await screen.findByText('Park · Checked in today');
  expect(await player.records('checkIn')).toMatchObject([{ placeName: 'Bryant Park' }]);
});

test('a denial is explained, and the list follows once location is allowed', async () => {
  setAndroidMapKey(false);
  standNorthOfPark(0);
  const { permission } = Location.fake;
  permission.answer = 'denied';
  await openApp('/explore');
  await press('Try again');
  await waitFor(() => expect(permission.asked).toBe(2));
  await screen.findByText('Explore needs your location');
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();

  permission.status = 'granted';
  await returnToApp();
  await screen.findByText('Bryant Park');
  expect(permission.asked).toBe(2);
  const hasMap = Platform.OS === 'ios';
  expect(screen.queryAllByTestId('map')).toHaveLength(hasMap ? 1 : 0);
  expect(screen.queryAllByLabelText('Plot of 1 place around you')).toHaveLength(hasMap ? 0 : 1);

  await setOffline(true);
  await screen.findByText('Needs connection');
});

test('location that is switched off says so, and leaving stops the watch', async () => {
  Location.fake.isSwitchedOn = false;
  standNorthOfPark(0);
  await openApp('/explore');
  await screen.findByText('Could not find where you are');
  Location.fake.isSwitchedOn = true;
  await press('Try again');
  await screen.findByText('Bryant Park');
  expect(Location.fake.watchers.size).toBe(1);
  await press('Back');
  await waitFor(() => expect(Location.fake.watchers.size).toBe(0));
});
