import { describe, expect, it } from 'vitest';
import { withTestServer } from '../../__tests__/support/testServer';
import { foodEntry, put, remove } from '../../__tests__/support/writes';
import { changePlayer } from '../../sync/changePlayer';
import { postToFeed } from '../feed';

const server = withTestServer();
const ask = (from, { username }, shown?) =>
  from.call('POST', '/friends/requests', { username, shown });
const end = (from, to, query = '') => from.call('DELETE', `/friends/${to.id}${query}`);
const nudge = (from, to) => from.call('POST', '/nudges', { toId: to.id });
const read = async (player, path) => (await player.call('GET', path)).body;
const relations = async (player) =>
  (await read(player, '/friends')).players.map(({ relation }) => relation);
const logFoods = (player, count, at?) =>
  player.sync(...Array.from({ length: count }, () => put('foodEntry', foodEntry(), at && { at })));

async function twoFriends() {
  const [a, b] = [await server.newPlayer(), await server.newPlayer()];
  await ask(a, b);
  await ask(b, a);
  return [a, b];
}

describe('friendships', () => {
  it('goes from a request to friends, and ends for both', async () => {
    const [a, b] = [await server.newPlayer(), await server.newPlayer()];
    await ask(a, b);
    expect((await ask(a, b)).status).toBe(409);
    expect([await relations(a), await relations(b)]).toEqual([['outgoing'], ['incoming']]);
    expect((await read(b, '/inbox')).items).toMatchObject([{ payload: { screen: 'friends' } }]);
    await b.call('DELETE', `/friends/${a.id}`);
    expect([await relations(a), await relations(b)]).toEqual([[], []]);

    server.pass({ days: 30 });
    await Promise.all([ask(a, b), ask(b, a)]);
    expect([await relations(a), await relations(b)]).toEqual([['friends'], ['friends']]);
    await a.call('DELETE', `/friends/${b.id}`);
    expect((await nudge(b, a)).status).toBe(403);
  });

  it('tells what changed, and does nothing else, for a button drawn before it', async () => {
    const [a, b] = [await server.newPlayer(), await server.newPlayer()];
    await ask(a, b);
    await end(a, b, '?shown=outgoing');
    expect((await ask(b, a, 'incoming')).body.error.message).toMatch(/no longer open/);
    expect(await relations(a)).toEqual([]);

    await ask(a, b, 'none');
    await ask(b, a, 'incoming');
    expect((await end(a, b, '?shown=outgoing')).body.error.message).toMatch(/friends now/);
    expect(await relations(a)).toEqual(['friends']);
  });

  it('takes back the notice of a withdrawn request, and raises no second one that day', async () => {
    const [a, b] = [await server.newPlayer(), await server.newPlayer()];
    await ask(a, b);
    await end(a, b);
    expect((await read(b, '/inbox')).items).toEqual([]);
    await ask(a, b);
    expect([(await read(b, '/inbox')).items, await relations(b)]).toEqual([[], ['incoming']]);
    await end(a, b);
    server.pass({ days: 1 });
    await ask(a, b);
    expect((await read(b, '/inbox')).items).toHaveLength(1);
  });

  it.each(['declined', 'removed'])('makes whoever was %s wait 30 days to ask', async (how) => {
    const [a, b] = [await server.newPlayer(), await server.newPlayer()];
    await ask(a, b);
    if (how === 'removed') await ask(b, a);
    await end(b, a);
    await end(a, b);
    server.pass({ days: 29 });
    expect((await ask(a, b)).body.error.message).toBe(`You can ask ${b.username} again in 1 day.`);
    server.pass({ days: 1 });
    expect((await ask(a, b)).body.relation).toBe('outgoing');
  });

  it('lets whoever declined change their mind at once', async () => {
    const [a, b] = [await server.newPlayer(), await server.newPlayer()];
    await ask(a, b);
    await end(b, a);
    await ask(b, a);
    expect((await ask(a, b)).body.relation).toBe('friends');
  });

  it('refuses the player’s own name and an unknown one', async () => {
    const player = await server.newPlayer();
    expect((await ask(player, player)).status).toBe(422);
    expect((await ask(player, { username: 'nobody_at_all' })).status).toBe(404);
  });

  it('finds players by the start of their name, an underscore being a letter', async () => {
    for (const username of ['ari_90', 'ari_9', 'arix9']) await server.newPlayer({ username });
    const { players } = await read(await server.newPlayer(), '/players?q=@Ari_');
    expect(players.map(({ username }) => username)).toEqual(['ari_9', 'ari_90']);
  });

  it('shows another player nothing private', async () => {
    const [a, b] = await twoFriends();
    await logFoods(b, 1);
    expect(await read(a, `/players/${b.id}`)).toEqual({
      id: b.id,
      username: b.username,
      level: 1,
      totalXp: 5,
      currentStreak: 1,
      relation: 'friends',
      badges: [],
    });
  });
});

