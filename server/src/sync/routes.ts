import { syncAnswerSchema, syncRequestSchema, type SyncRequest } from '@tracker/core/sync/protocol';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { describeUser } from '../account/users';
import type { Context } from '../context';
import { isCausedByData } from '../db/faults';
import { transact } from '../db/transact';
import { describeFault } from '../http/errors';
import { Refusal } from '../http/refusal';
import { checkTimezone } from '../localDay';
import { applyWrites } from './applyWrites';
import { changePlayerIn } from './changePlayer';
import type { LockedPlayer } from './lockedPlayer';
import { checkCursor, pullChanges } from './pull';

async function push(player: LockedPlayer, body: SyncRequest) {
  await checkCursor(player, body.cursor);
  player.user.timezone = body.timezone;
  return { results: await applyWrites(player, body), user: player.user, counts: player.counts };
}

export const syncRoutes: FastifyPluginAsyncZod<Context> = async (app, context) => {
  app.post(
    '/sync',
    {
      schema: {
        summary: 'Push queued writes and pull what has changed',
        body: syncRequestSchema,
        response: { 200: syncAnswerSchema },
      },
    },
    async (request) => {
      const { userId, body } = request;
      checkTimezone(body.timezone, context.now());
      function refuseBadWrites(error: unknown): never {
        if (body.writes.length === 0 || !isCausedByData(error)) throw error;
        // The app would retry a 500 for ever. On a refusal it finds the write and sets it aside.
        context.log(describeFault(error, request));
        throw new Refusal(422, 'cannot_store', 'The server had a fault in storing this change.');
      }
      return transact(context.db, async (tx) => {
        const pushing = changePlayerIn(tx, context.now, userId, (player) => push(player, body));
        const { results, user, counts } = await pushing.catch(refuseBadWrites);
        return {
          results,
          // Before the commit: after it, every sync that shared it would queue for the connection.
          ...(await pullChanges(tx, user, body.cursor)),
          total: Object.values(counts).reduce((sum, count) => sum + count, 0),
          me: describeUser(user, context.now()),
        };
      });
    },
  );
};
