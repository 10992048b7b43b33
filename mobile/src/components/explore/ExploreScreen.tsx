import { formatDistance } from '@tracker/core/places/distance';
import {
  NEARBY_RADIUS_M,
  placeCategorySchema,
  type PlaceCategory,
} from '@tracker/core/places/places';
import { router } from 'expo-router';
import { useState } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Spinner } from '@/components/ui/Spinner';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useWhereabouts } from '@/hooks/useWhereabouts';
import { useMe } from '@/store/session';
import { CATEGORIES } from './categories';
import { LocationHelp } from './LocationHelp';
import { Surroundings } from './Surroundings';

type Filter = PlaceCategory | 'all';

const FILTERS: { value: Filter; label: string }[] = [
  { value: 'all', label: 'All' },
  ...placeCategorySchema.options.map((value) => ({ value, label: CATEGORIES[value].label })),
];

export function ExploreScreen() {
  const { whereabouts, retry } = useWhereabouts();
  const unit = useMe().weightUnit;
  const [filter, setFilter] = useState<Filter>('all');
  const here = typeof whereabouts === 'string' ? null : whereabouts;
  return (
    <Screen
      title="Explore"
      subtitle={`Places within ${formatDistance(NEARBY_RADIUS_M, unit)}`}
      action={
        <IconButton
          icon="time-outline"
          tone="accent"
          label="Your check-ins"
          onPress={() => router.push('/check-ins')}
        />
      }
      pinned={
        here && (
          <Segmented label="Kind of place" options={FILTERS} value={filter} onChange={setFilter} />
        )
      }
    >
      {whereabouts === null && (
        <Column>
          <Spinner />
          <Text tone="muted" center>
            Finding where you are…
          </Text>
        </Column>
      )}
      {typeof whereabouts === 'string' && <LocationHelp trouble={whereabouts} onRetry={retry} />}
      {here && (
        <Surroundings
          here={here}
          category={filter === 'all' ? undefined : filter}
          onShowAll={() => setFilter('all')}
        />
      )}
    </Screen>
  );
}
