import { centroid } from '@turf/centroid';
import { z } from 'zod';
import { roundTo } from '@tracker/core/format';
import { placeSchema, type Place, type PlaceCategory } from '@tracker/core/places/places';
import { sha256 } from '../auth/hash';

// Most tags are missing, and the default is much quicker than the catch.
const tag = z.string().trim().catch('').default('');

const featureSchema = z.object({
  id: tag,
  properties: z.object({
    '@id': tag,
    name: tag,
    'name:en': tag,
    leisure: tag,
    amenity: tag,
    sport: tag,
    access: tag,
  }),
  geometry: z.custom<GeoJSON.Geometry>(Boolean),
});
type Tags = z.infer<typeof featureSchema>['properties'];

const numbersSchema = z.array(z.number());

const CALM_SPORTS = ['yoga', 'pilates', 'meditation'];
const GYM_SPORTS = ['fitness', 'gym', 'weightlifting', 'powerlifting', 'crossfit'];
const OSM_ID = /^[a-z]+\/[\w.,-]{1,80}$/;

function categoryOf({ leisure, amenity, sport, access }: Tags): PlaceCategory | undefined {
  const sports = sport.split(';').map((each) => each.trim());
  if (['park', 'garden', 'nature_reserve'].includes(leisure)) {
    return ['private', 'no'].includes(access) ? undefined : 'park';
  }
  if (sports.every((each) => CALM_SPORTS.includes(each))) return 'wellness';
  if (['fitness_centre', 'fitness_station'].includes(leisure) || amenity === 'gym') return 'gym';
  if (['sauna', 'spa'].includes(leisure)) return 'wellness';
  if (['sauna', 'spa', 'public_bath'].includes(amenity)) return 'wellness';
  const isForFitness = sports.some((each) => GYM_SPORTS.includes(each));
  return leisure === 'sports_centre' && isForFitness ? 'gym' : undefined;
}

/** Outdoor gyms seldom have a name. Anything else without one is mostly a lawn or a backyard. */
const nameOf = (tags: Tags) =>
  (tags.name || tags['name:en'] || (tags.leisure === 'fitness_station' ? 'Outdoor gym' : ''))
    .replace(/[\s\p{Cc}\p{Surrogate}]+/gu, ' ')
    .trim();

/** Not a number if the geometry is broken. */
function centreOf(geometry: GeoJSON.Geometry) {
  try {
    // Turf would read a null as 0.
    if ('coordinates' in geometry) numbersSchema.parse(geometry.coordinates.flat(3));
    const [lon = NaN, lat = NaN] = centroid(geometry).geometry.coordinates;
    return { lat: roundTo(lat, 7), lon: roundTo(lon, 7) };
  } catch {
    return { lat: NaN, lon: NaN };
  }
}

/** The place that a GeoJSON feature with OpenStreetMap tags stands for, if it is one of ours. */
export function placeOfFeature(feature: unknown): Place | undefined {
  const { data } = featureSchema.safeParse(feature);
  if (!data) return undefined;
  const category = categoryOf(data.properties);
  const name = nameOf(data.properties);
  if (!category || !name) return undefined;

  const { lat, lon } = centreOf(data.geometry);
  // A bare number is only unique within its file, so such a place is known by what and where it is.
  const providerId =
    [data.id, data.properties['@id']].find((id) => OSM_ID.test(id)) ??
    `spot/${sha256(`${name} ${lat} ${lon}`)}`;
  const { data: place, error } = placeSchema.safeParse({ providerId, name, category, lat, lon });
  if (place) return place;
  throw new Error(`in "${name.slice(0, 60)}", ${error.issues[0]?.message}`);
}
