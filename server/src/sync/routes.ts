import {
  LARGEST_BODY_BYTES,
  syncAnswerSchema,
  syncRequestSchema,
} from '@tracker/core/sync/protocol';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Context } from '../context';
import { isCausedByData } from '../db/faults';
import { describeFault } from '../http/errors';
import { Refusal } from '../http/refusal';
import { checkTimezone } from '../localDay';
import { dropExcessWrites, refuseDenseBodies } from './listSizes';
import { sync } from './sync';

export const syncRoutes: FastifyPluginAsyncZod<Context> = async (app, context) => {
  refuseDenseBodies(app);
  app.post(
    '/sync',
    {
      bodyLimit: LARGEST_BODY_BYTES,
      preValidation: async ({ body }) => dropExcessWrites(body),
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
      return sync(context, userId, body).catch(refuseBadWrites);
    },
  );
};
