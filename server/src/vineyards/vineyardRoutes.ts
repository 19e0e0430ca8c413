import {
  createPageSchema,
  idParamsSchema,
  varietySchema,
  vineyardInputSchema,
  vineyardQuerySchema,
  vineyardSchema,
} from '@rowrose/contract';
import { requireVineyardAccess } from '../access/vineyardAccess.ts';
import { createSinglePage, loadPage } from '../http/pagination.ts';
import { NO_CONTENT_RESPONSE, type Router } from '../http/router.ts';
import type { Services } from '../services.ts';
import { createVineyard, updateVineyard } from './saveVineyard.ts';
import { listVarieties } from './varietyQueries.ts';
import { getVineyard, listVineyards } from './vineyardQueries.ts';

export function registerVineyardRoutes(router: Router, services: Services): void {
  const { db } = services;

  router.get('/varieties', {
    schema: { response: { 200: createPageSchema(varietySchema) } },
    handler: async () => createSinglePage(await listVarieties(db)),
  });

  router.get('/vineyards', {
    schema: {
      querystring: vineyardQuerySchema,
      response: { 200: createPageSchema(vineyardSchema) },
    },
    handler: ({ query, user }) =>
      loadPage(query, (limit, offset) =>
        listVineyards(db, user.id, query.grower_id, limit, offset),
      ),
  });

  router.get('/vineyards/:id', {
    schema: { params: idParamsSchema, response: { 200: vineyardSchema } },
    handler: ({ params, user }) => getVineyard(db, user.id, params.id),
  });

  router.post('/vineyards', {
    config: { requiredRole: 'grower' },
    schema: { body: vineyardInputSchema, response: { 201: vineyardSchema } },
    handler: async ({ body, user }, reply) => {
      const vineyardId = await createVineyard(services, user.id, body);
      reply.status(201);
      return getVineyard(db, user.id, vineyardId);
    },
  });

  router.put('/vineyards/:id', {
    schema: {
      params: idParamsSchema,
      body: vineyardInputSchema,
      response: { 200: vineyardSchema },
    },
    handler: async ({ body, params, user }) => {
      await updateVineyard(services, user.id, params.id, body);
      return getVineyard(db, user.id, params.id);
    },
  });

  router.delete('/vineyards/:id', {
    schema: { params: idParamsSchema, response: NO_CONTENT_RESPONSE },
    handler: async ({ params, user }, reply) => {
      await requireVineyardAccess(db, user.id, params.id, 'manage');
      await db.query('DELETE FROM vineyards WHERE id = $1', [params.id]);
      return reply.status(204).send();
    },
  });
}