describe('nudges', () => {
  it('lets one of twenty through, whoever sends it, and the next after 12 hours', async () => {
    const [a, b] = await twoFriends();
    const answers = await Promise.all(
      Array.from({ length: 20 }, (_, i) => (i % 2 ? nudge(a, b) : nudge(b, a))),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([204, ...Array(19).fill(409)]);
    server.pass({ hours: 10, minutes: 30 });
    expect((await nudge(a, b)).body.error.message).toBe(
      'Already nudged. Try again in 1 hour 30 minutes.',
    );
    server.pass({ minutes: 90 });
    expect((await nudge(a, b)).status).toBe(204);
  });

  it('waits in the inbox until its receiver has seen it', async () => {
    const [a, b] = await twoFriends();
    await nudge(a, b);
    const { items } = await read(b, '/inbox');
    expect(items).toMatchObject([{ payload: { screen: 'player', id: a.id } }]);
    await a.call('POST', '/inbox/seen', { ids: [items[0].id] });
    expect((await read(b, '/inbox')).items).toEqual(items);
    await b.call('POST', '/inbox/seen', { ids: [items[0].id] });
    expect((await read(b, '/inbox')).items).toEqual([]);
  });
});

it('pages the feed newest first, and only for accepted friends', async () => {
  const [a, b] = await twoFriends();
  const asker = await server.newPlayer();
  await ask(asker, b);
  for (let level = 1; level <= 35; level++) {
    server.pass({ minutes: 1 });
    await changePlayer(server.context, b.id, (player) =>
      postToFeed(player, level, { type: 'levelUp', payload: { level } }),
    );
  }
  const first = await read(a, '/feed');
  const second = await read(a, `/feed?after=${first.next}`);
  expect([...first.items, ...second.items].map(({ payload }) => payload.level)).toEqual(
    Array.from({ length: 35 }, (_, i) => 35 - i),
  );
  expect(second.next).toBeNull();
  expect((await read(asker, '/feed')).items).toEqual([]);
});

describe('leaderboards', () => {
  const own = withTestServer();

  it('counts the week from Monday UTC, and puts first whoever reached a score first', async () => {
    const [early, late, veteran, idle] = await Promise.all(
      ['early', 'late', 'veteran', 'idle'].map((username) => own.newPlayer({ username })),
    );
    await logFoods(veteran, 8, '2027-01-03T23:59:00Z');
    await logFoods(veteran, 1, '2027-01-04T00:00:00Z');
    for (const player of [early, late]) {
      own.pass({ minutes: 1 });
      await logFoods(player, 2);
    }
    await ask(late, idle);
    await ask(idle, late);
    const board = async (player, query) => {
      const { rows, me } = await read(player, `/leaderboard?${query}`);
      return [...rows.map(({ username, xp }) => `${username} ${xp}`), me.rank];
    };
    expect(await board(late, 'period=week&scope=global')).toEqual([
      'early 10',
      'late 10',
      'veteran 5',
      2,
    ]);
    expect(await board(idle, 'period=all&scope=global')).toEqual([
      'veteran 45',
      'early 10',
      'late 10',
      4,
    ]);
    expect(await board(idle, 'period=week&scope=friends')).toEqual(['late 10', 'idle 0', 2]);
    own.setClock('2027-01-11T00:00:00Z');
    expect(await board(late, 'period=week&scope=global')).toEqual([1]);
    expect(await board(late, 'period=all&scope=friends')).toEqual(['late 10', 'idle 0', 1]);
  });

  it('keeps the order of a tie through a log and its delete, or a delete and its undo', async () => {
    const first = await own.newPlayer();
    own.pass({ minutes: 1 });
    const second = await own.newPlayer();
    await ask(first, second);
    await ask(second, first);
    async function expectFirstAfter(...writes) {
      for (const write of writes) {
        own.pass({ minutes: 1 });
        await first.sync(write);
      }
      for (const period of ['week', 'all']) {
        const { rows } = await read(first, `/leaderboard?period=${period}&scope=friends`);
        expect(rows).toMatchObject([{ id: first.id, xp: rows[1].xp }, { id: second.id }]);
      }
    }
    const logAndDelete = (entry = foodEntry()) => [
      put('foodEntry', entry),
      remove('foodEntry', entry),
    ];
    await expectFirstAfter(...logAndDelete());

    const kept = foodEntry();
    await first.sync(put('foodEntry', kept));
    own.pass({ minutes: 1 });
    await logFoods(second, 1);
    await expectFirstAfter(...logAndDelete());
    await expectFirstAfter(...logAndDelete(kept).reverse());
  });
});
