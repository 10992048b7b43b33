import { badgeName } from '@tracker/core/game/badges';
import type { FeedEvent, FeedItem, FeedPage } from '@tracker/core/social/feed';
import { BUILT_IN_EXERCISES } from '@tracker/core/workouts/builtInExercises';
import { router } from 'expo-router';
import { CardList } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { ServerRead } from '@/components/ui/ServerRead';
import { useToday } from '@/hooks/useToday';
import { momentLabel } from '@/lib/dayLabel';
import type { IconName } from '@/theme/icons';
import { openPlayer, useSocialPages } from './socialCalls';

function describeEvent({ type, payload }: FeedEvent): [IconName, string] {
  switch (type) {
    case 'levelUp':
      return ['sparkles', `reached level ${payload.level}`];
    case 'streak':
      return ['flame', `is on a ${payload.days}-day streak`];
    case 'checkIn':
      return ['location', `checked in at ${payload.placeName}`];
    case 'pr': {
      // The name of a player's own exercise is private.
      const exercise = BUILT_IN_EXERCISES.get(payload.exerciseId);
      return ['trophy', `set a personal record${exercise ? `: ${exercise.name}` : ''}`];
    }
    case 'badge':
      return ['ribbon', `earned ${badgeName(payload) ?? 'a badge'}`];
  }
}

function FeedRow({ item }: { item: FeedItem }) {
  const [icon, deed] = describeEvent(item);
  const when = momentLabel(item.at, useToday());
  return (
    <CardList>
      <ListRow
        icon={icon}
        title={`${item.username} ${deed}`}
        detail={when}
        onPress={() => openPlayer(item.userId)}
      />
    </CardList>
  );
}

export function FeedScreen() {
  const { query, loadMore } = useSocialPages<FeedPage>('/feed', {}, ({ next }) =>
    next ? { after: next } : null,
  );
  return (
    <Screen title="Activity" scroll={false}>
      <ServerRead query={query}>
        {({ pages }) => (
          <ScreenList
            data={pages.flatMap(({ items }) => items)}
            renderItem={({ item }) => <FeedRow item={item} />}
            onEndReached={loadMore}
            ListEmptyComponent={
              <EmptyState
                icon="pulse"
                title="Nothing here yet"
                help="Your friends' levels, streaks, badges, records and check-ins show here."
                action={{ label: 'Add a friend', onPress: () => router.dismissTo('/friends') }}
              />
            }
          />
        )}
      </ServerRead>
    </Screen>
  );
}
