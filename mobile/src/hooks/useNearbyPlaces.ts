import { useQuery } from '@tanstack/react-query';
import { roundTo } from '@tracker/core/format';
import { metresBetween, type Position } from '@tracker/core/places/distance';
import {
  NEARBY_RADIUS_M,
  nearbyPlacesSchema,
  type Place,
  type PlaceCategory,
} from '@tracker/core/places/places';
import { api } from '@/lib/api';
import { readAnswer } from '@/lib/httpClient';

export interface NearbyPlace extends Place {
  metres: number;
}

// The server is asked from the nearest point of a 0.001° grid, which is at most 80 m away. So a
// few steps need no new call, and distances are worked out here.
const GRID_DECIMALS = 3;
const GRID_SLACK_M = 80;

export function useNearbyPlaces(here: Position, category: PlaceCategory | undefined) {
  const lat = roundTo(here.lat, GRID_DECIMALS);
  const lon = roundTo(here.lon, GRID_DECIMALS);
  const query = useQuery({
    queryKey: ['places', category, lat, lon],
    async queryFn({ signal }) {
      const params = { lat, lon, radius: NEARBY_RADIUS_M + GRID_SLACK_M, category };
      return readAnswer(nearbyPlacesSchema, (await api.get('/places', { params, signal })).data);
    },
    placeholderData: (earlier) => earlier,
  });
  const places = (query.data?.places ?? [])
    .map((place): NearbyPlace => ({ ...place, metres: metresBetween(here, place) }))
    .filter(
      (place) => place.metres <= NEARBY_RADIUS_M && place.category === (category ?? place.category),
    )
    .sort((one, other) => one.metres - other.metres);
  return { query, places };
}
