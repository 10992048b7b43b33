import fc from 'fast-check';
import { afterEach, expect, it } from 'vitest';
import { errorAnswerSchema } from '@tracker/core/errors';
import { RECORD_SCHEMAS, WRITABLE_KINDS } from '@tracker/core/sync/kinds';
import { syncAnswerSchema, writeSchema } from '@tracker/core/sync/protocol';
import { nearlyValid, requestsFor } from './support/arbitraries';
import { oneOfEveryKind } from './support/everyKind';
import { callRoute, readRouteTable } from './support/routeTable';
import { withTestServer } from './support/testServer';
import { put, putAll } from './support/writes';

const RUNS = { seed: 7, numRuns: 150, endOnFailure: true };
const timezone = ['UTC', 'Pacific/Kiritimati', 'Africa/Monrovia', '-03:30'];
const routes = await readRouteTable();
const server = withTestServer();

afterEach(() => {
  expect(server.logged.splice(0).filter((line) => line.includes(' failed: '))).toEqual([]);
});

it.each(routes)('$name answers any input as its schema says, or refuses it', async (route) => {
  let player = await server.newPlayer();
  const other = await server.newPlayer();
  const known = {
    id: [player.id, other.id],
    username: [player.username, other.username],
    email: [other.email],
    timezone,
  };
  const takesInput = ['params', 'querystring', 'body'].some((part) => route.schema[part]);
  const property = fc.asyncProperty(requestsFor(route, known), async (request) => {
    const { status, body } = await callRoute(server, route, player.token, request);
    expect(status).toBeLessThan(500);
    if (status === 401) player = await server.newPlayer();
    if (status >= 400) errorAnswerSchema.parse(body);
    else route.schema.response[status].parse(body === '' ? undefined : body);
  });
  await fc.assert(property, { ...RUNS, numRuns: takesInput ? RUNS.numRuns : 2 });
});

it.each(WRITABLE_KINDS)('any write of a %s gets a result of its own', async (kind) => {
  const player = await server.newPlayer();
  const held = oneOfEveryKind('Held');
  await player.sync(...putAll(held));
  const known = { id: [held.habit.id, held.exercise.id, held[kind].id ?? held.habit.id], timezone };
  const write = fc
    .tuple(
      nearlyValid(RECORD_SCHEMAS[kind], known),
      nearlyValid(writeSchema.omit({ id: true, kind: true, record: true }), known),
    )
    .map(([record, rest]) => put(kind, record, rest));
  const statuses = new Set();
  const property = fc.asyncProperty(fc.array(write, { maxLength: 10 }), async (writes) => {
    const { results } = syncAnswerSchema.parse(await player.sync(...writes));
    expect(results).toHaveLength(writes.length);
    for (const { status } of results) statuses.add(status);
  });
  await fc.assert(property, { ...RUNS, numRuns: 50 });

  expect(statuses).toEqual(new Set(['applied', 'rejected']));
  const ledger = (await player.records('xpEvent')).reduce((sum, { amount }) => sum + amount, 0);
  expect((await player.me()).totalXp).toBe(ledger);
});

it.each([
  ['cut-off JSON', 'application/json', '{"cursor":'],
  ['an empty body', 'application/json', ''],
  ['deep nesting', 'application/json', '['.repeat(100_000) + ']'.repeat(100_000)],
  ['a __proto__ key', 'application/json', '{"__proto__":{"cursor":0}}'],
  ['a form', 'application/x-www-form-urlencoded', 'cursor=0'],
  ['bytes that are not text', 'application/json', Buffer.from([0xff, 0xfe, 0])],
])('refuses %s', async (_, type, body) => {
  const { token } = await server.newPlayer();
  const headers = { authorization: `Bearer ${token}`, 'content-type': type };
  const answer = await server.call('POST', '/sync', { headers, body });
  expect([400, 415]).toContain(answer.status);
  errorAnswerSchema.parse(answer.body);
});
