import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { errorAnswerSchema } from '@tracker/core/errors';
import { version } from '../../package.json';
import { apiRoutes } from './routes';

/** The OpenAPI document, made from the schemas that the routes run on. */
export async function describeApi(parts: Parameters<typeof apiRoutes>[1]) {
  const app = Fastify()
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Health Tracker', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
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
