import { resolve } from 'node:path';
import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { LARGEST_BODY_BYTES } from '@tracker/core/sync/protocol';
import type { Context } from './context';
import type { Catalogue } from './foods/catalogue';
import { answerError } from './http/errors';
import { addGuards } from './http/guards';
import { Refusal } from './http/refusal';
import { endConnectionsOnClose } from './http/shutdown';
import { screensToIndex, webApp } from './http/webApp';
import { apiRoutes } from './routes';

export async function createApp(context: Context, catalogue: Catalogue) {
  const { settings, log } = context;
  const app = Fastify({
    bodyLimit: LARGEST_BODY_BYTES,
    requestTimeout: 60_000,
    trustProxy: settings.TRUST_PROXY.length > 0 && settings.TRUST_PROXY,
    rewriteUrl: settings.WEB_DIR ? screensToIndex : undefined,
    frameworkErrors: answerError(log),
  });
  app.setValidatorCompiler(validatorCompiler);
  // The compiler checks answers against their schemas, so they need no second pass here.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(answerError(log));
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'not_found', 'There is nothing at this address');
  });
  endConnectionsOnClose(app);
  await addGuards(app, settings);
  await app.register(apiRoutes, { context, catalogue });
  if (settings.WEB_DIR) await app.register(webApp, { folder: resolve(settings.WEB_DIR) });
  return app;
}
