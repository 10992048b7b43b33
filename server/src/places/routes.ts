import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { idSchema } from '@tracker/core/ids';
import {
  checkInRequestSchema,
  checkInSchema,
  nearbyPlacesSchema,
  placesQuerySchema,
} from '@tracker/core/places/places';
import type { Context } from '../context';
import { NO_CONTENT } from '../http/answers';
import { changePlayer } from '../sync/changePlayer';
import { checkIn } from './checkIn';
import { hasPlaceData, nearestPlaces } from './nearby';

export const placeRoutes: FastifyPluginAsyncZod<Context> = async (app, context) => {
  app.get(
    '/places',
    {
      schema: {
        summary: 'Gyms, parks and wellness spots around a position',
        querystring: placesQuerySchema,
        response: { 200: nearbyPlacesSchema },
      },
    },
    async ({ query }) => ({
      places: await nearestPlaces(context.db, query),
      covered: await hasPlaceData(context.db, query),
    }),
  );

  app.post(
    '/checkins',
    {
      schema: {
        summary: 'Check in within 100 m of a place, once a day',
        body: checkInRequestSchema,
        response: { 200: checkInSchema },
      },
    },
    ({ userId, body }) => changePlayer(context, userId, (player) => checkIn(player, body)),
  );

  app.delete(
    '/checkins/:id',
    {
      schema: {
        summary: 'Delete a check-in, with its XP and its feed item',
        params: z.object({ id: idSchema }),
        response: NO_CONTENT,
      },
    },
    async ({ userId, params }, reply) => {
      await changePlayer(context, userId, (player) => player.remove('checkIn', params));
      return reply.code(204).send();
    },
  );
};
