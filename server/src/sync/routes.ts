import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { syncAnswerSchema, syncRequestSchema } from '@tracker/core/sync/protocol';
import { describeUser } from '../account/users';
import type { Context } from '../context';
import { checkTimezone } from '../localDay';
import { applyWrites } from './applyWrites';
import { changePlayer } from './changePlayer';
import { checkCursor, pullChanges } from './pull';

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
    async ({ userId, body }) => {
      checkTimezone(body.timezone, context.now());
      const { results, user, counts } = await changePlayer(context, userId, async (player) => {
        await checkCursor(player, body.cursor);
        player.user.timezone = body.timezone;
        return {
          results: await applyWrites(player, body),
          user: player.user,
          counts: player.counts,
        };
      });
      return {
        results,
        ...(await pullChanges(context.db, user, body.cursor)),
        total: Object.values(counts).reduce((sum, count) => sum + count, 0),
        me: describeUser(user, context.now()),
      };
    },
  );
};
