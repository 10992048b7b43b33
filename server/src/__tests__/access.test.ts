import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { keyFieldsOf, WRITABLE_KINDS } from '@tracker/core/sync/kinds';
import { openSession } from '../auth/sessions';
import { requestsFor } from './support/arbitraries';
import { oneOfEveryKind } from './support/everyKind';
import { callRoute, readRouteTable } from './support/routeTable';
import { withTestServer } from './support/testServer';
import { put, putAll, remove } from './support/writes';

const routes = await readRouteTable();
const privateRoutes = routes.filter(({ isPublic }) => !isPublic);
const server = withTestServer();

it('keeps every route private but health, sign-in and the food catalogue', () => {
  const others = routes.filter(({ url }) => !/^\/(health$|auth\/|foods(\/|$))/.test(url));
  expect(others.map(({ name }) => name)).toContain('POST /sync');
  expect(others.filter(({ isPublic }) => isPublic)).toEqual([]);
});

describe('a private route', () => {
  const tokens = { none: undefined };
  beforeAll(async () => {
    const [signedOut, deleted] = [await server.newPlayer(), await server.newPlayer()];
    await signedOut.call('POST', '/auth/signout');
    await deleted.call('DELETE', '/me');
    Object.assign(tokens, {
      revoked: signedOut.token,
      deleted: deleted.token,
      idAlone: signedOut.id,
      altered: `${(await server.newPlayer()).token}x`,
    });
  });

  it.each(privateRoutes)('$name refuses no token, a revoked one and a wrong one', async (route) => {
    for (const [kind, token] of Object.entries(tokens)) {
      const { status, headers } = await callRoute(server, route, token);
      expect([kind, status, headers['cache-control']]).toEqual([kind, 401, 'no-store']);
    }
  });

  it('says whether a sign-in was ended or lost, and its account deleted or lost', async () => {
    const codeFor = async (token) => (await server.call('GET', '/me', { token })).body.error.code;
    expect(await codeFor(tokens.revoked)).toBe('not_signed_in');
    expect(await codeFor(tokens.deleted)).toBe('account_deleted');
    expect(await codeFor(`${randomUUID()}.`)).toBe('account_lost');
    expect(await codeFor('nonsense')).toBe('not_signed_in');
    expect(await codeFor(tokens.altered)).toBe('session_lost');
  });
});

describe("a player who knows another's ids", () => {
  const SECRET = 'Secret supper';
  const theirs = oneOfEveryKind(SECRET);
  const writes = putAll(theirs);
  let owner, before;
  const ownersRows = () =>
    Promise.all([
      owner.me(),
      server.context.db
        .selectFrom('records')
        .selectAll()
        .where('user_id', '=', owner.id)
        .orderBy('seq')
        .execute(),
    ]);
  const expectNoSecret = (answer) => {
    for (const secret of [SECRET, owner.email, '73.519']) {
      expect(JSON.stringify(answer)).not.toContain(secret);
    }
  };

  beforeAll(async () => {
    owner = await server.newPlayer();
    const { results } = await owner.sync(...writes);
    expect(results.filter(({ error }) => error)).toEqual([]);
    expect(Object.keys(theirs)).toEqual(WRITABLE_KINDS);
    before = await ownersRows();
  });

  it.each(WRITABLE_KINDS)('cannot read, overwrite or delete their %s', async (kind) => {
    const stranger = await server.newPlayer();
    const record = {
      ...oneOfEveryKind('Mine')[kind],
      weightKg: 80,
      ...keyFieldsOf(kind, theirs[kind]),
    };
    const { id } = writes.find((write) => write.kind === kind);
    expectNoSecret(await stranger.sync(put(kind, { ...record, userId: owner.id }, { id })));
    expectNoSecret(await stranger.sync(remove(kind, keyFieldsOf(kind, record), { replaces: id })));
    expect(await ownersRows()).toEqual(before);
  });

  it.each(['habitCheck', 'reminder', 'routine', 'workout'])(
    'cannot attach a %s to their habit or exercise',
    async (kind) => {
      const stranger = await server.newPlayer();
      const { results } = await stranger.sync(put(kind, theirs[kind]));
      expect(results[0].error?.code).toMatch(/^unknown_(habit|exercise)$/);
    },
  );

  it('cannot pull with their cursor', async () => {
    const stranger = await server.newPlayer();
    stranger.cursor = owner.cursor;
    await expect(stranger.sync()).rejects.toThrow('unknown_cursor');
  });

  it.each(privateRoutes)('learns and changes nothing through $name', async (route) => {
    const known = {
      id: [owner.id, ...Object.values(theirs).flatMap(({ id }) => id ?? [])],
      username: [owner.username],
      q: [owner.username, owner.email],
      timezone: ['UTC'],
    };
    let stranger = await server.newPlayer();
    for (const request of fc.sample(requestsFor(route, known), { seed: 1, numRuns: 25 })) {
      const answer = await callRoute(server, route, stranger.token, request);
      if (answer.status === 401) stranger = await server.newPlayer();
      expectNoSecret(answer.body);
    }
    expect(await ownersRows()).toEqual(before);
  });
});

it('ends only the session that signs out', async () => {
  const player = await server.newPlayer();
  const { token } = await openSession(server.context, player.id);
  await player.call('POST', '/auth/signout');
  expect((await server.call('GET', '/me', { token })).status).toBe(200);
});

it.each([...routes, { name: 'an unknown address', method: 'GET', url: '/nowhere' }])(
  '$name sets the security headers',
  async (route) => {
    const { headers } = await callRoute(server, route);
    expect(headers).toMatchObject({
      'content-security-policy': expect.stringMatching(
        /default-src 'self';.*frame-ancestors 'none'/,
      ),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
    });
    expect(headers).not.toHaveProperty('access-control-allow-origin');
  },
);
