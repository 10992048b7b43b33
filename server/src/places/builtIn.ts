import type { Place } from '@tracker/core/places/places';
import type { Database } from '../db/tables';
import { BUILT_IN_PREFIX, placesAround } from './nearby';

const SAME_PARK_RADIUS_M = 3000;

const PARKS: [name: string, lat: number, lon: number][] = [
  ['Central Park', 40.7826, -73.9656],
  ['Bryant Park', 40.7536, -73.9832],
  ['Prospect Park', 40.6602, -73.969],
  ['Boston Common', 42.355, -71.0656],
  ['Millennium Park', 41.8826, -87.6226],
  ['Golden Gate Park', 37.7694, -122.4862],
  ['Mission Dolores Park', 37.7598, -122.4271],
  ['Balboa Park', 32.7314, -117.149],
  ['Stanley Park', 49.3017, -123.1417],
  ['High Park', 43.6465, -79.4637],
  ['Bosque de Chapultepec', 19.4204, -99.1819],
  ['Parque Ibirapuera', -23.5874, -46.6576],
  ['Hyde Park', 51.5074, -0.1631],
  ["The Regent's Park", 51.5313, -0.157],
  ['Greenwich Park', 51.4769, 0.0015],
  ["St Stephen's Green", 53.3382, -6.2591],
  ['Jardin du Luxembourg', 48.8462, 2.3372],
  ['Vondelpark', 52.358, 4.8686],
  ['Großer Tiergarten', 52.5145, 13.3501],
  ['Englischer Garten', 48.1527, 11.5921],
  ['Parque del Retiro', 40.4153, -3.6845],
  ['Villa Borghese', 41.9135, 12.4855],
  ['Uhuru Park', -1.2893, 36.817],
  ['Lodhi Garden', 28.5933, 77.2197],
  ['Lumphini Park', 13.7314, 100.5414],
  ['Singapore Botanic Gardens', 1.3138, 103.8159],
  ['Yoyogi Park', 35.6717, 139.6949],
  ['Royal Botanic Garden Sydney', -33.8642, 151.2166],
];

export const BUILT_IN_PLACES = PARKS.map(([name, lat, lon]): Place => ({
  providerId: BUILT_IN_PREFIX + name.toLowerCase().replace(/\W+/g, '-'),
  name,
  category: 'park',
  lat,
  lon,
}));

/** An imported park takes the place of its built-in namesake, so that it is listed once. */
export async function dropReplacedBuiltIns(db: Database) {
  for (const park of BUILT_IN_PLACES) {
    for (const around of placesAround(db, park, SAME_PARK_RADIUS_M)) {
      const namesakes = around.where('name', '=', park.name).where('category', '=', 'park');
      if (await namesakes.select('id').where('id', '!=', park.providerId).executeTakeFirst()) {
        await db.deleteFrom('places').where('id', '=', park.providerId).execute();
      }
    }
  }
}
