import { sql } from 'kysely';
import {
  EARTH_RADIUS_M,
  metresBetween,
  toRadians,
  type Position,
} from '@tracker/core/places/distance';
import { MOST_PLACES, type Place, type PlacesQuery } from '@tracker/core/places/places';
import type { Database } from '../db/tables';

export const BUILT_IN_PREFIX = 'built-in/';

const COVERAGE_RADIUS_M = 25_000;
const FIRST_RADIUS_M = 250;

/** A strip of latitude about 1 km high. The index orders each strip's places by longitude. */
export const bandOf = (lat: number) => Math.floor(lat * 100);

/** The longitudes that a circle touches: two runs across the antimeridian, all around a pole. */
function longitudesOf({ lat, lon }: Position, degrees: number): [number, number][] {
  if (Math.abs(lat) + degrees >= 90) return [[-180, 180]];
  const reach = Math.asin(Math.sin(toRadians(degrees)) / Math.cos(toRadians(lat))) / toRadians(1);
  return [lon - 360, lon, lon + 360]
    .map((middle): [number, number] => [middle - reach, middle + reach])
    .filter(([west, east]) => west <= 180 && east >= -180);
}

/** Queries that together cover the box around a circle, each a few runs of the index. */
export function placesAround(db: Database, centre: Position, radius: number) {
  // The extra metre keeps places whose distance rounds down to the radius.
  const degrees = (radius + 1) / EARTH_RADIUS_M / toRadians(1);
  const [south, north] = [centre.lat - degrees, centre.lat + degrees];
  const bands = Array.from(
    { length: bandOf(north) - bandOf(south) + 1 },
    (_, step) => bandOf(south) + step,
  );
  return longitudesOf(centre, degrees).map(([west, east]) =>
    db
      .selectFrom('places')
      .where('band', 'in', bands)
      .where((row) => row.between('lon', west, east))
      .where((row) => row.between('lat', south, north)),
  );
}

/** The haversine, which grows with distance. */
const remotenessFrom = ({ lat, lon }: Position) => sql`
  power(sin(radians(lat - ${lat}) / 2), 2) +
  ${Math.cos(toRadians(lat))} * cos(radians(lat)) * power(sin(radians(lon - ${lon}) / 2), 2)`;

async function nearestWithin(db: Database, query: PlacesQuery, radius: number) {
  const found: Place[] = [];
  for (const around of placesAround(db, query, radius)) {
    const places = await (query.category ? around.where('category', '=', query.category) : around)
      .select(['id as providerId', 'name', 'category', 'lat', 'lon'])
      .orderBy(remotenessFrom(query))
      .limit(MOST_PLACES)
      .execute();
    found.push(...places);
  }
  return found
    .map((place) => ({ place, metres: metresBetween(query, place) }))
    .filter(({ metres }) => metres <= radius)
    .sort((one, other) => one.metres - other.metres)
    .slice(0, MOST_PLACES)
    .map(({ place }) => place);
}

/** Looks in growing circles, so that a crowded city costs no more than a village. */
export async function nearestPlaces(db: Database, query: PlacesQuery) {
  for (let radius = FIRST_RADIUS_M; radius < query.radius; radius *= 2) {
    const places = await nearestWithin(db, query, radius);
    if (places.length === MOST_PLACES) return places;
  }
  return nearestWithin(db, query, query.radius);
}

/** A built-in park says nothing of what else is near it, so only imported places count. */
export async function hasPlaceData(db: Database, centre: Position) {
  for (const around of placesAround(db, centre, COVERAGE_RADIUS_M)) {
    const imported = around.select('id').where('id', 'not like', `${BUILT_IN_PREFIX}%`);
    if (await imported.limit(1).executeTakeFirst()) return true;
  }
  return false;
}
