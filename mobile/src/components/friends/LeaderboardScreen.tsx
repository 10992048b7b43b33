import { formatNumber, formatQuantity } from '@tracker/core/format';
import type { Leaderboard, LeaderboardQuery, Standing } from '@tracker/core/social/leaderboard';
import { router } from 'expo-router';
import { useState } from 'react';
import { CardList } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { ServerRead } from '@/components/ui/ServerRead';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/store/session';
import { openPlayer, useSocialPages } from './socialCalls';

const PERIODS = [
  { value: 'week', label: 'Weekly XP' },
  { value: 'all', label: 'All-time XP' },
] as const;

const SCOPES = [
  { value: 'global', label: 'Global' },
  { value: 'friends', label: 'Friends' },
] as const;

export function LeaderboardScreen() {
  const [period, setPeriod] = useState<LeaderboardQuery['period']>('week');
  const [scope, setScope] = useState<LeaderboardQuery['scope']>('global');
  const { query, loadMore } = useSocialPages<Leaderboard>(
    '/leaderboard',
    { period, scope },
    ({ more }, count) => (more ? { page: count + 1 } : null),
  );
  const own = query.data?.pages[0]?.me;
  return (
    <Screen
      title="Leaderboard"
      scroll={false}
      pinned={
        <Column gap="sm">
          <Segmented label="Period" options={PERIODS} value={period} onChange={setPeriod} />
          <ChipGroup label="Players" options={SCOPES} value={scope} onChange={setScope} />
        </Column>
      }
      footer={own && <StandingRow {...own} />}
    >
      <ServerRead query={query}>
        {({ pages }) => (
          <ScreenList
            data={pages.flatMap(({ rows }) => rows)}
            keyExtractor={({ rank }) => String(rank)}
            renderItem={({ item }) => <StandingRow {...item} />}
            onEndReached={loadMore}
            ListEmptyComponent={
              <EmptyState
                icon="podium"
                title="No XP yet"
                help="The first log takes first place."
                action={{ label: 'Log food', onPress: () => router.push('/food/search') }}
              />
            }
          />
        )}
      </ServerRead>
    </Screen>
  );
}

function StandingRow({ rank, id, username, level, xp }: Standing) {
  const you = id === useMe().id ? ' (you)' : '';
  return (
    <CardList>
      <ListRow
        leading={
          <Text
            variant="stat"
            tone={rank <= 3 ? 'accent' : 'muted'}
            center
            style={{ minWidth: 28 }}
          >
            {formatNumber(rank)}
          </Text>
        }
        unbroken
        title={username ?? ''}
        detail={`Level ${level}${you}`}
        value={formatQuantity(xp, 'XP')}
        aria-label={`Rank ${rank}, ${username}${you}, ${xp} XP`}
        onPress={() => openPlayer(id)}
      />
    </CardList>
  );
}
