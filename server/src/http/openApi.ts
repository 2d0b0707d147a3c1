import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import type { ApiServer } from './ApiServer';

/** Publishes the schemas of the routes that are registered after this call. */
export async function registerOpenApi(server: ApiServer): Promise<void> {
  await server.register(swagger, {
    openapi: {
      info: { title: 'Sidefoot API', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: document => {
      const { schema, url } = jsonSchemaTransform(document);
      const security = document.route.config?.isPublic ? [] : [{ accessToken: [] }];
      return { schema: { ...schema, security }, url };
    },
  });
  server.get('/openapi.json', { config: { isPublic: true } }, () => server.swagger());
}
