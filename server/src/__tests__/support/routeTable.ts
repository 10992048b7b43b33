import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { startTestServer } from './testServer';

/** Every API route as Fastify registered it, so that a new route is tested unasked. */
export async function readRouteTable() {
  const routes = [];
  const listen = ({ fastify }: any) => fastify.addHook('onRoute', (route) => routes.push(route));
  subscribe('fastify.initialization', listen);
  const server = await startTestServer({ DATABASE_URL: ':memory:' });
  unsubscribe('fastify.initialization', listen);
  await server.close();
  return routes
    .filter(({ method }) => method !== 'HEAD')
    .map(({ method, url, schema, config }) => ({
      name: `${method} ${url}`,
      method,
      url,
      schema,
      isPublic: config?.public === true,
    }));
}

/** Calls a route with generated parts, whatever they are. */
export function callRoute(
  server,
  { method, url },
  token,
  { params = {}, querystring = {}, body }: any = {},
) {
  const text = (value) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''));
  const path = url.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(Buffer.from(text(params[name] ?? 'x')).toString()),
  );
  const query = new URLSearchParams(
    Object.entries(querystring).map(([key, value]) => [key, text(value)]),
  );
  return server.call(method, `${path}?${query}`, {
    body: JSON.stringify(body),
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
  });
}
