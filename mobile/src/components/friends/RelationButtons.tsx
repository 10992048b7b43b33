import type { PublicPlayer } from '@tracker/core/social/players';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { api } from '@/lib/api';
import { useSocialAction } from './socialCalls';

/** What the player can do about someone who is not a friend yet. */
export function RelationButtons({ id, username, relation }: PublicPlayer) {
  const ask = useSocialAction(() => api.post('/friends/requests', { username, shown: relation }));
  const end = useSocialAction(() => api.delete(`/friends/${id}`, { params: { shown: relation } }));
  switch (relation) {
    case 'none':
      return (
        <Button compact look="wash" label="Add friend" aria-label={`Add ${username}`} {...ask} />
      );
    case 'outgoing':
      return (
        <Button
          compact
          look="text"
          label="Cancel request"
          aria-label={`Cancel the request to ${username}`}
          {...end}
        />
      );
    case 'incoming':
      return (
        <>
          <Button compact label="Accept" aria-label={`Accept ${username}`} {...ask} />
          <IconButton
            icon="close"
            label={`Decline ${username}`}
            disabled={end.busy}
            onPress={end.onPress}
          />
        </>
      );
    default:
      return null;
  }
}
