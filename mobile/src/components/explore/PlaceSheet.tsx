import { ACTIVITY_XP, PAID_PER_DAY } from '@tracker/core/game/xp';
import { formatDistance, metresBetween, type Position } from '@tracker/core/places/distance';
import { CHECK_IN_RANGE_M, type Place } from '@tracker/core/places/places';
import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useCheckIn, usePlacesVisitedToday } from '@/hooks/useCheckIns';
import { describeFailure } from '@/lib/failures';
import { useMe } from '@/store/session';
import { CATEGORIES } from './categories';

interface PlaceSheetProps {
  place: Place;
  here: Position;
  onClose: () => void;
}

export function PlaceSheet({ place, here, onClose }: PlaceSheetProps) {
  const unit = useMe().weightUnit;
  const checkIn = useCheckIn();
  const visited = [...usePlacesVisitedToday()];
  const isDone = visited.includes(place.providerId) || checkIn.isSuccess;
  const isPaid = [...visited, place.providerId].indexOf(place.providerId) < PAID_PER_DAY.checkIn;
  const { icon, hue } = CATEGORIES[place.category];
  const metres = metresBetween(here, place);
  const isInRange = metres <= CHECK_IN_RANGE_M;
  return (
    <Sheet title={place.name} icon={icon} hue={hue} onClose={onClose}>
      <Column gap="xs">
        <Text variant="stat">{formatDistance(metres, unit)} away</Text>
        {!isDone && (
          <Text tone="muted">
            {isInRange
              ? 'You are close enough. Check in'
              : `Get within ${formatDistance(CHECK_IN_RANGE_M, unit)} to check in`}
            {isPaid && ` for ${ACTIVITY_XP.checkIn} XP`}.
          </Text>
        )}
      </Column>
      {isDone ? (
        <>
          <Notice
            kind="success"
            title="Checked in today"
            message={
              isPaid
                ? `You earned ${ACTIVITY_XP.checkIn} XP. Come back tomorrow for more.`
                : `Up to ${PAID_PER_DAY.checkIn} check-ins a day earn XP.`
            }
          />
          <Button label="Done" look="wash" onPress={onClose} />
          <Button
            label="See or delete check-ins"
            look="text"
            onPress={() => {
              onClose();
              router.push('/check-ins');
            }}
          />
        </>
      ) : (
        <>
          {checkIn.error && <Notice kind="error" message={describeFailure(checkIn.error)} />}
          <Button
            label="Check in"
            icon="location"
            disabled={!isInRange}
            busy={checkIn.isPending}
            onPress={() =>
              checkIn.mutate({ placeId: place.providerId, lat: here.lat, lon: here.lon })
            }
          />
        </>
      )}
    </Sheet>
  );
}
