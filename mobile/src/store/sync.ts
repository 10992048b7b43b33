import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { SyncStatus } from '@/lib/sync/state';
import { device, useDevice } from './device';

export const useSyncStatus = <Slice>(select: (status: SyncStatus) => Slice) => useDevice(select);

export const { syncNow, retryRefused, discardRefused, settleLostAccount } = device;

/** Syncs on reconnecting and on returning to the app. Returns its undoing. */
export function keepInSync() {
  // The sync itself shows whether our server can be reached, so NetInfo probes nobody.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) device.store.setState({ offline: true });
    else if (device.store.getState().offline && AppState.currentState !== 'background')
      void syncNow();
  });
  const stopWatchingOffline = device.store.subscribe(({ offline }) =>
    onlineManager.setOnline(!offline),
  );
  const returning = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') void syncNow();
  });
  return () => {
    stopWatchingNetwork();
    stopWatchingOffline();
    returning.remove();
  };
}
