import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { accountRoutes } from './account/routes';
import { authRoutes } from './auth/routes';
import { signedInUserId } from './auth/sessions';
import type { Context } from './context';
import type { Catalogue } from './foods/catalogue';
import { foodRoutes } from './foods/routes';
import { gameRoutes } from './game/routes';
import { placeRoutes } from './places/routes';
import { socialRoutes } from './social/routes';
import { syncRoutes } from './sync/routes';

const healthSchema = z.object({ foods: z.int(), catalogue: z.enum(['ready', 'building']) });

export const apiRoutes: FastifyPluginAsyncZod<{ context: Context; catalogue: Catalogue }> = async (
  app,
  { context, catalogue },
) => {
  app.decorateRequest('userId', '');
  app.addHook('onRequest', async (request, reply) => {
    if (request.routeOptions.config.public) return;
    reply.header('cache-control', 'no-store');
    request.userId = await signedInUserId(context, request);
  });

  app.get(
    '/health',
    {
      config: { public: true },
      schema: {
        summary: 'Whether the server is up, and its food count',
        response: { 200: healthSchema },
      },
    },
    async () => catalogue.status(),
  );
  await app.register(foodRoutes, { catalogue });
  const subjects = [authRoutes, accountRoutes, syncRoutes, gameRoutes, socialRoutes, placeRoutes];
  for (const routes of subjects) await app.register(routes, context);
};
