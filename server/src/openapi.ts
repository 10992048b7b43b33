import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import { errorAnswerSchema } from '@tracker/core/errors';
import { RECORD_SCHEMAS } from '@tracker/core/sync/kinds';
import { writeSchema } from '@tracker/core/sync/protocol';
import { version } from '../../package.json';
import { apiRoutes } from './routes';

// The sync route checks each write apart from the request, so its own schema leaves these open.
const SYNCED = Object.fromEntries(
  Object.entries({ write: writeSchema, ...RECORD_SCHEMAS }).map(([name, schema]) => [
    name,
    z.toJSONSchema(schema, { io: 'input' }) as object,
  ]),
);

/** The OpenAPI document, made from the schemas that the routes run on. */
export async function describeApi(parts: Parameters<typeof apiRoutes>[1]) {
  const app = Fastify()
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Health Tracker', version },
      components: {
        schemas: SYNCED,
        securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: ({ schema, ...rest }) =>
      jsonSchemaTransform({
        ...rest,
        schema: {
          ...schema,
          security: rest.route.config?.public ? [] : [{ token: [] }],
          response: { ...(schema.response as object), default: errorAnswerSchema },
        },
      }),
  });
  await app.register(apiRoutes, parts);
  await app.ready();
  return app.swagger();
}
