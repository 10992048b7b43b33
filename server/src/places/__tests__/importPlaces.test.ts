import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { startTestServer, withTestServer } from '../../__tests__/support/testServer';
import { backgroundImport, importPlaces } from '../importPlaces';
import { collection, feature } from './features';

const server = withTestServer();
const folder = mkdtempSync(join(tmpdir(), 'health-tracker-places-'));
afterAll(() => rmSync(folder, { recursive: true }));

function file(name, content) {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}
const park = (id, name, lat?, lon?) => feature(`node/${id}`, { name, leisure: 'park' }, lat, lon);
const manyParks = (first) =>
  collection(Array.from({ length: 3000 }, (_, n) => park(first + n, 'Many', -30)));
const load = (...sources) => importPlaces({ ...server.context, sources });
const stored = () => server.context.db.selectFrom('places').selectAll().orderBy('id').execute();
const namesAt = async (lat, lon, from = server) =>
  (await (await from.newPlayer()).call('GET', `/places?lat=${lat}&lon=${lon}`)).body.places.map(
    ({ name }) => name,
  );

test('an unchanged file is skipped, and a changed one adds and updates', async () => {
  const path = file(
    'town.geojson',
    `\uFEFF${collection([park(1, 'Old'), park(1, 'Old'), park(2, 'Kept', 10.001)])}`,
  );
  await load(path);
  await load(path);
  expect(server.logged.at(-1)).toMatch(/imported already/);
  await load(file('town.geojson', collection([park(1, 'Renamed'), park(3, 'New', 10.002)])));
  expect(await namesAt(10, 20)).toEqual(['Renamed', 'Kept', 'New']);
});

test.each([
  ['cut short', manyParks(100).slice(0, -40)],
  ['cut short', manyParks(100).split('],"generator"')[0]],
  ['cut short', ''],
  ['not JSON', '<osm version="0.6"></osm>'],
  ['not a GeoJSON FeatureCollection', '{"elements":[]}'],
  ['no named gym', collection([feature('node/5', { name: 'Café', amenity: 'cafe' })])],
  [
    '"Projected", lat must be',
    collection([park(6, 'Fine'), park(7, 'Projected', 6710219, -14226)]),
  ],
  ['"Adrift", lat must be', collection([park(7, 'Adrift', null)])],
  ['utf-8', Buffer.from(collection([park(8, 'Große Wiese')]), 'latin1')],
])('a bad file is named, and nothing changes: %s', async (cause, content) => {
  const before = await stored();
  const files = [file('good.geojson', collection([park(9, 'Good')])), file('bad.geojson', content)];
  await expect(load(...files)).rejects.toThrow(new RegExp(`bad.geojson: .*${cause}`));
  expect(await stored()).toEqual(before);
});

test('an imported park replaces its built-in namesake', async () => {
  await load(file('far.geojson', collection([park(10, 'Hyde Park', 41.8, -87.6)])));
  expect(await namesAt(51.5074, -0.1631)).toEqual(['Hyde Park']);
  await load(file('london.geojson', collection([park(11, 'Hyde Park', 51.508, -0.165)])));
  expect(await namesAt(51.5074, -0.1631)).toEqual(['Hyde Park']);
  expect((await stored()).map(({ id }) => id)).not.toContain('built-in/hyde-park');
});

test('requests are answered during an import, and a stopped one is taken up again', async () => {
  const sources = [file('large.geojson', manyParks(10_000))];
  const player = await server.newPlayer();
  const count = async () => (await stored()).filter(({ name }) => name === 'Many').length;
  // PostgreSQL imports beside the requests and could outrun them, so there the first piece waits.
  let letGo = () => {};
  const gate = process.env.TEST_DATABASE_URL && new Promise((resolve) => (letGo = resolve));
  const db = server.context.db.withPlugin({
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      if (result.numAffectedRows) await gate;
      return result;
    },
  });
  const { start, stop } = backgroundImport({ ...server.context, db, sources });
  start();
  while ((await player.call('GET', '/places?lat=-30&lon=20')).body.places.length === 0) {
    await new Promise(setImmediate);
  }
  letGo();
  await stop();
  expect(await count()).toBeLessThan(3000);
  await load(...sources);
  expect(await count()).toBe(3000);
});

test('a missing source is reported, and the server runs on', async () => {
  const other = await startTestServer({ PLACE_SOURCES: join(folder, 'gone') });
  expect(await namesAt(52.358, 4.8686, other)).toEqual(['Vondelpark']);
  await expect.poll(() => other.logged.join()).toMatch(/no place source at .*gone/);
  await other.close();
});
