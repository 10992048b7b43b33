import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';

/** For the routes added after it. Requests are not inflated: their limit is on the bytes sent. */
export const compressAnswers = (app: FastifyInstance) =>
  app.register(compress, {
    globalDecompression: false,
    encodings: ['br', 'gzip'],
    // For a page of foods, a stream would cost several times what compressing does.
    syncThreshold: 32 * 1024,
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } },
  });
