import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { challengeSchema } from '@tracker/core/game/challenges';
import type { Context } from '../context';
import { changePlayer } from '../sync/changePlayer';
import { claimChallenge, claimDailyReward, currentChallenges } from './claims';

const PAID = { 200: z.object({ xp: z.int() }) };

export const gameRoutes: FastifyPluginAsyncZod<Context> = async (app, context) => {
  app.post(
    '/rewards/daily/claim',
    { schema: { summary: "Claim today's reward", response: PAID } },
    ({ userId }) => changePlayer(context, userId, claimDailyReward),
  );

  app.get(
    '/challenges',
    {
      schema: {
        summary: "Today's daily and weekly challenges",
        response: { 200: z.object({ challenges: z.array(challengeSchema) }) },
      },
    },
    async ({ userId }) => ({ challenges: await changePlayer(context, userId, currentChallenges) }),
  );

  app.post(
    '/challenges/:id/claim',
    {
      schema: {
        summary: 'Claim a completed challenge',
        params: z.object({ id: z.string() }),
        response: PAID,
      },
    },
    ({ userId, params }) =>
      changePlayer(context, userId, (player) => claimChallenge(player, params.id)),
  );
};
