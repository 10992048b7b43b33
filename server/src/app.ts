import { resolve } from 'node:path';
import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { compressAnswers } from './http/compression';
import { answerError } from './http/errors';
import { addGuards } from './http/guards';
import { Refusal } from './http/refusal';
import { endConnectionsOnClose } from './http/shutdown';
import { screensToIndex, webApp } from './http/webApp';
import { apiRoutes, type ApiParts } from './routes';

// Only a sync needs more. Checking a long body that is wrong throughout would hold up others.
const USUAL_BODY_LIMIT_BYTES = 32 * 1024;

export async function createApp(parts: ApiParts) {
  const { settings, log } = parts.context;
  const app = Fastify({
    bodyLimit: USUAL_BODY_LIMIT_BYTES,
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
  // The web app's files were compressed when they were built.
  await app.register(async (api) => {
    await compressAnswers(api);
    await api.register(apiRoutes, parts);
  });
  if (settings.WEB_DIR) await app.register(webApp, { folder: resolve(settings.WEB_DIR) });
  return app;
}
