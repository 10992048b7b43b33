import { queryClient } from '@/lib/queryClient';
import type { DeviceState } from '@/lib/sync/state';
import { device, useDevice } from './device';

type Session = Pick<DeviceState, 'status' | 'startFailure' | 'me'>;

export const useSession = <Slice>(select: (session: Session) => Slice) => useDevice(select);

/** The signed-in player, for screens behind sign-in. */
export function useMe() {
  const me = useDevice((state) => state.me);
  if (!me) throw new Error('This screen needs a signed-in player.');
  return me;
}

/** Calls `listener` on signing out, a 401 or account deletion. */
export const onSignedOut = (listener: () => void) =>
  device.store.subscribe((now, before) => {
    if (now.status === 'signedOut' && before.status !== 'signedOut') listener();
  });

onSignedOut(() => queryClient.clear());

export const {
  start: startSession,
  signInWith,
  signOut,
  signOutEverywhere,
  updateMe,
  deleteAccount,
} = device;
