import {
  createPageSchema,
  idParamsSchema,
  operationInputSchema,
  operationQuerySchema,
  operationSchema,
} from '@rowrose/contract';
import { requireVineyardAccess } from '../access/vineyardAccess.ts';
import { createValidationError } from '../http/errors.ts';
import { loadPage } from '../http/pagination.ts';
import { NO_CONTENT_RESPONSE, type Router } from '../http/router.ts';
import type { Services } from '../services.ts';
import { deleteOperation } from './deleteOperation.ts';
import { listOperations } from './operationQueries.ts';
import { saveOperation } from './saveOperation.ts';

export function registerOperationRoutes(router: Router, services: Services): void {
  const { db } = services;

  router.get('/operations', {
    schema: {
      querystring: operationQuerySchema,
      response: { 200: createPageSchema(operationSchema) },
    },
    handler: async ({ query, user }) => {
      if (query.vineyard_id) await requireVineyardAccess(db, user.id, query.vineyard_id, 'read');
      return loadPage(query, (limit, offset) => listOperations(db, user.id, query, limit, offset));
    },
  });

  router.post('/operations', {
    schema: { body: operationInputSchema, response: { 200: operationSchema } },
    handler: ({ body, user }) => saveOperation(services, user, body),
  });

  router.put('/operations/:id', {
    schema: {
      params: idParamsSchema,
      body: operationInputSchema,
      response: { 200: operationSchema },
    },
    // The path names the operation, so the body's `id` is optional.
    preValidation: (request, _reply, done) => {
      request.body = Object.assign({ id: request.params.id }, request.body);
      done();
    },
    handler: ({ body, params, user }) => {
      if (body.id !== params.id)
        throw createValidationError({ id: 'The id in the body differs from the id in the path.' });
      return saveOperation(services, user, body);
    },
  });

  router.delete('/operations/:id', {
    schema: { params: idParamsSchema, response: NO_CONTENT_RESPONSE },
    handler: async ({ params, user }, reply) => {
      await deleteOperation(services, user.id, params.id);
      return reply.status(204).send();
    },
  });
}
