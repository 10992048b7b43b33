import { formatQuantity } from '../format';
import type { WeightUnit } from '../weight/weight';
import { DISTANCE_UNITS, fromMetres } from '../workouts/distanceUnits';

export interface Position {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

const haversine = (degrees: number) => Math.sin(toRadians(degrees) / 2) ** 2;

/** In whole metres, so that the distance shown is the distance that the rules use. */
export function metresBetween(from: Position, to: Position) {
  const narrowing = Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat));
  const arc = haversine(to.lat - from.lat) + narrowing * haversine(to.lon - from.lon);
  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, arc))));
}

/** Radians clockwise from north. */
export function bearingBetween(from: Position, to: Position) {
  const [here, there] = [toRadians(from.lat), toRadians(to.lat)];
  const turn = toRadians(to.lon - from.lon);
  return Math.atan2(
    Math.sin(turn) * Math.cos(there),
    Math.cos(here) * Math.sin(there) - Math.sin(here) * Math.cos(there) * Math.cos(turn),
  );
}

const METRES_PER_FOOT = 0.3048;

/** Players who weigh in pounds measure in feet and miles. */
export function formatDistance(metres: number, weightUnit: WeightUnit) {
  const [short, shortUnit] = weightUnit === 'kg' ? [metres, 'm'] : [metres / METRES_PER_FOOT, 'ft'];
  return short < 1000
    ? formatQuantity(short, shortUnit, 0)
    : formatQuantity(fromMetres(metres, weightUnit), DISTANCE_UNITS[weightUnit].name);
}
