import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Settings } from '../settings';

// Search sends a request per keystroke, and a whole office can share one address.
export const REQUESTS_PER_MINUTE = 3000;

// Built once: Fastify's helmet plugin would build it again for every keystroke of a search.
const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // SQLite and the barcode decoder are WebAssembly; react-native-web writes inline styles.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
  // Social sign-in on the web answers through a pop-up, which needs its opener.
  crossOriginOpenerPolicy: false,
  strictTransportSecurity: { includeSubDomains: false },
});

export async function addGuards(app: FastifyInstance, settings: Settings) {
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  if (settings.RATE_LIMITS === 'off') return;
  await app.register(rateLimit, { max: REQUESTS_PER_MINUTE, global: false });
  // As a hook of the app it also counts bad tokens and unknown addresses.
  app.addHook('onRequest', app.rateLimit());
}
