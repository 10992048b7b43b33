/* global __dirname, afterEach, expect */
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { WAITS_MS } from '@tracker/core/waits';
import { AxiosError } from 'axios';
import { ExpoRoot } from 'expo-router';
import { store as routerStore } from 'expo-router/build/global-state/router-store';
import { getMockContext } from 'expo-router/testing-library';
import { join } from 'node:path';
import { api } from '@/lib/api';
import { queryClient } from '@/lib/queryClient';
import { device } from '@/store/device';
import { createAccount } from '../../e2e/support/account';
import { holdWaits } from '../../e2e/support/holdWaits';
import { shiftClock } from '../../e2e/support/shiftClock';
import { printedByServer } from './serverLog';

export const server = {
  url: process.env.EXPO_PUBLIC_API_URL,
  codeFor: (email) => printedByServer(`Sign-in code for ${email}: `),
};

const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
const atLaunch = device.store.getInitialState();
let running;

shiftClock(Number(process.env.CLOCK_SHIFT));
holdWaits(Object.values(WAITS_MS));

api.defaults.proxy = false;
api.interceptors.request.use((request) => {
  if (NetInfo.fake.isConnected()) return request;
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
});
// The cache's own clean-up timers would keep Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

export const newAccount = (settings) => createAccount(server, { timezone: timeZone, ...settings });

export const pathname = () => routerStore.getRouteInfo().pathname;

export const waitForPath = (path) => waitFor(() => expect(pathname()).toBe(path));

function isBusy({ props, parent }) {
  const { busy, disabled } = props.accessibilityState ?? {};
  return busy || disabled || props['aria-busy'] || (parent !== null && isBusy(parent));
}

/**
 * Waits for a busy control, as a player would: it takes no press until its work is done. Finding
 * and pressing are one step, since a press on what has just left the screen is dropped in silence.
 */
const pressWhenReady = (find) =>
  waitFor(() => {
    const control = find();
    if (isBusy(control)) throw new Error('The control is busy or disabled.');
    fireEvent.press(control);
  });

export const press = (name, role = 'button') =>
  pressWhenReady(() => screen.getByRole(role, { name }));

export const pressText = (text) => pressWhenReady(() => screen.getAllByText(text)[0]);

export const type = (label, text) =>
  waitFor(() => void fireEvent.changeText(screen.getByLabelText(label), text));

/** Airplane mode: NetInfo says so, and every call fails. */
export const setOffline = (offline) => act(async () => NetInfo.fake.setConnected(!offline));

/** Stops the phone's date at `now`. Timers keep running, since the server is real. */
export const freezeClock = (now) =>
  jest.useFakeTimers({
    now: new Date(now),
    doNotFake: [
      ...['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'setImmediate'],
      ...['clearImmediate', 'nextTick', 'queueMicrotask', 'hrtime', 'performance'],
      ...['requestAnimationFrame', 'cancelAnimationFrame'],
    ],
  });

/** Starts the app with whatever the phone's database and secure store hold. */
export async function launchApp(path = '/') {
  running = render(
    <ExpoRoot context={getMockContext(join(__dirname, '../src/app'))} location={path} />,
  );
  // Answers from the real server arrive when they will, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await screen.findAllByText(/\S/);
}

/** Ends the app as the system does. What it stored stays. */
export function closeApp() {
  running?.unmount();
  running = undefined;
  device.stop();
  globalThis.endWaits();
  queryClient.clear();
  device.store.setState(atLaunch, true);
}

/** Opens the app at `path` as a signed-in player, a fresh one unless given, with history pulled. */
export async function openApp(path = '/', account = undefined) {
  const player = account ?? (await newAccount());
  await device.start();
  await device.signInWith(player.token);
  await device.syncNow();
  closeApp();
  await launchApp(path);
  return player;
}

afterEach(async () => {
  // A sync still under way would write into the next test.
  await device.syncNow();
  closeApp();
});
