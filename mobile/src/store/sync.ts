import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { SERVER_ADDRESS } from '@/lib/serverAddress';
import type { DeviceState } from '@/lib/sync/state';
import { device, useDevice } from './device';

// How soon a change made on another device shows on one that stays open.
const POLL_MS = 30_000;

type SyncStatus = Pick<
  DeviceState,
  'offline' | 'syncFailure' | 'hasPulled' | 'pullProgress' | 'unsentCount' | 'refused'
>;

export const useSyncStatus = <Slice>(select: (status: SyncStatus) => Slice) => useDevice(select);

export const { syncNow, retryRefused, discardRefused } = device;

/** Syncs on reconnecting, on returning to the app and while it is open. Returns its undoing. */
export function keepInSync() {
  // The default probe on iOS goes to Google, and it is our server that matters.
  NetInfo.configure({
    reachabilityUrl: `${SERVER_ADDRESS}/health`,
    reachabilityTest: async ({ status }) => status === 200,
    useNativeReachability: false,
  });
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) device.store.setState({ offline: true });
    else if (isInternetReachable === false || device.store.getState().offline) void syncNow();
  });
  const stopWatchingOffline = device.store.subscribe(({ offline }) =>
    onlineManager.setOnline(!offline),
  );
  const returning = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') void syncNow();
  });
  const poll = setInterval(() => {
    const { offline, syncFailure } = device.store.getState();
    const isRetrying = offline || syncFailure !== null;
    if (AppState.currentState === 'active' && !isRetrying) void syncNow();
  }, POLL_MS);
  return () => {
    stopWatchingNetwork();
    stopWatchingOffline();
    returning.remove();
    clearInterval(poll);
  };
}
