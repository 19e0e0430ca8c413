import {
  createPageSchema,
  deliveryInputSchema,
  deliverySchema,
  seasonQuerySchema,
  type Delivery,
} from '@rowrose/contract';
import { enforceQuota } from '../access/quotas.ts';
import { queryRow, queryRows } from '../db/pool.ts';
import { registerDeleteRoute } from '../http/deleteRoute.ts';
import { createSinglePage } from '../http/pagination.ts';
import type { Router } from '../http/router.ts';
import type { Services } from '../services.ts';
import { getLot } from './lotRoutes.ts';

export function registerDeliveryRoutes(router: Router, { db }: Services): void {
  router.get('/deliveries', {
    config: { requiredRole: 'org_manager' },
    schema: { querystring: seasonQuerySchema, response: { 200: createPageSchema(deliverySchema) } },
    handler: async ({ query, user }) => {
      const deliveries = await queryRows<Delivery>(
        db,
        `SELECT deliveries.*, lots.name AS lot_name FROM deliveries JOIN lots ON lots.id = lot_id
         WHERE org_id = $1 AND ($2::int IS NULL OR season = $2) ORDER BY date, lot_name`,
        [user.id, query.season],
      );
      return createSinglePage(deliveries);
    },
  });

  router.post('/deliveries', {
    config: { requiredRole: 'org_manager' },
    schema: { body: deliveryInputSchema, response: { 201: deliverySchema } },
    handler: async ({ body, user }, reply) => {
      const lot = await getLot(db, user.id, body.lot_id);
      await enforceQuota(db, 'deliveries', lot.id);
      const { id } = await queryRow<{ id: string }>(
        db,
        'INSERT INTO deliveries (lot_id, date, expected_t) VALUES ($1, $2, $3) RETURNING id',
        [lot.id, body.date, body.expected_t],
      );
      reply.status(201);
      return { ...body, id, lot_name: lot.name };
    },
  });

  registerDeleteRoute(router, db, {
    url: '/deliveries/:id',
    requiredRole: 'org_manager',
    recordName: 'delivery',
    sql: 'DELETE FROM deliveries USING lots WHERE lots.id = lot_id AND org_id = $1 AND deliveries.id = $2',
  });
}
