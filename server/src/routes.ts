import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { errorAnswerSchema } from '@tracker/core/errors';
import { accountRoutes } from './account/routes';
import { authRoutes } from './auth/routes';
import { signedInUserId } from './auth/sessions';
import type { Context } from './context';
import type { Availability } from './db/availability';
import { catalogueStatusSchema, type Catalogue } from './foods/catalogue';
import { foodRoutes } from './foods/routes';
import { gameRoutes } from './game/routes';
import { accountsDown } from './http/errors';
import { placeRoutes } from './places/routes';
import { socialRoutes } from './social/routes';
import { syncRoutes } from './sync/routes';
import type { Upkeep } from './upkeep/upkeep';

export interface ApiParts {
  context: Context;
  catalogue: Catalogue;
  accounts: Availability;
  upkeep: Upkeep;
}

const routesOnAccounts: FastifyPluginAsyncZod<ApiParts> = async (app, parts) => {
  const { context, accounts, upkeep } = parts;
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    if (!accounts.isPrepared()) throw accountsDown();
    if (!request.routeOptions.config.public)
      request.userId = await signedInUserId(context, request);
  });
  await app.register(accountRoutes, { context, upkeep });
  const subjects = [authRoutes, syncRoutes, gameRoutes, socialRoutes, placeRoutes];
  for (const routes of subjects) await app.register(routes, context);
};

export const apiRoutes: FastifyPluginAsyncZod<ApiParts> = async (app, parts) => {
  const { catalogue, accounts } = parts;
  app.decorateRequest('userId', '');
  app.get(
    '/health',
    {
      config: { public: true },
      schema: {
        summary: 'Whether the server and its accounts database are up, and its food count',
        response: {
          200: catalogueStatusSchema,
          503: catalogueStatusSchema.extend(errorAnswerSchema.shape),
        },
      },
    },
    async (_request, reply) => {
      if (await accounts.isUp()) return catalogue.status();
      const { code, message } = accountsDown();
      return reply.code(503).send({ ...catalogue.status(), error: { code, message } });
    },
  );
  await app.register(foodRoutes, { catalogue });
  await app.register(routesOnAccounts, parts);
};
