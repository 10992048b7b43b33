import { useSession } from '@/store/session';
import { useSyncStatus } from '@/store/sync';

/** True from signing in until the player's history is stored, unless the sync has failed. */
export function useFirstPull() {
  const signedIn = useSession(({ status }) => status === 'signedIn');
  const waiting = useSyncStatus((sync) => !sync.hasPulled && !sync.offline && !sync.syncFailure);
  return signedIn && waiting;
}
