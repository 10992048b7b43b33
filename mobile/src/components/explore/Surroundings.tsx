import { formatDistance } from '@tracker/core/places/distance';
import {
  CHECK_IN_RANGE_M,
  NEARBY_RADIUS_M,
  type Place,
  type PlaceCategory,
} from '@tracker/core/places/places';
import { useState } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ServerRead } from '@/components/ui/ServerRead';
import { Spinner } from '@/components/ui/Spinner';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useNearbyPlaces } from '@/hooks/useNearbyPlaces';
import type { Fix } from '@/lib/location/whereabouts';
import { useMe } from '@/store/session';
import { CATEGORIES } from './categories';
import { PlaceList } from './PlaceList';
import { PlaceMap } from './PlaceMap';
import { PlaceSheet } from './PlaceSheet';

interface SurroundingsProps {
  here: Fix;
  category?: PlaceCategory;
  onShowAll: () => void;
}

export function Surroundings({ here, category, onShowAll }: SurroundingsProps) {
  const { query, places } = useNearbyPlaces(here, category);
  const unit = useMe().weightUnit;
  const [opened, setOpened] = useState<Place | null>(null);

  function listOrReason(covered: boolean) {
    if (places.length > 0) return <PlaceList places={places} onOpen={setOpened} />;
    if (query.isPlaceholderData) return <Spinner />;
    if (!covered) {
      const help =
        'There may well be places here. Ask whoever runs this server to import your region.';
      return <EmptyState icon="map-outline" title="No place data for this area" help={help} />;
    }
    const kind = category ? CATEGORIES[category].plural : 'places';
    return (
      <EmptyState
        icon="compass-outline"
        title="Nothing nearby"
        help={`No ${kind} within ${formatDistance(NEARBY_RADIUS_M, unit)}. The list follows you as you move.`}
        action={category && { label: 'Show all places', onPress: onShowAll }}
      />
    );
  }

  return (
    <>
      <ServerRead query={query}>
        {({ covered }) => (
          <>
            <Column gap="xs">
              <PlaceMap here={here} places={places} onOpen={setOpened} />
              <Text variant="note" tone="faint" center>
                Places © OpenStreetMap contributors, ODbL
              </Text>
            </Column>
            {here.accuracy !== null && here.accuracy > CHECK_IN_RANGE_M && (
              <Notice
                kind="warning"
                message={`Your position may be ${formatDistance(here.accuracy, unit)} off. Turn on precise location, or step outside.`}
              />
            )}
            {listOrReason(covered)}
            {!covered && places.length > 0 && (
              <Notice message="Only well-known parks are listed here. Whoever runs this server can import the rest." />
            )}
          </>
        )}
      </ServerRead>
      {opened && <PlaceSheet place={opened} here={here} onClose={() => setOpened(null)} />}
    </>
  );
}
