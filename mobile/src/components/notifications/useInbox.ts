import { inboxSchema } from '@tracker/core/social/inbox';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { api } from '@/lib/api';
import { pushGateway } from '@/lib/notifications/gateway';
import { queryClient } from '@/lib/queryClient';
import { draft, saveRecords, useDraft } from '@/store/records';
import { useSyncStatus } from '@/store/sync';

const POLL_MS = 10_000;
const MUTED = 'friendsMuted';

export const useFriendsMuted = () => useDraft<boolean>(MUTED) === true;
export const muteFriends = (muted: boolean) => saveRecords([draft(MUTED, muted || null)]);

/** Shows nudges and friend requests from the server's inbox, while the app is open and on return. */
export function useInbox() {
  const muted = useFriendsMuted();
  const offline = useSyncStatus((status) => status.offline);

  useEffect(() => {
    if (offline) return;
    const shown = new Set<string>();
    let stopped = false;

    async function read() {
      const { items } = inboxSchema.parse((await api.get('/inbox')).data);
      if (stopped || items.length === 0) return;
      void queryClient.invalidateQueries({ queryKey: ['friends'] });
      for (const { id, ...message } of items) {
        if (muted || shown.has(id)) continue;
        shown.add(id);
        await pushGateway.present(id, message);
      }
      await api.post('/inbox/seen', { ids: items.map(({ id }) => id) });
    }
    // Items wait on the server until they are marked as seen, so a failed read loses nothing.
    const readQuietly = () => void read().catch(() => undefined);

    readQuietly();
    const poll = setInterval(() => AppState.currentState === 'active' && readQuietly(), POLL_MS);
    const returning = AppState.addEventListener(
      'change',
      (now) => now === 'active' && readQuietly(),
    );
    return () => {
      stopped = true;
      clearInterval(poll);
      returning.remove();
    };
  }, [muted, offline]);
}
