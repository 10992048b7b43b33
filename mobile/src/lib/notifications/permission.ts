import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { pushGateway } from './gateway';
import type { Permission } from './PushGateway';

const useKnown = create<{ permission?: Permission }>(() => ({}));

const keep = (permission: Permission) => useKnown.setState({ permission });
const read = () => void pushGateway.permission().then(keep);

/** Shows the system's question, unless it has been answered for good. */
export const askForNotifications = () => pushGateway.askPermission().then(keep);

/** Read again on each return, since it can be changed in the system's settings. */
export function useNotificationPermission() {
  useEffect(() => {
    read();
    const returning = AppState.addEventListener('change', (state) => state === 'active' && read());
    return () => returning.remove();
  }, []);
  return useKnown((known) => known.permission);
}
