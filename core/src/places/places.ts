import { z } from 'zod';
import { textLine } from '../text';

export const NEARBY_RADIUS_M = 2000;
export const CHECK_IN_RANGE_M = 100;
export const MOST_PLACES = 100;
const WIDEST_RADIUS_M = 10_000;

export const placeCategorySchema = z.enum(['gym', 'park', 'wellness']);
export type PlaceCategory = z.infer<typeof placeCategorySchema>;

const between = (field: string, least: number, most: number) => {
  const help = `${field} must be a number from ${least} to ${most}`;
  return z.number(help).min(least, help).max(most, help);
};
const lat = between('lat', -90, 90);
const lon = between('lon', -180, 180);
const providerId = textLine('placeId', 100);

export const placeSchema = z.object({
  providerId,
  name: textLine('name', 255),
  category: placeCategorySchema,
  lat,
  lon,
});
export type Place = z.infer<typeof placeSchema>;

// An empty parameter is one left out. Coercion alone would read it as 0.
const parameter = <Schema extends z.ZodType>(schema: Schema, read: (text: string) => unknown) =>
  z.preprocess((text) => (String(text ?? '').trim() ? read(String(text)) : undefined), schema);

export const placesQuerySchema = z.object({
  lat: parameter(lat, Number),
  lon: parameter(lon, Number),
  radius: parameter(between('radius', 1, WIDEST_RADIUS_M).default(NEARBY_RADIUS_M), Number),
  category: parameter(placeCategorySchema.optional(), String),
});
export type PlacesQuery = z.infer<typeof placesQuerySchema>;

export const nearbyPlacesSchema = z.object({
  places: z.array(placeSchema).describe(`The nearest ${MOST_PLACES} at most, nearest first`),
  covered: z.boolean().describe('Whether place data has been imported for the area'),
});
export type NearbyPlaces = z.infer<typeof nearbyPlacesSchema>;

export const checkInRequestSchema = z.object({ placeId: providerId, lat, lon });
export type CheckInRequest = z.infer<typeof checkInRequestSchema>;

export const checkInSchema = checkInRequestSchema.extend({
  id: z.string(),
  placeName: z.string(),
  at: z.iso.datetime(),
  date: z.iso.date(),
});
