import type { Position } from '@tracker/core/places/distance';

export interface Fix extends Position {
  /** How many metres off it may be. */
  accuracy: number | null;
}

export type LocationTrouble = 'denied' | 'unavailable';

export interface LocationWatch {
  /** Whether the system may show its prompts. */
  mayAsk: boolean;
  report(whereabouts: Fix | LocationTrouble): void;
}

export const FIRST_FIX_TIMEOUT_MS = 20_000;

export const fixOf = (coords: {
  latitude: number;
  longitude: number;
  accuracy: number | null;
}) => ({
  lat: coords.latitude,
  lon: coords.longitude,
  accuracy: coords.accuracy,
});
