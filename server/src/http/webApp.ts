import type { IncomingMessage } from 'node:http';
import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';

const NEVER_A_SCREEN = /^\/(health|foods\/|_expo\/|assets\/|[^/?]*\.)/;

/** A browser that opens any screen's address gets the app, even where an API route shares it. */
export const screensToIndex = ({ method, headers, url = '/' }: IncomingMessage) =>
  method === 'GET' && headers.accept?.includes('text/html') && !NEVER_A_SCREEN.test(url)
    ? '/'
    : url;

export const webApp: FastifyPluginAsync<{ folder: string }> = async (app, { folder }) => {
  await app.register(fastifyStatic, {
    root: folder,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const isNamedByContent = /[0-9a-f]{32}/.test(path.slice(folder.length));
      response.setHeader(
        'cache-control',
        isNamedByContent ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
};
