import {
  createPageSchema,
  farmInputSchema,
  farmSchema,
  idParamsSchema,
  type Farm,
} from '@rowrose/contract';
import { enforceQuota } from '../access/quotas.ts';
import { queryOptionalRow, queryRow, queryRows } from '../db/pool.ts';
import { createNotFoundError } from '../http/errors.ts';
import { createSinglePage } from '../http/pagination.ts';
import type { Router } from '../http/router.ts';
import type { Services } from '../services.ts';

export function registerFarmRoutes(router: Router, { db }: Services): void {
  router.get('/farms', {
    schema: { response: { 200: createPageSchema(farmSchema) } },
    handler: async ({ user }) =>
      createSinglePage(
        await queryRows<Farm>(db, 'SELECT * FROM farms WHERE owner_id = $1 ORDER BY created_at', [
          user.id,
        ]),
      ),
  });

  router.post('/farms', {
    config: { requiredRole: 'grower' },
    schema: { body: farmInputSchema, response: { 201: farmSchema } },
    handler: async ({ body, user }, reply) => {
      await enforceQuota(db, 'farms', user.id);
      reply.status(201);
      return queryRow<Farm>(db, 'INSERT INTO farms (owner_id, name) VALUES ($1, $2) RETURNING *', [
        user.id,
        body.name,
      ]);
    },
  });

  router.put('/farms/:id', {
    schema: { params: idParamsSchema, body: farmInputSchema, response: { 200: farmSchema } },
    handler: async ({ body, params, user }) => {
      const farm = await queryOptionalRow<Farm>(
        db,
        'UPDATE farms SET name = $3 WHERE owner_id = $1 AND id = $2 RETURNING *',
        [user.id, params.id, body.name],
      );
      if (!farm) throw createNotFoundError('farm');
      return farm;
    },
  });
}
