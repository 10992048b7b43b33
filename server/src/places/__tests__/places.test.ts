import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { metresBetween } from '@tracker/core/places/distance';
import { withTestServer } from '../../__tests__/support/testServer';
import { storePlaces } from '../importPlaces';

const server = withTestServer();

describe('GET /places', () => {
  const CENTRES = [
    [48, 11],
    [0, 0],
    [-16.8, 180],
    [-16.8, -180],
    [89.99, 0],
    [-90, 0],
  ];
  const step = fc.integer({ min: -20_000, max: 20_000 }).map((each) => each / 1e6);
  const anyPosition = fc
    .tuple(fc.constantFrom(...CENTRES), step, step)
    .map(([[lat, lon], north, east]) => ({
      lat: Math.max(-90, Math.min(90, lat + north)),
      lon: ((lon + east * (Math.abs(lat) > 89 ? 9000 : 1) + 540) % 360) - 180,
    }));
  const places = fc
    .sample(anyPosition, { seed: 3, numRuns: 2400, unbiased: true })
    .map((position, n) => ({
      ...position,
      providerId: `node/${n}`,
      name: `Place ${n}`,
      category: (['gym', 'park', 'wellness'] as const)[n % 3],
    }));
  let player;
  const ask = (query) => player.call('GET', `/places?${new URLSearchParams(query)}`);
  beforeAll(async () => {
    await storePlaces(server.context.db, places);
    player = await server.newPlayer();
  });

  test('agrees with measuring every place, across the antimeridian and at the poles too', () =>
    fc.assert(
      fc.asyncProperty(
        anyPosition,
        fc.constantFrom(100, 700, 2000, 10_000),
        fc.constantFrom('', 'gym', 'park', 'wellness'),
        async (here, radius, category) => {
          const wanted = places
            .filter((place) => !category || place.category === category)
            .map((place) => metresBetween(here, place))
            .filter((metres) => metres <= radius)
            .sort((one, other) => one - other);
          const { body } = await ask({ ...here, radius, category });
          expect(body.places.map((place) => metresBetween(here, place))).toEqual(
            wanted.slice(0, 100),
          );
        },
      ),
      { seed: 3, numRuns: 200 },
    ));

  test('tells nothing nearby from no data', async () => {
    expect((await ask({ lat: 48.1, lon: 11 })).body).toEqual({ places: [], covered: true });
    expect((await ask({ lat: 30, lon: 11 })).body).toEqual({ places: [], covered: false });
    expect((await ask({ lat: 52.358, lon: 4.8686 })).body).toEqual({
      places: [
        {
          providerId: 'built-in/vondelpark',
          name: 'Vondelpark',
          category: 'park',
          lat: 52.358,
          lon: 4.8686,
        },
      ],
      covered: false,
    });
  });

  test.each([
    ['lat', ''],
    ['lat', '91'],
    ['lat', '51,5'],
    ['lon', 'NaN'],
    ['lon', '\0'],
    ['radius', '10001'],
    ['category', '\0'],
  ])('refuses %s=%j by name', async (field, value) => {
    const { status, body } = await ask({ lat: 1, lon: 1, [field]: value });
    expect([status, body.error.message]).toEqual([400, expect.stringContaining(field)]);
  });

  test('is for players only', async () => {
    expect((await server.call('GET', '/places?lat=1&lon=1')).status).toBe(401);
  });
});

describe('POST /checkins', () => {
  const PARK = { placeId: 'built-in/bryant-park', lat: 40.7536, lon: -73.9832 };
  const checkIn = (player, changes = {}) =>
    player.call('POST', '/checkins', { ...PARK, ...changes });
  const awards = async (player) =>
    (await player.records('xpEvent'))
      .filter(({ source }) => source === 'checkIn')
      .map(({ amount }) => amount);

  test('the range is 100 m, and the check-in reaches the phone by sync', async () => {
    const player = await server.newPlayer();
    expect(await checkIn(player, { lat: PARK.lat + 0.00091 })).toMatchObject({
      status: 422,
      body: { error: { message: 'You are 101 m away. Get within 100 m to check in.' } },
    });
    const { body } = await checkIn(player, { lat: PARK.lat + 0.0009 });
    expect(body).toMatchObject({ placeName: 'Bryant Park', date: '2027-01-06' });
    expect(await player.records('checkIn')).toEqual([body]);
    expect(await awards(player)).toEqual([15]);
  });

  test('once per place and local day', async () => {
    const player = await server.newPlayer({ timezone: 'America/New_York' });
    await checkIn(player);
    server.setClock('2027-01-07T04:59:00Z');
    expect((await checkIn(player)).status).toBe(409);
    const otherPark = { placeId: 'built-in/central-park', lat: 40.7826, lon: -73.9656 };
    expect((await checkIn(player, otherPark)).status).toBe(200);
    server.pass({ minutes: 1 });
    expect((await checkIn(player)).status).toBe(200);
    expect(await awards(player)).toEqual([15, 15, 15]);
  });

  const placesInFeed = async (reader) =>
    (await reader.call('GET', '/feed')).body.items.flatMap(
      ({ payload }) => payload.placeName ?? [],
    );

  test('deleting one takes its XP and its feed item, and only its owner can', async () => {
    const [player, friend] = [await server.newPlayer(), await server.newPlayer()];
    await player.befriend(friend);
    const { id } = (await checkIn(player)).body;
    await friend.call('DELETE', `/checkins/${id}`);
    expect(await placesInFeed(friend)).toEqual(['Bryant Park']);
    expect((await player.call('DELETE', `/checkins/${id}`)).status).toBe(204);
    expect(await player.records('checkIn')).toEqual([]);
    expect(await player.me()).toMatchObject({ totalXp: 0, currentStreak: 0 });
    expect(await placesInFeed(friend)).toEqual([]);
  });

  test('pays and posts 20 a day, and shows a new friend none from before', async () => {
    const [player, old, recent] = await Promise.all([1, 2, 3].map(() => server.newPlayer()));
    await player.befriend(old);
    const gyms = Array.from({ length: 21 }, (_, n) => ({
      ...{ providerId: `node/gym-${n}`, name: `Gym ${n}`, category: 'gym' },
      ...{ lat: 10, lon: 10 },
    }));
    await storePlaces(server.context.db, gyms);
    const ids = [];
    for (const { providerId, lat, lon } of gyms) {
      ids.push((await checkIn(player, { placeId: providerId, lat, lon })).body.id);
    }
    expect(await player.records('checkIn')).toHaveLength(21);
    expect(await awards(player)).toHaveLength(20);
    expect(await placesInFeed(old)).toHaveLength(20);

    server.pass({ minutes: 1 });
    await player.befriend(recent);
    await player.call('DELETE', `/checkins/${ids[0]}`);
    expect(await placesInFeed(old)).toContain('Gym 20');
    server.pass({ days: 1 });
    await checkIn(player);
    expect(await placesInFeed(recent)).toEqual(['Bryant Park']);
  });

  test('twenty at once succeed once', async () => {
    const player = await server.newPlayer();
    const answers = await Promise.all(Array.from({ length: 20 }, () => checkIn(player)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
    expect(await awards(player)).toEqual([15]);
  });

  test.each([
    [{ placeId: "x' or 1=1" }, 404],
    [{ placeId: 'a\0' }, 400],
    [{ lat: null }, 400],
  ])('%j is refused', async (changes, status) => {
    expect((await checkIn(await server.newPlayer(), changes)).status).toBe(status);
  });
});
