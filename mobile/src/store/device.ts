import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { api } from '@/lib/api';
import { systemZone } from '@/lib/localDate';
import { newId } from '@/lib/newId';
import { createDevice } from '@/lib/sync/device';
import type { DeviceState } from '@/lib/sync/state';
import { credentialVault } from '@/storage/credentials';
import { openDatabase } from '@/storage/openDatabase';

const DRAWING_MS = 150;

export const device = createDevice({
  openDatabase,
  vault: credentialVault,
  http: api,
  now: () => new Date(),
  timezone: systemZone,
  newId,
  isInBackground: () => AppState.currentState === 'background',
  after(milliseconds, task) {
    const timer = setTimeout(task, milliseconds);
    return () => clearTimeout(timer);
  },
  afterDrawing: (task) => setTimeout(task, DRAWING_MS),
});

export const useDevice = <Slice>(select: (state: DeviceState) => Slice) =>
  useStore(device.store, select);
