import { formatDistance } from '@tracker/core/places/distance';
import { CHECK_IN_RANGE_M, MOST_PLACES, type Place } from '@tracker/core/places/places';
import { CardList } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { usePlacesVisitedToday } from '@/hooks/useCheckIns';
import type { NearbyPlace } from '@/hooks/useNearbyPlaces';
import { useMe } from '@/store/session';
import { CATEGORIES } from './categories';

export function PlaceList({
  places,
  onOpen,
}: {
  places: NearbyPlace[];
  onOpen: (place: Place) => void;
}) {
  const unit = useMe().weightUnit;
  const visited = usePlacesVisitedToday();

  function detailOf({ providerId, category, metres }: NearbyPlace) {
    const { label } = CATEGORIES[category];
    if (visited.has(providerId)) return `${label} · Checked in today`;
    return metres <= CHECK_IN_RANGE_M ? `${label} · Close enough to check in` : label;
  }

  return (
    <>
      <CardList>
        {places.map((place) => (
          <ListRow
            key={place.providerId}
            title={place.name}
            detail={detailOf(place)}
            icon={
              visited.has(place.providerId) ? 'checkmark-circle' : CATEGORIES[place.category].icon
            }
            hue={CATEGORIES[place.category].hue}
            value={formatDistance(place.metres, unit)}
            onPress={() => onOpen(place)}
          />
        ))}
      </CardList>
      {places.length === MOST_PLACES && (
        <Text variant="note" tone="faint" center>
          These are the nearest {MOST_PLACES}.
        </Text>
      )}
    </>
  );
}
