// 2 MB can hold a million tiny values. Parsing or checking them all would hold up other players.
import type { Problem } from '@tracker/core/errors';
import { formatNumber } from '@tracker/core/format';
import { MOST_WRITES_PER_SYNC } from '@tracker/core/sync/protocol';
import type { FastifyInstance } from 'fastify';
import { Refusal } from '../http/refusal';

/** Twice those of the largest record: 50 foods with 30 portions each. */
const MOST_ITEMS = 3000;

/** Over the 90,000 of a body that is nothing but the shortest portions. */
export const MOST_BRACKETS = 100_000;

function hasTooManyBrackets(json: string) {
  const opening = /[[{]/g;
  for (let seen = 1; opening.test(json); seen++) if (seen > MOST_BRACKETS) return true;
  return false;
}

export function refuseDenseBodies(app: FastifyInstance) {
  const parse = app.getDefaultJsonParser('error', 'error');
  const message = `This request can hold up to ${formatNumber(MOST_BRACKETS)} objects and lists`;
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, json, done) =>
      hasTooManyBrackets(json)
        ? done(new Refusal(413, 'too_large', message))
        : parse(request, json, done),
  );
}

/** Leaves just enough writes for the schema to refuse the call. */
export function dropExcessWrites(body: unknown) {
  const { writes } = Object(body) as { writes?: unknown };
  if (Array.isArray(writes)) writes.length = Math.min(writes.length, MOST_WRITES_PER_SYNC + 1);
}

export function problemWithLists(write: object): Problem | undefined {
  const unvisited = [write];
  let items = 0;
  for (let part; (part = unvisited.pop());) {
    if (Array.isArray(part) && (items += part.length) > MOST_ITEMS) {
      const message = `A record's lists can hold up to ${formatNumber(MOST_ITEMS)} items in all`;
      return { code: 'too_large', message };
    }
    for (const inner of Object.values(part))
      if (inner && typeof inner === 'object') unvisited.push(inner);
  }
}
