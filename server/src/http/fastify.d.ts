import 'fastify';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Routes need a bearer token unless they say this. */
    public?: boolean;
  }
  interface FastifyRequest {
    /** The signed-in player. Empty on public routes. */
    userId: string;
  }
}
