import {
  createPageSchema,
  getLocalDate,
  idParamsSchema,
  observationInputSchema,
  observationSchema,
  pageQuerySchema,
  type Observation,
} from '@rowrose/contract';
import { enforceQuota } from '../access/quotas.ts';
import { requireRecordAccess, requireVineyardAccess } from '../access/vineyardAccess.ts';
import { queryOptionalRow, queryRow, queryRows } from '../db/pool.ts';
import { createNotFoundError, createValidationError } from '../http/errors.ts';
import { loadPage } from '../http/pagination.ts';
import { NO_CONTENT_RESPONSE, type Router } from '../http/router.ts';
import { runAfterChange } from '../runs/runVineyard.ts';
import type { Services } from '../services.ts';

export function registerObservationRoutes(router: Router, services: Services): void {
  const { db, clock } = services;

  router.get('/vineyards/:id/observations', {
    schema: {
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(observationSchema) },
    },
    handler: async ({ params, query, user }) => {
      await requireVineyardAccess(db, user.id, params.id, 'read');
      return loadPage(query, (limit, offset) =>
        queryRows<Observation>(
          db,
          `SELECT * FROM observations WHERE vineyard_id = $1
           ORDER BY date DESC, created_at DESC LIMIT $2 OFFSET $3`,
          [params.id, limit, offset],
        ),
      );
    },
  });

  router.post('/vineyards/:id/observations', {
    schema: {
      params: idParamsSchema,
      body: observationInputSchema,
      response: { 201: observationSchema },
    },
    handler: async ({ body, params, user }, reply) => {
      const vineyard = await requireVineyardAccess(db, user.id, params.id, 'log');
      const nowMs = clock.getNowMs();
      if (body.date > getLocalDate(nowMs, vineyard.time_zone))
        throw createValidationError({ date: 'The date cannot be in the future.' });
      await enforceQuota(db, 'observations', vineyard.id);
      const observation = await queryRow<Observation>(
        db,
        `INSERT INTO observations (vineyard_id, author_id, created_at, kind, date, bbch, rain_mm, disease, found)
         SELECT $1, $2, $3, kind, date, bbch, rain_mm, disease, found
         FROM json_populate_record(NULL::observations, $4) RETURNING *`,
        [vineyard.id, user.id, new Date(nowMs), body],
      );
      await runAfterChange(services, vineyard.id);
      reply.status(201);
      return observation;
    },
  });

  router.delete('/observations/:id', {
    schema: { params: idParamsSchema, response: NO_CONTENT_RESPONSE },
    handler: async ({ params, user }, reply) => {
      const observation = await queryOptionalRow<Observation>(
        db,
        'SELECT * FROM observations WHERE id = $1',
        [params.id],
      );
      if (!observation) throw createNotFoundError('observation');
      await requireRecordAccess(db, user.id, observation);
      await db.query('DELETE FROM observations WHERE id = $1', [params.id]);
      await runAfterChange(services, observation.vineyard_id);
      return reply.status(204).send();
    },
  });
}
