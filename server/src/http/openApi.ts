import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Router } from './router.ts';

/** Must precede the routes that it describes. */
export async function registerOpenApi(router: Router): Promise<void> {
  await router.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Rowrose API',
        version: '1.0.0',
        description: 'Lists are `{ items, next }`. Errors are `{ message, fields? }`.',
      },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (input) => {
      const { schema, url } = jsonSchemaTransform(input);
      return {
        url,
        schema: { ...schema, security: input.route.config?.isPublic ? [] : [{ session: [] }] },
      };
    },
  });
  router.get('/openapi.json', { config: { isPublic: true }, handler: () => router.swagger() });
}
