import { join } from 'node:path';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { realData } from '../../../../scripts/sampleData';
import { placeOfFeature } from '../osmPlace';
import { parsePlaces, readPlaces } from '../readPlaces';
import { collection, feature } from './features';

const SAMPLES = realData('place-samples');

async function parse(text, chunkSize) {
  async function* chunks() {
    for (let at = 0; at < text.length; at += chunkSize) yield text.slice(at, at + chunkSize);
  }
  const pieces = [];
  await parsePlaces(chunks(), async (piece) => void pieces.push(piece));
  return pieces;
}

test.each([
  [{ leisure: 'fitness_centre' }, 'gym'],
  [{ amenity: 'gym', access: 'private' }, 'gym'],
  [{ leisure: 'sports_centre', sport: 'tennis; fitness' }, 'gym'],
  [{ leisure: 'fitness_centre', sport: 'yoga;fitness' }, 'gym'],
  [{ leisure: 'fitness_centre', sport: 'yoga;pilates' }, 'wellness'],
  [{ leisure: 'resort', amenity: 'spa' }, 'wellness'],
  [{ leisure: 'sauna', sport: null }, 'wellness'],
  [{ leisure: 'nature_reserve' }, 'park'],
  [{ leisure: 'park', sport: 'yoga' }, 'park'],
  [{ leisure: 'garden', access: 'private' }, undefined],
  [{ leisure: 'sports_centre', sport: 'tennis' }, undefined],
  [{ leisure: 'park', name: ' ' }, undefined],
  [{}, undefined],
])('%j is %s', (tags, category) => {
  expect(placeOfFeature(feature('node/1', { name: 'A', ...tags }))?.category).toBe(category);
});

test('a polygon stands at its centre, and an unnamed outdoor gym gets a name', () => {
  const ring = [
    [0, 0],
    [4, 0],
    [4, 2],
    [0, 2],
    [0, 0],
  ];
  const station = feature(undefined, { '@id': 'way/7', leisure: 'fitness_station' });
  expect(
    placeOfFeature({ ...station, geometry: { type: 'Polygon', coordinates: [ring] } }),
  ).toEqual({ providerId: 'way/7', name: 'Outdoor gym', category: 'gym', lat: 1, lon: 2 });
});

test('row numbers are not taken for ids, and names can be stored', () => {
  const [one, other] = [1, 2].map((lat) =>
    placeOfFeature(feature(0, { name: 'A\0\nB', leisure: 'park' }, lat)),
  );
  expect(one.providerId).not.toBe(other.providerId);
  expect(one.name).toBe('A B');
});

test('places are handed over as the file arrives', async () => {
  const parks = Array.from({ length: 2000 }, (_, n) =>
    feature(`node/${n}`, { name: 'A', leisure: 'park' }),
  );
  const pieces = await parse(collection(parks), 4096);
  expect(pieces.flat()).toHaveLength(2000);
  expect(Math.max(...pieces.map((piece) => piece.length))).toBeLessThan(50);
});

const anyFeature = fc
  .tuple(
    fc.nat(),
    fc.string({ unit: 'binary' }),
    fc.jsonValue({ maxDepth: 2 }),
    fc.integer({ min: -90, max: 90 }),
  )
  .map(([id, name, note, lat]) =>
    feature(`node/${id}`, { note, name: `P${name}`, leisure: 'park' }, lat),
  );
const anyFile = fc.tuple(
  fc.array(anyFeature, { minLength: 1 }),
  fc.nat(2),
  fc.integer({ min: 1, max: 400 }),
);

test('wherever the chunks end, every place is read once', () =>
  fc.assert(
    fc.asyncProperty(anyFile, async ([features, indent, chunkSize]) => {
      const pieces = await parse(collection(features, indent), chunkSize);
      expect(pieces.flat()).toEqual(features.map(placeOfFeature));
    }),
    { seed: 8, numRuns: 150 },
  ));

test('wherever a file is cut, it is refused', () =>
  fc.assert(
    fc.asyncProperty(anyFile, fc.nat(), async ([features, indent, chunkSize], cut) => {
      const text = collection(features, indent);
      await expect(parse(text.slice(0, cut % text.length), chunkSize)).rejects.toThrow('cut short');
    }),
    { seed: 8, numRuns: 150 },
  ));

test.skipIf(!SAMPLES)('reads real overpass-turbo exports', async () => {
  const places = [];
  for (const name of ['sample-london-parks.geojson', 'sample-salzburg-fitness.geojson']) {
    await readPlaces(join(SAMPLES, name), async (piece) => void places.push(...piece));
  }
  expect(places).toHaveLength(22);
  expect(places[0]).toMatchObject({ name: 'Leicester Square', lat: expect.closeTo(51.5104, 3) });
});
