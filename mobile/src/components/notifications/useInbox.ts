import { useEffect, useRef } from 'react';
import { api } from '@/lib/api';
import { pushGateway } from '@/lib/notifications/gateway';
import { queryClient } from '@/lib/queryClient';
import { draft, saveRecords, useDraft } from '@/store/records';
import { useSyncStatus } from '@/store/sync';

const MUTED = 'friendsMuted';

export const useFriendsMuted = () => useDraft<boolean>(MUTED) === true;
export const muteFriends = (muted: boolean) => saveRecords([draft(MUTED, muted || null)]);

/** Shows the nudges and friend requests that a sync found in the server's inbox. */
export function useInbox() {
  const muted = useFriendsMuted();
  const items = useSyncStatus((status) => status.inbox);
  const shown = useRef(new Set<string>());

  useEffect(() => {
    if (items.length === 0) return;
    async function show() {
      void queryClient.invalidateQueries({ queryKey: ['friends'] });
      for (const { id, ...message } of items) {
        if (shown.current.has(id)) continue;
        shown.current.add(id);
        if (!muted) await pushGateway.present(id, message);
      }
      await api.post('/inbox/seen', { ids: items.map(({ id }) => id) });
    }
    // Items wait on the server until they are marked as seen, so the next sync brings them again.
    show().catch(() => undefined);
  }, [items, muted]);
}
