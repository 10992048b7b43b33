import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { syncAnswerSchema, syncRequestSchema, type SyncRequest } from '@tracker/core/sync/protocol';
import { describeUser } from '../account/users';
import type { Context } from '../context';
import { isCausedByData } from '../db/faults';
import type { Database } from '../db/tables';
import { transact } from '../db/transact';
import { describeFault } from '../http/errors';
import { Refusal } from '../http/refusal';
import { checkTimezone } from '../localDay';
import { applyWrites } from './applyWrites';
import { changePlayerIn } from './changePlayer';
import { checkCursor, pullChanges } from './pull';

async function sync(tx: Database, now: number, userId: string, body: SyncRequest) {
  const { results, user, counts } = await changePlayerIn(tx, now, userId, async (player) => {
    await checkCursor(player, body.cursor);
    player.user.timezone = body.timezone;
    return { results: await applyWrites(player, body), user: player.user, counts: player.counts };
  });
  return {
    results,
    // Read before the commit: after it, every sync that shared it would queue for the connection.
    ...(await pullChanges(tx, user, body.cursor)),
    total: Object.values(counts).reduce((sum, count) => sum + count, 0),
    me: describeUser(user, now),
  };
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
      return transact(context.db, (tx) => sync(tx, context.now(), userId, body)).catch(
        (error: unknown) => {
          if (body.writes.length === 0 || !isCausedByData(error)) throw error;
          // The app would retry a 500 for ever. On a refusal it finds the write and sets it aside.
          context.log(describeFault(error, request));
          throw new Refusal(422, 'cannot_store', 'The server had a fault in storing this change.');
        },
      );
    },
  );
};
