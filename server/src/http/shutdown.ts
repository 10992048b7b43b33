import type { FastifyInstance } from 'fastify';

/** Otherwise the connection of a request under way would hold a closing server for 72 seconds. */
export function endConnectionsOnClose(app: FastifyInstance) {
  let isClosing = false;
  app.addHook('preClose', async () => void (isClosing = true));
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
}
