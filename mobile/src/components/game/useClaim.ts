import { useMutation } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { haptics } from '@/lib/haptics';
import { syncNow } from '@/store/sync';
import { showFailure, showToast } from '@/store/toast';

/** Claims need a connection and are never queued. */
export function useClaim(path: string) {
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      // The server judges a claim by the logs and the time zone that it has.
      await syncNow();
      return (await api.post<{ xp: number }>(path, {})).data;
    },
    onSuccess({ xp }) {
      haptics.success();
      showToast(`Claimed +${xp} XP`, { icon: 'gift' });
    },
    onError: showFailure,
    onSettled: syncNow,
  });
  return { busy: isPending, onPress: () => mutate() };
}
