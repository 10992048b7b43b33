import { randomUUID } from 'node:crypto';
import type { CheckIn } from '@tracker/core/game/progress';
import { formatDistance, metresBetween } from '@tracker/core/places/distance';
import { CHECK_IN_RANGE_M, type CheckInRequest } from '@tracker/core/places/places';
import { Refusal } from '../http/refusal';
import type { LockedPlayer } from '../sync/lockedPlayer';

export async function checkIn(player: LockedPlayer, request: CheckInRequest) {
  const place = await player.db
    .selectFrom('places')
    .selectAll()
    .where('id', '=', request.placeId)
    .executeTakeFirstOrThrow(() => new Refusal(404, 'no_such_place', 'That place is not listed'));

  const metres = metresBetween(request, place);
  if (metres > CHECK_IN_RANGE_M) {
    const unit = player.user.weight_unit;
    const reason = `You are ${formatDistance(metres, unit)} away. Get within ${formatDistance(CHECK_IN_RANGE_M, unit)} to check in.`;
    throw new Refusal(422, 'too_far', reason);
  }
  const earlier = await player.on('checkIn', player.today);
  if (earlier.some(({ record }) => record.placeId === place.id)) {
    throw new Refusal(409, 'already_checked_in', 'You have already checked in here today');
  }

  const record: CheckIn = {
    ...request,
    id: randomUUID(),
    placeName: place.name,
    at: new Date(player.now).toISOString(),
    date: player.today,
  };
  await player.put('checkIn', record);
  return record;
}
